import type { TFunction } from 'i18next';
import { z } from 'zod';

import { limits } from '@/lib/validation/limits';

/** Parses an optional archive label: empty text becomes `null`. */
export function createLabelSchema(t: TFunction) {
  const maxLength = limits.archiveLabelLength;
  return z
    .string()
    .trim()
    .max(maxLength, t('common.tooLong', { maxLength }))
    .transform((label) => label || null);
}
