import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  api,
  createProblem,
  createTestQueryClient,
  renderScreen,
  testMember,
} from '@/__tests__/support';
import { createArchiveEntry, createShipment } from '@/__tests__/support/shipments';
import { ArchiveScreen } from '@/app/archive/ArchiveScreen';

const bootsEntry = createArchiveEntry('Kışlık bot');
const booksEntry = createArchiveEntry('Books', createShipment({ trackingNo: 'KP07730018254' }));
const options = { member: testMember, isTab: true };

async function removeWithScreenReader(name: RegExp) {
  const card = await screen.findByRole('button', { name });
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
}

beforeEach(() => api.on('GET /archive', { items: [bootsEntry, booksEntry] }));

describe('ArchiveScreen', () => {
  it('finds an entry by a label typed without Turkish letters', async () => {
    await renderScreen(ArchiveScreen, options);

    await userEvent.type(await screen.findByLabelText('Search by name or number'), 'kislik');

    expect(screen.getByText('Kışlık bot')).toBeOnTheScreen();
    expect(screen.queryByText('Books')).toBeNull();
  });

  it.each([
    ['On the way', 'Kışlık bot'],
    ['Completed', 'Contract'],
  ])('lists under %s only %s', async (filterName, expectedLabel) => {
    const deliveredShipment = createShipment({ trackingNo: 'RR473124829TR', status: 'delivered' });
    api.on('GET /archive', {
      items: [bootsEntry, createArchiveEntry('Contract', deliveredShipment)],
    });
    await renderScreen(ArchiveScreen, options);

    await userEvent.press(await screen.findByRole('checkbox', { name: filterName }));

    expect(screen.getByText(/Kışlık bot|Contract/)).toHaveTextContent(expectedLabel);
  });

  it('leads from an empty filter back to every entry', async () => {
    await renderScreen(ArchiveScreen, options);
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Completed' }));

    await userEvent.press(screen.getByRole('button', { name: 'Show all' }));

    expect(await screen.findByText('Books')).toBeOnTheScreen();
  });

  it('restores the label and position of a removed entry on Undo', async () => {
    api.on('DELETE /archive/{id}', null);
    api.on('POST /archive', booksEntry);
    await renderScreen(ArchiveScreen, options);

    await removeWithScreenReader(/Books/);
    await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));

    const { trackingNo, label, addedAt } = booksEntry;
    await waitFor(() =>
      expect(api.getRequests('POST /archive')[0]?.body).toEqual({ trackingNo, label, addedAt }),
    );
  });

  it('keeps an entry whose removal failed and says why', async () => {
    api.on('DELETE /archive/{id}', createProblem(500, 'internal_error', { detail: 'Try later.' }));
    await renderScreen(ArchiveScreen, options);

    await removeWithScreenReader(/Books/);

    expect(await screen.findByText('Try later.')).toBeOnTheScreen();
    expect(screen.getByText('Books')).toBeOnTheScreen();
  });

  it("never shows another account's cached entries", async () => {
    const queryClient = createTestQueryClient();
    queryClient.setQueryData(['archive', 'another-account'], [booksEntry]);

    await renderScreen(ArchiveScreen, { ...options, queryClient, isOffline: true });

    expect(await screen.findByText('No connection')).toBeVisible();
    expect(screen.queryByText('Books')).toBeNull();
  });
});
