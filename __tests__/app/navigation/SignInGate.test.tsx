import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '@/__tests__/support';
import { SignInGate } from '@/app/navigation/SignInGate';
import { Text } from '@/components/Text';
import { useAuthStore } from '@/lib/auth/authStore';

it.each([
  ['public', 'undecided', 'Route content'],
  ['public', 'expired', 'Sign in'],
  ['guest', 'undecided', 'Sign in'],
  ['guest', 'guest', 'Route content'],
  ['member', 'guest', 'Sign in'],
  ['member', 'member', 'Route content'],
] as const)('with access %s and status %s shows %s', async (access, status, expectedText) => {
  await renderComponent(
    <SignInGate access={access}>
      <Text>Route content</Text>
    </SignInGate>,
  );

  await act(async () => useAuthStore.setState({ status }));

  expect(screen.getByText(/^(Route content|Sign in)$/)).toHaveTextContent(expectedText);
});
