// Which of several orders makes the better day.
import { timeOrder } from './timing.js';

const MEAL_LATE_MIN = 30;
const LONG_GAP_MIN = 30;

/** Negative when `a` ranks above `b`: by thrill match, then by lowest wait. */
export const compareRanks = (a, b) => a.thrillGap - b.thrillGap || a.waitMin - b.waitMin;

/** How many pairs of the stops that have a `rank` come with the worse one first. */
function pairsOutOfRank(order) {
  const ranks = order.map(({ rank }) => rank).filter(Boolean);
  let pairs = 0;
  ranks.forEach((rank, index) => {
    for (let before = 0; before < index; before += 1)
      pairs += compareRanks(ranks[before], rank) > 0;
  });
  return pairs;
}

/**
 * `{order, missed, lateMeals, gaps, outOfRank, effort}`. Effort is the finishing time, with each
 * minute of walking counted twice more, so that a shorter walk is worth a little standing about.
 */
export function weigh(visit, order, origin) {
  const weighed = {
    order,
    missed: 0,
    lateMeals: 0,
    gaps: 0,
    outOfRank: pairsOutOfRank(order),
    effort: 0,
  };
  let finish = origin.minute;
  timeOrder(visit, order, origin).forEach((leg, index) => {
    const { mealAt } = order[index];
    if (leg.problem) {
      weighed.missed += 1;
      return;
    }
    if (mealAt === undefined) weighed.gaps += leg.freeMin > LONG_GAP_MIN;
    else weighed.lateMeals += leg.start > mealAt + MEAL_LATE_MIN;
    weighed.effort += 2 * leg.walkMin;
    finish = leg.end;
  });
  weighed.effort += finish;
  return weighed;
}

const compare = (a, b) =>
  a.missed - b.missed ||
  a.lateMeals - b.lateMeals ||
  a.gaps - b.gaps ||
  a.outOfRank - b.outOfRank ||
  a.effort - b.effort;

/** The best of `orders`, weighed. The first wins a tie. */
export const bestOf = (visit, orders, origin) =>
  orders
    .map((order) => weigh(visit, order, origin))
    .reduce((best, next) => (compare(next, best) < 0 ? next : best));

/** The order with `stop` at each position, last first. */
export const withStopAnywhere = (order, stop) =>
  Array.from({ length: order.length + 1 }, (_, fromEnd) => {
    const index = order.length - fromEnd;
    return [...order.slice(0, index), stop, ...order.slice(index)];
  });

function* rearrangements(order) {
  for (const [index, stop] of order.entries()) {
    const others = order.filter((other) => other !== stop);
    yield* withStopAnywhere(others, stop);
    for (let end = index + 2; end < order.length; end += 1) {
      const stretch = order.slice(index, end + 1).reverse();
      yield [...order.slice(0, index), ...stretch, ...order.slice(end + 1)];
      yield order.map((other, at) => (at === index ? order[end] : at === end ? stop : other));
    }
  }
}

/** Moves, swaps and reverses stops while that helps. `variantsOf(order)` gives more to try. */
export function tidy(visit, order, origin, variantsOf) {
  const better = bestOf(visit, [order, ...rearrangements(order), ...variantsOf(order)], origin);
  return better.order === order ? order : tidy(visit, better.order, origin, variantsOf);
}
