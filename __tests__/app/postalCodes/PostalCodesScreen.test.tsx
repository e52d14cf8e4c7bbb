import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { api, createProblem, renderScreen } from '@/__tests__/support';
import { chooseOption, pressButton } from '@/__tests__/support/forms';
import { stubPostalCodeApi } from '@/__tests__/support/postalCodes';
import { PostalCodesScreen } from '@/app/postalCodes/PostalCodesScreen';

const searchResult = {
  items: [{ province: 'Adana', district: 'Seyhan', neighbourhood: 'Akkapı Mah.', code: '01040' }],
  hasMore: false,
};

async function openKadikoy() {
  await renderScreen(PostalCodesScreen);
  await pressButton('Province');
  await chooseOption('İstanbul');
  await chooseOption('Kadıköy');
}

const filterKadikoy = (text: string) =>
  userEvent.paste(screen.getByLabelText('Search in Kadıköy'), text);

beforeEach(stubPostalCodeApi);

describe('PostalCodesScreen', () => {
  it("lists only the chosen district's neighbourhoods", async () => {
    await openKadikoy();

    expect(await screen.findByRole('button', { name: /^Caferağa.*34710$/ })).toBeOnTheScreen();
    expect(screen.queryByText('Bebek Mah.')).not.toBeOnTheScreen();
  });

  it.each(['GOZTEPE', '3473'])('filters the district by "%s"', async (text) => {
    await openKadikoy();

    await filterKadikoy(text);

    expect(await screen.findByText('Göztepe Mah.')).toBeOnTheScreen();
    expect(screen.queryByText('Caferağa Mah.')).not.toBeOnTheScreen();
  });

  it('copies a code', async () => {
    jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await openKadikoy();

    await pressButton(/^Caferağa/);

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('34710');
  });

  it('searches the whole country when the district has no match', async () => {
    await openKadikoy();
    await filterKadikoy('akkapi');
    api.on('GET /postal-codes', searchResult);

    await pressButton('Search all of Türkiye');

    expect(await screen.findByText('Seyhan, Adana')).toBeOnTheScreen();
    expect(api.getRequests('GET /postal-codes').at(-1)?.query).toEqual({ query: 'akkapi' });
  });

  it('stores a province in an entry of its own', async () => {
    await openKadikoy();

    await waitFor(async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      const keys = entries.filter(([, value]) => value?.includes('34710')).map(([key]) => key);
      expect(keys).toEqual([expect.stringContaining('İstanbul')]);
    });
  });

  it('retries a province that failed to load', async () => {
    api.on('GET /postal-codes', createProblem(500, 'internal_error'));
    await openKadikoy();
    await screen.findByText('This didn’t load');

    stubPostalCodeApi();
    await pressButton('Try again');

    expect(await screen.findByText('Caferağa Mah.')).toBeOnTheScreen();
  });

  it('says that a search of the whole country needs a connection', async () => {
    await renderScreen(PostalCodesScreen, { isOffline: true });

    await userEvent.paste(screen.getByLabelText('Neighbourhood or code'), 'akkapi');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});
