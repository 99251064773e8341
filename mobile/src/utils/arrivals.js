import { MINUTE_MS, minutesOf, timeOf } from '../../../core/dates';
import { closingMinute } from '../../../core/parkTime';

const STEP_MIN = 30;

/** The times at which a guest could still arrive on a ParkDay, as options for a ChipChoice. */
export function arrivalsOn(day, parkTime, now) {
  const opens = minutesOf(day.opensAt);
  // "Now" is sent as the opening time, since the server starts no plan in the past.
  const begun = parkTime.instantAtMinute(day.date, opens) <= now;
  const options = [{ value: day.opensAt, title: begun ? 'Now' : day.opensAt }];
  const first = opens + STEP_MIN - (opens % STEP_MIN);
  for (let minute = first; minute < closingMinute(day); minute += STEP_MIN) {
    const ahead = parkTime.instantAtMinute(day.date, minute) >= now + MINUTE_MS;
    if (ahead) options.push({ value: timeOf(minute), title: timeOf(minute) });
  }
  return options;
}
