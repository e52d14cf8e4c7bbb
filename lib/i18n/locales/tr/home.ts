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
  trackingNumber: 'Takip numarası',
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
  recentlyTracked: 'Son sorgulananlar',
};
