import type { lockers as english } from '../en/lockers';

export const lockers: typeof english = {
  title: 'Kargo dolabı',
  parcelTitle: 'Dolap teslimatı',
  lockerName: '{{name}} dolabı',
  emptyTitle: 'Dolapta kargonuz yok',
  emptyMessage:
    '{{email}} adresiyle dolaba gönderilen kargolar, teslim koduyla birlikte burada görünür.',
  findLocker: 'Kargo dolabı bul',
  verifyTitle: 'Önce e-postanızı doğrulayın',
  verifyMessage: 'Kargolarınızı ve teslim kodlarınızı görmek için {{email}} adresini doğrulayın.',
  verify: 'E-postayı doğrula',
  notFoundMessage: 'Dolap kargolarınız arasında {{trackingNo}} numaralı gönderi yok.',
  showAll: 'Kargolarımı göster',

  status: {
    on_way: 'Kargonuz yolda',
    ready: 'Teslim almaya hazır',
    collected: 'Teslim alındı',
    expired_returned: 'Göndericiye iade edildi',
  },
  shortStatus: {
    on_way: 'Yolda',
    ready: 'Hazır',
    collected: 'Teslim alındı',
    expired_returned: 'İade edildi',
  },
  explanation: {
    on_way: 'Dolaba bırakılınca teslim kodunuz burada görünecek. Almak için 72 saatiniz olacak.',
    ready: 'Teslim kodunuzu yüklemek için bir kez internete bağlanın.',
    collected: 'Kargo dolaptan alındı; teslim kodu artık geçerli değil.',
    expired_returned:
      'Kargo 72 saat içinde alınmadı. Yeniden gönderilmesi için göndericiyle görüşün.',
  },
  announced: 'Dolaba yönlendirildi',
  deposited: 'Dolaba bırakıldı',
  expired: 'Teslim alma süresi doldu',

  readyCount_one: 'Teslim almaya hazır',
  readyCount_other: '{{count}} kargonuz hazır',
  showCode: 'Kodu göster',
  pickupCode: 'Teslim kodu',
  pickupHint: 'Dolapta okutun ya da bu kodu girin',
  barcodeLabel: 'Dolabın okuyucusu için karekod ve barkod',
  collectBy: 'Son teslim alma: {{time}}',
  daysLeft_one: '{{count}} gün {{hours}} sa kaldı',
  daysLeft_other: '{{count}} gün {{hours}} sa kaldı',
  hoursLeft: '{{hours}} sa {{minutes}} dk kaldı',
  wholeDaysLeft_one: '{{count}} gün kaldı',
  wholeDaysLeft_other: '{{count}} gün kaldı',
  wholeHoursLeft: '{{hours}} sa kaldı',
  minutesLeft: '{{minutes}} dk kaldı',
  shareCode: 'Kodu paylaş',
  shareMessage:
    'Turna teslim kodu: {{code}}\n{{name}} dolabı, {{address}}\nSon teslim alma: {{time}}',
  showTracking: 'Gönderi hareketleri',

  remindMe: 'Bana hatırlat',
  remindMeHint: 'Süre dolmadan 24 saat önce bildirim',
  reminderChannel: 'Dolap hatırlatmaları',
  reminderTitle: 'Kargonuzu almak için son bir gün',
  reminderBody: 'Kargonuz {{name}} dolabında. Son teslim alma: yarın {{time}}.',
};
