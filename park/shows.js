import { minutesOf } from '../core/dates.js';
import { closingMinute, minuteOfDay } from '../core/parkTime.js';
import { isWithin, weekdayKey } from './recurrence.js';

/** A show may start at closing time itself, as fireworks do. */
export function fitsHours(day, time) {
  if (day.closed) return false;
  const minute = minuteOfDay(day, time);
  return minutesOf(day.opensAt) <= minute && minute <= closingMinute(day);
}

const playsOn = (show, date) =>
  isWithin(date, show) && (!show.weekdays || show.weekdays.includes(weekdayKey(date)));

/** The ShowTimes of a ParkDay, in the order that they start. */
export function showTimesOf(shows, day) {
  const { date } = day;
  const byId = new Map();
  for (const { placeId, times, durationMin } of shows.filter((show) => playsOn(show, date))) {
    for (const start of times.filter((time) => fitsHours(day, time))) {
      const id = `${placeId}@${date}T${start}`;
      byId.set(id, { id, placeId, date, start, durationMin });
    }
  }
  return [...byId.values()].sort((a, b) => minuteOfDay(day, a.start) - minuteOfDay(day, b.start));
}
