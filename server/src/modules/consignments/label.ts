import { buffer } from 'node:stream/consumers';
import bwipjs from 'bwip-js';
import PDFDocument from 'pdfkit';
import { ApiError } from '../../http/problems.ts';
import { CRANE_FACETS } from '../../pages/logo.ts';
import { formatPhone } from '../../values/contact.ts';
import { formatMoney } from '../../values/money.ts';
import { formatAddressLines } from '../postalCodes/addressLines.ts';
import type { Address } from '../postalCodes/addressSchemas.ts';
import { BOLD_FONT, REGULAR_FONT, registerLabelFonts } from './labelFonts.ts';
import { consignmentProblems } from './problems.ts';
import type { ConsignmentRow } from './tables.ts';

type Pdf = PDFKit.PDFDocument;

// Lengths are in points. A6 is 297.64 × 419.53.
const MARGIN = 16;
const CONTENT_WIDTH = 265;
const LOGO_SIZE = 26;
const CAPTION_HEIGHT = 17;
const MIN_FONT_SIZE = 4;
const BARCODE = { top: 326, height: 56, moduleWidth: 1.3 };

interface Section {
  /** In Turkish and English, for the staff at both ends. */
  caption: string;
  lines: string[];
  font: string;
  maxFontSize: number;
  top: number;
  bottom: number;
}

/** Draws a rule, the caption and the lines, at the largest size at which all of them fit. */
function drawSection(pdf: Pdf, { caption, lines, font, maxFontSize, top, bottom }: Section): void {
  pdf
    .moveTo(MARGIN, top)
    .lineTo(MARGIN + CONTENT_WIDTH, top)
    .stroke();
  pdf
    .font(REGULAR_FONT)
    .fontSize(7)
    .text(caption, MARGIN, top + 5);

  const text = lines.join('\n');
  const height = bottom - top - CAPTION_HEIGHT - 3;
  const measureHeight = (fontSize: number) =>
    pdf.font(font).fontSize(fontSize).heightOfString(text, { width: CONTENT_WIDTH });
  let fontSize = maxFontSize;
  while (measureHeight(fontSize) > height && fontSize > MIN_FONT_SIZE) fontSize -= 0.5;
  pdf.text(text, MARGIN, top + CAPTION_HEIGHT, { width: CONTENT_WIDTH, height });
}

/** Draws Code 128 as vector bars, which stay sharp at any printer resolution. */
function drawBarcode(pdf: Pdf, barcode: string): void {
  // `sbs` holds the alternating widths of bars and spaces, in modules.
  const widths = bwipjs
    .raw('code128', barcode, {})
    .flatMap((symbol) => ('sbs' in symbol ? symbol.sbs : []))
    .map((moduleCount) => moduleCount * BARCODE.moduleWidth);
  let left = (pdf.page.width - widths.reduce((total, width) => total + width)) / 2;
  for (const [index, width] of widths.entries()) {
    if (index % 2 === 0) pdf.rect(left, BARCODE.top, width, BARCODE.height);
    left += width;
  }
  pdf.fill();
  pdf.font(BOLD_FONT).fontSize(14);
  pdf.text(barcode, MARGIN, BARCODE.top + BARCODE.height + 5, {
    width: CONTENT_WIDTH,
    align: 'center',
  });
}

/** In black and white, for thermal printers. */
function drawLogo(pdf: Pdf): void {
  pdf
    .save()
    .translate(MARGIN, MARGIN)
    .scale(LOGO_SIZE / 100);
  pdf.roundedRect(0, 0, 100, 100, 28).fill('black');
  for (const { path } of CRANE_FACETS) pdf.path(path).fill('white');
  pdf.restore();
  pdf
    .font(BOLD_FONT)
    .fontSize(20)
    .text('Turna', MARGIN + LOGO_SIZE + 6, MARGIN + 1);
}

function drawHeader(pdf: Pdf, { reference, paymentRef }: ConsignmentRow): void {
  const options = { width: CONTENT_WIDTH, align: 'right' } as const;
  drawLogo(pdf);
  pdf.font(BOLD_FONT).fontSize(11).text(reference, MARGIN, MARGIN, options);
  const paymentNote = paymentRef
    ? 'Ücreti ödendi / Postage paid'
    : 'Şubede ödenecek / Pay at branch';
  pdf.font(REGULAR_FONT).fontSize(8).text(paymentNote, options);
}

function listAddressLines(address: Address): string[] {
  return [address.name, ...formatAddressLines(address, 'en'), formatPhone(address.phone)];
}

function listParcelLines({ parcel, contentDesc, declaredValueKurus }: ConsignmentRow): string[] {
  const { weightKg, lengthCm, widthCm, heightCm } = parcel;
  const declaredValue = declaredValueKurus && formatMoney(declaredValueKurus, 'en');
  return [
    `${weightKg} kg · ${lengthCm} × ${widthCm} × ${heightCm} cm`,
    contentDesc && `İçerik / Contents: ${contentDesc}`,
    declaredValue ? `Değer / Value: ${declaredValue}` : '',
  ].filter(Boolean);
}

/** One A6 page. Throws `label_unavailable` unless the consignment is waiting to be handed in. */
export function renderLabel(row: ConsignmentRow): Promise<Buffer> {
  if (row.status !== 'submitted' || !row.barcode) {
    throw new ApiError(consignmentProblems.label_unavailable);
  }
  const pdf = new PDFDocument({ size: 'A6', margin: 0, info: { Title: row.barcode } });
  registerLabelFonts(pdf);
  drawHeader(pdf, row);
  const sections: Section[] = [
    {
      caption: 'Gönderici / From',
      lines: listAddressLines(row.sender),
      font: REGULAR_FONT,
      maxFontSize: 9,
      top: 50,
      bottom: 132,
    },
    {
      caption: 'Alıcı / To',
      lines: listAddressLines(row.recipient),
      font: BOLD_FONT,
      maxFontSize: 14,
      top: 132,
      bottom: 250,
    },
    {
      caption: 'Gönderi / Item',
      lines: listParcelLines(row),
      font: REGULAR_FONT,
      maxFontSize: 9,
      top: 250,
      bottom: BARCODE.top - 8,
    },
  ];
  for (const section of sections) drawSection(pdf, section);
  drawBarcode(pdf, row.barcode);
  pdf.end();
  return buffer(pdf);
}
