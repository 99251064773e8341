// The app darkens the lower half of these and writes over it, so each subject sits high.
import { fox, lamb } from '../animals.js';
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
  light,
  NAVY,
  ORANGE,
  PINK,
  PLUM,
  RED,
  TEAL,
  WHITE,
  WOOD,
} from '../colours.js';
import { rider, riders } from '../figures.js';
import { mug, plate, scone, teapot, whip } from '../food.js';
import { clockwork, cove, farm, harbour, peak, woods } from '../lands.js';
import { fern, firework, flower, sparkle, surf } from '../nature.js';
import { balloon, bunting, camera, cog, hayBale, heart, snapshot } from '../props.js';
import {
  at,
  beads,
  both,
  dashed,
  flip,
  glow,
  line,
  mix,
  oval,
  rect,
  shape,
  tilt,
  times,
} from '../svg.js';
import { bigWheel, galleon } from '../vehicles.js';

const pumpkin = [
  line('M0-80q0-30 20-38', GREEN, 16),
  both(oval(54, 0, 66, 86, mix(ORANGE, RED, 0.35))),
  oval(0, 0, 66, 90, ORANGE),
  both(shape('M18-10L44-48L66-10Z', GLOW), shape('M-1 24H22L32 38L44 22L74 14Q56 64-1 64Z', GLOW)),
];

const ticket = (colour) => [
  shape('M-160-84H160V-22a22 22 0 0 0 0 44V84H-160V22a22 22 0 0 0 0-44Z', colour),
  dashed('M84-76V84', CREAM, 5, '12 10'),
  at(-34, -12, 0.29, bigWheel(CREAM)),
];

const paperLantern = (x, y, colour) =>
  at(
    x,
    y,
    1,
    line('M0-50V-240', BRASS, 3),
    glow(0, 0, 110, colour),
    oval(0, 0, 56, 50, colour),
    oval(0, 0, 30, 50, light(colour, 0.5)),
    line('M-18-50H18M-18 50H18M0 50v26', BARK, 9),
  );

const counter = (colour) => [
  rect(-400, -150, 800, 230, colour),
  times(5, (i) => rect(i * 156 - 376, -110, 128, 160, dark(colour, 0.15), 10)),
  rect(-400, -176, 800, 34, CREAM),
];

export default {
  'news-winter-lanterns': woods.night(
    shape('M-400-20Q0-70 400-20V80H-400Z', '#bcd6ee'),
    paperLantern(-190, -330, PINK),
    paperLantern(180, -300, AQUA),
    at(0, -310, 1.5, paperLantern(0, 0, ORANGE)),
    beads('M-320-440Q-100-100 330-190M-280-200Q60-160 300-440', WHITE, 8, 70),
    at(-10, -20, 0.8, fox()),
  ),
  'news-spring-lambs': farm.day(
    bunting(-410, [PINK, CREAM, GOLD]),
    shape('M-400-70Q0-230 400-70V80H-400Z', '#86c455'),
    at(-120, -120, 1.8, lamb()),
    at(170, -110, 1.1, flip(lamb())),
    flower(-220, -30, PINK),
    flower(10, -60, WHITE),
    flower(210, -20, GOLD, ORANGE),
  ),
  'news-summer-nights': cove.night(
    firework(-170, -340, 120, GOLD),
    firework(30, -380, 84, PINK),
    firework(190, -290, 104, AQUA),
    at(0, -20, 0.75, galleon(WOOD, CREAM)),
    surf(-20, NAVY),
  ),
  'news-pumpkin-trail': woods.dusk(
    shape('M-400-110Q0-270 400-110V80H-400Z', '#2f5560'),
    both(at(150, 0, 0.9, fern(TEAL))),
    glow(0, -280, 260, ORANGE),
    at(-190, -200, 0.62, pumpkin),
    at(190, -200, 0.7, pumpkin),
    at(0, -260, 1.25, pumpkin),
  ),
  'news-cocoa-offer': clockwork.night(
    glow(0, -300, 250),
    counter(WOOD),
    both(at(250, -222, 0.6, cog(BRASS))),
    both(at(96, -174, 1.1, at(0, -130, 0.9, whip(CREAM)))),
    at(96, -174, 1.1, mug(TEAL, sparkle(0, -68, 40, WHITE))),
    at(-96, -174, 1.1, flip(mug(RED, at(0, -66, 0.7, heart(WHITE))))),
  ),
  'news-cream-tea': harbour.day(
    bunting(-420),
    counter(TEAL),
    at(-100, -170, 1.05, teapot(RED)),
    at(170, -172, 1, plate(100), at(0, -4, 1.2, scone())),
  ),
  'news-photo-pass': peak.dusk(
    tilt(-180, -310, -14, snapshot(at(0, 50, 1.7, rider(1)))),
    tilt(180, -310, 12, snapshot(at(0, 44, 1.2, riders(2, 54, 3)))),
    at(0, -170, 0.95, camera()),
    sparkle(0, -424, 34, WHITE),
  ),
  'news-little-ones': farm.dusk(
    [
      [-200, -340, RED],
      [-110, -390, TEAL],
      [110, -390, BLUE],
      [200, -330, PLUM],
    ].map(([x, y, colour]) => balloon(x, y, colour, x / 4, -150)),
    at(0, -150, 2.6, rider(3)),
    at(0, -20, 2.2, hayBale()),
  ),
  'news-book-ahead': harbour.dusk(
    tilt(-50, -330, -16, ticket(NAVY)),
    tilt(50, -270, 8, ticket(RED)),
    sparkle(220, -400, 30, WHITE),
    sparkle(-230, -200, 22, WHITE),
  ),
};
