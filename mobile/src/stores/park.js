import { MINUTE_MS } from '../../../core/dates';
import { createParkTime } from '../../../core/parkTime';
import { getPark, getParkDays } from '../api/park';
import { snapshotOf } from '../device/parkBundle';
import { createResource } from './createResource';

/** The park, and `clockOffsetMs`: how far the server's clock is ahead of the phone's. */
export const parkResource = createResource({
  name: 'park',
  async load() {
    const park = await getPark();
    return { ...park, clockOffsetMs: Date.parse(park.now) - Date.now() };
  },
  accepts: (park) => Array.isArray(park?.offsets),
  seed: () => snapshotOf('park'),
  essential: true,
  freshMs: MINUTE_MS,
});

export const parkDaysResource = createResource({
  name: 'park-days',
  load: getParkDays,
  seed: () => snapshotOf('park-days'),
  essential: true,
  freshMs: MINUTE_MS,
});

let last = {};

/** Park time (see core/parkTime.js) for what the phone knows, or null before it knows the park. */
export function parkTimeOf(park, days) {
  if (!park) return null;
  if (last.park !== park || last.days !== days) {
    const byDate = new Map(days?.map((day) => [day.date, day]));
    last = { park, days, parkTime: createParkTime(park.offsets, (date) => byDate.get(date)) };
  }
  return last.parkTime;
}
