import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { createNoise2D } from 'simplex-noise';
import { step, times, TURN } from './curves.js';
import { smoothPolygon } from './shapes.js';

/** Every random choice comes from here, so that one seed always draws the same map. */
export function createChance(seed) {
  const generator = xoroshiro128plus(seed);
  const random = () => uniformFloat64(generator);
  const noise = createNoise2D(random);
  const between = (low, high) => low + random() * (high - low);

  return {
    between,
    odds: (probability) => random() < probability,
    pick: (choices) => choices[Math.floor(random() * choices.length)],

    /** From -1 to 1, changing smoothly over about `metres`. */
    drift: ([x, y], metres) => noise(x / metres, y / metres),

    /** An uneven round shape, such as a pond or a copse. */
    blob: (centre, radius, unevenness = 0.22) =>
      smoothPolygon(
        times(8, (index) =>
          step(centre, (index * TURN) / 8, radius * between(1 - unevenness, 1 + unevenness)),
        ),
        Math.sqrt(radius),
      ),
  };
}
