import { duck, hen, horse, lamb } from '../animals.js';
import {
  AQUA,
  BARK,
  CREAM,
  dark,
  GOLD,
  GREEN,
  ORANGE,
  RED,
  TAN,
  TEAL,
  WHITE,
  WOOD,
} from '../colours.js';
import { rider } from '../figures.js';
import { farm } from '../lands.js';
import { fern, puffs, surf } from '../nature.js';
import { hayBale, shadow } from '../props.js';
import { at, both, flip, line, oval, rect, shape, times } from '../svg.js';
import { car, columns, rails, train } from '../track.js';
import { tractor } from '../vehicles.js';

const { day, dusk } = farm;
const DIPS = 'M-420-40C-300-40-240-150-80-150C80-150 180-60 420-80';
const POND = '#4db4e0';

const carrot = (x) =>
  at(x, 52, 1, at(0, -8, 0.36, fern(dark(GREEN))), shape('M-12-10H12L0 28Z', ORANGE));

export default {
  'runaway-hen': day(
    columns(DIPS, CREAM, 80),
    rails(DIPS, RED),
    train(DIPS, { from: 1, cars: 3, scale: 2 }, (i) =>
      i < 2 ? car(GOLD, i * 2) : at(4, -16, 0.7, hen()),
    ),
    at(-150, 40, 1, hayBale()),
    at(190, 50, 0.8, hayBale()),
  ),
  'little-tractors': day(
    oval(0, 24, 380, 44, TAN),
    puffs(140, -320, WHITE, 0.8),
    at(-10, 14, 1.55, tractor(RED, 1)),
    [-220, -150, 170, 240].map(carrot),
  ),
  'hay-bale-hop': dusk(
    shadow(170),
    rect(-100, -340, 200, 354, TEAL),
    rect(56, -340, 44, 354, dark(TEAL, 0.15)),
    line('M-98-60H98M-98-130H98M-98-280H98', AQUA, 4),
    shape('M-112-336A112 100 0 0 1 112-336Z', RED),
    line('M0-330V10', CREAM, 14),
    times(3, (i) => at(i * 132 - 132, -130, 1.1, at(0, -66, 1.5, rider(i * 2)), hayBale())),
    both(line('M140-104v40M176-104v24', WHITE, 7)),
  ),
  'puddle-ducks': day(
    oval(0, 30, 440, 110, POND),
    at(-220, -40, 0.6, duck()),
    at(230, -50, 0.55, duck()),
    at(-70, -106, 2, rider(4)),
    at(-10, -14, 2, duck()),
    surf(24, POND),
  ),
  'clover-paddock': dusk(
    shadow(260, 24),
    at(-50, -126, 2.2, horse(WOOD, BARK, 'stand'), oval(-20, -8, 22, 15, CREAM)),
    at(176, 56, 1.1, flip(lamb())),
    at(-220, 56, 0.6, hen()),
  ),
};
