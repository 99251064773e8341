import { changeItinerary, itinerariesResource } from '../stores/itineraries';
import { shortDate } from '../utils/dateText';
import { problemText } from '../utils/stopText';
import { toastDone, toastError } from '../utils/toast';
import { useParkClock } from './useParkClock';
import { useResource } from './useResource';

/** `{status, plans, today}`: the guest's itineraries from today on, soonest first. */
export function useItineraries() {
  const status = useResource(itinerariesResource);
  const { today } = useParkClock();
  const plans = (status.data ?? []).filter(({ date }) => !today || date >= today);
  return { status, plans, today };
}

/** Makes a change, and speaks up when it leaves any stop with a problem that it did not have. */
export async function editItinerary(plan, change) {
  const changed = await changeItinerary(plan, change);
  const known = new Set(plan.stops.map(({ placeId, problem }) => `${placeId} ${problem}`));
  const hit = changed.stops.find(
    ({ placeId, problem }) => problem && !known.has(`${placeId} ${problem}`),
  );
  const added = changed.stops.find(({ placeId }) => placeId === change.add);
  if (hit) {
    const lead = added ? `${added.name} is added. ` : '';
    toastError({ message: `${lead}${hit === added ? '' : `${hit.name}: `}${problemText(hit)}.` });
  } else if (added) {
    toastDone(`${added.name} is added at ${added.plannedAt} on ${shortDate(plan.date)}.`);
  }
  return changed;
}
