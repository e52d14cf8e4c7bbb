import { FONT_FACES } from './fonts.ts';
import { darkPalette, lightPalette, type Palette } from './palette.ts';

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(' ');
}

const BASE_STYLES = `
:root { color-scheme: light dark; --gutter: 24px; ${declareColors(lightPalette)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(darkPalette)} } }
* { box-sizing: border-box; margin: 0; }
html { background: var(--background); }
body { display: flex; flex-direction: column; max-width: 640px; min-height: 100svh; margin: 0 auto;
  padding: 16px var(--gutter) 8px; color: var(--text); font: 500 1rem/1.5 Montserrat, system-ui, sans-serif;
  overflow-wrap: anywhere; }
body::before { content: ''; position: absolute; z-index: -1; inset: 0 0 auto; height: 260px;
  background: linear-gradient(var(--gridLine) 1px, transparent 0) 20px -1px / 40px 40px,
    linear-gradient(90deg, var(--gridLine) 1px, transparent 0) 20px 0 / 40px 40px;
  mask-image: linear-gradient(#000, transparent); }
main { display: flex; flex: 1; flex-direction: column; gap: 16px; padding: 16px 0; }
h1, h2, .brand { font-family: 'Plus Jakarta Sans', system-ui, sans-serif; font-weight: 700;
  font-variant-ligatures: no-common-ligatures; }
h1 { font-size: 1.75rem; line-height: 1.29; }
h2 { font-size: 1.125rem; line-height: 1.44; }
strong { font-weight: 600; }
a { color: var(--brand); font-weight: 600; text-decoration: none; }
a:active, button:active { opacity: 0.8; }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
.secondary { color: var(--textSecondary); }
.small { font-size: 0.875rem; line-height: 1.43; }
.caption { color: var(--textSecondary); font-size: 0.75rem; line-height: 1.42; }
.card { padding: 20px; border-radius: 28px; background: var(--surface); box-shadow: 0 2px 12px var(--shadow); }
`;

const FRAME_STYLES = `
header, .brand, .language { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.brand { font-size: 1.375rem; }
.brand svg { width: 44px; height: 44px; }
.language { min-height: 44px; padding: 0 18px; border-radius: 22px; background: var(--surface);
  box-shadow: 0 2px 12px var(--shadow); color: var(--text); font-size: 0.875rem; }
footer { text-align: center; }
footer a { display: inline-block; padding: 14px 8px; }
`;

const FORM_STYLES = `
label { display: block; margin: 16px 4px 6px; font-size: 0.875rem; font-weight: 600; }
label:first-child { margin-top: 0; }
input { width: 100%; min-height: 56px; padding: 0 16px; border: 2px solid transparent; border-radius: 20px;
  background: var(--field); color: inherit; font: inherit; text-overflow: ellipsis; }
input:focus-visible { border-color: var(--brand); outline: none; }
input[readonly] { color: var(--textSecondary); }
input[aria-invalid='true'] { border-color: var(--error); }
input + p { margin: 6px 4px 0; }
.error { color: var(--error); }
.button { display: flex; align-items: center; justify-content: center; width: 100%; min-height: 56px;
  padding: 8px 24px; border: 0; border-radius: 28px; background: var(--brand);
  box-shadow: 0 6px 16px var(--brandShadow); color: var(--onBrand); font: inherit; font-weight: 600;
  text-align: center; cursor: pointer; }
.card .button { margin-top: 24px; }
.pinned { position: sticky; bottom: 0; margin: auto calc(-1 * var(--gutter)) -16px; padding: 16px var(--gutter);
  background: linear-gradient(transparent, var(--background) 16px); }
`;

const MESSAGE_STYLES = `
.message { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: center;
  gap: 8px; text-align: center; }
.message h1 { font-size: 1.375rem; line-height: 1.36; }
.message > * { max-width: 26rem; text-wrap: balance; }
.illustration { width: 168px; margin-bottom: 8px; fill: none; stroke-linecap: round; stroke-linejoin: round; }
@media (max-height: 639px) { .illustration { width: 104px; } }
`;

const SHIPMENT_STYLES = `
.hero { display: grid; gap: 2px; padding: 24px; border-radius: 32px; color: var(--onHero);
  background: var(--heroStart) linear-gradient(135deg, var(--heroStart), var(--heroEnd)); }
.hero .small { color: var(--onHeroSecondary); }
.stages { display: flex; gap: 4px; margin: 12px 0; }
.stages span { flex: 1; height: 6px; border-radius: 3px; background: var(--heroOverlay); }
.stages .completed { background: var(--accent); }
.timeline { list-style: none; isolation: isolate; }
.timeline li { position: relative; padding: 0 0 20px 30px; }
.timeline li:last-child { padding-bottom: 0; }
.timeline li::before, .timeline li:not(:last-child)::after { content: ''; position: absolute; background: var(--border); }
.timeline li::before { z-index: 1; top: 4px; left: 0; width: 14px; height: 14px; border-radius: 50%; }
.timeline li::after { top: 12px; left: 6px; width: 2px; height: 100%; }
.timeline li:first-child::before { background: var(--brand); box-shadow: 0 0 0 4px var(--brandTint); }
.timeline p { margin-top: 2px; }
`;

const DOCUMENT_STYLES = `
.clauses { display: grid; gap: 24px; padding-block: 24px; }
.clauses h2 { display: flex; gap: 12px; margin-bottom: 8px; }
.clauses h2 span { flex: none; width: 1.625rem; height: 1.625rem; border-radius: 50%; background: var(--brandTint);
  color: var(--brand); font-size: 0.8125rem; line-height: 1.625rem; text-align: center; }
.clauses p { font-size: 0.9375rem; line-height: 1.6; }
`;

const NARROW_SCREEN_STYLES = `
@media (max-width: 359px) { :root { --gutter: 16px; } h1 { font-size: 1.5rem; } }
`;

export const PAGE_STYLES = [
  FONT_FACES,
  BASE_STYLES,
  FRAME_STYLES,
  FORM_STYLES,
  MESSAGE_STYLES,
  SHIPMENT_STYLES,
  DOCUMENT_STYLES,
  NARROW_SCREEN_STYLES,
].join('');
