import { darkPalette, FONT_FAMILY, lightPalette } from './palette.ts';

function declareColors(palette: typeof lightPalette): string {
  return Object.entries(palette)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(' ');
}

export const PAGE_STYLES = `
:root { color-scheme: light dark; ${declareColors(lightPalette)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(darkPalette)} } }
* { box-sizing: border-box; }
body { max-width: 640px; margin: 0 auto; padding: 24px 16px; background: var(--background);
  color: var(--text); font: 16px/1.5 ${FONT_FAMILY}; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 12px; margin: 0 8px 24px; font-size: 22px; font-weight: 700; }
main { padding: 24px; border-radius: 28px; background: var(--surface); box-shadow: 0 2px 8px #0000000f; }
h1 { margin: 0 0 12px; font-size: 28px; line-height: 36px; }
h2 { margin: 28px 0 8px; font-size: 18px; line-height: 26px; }
a { color: var(--brand); }
label { display: block; margin: 16px 0 6px; font-size: 14px; font-weight: 600; }
input { width: 100%; min-height: 56px; padding: 0 18px; border: 1px solid var(--border);
  border-radius: 20px; background: var(--field); color: inherit; font: inherit; }
button, .button { display: flex; align-items: center; justify-content: center; width: 100%;
  min-height: 56px; margin-top: 24px; padding: 8px 24px; border: 0; border-radius: 28px;
  background: var(--brand); color: var(--onBrand); font: inherit; font-weight: 600;
  text-decoration: none; cursor: pointer; }
button:active, .button:active { opacity: 0.8; }
.secondary { color: var(--secondaryText); font-size: 14px; }
.notice, .success, .error { padding: 12px 16px; border-radius: 20px; font-weight: 600; }
.notice { background: var(--brandTint); color: var(--brand); }
.success { background: var(--successTint); color: var(--success); }
.error { background: var(--errorTint); color: var(--error); }
.timeline { margin: 16px 0 0 6px; padding: 0; list-style: none; }
.timeline li { position: relative; padding: 0 0 20px 24px; border-left: 2px solid var(--border); }
.timeline li:last-child { padding-bottom: 0; border-color: transparent; }
.timeline li::before { content: ''; position: absolute; top: 0; left: -8px; width: 14px; height: 14px;
  border-radius: 50%; background: var(--border); }
.timeline li:first-child::before { background: var(--brand); box-shadow: 0 0 0 4px var(--brandTint); }
.timeline strong { display: block; position: relative; top: -5px; margin-bottom: -5px; font-weight: 600; }
`;
