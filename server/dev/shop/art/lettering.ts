import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';

const require = createRequire(import.meta.url);

function openFont(packagePath: string): Font {
  const font = openSync(require.resolve(`@expo-google-fonts/${packagePath}`));
  if ('fonts' in font) throw new Error(`${packagePath} is a font collection, expected one font`);
  return font;
}

const fonts = {
  serif: openFont('playfair-display/700Bold/PlayfairDisplay_700Bold.ttf'),
  italic: openFont('playfair-display/500Medium_Italic/PlayfairDisplay_500Medium_Italic.ttf'),
  sans: openFont('montserrat/600SemiBold/Montserrat_600SemiBold.ttf'),
};

const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

interface TextStyle {
  font: keyof typeof fonts;
  size: number;
  color: string;
  letterSpacing?: number;
  anchor?: keyof typeof ANCHOR_OFFSETS;
}

/** Glyph outlines instead of `<text>`, so that the result does not depend on installed fonts. */
function layOutGlyphs(text: string, { font, size, letterSpacing = 0 }: TextStyle) {
  const scale = size / fonts[font].unitsPerEm;
  const run = fonts[font].layout(text);
  let cursor = 0;
  const glyphs = run.glyphs.map((glyph, index) => {
    const advance = (run.positions[index]?.xAdvance ?? 0) * scale;
    const offset = cursor;
    cursor += advance + letterSpacing;
    const path = `<path transform="scale(${scale} ${-scale})" d="${glyph.path.toSVG()}"/>`;
    return { path, offset, advance };
  });
  return { glyphs, width: cursor - letterSpacing };
}

export function drawText(text: string, x: number, y: number, style: TextStyle): string {
  const { glyphs, width } = layOutGlyphs(text, style);
  const left = x - width * ANCHOR_OFFSETS[style.anchor ?? 'start'];
  const paths = glyphs.map(
    ({ path, offset }) => `<g transform="translate(${left + offset} ${y})">${path}</g>`,
  );
  return `<g fill="${style.color}">${paths.join('')}</g>`;
}

/** Centres `text` on a circle around the origin: on top for a positive `radius`, else below. */
export function drawArcText(text: string, radius: number, style: TextStyle): string {
  const { glyphs, width } = layOutGlyphs(text, style);
  const paths = glyphs.map(({ path, offset, advance }) => {
    const degrees = (((offset + advance / 2 - width / 2) / radius) * 180) / Math.PI;
    return `<g transform="rotate(${degrees}) translate(${-advance / 2} ${-radius})">${path}</g>`;
  });
  return `<g fill="${style.color}">${paths.join('')}</g>`;
}
