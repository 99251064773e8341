import { foldedKey, foldedWords } from '../../core/foldText.js';
import { isAttraction } from '../../core/placeCategories.js';

// Feeds write "&" for "and", and add or drop "The".
const looseKey = (name) =>
  foldedWords(name)
    .filter((word) => word !== 'the' && word !== 'and')
    .join('');

function indexBy(places, keyOf) {
  const index = new Map();
  for (const place of places) {
    const key = keyOf(place.name);
    if (key) (index.get(key) ?? index.set(key, []).get(key)).push(place);
  }
  return (name) => index.get(keyOf(name));
}

function preferring(places, test) {
  const passing = places.length > 1 ? places.filter(test) : places;
  return passing.length > 0 ? passing : places;
}

/**
 * Returns `match({id, name, type, area})`, which gives the places that a feed's row could mean: by
 * id, or else by name. Among namesakes, the row's type and area decide where they can.
 */
export function createPlaceMatcher(places) {
  const byId = new Map(places.map((place) => [place.id, place]));
  const byName = indexBy(places, foldedKey);
  const byLooseName = indexBy(places, looseKey);

  return ({ id, name = id ?? '', type, area }) => {
    if (byId.has(id)) return [byId.get(id)];
    const namesakes = byName(name) ?? byLooseName(name) ?? [];
    const ofType = preferring(namesakes, (place) =>
      type ? place.type === type : isAttraction(place),
    );
    return area ? preferring(ofType, (place) => foldedKey(place.area) === foldedKey(area)) : ofType;
  };
}
