import { distanceM } from '../geo.js';
import { walkingMinutes } from '../router.js';

// Paths wind, so a walk is about this much longer than the straight line.
const DETOUR = 1.3;

/**
 * Walks between a park's places. One search from a place serves every walk to or from it and is
 * kept, so ask `from` the place that will be asked about again.
 */
export function createWalks(places, router) {
  const indexOf = new Map(places.map(({ id }, index) => [id, index]));
  const searched = new Map();

  function pathMetres(from, to) {
    if (!searched.has(from.id)) {
      if (searched.has(to.id) && indexOf.has(from.id)) return pathMetres(to, from);
      const metres = router.distancesFrom(from, places).map((walk) => walk ?? NaN);
      searched.set(from.id, Float32Array.from(metres));
    }
    return searched.get(from.id)[indexOf.get(to.id)];
  }

  return {
    hasPath: (from, to) => pathMetres(from, to) >= 0,

    /** Along the paths, or an estimate where the map has none. */
    minutes(from, to) {
      const metres = pathMetres(from, to);
      return walkingMinutes(metres >= 0 ? metres : distanceM(from, to) * DETOUR);
    },
  };
}
