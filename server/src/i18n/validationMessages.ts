import type { z } from 'zod';
import { translate, type LocalizedText, type TextParameters } from './language.ts';

/** Messages by dotted field path, such as `recipient.phone`. */
export type FieldMessages = Record<string, LocalizedText>;

export const validationMessages = {
  required: { en: 'This field is required.', tr: 'Bu alanı doldurun.' },
  invalid: { en: 'This value is not valid.', tr: 'Bu değer geçerli değil.' },
  notAnOption: { en: 'Must be one of: {options}.', tr: 'Şunlardan biri olmalı: {options}.' },
  invalidCharacters: {
    en: 'This text contains characters that are not allowed.',
    tr: 'Bu metin izin verilmeyen karakterler içeriyor.',
  },
  invalidEmail: { en: 'Enter a valid e-mail address.', tr: 'Geçerli bir e-posta adresi girin.' },
  textTooShort: { en: 'Enter at least {limit} characters.', tr: 'En az {limit} karakter girin.' },
  textTooLong: {
    en: 'Enter at most {limit} characters.',
    tr: 'En fazla {limit} karakter yazabilirsiniz.',
  },
  tooFewItems: { en: 'Add at least {limit}.', tr: 'En az {limit} öğe ekleyin.' },
  tooManyItems: { en: 'Add at most {limit}.', tr: 'En fazla {limit} öğe ekleyebilirsiniz.' },
  numberTooSmall: { en: 'Must be at least {limit}.', tr: 'En az {limit} olmalı.' },
  numberNotAbove: { en: 'Must be more than {limit}.', tr: '{limit} değerinden büyük olmalı.' },
  numberTooLarge: { en: 'Must be at most {limit}.', tr: 'En fazla {limit} olmalı.' },
} satisfies Record<string, LocalizedText>;

/** Gives a zod refinement its message: `.refine(isValid, withMessage({ en, tr }))`. */
export function withMessage(text: LocalizedText) {
  return { params: { text } };
}

/** Fills the placeholders of `text` in every language. */
export function fillText(text: LocalizedText, parameters: TextParameters): LocalizedText {
  return { en: translate(text, 'en', parameters), tr: translate(text, 'tr', parameters) };
}

function describeIssue(issue: z.core.$ZodIssue): LocalizedText {
  switch (issue.code) {
    case 'invalid_type':
      return issue.message.endsWith('received undefined')
        ? validationMessages.required
        : validationMessages.invalid;
    case 'invalid_format':
      return issue.format === 'email'
        ? validationMessages.invalidEmail
        : validationMessages.invalid;
    case 'invalid_value':
      return issue.values.length > 1
        ? fillText(validationMessages.notAnOption, { options: issue.values.join(', ') })
        : validationMessages.invalid;
    case 'too_small':
      return fillText(describeMinimum(issue), { limit: Number(issue.minimum) });
    case 'too_big':
      return fillText(describeMaximum(issue), { limit: Number(issue.maximum) });
    case 'custom':
      return issue.params?.text ?? validationMessages.invalid;
    default:
      return validationMessages.invalid;
  }
}

function describeMinimum({ origin, minimum, inclusive }: z.core.$ZodIssueTooSmall) {
  if (origin === 'array') return validationMessages.tooFewItems;
  if (origin === 'string') {
    return minimum === 1 ? validationMessages.required : validationMessages.textTooShort;
  }
  return inclusive ? validationMessages.numberTooSmall : validationMessages.numberNotAbove;
}

function describeMaximum({ origin }: z.core.$ZodIssueTooBig) {
  if (origin === 'array') return validationMessages.tooManyItems;
  return origin === 'string' ? validationMessages.textTooLong : validationMessages.numberTooLarge;
}

const MAX_FIELD_MESSAGE_COUNT = 50;

/** Keeps the first issue of each field. */
export function describeIssues(issues: z.core.$ZodIssue[]): FieldMessages {
  const messages: FieldMessages = {};
  for (const issue of issues.slice(0, MAX_FIELD_MESSAGE_COUNT)) {
    messages[issue.path.join('.')] ??= describeIssue(issue);
  }
  return messages;
}
