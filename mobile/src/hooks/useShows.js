import { MINUTE_MS } from '../../../core/dates';
import { placesResource, showTimesResource } from '../stores/guide';
import { useParkClock } from './useParkClock';
import { useResource } from './useResource';

function phaseAt(now, starts, durationMin) {
  if (now < starts) return 'ahead';
  return now < starts + (durationMin ?? 0) * MINUTE_MS ? 'playing' : 'over';
}

/** `{status, shows}` for a date. Each has its `place`, and a `phase`: ahead, playing or over. */
export function useShows(date) {
  const times = useResource(showTimesResource);
  const places = useResource(placesResource);
  const { parkTime, now } = useParkClock();
  const byId = new Map(places.data?.map((place) => [place.id, place]));
  const shows = (times.data ?? [])
    .filter((show) => parkTime && show.date === date && byId.has(show.placeId))
    .map((show) => ({
      ...show,
      place: byId.get(show.placeId),
      phase: phaseAt(now, parkTime.instant(date, show.start), show.durationMin),
    }));
  return { status: places.data ? times : places, shows };
}
