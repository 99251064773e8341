import * as Location from 'expo-location';

import { positionOf } from '../utils/position';

const WATCH = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 2,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

let question;

async function isAllowed(mayAsk) {
  if (mayAsk) question = Location.requestForegroundPermissionsAsync();
  // The app can return from the system's dialog before its answer does.
  await question?.catch(() => {});
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted && Location.hasServicesEnabledAsync();
}

/** Reports `{status, position}` as it changes, until the returned function is called. */
export function watchPosition(report, { mayAsk }) {
  let stopped = false;
  const tell = (status, position = null) => stopped || report({ status, position });

  async function start() {
    const allowed = await isAllowed(mayAsk);
    tell(allowed ? 'granted' : 'denied');
    if (!allowed || stopped) return null;
    return Location.watchPositionAsync(WATCH, (fix) => tell('granted', positionOf(fix)));
  }

  const started = start().catch(() => void tell('denied'));
  return () => {
    stopped = true;
    started.then((subscription) => subscription?.remove());
  };
}
