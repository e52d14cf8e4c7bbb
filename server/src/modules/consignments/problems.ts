import { defineProblems } from '../../http/problems.ts';

export const consignmentProblems = defineProblems({
  consignment_not_cancellable: {
    status: 409,
    en: 'This shipment can no longer be cancelled.',
    tr: 'Bu gönderi artık iptal edilemiyor.',
  },
  consignment_cancelled: {
    status: 409,
    en: 'The sender has cancelled this shipment.',
    tr: 'Gönderici bu gönderiyi iptal etti.',
  },
  consignment_expired: {
    status: 409,
    en: 'This shipment has expired. Please create a new one.',
    tr: 'Bu gönderinin süresi doldu. Lütfen yeni bir gönderi oluşturun.',
  },
  consignment_unpaid: {
    status: 409,
    en: 'This order has not been paid.',
    tr: 'Bu siparişin ödemesi yapılmadı.',
  },
  label_unavailable: {
    status: 409,
    en: 'Only a shipment that is waiting to be handed in has a label.',
    tr: 'Etiket yalnızca kargoya verilmeyi bekleyen gönderiler için hazırlanır.',
  },
});

export const consignmentMessages = {
  pickupDateUnavailable: {
    en: 'We can’t pick up on this day. Choose another.',
    tr: 'Seçtiğiniz gün adresten alım yapamıyoruz. Başka bir gün seçin.',
  },
  pickupDateRequired: { en: 'Choose a pickup day.', tr: 'Alım gününü seçin.' },
  pickupDateNotAllowed: {
    en: 'A pre-acceptance has no pickup day.',
    tr: 'Ön kabulde alım günü seçilemez.',
  },
  contentRequired: {
    en: 'Describe the contents for customs.',
    tr: 'Gümrük için içeriği belirtin.',
  },
  declaredValueRequired: {
    en: 'Enter the value of the contents for customs.',
    tr: 'Gümrük için içeriğin değerini girin.',
  },
  confirmationRequired: {
    en: 'Confirm that the parcel holds no prohibited items.',
    tr: 'Gönderide yasaklı madde bulunmadığını onaylayın.',
  },
};
