import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createTextSchema } from '@/lib/validation/fields';
import { limits } from '@/lib/validation/limits';

export function createSavedTextSchema(t: TFunction) {
  return z.object({
    title: createTextSchema(t, limits.savedTextTitleLength),
    body: createTextSchema(t, limits.telegramTextLength),
  });
}
