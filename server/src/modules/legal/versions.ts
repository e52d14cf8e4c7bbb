/** The date on which each document last changed. Consent records it, so update it with the text. */
export const LEGAL_VERSIONS = {
  terms: '2027-01-10',
  privacy: '2027-01-10',
  'distance-sales': '2027-01-10',
};

export type LegalDocumentName = keyof typeof LEGAL_VERSIONS;
