import { CATEGORIES } from '../../../../core/placeCategories';
import { lookOf, PLACE_TYPE_CHOICES } from '../../config/placeLooks';

/** What guests look for in a hurry. */
export const URGENT = ['toilets', 'firstAid'];

const [ALL, ...TYPES] = PLACE_TYPE_CHOICES;
const urgentChoice = (category) => ({
  value: category,
  title: CATEGORIES[category].label,
  icon: lookOf({ type: 'service', category }).icon,
});

export const passes = (place, filter) =>
  !filter || place.type === filter || place.category === filter;

/** The filters that would show something in this park. */
export const filtersFor = (places) =>
  [ALL, ...URGENT.map(urgentChoice), ...TYPES].filter(({ value }) =>
    places.some((place) => passes(place, value)),
  );
