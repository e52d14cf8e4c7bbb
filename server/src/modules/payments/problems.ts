import { defineProblems } from '../../http/problems.ts';

export const paymentProblems = defineProblems({
  purchase_already_paid: {
    status: 409,
    en: 'This has already been paid for. You haven’t been charged again.',
    tr: 'Bu işlemin ödemesi zaten alındı. Kartınızdan yeniden çekim yapılmadı.',
  },
  purchase_not_payable: {
    status: 409,
    en: 'This can no longer be paid for. Please review it and start again.',
    tr: 'Bu işlem için artık ödeme alınamıyor. Bilgileri kontrol edip yeniden başlayın.',
  },
  too_many_payment_attempts: {
    status: 429,
    en: 'There have been too many payment attempts. Please try again tomorrow.',
    tr: 'Çok fazla ödeme denemesi yapıldı. Lütfen yarın tekrar deneyin.',
  },
  bank_unavailable: {
    status: 503,
    en: 'We can’t confirm your earlier attempt with the bank yet. Please try again shortly.',
    tr: 'Önceki denemenizi henüz bankadan teyit edemiyoruz. Lütfen birazdan tekrar deneyin.',
  },
});
