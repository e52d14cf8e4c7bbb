import type { LegalDocument } from '../legalDocument.ts';

export const termsOfUse: LegalDocument = {
  title: { en: 'Terms of use', tr: 'Kullanım koşulları' },
  sections: [
    {
      heading: { en: 'Who we are', tr: 'Hizmet sağlayıcı' },
      body: {
        en: 'Turna is provided by {name}, {address}. You can reach us at {email} or {phone}. By creating an account you accept these terms.',
        tr: 'Turna, {name} ({address}) tarafından sunulur. Bize {email} adresinden veya {phone} numarasından ulaşabilirsiniz. Hesap oluşturarak bu koşulları kabul etmiş olursunuz.',
      },
    },
    {
      heading: { en: 'Your account', tr: 'Hesabınız' },
      body: {
        en: 'Give accurate details and use an e-mail address that is your own. Keep your password to yourself, and reset it at once if you think someone else knows it. Signing in with an account from our earlier telegram or philately app links it to a Turna account.',
        tr: 'Doğru bilgi verin ve size ait bir e-posta adresi kullanın. Şifrenizi kimseyle paylaşmayın; başkasının öğrendiğini düşünüyorsanız hemen sıfırlayın. Eski telgraf veya filateli hesabınızla giriş yaptığınızda bu hesap bir Turna hesabına bağlanır.',
      },
    },
    {
      heading: { en: 'Tracking and estimates', tr: 'Takip ve tahminler' },
      body: {
        en: 'Anyone who knows a tracking number can see that shipment’s progress, but no name or street address. Calculated fees and delivery times are estimates based on the weight and size that you enter.',
        tr: 'Takip numarasını bilen herkes gönderinin hareketlerini görebilir; ad ve açık adres gösterilmez. Hesaplanan ücret ve teslim süreleri, girdiğiniz ağırlık ve ölçülere dayanan tahminlerdir.',
      },
    },
    {
      heading: { en: 'Sending parcels', tr: 'Kargo gönderimi' },
      body: {
        en: 'You are responsible for packing a parcel and declaring its contents truthfully, and must not send anything that the law forbids in the post. A pre-acceptance expires unless you hand the parcel in within 30 days. You can cancel until we accept the parcel, and we refund what you paid.',
        tr: 'Gönderiyi uygun şekilde paketlemek ve içeriğini doğru beyan etmek sizin sorumluluğunuzdadır; postayla gönderilmesi yasak maddeler gönderilemez. 30 gün içinde şubeye teslim edilmeyen ön kabuller geçersiz olur. Gönderi kabul edilene kadar iptal edebilirsiniz; ödediğiniz tutar iade edilir.',
      },
    },
    {
      heading: { en: 'Lockers', tr: 'Kargo dolapları' },
      body: {
        en: 'A parcel waits in its locker for 72 hours and is then returned to the sender. Anyone who has its pickup code or barcode can collect it, so share them only with someone you trust.',
        tr: 'Gönderi dolapta 72 saat bekler, ardından göndericiye iade edilir. Teslim kodunu veya barkodu bilen herkes gönderiyi alabilir; bunları yalnızca güvendiğiniz kişilerle paylaşın.',
      },
    },
    {
      heading: { en: 'Telegrams', tr: 'Telgraflar' },
      body: {
        en: 'You are responsible for a telegram’s text, which must not be unlawful, threatening or abusive. You can cancel for a full refund until 2 hours before the delivery time.',
        tr: 'Telgraf metninden siz sorumlusunuz; metin hukuka aykırı olamaz, tehdit veya hakaret içeremez. Teslim saatine 2 saatten fazla varken iptal edebilir ve ücretin tamamını geri alabilirsiniz.',
      },
    },
    {
      heading: { en: 'Payments', tr: 'Ödemeler' },
      body: {
        en: 'Prices are in Turkish lira. You type your card details only on the bank’s page, and refunds go to the same card. The distance sales terms also apply to purchases from the shop.',
        tr: 'Fiyatlar Türk lirası cinsindendir. Kart bilgilerinizi yalnızca bankanın sayfasına girersiniz; iadeler aynı karta yapılır. Mağaza alışverişlerinde mesafeli satış sözleşmesi de geçerlidir.',
      },
    },
    {
      heading: { en: 'Deleting your account', tr: 'Hesabın silinmesi' },
      body: {
        en: 'You can delete your account in Settings at any time. Shipments and orders that you have paid for are still completed.',
        tr: 'Hesabınızı dilediğiniz zaman Ayarlar’dan silebilirsiniz. Ödemesi yapılmış gönderi ve siparişler yine de tamamlanır.',
      },
    },
    {
      heading: { en: 'Applicable law', tr: 'Uygulanacak hukuk' },
      body: {
        en: 'Turkish law applies. Nothing in these terms limits your statutory rights as a consumer.',
        tr: 'Bu koşullara Türk hukuku uygulanır. Tüketici olarak yasal haklarınız saklıdır.',
      },
    },
  ],
};
