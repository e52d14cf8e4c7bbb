import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createPhoneSchema, createTextSchema } from './fields';
import { limits } from './limits';

/** Trims and lowercases. A Turkish keyboard capitalises the first `i` as `İ`. */
function createEmailSchema(t: TFunction) {
  return createTextSchema(t, limits.emailLength)
    .transform((email) => email.replaceAll('İ', 'i').toLowerCase())
    .pipe(z.email(t('auth.invalidEmail')));
}

function createPasswordSchema(t: TFunction) {
  const maxLength = limits.maxPasswordLength;
  return z.string().min(1, t('common.required')).max(maxLength, t('common.tooLong', { maxLength }));
}

function createNewPasswordSchema(t: TFunction) {
  const minLength = limits.minPasswordLength;
  return createPasswordSchema(t).min(minLength, t('auth.passwordTooShort', { minLength }));
}

export function createSignInSchema(t: TFunction) {
  return z.object({ email: createEmailSchema(t), password: createPasswordSchema(t) });
}

export function createPasswordResetSchema(t: TFunction) {
  return z.object({ email: createEmailSchema(t) });
}

export function createLegacySignInSchema(t: TFunction) {
  return z.object({
    legacySource: z.enum(['telegram', 'philately']),
    username: createTextSchema(t, limits.usernameLength),
    password: createPasswordSchema(t),
    memberPassword: z.string().transform((password) => password || undefined),
  });
}

export function createProfileSchema(t: TFunction) {
  return z.object({
    name: createTextSchema(t, limits.memberNameLength),
    phone: createPhoneSchema(t),
  });
}

export function createRegistrationSchema(t: TFunction) {
  return createProfileSchema(t)
    .extend({
      email: createEmailSchema(t),
      password: createNewPasswordSchema(t),
      confirmation: z.string(),
      termsAccepted: z.boolean().refine(Boolean, t('auth.termsRequired')),
    })
    .refine(({ password, confirmation }) => password === confirmation, {
      path: ['confirmation'],
      error: t('auth.passwordMismatch'),
      // Reports a mismatch together with the other fields' errors instead of after them.
      when: () => true,
    });
}

export function createPasswordChangeSchema(t: TFunction) {
  return z
    .object({
      currentPassword: createPasswordSchema(t),
      newPassword: createNewPasswordSchema(t),
      confirmation: z.string(),
    })
    .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
      path: ['confirmation'],
      error: t('auth.passwordMismatch'),
    });
}

export function createAccountDeletionSchema(t: TFunction) {
  return z.object({ password: createPasswordSchema(t) });
}
