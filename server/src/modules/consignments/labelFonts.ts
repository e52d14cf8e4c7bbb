import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- PDFKit's types are a global namespace.
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** PDFKit accepts a parsed font, which its type definitions do not declare yet. */
      registerFont(name: string, source: ReturnType<typeof openSync>): this;
    }
  }
}

const require = createRequire(import.meta.url);
const openFont = (path: string) =>
  openSync(require.resolve(`@expo-google-fonts/montserrat/${path}`));

// PDF's standard fonts lack ğ, ı, İ, ş and ₺. These are parsed once, because decoding their
// kerning tables takes several times as long as the rest of a label.
const regularFont = openFont('500Medium/Montserrat_500Medium.ttf');
const boldFont = openFont('700Bold/Montserrat_700Bold.ttf');

export const REGULAR_FONT = 'regular';
export const BOLD_FONT = 'bold';

export function registerLabelFonts(pdf: PDFKit.PDFDocument): void {
  pdf.registerFont(REGULAR_FONT, regularFont).registerFont(BOLD_FONT, boldFont);
}
