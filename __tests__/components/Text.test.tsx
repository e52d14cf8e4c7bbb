import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/__tests__/support';
import { Text } from '@/components/Text';

it.each([
  ['tr', 'heading', 'Şef\u200Cika'],
  ['tr', 'body', 'Şefika'],
  ['en', 'heading', 'Şefika'],
] as const)('in %s, renders fi in %s text as %j', async (language, variant, expectedText) => {
  await renderComponent(<Text variant={variant}>Şefika</Text>, { language });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
