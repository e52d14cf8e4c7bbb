import type { home as english } from '../en/home';

export const home: typeof english = {
  tabs: {
    Home: 'Ana sayfa',
    Archive: 'Arşiv',
    Shop: 'Mağaza',
    Nearby: 'Yakınımda',
    Account: 'Hesabım',
  },
  guestGreeting: 'Merhaba',
  memberGreeting: 'Merhaba, {{firstName}}',
  trackTyped: 'Bu numarayı sorgula',
  tiles: {
    track: 'Gönderi takibi',
    fees: 'Ücret hesapla',
    sendParcel: 'Kargo gönder',
    lockers: 'Kargo dolabı',
    shop: 'Mağaza',
    telegram: 'Telgraf',
    nearestPoint: 'En yakın nokta',
    postalCodes: 'Posta kodları',
  },
  onTheWay: 'Yoldakiler',
  nothingOnTheWayTitle: 'Yolda gönderiniz yok',
  nothingOnTheWayMessage: 'Sorgulayıp kaydettiğiniz gönderileri buradan izleyin.',
  join: {
    title: 'Tüm kargolarınız tek yerde',
    message: 'Gönderilerinizi kaydedin, dolaptan teslim alın, sıra beklemeden gönderin.',
    action: 'Giriş yap veya üye ol',
  },
  send: {
    title: 'Sıra beklemeyin',
    message: 'Gönderinizi burada hazırlayın; şubeye bırakın ya da adresinizden alalım.',
    action: 'Gönderi hazırla',
  },
  recentlyTracked: 'Son sorgulananlar',
};
