import { z } from '@hono/zod-openapi';
import { withMessage } from '../../i18n/validationMessages.ts';
import { PhoneSchema } from '../../values/contact.ts';
import { createLineSchema } from '../../values/text.ts';
import { isCountryCode } from './countries.ts';

export const MAX_PLACE_NAME_LENGTH = 100;

const MAX_NAME_LENGTH = 100;
const MAX_LINE_LENGTH = 200;
const MAX_POSTAL_CODE_LENGTH = 12;

export const addressMessages = {
  unknownCountry: { en: 'Choose a country from the list.', tr: 'Listeden bir ülke seçin.' },
  unknownProvince: { en: 'Choose a province from the list.', tr: 'Listeden bir il seçin.' },
  unknownDistrict: { en: 'Choose a district from the list.', tr: 'Listeden bir ilçe seçin.' },
  unknownNeighbourhood: {
    en: 'Choose a neighbourhood from the list.',
    tr: 'Listeden bir mahalle seçin.',
  },
  mismatchedPostalCode: {
    en: 'The postal code of this neighbourhood is {code}.',
    tr: 'Bu mahallenin posta kodu: {code}.',
  },
  invalidPostalCode: {
    en: 'Enter a valid postal code for this country.',
    tr: 'Bu ülke için geçerli bir posta kodu girin.',
  },
  mustBeDomestic: {
    en: 'This address must be in Türkiye.',
    tr: 'Bu adres Türkiye’de olmalıdır.',
  },
  mustBeInternational: {
    en: 'This address must be outside Türkiye.',
    tr: 'Bu adres yurt dışında olmalıdır.',
  },
};

export const ScopeSchema = z.enum(['domestic', 'international']).openapi('Scope');

export type Scope = z.infer<typeof ScopeSchema>;

export const CountryCodeSchema = z
  .string()
  .refine(isCountryCode, withMessage(addressMessages.unknownCountry))
  .openapi({ description: 'ISO 3166-1 alpha-2.', example: 'TR' });

/** The shape only: `validateAddress` checks the places and the postal code. */
export const AddressSchema = z
  .object({
    name: createLineSchema(MAX_NAME_LENGTH),
    phone: PhoneSchema,
    country: CountryCodeSchema,
    province: createLineSchema(MAX_PLACE_NAME_LENGTH, 0).describe(
      'Abroad: the state or region, which may be empty.',
    ),
    district: createLineSchema(MAX_PLACE_NAME_LENGTH).describe('Abroad: the town or city.'),
    neighbourhood: createLineSchema(MAX_PLACE_NAME_LENGTH, 0).describe('May be empty abroad.'),
    line: createLineSchema(MAX_LINE_LENGTH).describe('The street, building and flat.'),
    postalCode: createLineSchema(MAX_POSTAL_CODE_LENGTH, 0)
      .toUpperCase()
      .describe('May be empty in a country that does not require one.'),
  })
  .openapi('Address');

export type Address = z.infer<typeof AddressSchema>;

/** Replaces the address of a record that outlives its member's account. */
export const ERASED_ADDRESS: Address = {
  name: '',
  phone: '',
  country: '',
  province: '',
  district: '',
  neighbourhood: '',
  line: '',
  postalCode: '',
};
