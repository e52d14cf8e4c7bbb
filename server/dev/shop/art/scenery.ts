import { drawDisc, drawRect, fade, fillPath, repeat, strokePath, transform } from './shapes.ts';

export const SCENE_SIZE = 400;

/** A square picture of `SCENE_SIZE` units that stamps, envelopes and cards are printed with. */
export interface Scene {
  caption: string;
  inkColor: string;
  layers: string[];
}

export function drawSky(topColor: string, bottomColor: string): string {
  const id = `sky${topColor}${bottomColor}`.replaceAll('#', '');
  const stops = `<stop stop-color="${topColor}"/><stop offset="0.85" stop-color="${bottomColor}"/>`;
  const gradient = `<linearGradient id="${id}" x2="0" y2="1">${stops}</linearGradient>`;
  return gradient + drawRect(0, 0, SCENE_SIZE, SCENE_SIZE, `url(#${id})`);
}

export function drawSun(x: number, y: number, radius: number, color = '#FFF4DC'): string {
  const halo = repeat(3, (index) => fade(drawDisc(x, y, radius + 16 * (index + 1), color), 0.13));
  return halo + drawDisc(x, y, radius, color);
}

export function drawRays(x: number, y: number, color: string): string {
  const rays = repeat(24, (index) =>
    transform(fillPath('M0 0L-38-600h76z', color), x, y, 1, index * 15),
  );
  return fade(rays, 0.16);
}

/** Stars, snow or bubbles above `bottom`. Prime strides look random and are reproducible. */
export function drawSpecks(bottom: number, radius: number, color = '#FFFFFF'): string {
  const specks = repeat(44, (index) => {
    const x = (index * index * 37 + index * 101) % SCENE_SIZE;
    return drawDisc(x, (index * 67) % bottom, radius * (0.5 + (index % 3) / 3), color);
  });
  return fade(specks, 0.7);
}

export function drawSea(top: number, color: string): string {
  const waves = repeat(Math.ceil((SCENE_SIZE - top) / 15), (row) => {
    const path = `M${-20 * (row % 2)} ${top + 12 + row * 15}q10-8 20 0${'t20 0'.repeat(21)}`;
    return strokePath(path, '#FFFFFF', 1.6);
  });
  return drawRect(0, top, SCENE_SIZE, SCENE_SIZE - top, color) + fade(waves, 0.38);
}

export function drawHill(leftY: number, rightY: number, color: string): string {
  const curve = `C130 ${leftY - 46} 250 ${rightY + 34} 400 ${rightY}`;
  return fillPath(`M0 ${leftY}${curve}V400H0z`, color);
}

export function drawPeak(x: number, top: number, color: string, snowColor = '#FFFFFF'): string {
  const slope = fillPath('M0 0l330 400h-660z', color);
  const snow = fillPath('M0 0l56 68-28-13-13 24-17-25-21 20-7-19-26 13z', snowColor);
  const shade = fade(fillPath('M0 0l330 400H70L12 120l14-40z', '#1B2450'), 0.14);
  return transform(slope + snow + shade, x, top);
}

export function drawCloud(x: number, y: number, scale = 1): string {
  const path = 'M0 0a13 13 0 0 1 15-15a22 22 0 0 1 41-6a16 16 0 0 1 24 21z';
  return fade(transform(fillPath(path, '#FFFFFF'), x, y, scale), 0.75);
}

export function drawFlock(x: number, y: number, color: string): string {
  const bird = strokePath('M-12-3q7-6 12 3q5-9 12-3', color, 2.2);
  const birds = bird + transform(bird, 30, 16, 0.75, 10) + transform(bird, -14, 26, 0.6, -8);
  return transform(birds, x, y);
}
