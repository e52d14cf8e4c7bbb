import { defineProblems } from '../../http/problems.ts';

export const feeProblems = defineProblems({
  tariff_unavailable: {
    status: 503,
    en: 'Prices aren’t available right now. Please try again later.',
    tr: 'Ücret bilgisi şu anda alınamıyor. Lütfen daha sonra tekrar deneyin.',
  },
  destination_not_served: {
    status: 422,
    en: 'We don’t deliver to this destination at the moment.',
    tr: 'Bu varış yerine şu anda gönderi kabul edemiyoruz.',
  },
  price_changed: {
    status: 409,
    en: 'The price has changed. Please check the new price and confirm again.',
    tr: 'Ücret değişti. Lütfen yeni ücreti kontrol edip tekrar onaylayın.',
  },
});
