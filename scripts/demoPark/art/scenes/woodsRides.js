import { dragonHead, fox, hedgehog, owl } from '../animals.js';
import { archway } from '../buildings.js';
import {
  BARK,
  CREAM,
  dark,
  GLOW,
  GOLD,
  GREEN,
  LIME,
  ORANGE,
  PINK,
  RED,
  TAN,
  WOOD,
} from '../colours.js';
import { person, rider, riders } from '../figures.js';
import { woods } from '../lands.js';
import { sparkle, surf, toadstoolCap, waves } from '../nature.js';
import { bunting, lantern } from '../props.js';
import {
  at,
  both,
  dashed,
  dot,
  flip,
  glow,
  inside,
  line,
  oval,
  rect,
  shape,
  tilt,
  times,
  turn,
} from '../svg.js';
import { car, headOn, rails, train, trestle } from '../track.js';

const { day, dusk, night } = woods;
const WYRM = 'M-420-60C-300-60-260-270-110-270C30-270 100-110 220-110C310-110 350-200 420-200';

const fireflies = times(14, (i) => {
  const [x, y] = [i * 42 - 280, -440 + ((i * i * 67) % 250)];
  return [glow(x, y, 17), dot(x, y, 5, GLOW)];
});

const twirler = (colour, who) => [
  line('M0-40V-170', CREAM, 12),
  at(0, -56, 0.9, riders(2, 56, who, 'down')),
  at(0, -78, 1.3, toadstoolCap(colour)),
  shape('M-66-60H66Q66 4 0 4T-66-60Z', CREAM),
  line('M-64-56H64', colour, 10),
];

export default {
  'timber-wyrm': day(
    trestle(WYRM, WOOD),
    rails(WYRM, TAN),
    train(WYRM, { from: 2, cars: 4, scale: 1.55 }, (i) =>
      i < 3 ? car(RED, i + 1) : at(-6, -40, 0.58, turn(-24, dragonHead(RED))),
    ),
  ),
  'timber-wyrm-2': dusk(turn(6, headOn(WOOD, TAN, 2, at(-20, 14, 0.72, dragonHead(LIME))))),
  'lantern-path': night(
    fireflies,
    oval(240, -20, 190, 64, dark(GREEN, 0.35)),
    at(170, -66, 1.05, fox()),
    waves(-40, '#1a4466', 40),
    line('M-190-90Q-220-350-60-350V-320', TAN, 9),
    at(-60, -266, 2.2, lantern(BARK)),
    at(-70, -84, 1.5, riders(2, 56, 0, 'down')),
    inside(
      'M-220-100Q-70-66 80-100Q70 40-70 40T-220-100Z',
      TAN,
      line('M-180-70q30 30 10 60M-120-60q-24 30 8 70M-56-60q30 30 0 70M20-66q-26 26-6 56', WOOD, 6),
    ),
    surf(14, '#235a7a'),
  ),
  'toadstool-twirl': dusk(
    oval(0, 10, 300, 44, LIME),
    at(-186, -10, 1.05, turn(-10, twirler(GOLD, 2))),
    at(186, -10, 1.05, turn(10, twirler(PINK, 4))),
    at(0, 10, 1.85, twirler(RED, 0)),
    at(-150, 62, 0.7, hedgehog()),
  ),
  'owl-flight': night(
    glow(0, -270, 240, CREAM),
    line('M-400-400Q0-450 400-420', WOOD, 14),
    line('M0-424V-340', WOOD, 10),
    tilt(
      0,
      -260,
      -6,
      both(line('M30 70L80 200', GOLD, 6)),
      at(0, 0, 1.05, owl()),
      at(0, 196, 1.2, riders(2, 56, 2, 'wide')),
      shape('M-104 190H104Q90 246 0 246T-104 190Z', ORANGE),
    ),
  ),
  'hollow-oak': day(
    [
      [-170, -340, 100],
      [170, -340, 100],
      [-70, -400, 100],
      [80, -400, 100],
      [0, -320, 110],
    ].map(([x, y, r], i) => dot(x, y, r, i < 2 ? dark(GREEN, 0.15) : GREEN)),
    shape(
      'M-150 24Q-70-20-80-230L-170-330L-130-340L-30-280L0-370L40-280L140-340L170-320L80-230Q70-20 150 24Z',
      WOOD,
    ),
    archway(0, 24, 84, 130, BARK),
    archway(0, -180, 64, 84, GLOW),
    line('M-400-230Q-240-150-110-216', CREAM, 5),
    dashed('M-400-184Q-240-104-110-172', TAN, 16, '18 6'),
    at(-190, -156, 0.9, person(3, 'wide')),
    at(0, -182, 1, rider(1)),
    rect(-120, -182, 240, 18, TAN, 6),
    line('M110-170C220-170 150 10 280 10', RED, 34),
    line('M110-178C230-178 160 0 280 0', GOLD, 10),
    at(0, 22, 0.9, person(2, 'up')),
  ),
  'tales-from-the-glade': dusk(
    bunting(-410, [GOLD, CREAM, PINK]),
    glow(0, -180, 230),
    at(-96, -90, 1.35, fox()),
    at(120, -290, 0.6, owl()),
    at(130, -96, 0.95, flip(hedgehog())),
    shape('M-250-80L0-50L250-80L262 10L0 44L-262 10Z', RED),
    both(
      shape('M0-60Q110-130 232-96L246-4Q110-30 0 30Z', CREAM),
      line('M40-48Q120-84 200-70M40-20Q120-54 204-42', TAN, 5),
    ),
    line('M0-60V30', TAN, 4),
    sparkle(30, -200, 26),
    sparkle(-210, -290, 20),
  ),
};
