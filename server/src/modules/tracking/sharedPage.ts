import { html } from 'hono/html';
import { createRouter } from '../../http/router.ts';
import type { Language, LocalizedText } from '../../i18n/language.ts';
import { renderPage } from '../../pages/layout.ts';
import { formatDate, formatInstant } from '../../values/dates.ts';
import { trackShipments } from './lookup.ts';
import { normalizeTrackingNo, type Shipment } from './schemas.ts';
import type { ShipmentStatus } from './tables.ts';

const statusTitles: Record<ShipmentStatus, LocalizedText> = {
  unknown: { en: 'Not on its way yet', tr: 'Henüz yola çıkmadı' },
  accepted: { en: 'Accepted', tr: 'Kabul edildi' },
  in_transit: { en: 'In transit', tr: 'Yolda' },
  at_branch: { en: 'At the branch', tr: 'Şubede' },
  out_for_delivery: { en: 'Out for delivery', tr: 'Dağıtımda' },
  in_locker: { en: 'In a parcel locker', tr: 'Kargo dolabında' },
  delivered: { en: 'Delivered', tr: 'Teslim edildi' },
  returned: { en: 'Returned', tr: 'İade edildi' },
};

const texts = {
  estimatedDelivery: { en: 'Estimated delivery', tr: 'Tahmini teslimat' },
  openInApp: { en: 'Open in Turna', tr: 'Turna’da aç' },
  history: { en: 'History', tr: 'Gönderi hareketleri' },
  timeZone: { en: 'Times are in Türkiye time.', tr: 'Saatler Türkiye saatine göredir.' },
  notFound: { en: 'Shipment not found', tr: 'Gönderi bulunamadı' },
  notFoundHint: {
    en: 'Check the tracking number. A new shipment appears after its first scan.',
    tr: 'Takip numarasını kontrol edin. Yeni gönderiler ilk okutmadan sonra görünür.',
  },
} satisfies Record<string, LocalizedText>;

function renderEstimate({ status, estimatedDeliveryDate }: Shipment, language: Language) {
  if (!estimatedDeliveryDate || ['in_locker', 'delivered', 'returned'].includes(status)) return '';
  const date = formatDate(estimatedDeliveryDate, language);
  return html`<p class="notice">${texts.estimatedDelivery[language]}<br />${date}</p>`;
}

function renderHistory({ events }: Shipment, language: Language) {
  if (events.length === 0) return '';
  const items = events.map(
    ({ description, place, time }) =>
      html`<li>
        <strong>${description}</strong>
        <span class="secondary">${place}<br />${formatInstant(new Date(time), language)}</span>
      </li>`,
  );
  return html`<h2>${texts.history[language]}</h2>
    <ol class="timeline">
      ${items}
    </ol>
    <p class="secondary">${texts.timeZone[language]}</p>`;
}

function renderShipment(shipment: Shipment, language: Language) {
  const { trackingNo, origin, destination } = shipment;
  const route = origin && destination && html`<br />${origin} → ${destination}`;
  return html`<p><strong>${trackingNo}</strong>${route}</p>
    ${renderEstimate(shipment, language)}
    <a class="button" href="turna://shipment/${trackingNo}">${texts.openInApp[language]}</a>
    ${renderHistory(shipment, language)}`;
}

export const sharedPageRouter = createRouter();

sharedPageRouter.get('/track/:trackingNo', async (c) => {
  const { dependencies, language } = c.var;
  const trackingNo = normalizeTrackingNo(c.req.param('trackingNo'));
  const [result] = await trackShipments(dependencies, [trackingNo], language);
  if (!result?.shipment) {
    const content = html`<p>${texts.notFoundHint[language]}</p>`;
    return renderPage(c, { title: texts.notFound[language], content, status: 404 });
  }
  return renderPage(c, {
    title: statusTitles[result.shipment.status][language],
    content: renderShipment(result.shipment, language),
  });
});
