import { minuteOfDay } from '../parkTime.js';
import { bestOf, withStopAnywhere } from './ordering.js';
import { atTheGate, timedStops } from './timing.js';

/** During the day, the party goes on from now and from the stop that they last ticked off. */
function originOf(visit, done) {
  if (done.length === 0) return atTheGate(visit);
  const last = done.reduce((latest, stop) => (stop.doneAt >= latest.doneAt ? stop : latest));
  return { place: last.place, minute: visit.nowMinute };
}

/**
 * The stops of an itinerary after the guest's change. None is dropped: one that no longer fits
 * stays, with a `problem`.
 *
 * @param saved the stops as they were
 * @param wanted `{place, done}` for each stop, in the guest's order
 * @param added a further place, to go where it fits best among the stops still to do
 */
export function retimeStops(visit, saved, wanted, added) {
  const before = new Map(saved.map((stop) => [stop.placeId, stop]));
  const stops = wanted.map(({ place, done }) => {
    const { mealAt, doneAt = new Date(visit.now).toISOString() } = before.get(place.id) ?? {};
    return { place, done, doneAt, mealAt: mealAt && minuteOfDay(visit.day, mealAt) };
  });
  // Ahead of the day, a tick says nothing of where the party is or how long it has left.
  const isPast = ({ done }) => done && visit.underWay;
  const origin = originOf(visit, stops.filter(isPast));
  let ahead = stops.filter((stop) => !isPast(stop));

  if (added) {
    const stop = { place: added, done: false };
    ahead = bestOf(visit, withStopAnywhere(ahead, stop), origin).order;
    const follower = ahead[ahead.indexOf(stop) + 1];
    stops.splice(follower ? stops.indexOf(follower) : stops.length, 0, stop);
  }

  const timed = timedStops(visit, ahead, origin);
  return stops.map((stop) => {
    const { place, done, doneAt } = stop;
    if (!isPast(stop)) return { ...timed[ahead.indexOf(stop)], done };
    const unplanned = { placeId: place.id, name: place.name, plannedAt: null };
    const { problem: _, ...asPlanned } = before.get(place.id) ?? unplanned;
    return { ...asPlanned, done, doneAt };
  });
}
