import { isAttraction } from './placeCategories.js';
import { describeWait, STATUS_LABELS } from './waits.js';

/**
 * `describeWait` for any place. One that the feed does not cover goes by its opening hours, though
 * hours alone never call a ride or a show open. With no `parkTime`, the feed is taken at its word.
 */
export function describePlaceWait(place, wait, { now, parkTime, parkOpen }) {
  const goesByHours = !wait && place.hours && parkTime;
  const open = parkOpen && (!goesByHours || parkTime.isOpen(now, place));
  const described = describeWait(wait, { now, parkOpen: open });
  if (wait || !open || isAttraction(place)) return described;
  return { ...described, status: 'open', label: STATUS_LABELS.open };
}
