import { format } from 'date-fns/format';

/** A park date as the phone's own midday, so that no zone can tip it into another day. */
export const middayOn = (date) => {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

/** Writes a `YYYY-MM-DD` park date in a date-fns pattern. */
export const dateText = (date, pattern) => format(middayOn(date), pattern);

export const shortDate = (date) => dateText(date, 'EEE d MMM');
export const longDate = (date) => dateText(date, 'EEEE d MMMM yyyy');

export const hoursText = (day) => (day.closed ? 'Closed' : `${day.opensAt}–${day.closesAt}`);
