import { proscenium } from '../buildings.js';
import {
  AQUA,
  BLUE,
  BRASS,
  CREAM,
  dark,
  GLOW,
  GOLD,
  INK,
  NAVY,
  ORANGE,
  PINK,
  PLUM,
  RED,
  SKINS,
  TEAL,
  WHITE,
  WOOD,
} from '../colours.js';
import { legs, rider, riders, robot } from '../figures.js';
import { clockwork } from '../lands.js';
import { canopy, clock, cog, note, shadow, spokedWheel } from '../props.js';
import {
  around,
  at,
  beads,
  both,
  dot,
  fade,
  flip,
  glow,
  line,
  mix,
  rect,
  shape,
  tilt,
  turn,
} from '../svg.js';
import { columns, headOn, rails, train } from '../track.js';
import { airship } from '../vehicles.js';

const { day, dusk, night } = clockwork;
const SPRING = 'M-420-30C-260-30-240-300-70-320C80-336 120-120 240-120C320-120 360-200 420-220';

const planet = (x, y, radius, colour) => [
  line(`M0 ${-40 - radius}H${x}V${y}`, BRASS, 8),
  dot(x, y, radius, dark(colour, 0.2)),
  dot(x - radius * 0.12, y - radius * 0.12, radius * 0.83, colour),
];

const hoop = (angle, rx, ry, colour) =>
  turn(
    angle,
    line(`M${-rx} 0a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`, colour, 18),
  );

const ballerina = [
  line('M4-46V0M-4-44L-24-26L0-18', SKINS[0], 7),
  at(0, -52, 1, rider(0, 'up', PINK)),
  shape('M-42-44Q0-72 42-44Q0-30-42-44Z', WHITE),
  rect(-34, 0, 68, 18, BRASS, 4),
];

export default {
  mainspring: day(
    at(20, -140, 1.6, cog(BRASS)),
    at(-140, -60, 0.8, cog(GOLD)),
    columns(SPRING, INK, 120),
    rails(SPRING, RED),
    train(SPRING, { from: 3, cars: 3, scale: 1.5 }, (i) => [
      at(0, -32, 0.62, riders(2, 38, i * 2)),
      shape('M-29-38H29Q29-6 0-6T-29-38Z', NAVY),
      at(0, -22, 0.15, cog(GOLD)),
    ]),
  ),
  'mainspring-2': dusk(turn(-9, headOn(TEAL, RED, 0, at(0, 0, 0.62, cog(GOLD))))),
  'time-engine': night(
    at(
      0,
      -230,
      1,
      around(12, (i) => fade(0.3, shape('M0 0L-70-480H70Z', i % 2 ? AQUA : PLUM))),
    ),
    at(-180, -330, 0.95, cog(TEAL)),
    at(190, -140, 1.05, cog(ORANGE)),
    at(0, -250, 1.75, clock()),
    at(0, -64, 1.4, riders(3, 52, 2)),
    shape('M-150-90Q0-40 150-90Q150 20 80 20H-80Q-150 20-150-90Z', RED),
    both(spokedWheel(90, 14, 38, GOLD)),
  ),
  'time-engine-2': night(
    rect(-400, -480, 800, 560, INK),
    [PLUM, BLUE, TEAL, AQUA, CREAM].map((colour, i) => dot(i * 14, -200, 420 - i * 72, colour)),
    at(-220, -360, 0.6, turn(-30, clock())),
    at(230, -50, 0.5, turn(40, clock())),
    at(220, -370, 0.6, cog(GOLD)),
    tilt(
      0,
      -130,
      -14,
      at(0, -40, 1.7, riders(2, 58, 1)),
      shape('M-140-66Q0-20 140-66Q140 60 70 60H-70Q-140 60-140-66Z', RED),
      at(0, 8, 0.4, clock()),
    ),
  ),
  aeronauts: dusk(
    shape('M-40 20L-16-400H16L40 20Z', NAVY),
    beads('M0-350V10', GLOW, 10, 36),
    line('M-100-390L-176-290M100-390L180-310M0-390L-6-200', INK, 4),
    at(0, -396, 0.7, canopy(190, 70, TEAL)),
    tilt(-176, -270, 14, airship(RED, 2)),
    tilt(180, -290, -14, airship(TEAL, 1)),
    at(0, -170, 1.4, airship(mix(ORANGE, WOOD, 0.3), 3)),
  ),
  orrery: night(
    at(0, -250, 1, fade(0.5, hoop(-10, 250, 90, TEAL))),
    line('M0-250V0', BRASS, 20),
    planet(-210, -230, 46, BLUE),
    planet(-120, -150, 26, RED),
    planet(190, -250, 54, PINK),
    planet(106, -130, 20, AQUA),
    at(190, -250, 0.6, hoop(-18, 140, 26, CREAM)),
    at(
      0,
      -300,
      1,
      glow(0, 0, 160, GOLD),
      around(14, () => shape('M-17-68L0-112L17-68Z', ORANGE)),
      dot(0, 0, 76, GOLD),
      dot(-10, -10, 52, GLOW),
    ),
    shape('M-130 26L-90-36H90L130 26Z', WOOD),
    beads('M-80-4H90', GOLD, 14, 32),
  ),
  gyroscope: day(
    shadow(220, 24),
    shape('M-150 26L-50-50H50L150 26Z', INK),
    at(
      0,
      -230,
      1,
      hoop(0, 200, 200, NAVY),
      hoop(36, 182, 124, RED),
      hoop(-50, 166, 96, GOLD),
      turn(140, rect(-44, -100, 88, 140, TEAL, 26), at(0, 10, 1.6, legs(), rider(1))),
      both(dot(200, 0, 22, BRASS)),
    ),
  ),
  'automaton-theatre': proscenium(
    RED,
    at(0, -270, 1.5, fade(0.3, cog(BRASS))),
    at(-170, 0, 0.85, robot(TEAL)),
    at(170, 0, 0.85, flip(robot(BRASS))),
    at(0, -36, 2.7, ballerina),
    note(-150, -280, GOLD),
    note(110, -310, AQUA),
  ),
};
