import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { loadPark } from '../loadPark.js';
import { needsRealData, parkFolder, realData } from './support/parks.js';
import { assertProblems } from './support/problems.js';

test("a broken map is listed along with the folder's other problems", () =>
  assertProblems(
    parkFolder({ currency: 'pounds' }, { 'map.geojson': '{' }),
    /^map.geojson: /,
    /^park.json, row 1: currency/,
  ));

test('without a sheet, whole places come from the map', needsRealData, async () => {
  const { places, map, files } = await loadPark(realData('parks/ueno-zoo'));
  assert.ok(places.some(({ category }) => category === 'animal'));
  assert.equal(new Set(places.map(({ id }) => id)).size, places.length);
  assert.ok(
    places.every(({ durationMin, access }) => durationMin > 0 && Array.isArray(access.sensory)),
  );
  assert.ok(map.info.bounds && files.has('map/tiles.pmtiles'));
});

test('a place with no area takes the land that it lies in', async () => {
  const demo = (name) => readFileSync(new URL(`../../parks/demo/${name}`, import.meta.url));
  const { name } = JSON.parse(demo('park.json'));
  const files = { 'map.geojson': demo('map.geojson'), 'places.csv': demo('places.csv') };
  const areasIn = async (changed) => {
    const { places } = await loadPark(parkFolder({ name }, { ...files, ...changed }));
    return places.filter(({ category }) => category === 'coaster').map(({ area }) => area);
  };
  const withoutAreas = files['places.csv'].toString().replace(',area,', ',ignored,');
  assert.deepEqual(await areasIn({ 'places.csv': withoutAreas }), await areasIn({}));
});
