import type { payments as english } from '../en/payments';

export const payments: typeof english = {
  sheetTitle: 'Ödeme',
  totalWithVat: 'Toplam (KDV dâhil)',
  pay: 'Öde',
  payAmount: '{{fee}} öde',
  securityNote:
    'Kart bilgilerinizi bankanın 3D Secure sayfasında girersiniz. Turna bu bilgileri görmez.',
  payByCard: 'Kartla {{amount}} öde',

  paidMessage: '{{amount}} tutarındaki ödemenizi aldık.',
  nextSteps: 'Sırada ne var?',
  payAgain: 'Ödemeyi tekrar dene',
  checkAgain: 'Tekrar sorgula',
  notNow: 'Şimdi değil',
  reviewAndRetry: 'Kontrol et ve tekrar dene',
  noPaymentTitle: 'Devam eden ödeme yok',
  noPaymentMessage: 'Ödemesini yaptığınız işlemleri Hesabım sekmesinde bulabilirsiniz.',

  outcomes: {
    checking: { title: 'Ödemeniz kontrol ediliyor', message: 'Sonucu bankadan öğreniyoruz.' },
    unknown: {
      title: 'Ödeme sonucu alınamadı',
      message: 'Şimdilik yeniden ödeme yapmayın. Banka onay verdiyse işleminiz tamamlanır.',
    },
    pending: {
      title: 'Bankanın yanıtı bekleniyor',
      message: 'Yeniden ödeme yapmanıza gerek yok. Uygulamayı kapatsanız da sonucu takip edeceğiz.',
    },
    declined: {
      title: 'Ödeme onaylanmadı',
      message: 'Kartınızdan çekim yapılmadı. Başka bir kart deneyin veya bankanızla görüşün.',
    },
    abandoned: {
      title: 'Ödeme yarım kaldı',
      message: 'Banka sayfası ödeme tamamlanmadan kapandı. Kartınızdan çekim yapılmadı.',
    },
    timed_out: {
      title: 'Ödeme süresi doldu',
      message: 'Ödeme 30 dakika içinde tamamlanmadı. Kartınızdan çekim yapılmadı.',
    },
    reversed: {
      title: 'Ödemenizi iade ediyoruz',
      message: 'Ödeme geç ulaştığı veya tutar uyuşmadığı için tamamı kartınıza iade ediliyor.',
    },
  },

  kinds: {
    shop_order: {
      name: 'Mağaza siparişi',
      paidTitle: 'Siparişiniz alındı',
      referenceLabel: 'Sipariş numarası',
      copyLabel: 'Sipariş numarasını kopyala',
      firstStep: 'Makbuzunuzu e-posta adresinize gönderiyoruz.',
      secondStep: 'Siparişiniz yola çıkınca takip numarası Siparişlerim’de görünür.',
      openDetail: 'Siparişi görüntüle',
      keptMessage: 'Sepetiniz bıraktığınız gibi duruyor.',
    },
    telegram: {
      name: 'Telgraf',
      paidTitle: 'Telgrafınız alındı',
      referenceLabel: 'Referans numarası',
      firstStep: 'Teslimatı bu referans ve telefon numaranızla takip edebilirsiniz.',
      secondStep: 'Teslimata 2 saatten fazla varsa ücretsiz iptal edebilirsiniz.',
      openDetail: 'Telgrafı takip et',
      keptMessage: 'Telgraf taslağınız saklandı.',
    },
    consignment: {
      name: 'Adresten alım',
      paidTitle: 'Kurye talebiniz alındı',
      referenceLabel: 'Referans numarası',
      firstStep: 'Gönderinizi alım gününde paketlenmiş olarak hazır bulundurun.',
      secondStep: 'Barkodu kuryeye gösterin veya etiketi yazdırın.',
      openDetail: 'Barkodu göster',
      keptMessage: 'Siparişiniz Gönderilerim’de taslak olarak duruyor.',
    },
  },

  refund: {
    reference: 'İade referansı',
    copyReference: 'İade referansını kopyala',
    pending: {
      title: 'İade sürüyor',
      message: 'Tutarın tamamı ödeme yaptığınız karta iade edilir.',
    },
    completed: {
      title: 'İade tamamlandı',
      message: 'Kartınıza yansıması birkaç gün sürebilir.',
    },
  },
};
