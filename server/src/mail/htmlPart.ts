import { html, raw } from 'hono/html';
import sharp from 'sharp';
import type { Config } from '../config.ts';
import type { Html } from '../pages/layout.ts';
import { LOGO_SVG } from '../pages/logo.ts';
import type { LabelledValue, Mail } from './mailer.ts';
import { applyStyle, DARK_STYLE_SHEET } from './styles.ts';

// Laid out with tables, because Outlook ignores the padding and the width of other elements.
const TABLE_ATTRIBUTES = raw('role="presentation" width="100%" cellpadding="0" cellspacing="0"');

const LOGO_ID = 'logo@turna';
const IMAGE_ID = 'image@turna';

/** Images are embedded PNG files, because clients block remote images and SVG. */
export async function listInlineImages({ image }: Mail) {
  const logoPng = await sharp(Buffer.from(LOGO_SVG)).resize(120).png().toBuffer();
  return [
    { cid: LOGO_ID, filename: 'turna.png', content: logoPng },
    ...(image ? [{ cid: IMAGE_ID, filename: 'code.png', content: image.png }] : []),
  ];
}

function renderTable(rows: Html | Html[]) {
  return html`<table ${TABLE_ATTRIBUTES}>
    ${rows}
  </table>`;
}

function renderRow(style: Parameters<typeof applyStyle>[0], content: unknown, align = 'left') {
  return html`<tr>
    <td ${applyStyle(style)} align="${align}">${content}</td>
  </tr>`;
}

function renderReceipt({ lines, total }: NonNullable<Mail['receipt']>) {
  const renderLine = ({ label, value }: LabelledValue, kind: 'line' | 'total') =>
    html`<tr>
      <td ${applyStyle(`${kind}Label`)}>${label}</td>
      <td ${applyStyle(`${kind}Value`)} align="right">${value}</td>
    </tr>`;
  const rows = [
    ...lines.map((line) => renderLine(line, 'line')),
    html`<tr>
      <td ${applyStyle('rule')} colspan="2"></td>
    </tr>`,
    renderLine(total, 'total'),
  ];
  return renderTable(renderRow('receipt', renderTable(rows)));
}

function renderImage({ description }: NonNullable<Mail['image']>) {
  const image = html`<img
    src="cid:${IMAGE_ID}"
    alt="${description}"
    width="200"
    ${applyStyle('image')}
  />`;
  return html`<center>${image}</center>`;
}

function renderButton({ label, url }: NonNullable<Mail['action']>) {
  const link = html`<a href="${url}" ${applyStyle('buttonLink')}>${label}</a>`;
  return renderTable(renderRow('button', link, 'center'));
}

function renderDetail({ label, value }: LabelledValue) {
  const lines = value.split('\n').map((line) => html`<p ${applyStyle('detailValue')}>${line}</p>`);
  return html`<p ${applyStyle('detailLabel')}>${label}</p>
    ${lines}`;
}

function renderBlocks(mail: Mail) {
  const { code, image, notice, action, receipt, details = [], link, footnote } = mail;
  const blocks = [
    code && renderTable(renderRow('code', code, 'center')),
    image && renderImage(image),
    notice && renderTable(renderRow('notice', notice, 'center')),
    action && renderButton(action),
    receipt && renderReceipt(receipt),
    ...details.map(renderDetail),
    link && html`<a href="${link.url}" ${applyStyle('link')}>${link.label}</a>`,
    footnote && html`<p ${applyStyle('footnote')}>${footnote}</p>`,
  ];
  return renderTable(blocks.filter(Boolean).map((block) => renderRow('block', block)));
}

function renderColumn(mail: Mail, operator: Config['operator']) {
  const logo = html`<img src="cid:${LOGO_ID}" alt="" width="40" ${applyStyle('logo')} />`;
  const hero = html`<h1 ${applyStyle('heading')}>${mail.subject}</h1>
    ${mail.paragraphs.map((text) => html`<p ${applyStyle('paragraph')}>${text}</p>`)}`;
  const sender = html`${operator.name}<br />${operator.address}<br />${operator.email}`;
  return html`<table ${TABLE_ATTRIBUTES} ${applyStyle('column')}>
    ${renderRow('header', html`${logo} Turna`)} ${renderRow('hero', hero)}
    ${renderRow('card', renderBlocks(mail))} ${renderRow('footer', sender, 'center')}
  </table>`;
}

export async function renderMailHtml(mail: Mail, operator: Config['operator']): Promise<string> {
  const document = await html`<!doctype html>
    <html lang="${mail.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${mail.subject}</title>
        ${raw(`<style>${DARK_STYLE_SHEET}</style>`)}
      </head>
      <body ${applyStyle('body')}>
        ${renderTable(renderRow('page', renderColumn(mail, operator), 'center'))}
      </body>
    </html>`;
  return document.toString();
}
