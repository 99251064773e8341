import { fitsChild } from './heightRule.js';
import { PLACE_TYPES } from './placeCategories.js';
import { compareNames } from './waits.js';

const WHEELCHAIR_SUITS = { stay: ['stay'], transfer: ['stay', 'transfer'] };

/** `need` is `stay` (cannot leave the chair) or `transfer`. Unknown access never qualifies. */
const suitsWheelchair = ({ access }, need) => WHEELCHAIR_SUITS[need].includes(access.wheelchair);

/** A place that lists no sensory tags has not been described, so it is not promised to be free of any. */
const isFreeOf = ({ access: { sensory } }, tags) =>
  sensory.length > 0 && !sensory.some((tag) => tags.includes(tag));

export const hasAccessNotes = ({ access, accessibility }) =>
  Boolean(access.wheelchair || access.companion) ||
  access.sensory.length + accessibility.length > 0;

/** The places that pass every filter given. `avoid` lists sensory tags, and `ids` place ids. */
export const filterPlaces = (places, { type, ids, childHeightCm, wheelchair, avoid, companion }) =>
  places.filter(
    (place) =>
      (!type || place.type === type) &&
      (!ids || ids.includes(place.id)) &&
      (!childHeightCm || fitsChild(place, childHeightCm)) &&
      (!wheelchair || suitsWheelchair(place, wheelchair)) &&
      (!avoid || isFreeOf(place, avoid)) &&
      (!companion || Boolean(place.access.companion)),
  );

const TYPE_ORDER = Object.keys(PLACE_TYPES);

/** Guide order: rides first and services last, each by name. */
export const sortPlaces = (places) =>
  [...places].sort(
    (a, b) => TYPE_ORDER.indexOf(a.type) - TYPE_ORDER.indexOf(b.type) || compareNames(a, b),
  );
