import { positionOf } from '../utils/position';

// expo-location's web build mixes its own watch ids with the browser's, and so loses fixes.
export function watchPosition(report) {
  const id = navigator.geolocation.watchPosition(
    (fix) => report({ status: 'granted', position: positionOf(fix) }),
    (error) => {
      const status = error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
      report({ status, position: null });
    },
    { enableHighAccuracy: true, maximumAge: 5000 },
  );
  return () => navigator.geolocation.clearWatch(id);
}
