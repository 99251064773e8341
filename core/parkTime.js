import { addDays, MINUTE_MS, minutesOf } from './dates.js';

const DAY_MINUTES = 24 * 60;

const runsPastMidnight = (day) => !day.closed && day.closesAt <= day.opensAt;

/** Minutes from the operating day's first midnight: 00:30 on a day that runs to 01:00 is 1,470. */
export function minuteOfDay(day, time) {
  const afterMidnight = runsPastMidnight(day) && time <= day.closesAt && time < day.opensAt;
  return minutesOf(time) + (afterMidnight ? DAY_MINUTES : 0);
}

export const closingMinute = (day) =>
  minutesOf(day.closesAt) + (runsPastMidnight(day) ? DAY_MINUTES : 0);

/** A place's own hours on an operating day, as minutes of that day. With none, it never shuts. */
export function ownHours({ hours }, day) {
  if (!hours) return { opens: 0, closes: Infinity };
  const opens = minuteOfDay(day, hours.opensAt);
  return { opens, closes: opens + closingMinute(hours) - minutesOf(hours.opensAt) };
}

/**
 * Park time for the server and the app alike. It reads a table of UTC offsets in place of `Intl`,
 * which some phones get wrong. Instants go in as milliseconds, Dates or ISO strings, and come out
 * as milliseconds.
 *
 * @param offsets `[{from, minutes}]` in order; the first also holds for all earlier instants.
 * @param dayOn gives a date's ParkDay, or undefined when none is published.
 */
export function createParkTime(offsets, dayOn) {
  const table = offsets.map(({ from, minutes }) => [Date.parse(from), minutes * MINUTE_MS]);

  function offsetAt(ms) {
    let index = table.length - 1;
    while (index > 0 && table[index][0] > ms) index -= 1;
    return table[index][1];
  }

  /** The park's wall clock at an instant: `{date, time}`. */
  function local(instant) {
    const ms = +new Date(instant);
    const wall = new Date(ms + offsetAt(ms)).toISOString();
    return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
  }

  function instantAtMinute(date, minute) {
    const wall = Date.parse(date) + minute * MINUTE_MS;
    return wall - offsetAt(wall - offsetAt(wall));
  }

  /** The instant of a time on an operating day, which can fall after midnight. */
  function instant(date, time) {
    const day = dayOn(date);
    return instantAtMinute(date, day ? minuteOfDay(day, time) : minutesOf(time));
  }

  /**
   * `{opens, closes}` as instants, or null when the park is shut all day. With a `place`, it is the
   * part of the day in which that is open too.
   */
  function span(date, place = {}) {
    const day = dayOn(date);
    if (!day || day.closed) return null;
    const own = ownHours(place, day);
    return {
      opens: instantAtMinute(date, Math.max(own.opens, minutesOf(day.opensAt))),
      closes: instantAtMinute(date, Math.min(own.closes, closingMinute(day))),
    };
  }

  /** The operating day: yesterday's date for as long as yesterday's hours run on. */
  function today(at) {
    const { date } = local(at);
    const yesterday = addDays(date, -1);
    return +new Date(at) < (span(yesterday)?.closes ?? 0) ? yesterday : date;
  }

  function isOpen(at, place) {
    const ms = +new Date(at);
    const hours = span(today(ms), place);
    return hours !== null && hours.opens <= ms && ms < hours.closes;
  }

  return { dayOn, local, instant, instantAtMinute, span, today, isOpen };
}
