import { create } from 'zustand';

import { httpHooks } from '../api/http';
import { getHealth } from '../api/park';
import { isInForeground, watchForeground } from '../device/foreground';
import { watchNetwork } from '../device/network';

const PROBE_EVERY_MS = 4000;

/** Offline means that the phone says so, or that calls fail. Any reply from the server clears it. */
export const useConnection = create(() => ({ offline: false, retries: 0 }));

/** One Retry serves a whole screen, whose resources tend to fail together. */
export const retryShown = () => useConnection.setState(({ retries }) => ({ retries: retries + 1 }));

const setOffline = (offline) => useConnection.setState({ offline });
httpHooks.onReachable = (reachable) => setOffline(!reachable);

export const checkConnection = () => getHealth().catch(() => {});

function checkIfOffline() {
  if (useConnection.getState().offline && isInForeground()) checkConnection();
}

export function watchConnection() {
  const timer = setInterval(checkIfOffline, PROBE_EVERY_MS);
  const stops = [
    () => clearInterval(timer),
    watchForeground(checkIfOffline),
    watchNetwork((connected) => (connected ? checkIfOffline() : setOffline(true))),
  ];
  return () => stops.forEach((stop) => stop());
}
