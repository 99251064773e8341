import {
  AQUA,
  BLUE,
  BRASS,
  BRIGHTS,
  CREAM,
  dark,
  GLOW,
  GOLD,
  INK,
  light,
  RED,
  WHITE,
  WOOD,
} from './colours.js';
import {
  around,
  at,
  both,
  cycle,
  dot,
  fade,
  glow,
  inside,
  line,
  oval,
  rect,
  ring,
  shape,
  tilt,
  times,
} from './svg.js';

export const shadow = (radius, y = 14) => fade(0.2, oval(0, y, radius, radius / 11, INK));

export const cog = (colour, hub = dark(colour, 0.3)) => [
  around(10, () => rect(-12, -80, 24, 30, colour, 4)),
  ring(0, 0, 50, colour, 26),
  around(5, () => line('M0 0V-44', colour, 11)),
  dot(0, 0, 17, colour),
  dot(0, 0, 8, hub),
];

export const lantern = (frame, glass = GLOW) => [
  glow(0, 0, 44, glass),
  shape('M-16-16H16L11 18H-11Z', glass),
  shape('M-21-15L0-32L21-15ZM-14 17H14V23H-14Z', frame),
];

export const lamp = (colour) => [
  rect(-4, -180, 8, 180, colour),
  rect(-10, -34, 20, 36, colour, 4),
  at(0, -196, 1, lantern(colour)),
];

export const flag = (x, y, colour) => [
  line(`M${x} ${y}v-50`, INK, 4),
  shape(`M${x} ${y - 52}q22 2 48 14q-26 10-48 13Z`, colour),
];

export const bunting = (y, colours = BRIGHTS) =>
  times(17, (i) =>
    tilt(
      i * 50 - 400,
      y - (i - 8) ** 2,
      (8 - i) * 2.3,
      shape('M-25 0H25V3H20L0 42L-20 3H-25Z', cycle(colours, i)),
    ),
  );

export const awning = (halfWidth, y, colour, stripes = 9) =>
  times(stripes, (i) => {
    const width = (2 * halfWidth) / stripes;
    const x = i * width - halfWidth;
    const fill = i % 2 ? CREAM : colour;
    return [
      shape(`M${x * 0.88} ${y - 54}h${width * 0.88}L${x + width} ${y}H${x}Z`, fill),
      shape(`M${x} ${y - 1}h${width}a${width / 2} 24 0 0 1 ${-width} 0Z`, dark(fill, 0.1)),
    ];
  });

/** A striped conical roof whose eaves are at the origin. */
export const canopy = (halfWidth, height, colour) => [
  times(9, (i) => {
    const width = halfWidth / 4.5;
    const x = i * width - halfWidth;
    const side = (edge) => `Q${edge * 0.3} ${-height * 0.35}`;
    return shape(
      `M0 ${-height}${side(x)} ${x} 0a${width / 2} 28 0 0 0 ${width} 0${side(x + width)} 0 ${-height}`,
      i % 2 ? CREAM : colour,
    );
  }),
  line(`M${-halfWidth} 0H${halfWidth}`, GOLD, 12),
  flag(0, 4 - height, colour),
];

export const spokedWheel = (x, y, radius, colour, tyre = INK) =>
  at(
    x,
    y,
    radius / 50,
    ring(0, 0, 45, tyre, 11),
    ring(0, 0, 37, colour, 7),
    around(8, () => line('M0 0V-36', colour, 6)),
    dot(0, 0, 11, GOLD),
  );

export const clock = (rim = BRASS) => [
  dot(0, 0, 100, rim),
  dot(0, 0, 84, CREAM),
  around(12, (i) => line(`M0-74v${i % 3 ? 6 : 14}`, INK, 5)),
  line('M-34-26L0 0L44-42', INK, 8),
  dot(0, 0, 9, RED),
];

export const balloon = (x, y, colour, toX, toY) => [
  line(`M${x} ${y + 44}L${toX} ${toY}`, CREAM, 2.5),
  oval(x, y, 38, 46, colour),
  oval(x - 14, y - 16, 7, 13, light(colour, 0.55)),
];

export const barrel = () =>
  inside(
    'M-48 0Q-68-62-48-124H48Q68-62 48 0Z',
    WOOD,
    line('M-22 0Q-32-62-22-124M0 0V-124M22 0Q32-62 22-124', dark(WOOD), 2),
    line('M-60-26H60M-60-98H60', GOLD, 9),
    fade(0.18, rect(26, -124, 40, 124, INK)),
  );

export const skull = (bone = CREAM, hollow = INK) => [
  both(line('M-42 14L42 52', bone, 9)),
  dot(0, -8, 31, bone),
  rect(-17, 8, 34, 24, bone, 6),
  both(dot(12, -5, 8, hollow)),
  shape('M0 6L5 15H-5Z', hollow),
];

export const note = (x, y, colour) =>
  tilt(
    x,
    y,
    -10,
    line('M10 0V-42L44-50V-8', colour, 6),
    dot(1, 0, 11, colour),
    dot(35, -8, 11, colour),
  );

export const heart = (colour) => shape('M0 44C-90-14-34-76 0-30C34-76 90-14 0 44Z', colour);

export const hayBale = () => [
  rect(-60, -64, 120, 64, GOLD, 12),
  line('M-30-62V-2M30-62V-2', WOOD, 4),
  line('M-16-44h24M-8-22h26M-52-30h12M40-40h12', BRASS, 3),
];

export const coins = (count) =>
  times(count, (i) => rect(-26 + (i % 2) * 5, -12 - i * 12, 52, 12, i % 2 ? BRASS : GOLD, 5));

/** A tabletop that fills the foot of the picture, for a close view of food or wares. */
export const table = (colour, stripe = light(colour, 0.25)) => [
  rect(-400, -40, 800, 120, colour),
  times(9, (i) => shape(`M${i * 100 - 424}-40h48L${i * 130 - 489} 80h-62Z`, stripe)),
  shadow(250, 12),
];

export const gift = (paper, ribbon) => [
  both(line('M0-116C20-170 80-136 0-116', ribbon, 10)),
  rect(-60, -96, 120, 96, dark(paper, 0.1)),
  rect(-68, -118, 136, 30, paper, 5),
  rect(-11, -118, 22, 118, ribbon),
];

export const snapshot = (...picture) => [
  rect(-90, -84, 180, 180, WHITE, 6),
  rect(-76, -70, 152, 126, AQUA),
  picture,
];

export const camera = () => [
  rect(-56, -216, 112, 50, INK, 14),
  rect(-124, -200, 40, 24, RED, 6),
  rect(-150, -184, 300, 184, INK, 26),
  rect(-150, -136, 300, 96, RED),
  dot(0, -90, 78, CREAM),
  dot(0, -90, 60, INK),
  dot(0, -90, 38, BLUE),
  dot(-14, -104, 12, WHITE),
  rect(92, -170, 38, 22, GLOW, 5),
];
