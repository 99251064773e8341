import {
  BARK,
  BRASS,
  BRIGHTS,
  CREAM,
  GOLD,
  INK,
  light,
  NAVY,
  ORANGE,
  RED,
  SKINS,
  STONE,
  WHITE,
} from './colours.js';
import { cog, skull } from './props.js';
import { at, both, cycle, dot, line, oval, rect, shape, times } from './svg.js';

const HAIR = [BARK, INK, ORANGE, BRASS];
const ARMS = { up: 'M12-22L27-58', down: 'M13-22L22 6', wide: 'M12-22L44-36' };

/** Someone from the waist up. The number picks their skin, hair and shirt. */
export function rider(who, arms = 'up', shirt = cycle(BRIGHTS, who)) {
  const skin = cycle(SKINS, who);
  return [
    both(line(ARMS[arms], skin, 7)),
    rect(-15, -30, 30, 38, shirt, 11),
    dot(0, -47, 14.5, cycle(HAIR, who)),
    oval(0, -42, 12, 12, skin),
    both(dot(4.5, -44, 1.6, INK)),
    shape('M-4.5-39a4.5 5 0 0 0 9 0Z', BARK),
  ];
}

export const legs = (colour = NAVY) => both(line('M7 4L10 42', colour, 11));
export const person = (who, arms = 'down', shirt) => at(0, -46, 1, legs(), rider(who, arms, shirt));
export const riders = (count, gap, first = 0, arms) =>
  times(count, (i) => at((i - (count - 1) / 2) * gap, 0, 1, rider(first + i, arms)));

export const tricorn = () => [
  shape('M-100 0Q-66-14-52-52Q0-96 52-52Q66-14 100 0Q0 22-100 0Z', INK),
  line('M-100 0Q0 22 100 0', GOLD, 6),
  at(0, -40, 0.55, skull()),
];

export const cutlass = () => [
  shape('M-8-24Q-16-120 22-190Q26-110 10-24Z', WHITE),
  line('M-22-24H24Q30 10 0 16V-22', GOLD, 9),
];

export const robot = (colour) => [
  line('M0-196V-222M-22-50V-8M22-50V-8M-46-112L-76-84L-64-56M46-112L78-128L84-162', STONE, 13),
  dot(0, -226, 11, RED),
  both(rect(8, -16, 42, 18, RED, 8)),
  rect(-48, -128, 96, 86, colour, 14),
  rect(-40, -198, 80, 64, light(colour, 0.2), 18),
  both(dot(18, -172, 13, CREAM), dot(18, -172, 6, INK)),
  line('M-14-150Q0-142 14-150', INK, 4),
  at(0, -85, 0.36, cog(GOLD)),
];
