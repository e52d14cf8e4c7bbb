import { defineProblems } from '../../http/problems.ts';

export const archiveProblems = defineProblems({
  already_saved: { status: 409, en: 'Already saved', tr: 'Zaten kayıtlı' },
  archive_full: {
    status: 409,
    en: 'Your archive holds up to {limit} shipments. Remove one to make room.',
    tr: 'Arşivinize en fazla {limit} gönderi kaydedebilirsiniz. Yer açmak için birini kaldırın.',
  },
  shipment_not_found: {
    status: 404,
    en: 'We couldn’t find a shipment with this number.',
    tr: 'Bu numarayla bir gönderi bulamadık.',
  },
});
