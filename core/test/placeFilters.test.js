import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createParkTime } from '../parkTime.js';
import { filterPlaces } from '../placeFilters.js';
import { describePlaceWait } from '../placeStatus.js';

const ride = (id, access) => ({
  id,
  type: 'ride',
  access: { wheelchair: null, sensory: [], companion: null, ...access },
});
const RIDES = [
  ride('unknown'),
  ride('wheel', { wheelchair: 'stay', sensory: ['heights'] }),
  ride('coaster', { wheelchair: 'transfer', sensory: ['loud'], companion: 'Bring an adult.' }),
  ride('maze', { wheelchair: 'walk' }),
];
const idsWith = (filters) => filterPlaces(RIDES, filters).map(({ id }) => id);

test('access filters never pass a place that is not described', () => {
  assert.deepEqual(idsWith({ wheelchair: 'stay' }), ['wheel']);
  assert.deepEqual(idsWith({ wheelchair: 'transfer' }), ['wheel', 'coaster']);
  assert.deepEqual(idsWith({ avoid: ['loud'] }), ['wheel']);
  assert.deepEqual(idsWith({ companion: true }), ['coaster']);
});

test('a place outside the feed goes by its own hours, past midnight too', () => {
  const parkTime = createParkTime([{ from: '2027-01-01T00:00:00Z', minutes: 0 }], () => ({
    opensAt: '10:00',
    closesAt: '01:00',
  }));
  const labelAt = (place, at) =>
    describePlaceWait(place, undefined, { now: Date.parse(at), parkTime, parkOpen: true }).label;
  const bar = { type: 'dining', hours: { opensAt: '17:00', closesAt: '00:30' } };
  assert.equal(labelAt(bar, '2027-07-10T16:59Z'), 'Closed');
  assert.equal(labelAt(bar, '2027-07-10T17:00Z'), 'Open');
  assert.equal(labelAt(bar, '2027-07-11T00:15Z'), 'Open');
  assert.equal(labelAt(bar, '2027-07-11T00:30Z'), 'Closed');
  assert.equal(labelAt({ type: 'ride', hours: null }, '2027-07-10T12:00Z'), 'No wait posted');
});
