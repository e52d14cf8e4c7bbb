import { createContext, use, useMemo } from 'react';

import { useLanguage } from '@/lib/settings/settingsStore';

import { createFormatters, toLocalDate, type Formatters } from './formatters';
import { useNow } from './useNow';

export const FormatContext = createContext<Formatters | null>(null);

/** Dates, numbers and money in the user's language. */
export function useFormat(): Formatters {
  const formatters = use(FormatContext);
  if (!formatters) throw new Error('FormatContext is missing above this component');
  return formatters;
}

/** The value of `FormatContext`. It changes at midnight, so that "Today" becomes "Yesterday". */
export function useCurrentFormatters(): Formatters {
  const language = useLanguage();
  const today = toLocalDate(useNow());

  return useMemo(() => createFormatters(language, today), [language, today]);
}
