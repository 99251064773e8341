import {
  BLUE,
  CREAM,
  dark,
  GLOW,
  GOLD,
  GREEN,
  INK,
  NAVY,
  RED,
  TAN,
  WHITE,
  WOOD,
} from './colours.js';
import { canopy, shadow } from './props.js';
import {
  at,
  beads,
  both,
  cycle,
  dot,
  fade,
  glow,
  inside,
  line,
  oval,
  rect,
  shape,
  times,
} from './svg.js';

export const lighthouse = () => [
  inside(
    'M-56 0L-32-260H32L56 0Z',
    WHITE,
    times(3, (i) => rect(-60, -50 - i * 100, 120, 50, RED)),
    fade(0.14, rect(14, -260, 50, 260, INK)),
  ),
  glow(0, -290, 80),
  rect(-24, -314, 48, 50, GLOW),
  shape('M-36-312Q0-362 36-312ZM-46-270H46V-256H-46Z', NAVY),
];

export const archway = (x, y, width, height, colour) =>
  shape(
    `M${x - width / 2} ${y}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y}Z`,
    colour,
  );

/** A gabled house 380 wide. The eaves are at -210 and the ridge at -350. */
export const cottage = (wall, roof, ...details) => [
  shadow(240),
  inside(
    'M-190 14V-220L0-340L190-220V14Z',
    wall,
    times(8, (i) => line(`M-190 ${-20 - i * 40}H190`, dark(wall, 0.08), 3)),
    details,
    fade(0.16, line('M-200-196L0-322L200-196', INK, 30)),
  ),
  line('M-216-204L0-344L216-204', roof, 30),
];

export const barn = (...details) => [
  shadow(260),
  inside(
    'M-210 14V-200L-140-320L0-380L140-320L210-200V14Z',
    RED,
    times(11, (i) => line(`M${i * 40 - 200}-400V14`, dark(RED, 0.14), 3)),
    details,
  ),
  line('M-224-186L-144-322L0-384L144-322L224-186', CREAM, 18),
];

export const turret = (wall, roof) => [
  rect(-48, -230, 96, 244, wall),
  rect(24, -230, 24, 244, dark(wall, 0.1)),
  archway(0, -140, 34, 60, NAVY),
  archway(0, -40, 34, 60, NAVY),
  at(0, -236, 1, canopy(64, 100, roof)),
];

/** Curtains and boards that frame whatever is on the stage. */
export const proscenium = (velvet, ...act) => [
  rect(-400, -480, 800, 560, dark(velvet, 0.8)),
  fade(0.25, shape('M-50-480H50L250-10H-250Z', GLOW)),
  rect(-400, -30, 800, 110, WOOD),
  oval(0, 4, 250, 28, TAN),
  act,
  both(
    inside(
      'M400-480H150Q170-270 310-170Q270-70 280 40H400Z',
      velvet,
      line('M220-480Q230-290 330-170L320 40M300-480Q300-290 360-170V40', dark(velvet), 14),
    ),
    line('M308-170H400', GOLD, 16),
  ),
  times(7, (i) => [
    oval(i * 130 - 390, -480, 78, 60, GOLD),
    oval(i * 130 - 390, -486, 76, 56, dark(velvet, 0.12)),
  ]),
  beads('M-360 62H400', GLOW, 22, 80),
];

export const caveMouth = (rock) => [
  shape(
    'M-400-480H400V80H330L340-110L290-200L280-320L240-280L200-400L160-350L110-440L60-400L0-450L-70-410L-110-440L-170-340L-200-400L-260-270L-290-310L-340-120L-320 80H-400Z',
    rock,
  ),
];

const roundel = (colour, ...symbol) => [dot(0, 0, 100, WHITE), dot(0, 0, 90, colour), symbol];

export const toiletSign = (colour) =>
  roundel(
    colour,
    both(dot(38, -44, 13, WHITE)),
    shape('M-56-26H-20V18H-26V58H-50V18H-56ZM27-26H49L64 28H49V58H27V28H12Z', WHITE),
    line('M0-58V58', WHITE, 4),
  );

// White on green is the first aid sign; a red cross is a protected emblem.
export const firstAidSign = () =>
  roundel(GREEN, rect(-20, -58, 40, 116, WHITE, 5), rect(-58, -20, 116, 40, WHITE, 5));

export const helpSign = () =>
  roundel(BLUE, dot(0, -46, 16, WHITE), shape('M-26-18H15V42H28V58H-28V42H-15V-2H-26Z', WHITE));

export const lockerBank = (colours, frame) => [
  shadow(260),
  rect(-222, -350, 444, 364, frame, 14),
  times(12, (i) =>
    at(
      (i % 4) * 106 - 207,
      Math.floor(i / 4) * 112 - 335,
      1,
      rect(0, 0, 96, 102, cycle(colours, i), 7),
      line('M20 20H76M20 33H76', dark(cycle(colours, i)), 5),
      dot(74, 68, 9, CREAM),
    ),
  ),
];
