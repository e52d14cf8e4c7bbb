import { createRequire } from 'node:module';
import type { IconifyJSON } from '@iconify-json/game-icons';

// Motifs by the artists of game-icons.net, CC BY 3.0.
const motifs: IconifyJSON = createRequire(import.meta.url)('@iconify-json/game-icons/icons.json');
const MOTIF_SIZE = 512;

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function transform(content: string, x: number, y: number, scale = 1, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${content}</g>`;
}

export function fade(content: string, opacity: number): string {
  return `<g opacity="${opacity}">${content}</g>`;
}

export function drawRect(x: number, y: number, width: number, height: number, color: string) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

export function drawDisc(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function fillPath(path: string, color: string): string {
  return `<path d="${path}" fill="${color}" fill-rule="evenodd"/>`;
}

export function strokePath(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function drawFrame(x: number, y: number, width: number, height: number, color: string) {
  return strokePath(`M${x} ${y}h${width}v${height}h${-width}z`, color, 2);
}

export function drawMotif(name: string, x: number, y: number, size: number, color: string) {
  const motif = motifs.icons[name];
  if (!motif) throw new Error(`game-icons has no icon named "${name}"`);
  return transform(motif.body.replaceAll('currentColor', color), x, y, size / MOTIF_SIZE);
}
