import { useEffect } from 'react';

import { MINUTE_MS } from '../../../core/dates';
import { keepOfflineCopy } from '../device/offlineCopy';
import { watchConnection } from '../stores/connection';
import { parkDaysResource, parkResource } from '../stores/park';
import { refreshProfile } from '../stores/session';
import { useInForeground } from './useIsActive';
import { useKeptFresh } from './useResource';

/** What goes on behind every screen. */
export function useAppUpkeep() {
  const inForeground = useInForeground();
  useKeptFresh(parkResource, inForeground, 10 * MINUTE_MS);
  useKeptFresh(parkDaysResource, inForeground, 10 * MINUTE_MS);

  useEffect(() => {
    keepOfflineCopy();
    refreshProfile();
    return watchConnection();
  }, []);
}
