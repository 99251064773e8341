// Draws the app's icons into mobile/assets: node scripts/demoPark/art/appIcon.js
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { around, at, dot, line, rect, ring, shape, svg, times } from './svg.js';

const NAVY = '#173B6C';
const ORANGE = '#F28C28';
const WHITE = '#FFFFFF';
const SIZE = 1024;
const HILL =
  'M-330 300C-300 130-270 40-200 40C-110 40-100 250 30 250C140 250 150 160 230 160C290 160 310 240 330 300';

const wheel = [
  around(8, () => line('M0 0V-215', WHITE, 16)),
  ring(0, 0, 215, WHITE, 26),
  around(8, () => dot(0, -215, 44, ORANGE)),
  line('M-105 370L0 0L105 370', WHITE, 28),
  dot(0, 0, 50, ORANGE),
];

// The hill is cut out of the wheel, not painted over it, so that the mark works on any ground.
const mark = [
  `<mask id="sky">${rect(-500, -500, 1000, 790, WHITE)}${shape(HILL, '#000')}${line(HILL, '#000', 76)}</mask>`,
  `<clipPath id="hill">${shape(HILL, WHITE)}</clipPath>`,
  '<g mask="url(#sky)">',
  at(66, -88, 1, wheel),
  '</g><g clip-path="url(#hill)">',
  times(9, (i) => line(`M${-266 + i * 66} 0V300`, ORANGE, 16)),
  '</g>',
  line(`${HILL}Z`, ORANGE, 38),
];

const centred = (scale) => at(SIZE / 2, SIZE / 2 + 8 * scale, scale, mark);

const ICONS = {
  icon: { width: SIZE, parts: [rect(0, 0, SIZE, SIZE, NAVY), centred(1.08)] },
  // Android may mask everything outside the middle 66/108 of the picture.
  'adaptive-icon': { width: SIZE, parts: centred(0.65) },
  'splash-icon': { width: 512, parts: centred(1.35) },
  favicon: { width: 64, parts: [rect(0, 0, SIZE, SIZE, NAVY, 220), centred(1.15)] },
};

for (const [name, { width, parts }] of Object.entries(ICONS)) {
  await sharp(svg(SIZE, SIZE, parts))
    .resize(width)
    .png({ palette: true, colours: 32, dither: 0 })
    .toFile(fileURLToPath(new URL(`../../../mobile/assets/${name}.png`, import.meta.url)));
}
