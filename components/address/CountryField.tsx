import { HOME_COUNTRY } from '@/lib/address/address';
import { useCountries } from '@/lib/api/postalCodes';
import type { Schemas } from '@/lib/api/types';
import { useLanguage } from '@/lib/settings/settingsStore';

import type { FieldProps } from '../form/Field';
import { PickerField } from '../form/PickerField';
import { OptionsFallback } from './OptionsFallback';

type Props = FieldProps & {
  /** An ISO code, or empty. */
  value: string;
  /** Called only for a different choice. */
  onChange: (country: Schemas['Country']) => void;
  /** Offers Türkiye too, as the first choice. */
  includesHomeCountry?: boolean;
};

export function CountryField({ onChange, includesHomeCountry = false, ...props }: Props) {
  const language = useLanguage();
  const countriesQuery = useCountries();
  const collator = new Intl.Collator(language);
  const isHome = (code: string) => Number(code === HOME_COUNTRY);
  const options = countriesQuery.data
    ?.filter(({ code }) => includesHomeCountry || code !== HOME_COUNTRY)
    .map(({ code, names }) => ({ value: code, label: names[language] }))
    .sort(
      (first, second) =>
        isHome(second.value) - isHome(first.value) || collator.compare(first.label, second.label),
    );

  return (
    <PickerField
      {...props}
      options={options}
      fallback={<OptionsFallback query={countriesQuery} />}
      onChange={(chosenCode) => {
        const country = countriesQuery.data?.find(({ code }) => code === chosenCode);
        if (country && chosenCode !== props.value) onChange(country);
      }}
    />
  );
}
