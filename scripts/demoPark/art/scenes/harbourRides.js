import { horse } from '../animals.js';
import { archway } from '../buildings.js';
import {
  AQUA,
  BARK,
  BLUE,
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
  TEAL,
  WHITE,
} from '../colours.js';
import { person, rider, riders } from '../figures.js';
import { harbour } from '../lands.js';
import { firework, puffs, sparkle, surf } from '../nature.js';
import { awning, canopy, note, shadow, spokedWheel, table } from '../props.js';
import { at, beads, both, dot, fade, flip, glow, line, rect, shape, turn } from '../svg.js';
import { bigWheel, dodgem } from '../vehicles.js';

const { day, dusk, night } = harbour;

const galloper = (x, y, coat, mane) => [
  line(`M${x}-260V-10`, GOLD, 7),
  at(x, y, 0.88, horse(coat, mane), shape('M-28-30H16Q14 6-6 6T-28-30Z', TEAL)),
];

const engine = [
  puffs(130, -290, WHITE, -2.2),
  at(-300, -130, 1.3, riders(3, 50, 1)),
  line('M-400-220H-196M-206-220V-60', CREAM, 12),
  rect(-410, -130, 220, 84, RED, 8),
  rect(-170, -250, 130, 190, ORANGE, 8),
  rect(-146, -226, 82, 74, GLOW, 10),
  at(-105, -160, 1.1, rider(2, 'down', NAVY)),
  rect(-188, -268, 166, 22, NAVY, 10),
  shape('M112-180L98-264H162L148-180Z', NAVY),
  archway(30, -180, 50, 50, GOLD),
  rect(-44, -190, 240, 116, GOLD, 36),
  line('M0-186V-80M76-186V-80', ORANGE, 10),
  rect(150, -190, 52, 116, NAVY, 22),
  shape('M-400-76H210L256-6H190V-50H-400Z', NAVY),
  [
    [-330, 32],
    [-240, 32],
    [-104, 60],
    [26, 46],
    [134, 46],
  ].map(([x, r]) => spokedWheel(x, 10 - r, r, RED)),
  line('M-104-32H134', CREAM, 9),
  line('M-400 16H400', BARK, 10),
];

const swan = [
  at(-40, -128, 1.7, riders(2, 52, 0, 'wide')),
  shape('M186-310L250-280L184-268Z', ORANGE),
  line('M120-50C220-120 70-200 96-280C110-326 168-322 172-290', WHITE, 48),
  dot(166, -298, 7, INK),
  shape('M-230-190Q-160-110-60-124H110Q190-90 160-20L130 20H-120Q-220-40-230-190Z', WHITE),
  shape('M-160-100Q-40-70 80-96Q70-10-30-16Q-130-20-160-100Z', '#d5e6f5'),
];

const fountain = (x, height, colour) =>
  at(
    x,
    0,
    height / 100,
    line('M0 0V-100', colour, 5),
    both(line('M0 0Q0-100 14-90Q22-84 22-66M0 0Q8-66 22-54Q28-48 28-34', colour, 3.5)),
  );

const tuba = [
  line('M-12-50C-20-16 26-16 22-56V-84', GOLD, 9),
  shape('M16-80L2-106H44L28-80Z', GOLD),
];

export default {
  'grand-gallopers': dusk(
    shadow(290, 24),
    rect(-226, -270, 452, 270, dark(PLUM, 0.35)),
    rect(-56, -270, 112, 270, PLUM),
    galloper(-152, -130, WHITE, PINK),
    galloper(148, -140, WHITE, GOLD),
    galloper(-4, -92, CREAM, RED),
    both(line('M232-270V-10', CREAM, 12)),
    rect(-256, -16, 512, 40, RED, 10),
    beads('M-234 4H240', GLOW, 12, 36),
    at(0, -286, 1, canopy(262, 130, RED)),
  ),
  'larkspur-wheel': dusk(at(0, -240, 1.06, bigWheel(NAVY)), awning(150, 10, RED, 7)),
  'larkspur-wheel-2': night(
    at(0, -240, 1.06, glow(0, 0, 240, PINK), bigWheel(CREAM)),
    surf(10, NAVY),
  ),
  'bayside-railway': day(engine),
  'swan-pedalos': day(rect(-400, -60, 800, 140, '#2f9cc9'), swan, surf(4, '#2f9cc9')),
  'promenade-dodgems': night(
    rect(-400, -420, 800, 380, dark(PLUM)),
    both(fade(0.25, shape('M240-400L-160 0H120Z', PINK))),
    table(BLUE),
    at(-138, 20, 1.16, turn(-5, dodgem(RED, 1))),
    at(138, 20, 1.16, flip(turn(-5, dodgem(GOLD, 2)))),
    sparkle(0, -60, 56, WHITE),
    awning(450, -420, TEAL, 15),
    beads('M-390-372H400', GLOW, 14, 60),
  ),
  'lights-on-the-bay': night(
    firework(-130, -320, 130, PINK),
    firework(120, -340, 110, GOLD),
    firework(220, -200, 62, AQUA),
    fountain(0, 200, WHITE),
    both(fountain(116, 160, AQUA), fountain(214, 120, PINK)),
    surf(-14, NAVY),
  ),
  bandstand: day(
    shadow(270, 24),
    rect(-196, -250, 392, 230, dark(TEAL, 0.45)),
    [-124, 0, 124].map((x, i) =>
      at(
        x,
        -36,
        1.5,
        person(i, 'down', RED),
        i === 1 ? [dot(0, -38, 25, GOLD), dot(0, -38, 19, CREAM)] : tuba,
      ),
    ),
    both(line('M200-250V-30M66-250V-30', WHITE, 11)),
    rect(-230, -34, 460, 58, CREAM, 6),
    beads('M-200-6H210', TEAL, 20, 50),
    shape('M-246-244Q-180-270-150-310Q-100-380 0-386Q100-380 150-310Q180-270 246-244Z', TEAL),
    line('M-240-244H240M0-386V-420', GOLD, 14),
    note(-236, -340, NAVY),
    note(190, -350, RED),
  ),
};
