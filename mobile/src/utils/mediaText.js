import { daysLeft, KEPT_DAYS } from '../../../core/photoPass';
import { shortDate } from './dateText';
import { plural } from './plural';

const SOON_DAYS = 3;

export const nounFor = ({ kind }) => (kind === 'video' ? 'Video' : 'Photo');

/** A Badge's props for how long the park still keeps something. */
export function keptBadge(expiresAt, now) {
  // A picture can be newer than the clock's last tick.
  const days = Math.min(KEPT_DAYS, daysLeft(expiresAt, now));
  return { text: `${plural(days, 'day')} left`, tone: days <= SOON_DAYS ? 'red' : 'neutral' };
}

export const passDatesText = ({ validFrom, validTo }) =>
  validFrom === validTo ? shortDate(validFrom) : `${shortDate(validFrom)} to ${shortDate(validTo)}`;

/** Finishes "your pictures …". A bare "from" would read as if the pass had no end. */
export const takenText = (dates) =>
  `taken ${dates.validFrom === dates.validTo ? 'on' : 'from'} ${passDatesText(dates)}`;
