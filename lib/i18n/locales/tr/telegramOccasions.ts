import type { telegramOccasions as english } from '../en/telegramOccasions';

export const telegramOccasions: typeof english = {
  special_day: {
    name: 'Özel gün',
    examples: 'Doğum günü, bayram, yıl dönümü',
    templates: [
      {
        title: 'Doğum günü',
        body: 'İyi ki doğdun! Yeni yaşın sağlık, huzur ve sevdiklerinle dolu geçsin.',
      },
      {
        title: 'Bayram',
        body: 'Bayramınızı en içten dileklerimizle kutlar, sevdiklerinizle birlikte nice bayramlar dileriz.',
      },
      { title: 'Yıl dönümü', body: 'Yıl dönümünüz kutlu olsun. Birlikte nice mutlu yıllara!' },
    ],
  },
  congratulation: {
    name: 'Tebrik',
    examples: 'Düğün, doğum, yeni iş',
    templates: [
      {
        title: 'Düğün',
        body: 'Bu mutlu gününüzde aranızda olamasak da kalbimiz sizinle. Ömür boyu mutluluklar dileriz.',
      },
      {
        title: 'Doğum',
        body: 'Gözünüz aydın! Minik yavrunuzun sağlıkla, analı babalı büyümesini dileriz.',
      },
      {
        title: 'Yeni görev',
        body: 'Yeni göreviniz hayırlı olsun. Sizi tebrik eder, başarılarınızın devamını dilerim.',
      },
    ],
  },
  invitation: {
    name: 'Davet',
    examples: 'Düğün, açılış, yemek',
    templates: [
      {
        title: 'Düğün',
        body: 'Evleniyoruz! Bu mutlu günümüzde sizleri de aramızda görmekten onur duyarız.',
      },
      {
        title: 'Açılış',
        body: 'Yeni iş yerimizin açılışında sizi aramızda görmek bizi çok mutlu eder.',
      },
      {
        title: 'Yemek',
        body: 'Görüşmeyeli çok oldu. Sizi akşam yemeğine bekliyoruz, soframızda yeriniz hazır.',
      },
    ],
  },
  other: {
    name: 'Diğer',
    examples: 'Teşekkür, geçmiş olsun, taziye',
    templates: [
      {
        title: 'Teşekkür',
        body: 'İlginiz ve desteğiniz için gönülden teşekkür ederim. İyi ki varsınız.',
      },
      {
        title: 'Geçmiş olsun',
        body: 'Çok geçmiş olsun. Bir an önce sağlığınıza kavuşmanızı dileriz.',
      },
      {
        title: 'Taziye',
        body: 'Acı kaybınızı derin bir üzüntüyle öğrendik. Size ve ailenize başsağlığı ve sabır dileriz.',
      },
    ],
  },
};
