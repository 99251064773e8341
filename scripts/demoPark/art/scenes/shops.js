import { duck, lamb } from '../animals.js';
import { archway, barn, lighthouse } from '../buildings.js';
import {
  AQUA,
  BLUE,
  BRASS,
  CREAM,
  dark,
  GOLD,
  INK,
  light,
  LIME,
  NAVY,
  ORANGE,
  PINK,
  PLUM,
  RED,
  STONE,
  TAN,
  TEAL,
  WHITE,
  WOOD,
} from '../colours.js';
import { riders, robot, tricorn } from '../figures.js';
import { lollipop, sweetJar } from '../food.js';
import { clockwork, cove, farm, harbour, peak, woods } from '../lands.js';
import { crystals, flame, sparkle } from '../nature.js';
import {
  awning,
  balloon,
  camera,
  clock,
  cog,
  coins,
  gift,
  hayBale,
  heart,
  shadow,
  snapshot,
} from '../props.js';
import {
  around,
  at,
  beads,
  both,
  dot,
  glow,
  inside,
  line,
  mix,
  oval,
  rect,
  ring,
  shape,
  tilt,
} from '../svg.js';

const shopWindow = (wall, stripes, ...wares) => [
  rect(-296, -430, 592, 460, dark(wall, 0.3)),
  rect(-274, -430, 548, 430, wall),
  dot(0, -180, 200, light(wall, 0.16)),
  rect(-316, 0, 632, 80, dark(stripes, 0.2)),
  rect(-326, -10, 652, 26, CREAM, 8),
  wares,
  awning(336, -416, stripes),
];

const chest = [
  archway(0, -110, 300, 190, dark(WOOD)),
  archway(0, -110, 256, 168, dark(RED, 0.45)),
  shape('M-146-120Q0-290 146-120Z', GOLD),
  beads('M-90-146Q0-230 96-140M-30-146H50', BRASS, 20, 46),
  rect(-160, -130, 320, 134, WOOD, 10),
  line('M-156-126H156M-110-126V0M110-126V0', BRASS, 16),
  rect(-24, -126, 48, 60, GOLD, 10),
  dot(0, -96, 9, INK),
];

const lavaLamp = [
  glow(0, -190, 150, PINK),
  inside(
    'M-30-300H30L62-110H-62Z',
    PLUM,
    dot(-6, -250, 18, ORANGE),
    oval(12, -190, 25, 32, GOLD),
    oval(-10, -112, 56, 30, ORANGE),
  ),
  shape('M-20-340H20L30-300H-30ZM-62-110H62L28-50L60 0H-60L-28-50Z', light(STONE)),
];

const teddy = [
  both(dot(48, -222, 24, TAN), dot(48, -222, 12, WOOD), line('M50-110L88-72', TAN, 38)),
  oval(0, -70, 66, 70, TAN),
  oval(0, -60, 38, 42, CREAM),
  dot(0, -174, 60, TAN),
  oval(0, -156, 26, 20, CREAM),
  oval(0, -164, 10, 7, INK),
  both(
    dot(24, -188, 6, INK),
    dot(58, -26, 30, TAN),
    dot(58, -26, 16, WOOD),
    shape('M0-118L40-136V-98Z', RED),
  ),
];

const wing = [
  shape('M0-150C30-340 220-370 200-240Q180-160 0-150Z', PINK),
  shape('M0-150Q170-170 160-80C130-10 30-50 0-150Z', AQUA),
  dot(140, -256, 28, CREAM),
  dot(104, -100, 18, CREAM),
];

export default {
  'larkspur-emporium': harbour.day(
    shopWindow(
      NAVY,
      ORANGE,
      balloon(-180, -300, RED, -160, -110),
      balloon(180, -290, GOLD, 170, -130),
      at(0, -6, 1.25, teddy),
      at(-180, -8, 0.95, gift(TEAL, GOLD)),
      ring(184, -130, 34, CREAM, 8),
      shape('M124-130H244L254-8H114Z', PINK),
      at(184, -68, 0.6, heart(WHITE)),
    ),
  ),
  'rock-and-humbug': harbour.dusk(
    shopWindow(
      light(TEAL, 0.15),
      PINK,
      tilt(-20, -10, -5, at(0, 0, 1.22, lollipop(RED))),
      tilt(10, -10, 20, at(0, 0, 0.85, lollipop(ORANGE))),
      at(-180, -8, 1.1, sweetJar([PINK, PLUM])),
      at(186, -8, 0.9, sweetJar([GOLD, RED, LIME, BLUE])),
    ),
  ),
  'picture-postcard': harbour.day(
    shopWindow(
      GOLD,
      BLUE,
      tilt(-130, -270, -12, snapshot(at(0, 54, 0.34, lighthouse()))),
      tilt(130, -270, 10, snapshot(at(0, 44, 1.2, riders(2, 54, 1)))),
      at(0, -8, 1.05, camera()),
    ),
  ),
  'loot-and-plunder': cove.day(
    shadow(250, 26),
    at(0, 20, 1.15, chest),
    at(0, -310, 1.2, tricorn()),
    at(-226, 44, 1.2, coins(5)),
    at(226, 50, 1.2, coins(3)),
    sparkle(70, -190, 26, WHITE),
  ),
  'summit-supplies': peak.day(
    shopWindow(
      dark(PLUM, 0.5),
      RED,
      shape('M-130-330Q-80-296-30-330L60-280L30-216L0-232V-70H-160V-232L-190-216L-220-280Z', CREAM),
      at(-80, -130, 0.8, flame()),
      at(150, -8, 1.02, lavaLamp),
      at(-190, -6, 0.8, crystals(AQUA)),
      at(30, -6, 0.7, crystals(PINK)),
    ),
  ),
  'tinkerers-bench': clockwork.dusk(
    shopWindow(
      dark(TEAL, 0.4),
      BRASS,
      at(-180, -270, 0.66, clock()),
      at(-180, -66, 0.7, cog(ORANGE)),
      at(196, -54, 0.55, cog(GOLD)),
      line('M60-130H150', GOLD, 14),
      ring(168, -154, 20, GOLD, 11),
      ring(168, -110, 20, GOLD, 11),
      at(0, -8, 1.55, robot(mix(ORANGE, RED, 0.4))),
    ),
  ),
  'wand-and-willow': woods.night(
    glow(0, -220, 280, PINK),
    both(at(0, 20, 1.15, wing)),
    line('M0 30V-290', TAN, 18),
    at(
      0,
      -330,
      1,
      glow(0, 0, 120),
      around(5, () => shape('M-26-16L0-76L26-16L0 10Z', GOLD)),
    ),
    sparkle(-110, -410, 22),
    sparkle(200, -20, 22),
    sparkle(-210, -30, 16),
  ),
  'toy-barn': farm.day(
    at(0, 0, 1.15, barn(archway(0, 14, 300, 300, dark(RED, 0.6)))),
    at(-10, -56, 1.35, lamb()),
    at(0, 14, 1.15, both(at(60, 0, 1, hayBale()))),
    balloon(-206, -250, GOLD, -190, -40),
    balloon(214, -270, AQUA, 200, -60),
    at(-190, 50, 0.55, duck()),
    at(186, 56, 0.55, teddy),
  ),
};
