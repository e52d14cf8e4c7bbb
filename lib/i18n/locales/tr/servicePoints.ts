import type { servicePoints as english } from '../en/servicePoints';

export const servicePoints: typeof english = {
  title: 'En yakın nokta',
  types: { locker: 'Kargo dolabı', branch: 'Şube', office: 'Başmüdürlük', atm: 'ATM' },
  cluster: '{{pointCount}} hizmet noktası, yakınlaştır',
  search: 'Ad veya adres',
  showList: 'Listeyi göster',
  showMap: 'Haritayı göster',
  emptyTitle: 'Nokta bulunamadı',
  emptyMessage: 'İlçe veya sokak adıyla arayın ya da filtreyi değiştirin.',
  listOffline: 'Bağlantınız geldiğinde liste yüklenecek.',

  findingLocation: 'Konumunuz belirleniyor…',
  nearYou: 'Yakınınızda',
  nearProvince: '{{province}} merkezi',
  nearMapCentre: 'Haritadaki bölge',
  chooseProvince: 'İl seçin',
  useLocation: 'Konumumu kullan',
  showLocation: 'Konumumu göster',
  yourLocation: 'Konumunuz',
  locationFailures: {
    denied: 'Turna için konum izni kapalı.',
    unavailable: 'Konumunuzu bulamadık.',
  },

  alwaysOpen: '24 saat açık',
  open: 'Şu an açık',
  closed: 'Kapalı',
  closesAt: 'Kapanış {{time}}',
  opensToday: 'Açılış {{time}}',
  opensTomorrow: 'Açılış yarın {{time}}',
  opensOn: 'Açılış {{date}} {{time}}',

  route: 'Yol tarifi',
  openInMaps: 'Navigasyon',
  hours: '{{hours}} sa',
  minutes: '{{minutes}} dk',
  estimates: {
    walking: '{{distance}} · yürüyerek {{duration}}',
    driving: '{{distance}} · araçla {{duration}}',
  },
  approximateFrom: {
    location: 'Konumunuzdan kuş uçuşu, yaklaşık',
    map: 'Seçtiğiniz yerden kuş uçuşu, yaklaşık',
    province: '{{province}} merkezinden kuş uçuşu, yaklaşık',
  },
  start: {
    title: 'Başlangıç noktası',
    chooseOnMap: 'Haritadan seç',
    chooseProvince: 'Bir il merkezinden başla',
    continueInMaps: 'Navigasyonda aç',
    enableLocation: 'Ayarlardan konumu aç',
    tapMap: 'Başlangıç noktası için haritaya dokunun.',
    change: 'Başlangıç noktasını değiştir',
    marker: 'Başlangıç noktası',
  },

  attribution: {
    mapbox: '© Mapbox',
    openStreetMap: '© OpenStreetMap',
    improve: 'Bu haritayı iyileştir',
  },
};
