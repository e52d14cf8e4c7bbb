import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, setOffline, testMember } from '@/__tests__/support';
import { stubPostalCodeApi, testAddress } from '@/__tests__/support/postalCodes';
import { RecipientEditorScreen } from '@/app/savedItems/RecipientEditorScreen';
import { SavedRecipientsScreen } from '@/app/savedItems/SavedRecipientsScreen';
import { SavedTextsScreen } from '@/app/savedItems/SavedTextsScreen';
import { TextEditorScreen } from '@/app/savedItems/TextEditorScreen';

const textInput = { title: 'Bayram', body: 'Bayramınız kutlu olsun.' };
const options = {
  member: testMember,
  otherScreens: { SavedTextEditor: TextEditorScreen, SavedRecipientEditor: RecipientEditorScreen },
};

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

async function editTitle(title: string) {
  await pressButton(/Bayramınız/);
  await userEvent.paste(screen.getByLabelText('Title'), title);
}

describe('saved texts', () => {
  beforeEach(() => api.on('GET /saved-texts', { items: [{ id: 'text-1', ...textInput }] }));

  it('has an empty state', async () => {
    api.on('GET /saved-texts', { items: [] });
    await renderScreen(SavedTextsScreen, options);
    expect(await screen.findByText('No saved texts')).toBeOnTheScreen();
  });

  it('shows an edit in the list', async () => {
    const { getCurrentRoute } = await renderScreen(SavedTextsScreen, options);
    await editTitle('Ramazan');
    api.on('PUT /saved-texts/{id}', ({ body }) => {
      api.on('GET /saved-texts', { items: [{ id: 'text-1', ...(body as object) }] });
      return {};
    });
    await pressButton('Save');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Current'));
    expect(screen.getByText('Ramazan')).toBeOnTheScreen();
  });

  it('opens the editor with its text when the list is not cached, as after a 401', async () => {
    await renderScreen(TextEditorScreen, { member: testMember, params: { id: 'text-1' } });
    expect(await screen.findByDisplayValue(textInput.body)).toBeOnTheScreen();
  });

  it('stays on the list when a save finishes after the editor was closed', async () => {
    let sendResponse = () => {};
    api.on(
      'PUT /saved-texts/{id}',
      () => new Promise((resolve) => (sendResponse = () => resolve({}))),
    );
    const { getCurrentRoute } = await renderScreen(SavedTextsScreen, options);
    await editTitle('Ramazan');
    await pressButton('Save');
    await pressButton('Back');
    sendResponse();
    await screen.findByText('Text saved');
    expect(getCurrentRoute().name).toBe('Current');
  });

  it('keeps the input when saving fails', async () => {
    api.on('PUT /saved-texts/{id}', createProblem(500, 'internal_error', { detail: 'Try later.' }));
    await renderScreen(SavedTextsScreen, options);
    await editTitle('Ramazan');
    await pressButton('Save');
    await screen.findByText('Try later.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ramazan');
  });

  it('asks before discarding an edit', async () => {
    const { getCurrentRoute } = await renderScreen(SavedTextsScreen, options);
    await editTitle('Ramazan');
    await pressButton('Back');
    expect(getCurrentRoute().name).toBe('SavedTextEditor');
    await pressButton(/^Discard/);
    expect(getCurrentRoute().name).toBe('Current');
  });

  it('saves a deleted text again on Undo', async () => {
    api.on('DELETE /saved-texts/{id}', null);
    api.on('POST /saved-texts', {});
    await renderScreen(SavedTextsScreen, options);
    await pressButton('Delete Bayram');
    await pressButton('Undo');
    await waitFor(() =>
      expect(api.getRequests('POST /saved-texts')).toMatchObject([{ body: textInput }]),
    );
  });

  it('disables changes offline', async () => {
    await renderScreen(SavedTextsScreen, options);
    await screen.findByText('Bayram');
    await setOffline(true);
    expect(screen.getByRole('button', { name: 'Delete Bayram' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add a text' })).toBeDisabled();
  });
});

describe('saved recipients', () => {
  beforeEach(stubPostalCodeApi);

  it('replaces an edited recipient', async () => {
    api.on('GET /saved-recipients', { items: [{ id: 'recipient-1', address: testAddress }] });
    api.on('PUT /saved-recipients/{id}', {});
    await renderScreen(SavedRecipientsScreen, options);
    await userEvent.press(await screen.findByText(testAddress.name));
    await userEvent.paste(screen.getByLabelText('Full name'), 'Zeynep Demir');
    await pressButton('Save');
    await screen.findByText('Recipient saved');
    expect(api.getRequests('PUT /saved-recipients/recipient-1')[0]?.body).toEqual({
      address: { ...testAddress, name: 'Zeynep Demir' },
    });
  });

  describe('leaving the editor', () => {
    async function openEditor() {
      api.on('GET /saved-recipients', { items: [{ id: 'recipient-1', address: testAddress }] });
      const result = await renderScreen(SavedRecipientsScreen, options);
      await userEvent.press(await screen.findByText(testAddress.name));
      return result;
    }

    it('asks before discarding typed changes', async () => {
      const { getCurrentRoute } = await openEditor();
      await userEvent.paste(screen.getByLabelText('Full name'), 'Zeynep Demir');
      await pressButton('Back');
      expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
      expect(getCurrentRoute().name).toBe('SavedRecipientEditor');
    });

    it('does not ask when nothing changed', async () => {
      const { getCurrentRoute } = await openEditor();
      await pressButton('Back');
      expect(getCurrentRoute().name).toBe('Current');
    });
  });

  it('searches a long list without Turkish letters', async () => {
    const names = ['Ali', 'Burak', 'Can', 'Çiğdem', 'Deniz', 'Elif'];
    api.on('GET /saved-recipients', {
      items: names.map((name) => ({ id: name, address: { ...testAddress, name } })),
    });
    await renderScreen(SavedRecipientsScreen, options);
    await userEvent.paste(await screen.findByLabelText('Search'), 'cigdem');
    expect(screen.getByText('Çiğdem')).toBeOnTheScreen();
    expect(screen.queryByText('Burak')).toBeNull();
  });
});
