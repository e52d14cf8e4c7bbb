import type { savedItems as english } from '../en/savedItems';

export const savedItems: typeof english = {
  seeAll: 'Tümü',
  deleteItem: 'Sil: {{name}}',
  deleted: 'Silindi',
  titleLabel: 'Başlık',
  titlePlaceholder: 'Doğum günü mesajı',
  bodyLabel: 'Metin',
  characterCount: '{{used}} / {{limit}} karakter',
  texts: {
    title: 'Kayıtlı metinler',
    add: 'Metin ekle',
    newTitle: 'Yeni metin',
    editTitle: 'Metni düzenle',
    saved: 'Metin kaydedildi',
    saveForLater: 'Bu metni kaydet',
    alreadySaved: 'Kayıtlı metinlerinizde',
    emptyTitle: 'Kayıtlı metin yok',
    emptyMessage: 'Sık gönderdiğiniz mesajları kaydedin, telgrafınıza tek dokunuşla ekleyin.',
  },
  recipients: {
    title: 'Kayıtlı alıcılar',
    add: 'Alıcı ekle',
    newTitle: 'Yeni alıcı',
    editTitle: 'Alıcıyı düzenle',
    saved: 'Alıcı kaydedildi',
    saveForLater: 'Bu alıcıyı kaydet',
    alreadySaved: 'Kayıtlı alıcılarınızda',
    emptyTitle: 'Kayıtlı alıcı yok',
    emptyMessage: 'Adresi bir kez girin, kargo ya da telgraf gönderirken listeden seçin.',
  },
};
