// Times here are minutes from the operating day's first midnight, so they can pass 24 hours.
import { DAY_MS, daysBetween, MINUTE_MS, minutesOf } from '../dates.js';
import { fitsChild } from '../heightRule.js';
import { closingMinute, minuteOfDay, ownHours } from '../parkTime.js';
import { mainEntrance } from '../placeCategories.js';
import { describeWait } from '../waits.js';

const STATUS_PROBLEMS = { closed: 'closed', delayed: 'delayed', vqOnly: 'vqOnly' };

function minuteAt(parkTime, date, now) {
  const wall = parkTime.local(now);
  return daysBetween(date, wall.date) * (DAY_MS / MINUTE_MS) + minutesOf(wall.time);
}

/**
 * What planning and timing know of one party's day at the park, as it stands at the instant `now`.
 * The date is one on which the park opens. `walks` comes from `createWalks`.
 */
export function createVisit({ date, prefs, now, parkTime, places, walks, waits, shows }) {
  const day = parkTime.dayOn(date);
  const opens = minutesOf(day.opensAt);
  const nowMinute = minuteAt(parkTime, date, now);
  const underWay = nowMinute >= opens;
  const posted = new Map(underWay ? waits.map((wait) => [wait.placeId, wait]) : []);
  const performances = new Map();
  for (const { placeId, start, durationMin } of shows) {
    if (!performances.has(placeId)) performances.set(placeId, []);
    performances.get(placeId).push({ start: minuteOfDay(day, start), durationMin });
  }

  function describe(place) {
    const hours = ownHours(place, day);
    // A place that opens later is closed now, which says nothing about later.
    const wait = hours.opens <= nowMinute ? posted.get(place.id) : undefined;
    const { status, minutes, stale } = describeWait(wait, { now, parkOpen: true });
    const typicalWait = minutes === null || stale;
    return {
      opens: hours.opens,
      closes: hours.closes,
      waitMin: typicalWait ? place.typicalWaitMin : minutes,
      typicalWait,
      performances: place.type === 'show' ? (performances.get(place.id) ?? []) : null,
      obstacle: place.retired ? 'retired' : STATUS_PROBLEMS[status],
      fitsParty: !prefs.withChildren || fitsChild(place, prefs.childHeightCm),
    };
  }

  const described = new Map();
  return {
    day,
    prefs,
    places,
    walks,
    now,
    nowMinute,
    underWay,
    entrance: mainEntrance(places),
    starts: Math.max(opens, minuteOfDay(day, prefs.arrival), nowMinute),
    closes: closingMinute(day),
    /** A place's hours, wait and performances, and what keeps this party from it. */
    termsOf(place) {
      if (!described.has(place)) described.set(place, describe(place));
      return described.get(place);
    },
  };
}
