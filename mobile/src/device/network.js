import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/**
 * Calls `listener(connected)` now and at each change. `isInternetReachable` is ignored: it is wrong
 * about dead Wi-Fi on iOS, and about a server on the local network on Android.
 */
export function watchNetwork(listener) {
  const tell = ({ isConnected }) => listener(isConnected !== false);
  getNetworkStateAsync().then(tell, () => {});
  const subscription = addNetworkStateListener(tell);
  return () => subscription.remove();
}
