import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/__tests__/support';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Text } from '@/components/Text';

it('starts a crashed screen again on request', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function CrashingScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await renderComponent(
    <ErrorBoundary>
      <CrashingScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
