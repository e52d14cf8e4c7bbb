import type { consignments as english } from '../en/consignments';

export const consignments: typeof english = {
  sendTitle: 'Kargo gönder',
  sender: 'Gönderici',
  recipient: 'Alıcı',
  content: 'İçerik',
  declaredValue: 'Beyan edilen değer',
  handover: 'Teslim şekli',
  handovers: { pre_acceptance: 'Şubeden gönder', order: 'Kurye çağır' },
  kinds: { pre_acceptance: 'Ön kabul', order: 'Adresten alım', unknown: 'Gönderi' },
  pickupDay: 'Alım günü',
  postage: 'Gönderi ücreti',
  pickupFee: 'Adresten alım ücreti',
  dueAtBranch: 'Şubede ödenecek',

  steps: {
    sender: 'Kim gönderiyor?',
    recipient: 'Kime gidecek?',
    parcel: 'Ne gönderiyorsunuz?',
    review: 'Kontrol edip gönderin',
  },

  form: {
    optionalContent: 'İçerik (isteğe bağlı)',
    contentPlaceholder: 'Kitap, giysi…',
    customs: 'Gümrük beyanı',
    customsContentHint: 'İngilizce ve açıkça yazın: “gift” yerine “2 cotton shirts” gibi.',
    contentRequired: 'Gümrük için içeriği belirtin.',
    prohibitedItems:
      'Patlayıcı, yanıcı sıvı, sprey, açıkta lityum pil, silah, uyuşturucu, nakit para ve canlı hayvan taşıyamıyoruz.',
    noProhibitedItems: 'Gönderimde yasaklı madde yok',
    confirmationRequired: 'Yurt dışına göndermek için onaylayın.',
    payAtBranch: '30 gün içinde, şubede ödeyin',
    payNow: 'Adresinizden alalım, şimdi ödeyin',
    payNowWithFee: '{{fee}} farkla, adresinizden',
    totalWithPickup: 'Alım dâhil toplam',
    getBarcode: 'Barkod al',
  },

  prefill: {
    title: 'Taslak güncellensin mi?',
    message:
      'Yarım kalan bir gönderiniz var. Güzergâh, ağırlık ve ölçüler hesapladığınız değerlerle değişecek, başka ilçedeki adresler silinecek.',
    confirm: 'Taslağı güncelle',
    keep: 'Olduğu gibi kalsın',
  },

  status: {
    draft: 'Ödenmedi',
    submitted: 'Teslime hazır',
    booked: 'Kurye gelecek',
    accepted: 'Kabul edildi',
    cancelled: 'İptal edildi',
    expired: 'Süresi doldu',
  },
  dateLines: {
    draft: '{{day}} gününden önce ödeyin',
    submitted: 'Son teslim: {{time}}',
    booked: 'Alım günü: {{day}}',
    accepted: 'Kabul tarihi: {{time}}',
    cancelled: 'İptal tarihi: {{time}}',
    expired: 'Süre bitimi: {{time}}',
  },
  statusHints: {
    draft: 'Ödemenin ardından kuryenizi ayarlayıp barkodunuzu oluşturacağız.',
    submitted: 'Barkodu dilediğiniz şubede gösterip ödeyin. Yazdırmanız gerekmez.',
    booked:
      'Paketinizi hazırlayın, barkodu kuryeye gösterin. Dilerseniz şubeye de bırakabilirsiniz.',
    accepted: 'Gönderinizi teslim aldık, her adımını takip edebilirsiniz.',
    cancelled: 'Bu gönderi yola çıkmayacak.',
    expired: 'Süresi içinde bize ulaşmadığı için yola çıkmayacak.',
  },

  list: {
    title: 'Gönderilerim',
    send: 'Kargo gönder',
    emptyTitle: 'Henüz gönderiniz yok',
    emptyMessage: 'Gönderinizi burada hazırlayın; şubeye bırakın ya da kurye adresinizden alsın.',
  },

  detail: {
    createdTitle: 'Barkodunuz hazır',
    barcode: 'Barkod {{barcode}}',
    validUntil: 'Geçerlilik: {{time}} · internetsiz de açılır',
    label: 'Etiketi yazdır',
    shareLink: 'Paylaş',
    findBranch: 'En yakın şubeyi bul',
    track: 'Takip et',
    notFoundTitle: 'Gönderi bulunamadı',
  },

  cancel: {
    action: 'Gönderiyi iptal et',
    title: 'Gönderi iptal edilsin mi?',
    unpaidMessage:
      'Sizden ücret alınmadı. Sonra göndermek isterseniz yeniden oluşturmanız gerekir.',
    paidMessage: 'Kurye gelmeyecek, {{fee}} kartınıza iade edilecek.',
    confirm: 'Evet, iptal et',
    keep: 'Vazgeç',
    done: 'Gönderi iptal edildi',
  },
};
