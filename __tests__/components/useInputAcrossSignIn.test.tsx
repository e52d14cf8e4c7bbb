import { act, screen } from '@testing-library/react-native';

import { renderComponent, testMember } from '@/__tests__/support';
import { fillFields, pressButton } from '@/__tests__/support/forms';
import { EditProfileScreen } from '@/app/account/EditProfileScreen';
import { SignInGate } from '@/app/navigation/SignInGate';
import { expireSession, startSession } from '@/lib/auth/session';

const screenProps = {} as Parameters<typeof EditProfileScreen>[0];

async function typeThenSignInAgain(user: typeof testMember) {
  const dependencies = await renderComponent(
    <SignInGate access="member">
      <EditProfileScreen {...screenProps} />
    </SignInGate>,
    { member: testMember },
  );
  await fillFields({ 'Full name': 'Ayşe Demir' });
  await act(() => expireSession(dependencies));
  await act(() => startSession(dependencies, { token: 'new-token', user }));
}

it('restores the input for the same member', async () => {
  await typeThenSignInAgain(testMember);

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ayşe Demir');
});

it('treats restored input as unsaved', async () => {
  await typeThenSignInAgain(testMember);

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

it('erases the input when another member signs in', async () => {
  await typeThenSignInAgain({ ...testMember, id: 'other', name: 'Can Öz' });

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Can Öz');
});
