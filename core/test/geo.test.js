import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { distanceM, flatDistance, isInside, localPlane, progressAlong } from '../geo.js';

const plane = localPlane([139.77, 35.71]);
const pointAt = ([lng, lat]) => ({ lat, lng });
const at = (x, y) => pointAt(plane.toLngLat([x, y]));
const lineOf = (...xy) =>
  Array.from({ length: xy.length / 2 }, (_, index) => plane.toLngLat(xy.slice(2 * index)));

test('distances hold from a step to a quarter of the globe', () => {
  assert.equal(Math.round(distanceM({ lat: 0, lng: 0 }, { lat: 90, lng: 0 }) / 1000), 10008);
  assert.equal(Math.round(distanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })), 111);
  assert.equal(distanceM(at(0, 0), at(0, 0)), 0);
});

test('the flat ground agrees with the globe across a park', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const xy = fc.tuple(fc.integer({ min: -2000, max: 2000 }), fc.integer({ min: -2000, max: 2000 }));
  const agrees = fc.property(degrees(170), degrees(65), xy, xy, (lng, lat, a, b) => {
    const [from, to] = [a, b].map(localPlane([lng, lat]).toLngLat).map(pointAt);
    return Math.abs(distanceM(from, to) - flatDistance(a, b)) <= flatDistance(a, b) / 1000 + 1e-6;
  });
  fc.assert(agrees, { seed: 5 });
});

test('a walker is measured against the nearest spot on a line, not its nearest corner', () => {
  const line = lineOf(0, 0, 200, 0, 200, 100);
  const rounded = (point) => {
    const { offM, remainingM, ahead } = progressAlong(line, point);
    return [Math.round(offM), Math.round(remainingM), ahead.length];
  };
  assert.deepEqual(rounded(at(100, -20)), [20, 200, 3]);
  assert.deepEqual(rounded(at(240, 50)), [40, 50, 2]);
  assert.deepEqual(rounded(at(-30, 0)), [30, 300, 3]);
  assert.deepEqual(rounded(at(200, 110)), [10, 0, 2]);
});

test('an outline holds what is in any of its parts, but not in its holes', () => {
  const square = (from, to) => lineOf(from, from, to, from, to, to, from, to, from, from);
  const outline = [[square(0, 100), square(40, 60)], [square(200, 300)]];
  const held = [10, 50, 150, 250].map((spot) => isInside(outline, at(spot, spot)));
  assert.deepEqual(held, [true, false, false, true]);
  assert.deepEqual(
    [19, 21].map((marginM) => isInside(outline, at(-20, 50), marginM)),
    [false, true],
  );
});
