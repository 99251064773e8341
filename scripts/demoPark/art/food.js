import {
  AQUA,
  BARK,
  BLUE,
  BRASS,
  CREAM,
  dark,
  GLOW,
  GOLD,
  GREEN,
  INK,
  light,
  LIME,
  ORANGE,
  RED,
  TAN,
  WHITE,
  WOOD,
} from './colours.js';
import { fern } from './nature.js';
import { heart } from './props.js';
import {
  around,
  at,
  beads,
  both,
  cycle,
  dot,
  fade,
  inside,
  line,
  mix,
  oval,
  rect,
  ring,
  shape,
  times,
} from './svg.js';

export const plate = (radius, colour = WHITE) => [
  oval(0, 4, radius, radius / 6, dark(colour, 0.15)),
  oval(0, -4, radius, radius / 6, colour),
];

export const steam = (y) =>
  fade(
    0.8,
    times(3, (i) => line(`M${i * 34 - 34} ${y}q-16-18 0-36t0-36`, WHITE, 8)),
  );

export const mug = (colour, ...details) => [
  ring(70, -72, 34, dark(colour, 0.1), 16),
  inside(
    'M-68-136H68V-34Q68 0 34 0H-34Q-68 0-68-34Z',
    colour,
    details,
    fade(0.12, rect(40, -136, 30, 136, INK)),
  ),
];

export const whip = (colour) => [
  rect(-68, -38, 136, 42, dark(colour, 0.07), 21),
  rect(-54, -70, 108, 40, colour, 20),
  shape('M-38-66Q-42-94-14-100Q6-106 6-126Q50-96 38-66Z', light(colour)),
];

export const cone = () =>
  inside(
    'M-58-170H58L0 0Z',
    TAN,
    both(times(4, (i) => line(`M-70 ${i * 42 - 200}l140 100`, WOOD, 3))),
  );

export const scoop = (x, y, colour) =>
  at(
    x,
    y,
    1,
    dot(0, 0, 56, colour),
    times(4, (i) => dot(i * 30 - 45, 34, 21, colour)),
    line('M-34-14Q-28-34-8-38', light(colour, 0.6), 8),
  );

export const tumbler = (drink) => [
  line('M10-140L26-230L56-240', RED, 9),
  dot(-48, -180, 30, GOLD),
  dot(-48, -180, 22, GLOW),
  inside(
    'M-54-180H54L42 0H-42Z',
    light(AQUA, 0.6),
    rect(-60, -152, 120, 144, drink),
    fade(0.5, line('M-28-136L-22-30', WHITE, 9)),
  ),
];

export const tankard = (colour) => [
  at(0, 0, 1.1, mug(colour, line('M-70-22H70M-70-104H70', dark(colour), 9))),
  times(4, (i) => dot(i * 38 - 57, -152 - (i % 2) * 12, 29, CREAM)),
];

export const pie = () => [
  shape('M-130-70Q0-190 130-70Z', BRASS),
  line('M-40-108l-10 16M0-114v18M40-108l10 16', WOOD, 7),
  shape('M-136-66H136L112 0H-112Z', WHITE),
  line('M-120-26H120', BLUE, 8),
  beads('M-130-68H140', TAN, 30, 26),
];

export const fish = (colour) => [
  shape('M-90 0L-150-46Q-134 0-150 46Z', dark(colour, 0.12)),
  shape('M-110 0Q30-110 140 0Q30 110-110 0Z', colour),
  line('M66-32Q48 0 66 32M20-20q-12 20 0 40M-20-16q-10 16 0 32', dark(colour, 0.2), 5),
  dot(98, -8, 7, INK),
];

export const burger = () => [
  rect(-110, -36, 220, 40, TAN, 18),
  rect(-120, -70, 240, 38, BARK, 19),
  shape('M-116-78H116L60-64L30-40L-10-64H-116Z', GOLD),
  rect(-108, -96, 216, 20, RED, 10),
  beads('M-108-102H116', LIME, 28, 24),
  shape('M-114-108C-114-220 114-220 114-108Z', mix(TAN, ORANGE, 0.5)),
  beads('M-64-144Q0-196 70-140M-20-138H30', CREAM, 8, 34),
];

export const pizza = () => [
  dot(0, 0, 150, TAN),
  dot(0, 0, 130, RED),
  dot(0, 0, 119, GOLD),
  around(6, () => [
    line('M0 0V-148', mix(GOLD, WOOD, 0.5), 3),
    dot(42, -76, 20, RED),
    oval(20, -36, 12, 7, GREEN),
  ]),
];

export const pineapple = () => [
  at(0, -160, 1.15, fern(GREEN)),
  inside(
    'M0 0C-100 0-90-180 0-180S100 0 0 0Z',
    GOLD,
    both(times(6, (i) => line(`M-90 ${i * 44 - 260}l180 150`, ORANGE, 5))),
  ),
];

export const drumstick = () => [
  line('M0 0V-150', CREAM, 20),
  both(dot(12, -156, 15, CREAM)),
  shape('M-14-110H14C90-10 50 30 0 30S-90-10-14-110Z', mix(WOOD, RED, 0.3)),
  line('M-24-40l40-14M-32-10l60-20', BARK, 6),
];

export const teapot = (colour) => [
  ring(-104, -96, 44, colour, 18),
  shape('M76-30Q156-44 158-122Q160-146 178-158H138Q122-150 118-122Q112-102 84-108Z', colour),
  dot(0, -190, 15, GOLD),
  inside(
    'M-64 0C-150-70-100-180 0-180S150-70 64 0Z',
    colour,
    beads('M-80-96H100M-60-50H70', WHITE, 20, 40),
    line('M-90-146H90', GOLD, 8),
  ),
];

export const scone = () => [
  shape('M-56-48H56Q64-20 54 0H-54Q-64-20-56-48Z', light(TAN, 0.25)),
  beads('M-36-14L-12-28L14-12L40-26', BARK, 7, 27),
  shape('M-58-52H58V-42q-14 12-24 0q-12 22-24 0q-18 14-34 0q-16 16-34-2Z', RED),
  at(0, -52, 0.66, whip(WHITE)),
  at(4, -130, 0.34, heart(RED), shape('M-26-40L0-28L26-40L8-52L0-70L-8-52Z', GREEN)),
];

export const crab = () => [
  both(
    line('M60-40L110-30L124 0M56-24L88 0M60-66L104-110', dark(RED, 0.12), 12),
    shape('M100-100C56-130 76-176 100-182L106-140L130-176C160-150 146-106 100-100Z', RED),
    line('M22-80V-108', RED, 9),
    dot(22, -114, 13, WHITE),
    dot(22, -114, 6, INK),
  ),
  oval(0, -52, 82, 48, RED),
  line('M-20-56Q0-38 20-56', INK, 5),
];

export const lollipop = (colour) => [
  line('M0 0V-170', WHITE, 10),
  dot(0, -220, 76, colour),
  line(
    'M0-220a9 9 0 0 1 18 0a21 21 0 0 1-42 0a34 34 0 0 1 68 0a47 47 0 0 1-94 0a58 58 0 0 1 100-40',
    WHITE,
    11,
  ),
];

export const sweetJar = (colours) => [
  rect(-68, -170, 136, 170, light(AQUA, 0.7), 28),
  rect(-50, -194, 100, 28, colours[0], 8),
  times(9, (i) => dot((i % 3) * 38 - 38, -28 - Math.floor(i / 3) * 38, 18, cycle(colours, i))),
];

export const acorn = () => [
  line('M0-110q0-24 14-30', BARK, 9),
  shape('M-42-70H42Q46-14 0 0Q-46-14-42-70Z', TAN),
  shape('M-52-64C-56-130 56-130 52-64Z', WOOD),
];
