import { useDeferredValue, useEffect, useMemo } from 'react';

import { createPlaceSearch } from '../../../core/search';

// After the screen has slid in, and before the guest has typed.
const INDEX_AFTER_MS = 500;

/** The places that match `text`, best first, or all of them. Keep `places` the same between renders. */
export function usePlaceSearch(places, text) {
  const search = useMemo(() => createPlaceSearch(places ?? []), [places]);
  const query = useDeferredValue(text);

  useEffect(() => {
    const timer = setTimeout(search.prepare, INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [search]);

  return useMemo(() => search(query), [search, query]);
}
