// An order is a list of `{place, mealAt?, rank?}`. Timing it gives one leg for each.
import { timeOf } from '../dates.js';

const MEAL_EARLY_MIN = 15;

function showSlot({ performances, waitMin }, reached) {
  const show = performances.find(({ start }) => start >= reached + waitMin);
  if (!show) return { problem: 'noShow' };
  const { start, durationMin } = show;
  return { start, durationMin, end: start + durationMin, freeMin: start - waitMin - reached };
}

function queueSlot(visit, { place, mealAt }, terms, reached) {
  const start = Math.max(reached, terms.opens, (mealAt ?? 0) - MEAL_EARLY_MIN);
  const { durationMin } = place;
  const end = start + terms.waitMin + durationMin;
  if (end > visit.closes) return { problem: 'afterClosing' };
  if (end > terms.closes) return { problem: 'outsideHours' };
  return { start, durationMin, end, freeMin: start - reached };
}

function slotFor(visit, stop, reached) {
  const terms = visit.termsOf(stop.place);
  if (terms.obstacle) return { problem: terms.obstacle };
  return terms.performances ? showSlot(terms, reached) : queueSlot(visit, stop, terms, reached);
}

export const atTheGate = (visit) => ({ place: visit.entrance, minute: visit.starts });

/**
 * Each stop starts once the party has queued for, finished and walked on from the one before. One
 * that cannot happen gets a `problem` in place of a `start`, and takes no time.
 */
export function timeOrder(visit, order, origin) {
  let { place: from, minute } = origin;
  return order.map((stop) => {
    const walkMin = from ? visit.walks.minutes(from, stop.place) : 0;
    const leg = slotFor(visit, stop, minute + walkMin);
    if (leg.problem) return leg;
    leg.from = from;
    leg.walkMin = walkMin;
    from = stop.place;
    minute = leg.end;
    return leg;
  });
}

/** The order as the stops of an Itinerary. */
export function timedStops(visit, order, origin) {
  return timeOrder(visit, order, origin).map((leg, index) => {
    const { place, mealAt } = order[index];
    const stop = {
      placeId: place.id,
      name: place.name,
      done: false,
      ...(mealAt !== undefined && { mealAt: timeOf(mealAt) }),
    };
    if (leg.problem) return { ...stop, plannedAt: null, problem: leg.problem };
    const { waitMin, typicalWait, fitsParty } = visit.termsOf(place);
    return {
      ...stop,
      plannedAt: timeOf(leg.start),
      walkMin: leg.walkMin,
      walkEstimated: Boolean(leg.from) && !visit.walks.hasPath(leg.from, place),
      freeMin: leg.freeMin,
      waitMin,
      typicalWait,
      durationMin: leg.durationMin,
      ...(!fitsParty && { problem: 'height' }),
    };
  });
}
