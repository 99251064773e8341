import { addDays } from '../../../core/dates';
import { shortDate } from './dateText';

const LOOK_AHEAD_DAYS = 366;

/** "Open now", or when the gates next open. */
export function openingText({ parkTime, now, today }) {
  if (parkTime.isOpen(now)) return 'Open now';
  for (let ahead = 0; ahead < LOOK_AHEAD_DAYS; ahead += 1) {
    const date = addDays(today, ahead);
    if (parkTime.span(date)?.opens > now) {
      const when = ['today', 'tomorrow'][ahead] ?? shortDate(date);
      return `Opens ${when} at ${parkTime.dayOn(date).opensAt}`;
    }
  }
  return 'Closed now';
}
