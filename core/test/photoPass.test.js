import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { addDays, DAY_MS } from '../dates.js';
import { daysLeft, passCovers, passDates } from '../photoPass.js';

test('a pass covers its first date and its further days, and no others', () => {
  const some = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(some(0, 800), some(0, 40), some(-5, 45), (start, days, offset) => {
      const first = addDays('2027-01-01', start);
      const covered = passCovers(passDates(first, { days }), addDays(first, offset));
      assert.equal(covered, offset >= 0 && offset <= days);
    }),
    { seed: 7 },
  );
});

test('the last hours count as a day left, and expired media has none', () => {
  const expiresAt = '2027-08-09T10:00:00Z';
  const ahead = (ms) => daysLeft(expiresAt, Date.parse(expiresAt) - ms);
  assert.deepEqual(
    [30 * DAY_MS, DAY_MS + 1, DAY_MS, 1, 0, -DAY_MS].map(ahead),
    [30, 2, 1, 1, 0, 0],
  );
});
