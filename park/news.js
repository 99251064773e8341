import { addDays, daysBetween } from '../core/dates.js';
import { isYearly, nextRun } from './recurrence.js';

// A yearly item always has a next run, so it is announced only once that run is near.
const YEARLY_NOTICE_DAYS = 30;
const SECOND_MS = 1000;

const isDate = (moment) => moment.length === 'YYYY-MM-DD'.length;

function spanOf({ startsAt, endsAt }, calendar, date) {
  const given = { from: startsAt, to: endsAt };
  const { from, to } = isYearly(startsAt) ? nextRun(date, given) : given;
  if (isYearly(startsAt) && daysBetween(date, from) > YEARLY_NOTICE_DAYS) return null;
  const midnight = (day) => calendar.instantAtMinute(day, 0);
  return {
    starts: isDate(from) ? midnight(from) : Date.parse(from),
    ends: isDate(to) ? midnight(addDays(to, 1)) - SECOND_MS : Date.parse(to),
  };
}

/** The NewsItems that have not ended: those under way in the park's order, then those to come. */
export function newsAt(news, calendar, nowMs) {
  const { date } = calendar.local(nowMs);
  return news
    .map((item) => ({ item, ...spanOf(item, calendar, date) }))
    .filter(({ ends }) => ends >= nowMs)
    .sort((a, b) => Math.max(a.starts, nowMs) - Math.max(b.starts, nowMs))
    .map(({ item, starts, ends }) => ({
      ...item,
      startsAt: new Date(starts).toISOString(),
      endsAt: new Date(ends).toISOString(),
    }));
}
