import type { LegalDocument } from '../legalDocument.ts';

export const privacyNotice: LegalDocument = {
  title: { en: 'Privacy notice', tr: 'Aydınlatma metni' },
  sections: [
    {
      heading: { en: 'Data controller', tr: 'Veri sorumlusu' },
      body: {
        en: '{name}, {address}, is the data controller under Personal Data Protection Law No. 6698 (KVKK).',
        tr: '6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) kapsamında veri sorumlusu: {name}, {address}.',
      },
    },
    {
      heading: { en: 'What we process', tr: 'İşlenen veriler' },
      body: {
        en: 'Your name, e-mail address, phone number, language and theme; the shipments, texts and recipients that you save; the addresses and contents of your parcels, orders and telegrams; and payment references. We collect them electronically from you, from our earlier apps and from the senders of your locker parcels. Your password is stored only as a hash, and your IP address is used to limit abuse.',
        tr: 'Adınız, e-posta adresiniz, telefon numaranız, dil ve tema tercihiniz; kaydettiğiniz gönderi, metin ve alıcılar; kargo, sipariş ve telgraflarınızın adres ve içerikleri ile ödeme referansları. Bu veriler sizden, eski uygulamalarımızdan ve kargo dolabı gönderilerinizin göndericilerinden elektronik ortamda toplanır. Şifreniz yalnızca geri döndürülemeyen bir özet (hash) olarak saklanır; IP adresiniz kötüye kullanımı sınırlamak için kullanılır.',
      },
    },
    {
      heading: { en: 'What we never receive', tr: 'Bize ulaşmayan veriler' },
      body: {
        en: 'Card details go only to the bank. Camera images and your exact location stay on your phone. To list the nearest points, the app sends us a position rounded to about 100 metres, which we do not store. The app contains no advertising or analytics.',
        tr: 'Kart bilgileriniz yalnızca bankaya iletilir. Kamera görüntüleri ve tam konumunuz telefonunuzda kalır. En yakın noktaları listelemek için bize yaklaşık 100 metreye yuvarlanmış bir konum iletilir; bu konum saklanmaz. Uygulamada reklam veya analiz aracı yoktur.',
      },
    },
    {
      heading: { en: 'Why we process it', tr: 'İşleme amaçları ve hukuki sebepler' },
      body: {
        en: 'To provide the services that you ask for (performance of a contract), to keep the records that the law requires (legal obligation), and to keep accounts secure (legitimate interest), under Article 5(2) of the Law.',
        tr: 'Verileriniz Kanunun 5. maddesinin 2. fıkrası uyarınca talep ettiğiniz hizmetleri sunmak (sözleşmenin ifası), mevzuatın gerektirdiği kayıtları tutmak (hukuki yükümlülük) ve hesap güvenliğini sağlamak (meşru menfaat) amacıyla işlenir.',
      },
    },
    {
      heading: { en: 'Who receives it', tr: 'Verilerin aktarılması' },
      body: {
        en: 'The bank, for payments and refunds; the destination country’s postal operator and customs, for international parcels; and public authorities where the law requires it. When you open the map, its provider sees your IP address and the area shown.',
        tr: 'Veriler, ödeme ve iadeler için bankaya; yurt dışı gönderilerde varış ülkesinin posta idaresine ve gümrüğüne; mevzuat gerektirdiğinde yetkili kamu kurumlarına aktarılır. Haritayı açtığınızda harita sağlayıcısı IP adresinizi ve görüntülenen bölgeyi görür.',
      },
    },
    {
      heading: { en: 'How long we keep it', tr: 'Saklama süresi' },
      body: {
        en: 'Until you delete your account. Deleting it erases your profile, archive, basket, saved texts and recipients, unpaid shipments and linked old accounts. Records of paid services are kept for bookkeeping without a link to you, and their addresses and texts are erased once the service is completed.',
        tr: 'Verileriniz hesabınızı silene kadar saklanır. Hesabınızı sildiğinizde profiliniz, arşiviniz, sepetiniz, kayıtlı metin ve alıcılarınız, ödenmemiş gönderileriniz ve bağlı eski hesaplarınız silinir. Ödeme kayıtları muhasebe için, sizinle bağlantısı kaldırılarak saklanır; adres ve metinleri hizmet tamamlanınca silinir.',
      },
    },
    {
      heading: { en: 'Your rights', tr: 'Haklarınız' },
      body: {
        en: 'Under Article 11 of the Law you may ask whether and why your data is processed and who received it, have it corrected or erased, object to automated decisions, and claim compensation for unlawful processing. Write to {email} or to our address; we answer within 30 days.',
        tr: 'Kanunun 11. maddesi uyarınca verilerinizin işlenip işlenmediğini, amacını ve kimlere aktarıldığını öğrenebilir; düzeltilmesini veya silinmesini isteyebilir; otomatik kararlara itiraz edebilir ve hukuka aykırı işleme nedeniyle zararınızın giderilmesini talep edebilirsiniz. Başvurunuzu {email} adresine veya posta adresimize iletin; en geç 30 gün içinde yanıtlarız.',
      },
    },
  ],
};
