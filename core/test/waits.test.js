import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { MINUTE_MS } from '../dates.js';
import { describeWait, queueMinutes, sortWaits, WAIT_STATUSES, waitLabel } from '../waits.js';

const NOW = Date.parse('2027-07-10T15:00:00Z');
const wait = (status, minutes, ageMinutes = 0) => ({
  status,
  minutes,
  updatedAt: new Date(NOW - ageMinutes * MINUTE_MS).toISOString(),
});
const aged = (minutes) => describeWait(wait('open', 5, minutes), { now: NOW, parkOpen: true });

test('a wait of 0 differs from no figure, and a closed ride shows none', () => {
  const waits = [
    wait('open', 0),
    wait('open', null),
    wait('closed', null),
    wait('closed', 0),
    undefined,
  ];
  assert.deepEqual(waits.map(waitLabel), ['0 min', 'Open', 'Closed', 'Closed', 'No wait posted']);
});

test('a wait is stale once it is older than 15 minutes', () => {
  assert.deepEqual(
    [15, 15.01, 20].map((age) => aged(age).stale),
    [false, true, true],
  );
});

test('age is told in the unit that fits, and never as negative', () => {
  assert.deepEqual(
    [-3, 0.5, 20, 150, 3 * 24 * 60].map((age) => aged(age).updated.replace('updated ', '')),
    ['just now', 'just now', '20 min ago', '2 h ago', '3 days ago'],
  );
});

test('while the park is shut everything is closed, and nothing is stale', () => {
  const closed = { status: 'closed', minutes: null, label: 'Closed', updated: null, stale: false };
  for (const row of [wait('open', 40, 300), undefined]) {
    assert.deepEqual(describeWait(row, { now: NOW, parkOpen: false }), closed);
  }
});

test('rows sort by wait with closed and unknown last, or by name', () => {
  const rows = Object.entries({
    'Ride 10': wait('open', 30),
    'Ride 9': wait('open', 0),
    Éclair: wait('closed', 0),
    apple: undefined,
    Zoom: wait('delayed', 5),
  }).map(([name, row]) => ({ place: { name }, wait: row }));
  const names = (order) => sortWaits(rows, order).map(({ place }) => place.name);
  assert.deepEqual(names('wait'), ['Ride 9', 'Ride 10', 'Zoom', 'Éclair', 'apple']);
  assert.deepEqual(names('longest'), ['Ride 10', 'Ride 9', 'Zoom', 'Éclair', 'apple']);
  assert.deepEqual(names('name'), ['apple', 'Éclair', 'Ride 9', 'Ride 10', 'Zoom']);
});

test('in any list, figures rise and all come before the rows without one', () => {
  const anyWait = fc.record({
    status: fc.constantFrom(...WAIT_STATUSES),
    minutes: fc.option(fc.nat(200)),
  });
  const anyRow = fc.record({ place: fc.record({ name: fc.string() }), wait: fc.option(anyWait) });
  const rises = (rows) =>
    sortWaits(rows, 'wait')
      .map((row) => queueMinutes(row.wait) ?? Infinity)
      .every((minutes, at, all) => at === 0 || all[at - 1] <= minutes);
  fc.assert(fc.property(fc.array(anyRow), rises), { seed: 1 });
});
