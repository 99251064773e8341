import { foldedWords } from '../foldText.js';
import { CATEGORIES } from '../placeCategories.js';
import { atTheGate, timeOrder } from './timing.js';

const NOON = 12 * 60;
const LAST_LUNCH = 14 * 60;
const DINNER = 18 * 60;
const LAST_SITTING_MIN = 120;
const OPENS_IN_TIME_MIN = 30;
const NOT_A_MEAL = ['snack', 'bar'];

/** Noon. A party that arrives a little later eats first, and one that has missed lunch has dinner. */
function mealTime({ starts, closes }) {
  const usual = starts <= LAST_LUNCH ? NOON : Math.min(DINNER, closes - LAST_SITTING_MIN);
  return Math.max(starts, usual);
}

/** Words that give away the category of a place that lists none. The first that matches wins. */
const TELLING_WORDS = Object.entries({
  snack: /\b(ice cream|gelato|cone|treat|sweet|cake|donut|pretzel|popcorn|smoothie)s?\b/,
  restaurant:
    /\b(restaurant|diner|bistro|brasserie|trattoria|steakhouse|brewhouse|tavern|buffet)\b/,
  quick: /\b(grill|kitchen|pizza|pizzeria|burger|chicken|bbq|smokehouse|taco|noodle|deli)s?\b/,
  cafe: /\b(cafe|coffee|tea)\b/,
});

function categoryByName(name) {
  const words = foldedWords(name).join(' ');
  return TELLING_WORDS.find(([, telling]) => telling.test(words))?.[0];
}

/** Lower is better: a proper meal, then the style asked for, then a kitchen before a café. */
function mismatch(place, wanted) {
  const category = place.category || categoryByName(place.name);
  const diningStyle = place.diningStyle ?? CATEGORIES[category]?.defaults.diningStyle;
  const style = diningStyle === wanted ? 0 : diningStyle ? 2 : 1;
  return NOT_A_MEAL.includes(category) * 6 + style * 2 + (category === 'cafe');
}

/** The equally good meal stops among `places`, soonest served first. None when no meal fits. */
export function mealChoices(visit, places) {
  const { dining } = visit.prefs;
  if (dining === 'none') return [];
  const diners = places.filter(({ type }) => type === 'dining');
  const servedAround = (mealAt) =>
    diners
      .map((place) => ({ place, mealAt }))
      .map((stop) => ({ stop, ...timeOrder(visit, [stop], atTheGate(visit))[0] }))
      .filter(({ problem }) => !problem)
      .sort((a, b) => a.start - b.start);

  // Where every kitchen has shut by the usual time, an earlier meal is better than none.
  const mealAt = mealTime(visit);
  let served = servedAround(mealAt);
  if (served.length === 0) served = servedAround(visit.starts);
  const inTime = served
    .filter(({ start }) => start <= Math.max(mealAt, served[0].start) + OPENS_IN_TIME_MIN)
    .map(({ stop }) => stop);
  const mismatches = inTime.map(({ place }) => mismatch(place, dining));
  const best = Math.min(...mismatches);
  return inTime.filter((_, index) => mismatches[index] === best);
}

/** Of the `meals`, those that are the nearest to one of the `stops`. */
export function nearestMeals({ walks }, meals, stops) {
  if (meals.length === 0) return [];
  const nearestTo = ({ place }) =>
    meals.reduce((nearest, meal) =>
      walks.minutes(place, meal.place) < walks.minutes(place, nearest.place) ? meal : nearest,
    );
  return [...new Set(stops.map(nearestTo))];
}
