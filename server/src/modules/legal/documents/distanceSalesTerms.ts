import type { LegalDocument } from '../legalDocument.ts';

export const distanceSalesTerms: LegalDocument = {
  title: { en: 'Distance sales terms', tr: 'Mesafeli satış sözleşmesi' },
  sections: [
    {
      heading: { en: 'The parties', tr: 'Taraflar' },
      body: {
        en: 'The seller is {name}, {address} ({email}, {phone}). The buyer is the member who places the order. Consumer Protection Law No. 6502 and the Distance Contracts Regulation apply.',
        tr: 'Satıcı: {name}, {address} ({email}, {phone}). Alıcı, siparişi veren üyedir. Bu sözleşmeye 6502 sayılı Tüketicinin Korunması Hakkında Kanun ve Mesafeli Sözleşmeler Yönetmeliği uygulanır.',
      },
    },
    {
      heading: { en: 'Goods and price', tr: 'Ürünler ve fiyat' },
      body: {
        en: 'The products, quantities, shipping cost and total are those shown before you pay and repeated in your receipt. Prices are in Turkish lira and include VAT.',
        tr: 'Ürünler, adetler, kargo ücreti ve toplam tutar ödeme öncesinde gösterilir ve e-postayla gönderilen makbuzda yer alır. Fiyatlar Türk lirası cinsindendir; fiyatlara KDV dâhildir.',
      },
    },
    {
      heading: { en: 'Payment', tr: 'Ödeme' },
      body: {
        en: 'Confirming the order obliges you to pay. You pay by card on the bank’s page, and the contract is formed when the bank approves the payment.',
        tr: 'Siparişi onaylamanız ödeme yükümlülüğü doğurur. Ödeme bankanın sayfasında kartla yapılır; sözleşme, banka ödemeyi onayladığında kurulur.',
      },
    },
    {
      heading: { en: 'Delivery', tr: 'Teslimat' },
      body: {
        en: 'We deliver to the address in your order within 30 days at the latest, and bear the risk of loss or damage until then. If we cannot supply the goods, we tell you and refund the full amount.',
        tr: 'Sipariş, belirttiğiniz adrese en geç 30 gün içinde teslim edilir; teslime kadar kayıp ve hasardan satıcı sorumludur. Ürün temin edilemezse size bildirilir ve tutarın tamamı iade edilir.',
      },
    },
    {
      heading: { en: 'Right of withdrawal', tr: 'Cayma hakkı' },
      body: {
        en: 'You may withdraw within 14 days of delivery without giving a reason, by writing to {email} or to our address, and then send the goods back. We refund your card within 14 days. The right does not cover goods made to your own design.',
        tr: 'Teslimden itibaren 14 gün içinde, gerekçe göstermeden, {email} adresine veya posta adresimize bildirimde bulunarak cayabilir ve ürünü geri gönderebilirsiniz. Tutar 14 gün içinde kartınıza iade edilir. Kişiye özel hazırlanan ürünlerde cayma hakkı kullanılamaz.',
      },
    },
    {
      heading: { en: 'Faulty goods', tr: 'Ayıplı ürünler' },
      body: {
        en: 'If a product is faulty or not as described, you may choose a refund, a replacement, a repair or a price reduction, as the Law provides.',
        tr: 'Ürün ayıplıysa veya tanıtıldığı gibi değilse Kanun uyarınca bedel iadesi, değişim, onarım veya indirim isteyebilirsiniz.',
      },
    },
    {
      heading: { en: 'Disputes', tr: 'Uyuşmazlıklar' },
      body: {
        en: 'You may apply to the consumer arbitration committee or the consumer court where you live or where you made the purchase, according to the monetary limits in force.',
        tr: 'Yürürlükteki parasal sınırlara göre, yerleşim yerinizdeki veya alışverişi yaptığınız yerdeki tüketici hakem heyetine ya da tüketici mahkemesine başvurabilirsiniz.',
      },
    },
  ],
};
