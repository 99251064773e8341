import * as Location from 'expo-location';

import { watchPosition } from '../src/device/location';

const firstReport = (options) => new Promise((resolve) => watchPosition(resolve, options));

beforeEach(() => jest.clearAllMocks());

test('a refusal is reported, and returning to the screen does not ask again', async () => {
  expect(await firstReport({ mayAsk: true })).toEqual({ status: 'denied', position: null });
  expect(await firstReport({ mayAsk: false })).toEqual({ status: 'denied', position: null });
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});

test('fixes are reported until the watch is stopped, even while it is still starting', async () => {
  const report = jest.fn();
  const fix = { coords: { latitude: 1, longitude: 2, accuracy: 7 } };
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await new Promise((remove) => {
    const stop = watchPosition(report, { mayAsk: true });
    Location.watchPositionAsync.mockImplementationOnce(async (options, onFix) => {
      onFix(fix);
      stop();
      onFix(fix);
      return { remove };
    });
  });
  expect(report.mock.calls.map(([{ position }]) => position)).toEqual([
    null,
    { lat: 1, lng: 2, accuracyM: 7 },
  ]);
});
