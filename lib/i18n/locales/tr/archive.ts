import type { archive as english } from '../en/archive';

export const archive: typeof english = {
  title: 'Arşiv',
  search: 'Ad ya da numarayla ara',
  filters: { all: 'Tümü', onTheWay: 'Yolda', completed: 'Tamamlanan' },
  empty: {
    all: {
      title: 'Kayıtlı gönderi yok',
      message: 'Kaydettiğiniz gönderilerin son durumu, çevrimdışıyken bile burada görünür.',
    },
    onTheWay: {
      title: 'Yolda gönderiniz yok',
      message: 'Kaydettiğiniz tüm gönderiler yolculuğunu tamamladı.',
    },
    completed: {
      title: 'Tamamlanan gönderi yok',
      message: 'Teslim ya da iade edilen gönderileriniz burada görünür.',
    },
  },
  showAll: 'Tümünü göster',
  trackShipment: 'Gönderi sorgula',
  add: 'Arşive ekle',
  addByNumber: 'Gönderi kaydet',
  oneNumberOnly: 'Tek bir numara yazın.',
  saved: 'Arşivinize kaydedildi',
  removed: 'Arşivinizden kaldırıldı',
  label: 'Ad',
  optionalLabel: 'Ad (isteğe bağlı)',
  labelTitle: 'Gönderiye ad verin',
  labelHint: 'Bu adı yalnızca siz görürsünüz.',
  labelPlaceholder: 'Kışlık bot',
  addLabel: 'Ad ver',
  editLabel: 'Adı değiştir',
};
