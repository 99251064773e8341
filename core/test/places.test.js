import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fitsChild, heightLabel } from '../heightRule.js';
import { kindLabel, mainEntrance } from '../placeCategories.js';

const ride = (heightMinCm, heightMaxCm = null) => ({ type: 'ride', heightMinCm, heightMaxCm });
const show = { type: 'show', heightMinCm: null, heightMaxCm: null };

test('a child fits from the minimum to the maximum, both included', () => {
  const fits = [89, 90, 137, 138].map((height) => fitsChild(ride(90, 137), height));
  assert.deepEqual(fits, [false, true, true, false]);
});

test('a ride whose limit is unknown fits no child, but a show fits all', () => {
  assert.equal(fitsChild(ride(null), 180), false);
  assert.equal(fitsChild(show, 80), true);
});

test('without a height, only rides known to have no limit fit', () => {
  const fits = [ride(0), ride(90), ride(0, 137), ride(null)].map((place) => fitsChild(place));
  assert.deepEqual(fits, [true, false, false, false]);
});

test('an unknown limit is never worded as no limit', () => {
  assert.deepEqual(
    [ride(137), ride(90, 137), ride(0, 137), ride(0), ride(null), show].map(heightLabel),
    [
      'At least 137 cm',
      '90 cm to 137 cm',
      'Up to 137 cm',
      'No height limit',
      'Height limit not known',
      null,
    ],
  );
});

test('a place with no category is labelled by its type', () => {
  assert.equal(kindLabel({ type: 'ride', category: 'coaster' }), 'Roller coaster');
  assert.equal(kindLabel({ type: 'ride', category: '' }), 'Ride');
});

test('the main entrance is the one so named, or else the first', () => {
  const [side, main] = ['Hotel Gate', 'MAIN Gate'].map((name) => ({ name, category: 'entrance' }));
  const shop = { name: 'Main Street Gifts', category: 'gifts' };
  assert.equal(mainEntrance([shop, side, main]), main);
  assert.equal(mainEntrance([shop, side]), side);
});
