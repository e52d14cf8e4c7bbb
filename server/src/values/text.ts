import { z } from '@hono/zod-openapi';
import { validationMessages, withMessage } from '../i18n/validationMessages.ts';

// PostgreSQL rejects NUL in any text, and an unpaired surrogate in JSON.
const UNSTORABLE_PATTERN = /[\0\p{Surrogate}]/u;
const CONTROL_PATTERN = /[\p{Control}\p{Surrogate}\u2028\u2029]/u;
const CONTROL_EXCEPT_WHITESPACE_PATTERN = /[^\P{Control}\t\n\r]/u;
const MAX_NESTING_DEPTH = 32;

/** Returns the path of the first string in `value` that PostgreSQL cannot store, if any. */
export function findUnstorableText(value: unknown, depth = 0): string[] | undefined {
  if (typeof value === 'string') return UNSTORABLE_PATTERN.test(value) ? [] : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth > MAX_NESTING_DEPTH) return [];
  for (const [key, child] of Object.entries(value)) {
    const path = findUnstorableText(child, depth + 1);
    if (path) return [key, ...path];
  }
  return undefined;
}

function createTextSchema(minLength: number, maxLength: number, forbiddenPattern: RegExp) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !forbiddenPattern.test(text),
      withMessage(validationMessages.invalidCharacters),
    );
}

/** Trimmed text without line breaks or other control characters: a name, a title, a label. */
export function createLineSchema(maxLength: number, minLength = 1) {
  return createTextSchema(minLength, maxLength, CONTROL_PATTERN);
}

/** Trimmed text that may contain line breaks. */
export function createMultilineSchema(maxLength: number, minLength = 1) {
  return createTextSchema(minLength, maxLength, CONTROL_EXCEPT_WHITESPACE_PATTERN);
}
