import { screen, userEvent } from '@testing-library/react-native';

import { api, createProblem, renderScreen, setOffline } from '@/__tests__/support';
import { chooseOption, pressButton } from '@/__tests__/support/forms';
import { stubPostalCodeApi } from '@/__tests__/support/postalCodes';
import { setUpShortScreen } from '@/__tests__/support/shortScreen';
import { FeeCalculatorScreen } from '@/app/fees/FeeCalculatorScreen';

const estimate = {
  fee: '168.00',
  currency: 'TRY',
  volumetricWeightKg: 5,
  chargeableWeightKg: 5,
  etaDaysMin: 2,
  etaDaysMax: 3,
  etaDateMin: '2027-01-12',
  etaDateMax: '2027-01-13',
};

const enterWeight = (text: string) => userEvent.paste(screen.getByLabelText('Weight'), text);

async function renderFilledCalculator() {
  const result = await renderScreen(FeeCalculatorScreen);
  await pressButton('From');
  await chooseOption(/Çankaya/);
  await pressButton('To');
  await chooseOption(/Kadıköy/);
  await chooseOption(/^Medium/);
  await enterWeight('1,5');
  return result;
}

beforeEach(() => {
  stubPostalCodeApi();
  api.on('POST /fees/estimate', estimate);
});

describe('FeeCalculatorScreen', () => {
  it('shows the fee, the delivery range and why the volume is charged', async () => {
    await renderFilledCalculator();

    expect(await screen.findByText('₺168.00')).toBeOnTheScreen();
    expect(screen.getByText('2–3 days')).toBeOnTheScreen();
    expect(screen.getByText(/^12 Jan.* – 13 Jan/)).toBeOnTheScreen();
    expect(screen.getByText(/^Based on 5 kg: .* its actual 1\.5 kg/)).toBeOnTheScreen();
  });

  it('requests an estimate for the chosen route and the parsed parcel', async () => {
    await renderFilledCalculator();
    await screen.findByText('₺168.00');

    expect(api.getRequests('POST /fees/estimate').map(({ body }) => body)).toEqual([
      {
        scope: 'domestic',
        origin: { country: 'TR', province: 'Ankara', district: 'Çankaya' },
        destination: { country: 'TR', province: 'İstanbul', district: 'Kadıköy' },
        type: 'parcel',
        weightKg: 1.5,
        lengthCm: 30,
        widthCm: 25,
        heightCm: 20,
      },
    ]);
  });

  it('replaces the estimate with an inline error for a weight over the limit', async () => {
    await renderFilledCalculator();
    await screen.findByText('₺168.00');

    await enterWeight('31');

    expect(await screen.findByText('Enter 0.01 to 30 kg.')).toBeOnTheScreen();
    expect(screen.queryByText('₺168.00')).not.toBeOnTheScreen();
    // The pending debounce would otherwise fire outside act(), before the cleanup.
    await screen.unmountAsync();
  });

  it('points out what is missing when Calculate is pressed', async () => {
    await renderScreen(FeeCalculatorScreen);

    await pressButton('Calculate fee');

    expect(await screen.findAllByText('Choose a district.')).toHaveLength(2);
    expect(screen.getAllByText('Enter 1 to 150 cm.')).toHaveLength(3);
  });

  it("swaps a box's preset for an envelope's when the type changes", async () => {
    await renderScreen(FeeCalculatorScreen);
    await chooseOption(/^Medium/);

    await pressButton(/^Type/);
    await chooseOption(/Document/);

    expect(screen.getByRole('radio', { name: /^A4/ })).toBeChecked();
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('1');
  });

  it('carries its values over to Send parcel', async () => {
    const { getCurrentRoute } = await renderFilledCalculator();

    await pressButton(/^Send this parcel/);

    expect(getCurrentRoute()).toEqual({
      name: 'SendParcel',
      params: {
        prefill: {
          origin: { province: 'Ankara', district: 'Çankaya' },
          destination: { country: 'TR', province: 'İstanbul', district: 'Kadıköy' },
          parcel: {
            type: 'parcel',
            weightKg: '1,5',
            lengthCm: '30',
            widthCm: '25',
            heightCm: '20',
          },
        },
      },
    });
  });

  it('retries a failed estimate', async () => {
    api.on('POST /fees/estimate', createProblem(503, 'tariff_unavailable'));
    await renderFilledCalculator();
    await screen.findByText('Problem tariff_unavailable');

    api.on('POST /fees/estimate', estimate);
    await pressButton('Try again');

    expect(await screen.findByText('₺168.00')).toBeOnTheScreen();
  });

  it('estimates a change made offline once the connection is back', async () => {
    await renderFilledCalculator();
    await screen.findByText('₺168.00');
    await setOffline(true);
    await enterWeight('8');
    await screen.findByText(/as soon as you’re back online/);

    api.on('POST /fees/estimate', { ...estimate, fee: '232.50', chargeableWeightKg: 8 });
    await setOffline(false);

    expect(await screen.findByText('₺232.50')).toBeOnTheScreen();
  });
});

describe('on a short screen', () => {
  setUpShortScreen();

  it('shows the delivery time beside the pinned button', async () => {
    await renderFilledCalculator();

    expect(await screen.findByText('Estimate · 2–3 days')).toBeOnTheScreen();
  });
});
