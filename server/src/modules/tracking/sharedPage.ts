import { html } from 'hono/html';
import { createRouter } from '../../http/router.ts';
import { translate, type Language, type LocalizedText } from '../../i18n/language.ts';
import { renderPage } from '../../pages/layout.ts';
import { renderAppButton, renderMessagePage } from '../../pages/messagePage.ts';
import { formatDate, formatInstant } from '../../values/dates.ts';
import { trackShipments } from './lookup.ts';
import { normalizeTrackingNo, type Shipment } from './schemas.ts';
import type { ShipmentStatus } from './tables.ts';

const STAGE_COUNT = 4;

const stagesByStatus: Record<ShipmentStatus, LocalizedText & { completedCount: number }> = {
  unknown: { completedCount: 0, en: 'Not handed in', tr: 'Kargoya verilmedi' },
  accepted: { completedCount: 1, en: 'Accepted', tr: 'Kabul edildi' },
  in_transit: { completedCount: 2, en: 'In transit', tr: 'Yolda' },
  at_branch: { completedCount: 3, en: 'At the branch', tr: 'Şubede' },
  out_for_delivery: { completedCount: 3, en: 'Out for delivery', tr: 'Dağıtımda' },
  in_locker: { completedCount: 3, en: 'In the locker', tr: 'Kargo dolabında' },
  delivered: { completedCount: 4, en: 'Delivered', tr: 'Teslim edildi' },
  returned: { completedCount: 4, en: 'Returned to sender', tr: 'Göndericiye iade edildi' },
};

const texts = {
  estimatedDelivery: { en: 'Expected {date}', tr: 'Tahmini teslimat {date}' },
  history: { en: 'History', tr: 'Hareketler' },
  timeZone: { en: 'Times are in Türkiye time.', tr: 'Saatler Türkiye saatine göredir.' },
  notFound: { en: 'Shipment not found', tr: 'Gönderi bulunamadı' },
  notFoundHint: {
    en: 'Check the tracking number, or try again later. A new shipment appears after its first scan.',
    tr: 'Takip numarasını kontrol edin ya da daha sonra deneyin. Yeni gönderiler kargoya verildikten sonra görünür.',
  },
} satisfies Record<string, LocalizedText>;

function renderEstimate({ status, estimatedDeliveryDate }: Shipment, language: Language) {
  if (!estimatedDeliveryDate || ['in_locker', 'delivered', 'returned'].includes(status)) return '';
  const date = formatDate(estimatedDeliveryDate, language);
  return html`<p class="small">${translate(texts.estimatedDelivery, language, { date })}</p>`;
}

function renderHero(shipment: Shipment, language: Language) {
  const { trackingNo, status, origin, destination } = shipment;
  const stage = stagesByStatus[status];
  const stageBars = Array.from(
    { length: STAGE_COUNT },
    (_, index) => html`<span class="${index < stage.completedCount ? 'completed' : ''}"></span>`,
  );
  return html`<section class="hero">
    ${origin && destination && html`<p class="small">${origin} → ${destination}</p>`}
    <h1>${stage[language]}</h1>
    ${renderEstimate(shipment, language)}
    <div class="stages">${stageBars}</div>
    <strong>${trackingNo}</strong>
  </section>`;
}

function renderHistory({ events }: Shipment, language: Language) {
  if (events.length === 0) return '';
  const items = events.map(
    ({ description, place, time }) =>
      html`<li>
        <strong>${description}</strong>
        <p class="caption">${formatInstant(new Date(time), language)}<br />${place}</p>
      </li>`,
  );
  return html`<h2>${texts.history[language]}</h2>
    <ol class="card timeline small">
      ${items}
    </ol>
    <p class="caption">${texts.timeZone[language]}</p>`;
}

export const sharedPageRouter = createRouter();

sharedPageRouter.get('/track/:trackingNo', async (c) => {
  const { dependencies, language } = c.var;
  const trackingNo = normalizeTrackingNo(c.req.param('trackingNo'));
  const [result] = await trackShipments(dependencies, [trackingNo], language);
  const shipment = result?.shipment;
  if (!shipment) {
    return renderMessagePage(c, {
      status: 404,
      illustration: 'notFound',
      title: texts.notFound[language],
      message: texts.notFoundHint[language],
    });
  }
  return renderPage(c, {
    title: `${trackingNo} · ${stagesByStatus[shipment.status][language]}`,
    content: html`${renderHero(shipment, language)} ${renderHistory(shipment, language)}`,
    action: renderAppButton(language, `shipment/${trackingNo}`),
  });
});
