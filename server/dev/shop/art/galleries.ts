import {
  drawAlbumCover,
  drawAlbumSpread,
  drawCardBack,
  drawCardFront,
  drawEnvelopeBack,
  drawEnvelopeFront,
  drawPostmark,
  drawShadow,
  drawStamp,
  STAMP_HEIGHT,
  STAMP_WIDTH,
  type Album,
  type Stamp,
} from './items.ts';
import type { Scene } from './scenery.ts';
import { drawRect, fade, repeat, transform } from './shapes.ts';

const LIGHT_TINT = 0.26;
const DARK_TINT = 1;

/** A square SVG document with `content` centred on a backdrop tinted with `color`. */
function composeImage(content: string, color: string, tint: number): string {
  const backdrop =
    drawRect(-500, -500, 1000, 1000, '#FFFAF2') +
    fade(drawRect(-500, -500, 1000, 1000, color), tint);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="-500 -500 1000 1000">${backdrop}${content}</svg>`;
}

function drawLooseStamp(stamp: Stamp): string {
  return drawShadow(STAMP_WIDTH, STAMP_HEIGHT) + drawStamp(stamp);
}

export function drawStampGallery(scene: Scene, faceValue: number, city: string): string[] {
  const stamp = { scene, faceValue };
  const blockOfFour = repeat(4, (index) =>
    transform(
      drawStamp(stamp),
      ((index % 2) - 0.5) * STAMP_WIDTH,
      (Math.floor(index / 2) - 0.5) * STAMP_HEIGHT,
    ),
  );
  const cancelled =
    transform(drawLooseStamp(stamp), 50, -10, 1.25, 5) +
    transform(drawPostmark(city), -220, 170, 1.7, -14);
  return [
    composeImage(transform(drawLooseStamp(stamp), 0, 0, 1.4), scene.inkColor, DARK_TINT),
    composeImage(transform(blockOfFour, 0, 0, 0.72), scene.inkColor, DARK_TINT),
    composeImage(cancelled, scene.inkColor, LIGHT_TINT),
  ];
}

export function drawEnvelopeGallery(scene: Scene, faceValue: number, city: string): string[] {
  const stamp = { scene, faceValue };
  const front = drawEnvelopeFront(stamp, city);
  const back = drawEnvelopeBack(stamp);
  return [
    transform(back, 10, -110, 0.92, 6) + transform(front, 0, 80, 1.02, -4),
    transform(front, -560, 150, 2.4),
    back,
  ].map((content) => composeImage(content, scene.inkColor, LIGHT_TINT));
}

export function drawCardGallery(scene: Scene): string[] {
  const stamp = { scene, faceValue: 20 };
  const back = drawCardBack(stamp);
  return [
    transform(back, 60, 20, 1, 8) + transform(drawCardFront(stamp), -60, 0, 1.08, -4),
    transform(back, 0, 0, 1.15),
  ].map((content) => composeImage(content, scene.inkColor, LIGHT_TINT));
}

export function drawAlbumGallery(cover: Omit<Album, 'stamps'>, scenes: Scene[]): string[] {
  const album = { ...cover, stamps: scenes.map((scene) => ({ scene, faceValue: 25 })) };
  return [transform(drawAlbumCover(album), 0, -10, 1.06), drawAlbumSpread(album)].map((content) =>
    composeImage(content, album.color, LIGHT_TINT),
  );
}
