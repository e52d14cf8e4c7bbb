import { drawTulip } from './figures.ts';
import {
  drawCloud,
  drawFlock,
  drawHill,
  drawPeak,
  drawRays,
  drawSea,
  drawSky,
  drawSpecks,
  drawSun,
  type Scene,
} from './scenery.ts';
import { drawDisc, drawMotif, fade, repeat, strokePath, transform } from './shapes.ts';

export const flamingo: Scene = {
  caption: 'Gediz Flamingosu',
  inkColor: '#14494F',
  layers: [
    drawSky('#A9DCD8', '#FDE8DA'),
    drawSun(262, 140, 88),
    drawHill(290, 272, '#9CC9C2'),
    drawSea(300, '#58AEAC'),
    drawMotif('flamingo', 18, 228, 96, '#F09AAB'),
    drawMotif('flamingo', 70, 44, 324, '#D9436B'),
    drawFlock(62, 60, '#D9436B'),
  ],
};

export const heron: Scene = {
  caption: 'Manyas Balıkçılı',
  inkColor: '#283B63',
  layers: [
    drawSky('#F3B562', '#FCEBC8'),
    drawSun(150, 170, 96, '#E4603F'),
    drawSea(306, '#4F7CA3'),
    drawMotif('reed', -24, 232, 176, '#1F4D4A'),
    drawMotif('reed', 296, 280, 128, '#1F4D4A'),
    drawMotif('heron', 76, 44, 320, '#22335C'),
  ],
};

export const owl: Scene = {
  caption: 'Peçeli Baykuş',
  inkColor: '#23255A',
  layers: [
    drawSky('#171A47', '#4B4A94'),
    drawSpecks(300, 1.8),
    drawSun(306, 88, 42, '#FFE6A3'),
    drawHill(330, 300, '#2A2C6B'),
    repeat(6, (index) =>
      drawMotif('pine-tree', index * 74 - 30, 300 + (index % 2) * 20, 110, '#14163C'),
    ),
    strokePath('M-10 352Q150 326 330 346M250 340l50-28', '#B9825A', 11),
    drawMotif('barn-owl', 40, 64, 282, '#FBEBD0'),
  ],
};

export const dove: Scene = {
  caption: 'Dünyada Barış',
  inkColor: '#17508A',
  layers: [
    drawSky('#1F6FB8', '#7CC0EC'),
    drawRays(200, 200, '#FFFFFF'),
    drawCloud(-20, 400, 2.6),
    drawCloud(220, 410, 2.8),
    drawMotif('peace-dove', 56, 44, 290, '#FFFFFF'),
  ],
};

export const turtle: Scene = {
  caption: 'Caretta Caretta',
  inkColor: '#0C4A60',
  layers: [
    drawSky('#37B6C4', '#0B5578'),
    drawRays(300, -60, '#FFFFFF'),
    fade(drawSpecks(340, 4), 0.4),
    drawHill(372, 350, '#0A3F5C'),
    drawMotif('coral', -16, 276, 130, '#FF8A70'),
    drawMotif('algae', 290, 284, 120, '#6FD6AE'),
    drawMotif('sea-turtle', 60, 44, 290, '#FFEFC6'),
  ],
};

export const seahorse: Scene = {
  caption: 'Saros Denizatı',
  inkColor: '#173B5E',
  layers: [
    drawSky('#1D6E93', '#122B52'),
    drawRays(90, -60, '#FFFFFF'),
    fade(drawSpecks(380, 4), 0.35),
    drawMotif('algae', -36, 226, 190, '#3FB59A'),
    drawMotif('coral', 256, 256, 156, '#F2667A'),
    drawMotif('tropical-fish', 310, 70, 54, '#9FE3E8'),
    drawMotif('seahorse', 44, 36, 320, '#FFC14D'),
  ],
};

export const dolphin: Scene = {
  caption: 'Boğaz Yunusları',
  inkColor: '#153E75',
  layers: [
    drawSky('#F7A8A0', '#FFE9C7'),
    drawSun(200, 270, 104),
    drawSea(290, '#2E6FB5'),
    drawMotif('dolphin', 30, 60, 270, '#153E75'),
    drawMotif('dolphin', 244, 200, 130, '#1F5596'),
    drawFlock(330, 52, '#FFFFFF'),
  ],
};

export const deer: Scene = {
  caption: 'Kızıl Geyik',
  inkColor: '#23452F',
  layers: [
    drawSky('#BFDDB8', '#FBF0C9'),
    drawSun(110, 110, 54),
    drawPeak(380, 150, '#8DB79C'),
    drawHill(290, 300, '#5E9672'),
    repeat(5, (index) =>
      drawMotif('pine-tree', index * 92 - 36, 200 + (index % 2) * 26, 116, '#3E7657'),
    ),
    drawHill(372, 340, '#23452F'),
    drawMotif('deer', 56, 72, 300, '#9C3D1E'),
  ],
};

export const fox: Scene = {
  caption: 'Sarıkamış’ta Kış',
  inkColor: '#2C4668',
  layers: [
    drawSky('#5F86B8', '#D5E6F5'),
    drawHill(280, 250, '#E4EEF8'),
    repeat(5, (index) =>
      drawMotif('pine-tree', index * 94 - 50, 130 + (index % 2) * 40, 150, '#3C5D85'),
    ),
    drawSpecks(320, 3.2),
    drawHill(310, 300, '#FFFFFF'),
    drawMotif('fox', 76, 128, 250, '#E0622B'),
  ],
};

export const cat: Scene = {
  caption: 'Van Kedisi',
  inkColor: '#6B2D1F',
  layers: [
    drawSky('#D9683B', '#F7C27E'),
    drawPeak(90, 130, '#B5573C', '#FFE9D0'),
    drawSea(246, '#2B8C9E'),
    drawHill(300, 280, '#6B2D1F'),
    drawDisc(250, 152, 19, '#1E8FD6'),
    drawDisc(303, 152, 19, '#E09A00'),
    drawMotif('cat', 50, 56, 310, '#FFFAF0'),
  ],
};

export const tulips: Scene = {
  caption: 'İstanbul Lalesi',
  inkColor: '#1C3F8F',
  layers: [
    drawSky('#FDFBF3', '#EAF2F8'),
    repeat(25, (index) =>
      fade(
        drawMotif(
          'sunflower',
          (index % 5) * 80 + 12,
          Math.floor(index / 5) * 80 + 12,
          56,
          '#2F62C4',
        ),
        0.17,
      ),
    ),
    transform(drawTulip('#1C3F8F', '#1E9AA0'), 176, 404, 0.95, -22),
    transform(drawTulip('#1C3F8F', '#1E9AA0'), 224, 404, 0.95, 22),
    transform(drawTulip('#D2322D', '#14777D'), 200, 404, 1.26),
  ],
};

export const olive: Scene = {
  caption: 'Ayvalık Zeytini',
  inkColor: '#3F4A1E',
  layers: [
    drawSky('#EBD98B', '#FBF3D5'),
    drawSun(200, 180, 120, '#FFFBEA'),
    drawSea(300, '#6DB1BA'),
    drawHill(316, 372, '#A9B25E'),
    drawHill(384, 346, '#6F7F35'),
    drawMotif('olive', 54, 34, 292, '#44561F'),
  ],
};

export const sunflower: Scene = {
  caption: 'Trakya Ayçiçeği',
  inkColor: '#1E4E5F',
  layers: [
    drawSky('#1E6E8C', '#8FD0D2'),
    drawRays(200, 160, '#FFFFFF'),
    drawHill(320, 310, '#5C9A4B'),
    drawHill(366, 350, '#2F6B3A'),
    repeat(7, (index) =>
      drawMotif('sunflower', index * 62 - 14, 312 + (index % 2) * 28, 58, '#FFD24A'),
    ),
    strokePath('M200 210q-10 100 0 200', '#24552E', 10),
    drawDisc(200, 160, 56, '#5A3214'),
    drawMotif('sunflower', 62, 22, 276, '#FFC21F'),
  ],
};

export const grapes: Scene = {
  caption: 'Bağ Bozumu',
  inkColor: '#55204F',
  layers: [
    drawSky('#F2C9A0', '#FCEFD9'),
    drawSun(200, 190, 124),
    drawHill(320, 300, '#C4B168'),
    drawHill(350, 372, '#7F8F45'),
    drawMotif('grapes', 50, 30, 310, '#6B2463'),
  ],
};
