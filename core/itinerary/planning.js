import { isAttraction } from '../placeCategories.js';
import { MAX_PLANNED_STOPS } from './limits.js';
import { mealChoices, nearestMeals } from './meal.js';
import { bestOf, compareRanks, tidy, weigh, withStopAnywhere } from './ordering.js';
import { atTheGate, timedStops, timeOrder } from './timing.js';

const ADULT_HEIGHT_CM = 180;

function suitsParty(visit, place) {
  const forChildrenOnly = place.heightMaxCm > 0 && place.heightMaxCm < ADULT_HEIGHT_CM;
  return visit.termsOf(place).fitsParty && (visit.prefs.withChildren || !forChildrenOnly);
}

/** Leaves out what no path leads to, unless the map knows no way to most of the park. */
function withinReach({ entrance, walks }, places) {
  const reached = places.filter((place) => walks.hasPath(entrance ?? places[0], place));
  return reached.length > places.length / 2 ? reached : places;
}

/**
 * Lower is better. Where a park rates its rides by category alone, the height limit is the best
 * sign left of which are fierce, and a "ride" with none listed is often a sideshow.
 */
function heightHint({ type, heightMinCm }, thrill) {
  if (heightMinCm === null) return type === 'ride' ? ADULT_HEIGHT_CM : 0;
  return (2 - thrill) * heightMinCm;
}

function candidatesAmong(visit, places) {
  const gate = atTheGate(visit);
  return places
    .filter((place) => isAttraction(place) && !timeOrder(visit, [{ place }], gate)[0].problem)
    .map((place) => ({
      place,
      thrillGap: Math.abs(place.thrill - visit.prefs.thrill),
      waitMin: visit.termsOf(place).waitMin,
      hint: heightHint(place, visit.prefs.thrill),
      nearestMin: visit.entrance ? visit.walks.minutes(visit.entrance, place) : Number.MAX_VALUE,
    }));
}

const byRank = (a, b) => compareRanks(a, b) || a.hint - b.hint || a.nearestMin - b.nearestMin;

/** A show takes its place in the order from its times, and a ride from its rank. */
const stopFor = ({ place, thrillGap, waitMin }) =>
  place.type === 'show' ? { place } : { place, rank: { thrillGap, waitMin } };

/**
 * The plan with its best-ranked candidate that fits. One that would leave the party standing about,
 * such as a show hours away, waits its turn until the plan reaches it or nothing else is left. One
 * that does not fit leaves `candidates`, since the day only gets fuller.
 */
function extend(visit, plan, candidates) {
  let withGap;
  for (const candidate of [...candidates].sort(byRank)) {
    const orders = withStopAnywhere(plan.order, stopFor(candidate));
    const next = bestOf(visit, orders, atTheGate(visit));
    if (next.missed > 0 || next.lateMeals > plan.lateMeals) candidates.delete(candidate);
    else if (next.gaps <= plan.gaps) return { plan: next, candidate };
    else withGap ??= { plan: next, candidate };
  }
  return withGap;
}

function chooseStops(visit, places, meal) {
  const candidates = new Set(candidatesAmong(visit, places));
  function noteNearnessTo({ place }) {
    for (const other of candidates) {
      other.nearestMin = Math.min(other.nearestMin, visit.walks.minutes(place, other.place));
    }
  }

  let plan = weigh(visit, meal ? [meal] : [], atTheGate(visit));
  if (meal) noteNearnessTo(meal);
  while (plan.order.length < MAX_PLANNED_STOPS) {
    const longer = extend(visit, plan, candidates);
    if (!longer) break;
    plan = longer.plan;
    candidates.delete(longer.candidate);
    noteNearnessTo(longer.candidate);
  }
  return plan.order;
}

/**
 * The stops of a new itinerary. Rank decides which places are in it, and the order of its rides as
 * far as their hours allow. Rides of equal rank come in the order that keeps the walking short.
 */
export function planStops(visit) {
  const suitable = visit.places.filter((place) => suitsParty(visit, place));
  const places = withinReach(visit, suitable);
  const meals = mealChoices(visit, places);
  function withOtherMeals(order) {
    const attractions = order.filter(({ mealAt }) => mealAt === undefined);
    return nearestMeals(visit, meals, attractions).flatMap((meal) =>
      withStopAnywhere(attractions, meal),
    );
  }
  const gate = atTheGate(visit);
  const order = tidy(visit, chooseStops(visit, places, meals[0]), gate, withOtherMeals);
  return timedStops(visit, order, gate);
}
