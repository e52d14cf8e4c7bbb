import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { translate, type Language, type LocalizedText } from '../../../i18n/language.ts';
import { defineJob } from '../../../jobs/job.ts';
import { formatMoney, parseMoney } from '../../../values/money.ts';
import { users } from '../../auth/tables.ts';
import { formatAddressLines } from '../../postalCodes/addressLines.ts';
import { shopOrders } from '../tables.ts';
import { getOperatorOrder } from './orders.ts';
import type { ShopOrder } from './schemas.ts';

const MESSAGES = {
  paid: {
    subject: {
      en: 'Your receipt for order {reference}',
      tr: '{reference} numaralı siparişinizin makbuzu',
    },
    body: {
      en: 'Thank you. We have received your payment and will write again when your order is on its way.',
      tr: 'Teşekkür ederiz, ödemenizi aldık. Siparişiniz yola çıktığında size haber vereceğiz.',
    },
  },
  shipped: {
    subject: {
      en: 'Order {reference} is on its way',
      tr: '{reference} numaralı siparişiniz yola çıktı',
    },
    body: {
      en: 'We have shipped your order. You can follow it with its tracking number.',
      tr: 'Siparişinizi kargoya verdik. Takip numarasıyla gönderinizi izleyebilirsiniz.',
    },
  },
  cancelled: {
    subject: {
      en: 'Order {reference} has been cancelled',
      tr: '{reference} numaralı siparişiniz iptal edildi',
    },
    body: {
      en: 'Your order has been cancelled. We are refunding the full amount to your card.',
      tr: 'Siparişiniz iptal edildi. Tutarın tamamını kartınıza iade ediyoruz.',
    },
  },
} satisfies Record<string, { subject: LocalizedText; body: LocalizedText }>;

const LABELS = {
  shipping: { en: 'Shipping', tr: 'Kargo' },
  total: { en: 'Total, including VAT', tr: 'Toplam (KDV dâhil)' },
  address: { en: 'Delivery address', tr: 'Teslimat adresi' },
  paymentRef: { en: 'Payment reference', tr: 'Ödeme referansı' },
  trackingNo: { en: 'Tracking number', tr: 'Takip numarası' },
  refund: { en: 'Refund reference', tr: 'İade referansı' },
  terms: { en: 'Distance-sales terms', tr: 'Mesafeli satış sözleşmesi' },
} satisfies Record<string, LocalizedText>;

function listDetails(order: ShopOrder, language: Language) {
  const formatAmount = (amount: string) => formatMoney(parseMoney(amount), language);
  const createDetail = (label: keyof typeof LABELS, value?: string | null) =>
    value ? [{ label: LABELS[label][language], value }] : [];
  const { address } = order;
  return [
    ...order.lines.map((line) => ({
      label: `${line.qty} × ${line.title}`,
      value: formatAmount(line.total),
    })),
    ...createDetail('shipping', formatAmount(order.shipping)),
    ...createDetail('total', formatAmount(order.total)),
    ...createDetail(
      'address',
      address && [address.name, ...formatAddressLines(address, language)].join(', '),
    ),
    ...createDetail('paymentRef', order.paymentRef),
    ...createDetail('trackingNo', order.trackingNo),
    ...createDetail('refund', order.refund?.reference),
  ];
}

export const sendOrderMailJob = defineJob(
  'sendShopOrderMail',
  z.object({ orderId: z.uuid(), event: z.enum(['paid', 'shipped', 'cancelled']) }),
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
    await mailer.send({
      to: buyer.email,
      language,
      subject: translate(MESSAGES[event].subject, language, { reference: order.reference }),
      paragraphs: [MESSAGES[event].body[language]],
      details: listDetails(order, language),
      ...(event === 'paid' && {
        action: {
          label: LABELS.terms[language],
          url: `${config.publicUrl}/legal/distance-sales?lang=${language}`,
        },
      }),
    });
  },
);
