import { useEffect, useMemo } from 'react';

import { createPlaceSearch } from '../../../core/search';

// After the screen has slid in, and before the guest has typed.
const INDEX_AFTER_MS = 500;

/** The places that match `text`, best first, or all of them. Keep `places` the same between renders. */
export function usePlaceSearch(places, text) {
  const search = useMemo(() => createPlaceSearch(places ?? []), [places]);

  useEffect(() => {
    const timer = setTimeout(search.prepare, INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [search]);

  // Not deferred: FlashList changes its layouts as it renders, so that render must not be paused.
  return useMemo(() => search(text), [search, text]);
}
