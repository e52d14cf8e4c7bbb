import { createContext, use, useEffect, useMemo, useState } from 'react';

import { useIsForeground } from '@/lib/device/appState';
import { useLanguage } from '@/lib/settings/settingsStore';

import { createFormatters, toLocalDate, type Formatters } from './formatters';

const DATE_CHECK_INTERVAL_MS = 30_000;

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
  const isForeground = useIsForeground();
  const [today, setToday] = useState(() => toLocalDate(Date.now()));

  useEffect(() => {
    if (!isForeground) return;
    const updateToday = () => setToday(toLocalDate(Date.now()));
    updateToday();
    const timer = setInterval(updateToday, DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);

  return useMemo(() => createFormatters(language, today), [language, today]);
}
