import { createTranslator, type LocalizedText } from '../../i18n/language.ts';
import type { Mail } from '../../mail/mailer.ts';
import type { Member } from './authTokens.ts';

// No mail repeats the member's name: until the address is verified, a stranger may have chosen it.
const texts = {
  verificationSubject: { en: 'Verify your e-mail address', tr: 'E-posta adresinizi doğrulayın' },
  verificationBody: {
    en: 'Enter this code in the Turna app to see the locker parcels sent to you. It’s valid for {hours} hours.',
    tr: 'Kargo dolabı gönderilerinizi görmek için bu kodu Turna uygulamasına girin. Kod {hours} saat geçerlidir.',
  },
  verificationFootnote: {
    en: 'Never share this code. If you didn’t create a Turna account, you can ignore this message.',
    tr: 'Bu kodu kimseyle paylaşmayın. Turna hesabını siz oluşturmadıysanız bu e-postayı dikkate almayın.',
  },
  resetSubject: { en: 'Reset your password', tr: 'Şifrenizi sıfırlayın' },
  resetBody: {
    en: 'We received a request to reset the password of your Turna account. The link works once, for {minutes} minutes.',
    tr: 'Turna hesabınız için şifre sıfırlama talebi aldık. Bağlantı tek kullanımlıktır ve {minutes} dakika geçerlidir.',
  },
  resetAction: { en: 'Choose a new password', tr: 'Yeni şifre belirle' },
  resetFootnote: {
    en: 'If you didn’t ask for this, you can ignore this message. Your password stays the same.',
    tr: 'Bu talebi siz yapmadıysanız bu e-postayı dikkate almayın. Şifreniz değişmez.',
  },
} satisfies Record<string, LocalizedText>;

export function createVerificationMail(member: Member, code: string, lifetimeHours: number): Mail {
  const t = createTranslator(texts, member.language, { hours: lifetimeHours });
  return {
    to: member.email,
    language: member.language,
    subject: t('verificationSubject'),
    paragraphs: [t('verificationBody')],
    code,
    footnote: t('verificationFootnote'),
  };
}

export function createPasswordResetMail(
  member: Member,
  url: string,
  lifetimeMinutes: number,
): Mail {
  const t = createTranslator(texts, member.language, { minutes: lifetimeMinutes });
  return {
    to: member.email,
    language: member.language,
    subject: t('resetSubject'),
    paragraphs: [t('resetBody')],
    action: { label: t('resetAction'), url },
    footnote: t('resetFootnote'),
  };
}
