import { useMemo } from 'react';

import { MINUTE_MS } from '../../../core/dates';
import { describePlaceWait } from '../../../core/placeStatus';
import { waitsResource } from '../stores/guide';
import { parkDaysResource } from '../stores/park';
import { useParkClock } from './useParkClock';
import { useResource, useSaved } from './useResource';

/**
 * `{status, parkOpen, waitOf}`, polled while the screen is shown. `waitOf(place)` gives
 * `{status, minutes, label, updated, stale}`, and is a new function whenever those may have changed.
 */
export function useWaits() {
  const status = useResource(waitsResource, { pollMs: MINUTE_MS });
  const clock = useParkClock();
  const { now } = clock;
  // Without the calendar every day would look like a closed one.
  const parkTime = useSaved(parkDaysResource) ? clock.parkTime : null;
  const parkOpen = parkTime?.isOpen(now) ?? true;

  const waitOf = useMemo(() => {
    const byPlace = new Map(status.data?.map((wait) => [wait.placeId, wait]));
    return (place) => describePlaceWait(place, byPlace.get(place.id), { now, parkTime, parkOpen });
  }, [status.data, now, parkTime, parkOpen]);

  return { status, parkOpen, waitOf };
}
