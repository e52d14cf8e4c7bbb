import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createRouter } from '../http/router.ts';

const require = createRequire(import.meta.url);

const FONTS = [
  { family: 'Plus Jakarta Sans', packageId: 'plus-jakarta-sans', weight: 700 },
  { family: 'Montserrat', packageId: 'montserrat', weight: 500 },
  { family: 'Montserrat', packageId: 'montserrat', weight: 600 },
];

/** `latin-ext` holds ğ, İ, ş and ₺. A browser fetches only the subsets that a page uses. */
const SUBSETS = ['latin-ext', 'latin'] as const;

const fontFiles = FONTS.flatMap(({ family, packageId, weight }) => {
  const packageName = `@fontsource/${packageId}`;
  const { version }: { version: string } = require(`${packageName}/package.json`);
  const unicodeRanges: Record<string, string> = require(`${packageName}/unicode.json`);
  return SUBSETS.map((subset) => {
    const fileName = `${packageId}-${subset}-${weight}-normal.woff2`;
    // The version in the path lets browsers keep the file for good.
    const path = `/fonts/${version}/${fileName}`;
    return {
      path,
      bytes: readFileSync(require.resolve(`${packageName}/files/${fileName}`)),
      fontFace: `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap;
        src: url(${path}) format('woff2'); unicode-range: ${unicodeRanges[subset]}; }`,
    };
  });
});

export const FONT_FACES = fontFiles.map(({ fontFace }) => fontFace).join('\n');

export const fontRouter = createRouter();

for (const { path, bytes } of fontFiles) {
  fontRouter.get(path, (c) =>
    c.body(bytes, 200, {
      'Content-Type': 'font/woff2',
      'Cache-Control': 'public, max-age=31536000, immutable',
    }),
  );
}
