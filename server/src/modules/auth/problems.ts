import { defineProblems } from '../../http/problems.ts';

export const authProblems = defineProblems({
  invalid_credentials: {
    status: 401,
    en: 'The e-mail address or password is incorrect.',
    tr: 'E-posta adresi veya şifre hatalı.',
  },
  invalid_legacy_credentials: {
    status: 401,
    en: 'The username or password is incorrect. If you have set a Turna password, sign in with your e-mail address.',
    tr: 'Kullanıcı adı veya şifre hatalı. Turna şifresi belirlediyseniz e-posta adresinizle giriş yapın.',
  },
  incorrect_password: {
    status: 403,
    en: 'The password is incorrect.',
    tr: 'Şifre hatalı.',
  },
  email_taken: {
    status: 409,
    en: 'This e-mail address already has an account. Sign in or reset your password.',
    tr: 'Bu e-posta adresiyle bir hesap zaten var. Giriş yapın veya şifrenizi sıfırlayın.',
  },
  member_password_required: {
    status: 409,
    en: '{email} already has a Turna account. Enter its password to link the two.',
    tr: '{email} adresiyle bir Turna hesabı zaten var. Hesapları bağlamak için o hesabın şifresini girin.',
  },
  incorrect_verification_code: {
    status: 400,
    en: 'That code isn’t correct. Attempts left: {remainingCount}.',
    tr: 'Kod hatalı. Kalan deneme hakkınız: {remainingCount}.',
  },
  verification_code_expired: {
    status: 400,
    en: 'This code is no longer valid. Request a new one.',
    tr: 'Bu kod artık geçerli değil. Yeni bir kod isteyin.',
  },
});
