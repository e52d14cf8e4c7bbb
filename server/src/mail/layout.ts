import { html } from 'hono/html';
import type { Config } from '../config.ts';
import { FONT_FAMILY, lightPalette as colors } from '../pages/palette.ts';
import type { Mail } from './mailer.ts';

export const INLINE_IMAGE_ID = 'image@turna';

// Mail clients apply inline styles only.
const styles = {
  body: `margin:0;padding:24px 12px;background:${colors.background};color:${colors.text};font:16px/1.5 ${FONT_FAMILY}`,
  column: 'max-width:520px;margin:0 auto',
  brand: `margin:0 12px 16px;color:${colors.brand};font-size:24px;font-weight:700`,
  card: `padding:28px 24px;border-radius:28px;background:${colors.surface}`,
  heading: 'margin:0 0 12px;font-size:22px;line-height:30px',
  code: `padding:16px;border-radius:20px;background:${colors.brandTint};font-size:30px;font-weight:700;letter-spacing:4px;text-align:center`,
  image: 'display:block;margin:16px auto',
  label: `padding:10px 12px 10px 0;border-top:1px solid ${colors.border};color:${colors.secondaryText}`,
  value: `padding:10px 0;border-top:1px solid ${colors.border};font-weight:600;text-align:right`,
  action: `display:block;margin-top:24px;padding:16px;border-radius:28px;background:${colors.brand};color:${colors.onBrand};font-weight:600;text-align:center;text-decoration:none`,
  footnote: `margin:20px 0 0;color:${colors.secondaryText};font-size:14px`,
  footer: `margin:16px 12px;color:${colors.secondaryText};font-size:12px`,
};

function formatSender({ name, address, email }: Config['operator']): string {
  return [name, address, email].join(' · ');
}

function renderDetails(details: NonNullable<Mail['details']>) {
  const rows = details.map(
    ({ label, value }) =>
      html`<tr>
        <td style="${styles.label}">${label}</td>
        <td style="${styles.value}">${value}</td>
      </tr>`,
  );
  return html`<table width="100%" cellspacing="0">
    ${rows}
  </table>`;
}

function renderImage({ description }: NonNullable<Mail['image']>) {
  const source = `cid:${INLINE_IMAGE_ID}`;
  return html`<img src="${source}" alt="${description}" width="220" style="${styles.image}" />`;
}

export async function renderMailHtml(mail: Mail, operator: Config['operator']): Promise<string> {
  const { language, subject, paragraphs, code, image, details, action, footnote } = mail;
  const document = await html`<!doctype html>
    <html lang="${language}">
      <body style="${styles.body}">
        <div style="${styles.column}">
          <p style="${styles.brand}">Turna</p>
          <div style="${styles.card}">
            <h1 style="${styles.heading}">${subject}</h1>
            ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
            ${code && html`<p style="${styles.code}">${code}</p>`} ${image && renderImage(image)}
            ${details && renderDetails(details)}
            ${action && html`<a href="${action.url}" style="${styles.action}">${action.label}</a>`}
            ${footnote && html`<p style="${styles.footnote}">${footnote}</p>`}
          </div>
          <p style="${styles.footer}">${formatSender(operator)}</p>
        </div>
      </body>
    </html>`;
  return document.toString();
}

export function renderMailText(mail: Mail, operator: Config['operator']): string {
  const { subject, paragraphs, code, details, action, footnote } = mail;
  const blocks = [
    subject,
    ...paragraphs,
    code,
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    footnote,
    formatSender(operator),
  ];
  return blocks.filter(Boolean).join('\n\n');
}
