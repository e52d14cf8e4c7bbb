import { html } from 'hono/html';
import { darkPalette, lightPalette, type Palette } from '../pages/palette.ts';

// Most mail clients load no web fonts.
const FONT_FAMILY = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

function createStyles(colors: Palette) {
  const font = (size: number, weight = 400) =>
    `font-family:${FONT_FAMILY};font-size:${size}px;font-weight:${weight};line-height:1.45`;
  const cell = `padding:6px 0;vertical-align:top;color:${colors.text}`;
  const totalCell = `padding:12px 0 0;color:${colors.text};${font(17, 700)}`;
  return {
    body: `margin:0;background-color:${colors.background}`,
    page: `padding:20px 12px;background-color:${colors.background}`,
    column: 'max-width:520px;text-align:left;word-break:break-word',
    header: `padding:0 12px 16px;color:${colors.text};${font(22, 700)}`,
    logo: 'margin-right:6px;vertical-align:middle',
    hero: `padding:28px 24px;border-radius:28px 28px 0 0;background-color:${colors.heroStart};background-image:linear-gradient(135deg,${colors.heroStart},${colors.heroEnd})`,
    heading: `margin:0;color:${colors.onHero};${font(24, 700)};line-height:1.25`,
    paragraph: `margin:10px 0 0;color:${colors.onHeroSecondary};${font(16)}`,
    card: `padding:4px 24px 24px;border-radius:0 0 28px 28px;background-color:${colors.surface}`,
    block: 'padding-top:20px',
    code: `padding:14px 0 14px 8px;border-radius:20px;background-color:${colors.brandTint};color:${colors.text};${font(34, 700)};letter-spacing:8px`,
    image: 'display:block;border-radius:20px',
    notice: `padding:12px 16px;border-radius:20px;background-color:${colors.warningTint};color:${colors.warning};${font(14, 700)}`,
    button: `border-radius:28px;background-color:${colors.brand}`,
    buttonLink: `display:block;padding:16px;color:${colors.onBrand};${font(16, 700)};text-decoration:none`,
    receipt: `padding:12px 16px 16px;border-radius:20px;background-color:${colors.background}`,
    lineLabel: `${cell};${font(14)}`,
    lineValue: `${cell};padding-left:12px;${font(14, 600)};white-space:nowrap`,
    rule: `padding-top:6px;border-bottom:1px solid ${colors.border}`,
    totalLabel: `${totalCell};font-size:14px`,
    totalValue: `${totalCell};padding-left:12px;white-space:nowrap`,
    detailLabel: `margin:0;color:${colors.textSecondary};${font(13)}`,
    detailValue: `margin:0;color:${colors.text};${font(15, 600)}`,
    link: `color:${colors.brand};${font(14, 600)}`,
    footnote: `margin:0;color:${colors.textSecondary};${font(14)}`,
    footer: `padding:16px 24px;color:${colors.textSecondary};${font(12)}`,
  };
}

const lightStyles = createStyles(lightPalette);

/** For the clients that support a dark theme. `!important` overrides the inline light styles. */
export const DARK_STYLE_SHEET = `@media (prefers-color-scheme: dark) {
${Object.entries(createStyles(darkPalette))
  .map(([name, style]) => {
    const colorDeclarations = style.split(';').filter((declaration) => declaration.includes('#'));
    return `.${name}{${colorDeclarations.map((declaration) => `${declaration}!important`).join(';')}}`;
  })
  .join('\n')}
}`;

/** The `class` and `style` attributes of an element. Every client applies inline styles. */
export function applyStyle(name: keyof typeof lightStyles) {
  return html`class="${name}" style="${lightStyles[name]}"`;
}
