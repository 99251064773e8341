import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { useIsActive } from './useIsActive';
import { useOffline } from './useOffline';

/** A resource's data as the phone has it, with no fetching. */
export function useSaved(resource) {
  useEffect(() => {
    resource.restore();
  }, [resource]);
  return useStore(resource.store, (state) => state.data);
}

/** Refreshes a resource on turning `active`, reconnecting, signing in or Retry, and every `pollMs`. */
export function useKeptFresh(resource, active, pollMs) {
  const offline = useOffline();
  const retries = useConnection((state) => state.retries);
  const token = useSession((state) => (resource.personal ? state.token : null));

  useEffect(() => {
    resource.restore();
    if (!active) return undefined;
    const { data, error } = resource.store.getState();
    // Offline, one try is enough to tell a screen that it has nothing to show.
    if (!offline || (data === undefined && !error)) resource.refreshIfStale();
    if (offline || !pollMs) return undefined;
    const timer = setInterval(resource.refresh, pollMs);
    return () => clearInterval(timer);
  }, [resource, active, offline, token, retries, pollMs]);
}

/** `{data, restored, loading, error, saved, saveFailed, refresh}`, kept fresh while on show. */
export function useResource(resource, { pollMs } = {}) {
  useKeptFresh(resource, useIsActive(), pollMs);
  return { ...useStore(resource.store), refresh: resource.refresh };
}
