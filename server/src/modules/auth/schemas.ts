import { z } from '@hono/zod-openapi';
import { withMessage } from '../../i18n/validationMessages.ts';
import { EmailSchema, PhoneSchema } from '../../values/contact.ts';
import { createLineSchema } from '../../values/text.ts';
import { languageEnum, legacySourceEnum, themeEnum } from './tables.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const VERIFICATION_CODE_LENGTH = 6;
const MAX_NAME_LENGTH = 100;
const MAX_USERNAME_LENGTH = 254;

const LanguageSchema = z.enum(languageEnum.enumValues);
const ThemeSchema = z.enum(themeEnum.enumValues);

export const NameSchema = createLineSchema(MAX_NAME_LENGTH);
export const NewPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
/** Has no minimum length, because the old apps accepted shorter passwords. */
const ExistingPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const LegacySourceSchema = z.enum(legacySourceEnum.enumValues).exclude(['none']);
/** Lowercases. All four forms of `i` are equal, because casing them depends on the keyboard. */
export const UsernameSchema = createLineSchema(MAX_USERNAME_LENGTH).overwrite((username) =>
  username.normalize().replace(/[İı]/g, 'i').toLowerCase(),
);

export const UserSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    name: z.string(),
    phone: z.string(),
    legacySource: z.enum(legacySourceEnum.enumValues),
    language: LanguageSchema,
    theme: ThemeSchema,
    emailVerified: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .openapi('User');

export const SessionSchema = z.object({ token: z.string(), user: UserSchema }).openapi('Session');

export const RegistrationSchema = z
  .object({
    name: NameSchema,
    email: EmailSchema,
    phone: PhoneSchema,
    password: NewPasswordSchema,
    termsAccepted: z.boolean().refine(
      (isAccepted) => isAccepted,
      withMessage({
        en: 'Accept the terms to continue.',
        tr: 'Devam etmek için koşulları kabul edin.',
      }),
    ),
    theme: ThemeSchema.optional(),
  })
  .openapi('Registration');

export const CredentialsSchema = z
  .object({ email: EmailSchema, password: ExistingPasswordSchema })
  .openapi('Credentials');

export const LegacyCredentialsSchema = z
  .object({
    legacySource: LegacySourceSchema,
    username: UsernameSchema,
    password: ExistingPasswordSchema,
    memberPassword: ExistingPasswordSchema.optional().describe(
      'Required after `member_password_required`: the password of the member to link to.',
    ),
    theme: ThemeSchema.optional().describe('Used if this sign-in creates the member.'),
  })
  .openapi('LegacyCredentials');

export const PasswordResetRequestSchema = z.object({ email: EmailSchema });

export const EmailVerificationSchema = z
  .object({ code: z.string().trim().length(VERIFICATION_CODE_LENGTH) })
  .openapi('EmailVerification');

export const ProfileUpdateSchema = z
  .object({ name: NameSchema, phone: PhoneSchema, language: LanguageSchema, theme: ThemeSchema })
  .partial()
  .openapi('ProfileUpdate');

export const PasswordChangeSchema = z
  .object({ currentPassword: ExistingPasswordSchema, newPassword: NewPasswordSchema })
  .openapi('PasswordChange');

export const AccountDeletionSchema = z.object({ password: ExistingPasswordSchema });

export const DeletionWarningsSchema = z
  .object({ readyParcelCount: z.int(), pendingRefundCount: z.int() })
  .openapi('DeletionWarnings');

export type User = z.infer<typeof UserSchema>;
export type Session = z.infer<typeof SessionSchema>;
export type Registration = z.infer<typeof RegistrationSchema>;
export type Credentials = z.infer<typeof CredentialsSchema>;
export type LegacyCredentials = z.infer<typeof LegacyCredentialsSchema>;
export type ProfileUpdate = z.infer<typeof ProfileUpdateSchema>;
export type PasswordChange = z.infer<typeof PasswordChangeSchema>;
export type DeletionWarnings = z.infer<typeof DeletionWarningsSchema>;
