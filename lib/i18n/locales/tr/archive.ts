import type { archive as english } from '../en/archive';

export const archive: typeof english = {
  title: 'Arşiv',
  search: 'Ad ya da numarayla ara',
  emptyTitle: 'Kayıtlı gönderi yok',
  emptyMessage: 'Kaydettiğiniz gönderilerin son durumu, çevrimdışıyken bile burada görünür.',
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
