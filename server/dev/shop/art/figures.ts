import { drawDisc, drawRect, fade, fillPath, repeat, strokePath, transform } from './shapes.ts';

// Each figure stands on the origin: its base is centred at (0, 0).

function drawArches(count: number, x: number, y: number, step: number, color: string): string {
  return repeat(count, (index) =>
    fillPath(`M${x + index * step} ${y}v-13a4 4 0 0 1 8 0v13z`, color),
  );
}

export function drawGalataTower(wallColor: string, roofColor: string): string {
  return [
    drawRect(-38, -215, 76, 215, wallColor),
    fade(drawRect(14, -215, 24, 215, roofColor), 0.2),
    fillPath('M-38-215L0-305l38 90z', roofColor),
    strokePath('M0-300v-22M-45-190h90M-41-156h82M-40-122h80', roofColor, 4),
    drawArches(5, -32, -194, 14, roofColor),
    drawArches(4, -31, -163, 18, roofColor),
    drawArches(3, -26, -129, 22, roofColor),
    drawArches(2, -18, -84, 28, roofColor),
  ].join('');
}

export function drawMaidensTower(wallColor: string, roofColor: string): string {
  return [
    drawRect(-8, -130, 52, 120, wallColor),
    drawRect(-1, -168, 38, 38, wallColor),
    fillPath('M-5-168q3-22 23-30q20 8 23 30z', roofColor),
    strokePath('M18-196v-44M-13-130h62', roofColor, 3.5),
    fillPath('M19-240h26l-5 8 5 8H19z', '#E0403A'),
    drawArches(3, 2, -138, 12, roofColor),
    drawArches(2, 4, -96, 20, roofColor),
    drawRect(-84, -50, 150, 40, wallColor),
    fillPath('M-92-50l20-20H-8v20z', '#C8553D'),
    drawArches(7, -74, -22, 20, roofColor),
    fillPath('M-118 0l12-13H92l14 13z', roofColor),
  ].join('');
}

export function drawMosque(color: string): string {
  const minaret = fillPath('M-3 0v-62h-2v-4h2v-22l3-24 3 24v22h2v4h-2V0z', color);
  const domes = fillPath(
    'M-52 0v-22a16 16 0 0 1 22-15a30 34 0 0 1 60 0a16 16 0 0 1 22 15V0z',
    color,
  );
  return domes + transform(minaret, -62, 0) + transform(minaret, 62, 0);
}

export function drawHouse(wallColor: string, roofColor: string): string {
  const windows = repeat(6, (index) =>
    drawRect(-18 + (index % 3) * 14, -52 + Math.floor(index / 3) * 20, 8, 12, '#FFF1CF'),
  );
  return (
    drawRect(-26, -62, 52, 62, wallColor) + fillPath('M-32-62l16-17h32l16 17z', roofColor) + windows
  );
}

export function drawFairyChimney(rockColor: string, capColor: string): string {
  const rock = fillPath('M-36 0Q-14-50-10-104h20Q14-50 36 0z', rockColor);
  const cap = fillPath('M-19-101Q-6-116 0-132Q7-116 19-101z', capColor);
  return rock + cap + drawArches(1, -4, -52, 0, capColor) + drawArches(2, -13, -20, 17, capColor);
}

export function drawTulip(petalColor: string, leafColor: string): string {
  const leaves = 'M0 0C-8-60-52-70-66-140C-14-112-4-70 0 0C10-46 50-56 60-116C16-94 4-56 0 0z';
  const petals =
    'M0-170C-46-174-30-232-46-276C-20-256-4-236 0-216C4-236 20-256 46-276C30-232 46-174 0-170z';
  return [
    strokePath('M0 0v-172', leafColor, 6),
    fillPath(leaves, leafColor),
    fade(fillPath('M0-180C-34-214-12-260 0-300C12-260 34-214 0-180z', petalColor), 0.72),
    fillPath(petals, petalColor),
    repeat(3, (index) => drawDisc(0, -182 - index * 10, 3.2 - index * 0.7, '#FFF4DC')),
  ].join('');
}

export function drawTeaGlass(): string {
  const glass =
    'M-56-220C-54-170-34-150-36-120C-38-92-60-76-54-40Q-48-12 0-12T54-40C60-76 38-92 36-120C34-150 54-170 56-220z';
  const tea =
    'M-47-190C-42-162-30-146-31-120C-33-90-54-76-49-42Q-44-20 0-20T49-42C54-76 33-90 31-120C30-146 42-162 47-190z';
  return [
    fillPath('M-112-20Q-92 6-50 6H50Q92 6 112-20z', '#FFFAF0'),
    repeat(5, (index) => fillPath(`M${-80 + index * 36}-20h16l-3 16h-10z`, '#C4302B')),
    fade(fillPath(glass, '#FFFFFF'), 0.7),
    fillPath(tea, '#A8261B'),
    strokePath('M-56-220H56', '#D9A531', 4),
    fade(strokePath('M-24-92q-14 24-12 46M-34-178q4 16 9 28', '#FFFFFF', 5), 0.5),
    strokePath('M-18-240q-14-18 0-34t0-34M16-240q-14-22 0-42t0-42', '#FFFAF0', 4),
  ].join('');
}

export function drawSuspensionBridge(color: string): string {
  const hangers = repeat(15, (index) => {
    const x = -105 + index * 15;
    return strokePath(`M${x} -50V${-62 - (x * x) / 125}`, color, 1.2);
  });
  const cables = strokePath('M-220-54Q-150-90-120-177Q0 53 120-177Q150-90 220-54', color, 3);
  return hangers + cables + strokePath('M-120 0v-182M120 0v-182M-220-50h440', color, 8);
}

export function drawFerry(): string {
  return [
    drawRect(-8, -62, 16, 24, '#F2B632'),
    drawRect(-8, -64, 16, 6, '#1E2A3A'),
    fillPath('M-56-16l8-14h14v-12h68v12h14l8 14z', '#FFFFFF'),
    repeat(9, (index) => drawRect(-42 + index * 10, -27, 5, 6, '#1E2A3A')),
    fillPath('M-74-18H78L64 0H-66z', '#FFFFFF'),
    fillPath('M-69-6H69L64 1H-66z', '#1E2A3A'),
  ].join('');
}
