export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy', 'distance-sales'] as const;

export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

/** The date on which each document last changed. Consent records it, so update it with the text. */
export const LEGAL_VERSIONS: Record<LegalDocumentName, string> = {
  terms: '2027-01-10',
  privacy: '2027-01-10',
  'distance-sales': '2027-01-10',
};
