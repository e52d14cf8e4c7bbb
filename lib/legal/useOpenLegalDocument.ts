import { openBrowserAsync } from 'expo-web-browser';

import { useApiUrl } from '@/lib/api/ApiProvider';
import { useLanguage } from '@/lib/settings/settingsStore';

export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy', 'distance-sales'] as const;

type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

/** Returns a function that shows a document's current version in the system browser sheet. */
export function useOpenLegalDocument(): (name: LegalDocumentName) => void {
  const apiUrl = useApiUrl();
  const language = useLanguage();
  return (name) => void openBrowserAsync(`${apiUrl}/legal/${name}?lang=${language}`);
}
