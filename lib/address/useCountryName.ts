import { useCountries } from '@/lib/api/postalCodes';
import { useLanguage } from '@/lib/settings/settingsStore';

/** In the user's language; the code itself until the countries have loaded. */
export function useCountryName(countryCode: string): string {
  const language = useLanguage();
  const { data: countries } = useCountries();
  return countries?.find(({ code }) => code === countryCode)?.names[language] ?? countryCode;
}
