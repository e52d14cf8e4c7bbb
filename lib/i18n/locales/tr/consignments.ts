import type { consignments as english } from '../en/consignments';

export const consignments: typeof english = {
  sendTitle: 'Kargo gönder',
  sender: 'Gönderici',
  recipient: 'Alıcı',
  content: 'İçerik',
  declaredValue: 'Beyan edilen değer',
  handover: 'Gönderim şekli',
  handovers: { pre_acceptance: 'Şubeden gönder', order: 'Kurye çağır' },
  kinds: { pre_acceptance: 'Ön kabul', order: 'Adresten alım', unknown: 'Gönderi' },
  pickupDay: 'Alım günü',
  postage: 'Gönderi ücreti',
  pickupFee: 'Adresten alım ücreti',
  dueAtBranch: 'Şubede ödenecek',

  steps: {
    sender: 'Kim gönderiyor?',
    recipient: 'Kime gidecek?',
    parcel: 'Gönderiniz nedir?',
    review: 'Özet ve onay',
  },

  form: {
    optionalContent: 'İçerik (isteğe bağlı)',
    contentPlaceholder: 'Kitap, giysi…',
    customs: 'Gümrük beyanı',
    customsContentHint: 'İngilizce ve ayrıntılı yazın: “gift” değil, “2 cotton shirts”.',
    contentRequired: 'Gümrük için içeriği belirtin.',
    prohibitedItems:
      'Patlayıcı, yanıcı sıvı, aerosol, cihaz dışında lityum pil, silah, uyuşturucu, nakit para ve canlı hayvan taşıyamıyoruz.',
    noProhibitedItems: 'Paketimde yasaklı madde yok',
    confirmationRequired: 'Yurt dışına göndermek için onaylayın.',
    payAtBranch: '30 gün içinde şubede ödeyin',
    payNow: 'Adresinizden alalım, şimdi ödeyin',
    payNowWithFee: '{{fee}} ek ücretle adresten',
    totalWithPickup: 'Kurye dâhil toplam',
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
    submitted: 'Hazırlandı',
    booked: 'Kurye gelecek',
    accepted: 'Kabul edildi',
    cancelled: 'İptal edildi',
    expired: 'Süresi doldu',
  },
  dateLines: {
    draft: '{{day}} öncesinde ödeyin',
    submitted: 'Son gün: {{time}}',
    booked: 'Alım günü: {{day}}',
    accepted: 'Kabul tarihi: {{time}}',
    cancelled: 'İptal tarihi: {{time}}',
    expired: 'Bitiş tarihi: {{time}}',
  },
  statusHints: {
    draft: 'Ödemenizi {{day}} öncesinde yapın, kuryenizi ayarlayıp barkodunuzu oluşturalım.',
    submitted:
      'Barkodu dilediğiniz şubede gösterip ödemenizi yapın. İnternetsiz de açılır, yazdırmanız gerekmez.',
    booked:
      'Alım günü: {{day}}. Paketinizi hazırlayıp barkodu gösterin. Dilerseniz şubeye de bırakabilirsiniz.',
    accepted: 'Gönderinizi {{time}} tarihinde teslim aldık. Her adımını takip edebilirsiniz.',
    cancelled: 'Gönderiniz {{time}} tarihinde iptal edildi, yola çıkmayacak.',
    expired: 'Gönderiniz {{time}} tarihine kadar bize ulaşmadığı için yola çıkmayacak.',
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
    validUntil: 'Son geçerlilik: {{time}}',
    label: 'Etiketi yazdır',
    shareLink: 'Paylaş',
    findBranch: 'En yakın şube',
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
