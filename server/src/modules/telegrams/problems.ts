import { defineProblems } from '../../http/problems.ts';

export const telegramProblems = defineProblems({
  telegram_not_found: {
    status: 404,
    en: 'No telegram matches this reference and phone number. Check both and try again.',
    tr: 'Bu referans ve telefon numarasıyla eşleşen bir telgraf yok. İkisini de kontrol edip tekrar deneyin.',
  },
  telegram_not_cancellable: {
    status: 409,
    en: 'This telegram can no longer be cancelled.',
    tr: 'Bu telgraf artık iptal edilemiyor.',
  },
  telegram_delivery_time_passed: {
    status: 409,
    en: 'The delivery time has passed. Choose a new time and send the telegram again.',
    tr: 'Teslim saati geçti. Yeni bir saat seçip telgrafı tekrar gönderin.',
  },
  telegram_status_conflict: {
    status: 409,
    en: 'A telegram with the status {currentStatus} cannot become {status}.',
    tr: 'Durumu {currentStatus} olan bir telgraf {status} durumuna geçirilemez.',
  },
});

export const scheduleMessages = {
  pastDate: {
    en: 'This date has passed. Choose today or later.',
    tr: 'Bu tarih geçti. Bugünü veya sonraki bir günü seçin.',
  },
  tooFarAhead: (dayCount: number) => ({
    en: `Choose a date within the next ${dayCount} days.`,
    tr: `Önümüzdeki ${dayCount} gün içinden bir tarih seçin.`,
  }),
  pastHour: {
    en: 'This time has passed. Choose a later one.',
    tr: 'Bu saat geçti. Daha ileri bir saat seçin.',
  },
  asapNotToday: {
    en: '“As soon as possible” is only available for today.',
    tr: '“En kısa sürede” yalnızca bugün için seçilebilir.',
  },
};
