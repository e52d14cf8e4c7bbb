import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { api, renderComponent } from '@/__tests__/support';
import { chooseOption, pressButton } from '@/__tests__/support/forms';
import { stubPostalCodeApi, testAddress } from '@/__tests__/support/postalCodes';
import { AddressFields } from '@/components/address/AddressFields';
import { AddressSummary } from '@/components/address/AddressSummary';
import { Button } from '@/components/Button';
import {
  createAddressSchema,
  createEmptyAddress,
  toAddress,
  toAddressValues,
  type AddressValues,
} from '@/lib/address/addressForm';

const onSubmit = jest.fn();

function AddressForm({ recipient }: { recipient: AddressValues }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ recipient: createAddressSchema(t) })),
    defaultValues: { recipient },
  });
  return (
    <>
      <AddressFields control={control} name="recipient" scope="any" />
      <Button
        label="Save"
        onPress={handleSubmit((values) => onSubmit(toAddress(values.recipient)))}
      />
    </>
  );
}

const renderFilledForm = () =>
  renderComponent(<AddressForm recipient={toAddressValues(testAddress)} />);

beforeEach(stubPostalCodeApi);

describe('AddressFields', () => {
  it('leads from province to neighbourhood and fills in the postal code', async () => {
    await renderFilledForm();

    await pressButton(/^Province/);
    await chooseOption('Ankara');
    await chooseOption('Çankaya');
    await chooseOption(/Kızılay/);
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith({
      ...testAddress,
      province: 'Ankara',
      district: 'Çankaya',
      neighbourhood: 'Kızılay Mah.',
      postalCode: '06420',
    });
  });

  it('requests no postal codes for a prefilled address', async () => {
    await renderFilledForm();

    await pressButton('Save');

    expect(api.getRequests('GET /postal-codes')).toEqual([]);
  });

  it('offers the neighbourhoods of a prefilled district', async () => {
    await renderFilledForm();

    await pressButton(/^Neighbourhood/);
    await chooseOption(/Göztepe/);

    expect(screen.getByText('Postal code: 34730')).toBeOnTheScreen();
  });

  it('moves the focus on with the return key', async () => {
    await renderFilledForm();

    fireEvent(screen.getByLabelText('Full name'), 'submitEditing');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });

  it.each([
    ['TR', ['next', 'next', 'done']],
    ['DE', ['next', 'next', 'next', 'next', 'next', 'done']],
  ])('has Done on the last field only of an address in %s', async (country, expectedKeys) => {
    const recipient = toAddressValues({ ...testAddress, country });

    await renderComponent(<AddressForm recipient={recipient} />);

    const fields = screen.getAllByDisplayValue(/./);
    expect(fields.map(({ props }) => props.returnKeyType)).toEqual(expectedKeys);
  });

  it('drops the neighbourhood when the district changes', async () => {
    await renderFilledForm();

    await pressButton(/^District/);
    await chooseOption('Beşiktaş');
    await pressButton('Close');
    await pressButton('Save');

    expect(await screen.findByText('Choose a neighbourhood.')).toBeOnTheScreen();
  });

  it('reports a missing province together with an invalid phone', async () => {
    await renderComponent(<AddressForm recipient={{ ...createEmptyAddress(), phone: '12' }} />);

    await pressButton('Save');

    expect(await screen.findByText('Choose a province.')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter the full number/)).toBeOnTheScreen();
  });

  it('accepts a country without postal codes, and keeps no Turkish place', async () => {
    await renderFilledForm();

    await pressButton(/^Country/);
    await chooseOption('United Arab Emirates');
    await userEvent.paste(screen.getByLabelText('Town or city'), 'Dubai');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith({
      ...testAddress,
      country: 'AE',
      province: '',
      district: 'Dubai',
      neighbourhood: '',
      postalCode: '',
    });
  });

  it('requires the postal code in a country that has them', async () => {
    await renderFilledForm();

    await pressButton(/^Country/);
    await chooseOption('Germany');
    await userEvent.paste(screen.getByLabelText('Town or city'), 'Berlin');
    await pressButton('Save');

    expect(await screen.findByHintText('Fill in this field.')).toBe(
      screen.getByLabelText('Postal code'),
    );
  });
});

describe('AddressSummary', () => {
  it('names a foreign country in the chosen language', async () => {
    const address = { ...testAddress, country: 'DE', province: '', district: 'Berlin' };

    await renderComponent(<AddressSummary address={address} />, { language: 'tr' });

    expect(await screen.findByText('34710 Berlin, Almanya')).toBeOnTheScreen();
  });
});
