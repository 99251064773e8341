import { archway, barn, cottage, toiletSign } from '../buildings.js';
import {
  AQUA,
  BRASS,
  CREAM,
  dark,
  GOLD,
  GREEN,
  INK,
  NAVY,
  RED,
  STONE,
  TEAL,
  WHITE,
  WOOD,
} from '../colours.js';
import { clockwork, cove, farm, harbour, peak, woods } from '../lands.js';
import { crystals, toadstoolCap } from '../nature.js';
import { barrel, flag, hayBale, shadow, spokedWheel } from '../props.js';
import { around, at, beads, both, dot, line, mix, rect, ring, shape, times } from '../svg.js';

const doors = (colour) => both(archway(84, 14, 84, 124, colour), dot(62, -40, 5, GOLD));
const toilets = (colour) => [doors(colour), at(0, -204, 0.92, toiletSign(colour))];

const beachHut = (colour) =>
  cottage(
    WHITE,
    dark(colour),
    times(5, (i) => rect(i * 84 - 190, -350, 42, 364, colour)),
    archway(0, 14, 130, 170, dark(colour)),
  );

export default {
  'harbour-gate-toilets': harbour.day(
    at(-180, 6, 0.55, beachHut(RED)),
    at(180, 6, 0.55, beachHut(GOLD)),
    at(0, 16, 0.8, beachHut(AQUA)),
    at(0, -250, 1.1, toiletSign(NAVY)),
  ),
  'smugglers-cove-toilets': cove.dusk(
    at(0, 0, 1.1, cottage(WOOD, INK, toilets(TEAL))),
    flag(0, -390, RED),
    at(-236, 40, 0.9, barrel()),
    at(
      214,
      -110,
      1,
      ring(0, 0, 34, WHITE, 20),
      around(4, () => rect(-10, -44, 20, 20, RED)),
    ),
  ),
  'ember-peak-toilets': peak.day(
    at(0, 0, 1.1, cottage(STONE, INK, toilets(RED))),
    at(-226, 36, 1.1, crystals(GOLD)),
    at(230, 36, 0.8, crystals(AQUA)),
  ),
  'clockwork-quarter-toilets': clockwork.day(
    shadow(230),
    rect(-170, -130, 340, 144, mix(RED, WOOD, 0.6)),
    doors(NAVY),
    line('M150-290H220V10', BRASS, 22),
    spokedWheel(220, -120, 34, RED, RED),
    rect(-160, -366, 320, 226, BRASS, 26),
    beads('M-134-340V-150M134-340V-150', WOOD, 11, 34),
    shape('M-184-360L0-440L184-360Z', TEAL),
    rect(-190, -146, 380, 20, TEAL, 6),
    at(0, -252, 0.95, toiletSign(NAVY)),
  ),
  'whispering-woods-toilets': woods.day(
    shadow(220),
    shape('M-160-200H160L184 14H-184Z', CREAM),
    doors(WOOD),
    at(0, -40, 3.6, toadstoolCap(RED)),
    at(0, -220, 0.95, toiletSign(dark(GREEN))),
  ),
  'buttercup-farm-toilets': farm.day(
    at(0, 0, 1.05, barn(doors(CREAM), at(0, -230, 1, toiletSign(dark(GREEN))))),
    at(236, 40, 0.8, hayBale()),
  ),
};
