import { useEffect, useState } from 'react';

import { isInside } from '../../../core/geo';
import { MAX_OFF_PATH_M } from '../../../core/router';
import { usePosition } from './usePosition';

// Most fixes come sooner, and a list of places would only flash by.
const FIX_EXPECTED_MS = 1500;

function obstacleTo(info, status, position) {
  if (status === 'denied') return 'denied';
  if (!position) return 'locating';
  return info && !isInside(info.outline, position, MAX_OFF_PATH_M) ? 'outside' : null;
}

/**
 * Where a walk begins: a chosen `place`, or else the guest's `position` in the park. `obstacle` says
 * why there is no position: `denied`, `locating` or `outside`. `choose(null)` returns to it.
 */
export function useStartingPoint(info, places, firstId) {
  const located = usePosition(true);
  const [placeId, setPlaceId] = useState(firstId);
  const [changing, setChanging] = useState(false);
  const [fixIsLate, setFixIsLate] = useState(false);
  const place = places.find(({ id }) => id === placeId);
  const obstacle = obstacleTo(info, located.status, located.position);

  useEffect(() => {
    const timer = setTimeout(setFixIsLate, FIX_EXPECTED_MS, true);
    return () => clearTimeout(timer);
  }, []);

  return {
    place,
    position: place || obstacle ? null : located.position,
    obstacle,
    name: place?.name ?? 'your location',
    asking: changing || Boolean(!place && obstacle),
    awaitingFix: obstacle === 'locating' && !fixIsLate && !changing,
    change: () => setChanging(true),
    choose(chosen) {
      setPlaceId(chosen?.id);
      setChanging(false);
    },
  };
}
