import { tzOffset, tzScan } from '@date-fns/tz';

import { addDays, DAY_MS, daysBetween } from '../core/dates.js';
import { createParkTime } from '../core/parkTime.js';
import { weekdayKey } from './recurrence.js';

const PUBLISHED_DAYS = 365;
const OFFSET_REACH_DAYS = 3 * 366;
const SHUT = { opensAt: null, closesAt: null, closed: true };

function offsetsAround(timeZone, nowMs) {
  const middle = Date.UTC(new Date(nowMs).getUTCFullYear(), 0);
  const start = new Date(middle - OFFSET_REACH_DAYS * DAY_MS);
  const end = new Date(middle + 2 * OFFSET_REACH_DAYS * DAY_MS);
  return [
    { date: start, offset: tzOffset(timeZone, start) },
    ...tzScan(timeZone, { start, end }),
  ].map(({ date, offset }) => ({ from: date.toISOString(), minutes: offset }));
}

/** Park time (see core/parkTime.js) for a park's settings, and the days that it publishes. */
export function createCalendar({ timeZone, hours, season }, nowMs) {
  const offsets = offsetsAround(timeZone, nowMs);

  function dayOn(date) {
    const inSeason = !season || (season.from <= date && date <= season.to);
    const usual = hours.weekdays?.[weekdayKey(date)] ?? hours.default;
    const rule = hours.dates[date] ?? (inSeason ? usual : SHUT);
    return rule.closed ? { date, ...SHUT } : { date, ...rule, closed: false };
  }

  const lastPublished = (today) => season?.to ?? addDays(today, PUBLISHED_DAYS - 1);

  function publishedDays(today) {
    const length = Math.max(1, daysBetween(today, lastPublished(today)) + 1);
    return Array.from({ length }, (_, index) => dayOn(addDays(today, index)));
  }

  return { ...createParkTime(offsets, dayOn), offsets, lastPublished, publishedDays };
}
