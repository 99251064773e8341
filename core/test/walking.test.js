import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { localPlane } from '../geo.js';
import { hasStrayed, nearestFirst, walkLeft } from '../walking.js';

const { toLngLat } = localPlane([-84.26, 39.34]);
const walk = { polyline: [toLngLat([0, 0]), toLngLat([200, 0])], distanceM: 200 };

function at(x, y, accuracyM = 5) {
  const [lng, lat] = toLngLat([x, y]);
  return { lat, lng, accuracyM };
}

test('a good fix has strayed beyond 30 m from the line', () => {
  assert.equal(hasStrayed(walk.polyline, at(100, 29)), false);
  assert.equal(hasStrayed(walk.polyline, at(100, 31)), true);
});

test('a guest on the line never strays, however poor the fix', () => {
  const fixes = fc.tuple(fc.nat(200), fc.nat(500), fc.integer({ min: -100, max: 100 }));
  fc.assert(
    fc.property(fixes, ([x, accuracyM, percent]) => {
      assert.equal(hasStrayed(walk.polyline, at(x, (accuracyM * percent) / 100, accuracyM)), false);
    }),
    { seed: 5 },
  );
  assert.equal(hasStrayed(walk.polyline, at(100, 120, 60)), true);
});

test('what is left shrinks along the walk, and only a good fix arrives', () => {
  assert.deepEqual(walkLeft(walk, null), { distanceM: 200, arrived: false });
  assert.equal(Math.round(walkLeft(walk, at(150, 10)).distanceM), 60);
  assert.equal(walkLeft(walk, at(195, 0)).arrived, true);
  assert.equal(walkLeft(walk, at(195, 0, 80)).arrived, false);
  assert.equal(walkLeft(walk, at(200, 25)).arrived, false);
});

test('places sort by the walk, and those with no path come last', () => {
  const places = [at(10, 0), at(20, 0), at(90, 0)];
  const sorted = nearestFirst(places, at(0, 0), [null, 300, 100]);
  assert.deepEqual(
    sorted.map(({ metres }) => Math.round(metres)),
    [100, 300, 10],
  );
});
