import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { distanceM } from '../../../core/geo.js';
import { area, at, box, footway, geojson, line, point } from './sketch.js';
import { build, buildMap, landAt, placesFromMap, readFeatures, readFile } from './support.js';

const placesOf = async (features) => placesFromMap(await readFeatures(features));
const placeTagged = async (tags) => (await placesOf([point(tags, 0, 0)]))[0];

describe('places from tags', () => {
  test('have a type and category, and services need no name', async () => {
    const tags = [
      { attraction: 'roller_coaster', name: 'Comet' },
      { attraction: 'something_new', name: 'Novelty' },
      { amenity: 'fast_food', name: 'Chips' },
      { shop: 'clothes', name: 'Hats' },
      { amenity: 'toilets' },
      { entrance: 'main' },
      { entrance: 'yes' },
      { amenity: 'cafe' },
      { amenity: 'toilets', access: 'private' },
      { amenity: 'constructor', name: 'Nothing' },
    ];
    const places = await placesOf(tags.map((one, index) => point(one, index * 50, 0)));
    assert.deepEqual(
      places.map(({ type, category, name }) => `${type}/${category} ${name}`),
      [
        'ride/coaster Comet',
        'ride/ Novelty',
        'dining/quick Chips',
        'shop/ Hats',
        'service/toilets Toilets',
        'service/entrance Main entrance',
      ],
    );
  });

  test('a ride mapped many times is one place, at its point', async () => {
    const places = await placesOf([
      line({ roller_coaster: 'track', name: "Davy's Comet" }, '100,0 400,0'),
      point({ attraction: 'yes', name: 'Davy Comet', minimum_height_requirement: '1.2' }, 7, 7),
      area({ building: 'yes', tourism: 'attraction', name: '"DAVY’S COMET"' }, box(30, 0, 60, 30)),
    ]);
    assert.deepEqual(
      places.map(({ category, heightMinCm }) => [category, heightMinCm]),
      [['coaster', 120]],
    );
    assert.ok(distanceM(places[0], at(7, 7)) < 0.1);
  });

  test('a ride that is only a track is pinned where it nears a path', async () => {
    const track = line({ roller_coaster: 'track', name: 'Comet' }, '0,400 0,300 0,20 90,400');
    const [place] = await placesOf([track, footway('-50,0 50,0')]);
    assert.ok(distanceM(place, at(0, 20)) < 0.1);
  });

  test('kiosks of one name are separate places unless they stand together', async () => {
    const kiosks = [0, 5, 200].map((x) => point({ amenity: 'cafe', name: 'Beans' }, x, 0));
    assert.equal((await placesOf(kiosks)).length, 2);
  });

  test("a height limit is read in any unit, and never from a ride's own height", async () => {
    const limitOf = async (tags) =>
      (await placeTagged({ attraction: 'yes', name: 'Tower', ...tags })).heightMinCm;
    for (const written of ['1.22', '1,22 m', '122 cm', '122', '48"', '48 in', `4'0"`]) {
      assert.equal(await limitOf({ minimum_height_requirement: written }), 122, written);
    }
    const notLimits = [
      { height: '80' },
      { min_height: '2', building: 'yes' },
      { min_height: 'tall' },
    ];
    for (const tags of notLimits) assert.equal(await limitOf(tags), undefined);
  });

  test('wheelchair=yes does not promise that a guest can stay seated on a ride', async () => {
    const accessOf = async (tags) => (await placeTagged({ name: 'A', ...tags })).access?.wheelchair;
    assert.equal(await accessOf({ amenity: 'cafe', wheelchair: 'yes' }), 'stay');
    assert.equal(await accessOf({ amenity: 'cafe', wheelchair: 'limited' }), undefined);
    assert.equal(await accessOf({ attraction: 'carousel', wheelchair: 'yes' }), undefined);
    assert.equal(await accessOf({ attraction: 'carousel', wheelchair: 'no' }), 'walk');
  });
});

test('a point belongs to the smallest land around it, or to one a few steps away', async () => {
  const map = await readFeatures([
    area({ tourism: 'zoo', name: 'Farm' }, box(10, 10, 50, 50)),
    area({ place: 'locality', name: 'Valley' }, box(0, 0, 200, 200)),
  ]);
  const lands = [20, 52, 210, 300].map((x) => landAt(map, at(x, 20)));
  assert.deepEqual(lands, ['Farm', 'Valley', 'Valley', '']);
  assert.deepEqual(placesFromMap(map), []);
});

describe('warnings', () => {
  const paths = [footway('0,0 300,0'), footway('0,300 300,300')];
  const gate = { name: 'Main Gate', category: 'entrance', ...at(0, 0) };
  const cafe = { name: 'Cafe', ...at(300, 10) };
  const swapped = (place) => ({ ...place, lat: place.lng, lng: place.lat });
  const causesFor = async (places, features = paths) =>
    (await build(features, places)).warnings.map(({ cause }) => cause.replace(/ \(.*?\)/, ''));

  test('name each place that no path reaches, and say why', async () => {
    const lost = [
      { name: 'Island', ...at(0, 300) },
      { name: 'Copse', ...at(0, -300) },
      { name: 'Depot', ...at(3000, 0) },
      swapped({ ...cafe, name: 'Kiosk' }),
    ];
    assert.deepEqual(await causesFor([gate, cafe, ...lost]), [
      'No path reaches Island from Main Gate.',
      'No path reaches Copse from Main Gate.',
      'Depot lies outside the park, and no path reaches it.',
      'Kiosk has its latitude and longitude swapped.',
    ]);
  });

  test('blame an entrance that is itself astray, and not every place', async () => {
    assert.deepEqual(await causesFor([swapped(gate), cafe]), [
      'Main Gate has its latitude and longitude swapped.',
    ]);
  });

  test('say once that every place is swapped, or that there are no paths', async () => {
    assert.match((await causesFor([gate, cafe].map(swapped))).join('|'), /^[^|]*every place[^|]*$/);
    assert.match((await causesFor([gate, cafe], [])).join('|'), /^The map has no paths[^|]*$/);
  });

  test("spot a swapped map by the park's time zone, and a missing outline", async () => {
    const way = footway('0,0 100,0');
    way.geometry.coordinates.forEach((position) => position.reverse());
    const { warnings } = await buildMap(await readFile('map.geojson', geojson([way])), []);
    assert.match(warnings[0].cause, /No outline/);
    assert.match(warnings[1].cause, /far from Europe\/London.*swapped/);
  });
});
