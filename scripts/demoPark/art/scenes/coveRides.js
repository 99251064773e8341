import { tentacle } from '../animals.js';
import { caveMouth } from '../buildings.js';
import {
  AQUA,
  BARK,
  CREAM,
  dark,
  GLOW,
  GOLD,
  GREEN,
  INK,
  light,
  NAVY,
  PLUM,
  RED,
  TEAL,
  WHITE,
  WOOD,
} from '../colours.js';
import { cutlass, person, riders, tricorn } from '../figures.js';
import { cove } from '../lands.js';
import { fern, sparkle, splash, surf, waves } from '../nature.js';
import { barrel, bunting, cog, lantern, skull } from '../props.js';
import {
  at,
  beads,
  both,
  dot,
  flip,
  glow,
  line,
  oval,
  rect,
  shape,
  tilt,
  times,
  turn,
} from '../svg.js';
import { columns, hangingSeat, rails, train } from '../track.js';
import { galleon, logBoat } from '../vehicles.js';

const { day, dusk, night } = cove;
const SEA = '#16a0ae';
const DIVE = 'M-420-250C-300-440-140-440-20-370C100-300 200-220 420-380';

const kraken = [
  shape('M-130 30C-190-220 190-220 130 30Z', PLUM),
  both(dot(54, -66, 30, GLOW), oval(50, -62, 9, 19, INK), line('M20-88L86-112', dark(PLUM), 14)),
];

const raft = [
  at(0, -66, 1.7, riders(4, 46, 0)),
  rect(-166, -74, 332, 60, RED, 20),
  rect(-200, -36, 400, 70, GOLD, 35),
  line('M-170-16Q-114 22-58-16Q0 22 58-16Q114 22 170-16', WOOD, 5),
];

const keg = (who) => [at(0, -122, 0.8, riders(2, 54, who)), barrel()];

const pirate = (who, coat) => [
  tilt(44, -84, 24, at(0, 0, 0.4, cutlass())),
  person(who, 'wide', coat),
  at(0, -98, 0.27, tricorn()),
];

export default {
  'krakens-wake': dusk(
    rect(-400, -60, 800, 140, '#2a8794'),
    columns(DIVE, dark(TEAL, 0.5), 290),
    rails(DIVE, TEAL),
    at(-220, 40, 0.95, tentacle(PLUM)),
    at(230, 50, 0.85, flip(tentacle(PLUM))),
    train(DIVE, { from: 3, cars: 4, scale: 1.2 }, (i) => hangingSeat(GOLD, i)),
    kraken,
    surf(10, dark(SEA)),
  ),
  'krakens-wake-2': night(
    at(-250, 60, 1.45, tentacle(PLUM)),
    at(250, 60, 1.45, flip(tentacle(PLUM))),
    rails('M-420-450C-100-410 100-410 420-450', TEAL),
    times(3, (i) => at(i * 140 - 140, -424, 2.5, hangingSeat(GOLD, i + 1))),
    surf(0, SEA),
  ),
  'contraband-falls': day(
    shape('M-400-400L-250-440L-130-390L-90-250L60-60V40H-400Z', '#3d6670'),
    at(-190, -400, 0.6, fern(GREEN)),
    line('M-400-330H-270Q-200-330-150-270L120 10', WOOD, 92),
    line('M-400-346H-270Q-194-346-140-282L130 0', AQUA, 62),
    line('M-330-350h60M-200-326l50 44', WHITE, 7),
    at(130, 10, 1.15, splash(SEA)),
    tilt(-10, -140, 40, at(0, 0, 1.25, logBoat(0))),
    at(120, 30, 0.6, splash(SEA)),
    surf(6, SEA),
  ),
  'contraband-falls-2': dusk(
    at(0, 0, 1.7, splash(SEA)),
    tilt(0, -40, -6, at(0, 0, 1.7, logBoat(2))),
    surf(-24, SEA),
  ),
  'riptide-rapids': day(
    both(
      shape('M400-420L250-390L130-410L110-100H400Z', '#4d7480'),
      shape('M400-300L290-250L230-60H400Z', '#34555f'),
      at(250, -390, 0.7, fern(GREEN)),
    ),
    rect(-130, -396, 260, 330, AQUA),
    line('M-100-390v120M-40-350v110M30-390v90M96-360v130', WHITE, 10),
    waves(-90, light(SEA, 0.3)),
    at(0, -10, 1.45, splash(SEA)),
    tilt(0, -56, -10, at(0, 0, 1.1, raft)),
    surf(-10, SEA),
  ),
  'black-petrel': dusk(
    both(line('M0-430L240 30', BARK, 20)),
    tilt(
      0,
      -430,
      -16,
      line('M-140 300L0 0L140 300', GOLD, 9),
      at(-50, 372, 0.98, at(4, -62, 0.95, riders(4, 52)), galleon(dark(RED, 0.3), INK)),
    ),
    at(0, -430, 0.36, cog(GOLD)),
  ),
  'caves-of-captain-marrow': night(
    rect(-400, -480, 800, 560, '#0f4361'),
    glow(0, -200, 300, AQUA),
    at(0, -250, 2.3, skull(light(AQUA, 0.7), NAVY)),
    at(0, -306, 1.35, tricorn()),
    caveMouth('#081c30'),
    both(
      shape('M60-20Q170-170 290-20Z', GOLD),
      sparkle(190, -110, 20),
      at(220, -220, 1.2, lantern(INK)),
    ),
    at(0, -40, 1.25, riders(3, 52, 1, 'down')),
    shape('M-170-64Q0-22 170-64Q150 30 0 30T-170-64Z', WOOD),
    surf(10, TEAL),
  ),
  'barrel-roll': day(
    bunting(-400, [RED, CREAM, INK]),
    oval(0, 14, 300, 50, RED),
    oval(0, 4, 300, 44, CREAM),
    both(at(186, -10, 1.2, turn(12, keg(2)))),
    at(0, 30, 2, turn(-5, keg(0), at(0, -68, 0.5, skull()))),
    line('M-160-110Q-190-60-110-44M160-150Q196-110 140-84', WHITE, 7),
  ),
  'mutiny-at-high-tide': day(
    line('M0-60V-480', BARK, 18),
    shape('M-200-420H200Q240-300 200-170Q0-210-200-170Q-160-300-200-420Z', dark(RED, 0.2)),
    line('M-220-420H220', BARK, 12),
    at(-140, -60, 2.2, pirate(0, GOLD)),
    at(140, -60, 2.2, flip(pirate(1, CREAM))),
    shape('M-340-100L-280-66H280L340-100L290 60H-290Z', WOOD),
    line('M-280-58H280', GOLD, 10),
    beads('M-210-20H220', INK, 30, 84),
    surf(24, SEA),
  ),
};
