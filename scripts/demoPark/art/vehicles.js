import { BARK, BRIGHTS, CREAM, dark, GLOW, GOLD, INK, light, RED, STONE, WOOD } from './colours.js';
import { rider, riders } from './figures.js';
import { sparkle } from './nature.js';
import { flag, skull } from './props.js';
import {
  around,
  at,
  beads,
  cycle,
  dot,
  inside,
  line,
  oval,
  polar,
  rect,
  ring,
  shape,
  times,
} from './svg.js';

export const galleon = (hull, sails) => [
  line('M0-40V-330M-112-60V-250M112-40V-240M170-66L250-116', BARK, 9),
  [
    [0, -290, 0.8],
    [0, -200, 1.15],
    [-116, -220, 0.75],
    [116, -206, 0.8],
  ].map(([x, y, scale]) =>
    at(
      x,
      y,
      scale,
      shape('M-56 0H56Q76 46 56 92Q0 74-56 92Q-40 46-56 0Z', sails),
      line('M-62 0H62', BARK, 7),
    ),
  ),
  at(8, -162, 0.7, skull(sails === INK ? CREAM : INK, sails)),
  flag(0, -310, RED),
  inside(
    'M-200-104H-120L-108-60H120L132-82H200Q180 24 90 28H-120Q-190 10-200-104Z',
    hull,
    line('M-200-50H200', GOLD, 7),
    rect(-200, 2, 400, 30, dark(hull)),
    beads('M-110-24H130', GLOW, 17, 54),
  ),
];

export const tractor = (colour, who) => [
  at(-64, -140, 1.7, rider(who, 'wide')),
  line('M84-120V-190h14', INK, 13),
  shape('M-120-140H-30L-8-132H124Q146-130 146-104V-50H-100Z', colour),
  line('M84-108v30M104-108v30M124-108v30', dark(colour, 0.4), 6),
  [
    [-76, 72],
    [100, 44],
  ].map(([x, radius]) =>
    at(
      x,
      -radius,
      radius / 72,
      around(14, () => rect(-9, -77, 18, 20, INK, 3)),
      dot(0, 0, 68, INK),
      dot(0, 0, 40, GOLD),
      dot(0, 0, 14, colour),
    ),
  ),
];

export const airship = (colour, who) => [
  shape('M-60 0L-110-42L-100 0L-110 42Z', RED),
  line('M-30 30L-26 100M30 30L26 100', INK, 3),
  oval(0, 0, 88, 44, colour),
  oval(0, 0, 88, 26, light(colour)),
  oval(0, 0, 88, 9, colour),
  at(0, 96, 0.8, rider(who)),
  shape('M-44 92H48Q38 124 0 124T-44 92Z', WOOD),
];

export const dodgem = (colour, who) => [
  line('M-84-60V-250q0-22 26-26', STONE, 6),
  sparkle(-54, -276, 28),
  at(-20, -76, 1.6, rider(who, 'wide')),
  shape('M-104-24V-96Q-80-112-62-90L-52-66H20Q40-92 76-78Q110-64 110-24Z', colour),
  line('M-86-46H60', CREAM, 8),
  dot(88, -52, 10, GLOW),
  rect(-118, -28, 236, 30, INK, 15),
];

export const bigWheel = (frame) => [
  around(12, () => line('M0 0V-180', frame, 4)),
  ring(0, 0, 180, frame, 9),
  ring(0, 0, 112, frame, 5),
  line('M-100 250L0 0L100 250', frame, 16),
  dot(0, 0, 26, GOLD),
  times(12, (i) =>
    at(
      ...polar(180, i * 30),
      1,
      rect(-23, -8, 46, 46, cycle(BRIGHTS, i), 15),
      rect(-16, 1, 32, 16, GLOW, 5),
    ),
  ),
];

export const logBoat = (who) => [
  at(-6, -50, 1.3, riders(3, 50, who)),
  rect(-120, -56, 240, 66, WOOD, 30),
  line('M-76-54V8M64-54V8', GOLD, 9),
  line('M-56-34H44M-56-12H44', dark(WOOD), 3),
];
