import { closingMinute, minuteOfDay } from './parkTime.js';
import { describeWait, STATUS_LABELS } from './waits.js';

const hasQueue = ({ type }) => type === 'ride' || type === 'show';

function withinOwnHours({ hours }, parkTime, now) {
  if (!hours || !parkTime) return true;
  const date = parkTime.today(now);
  const opens = minuteOfDay(parkTime.dayOn(date), hours.opensAt);
  const length = closingMinute(hours) - minuteOfDay(hours, hours.opensAt);
  const at = (minute) => parkTime.instantAtMinute(date, minute);
  return at(opens) <= now && now < at(opens + length);
}

/**
 * `describeWait` for any place. One that the feed does not cover goes by its opening hours, though
 * hours alone never call a ride or a show open. With no `parkTime`, the feed is taken at its word.
 */
export function describePlaceWait(place, wait, { now, parkTime, parkOpen }) {
  const open = parkOpen && (Boolean(wait) || withinOwnHours(place, parkTime, now));
  const described = describeWait(wait, { now, parkOpen: open });
  if (wait || !open || hasQueue(place)) return described;
  return { ...described, status: 'open', label: STATUS_LABELS.open };
}
