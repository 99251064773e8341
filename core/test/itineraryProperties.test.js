import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { needsRealData, realData } from '../../park/test/support/parks.js';
import { DEMO_PARK_DIR } from '../../server/lib/paths.js';
import { minutesOf, timeOf } from '../dates.js';
import { retimeStops } from '../itinerary/editing.js';
import { planStops } from '../itinerary/planning.js';
import { closingMinute, minuteOfDay } from '../parkTime.js';
import { WAIT_STATUSES } from '../waits.js';
import { parkToVisit } from './support/visits.js';

const anyTime = fc.integer({ min: 0, max: 24 * 60 - 1 }).map(timeOf);
const morning = fc.integer({ min: 8 * 60, max: 12 * 60 }).map(timeOf);

const anyRequest = (park, dates) =>
  fc.record({
    date: fc.constantFrom(...dates),
    time: fc.oneof(fc.constant(undefined), morning, anyTime),
    thrill: fc.constantFrom(1, 2, 3),
    withChildren: fc.boolean(),
    childHeightCm: fc.option(fc.integer({ min: 50, max: 220 })),
    dining: fc.constantFrom('quick', 'sitDown', 'none'),
    arrival: fc.oneof(morning, anyTime),
    waits: fc.uniqueArray(
      fc.record({
        placeId: fc.constantFrom(
          ...park.places.filter(({ type }) => type !== 'dining').map(({ id }) => id),
        ),
        status: fc.constantFrom('open', 'open', ...WAIT_STATUSES),
        minutes: fc.option(fc.integer({ min: 0, max: 180 })),
      }),
      { selector: ({ placeId }) => placeId, maxLength: 60, size: 'max' },
    ),
  });

function checkHeight({ withChildren, childHeightCm }, { id, type, heightMinCm, heightMaxCm }) {
  if (!withChildren) return;
  if (type === 'ride') assert.notEqual(heightMinCm, null, `${id} has an unknown limit`);
  assert.ok((heightMinCm ?? 0) <= (childHeightCm ?? 0), `too short for ${id}`);
  assert.ok(!heightMaxCm || (childHeightCm ?? Infinity) <= heightMaxCm, `too tall for ${id}`);
}

/** Follows the timed stops on foot, by the router's own routes. */
function checkTimes(park, request, { day, entrance }, stops) {
  const at = (time) => minuteOfDay(day, time);
  let from = entrance;
  let free = Math.max(at(day.opensAt), at(request.arrival), at(request.time ?? day.opensAt));
  for (const { placeId, plannedAt, waitMin, durationMin } of stops) {
    const place = park.place(placeId);
    const start = at(plannedAt);
    // The two directions of a walk can round to different minutes.
    const walkMin = from ? (park.router.route(from, place)?.minutes ?? 1) - 1 : 0;
    assert.ok(start >= free + walkMin, `no time to reach ${placeId}`);
    assert.ok(start <= closingMinute(day), `${placeId} is after closing`);
    if (place.type === 'show') {
      const isIt = (show) => show.placeId === placeId && show.start === plannedAt;
      free = start + park.showsOn(day.date).find(isIt).durationMin;
    } else {
      free = start + waitMin + durationMin;
      const { opensAt, closesAt } = place.hours ?? day;
      assert.ok(start >= at(opensAt) && free <= at(closesAt), `${placeId} is shut`);
    }
    from = place;
  }
}

function checkMeal(park, { dining }, { starts, closes }, stops) {
  const meals = stops.filter(({ placeId }) => park.place(placeId).type === 'dining');
  assert.ok(meals.length <= (dining === 'none' ? 0 : 1));
  if (dining === 'none' || starts > closes - 120) return;
  assert.equal(meals.length, 1);
  if (starts > 12 * 60) return;
  assert.ok(Math.abs(minutesOf(meals[0].plannedAt) - 12 * 60) <= 30, meals[0].plannedAt);
}

const PARKS = [
  ['the demo park', DEMO_PARK_DIR, ['2027-07-10', '2027-07-24', '2027-10-31'], {}],
  ['Kings Island', realData('parks/kings-island'), ['2027-07-04', '2027-07-10'], needsRealData],
];

for (const [name, dir, dates, options] of PARKS) {
  test(`any plan keeps heights, 12 stops, hours and the meal rule: ${name}`, options, async () => {
    const park = await parkToVisit(dir);
    const holds = fc.property(anyRequest(park, dates), (request) => {
      const visit = park.visit(request);
      const stops = planStops(visit);
      assert.ok(stops.length <= 12);
      if (visit.starts < visit.closes - 180) assert.ok(stops.length >= 2, 'too few stops');
      assert.equal(new Set(stops.map(({ placeId }) => placeId)).size, stops.length);
      for (const stop of stops) {
        assert.equal(stop.problem, undefined);
        checkHeight(request, park.place(stop.placeId));
      }
      checkTimes(park, request, visit, stops);
      checkMeal(park, request, visit, stops);
    });
    fc.assert(holds, { seed: 6, numRuns: 150 });
  });

  test(`any edit keeps every stop, and times those that fit: ${name}`, options, async () => {
    const park = await parkToVisit(dir);
    const anyPlaces = fc.shuffledSubarray(park.places, { minLength: 1, maxLength: 30 });
    const holds = fc.property(anyRequest(park, dates), anyPlaces, (request, [added, ...kept]) => {
      const visit = park.visit(request);
      const wanted = kept.map((place) => ({ place, done: false }));
      const stops = retimeStops(visit, [], wanted, added);
      assert.equal(stops.length, kept.length + 1);
      assert.deepEqual(
        stops.map(({ placeId }) => placeId).filter((id) => id !== added.id),
        kept.map(({ id }) => id),
      );
      for (const { placeId, plannedAt, problem } of stops) {
        assert.ok(plannedAt || problem);
        if (!problem) checkHeight(request, park.place(placeId));
      }
      checkTimes(
        park,
        request,
        visit,
        stops.filter(({ plannedAt }) => plannedAt),
      );
    });
    fc.assert(holds, { seed: 6, numRuns: 100 });
  });
}
