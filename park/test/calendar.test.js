import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createCalendar } from '../calendar.js';

const NOW = Date.parse('2027-07-01T00:00Z');
const calendarFor = (timeZone, opensAt, closesAt) =>
  createCalendar({ timeZone, hours: { default: { opensAt, closesAt }, dates: {} } }, NOW);

test('a day that runs past midnight stays the operating day until it closes', () => {
  const calendar = calendarFor('America/New_York', '18:00', '01:00');
  assert.equal(calendar.today('2027-07-11T00:30-04:00'), '2027-07-10');
  assert.equal(calendar.isOpen('2027-07-11T00:30-04:00'), true);
  assert.equal(calendar.today('2027-07-11T01:00-04:00'), '2027-07-11');
  assert.equal(calendar.instant('2027-07-10', '00:30'), Date.parse('2027-07-11T00:30-04:00'));
});

test("the park's wall clock agrees with Intl in any zone", () => {
  const zones = ['America/New_York', 'Europe/London', 'Asia/Kathmandu', 'Australia/Sydney'];
  for (const timeZone of zones) {
    const calendar = calendarFor(timeZone, '10:00', '20:00');
    const format = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const changes = calendar.offsets.slice(1).map(({ from }) => Date.parse(from));
    const anyInstant = fc.integer({ min: NOW - 4e10, max: NOW + 4e10 });
    fc.assert(
      fc.property(anyInstant, (ms) => {
        const { date, time } = calendar.local(ms);
        assert.equal(`${date} ${time}`, format.format(ms));
      }),
      { seed: 1, examples: changes.flatMap((ms) => [[ms - 1], [ms]]) },
    );
  }
});
