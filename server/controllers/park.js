import { now } from '../lib/clock.js';
import { runtime, today } from '../lib/runtime.js';
import { snapshotByKey } from '../lib/snapshot.js';

export function showPark() {
  const { name, timeZone, currency, exponent, attribution } = runtime.park.settings;
  return {
    name,
    timeZone,
    currency,
    exponent,
    attribution,
    today: today(),
    now: new Date(now()).toISOString(),
    offsets: runtime.calendar.offsets,
    demo: runtime.config.mode === 'demo',
    map: runtime.park.map?.info ?? null,
  };
}

const parkDays = snapshotByKey((date) => runtime.calendar.publishedDays(date));

export const listParkDays = () => parkDays(today());
