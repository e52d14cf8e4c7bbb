import { act } from '@testing-library/react-native';

import { renderScreen, testMember } from '@/__tests__/support';
import { useResetOnAccountSwitch } from '@/app/navigation/useResetOnAccountSwitch';
import { expireSession, startSession } from '@/lib/auth/session';

function MemberScreen() {
  useResetOnAccountSwitch();
  return null;
}

it.each([
  ['the same member', testMember.id, 'Current'],
  ['another member', 'other', 'Tabs'],
])('after a 401, signing in as %s (%s) shows %s', async (_description, id, expectedRoute) => {
  const { getCurrentRoute, ...dependencies } = await renderScreen(MemberScreen, {
    member: testMember,
  });
  await act(() => expireSession(dependencies));

  await act(() => startSession(dependencies, { token: 'new-token', user: { ...testMember, id } }));

  expect(getCurrentRoute().name).toBe(expectedRoute);
});
