import type { fees as english } from '../en/fees';

export const fees: typeof english = {
  title: 'Ücret hesaplama',
  scope: 'Varış yeri',
  scopes: { domestic: 'Yurt içi', international: 'Yurt dışı' },
  from: 'Nereden',
  to: 'Nereye',
  calculate: 'Ücreti hesapla',
  sendParcel: 'Gönder · {{fee}}',
  send: 'Gönder',
  estimateSummary: 'Tahmini · {{days}}',
  prompt: 'Güzergâhı seçin, ağırlığı ve ölçüleri girin. Ücret siz yazarken hesaplanır.',
  offline: 'Bağlantı geri geldiğinde ücret hesaplanacak.',
  disclaimer:
    'Bu tahmin, bugün kargoya verilen gönderiler içindir. Hafta sonları ve resmî tatiller süreye dâhil değildir.',

  type: 'Tür',
  types: { parcel: 'Koli', document: 'Evrak' },
  typeDescriptions: { parcel: 'Kutu veya poşet içinde eşya', document: 'Zarf içinde belge' },
  weight: 'Ağırlık',
  size: 'Boyut',
  presets: {
    envelope: 'A5',
    largeEnvelope: 'A4',
    folder: 'Dosya',
    small: 'Küçük',
    medium: 'Orta',
    large: 'Büyük',
  },
  dimensions: { lengthCm: 'Boy', widthCm: 'En', heightCm: 'Yükseklik' },
  kg: 'kg',
  cm: 'cm',
  invalidWeight: '{{min, number}}–{{max}}\u00A0kg olmalı.',
  invalidDimension: '{{min}}–{{max}}\u00A0cm olmalı.',
  invalidAmount: 'Sıfırdan büyük bir tutar girin. Örnek: 1250,50',
  ambiguousAmount: 'Bu tutar iki türlü okunabilir. {{digits}} yazın veya kuruşu iki haneyle girin.',

  estimatedFee: 'Tahmini ücret',
  estimatedDelivery: 'Tahmini teslimat',
  businessDays_one: '{{range}} iş günü',
  businessDays_other: '{{range}} iş günü',
  basedOnVolume:
    '<strong>{{chargeable}}\u00A0kg</strong> üzerinden hesaplandı: hacimsel ağırlık (desi), gerçek ağırlıktan ({{actual}}\u00A0kg) fazla.',
  basedOnWeight:
    'Gerçek ağırlık olan <strong>{{chargeable}}\u00A0kg</strong> üzerinden hesaplandı. Boyut ücreti etkilemiyor.',
};
