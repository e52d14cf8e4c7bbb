import type { LocalizedText } from '../../i18n/language.ts';

/** Texts may use the operator's `{name}`, `{address}`, `{email}` and `{phone}`. */
export interface LegalDocument {
  title: LocalizedText;
  sections: { heading: LocalizedText; body: LocalizedText }[];
}
