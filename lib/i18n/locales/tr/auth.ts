import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    title: 'Turna’ya hoş geldiniz',
    message: 'Kargo, kargo dolabı, pul ve telgraf tek uygulamada.',
  },
  required: {
    title: 'Giriş yapın',
    message: 'Arşiv, kargo gönderimi, kargo dolabı ve alışveriş üyelere özeldir.',
  },
  expired: {
    title: 'Yeniden giriş yapın',
    message: 'Oturumunuz sona erdi. Taslaklarınız sizi bekliyor.',
  },
  signIn: 'Giriş yap',
  register: 'Üye ol',
  createAccount: 'Hesap oluştur',
  continueAsGuest: 'Üye olmadan devam et',
  forgotPassword: 'Şifremi unuttum',
  legacyLink: 'Mevcut telgraf/filateli hesabımla giriş yap',

  email: 'E-posta',
  password: 'Şifre',
  repeatPassword: 'Şifre (tekrar)',
  passwordHint: 'En az {{minLength}} karakter.',
  showPassword: 'Şifreyi göster',
  hidePassword: 'Şifreyi gizle',
  acceptTerms: 'Kullanım koşullarını kabul ediyorum, aydınlatma metnini okudum.',
  invalidEmail: 'Geçerli bir e-posta adresi girin.',
  passwordTooShort: 'En az {{minLength}} karakter kullanın.',
  passwordMismatch: 'Şifreler eşleşmiyor.',
  termsRequired: 'Üye olmak için koşulları kabul edin.',
  legalDocuments: {
    terms: 'Kullanım koşulları',
    privacy: 'Aydınlatma metni',
    'distance-sales': 'Mesafeli satış sözleşmesi',
  },

  reset: {
    intro:
      'Hesabınızın e-posta adresini girin, yeni şifre belirlemeniz için bir bağlantı gönderelim.',
    send: 'Bağlantı gönder',
    sentTitle: 'E-postanızı kontrol edin',
    sentMessage:
      '{{email}} adresine kayıtlı bir hesap varsa sıfırlama bağlantısı gönderdik. Bağlantı bir saat geçerlidir.',
    backToSignIn: 'Girişe dön',
    notReceived: 'E-posta gelmedi',
  },
  legacy: {
    title: 'Mevcut hesabım',
    intro:
      'Eski telgraf veya filateli uygulamasındaki kullanıcı adınızı ve şifrenizi girin. Yeniden üye olmanıza gerek yok.',
    source: 'Eski uygulama',
    telegram: 'Telgraf',
    philately: 'Filateli',
    username: 'Kullanıcı adı',
    memberPassword: 'Turna şifresi',
    link: 'Bağla ve giriş yap',
    consent:
      'İlk girişinizde Turna hesabınız açılır ve kullanım koşullarını kabul etmiş olursunuz.',
  },
  verification: {
    title: 'E-posta doğrulama',
    intro: '{{email}} adresine gönderdiğimiz {{length}} haneli kodu girin.',
    code: 'Doğrulama kodu',
    verify: 'Doğrula',
    resend: 'Yeni kod gönder',
    resent: 'Yeni kod gönderildi',
    done: 'E-postanız doğrulandı',
  },
};
