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
    shop: 'Filateli',
    telegram: 'Telgraf',
    nearestPoint: 'En yakın nokta',
    postalCodes: 'Posta kodları',
  },
  onTheWay: 'Yoldakiler',
  nothingOnTheWayTitle: 'Yolda gönderiniz yok',
  nothingOnTheWayMessage: 'Sorgulayıp kaydettiğiniz gönderileri buradan izleyin.',
  joinTitle: 'Tüm kargolarınız tek yerde',
  joinMessage: 'Gönderilerinizi kaydedin, dolaptan teslim alın, sıra beklemeden gönderin.',
  joinAction: 'Giriş yap veya üye ol',
  recentlyTracked: 'Son sorgulananlar',
};
