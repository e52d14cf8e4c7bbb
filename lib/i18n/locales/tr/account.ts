import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Hesabım',
  guestTitle: 'Turna’yı misafir olarak kullanıyorsunuz',
  guestMessage:
    'Üye olun; gönderilerinizi kaydedin, kargo gönderin, dolaptan teslim alın, pul satın alın.',
  verificationReason: 'Kargo dolabı gönderileri için gerekli',

  editProfile: 'Profili düzenle',
  addPhone: 'Telefon numaranızı ekleyin',
  profileSaved: 'Profiliniz kaydedildi',
  verified: 'Doğrulandı',
  unverified: 'Doğrulanmadı',
  emailIsFixed: 'Kargo dolabı gönderileriniz bu adrese bağlı olduğu için adres değiştirilemez.',

  changePassword: 'Şifreyi değiştir',
  currentPassword: 'Mevcut şifre',
  newPassword: 'Yeni şifre',
  repeatNewPassword: 'Yeni şifre (tekrar)',
  savePassword: 'Şifreyi kaydet',
  passwordChanged: 'Şifreniz değişti',
  passwordEffect: 'Bu telefondaki oturumunuz açık kalır, diğerleri kapanır.',
  legacyPasswordEffect:
    'Diğer telefonlardaki oturumlarınız kapanır; eski telgraf ve filateli şifreleriniz geçersiz olur.',

  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutMessage:
    'Taslaklar, teslim kodları ve hatırlatmalar bu telefondan silinir. Diğer bilgileriniz hesabınızda kalır.',

  deletion: {
    title: 'Hesabı sil',
    readyParcels_one:
      'Kargo dolabında sizi bekleyen bir gönderi var. Önce teslim alın; kodu uygulamadan silinecek.',
    readyParcels_other:
      'Kargo dolabında sizi bekleyen {{count}} gönderi var. Önce teslim alın; kodları uygulamadan silinecek.',
    pendingRefunds_one:
      'Bekleyen bir iadeniz var. Tutar kartınıza yatacak ancak buradan takip edemeyeceksiniz.',
    pendingRefunds_other:
      'Bekleyen {{count}} iadeniz var. Tutarlar kartınıza yatacak ancak buradan takip edemeyeceksiniz.',
    erasedTitle: 'Kalıcı olarak silinir',
    erasedMessage:
      'Profiliniz, arşiviniz, sepetiniz, kayıtlı metin ve alıcılarınız, ödenmemiş gönderileriniz ve bağlı eski hesaplarınız.',
    keptTitle: 'Muhasebe için saklanır',
    keptMessage:
      'Ödeme kayıtları, sizinle ilişkisi kesilerek saklanır. İçlerindeki adres ve metinler işlem tamamlanınca silinir.',
    passwordHint: 'Onaylamak için şifrenizi girin. Bu işlem geri alınamaz.',
    confirm: 'Hesabımı sil',
    done: 'Hesabınız silindi',
  },
};
