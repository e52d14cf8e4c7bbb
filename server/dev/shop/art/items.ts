import { drawArcText, drawText } from './lettering.ts';
import { SCENE_SIZE, type Scene } from './scenery.ts';
import {
  drawDisc,
  drawFrame,
  drawMotif,
  drawRect,
  fade,
  fillPath,
  repeat,
  strokePath,
  transform,
} from './shapes.ts';

// Each item is centred on the origin.

const PAPER_COLOR = '#FDF8EC';
export const STAMP_WIDTH = 468;
export const STAMP_HEIGHT = 612;
const PERFORATION_PITCH = 18;
const GOLD_COLOR = '#E6C477';
const SPECIMEN_MARK = 'ÖRNEK · 2027';

export interface Stamp {
  scene: Scene;
  faceValue: number;
}

export interface Album {
  title: string;
  subtitle: string;
  color: string;
  motif: string;
  stamps: Stamp[];
}

function drawScene(scene: Scene, x: number, y: number, size: number): string {
  const viewBox = `0 0 ${SCENE_SIZE} ${SCENE_SIZE}`;
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}" viewBox="${viewBox}">${scene.layers.join('')}</svg>`;
}

/** Stacked translucent rectangles, which render much faster than a blur filter. */
export function drawShadow(width: number, height: number): string {
  return repeat(8, (index) => {
    const spread = index * 3 - 6;
    const size = `width="${width + spread * 2}" height="${height + spread * 2}"`;
    return `<rect x="${-width / 2 - spread}" y="${10 - height / 2 - spread}" ${size} rx="${index * 3}" opacity="0.028"/>`;
  });
}

function drawSheet(width: number, height: number, color: string): string {
  return drawShadow(width, height) + drawRect(-width / 2, -height / 2, width, height, color);
}

function drawPerforatedPaper(): string {
  const traceEdge = (length: number, dx: number, dy: number) =>
    `l${4 * dx} ${4 * dy}a5 5 0 0 0 ${10 * dx} ${10 * dy}l${4 * dx} ${4 * dy}`.repeat(
      length / PERFORATION_PITCH,
    );
  const edges = [
    traceEdge(STAMP_WIDTH, 1, 0),
    traceEdge(STAMP_HEIGHT, 0, 1),
    traceEdge(STAMP_WIDTH, -1, 0),
    traceEdge(STAMP_HEIGHT, 0, -1),
  ];
  return `<path d="M0 0${edges.join('')}z" fill="${PAPER_COLOR}" stroke="#000" stroke-opacity="0.12"/>`;
}

export function drawStamp({ scene, faceValue }: Stamp): string {
  const color = scene.inkColor;
  const layers = [
    drawPerforatedPaper(),
    drawText('TÜRKİYE', 234, 76, {
      font: 'serif',
      size: 44,
      color,
      letterSpacing: 11,
      anchor: 'middle',
    }),
    drawScene(scene, 32, 98, 404),
    drawFrame(32, 98, 404, 404, color),
    drawText(scene.caption, 32, 546, { font: 'serif', size: 29, color }),
    drawText(SPECIMEN_MARK, 32, 577, { font: 'sans', size: 14, color, letterSpacing: 2.5 }),
    drawText(`₺${faceValue}`, 436, 574, { font: 'sans', size: 48, color, anchor: 'end' }),
  ];
  return transform(layers.join(''), -STAMP_WIDTH / 2, -STAMP_HEIGHT / 2);
}

export function drawPostmark(city: string): string {
  const style = {
    font: 'sans',
    size: 17,
    color: '#1D2330',
    letterSpacing: 3,
    anchor: 'middle',
  } as const;
  const layers = [
    `<g fill="none" stroke="${style.color}"><circle r="88" stroke-width="3.5"/><circle r="56" stroke-width="1.5"/></g>`,
    drawArcText('İLK GÜN · ÖRNEK', 65, style),
    drawArcText(city, -78, style),
    drawMotif('paper-crane', -25, -44, 50, style.color),
    drawText('04.01.2027', 0, 26, { ...style, size: 15, letterSpacing: 0 }),
    repeat(4, (index) =>
      strokePath(`M96 ${index * 16 - 24}q16-12 32 0t32 0t32 0`, style.color, 2.5),
    ),
  ];
  return fade(layers.join(''), 0.8);
}

export function drawEnvelopeFront(stamp: Stamp, city: string): string {
  const { scene } = stamp;
  const color = scene.inkColor;
  return [
    drawSheet(860, 580, '#FFFDF7'),
    drawRect(-430, 266, 860, 24, color),
    drawScene(scene, -390, -250, 380),
    drawFrame(-398, -258, 396, 396, color),
    drawText(scene.caption, -398, 196, { font: 'serif', size: 44, color }),
    drawText('İLK GÜN ZARFI · FIRST DAY COVER', -398, 234, {
      font: 'sans',
      size: 16,
      color,
      letterSpacing: 2.5,
    }),
    transform(drawStamp(stamp), 284, -108, 0.49),
    transform(drawPostmark(city), 140, 50, 1.05, -10),
  ].join('');
}

export function drawEnvelopeBack({ scene }: Stamp): string {
  const color = scene.inkColor;
  return [
    drawSheet(860, 580, '#F8F3E6'),
    strokePath('M-428 288L-80-10M428 288L80-10', '#E2D9C3', 2),
    fillPath('M-430-290h860L30 60q-30 22-60 0z', color),
    drawDisc(0, 44, 62, GOLD_COLOR),
    drawMotif('paper-crane', -40, 4, 80, color),
    drawText(scene.caption, 0, -170, {
      font: 'italic',
      size: 52,
      color: PAPER_COLOR,
      anchor: 'middle',
    }),
    drawText(SPECIMEN_MARK, 0, 240, {
      font: 'sans',
      size: 20,
      color,
      letterSpacing: 4,
      anchor: 'middle',
    }),
  ].join('');
}

export function drawCardFront({ scene }: Stamp): string {
  const color = scene.inkColor;
  return [
    drawSheet(600, 760, '#FFFFFF'),
    drawScene(scene, -276, -356, 552),
    drawText(scene.caption, 0, 286, { font: 'italic', size: 62, color, anchor: 'middle' }),
    drawText(`TÜRKİYE · ${SPECIMEN_MARK}`, 0, 336, {
      font: 'sans',
      size: 17,
      color,
      letterSpacing: 4,
      anchor: 'middle',
    }),
  ].join('');
}

export function drawCardBack(stamp: Stamp): string {
  const color = stamp.scene.inkColor;
  return [
    drawSheet(760, 600, '#F6EEDB'),
    drawText('Posta Kartı', -340, -220, { font: 'serif', size: 46, color }),
    drawText('Sevgilerle,', -340, -120, { font: 'italic', size: 34, color }),
    drawText(SPECIMEN_MARK, -340, 260, { font: 'sans', size: 15, color, letterSpacing: 3 }),
    fade(strokePath(`M0-250v510${repeat(4, (row) => `M40 ${70 + row * 60}h300`)}`, color, 2), 0.45),
    transform(drawStamp(stamp), 244, -136, 0.42),
  ].join('');
}

export function drawAlbumCover({ title, subtitle, color, motif }: Album): string {
  const style = { color: GOLD_COLOR, anchor: 'middle' } as const;
  return [
    drawShadow(620, 780),
    drawRect(-290, -378, 606, 760, PAPER_COLOR),
    fillPath('M190 380v66l20-16 20 16v-66z', '#C4302B'),
    `<rect x="-310" y="-390" width="612" height="780" rx="14" fill="${color}"/>`,
    fade(drawRect(-310, -390, 50, 780, '#000000'), 0.24),
    repeat(4, (index) => drawRect(-310, -290 + index * 190, 50, 6, GOLD_COLOR)),
    drawFrame(-226, -354, 494, 708, GOLD_COLOR),
    drawFrame(-216, -344, 474, 688, GOLD_COLOR),
    drawText('TÜRKİYE', 21, -266, { ...style, font: 'serif', size: 34, letterSpacing: 12 }),
    drawMotif('laurels', -159, -226, 360, GOLD_COLOR),
    drawMotif(motif, -59, -146, 160, GOLD_COLOR),
    drawText(title, 21, 214, { ...style, font: 'serif', size: 54 }),
    drawText(subtitle, 21, 264, { ...style, font: 'italic', size: 28 }),
    drawText(SPECIMEN_MARK, 21, 318, { ...style, font: 'sans', size: 14, letterSpacing: 4 }),
  ].join('');
}

export function drawAlbumSpread({ color, stamps }: Album): string {
  const mounts = stamps.map((stamp, index) => {
    const column = index % 4;
    const x = -324 + column * 196 + (column > 1 ? 60 : 0);
    const pocket = fade(drawRect(-260, 170, 520, 160, '#FFFFFF'), 0.16);
    return transform(drawStamp(stamp) + pocket, x, index < 4 ? -135 : 135, 0.37);
  });
  return [
    drawSheet(920, 640, color),
    drawRect(-442, -302, 436, 604, '#20232B'),
    drawRect(6, -302, 436, 604, '#20232B'),
    ...mounts,
  ].join('');
}
