import { foldedWords } from '../core/foldText.js';
import { defaultsFor } from '../core/placeCategories.js';

const MAX_SLUG_LENGTH = 100;

/** Gives ids made from names, numbering repeats and keeping clear of the ids that were given. */
function idMaker(places) {
  const taken = new Set(places.map(({ id }) => id));
  const counts = new Map();
  return (name = '') => {
    const slug = foldedWords(name).join('-').slice(0, MAX_SLUG_LENGTH) || 'place';
    let id = slug;
    while (taken.has(id)) {
      counts.set(slug, (counts.get(slug) ?? 1) + 1);
      id = `${slug}-${counts.get(slug)}`;
    }
    taken.add(id);
    return id;
  };
}

/** Whole Places from partial ones. What is not known stays null, and is never taken as allowed. */
export function completePlaces(partials) {
  const idFor = idMaker(partials);
  return partials.map((given) => {
    const defaults = defaultsFor(given);
    return {
      id: given.id ?? idFor(given.name),
      type: given.type,
      category: given.category ?? '',
      name: given.name,
      area: given.area ?? '',
      description: given.description ?? '',
      photos: [],
      lat: given.lat,
      lng: given.lng,
      heightMinCm: given.heightMinCm ?? null,
      heightMaxCm: given.heightMaxCm ?? null,
      thrill: given.thrill ?? defaults.thrill,
      durationMin: given.durationMin ?? defaults.durationMin,
      typicalWaitMin: given.typicalWaitMin ?? defaults.typicalWaitMin,
      diningStyle: given.diningStyle ?? defaults.diningStyle,
      hours: given.hours ?? null,
      accessibility: given.accessibility ?? [],
      access: {
        wheelchair: given.access?.wheelchair ?? null,
        sensory: given.access?.sensory ?? [],
        companion: given.access?.companion ?? null,
      },
      vqEnabled: given.vqEnabled ?? false,
    };
  });
}
