import { useEffect, useState } from 'react';

import { distanceM } from '../../../core/geo';
import { nearestFirst } from '../../../core/walking';
import { bundledRouter } from '../stores/walking';

// Sorting on every fix would shuffle the rows under the guest's thumb.
const RESORT_AFTER_M = 20;

/** `nearestFirst`'s list from a starting point, or undefined while the paths load. */
export function useNearestPlaces(places, { place, position }, stepFree) {
  const [router, setRouter] = useState();
  const [from, setFrom] = useState(place ?? position);
  if (position && distanceM(from, position) > RESORT_AFTER_M) setFrom(position);

  useEffect(() => {
    bundledRouter().then(setRouter);
  }, []);

  if (router === undefined) return undefined;
  const others = places.filter(({ id }) => id !== place?.id);
  return nearestFirst(others, from, router?.distancesFrom(from, others, { stepFree }));
}
