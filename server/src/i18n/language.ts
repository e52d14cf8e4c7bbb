export const LANGUAGES = ['en', 'tr'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;
export type TextParameters = Record<string, string | number>;

export const LOCALES: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };

/** Selects the text for `language` and fills its `{name}` placeholders. */
export function translate(text: LocalizedText, language: Language, parameters?: TextParameters) {
  return text[language].replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    const value = parameters?.[name] ?? placeholder;
    return typeof value === 'number' ? value.toLocaleString(LOCALES[language]) : value;
  });
}

/** Returns a function that translates the entries of `texts` by key. */
export function createTranslator<Key extends string>(
  texts: Record<Key, LocalizedText>,
  language: Language,
  parameters?: TextParameters,
) {
  return (key: Key) => translate(texts[key], language, parameters);
}

/** Returns the first supported language of an `Accept-Language` value, or English. */
export function parseLanguage(acceptLanguage = ''): Language {
  const tag = /(?:^|,)\s*(en|tr)\b/i.exec(acceptLanguage)?.[1];
  return tag?.toLowerCase() === 'tr' ? 'tr' : 'en';
}
