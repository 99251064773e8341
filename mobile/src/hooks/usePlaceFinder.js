import { useMemo, useRef, useState } from 'react';

import { sortPlaces } from '../../../core/placeFilters';
import { placesResource } from '../stores/guide';
import { usePlaceSearch } from './usePlaceSearch';
import { useResource } from './useResource';

/**
 * The state of a searchable list of places. `found` matches `filters.text`, and is in guide order
 * until there is some. Give `list` to the list as its ref: each change goes back to its top.
 */
export function usePlaceFinder(noFilters) {
  const places = useResource(placesResource);
  const blank = { text: '', ...noFilters };
  const [filters, setFilters] = useState(blank);
  const list = useRef(null);
  const sorted = useMemo(() => sortPlaces(places.data ?? []), [places.data]);
  const found = usePlaceSearch(sorted, filters.text);

  function change(changes) {
    setFilters((last) => ({ ...last, ...changes }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return { places, found, filters, change, clear: () => change(blank), list };
}
