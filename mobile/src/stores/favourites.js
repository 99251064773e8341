import { createResource } from './createResource';

/** Place ids. They stay on the phone, so a visitor needs no account to keep them. */
export const favouritesResource = createResource({
  name: 'favourites',
  seed: () => [],
  essential: true,
});

/** Resolves to whether the change is saved. */
export const toggleFavourite = (id) =>
  favouritesResource.update((ids) =>
    ids.includes(id) ? ids.filter((kept) => kept !== id) : [...ids, id],
  );
