import {
  BARK,
  CREAM,
  dark,
  GOLD,
  INK,
  ORANGE,
  PINK,
  RED,
  STONE,
  TAN,
  WHITE,
  WOOD,
} from './colours.js';
import {
  at,
  beads,
  both,
  dot,
  inside,
  line,
  mix,
  oval,
  polar,
  shape,
  tilt,
  times,
  turn,
} from './svg.js';

const GAITS = {
  gallop: 'M-40 10L-54 44L-80 60M-28 14L-30 48L-46 72M34 10L66 26L56 54M24 14L40 44L30 70',
  stand: 'M-46 10L-50 60M-28 14L-28 60M40 10L42 60M22 14L22 60',
};

export const horse = (coat, mane, gait = 'gallop') => [
  line('M-56-14Q-92-20-88 30', mane, 15),
  line(GAITS[gait], coat, 13),
  oval(-4, 0, 60, 31, coat),
  line('M46-80Q16-62 14-24', mane, 18),
  shape('M14-14Q24-62 48-78L52-96L64-78L96-44Q92-28 76-34L60-44Q60-10 50 10Z', coat),
  dot(66, -62, 3.5, INK),
];

export const duck = () => [
  shape('M-96-70Q-50-40 20-50Q96-60 88-10Q80 26 0 26Q-88 26-96-70Z', GOLD),
  shape('M88-100L132-88Q116-68 86-74Z', ORANGE),
  dot(56, -92, 42, GOLD),
  dot(70, -100, 6, INK),
  shape('M-46-26H30Q20 10-12 6Q-38 2-46-26Z', mix(GOLD, ORANGE, 0.5)),
];

export const hen = () => [
  [-64, -38, -12].map((angle) =>
    tilt(-48, -30, angle, oval(0, -40, 17, 46, angle === -38 ? WOOD : ORANGE)),
  ),
  [38, 56, 73].map((x) => dot(x, x === 56 ? -130 : -122, 13, RED)),
  oval(80, -66, 8, 14, RED),
  shape('M82-100L112-88L82-76Z', GOLD),
  shape('M-74-50H20V-90A34 34 0 0 1 88-90V-44Q84 14 6 14Q-70 14-74-50Z', WHITE),
  shape('M-36-36H44Q34 0 4-2Q-26-4-36-36Z', ORANGE),
  dot(64, -96, 5, INK),
];

export const lamb = () => [
  line('M-36-30V0M-16-30V0M20-30V0M40-30V0', INK, 11),
  at(
    0,
    -66,
    1,
    times(10, (i) => dot(polar(54, i * 36)[0], polar(28, i * 36)[1], 22, WHITE)),
    oval(0, 0, 54, 30, WHITE),
  ),
  at(
    58,
    -94,
    1,
    both(turn(20, oval(30, -14, 18, 8, INK))),
    oval(0, 0, 24, 30, INK),
    both(dot(10, -26, 14, WHITE), dot(10, -2, 4, WHITE)),
    oval(0, 16, 6, 4, PINK),
  ),
];

export const fox = () => [
  inside('M20 0C130 10 140-80 104-140C96-90 60-70 20-60Z', ORANGE, dot(116, -130, 44, CREAM)),
  shape('M-50 0Q-50-80-20-110H20Q50-80 50 0Z', ORANGE),
  oval(0, -66, 22, 38, CREAM),
  both(line('M16-26V-2', BARK, 13), shape('M14-166L52-200L54-140Z', dark(ORANGE, 0.4))),
  inside(
    'M-68-124Q-46-174 0-174Q46-174 68-124Q30-94 0-88Q-30-94-68-124Z',
    ORANGE,
    both(oval(42, -106, 38, 24, CREAM)),
  ),
  both(dot(22, -134, 5, INK)),
  dot(0, -96, 8, INK),
];

export const hedgehog = () => [
  times(11, (i) => turn(i * 14 - 82, shape('M-20-56L0-92L20-56Z', BARK))),
  shape('M-72 0A72 72 0 0 1 72 0Z', BARK),
  shape('M24 0Q20-50 56-48Q78-24 104-16Q90 2 24 0Z', TAN),
  dot(103, -17, 7, INK),
  line('M52-26q7 7 14 0', INK, 3),
];

export const owl = () => [
  both(
    times(6, (i) =>
      tilt(30, -20, 58 + i * 13, oval(0, -112 + i * 10, 25, 124 - i * 11, i % 2 ? CREAM : TAN)),
    ),
    tilt(30, -26, 66, oval(0, -70, 36, 88, WOOD)),
  ),
  oval(0, 10, 60, 82, CREAM),
  beads('M-24 16H30M-12 42H20', TAN, 8, 24),
  dot(0, -66, 64, TAN),
  shape('M0-14C-84-50-48-136 0-98C48-136 84-50 0-14Z', WHITE),
  both(dot(23, -72, 12, INK), dot(26, -76, 4, WHITE)),
  shape('M-8-58H8L0-34Z', ORANGE),
];

export const gull = () => [
  line('M-6-24V0h12M14-24V0h12', ORANGE, 5),
  shape('M52-104L88-94L52-86Z', GOLD),
  shape('M-76-60L10-72V-96A25 25 0 0 1 60-96V-62Q54-20 4-22Q-40-24-76-60Z', WHITE),
  shape('M-84-68L20-70Q20-36-16-40Q-50-44-84-68Z', STONE),
  dot(42, -102, 4, INK),
];

export const dragonHead = (colour) => [
  line('M-22-40Q-40-74-72-82M4-44Q-4-80-28-98', CREAM, 12),
  shape('M10 10H96L84 24H10Z', WHITE),
  shape(
    'M-50-10Q-40-54 10-50L46-28L102-24Q122-8 106 12H26L88 36Q76 58 20 50Q-54 50-50-10Z',
    colour,
  ),
  dot(14, -20, 12, GOLD),
  oval(17, -20, 4, 9, INK),
  dot(96, -10, 4, INK),
];

export const tentacle = (colour) => [
  shape(
    'M-50 0C-70-110 30-160 10-250C0-296-56-286-46-250C-84-290-20-346 30-300C100-230 10-120 50 0Z',
    colour,
  ),
  beads('M-30-20C-34-110 46-166 24-258', PINK, 15, 30),
];
