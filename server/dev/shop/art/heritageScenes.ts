import {
  drawFairyChimney,
  drawFerry,
  drawGalataTower,
  drawHouse,
  drawMaidensTower,
  drawMosque,
  drawSuspensionBridge,
  drawTeaGlass,
} from './figures.ts';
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
import { drawMotif, drawRect, fillPath, repeat, transform } from './shapes.ts';

export const cappadocia: Scene = {
  caption: 'Kapadokya',
  inkColor: '#5F2130',
  layers: [
    drawSky('#F3A27C', '#FDE9C4'),
    drawSun(112, 290, 66),
    drawHill(330, 316, '#DE9B6E'),
    drawMotif('air-balloon', 122, 22, 240, '#B32B2B'),
    drawMotif('air-balloon', 20, 70, 100, '#1F6275'),
    drawMotif('air-balloon', 316, 180, 62, '#C9742A'),
    repeat(6, (index) =>
      transform(
        drawFairyChimney('#B4653F', '#6E3424'),
        24 + index * 71,
        392,
        1.15 - ((index * 2) % 5) * 0.13,
      ),
    ),
    drawHill(392, 378, '#6E3424'),
  ],
};

export const galata: Scene = {
  caption: 'Galata Kulesi',
  inkColor: '#27405E',
  layers: [
    drawSky('#6FB4DC', '#FCE3C4'),
    drawSun(290, 190, 62),
    drawCloud(24, 130, 1.2),
    drawFlock(312, 62, '#FFFFFF'),
    transform(drawGalataTower('#EDCB9A', '#27405E'), 200, 356, 1.04),
    repeat(7, (index) =>
      transform(drawHouse('#D99873', '#A5452F'), index * 66, 372 + (index % 2) * 14),
    ),
    repeat(7, (index) =>
      transform(
        drawHouse(index % 2 ? '#2F6F7E' : '#B8503A', '#5E2A24'),
        26 + index * 58,
        424 - (index % 3) * 8,
      ),
    ),
  ],
};

export const maidensTower: Scene = {
  caption: 'Kız Kulesi',
  inkColor: '#3B2559',
  layers: [
    drawSky('#4A3583', '#FF9F7A'),
    drawSpecks(130, 1.4),
    drawSun(110, 214, 62, '#FFD89A'),
    transform(drawMosque('#7A4A86'), 70, 292, 0.8),
    transform(drawMosque('#7A4A86'), 356, 292, 0.6),
    drawSea(290, '#3D3A80'),
    transform(drawMaidensTower('#FFF1DC', '#2A1C47'), 216, 336, 1.24),
  ],
};

export const bosphorus: Scene = {
  caption: 'Boğaziçi',
  inkColor: '#12395B',
  layers: [
    drawSky('#10294F', '#3E86B0'),
    drawSpecks(200, 1.6),
    drawSun(200, 120, 44, '#FFE9B0'),
    drawHill(270, 280, '#1E4C75'),
    drawSea(292, '#123A63'),
    transform(drawSuspensionBridge('#FF7A66'), 200, 300, 1.08),
    transform(drawFerry(), 190, 368, 1.25),
  ],
};

export const troy: Scene = {
  caption: 'Troya',
  inkColor: '#5A2A16',
  layers: [
    drawSky('#D9692F', '#F6C46E'),
    drawRays(200, 230, '#FFF4DC'),
    drawRect(0, 290, 400, 70, '#C27A43'),
    repeat(10, (index) => drawRect(index * 42, 272, 24, 20, '#C27A43')),
    drawMotif('trojan-horse', 50, 48, 314, '#3A1B10'),
    drawRect(0, 352, 400, 48, '#3A1B10'),
    repeat(13, (index) =>
      fillPath(`M${index * 32} 390v-28h24v20h-12v-5h7v-10h-14v18h27v5z`, '#F0B562'),
    ),
  ],
};

export const side: Scene = {
  caption: 'Side Apollon Tapınağı',
  inkColor: '#134B6B',
  layers: [
    drawSky('#1D77AE', '#A9DEE8'),
    drawSun(320, 84, 36),
    drawFlock(70, 60, '#FFFFFF'),
    drawSea(270, '#14709B'),
    drawHill(352, 340, '#D6A866'),
    drawMotif('greek-temple', 62, 92, 276, '#FFF8E8'),
    drawMotif('high-grass', -8, 322, 84, '#4B6B34'),
    drawMotif('amphora', 322, 316, 76, '#A5452F'),
  ],
};

export const easternExpress: Scene = {
  caption: 'Doğu Ekspresi',
  inkColor: '#7A1F24',
  layers: [
    drawSky('#8FB9DC', '#F4E9E0'),
    drawPeak(320, 120, '#7C97BD'),
    drawPeak(80, 170, '#98AECD'),
    drawHill(330, 320, '#F7FAFD'),
    `<svg y="150" width="400" height="170" viewBox="0 150 400 170">${drawMotif('steam-locomotive', 90, 70, 240, '#A3262A')}</svg>`,
    drawCloud(180, 146, 1.3),
    drawCloud(50, 106, 1.9),
    drawRect(-10, 214, 96, 78, '#2B3550'),
    repeat(3, (index) => drawRect(index * 28, 228, 18, 24, '#FFD98A')),
    fillPath(
      `M0 300h400v100H0z${repeat(5, (index) => `M${12 + index * 80} 400v-46a28 28 0 0 1 56 0v46z`)}`,
      '#54465A',
    ),
  ],
};

export const gulet: Scene = {
  caption: 'Mavi Yolculuk',
  inkColor: '#0D5668',
  layers: [
    drawSky('#2AA5C4', '#CDF0EA'),
    drawSun(84, 90, 40),
    drawHill(250, 300, '#5FAF9C'),
    drawSea(300, '#0E7F98'),
    drawMotif('shooner-sailboat', 50, 70, 310, '#FFFDF5'),
    drawFlock(330, 56, '#FFFFFF'),
  ],
};

export const windmills: Scene = {
  caption: 'Alaçatı',
  inkColor: '#2D4E8A',
  layers: [
    drawSky('#4C8FD9', '#DCEEFB'),
    drawCloud(270, 90, 1.3),
    drawHill(300, 290, '#E6C871'),
    drawMotif('windmill', 268, 180, 128, '#5B79B5'),
    drawHill(346, 350, '#8C74C2'),
    drawMotif('windmill', 14, 62, 296, '#243F78'),
    repeat(8, (index) => drawMotif('wheat', index * 54 - 14, 340, 70, '#54409A')),
  ],
};

export const ararat: Scene = {
  caption: 'Ağrı Dağı',
  inkColor: '#3A3568',
  layers: [
    drawSky('#F0908A', '#FFE2B8'),
    drawSun(304, 124, 48),
    drawPeak(330, 196, '#8B7BB5'),
    drawPeak(160, 84, '#625A9E'),
    drawHill(330, 320, '#D9A45B'),
    drawHill(372, 352, '#8C6A3A'),
    transform(drawMosque('#5A3524'), 300, 366, 0.85),
    drawFlock(56, 64, '#3A3568'),
  ],
};

export const clockTower: Scene = {
  caption: 'İzmir Saat Kulesi',
  inkColor: '#8A3A2A',
  layers: [
    drawSky('#F58F62', '#FFE3A8'),
    drawSun(200, 230, 120),
    drawSea(290, '#3C93A8'),
    drawRect(0, 350, 400, 50, '#E9C79A'),
    drawMotif('palm-tree', -34, 190, 176, '#2C5E4F'),
    drawMotif('palm-tree', 270, 214, 150, '#2C5E4F'),
    drawMotif('clock-tower', 30, 34, 340, '#7D3324'),
  ],
};

export const tea: Scene = {
  caption: 'Rize Çayı',
  inkColor: '#1F5138',
  layers: [
    drawSky('#7CC2A4', '#E7F3CF'),
    drawHill(190, 150, '#79B57C'),
    drawHill(220, 250, '#4E9A62'),
    drawHill(300, 270, '#2F7A4D'),
    drawRect(0, 346, 400, 54, '#1F5138'),
    transform(drawTeaGlass(), 200, 366, 1.06),
  ],
};
