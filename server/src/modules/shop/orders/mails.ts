import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { createTranslator, type Language, type LocalizedText } from '../../../i18n/language.ts';
import { defineJob } from '../../../jobs/job.ts';
import type { Mail } from '../../../mail/mailer.ts';
import { formatMoney, parseMoney } from '../../../values/money.ts';
import { users } from '../../auth/tables.ts';
import { distanceSalesTerms } from '../../legal/documents/distanceSalesTerms.ts';
import { formatAddressLines } from '../../postalCodes/addressLines.ts';
import { shopOrders } from '../tables.ts';
import { getOperatorOrder } from './orders.ts';
import type { ShopOrder } from './schemas.ts';

const OrderEventSchema = z.enum(['paid', 'shipped', 'cancelled']);

const texts = {
  paidSubject: {
    en: 'Your receipt for order {reference}',
    tr: '{reference} numaralı siparişinizin makbuzu',
  },
  paidBody: {
    en: 'Thank you. We’ve received your payment and will write again when your order is on its way.',
    tr: 'Teşekkür ederiz, ödemenizi aldık. Siparişiniz yola çıktığında size haber vereceğiz.',
  },
  shippedSubject: {
    en: 'Order {reference} is on its way',
    tr: '{reference} numaralı siparişiniz yola çıktı',
  },
  shippedBody: {
    en: 'We’ve shipped your order. You can follow it all the way to your door.',
    tr: 'Siparişinizi kargoya verdik. Kapınıza gelene kadar her adımını takip edebilirsiniz.',
  },
  cancelledSubject: {
    en: 'Order {reference} has been cancelled',
    tr: '{reference} numaralı siparişiniz iptal edildi',
  },
  cancelledBody: {
    en: 'We’re refunding the full amount to your card. It can take a few days to appear.',
    tr: 'Tutarın tamamını kartınıza iade ediyoruz. Hesabınıza yansıması birkaç gün sürebilir.',
  },
  shipping: { en: 'Shipping', tr: 'Kargo' },
  total: { en: 'Total, including VAT', tr: 'Toplam (KDV dâhil)' },
  address: { en: 'Delivery address', tr: 'Teslimat adresi' },
  paymentRef: { en: 'Payment reference', tr: 'Ödeme referansı' },
  trackingNo: { en: 'Tracking number', tr: 'Takip numarası' },
  refund: { en: 'Refund reference', tr: 'İade referansı' },
  track: { en: 'Track shipment', tr: 'Gönderiyi takip et' },
} satisfies Record<string, LocalizedText>;

function createReceipt({ lines, shipping, total }: ShopOrder, language: Language) {
  const createLine = (label: string, amount: string) => ({
    label,
    value: formatMoney(parseMoney(amount), language),
  });
  return {
    lines: [
      ...lines.map((line) => createLine(`${line.qty} × ${line.title}`, line.total)),
      createLine(texts.shipping[language], shipping),
    ],
    total: createLine(texts.total[language], total),
  };
}

function createOrderMail(
  order: ShopOrder,
  event: z.infer<typeof OrderEventSchema>,
  { language, publicUrl }: { language: Language; publicUrl: string },
): Omit<Mail, 'to'> {
  const { reference, address, paymentRef, trackingNo, refund } = order;
  const t = createTranslator(texts, language, { reference });
  const createDetail = (label: keyof typeof texts, value?: string | null) =>
    value ? [{ label: t(label), value }] : [];
  const addressText =
    address && [address.name, ...formatAddressLines(address, language)].join('\n');
  const mail = {
    language,
    subject: t(`${event}Subject`),
    paragraphs: [t(`${event}Body`)],
    receipt: createReceipt(order, language),
  };

  switch (event) {
    case 'paid':
      return {
        ...mail,
        details: [
          ...createDetail('address', addressText),
          ...createDetail('paymentRef', paymentRef),
        ],
        link: {
          label: distanceSalesTerms.title[language],
          url: `${publicUrl}/legal/distance-sales?lang=${language}`,
        },
      };
    case 'shipped':
      return {
        ...mail,
        action: { label: t('track'), url: `${publicUrl}/track/${trackingNo}?lang=${language}` },
        details: [
          ...createDetail('trackingNo', trackingNo),
          ...createDetail('address', addressText),
        ],
      };
    case 'cancelled':
      return { ...mail, details: createDetail('refund', refund?.reference) };
  }
}

export const sendOrderMailJob = defineJob(
  'sendShopOrderMail',
  z.object({ orderId: z.uuid(), event: OrderEventSchema }),
  async (dependencies, { orderId, event }) => {
    const { database, mailer, config } = dependencies;
    const [buyer] = await database
      .select({ email: users.email, language: users.language })
      .from(shopOrders)
      .innerJoin(users, eq(users.id, shopOrders.userId))
      .where(eq(shopOrders.id, orderId));
    if (!buyer) return;

    const { language } = buyer;
    const order = await getOperatorOrder(dependencies, orderId, language);
    const mail = createOrderMail(order, event, { language, publicUrl: config.publicUrl });
    await mailer.send({ ...mail, to: buyer.email });
  },
);
