import { useState } from 'react';

/** Props for a RefreshControl or a FlashList, which spin only for the guest's own pull. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
