import { useCountries } from '@/lib/api/postalCodes';
import { useLanguage } from '@/lib/settings/settingsStore';

import { HOME_COUNTRY } from './address';

/** In the user's language; the code itself until the countries have loaded. */
export function useCountryName(countryCode: string): string {
  const language = useLanguage();
  // A domestic address shows no country, so it needs no request.
  const { data: countries } = useCountries({ isEnabled: countryCode !== HOME_COUNTRY });
  return countries?.find(({ code }) => code === countryCode)?.names[language] ?? countryCode;
}
