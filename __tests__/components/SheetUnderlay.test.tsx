import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/__tests__/support';
import { Sheet } from '@/components/Sheet';
import { SheetUnderlay } from '@/components/SheetUnderlay';
import { Text } from '@/components/Text';

function renderWithSheet({ isOpen }: { isOpen: boolean }) {
  return renderComponent(
    <>
      <SheetUnderlay>
        <Text>Screen</Text>
      </SheetUnderlay>
      <Sheet isOpen={isOpen} title="Title" onClose={jest.fn()}>
        <Text>Sheet</Text>
      </Sheet>
    </>,
  );
}

it('lets screen readers reach the screen while no sheet is open', async () => {
  await renderWithSheet({ isOpen: false });

  expect(screen.getByText('Screen')).toBeVisible();
});

it('hides the screen from screen readers behind an open sheet', async () => {
  await renderWithSheet({ isOpen: true });

  expect(screen.queryByText('Screen')).toBeNull();
});
