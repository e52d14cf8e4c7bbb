import { html, raw } from 'hono/html';
import { LOGO_SVG } from './logo.ts';

// In the style of the app's components/illustrations.

const DEEP = '#0670B0';
const MEDIUM = '#0EA5E9';
const LIGHT = '#7DCBF5';
const PALE = '#BFE5FB';
const ACCENT = '#FFC933';
const INK = '#12202E';

const shapesByIllustration = {
  notFound: `
    <rect x="38" y="36" width="68" height="84" rx="12" fill="#fff"/>
    <path d="M52 56h38M52 72h24M52 88h16" stroke="${LIGHT}" stroke-width="6"/>
    <path d="M114 110l16 16" stroke="${ACCENT}" stroke-width="11"/>
    <circle cx="98" cy="94" r="21" fill="${PALE}" stroke="${DEEP}" stroke-width="8"/>
    <path d="M88 92a11 11 0 0 1 9-9" stroke="#fff" stroke-width="4"/>`,
  error: `
    <g transform="rotate(-8 78 80)">
      <rect x="32" y="50" width="92" height="62" rx="10" fill="${MEDIUM}"/>
      <path d="M36 52h84L78 88z" fill="${LIGHT}"/>
    </g>
    <circle cx="112" cy="108" r="20" fill="${ACCENT}"/>
    <path d="M112 98v11M112 118v.1" stroke="${INK}" stroke-width="5.5"/>`,
  expired: `
    <path d="M68 32h24M80 32v12" stroke="${DEEP}" stroke-width="8"/>
    <circle cx="80" cy="86" r="38" fill="#fff" stroke="${MEDIUM}" stroke-width="9"/>
    <path d="M80 86V60a26 26 0 1 1-22.5 39z" fill="${ACCENT}"/>
    <path d="M80 64v22l-17 10" stroke="${INK}" stroke-width="5"/>`,
  card: `
    <g transform="rotate(-8 78 78)">
      <rect x="28" y="46" width="98" height="64" rx="11" fill="${MEDIUM}"/>
      <path d="M28 60h98v13H28z" fill="${DEEP}"/>
      <path d="M42 94h26" stroke="${PALE}" stroke-width="6"/>
    </g>
    <circle cx="112" cy="108" r="20" fill="${ACCENT}"/>
    <rect x="103" y="105" width="18" height="14" rx="3.5" fill="${INK}"/>
    <path d="M107 106v-4a5 5 0 0 1 10 0v4" stroke="${INK}" stroke-width="3"/>`,
  phone: `
    <rect x="50" y="28" width="60" height="104" rx="13" fill="${MEDIUM}"/>
    <rect x="55" y="33" width="50" height="94" rx="9" fill="#fff"/>
    <path d="M73 119h14" stroke="${LIGHT}" stroke-width="4"/>
    <g transform="translate(62 52) scale(.225)">${LOGO_SVG}</g>
    <circle cx="114" cy="108" r="20" fill="${ACCENT}"/>
    <path d="M123 108h-17m7-7-7 7 7 7" stroke="${INK}" stroke-width="4.5"/>`,
  success: `
    <circle cx="80" cy="80" r="72" fill="var(--successTint)"/>
    <circle cx="80" cy="80" r="42" fill="var(--success)"/>
    <path d="M62 81l13 13 24-27" stroke="var(--surface)" stroke-width="9"/>
    <path d="M130 22l4 10 10 4-10 4-4 10-4-10-10-4 10-4z" fill="${ACCENT}"/>
    <path d="M26 108l3 7 7 3-7 3-3 7-3-7-7-3 7-3z" fill="${MEDIUM}"/>
    <circle cx="30" cy="38" r="5" fill="${LIGHT}"/>`,
};

export type IllustrationName = keyof typeof shapesByIllustration;

export function renderIllustration(name: IllustrationName) {
  return html`<svg class="illustration" viewBox="0 0 160 160" aria-hidden="true">
    <circle cx="80" cy="80" r="72" fill="var(--brandTint)" />
    ${raw(shapesByIllustration[name])}
  </svg>`;
}
