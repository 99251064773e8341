import {
  AQUA,
  BARK,
  CREAM,
  dark,
  GOLD,
  INK,
  NAVY,
  ORANGE,
  PINK,
  PLUM,
  RED,
  STONE,
  TAN,
  TEAL,
  WHITE,
} from '../colours.js';
import { legs, person, rider, riders } from '../figures.js';
import { peak } from '../lands.js';
import { crystals, flame, sparkle, waves } from '../nature.js';
import {
  around,
  at,
  both,
  cycle,
  dashed,
  dot,
  glow,
  inside,
  line,
  oval,
  rect,
  ring,
  shape,
  tilt,
  times,
  turn,
} from '../svg.js';
import { car, columns, headOn, rails, train, trestle } from '../track.js';

const { day, dusk, night } = peak;
const DROP = 'M-420-60C-300-160-220-320-90-320C60-320 80-30 220-30C310-40 340-190 420-190';
const LOOP =
  'M-420-120C-300-40-160-20-40-40C120-66 190-180 176-280C160-450-160-450-176-280C-190-180-120-66 40-40C160-20 300-40 420-120';
const MINE = 'M-420-100C-300-100-240-210-100-210C60-210 160-80 420-70';

const mineCart = (who) => [
  at(0, -42, 0.75, rider(who), shape('M-16-50a16 15 0 0 1 32 0Z', GOLD)),
  shape('M-30-46H30L24-12H-24Z', TEAL),
  line('M-30-45H30', AQUA, 5),
  both(dot(14, -11, 8, INK), dot(14, -11, 3, GOLD)),
];

const drill = [
  shape('M-70-170L-120-210V-110L-76-60H76L120-110V-210L70-170Z', RED),
  rect(-88, -210, 176, 210, GOLD, 50),
  dot(0, -112, 60, INK),
  dot(0, -112, 50, AQUA),
  at(0, -78, 0.9, riders(2, 40, 0, 'down')),
  inside(
    'M-96 0H96L0 200Z',
    '#dfe5f0',
    times(4, (i) => line(`M-100 ${50 + i * 42}l200-44`, STONE, 15)),
  ),
  rect(-104, -20, 208, 30, TEAL, 10),
];

const drummer = [
  person(1, 'up', GOLD),
  shape('M-26-42H26L18 2H-18Z', RED),
  oval(0, -42, 26, 7, CREAM),
];

export default {
  pyroclast: dusk(
    columns(DROP, INK, 100),
    rails(DROP, GOLD),
    train(DROP, { from: 4, cars: 3, scale: 1.55 }, (i) => car(RED, i + 1)),
  ),
  'pyroclast-2': day(turn(-5, headOn(RED, GOLD, 1, at(0, 52, 0.66, flame(ORANGE))))),
  ashwing: night(
    glow(0, -250, 230, PLUM),
    both(line('M172-290L250 30M100-70V30M320-70V30', STONE, 10)),
    rails(LOOP, AQUA),
    train(LOOP, { from: 7, cars: 3, scale: 1.5 }, (i) => at(0, 0, 0.8, car(GOLD, i * 2))),
    waves(26, RED),
    waves(50, ORANGE, 40),
  ),
  'ashwing-2': dusk(
    turn(
      9,
      both(
        times(4, (i) =>
          tilt(
            130,
            -110,
            40 + i * 18,
            oval(0, -90, 24, 110 - i * 12, cycle([RED, ORANGE, GOLD], i)),
          ),
        ),
      ),
      headOn(NAVY, AQUA, 3, sparkle(0, 0, 50, GOLD)),
    ),
  ),
  'cinder-run': day(
    trestle(MINE, BARK),
    rails(MINE, TAN),
    train(MINE, { from: 1, cars: 3, scale: 2.1 }, mineCart),
    at(200, 50, 0.9, crystals(GOLD)),
  ),
  eruption: day(
    both(
      dot(120, -90, 56, CREAM),
      dot(186, -56, 48, CREAM),
      dot(66, -130, 50, WHITE),
      dot(240, -30, 34, WHITE),
    ),
    rect(-34, -480, 68, 440, INK),
    dashed('M0-474V-60', GOLD, 38, '12 24'),
    both(line('M76-226v36M120-226v56', WHITE, 7)),
    rect(-180, -408, 360, 100, TEAL, 22),
    times(4, (i) =>
      at(i * 86 - 129, -316, 1.5, legs(), rider(i + 3, 'up', cycle([GOLD, PINK], i))),
    ),
    line('M-174-316H174', RED, 15),
    inside(
      'M-300 80Q-190 20-130-66H130Q190 20 300 80Z',
      '#4a2142',
      shape(
        'M-170-70H170V-36Q110-50 104-16a14 14 0 0 1-28 0q-16-40-40 0v30a15 15 0 0 1-30 0v-30q-26-36-56-6a15 15 0 0 1-30 0Q-110-50-170-36Z',
        ORANGE,
      ),
    ),
  ),
  'magma-swing': day(
    oval(0, 26, 250, 40, RED),
    oval(0, 26, 190, 24, GOLD),
    both(line('M-10-410L220 20', INK, 24)),
    tilt(
      0,
      -410,
      -22,
      line('M0-40V250', RED, 34),
      oval(0, 250, 170, 40, dark(TEAL)),
      times(5, (i) => at(i * 64 - 128, 290 - (i - 2) ** 2 * 6, 1.15, legs(), rider(i))),
      line('M-166 258Q0 322 166 258', GOLD, 15),
    ),
    dot(0, -410, 42, GOLD),
    dot(0, -410, 18, RED),
    line('M-190-200Q-150-120-90-96M-150-230Q-124-176-90-156', WHITE, 7),
  ),
  'core-sample': night(
    ['#4a2142', '#6d2c50', '#a23b48', RED, ORANGE].map((colour, i) =>
      shape(`M-400 ${i * 120 - 520}q200 70 400 20t400 20V80H-400Z`, colour),
    ),
    tilt(0, -190, -24, rect(-130, -420, 260, 480, '#27152e', 110), glow(0, 180, 130, GOLD), drill),
    at(-220, -50, 1.2, crystals(AQUA)),
    at(230, -250, 1, crystals(PINK)),
    sparkle(130, 0, 34),
    sparkle(20, 16, 24),
  ),
  'keepers-of-the-flame': night(
    glow(0, -230, 250, ORANGE),
    rect(-290, -10, 580, 50, '#6d2c50', 8),
    at(
      0,
      -230,
      1,
      around(10, () => at(0, -140, 0.46, flame())),
      ring(0, 0, 140, GOLD, 9),
    ),
    rect(-80, -70, 160, 64, '#96405e', 6),
    at(0, -72, 2.3, person(4, 'wide', TEAL), both(at(46, -82, 0.2, flame()))),
    both(at(200, -10, 1.5, drummer)),
  ),
};
