import { BARK, CREAM, dark, GLOW, GOLD, GREEN, light, RED, WHITE } from './colours.js';
import {
  around,
  at,
  both,
  dot,
  glow,
  inside,
  line,
  oval,
  rect,
  shape,
  times,
  turn,
} from './svg.js';

export const cloud = (colour) => [
  rect(-80, -26, 160, 26, colour, 13),
  dot(-24, -34, 30, colour),
  dot(20, -28, 23, colour),
];

export const sparkle = (x, y, size, colour = GLOW) =>
  at(x, y, size / 10, shape('M0-10Q1-1 10 0Q1 1 0 10Q-1 1-10 0Q-1-1 0-10Z', colour));

export const pine = (colour) =>
  shape('M0-200L34-138H18L52-76H30L68-16H8V30H-8V-16H-68L-30-76H-52L-18-138H-34Z', colour);

export const tree = (leaves, trunk = BARK) => [
  rect(-8, -70, 16, 74, trunk),
  dot(-34, -92, 38, leaves),
  dot(34, -92, 38, dark(leaves, 0.1)),
  dot(0, -126, 48, leaves),
];

export const palm = (colour) => [
  line('M0 20Q-6-110 30-210', colour, 13),
  at(
    30,
    -210,
    1,
    both([-40, 0, 38].map((angle) => turn(angle, shape('M0 0Q56-52 112 10Q56-16 0 0', colour)))),
  ),
];

export const fern = (colour) =>
  [-62, -32, 0, 30, 60].map((angle) => turn(angle, shape('M0 0Q-22-56 0-104Q22-56 0 0', colour)));

export const flower = (x, y, colour, heart = GOLD) => [
  line(`M${x} ${y}v60`, dark(GREEN), 4),
  at(
    x,
    y,
    1,
    around(5, () => dot(0, -10, 8, colour)),
    dot(0, 0, 6, heart),
  ),
];

export const toadstoolCap = (colour) =>
  inside(
    'M-66-48C-62-126 62-126 66-48Q0-34-66-48Z',
    colour,
    dot(-32, -72, 11, CREAM),
    dot(8, -92, 12, CREAM),
    dot(38, -62, 9, CREAM),
    dot(0, -58, 6, CREAM),
  );

export const toadstool = () => [shape('M-16-56H16L24 0H-24Z', CREAM), toadstoolCap(RED)];

/** A band of water from a height to the foot of the picture. */
export const waves = (y, colour, shift = 0) =>
  shape(`M${-480 + shift} ${y}${'q40 26 80 0'.repeat(12)}V90H-480Z`, colour);

export const surf = (y, colour) => [
  waves(y - 7, light(colour, 0.8)),
  waves(y, colour),
  waves(y + 44, dark(colour, 0.18), 40),
];

const plume = (colour) =>
  shape(
    'M0 0C20-70 70-170 116-168C146-164 138-130 112-118C170-140 204-110 160-74C214-84 226-44 180-26C210-20 206 0 190 0Z',
    colour,
  );

export const splash = (colour) =>
  both(
    plume(WHITE),
    at(0, 0, 0.66, plume(light(colour, 0.55))),
    times(4, (i) => turn(32 + i * 15, oval(0, -226 - (i % 2) * 16, 7, 13, WHITE))),
  );

export const flame = (outer = RED) => {
  const tongue =
    'M0 0C-64 0-66-58-38-96C-34-78-26-72-20-70C-26-110-8-140 14-160C10-120 56-104 54-52C52-16 28 0 0 0Z';
  return [
    shape(tongue, outer),
    at(0, 0, 0.7, shape(tongue, GOLD)),
    at(0, 0, 0.36, shape(tongue, CREAM)),
  ];
};

export const puffs = (x, y, colour = WHITE, drift = -1) =>
  times(4, (i) => dot(x + drift * i * i * 11, y - i * 24, 13 + i * 7, colour));

export const firework = (x, y, radius, colour) =>
  at(
    x,
    y,
    radius / 100,
    glow(0, 0, 70, colour),
    around(14, (i) => [
      shape(`M0-16L5 ${i % 2 ? -62 : -80}h-10Z`, colour),
      dot(0, i % 2 ? -76 : -96, 6, CREAM),
    ]),
  );

export const crystals = (colour) =>
  [-28, 26, 0].map((angle) =>
    turn(
      angle,
      at(
        0,
        0,
        angle ? 0.75 : 1,
        shape('M-16 0V-80L0-106L16-80V0Z', colour),
        shape('M0 0V-106L16-80V0Z', light(colour)),
      ),
    ),
  );
