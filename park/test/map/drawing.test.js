import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { distanceM, isInside } from '../../../core/geo.js';
import { writePmtiles } from '../../map/pmtiles.js';
import { area, at, box, footway, geojson, line, plane, point } from './sketch.js';
import { build, buildMap, drawnAt, hasGlyph, openArchive, readFile } from './support.js';

const patch = box(10, 10, 40, 40);
const stroke = '10,10 40,40';
const propertiesIn = (layer = []) => [
  ...new Map(layer.map(({ properties }) => [JSON.stringify(properties), properties])).values(),
];

describe('layers', () => {
  const path = { kind: 'footway', width: 3, layer: 0 };
  const cases = [
    ['greenery', area({ landuse: 'forest' }, patch), { kind: 'wood' }],
    ['water', area({ leisure: 'swimming_pool' }, patch), { kind: 'pool' }],
    ['streams', line({ waterway: 'canal' }, stroke), { kind: 'river' }],
    ['parking', area({ amenity: 'parking' }, patch), {}],
    ['plazas', line({ highway: 'footway', area: 'yes' }, '0,0 9,0 9,9 0,0'), {}],
    ['rides', area({ attraction: 'carousel' }, patch), {}],
    [
      'buildings',
      area({ building: 'yes', shop: 'gift', height: 8 }, patch),
      { kind: 'shop', height: 8 },
    ],
    ['paths', footway('0,0 9,0 9,9 0,0', { width: '4,5 m' }), { ...path, width: 4.5 }],
    ['paths', footway(stroke, { bridge: true }), { ...path, layer: 1, bridge: true }],
    ['paths', footway(stroke, { oneway: 'yes' }), { ...path, kind: 'queue', width: 1.2 }],
    ['paths', footway(stroke, { access: 'private' }), { ...path, private: true }],
    ['tracks', area({ roller_coaster: 'track' }, patch), { kind: 'coaster', tint: 0 }],
    ['tracks', line({ railway: 'narrow_gauge' }, stroke), { kind: 'rail', tint: 0 }],
    ['barriers', line({ barrier: 'hedge' }, '0,0 9,0 9,9 0,0'), { kind: 'hedge' }],
    [
      'trees',
      point({ natural: 'tree', leaf_type: 'needleleaved' }, 5, 5),
      { size: 6, conifer: true },
    ],
    ['details', point({ amenity: 'bench' }, 5, 5), { kind: 'bench' }],
    ['entrances', point({ entrance: 'main', name: 'Gate' }, 5, 5), { main: true, name: 'Gate' }],
  ];
  for (const [layer, feature, properties] of cases) {
    test(`${JSON.stringify(feature.properties)} is drawn in ${layer}`, async () => {
      const { ground, ...drawn } = await drawnAt(await build([feature]));
      assert.deepEqual(Object.keys(drawn), [layer]);
      assert.deepEqual(propertiesIn(drawn[layer]), [properties]);
    });
  }

  test('lands differ in tint, and each has a label on its own ground', async () => {
    const horseshoe = [
      [0, 0],
      [300, 0],
      [300, 300],
      [240, 300],
      [240, 60],
      [60, 60],
      [60, 300],
      [0, 300],
      [0, 0],
    ];
    const lands = [
      area({ place: 'locality', name: 'Shoe' }, horseshoe),
      area({ place: 'locality', name: 'Nail' }, box(70, 70, 230, 200)),
    ];
    const drawn = await drawnAt(await build(lands), 13);
    assert.deepEqual(propertiesIn(drawn.lands), [
      { name: 'Shoe', tint: 0 },
      { name: 'Nail', tint: 1 },
    ]);
    for (const { properties, geometry } of lands) {
      const label = drawn.labels.find((one) => one.properties.name === properties.name);
      const [lng, lat] = label.geometry.coordinates;
      assert.ok(isInside([geometry.coordinates], { lat, lng }));
    }
  });

  test("one ride's pieces of track share a tint, by name or by touching", async () => {
    const track = (positions, name) => line({ roller_coaster: 'track', name }, positions);
    const pieces = [
      track('0,0 30,0', 'A'),
      track('0,50 30,50', 'B'),
      track('30,0 60,9'),
      track('0,99 30,99', 'A'),
    ];
    const { tracks } = await drawnAt(await build(pieces), 13);
    assert.deepEqual(
      tracks.slice(0, 4).map(({ properties }) => properties.tint),
      [0, 1, 0, 0],
    );
  });

  test('a named building has a label unless it has a pin', async () => {
    const named = (name) => area({ building: 'yes', name }, patch);
    const built = await build(
      [named('Town Hall'), named("Jo's Diner")],
      [{ name: 'Jo’s diner', ...at(20, 20) }],
    );
    assert.deepEqual(propertiesIn((await drawnAt(built)).labels), [
      { kind: 'building', name: 'Town Hall', areaM2: 900 },
    ]);
  });
});

describe('clipping', () => {
  const eastmost = (layer) =>
    Math.max(
      ...layer.flatMap(({ geometry }) =>
        geometry.coordinates.flat(3).filter((_, index) => index % 2 === 0),
      ),
    );
  const metresEast = (layer) => Math.round(plane.toXY([eastmost(layer), 0])[0]);

  test('what crosses the outline is cut there, and what lies beyond is dropped', async () => {
    const bowTie = [
      [400, 0],
      [700, 100],
      [700, 0],
      [400, 100],
      [400, 0],
    ];
    const drawn = await drawnAt(
      await build([
        area({ natural: 'water' }, bowTie),
        footway('0,0 900,0'),
        area({ building: 'yes' }, box(495, 200, 560, 260)),
        point({ natural: 'tree' }, 510, 0),
      ]),
    );
    assert.deepEqual(Object.keys(drawn).sort(), ['ground', 'paths', 'water']);
    assert.deepEqual([metresEast(drawn.water), metresEast(drawn.paths)], [500, 502]);
  });

  test('the path to a gate runs on outside, but the street past it is dropped', async () => {
    const street = footway('515,-99 515,99', { name: 'Pavement' });
    const { paths } = await drawnAt(
      await build([point({ entrance: 'main' }, 500, 0), footway('0,0 900,0'), street]),
    );
    assert.equal(metresEast(paths), 530);
    assert.equal(propertiesIn(paths).length, 1);
  });

  const widthOf = async (features) => {
    const { info } = await buildMap(await readFile('map.geojson', geojson(features)), []);
    const [west, lat, east] = info.bounds;
    return Math.round(distanceM({ lat, lng: west }, { lat, lng: east }));
  };
  const square = (tags, size) => area(tags, box(0, 0, size, size));
  const others = [square({ leisure: 'park' }, 900), square({ tourism: 'theme_park' }, 300)];

  test('the outline is found by name, by a named point, by size, or from the whole file', async () => {
    const marker = point({ tourism: 'theme_park', name: 'Test Park' }, 400, 400);
    assert.equal(
      await widthOf([...others, square({ leisure: 'park', name: 'TEST PARK' }, 200)]),
      200,
    );
    assert.equal(await widthOf([...others, marker, square({ leisure: 'park' }, 500)]), 500);
    assert.equal(await widthOf([...others, square({ tourism: 'zoo' }, 100)]), 300);
    assert.equal(await widthOf([footway('0,0 600,0')]), 640);
  });
});

describe('the archive', () => {
  test('states the bounds and zooms of the park, and draws it at every zoom', async () => {
    const built = await build([footway('0,0 100,0')]);
    const { bounds, minZoom, maxZoom } = built.info;
    const archive = openArchive(built.files.get('map/tiles.pmtiles'));
    const header = await archive.getHeader();
    assert.deepEqual([header.minLon, header.minLat, header.maxLon, header.maxLat], bounds);
    assert.deepEqual([header.minZoom, header.maxZoom], [minZoom, maxZoom]);
    const layers = (await archive.getMetadata()).vector_layers;
    assert.deepEqual(
      layers.map(({ id }) => id),
      ['ground', 'paths'],
    );
    for (let zoom = minZoom; zoom <= maxZoom; zoom += 1) {
      assert.deepEqual(Object.keys(await drawnAt(built, zoom)).sort(), ['ground', 'paths']);
    }
  });

  test('finds every tile when there are too many for one directory', async () => {
    const tiles = Array.from({ length: 2500 }, (_, index) => ({
      z: 17,
      x: 1000 + (index % 50),
      y: 2000 + Math.floor(index / 50),
      bytes: Buffer.from(`tile ${index}`),
    }));
    const info = { minZoom: 17, maxZoom: 17, bounds: [0, 0, 1, 1], center: [0, 0] };
    const archive = openArchive(writePmtiles(tiles, info, {}));
    for (const { z, x, y, bytes } of tiles.filter((_, index) => index % 23 === 0)) {
      assert.deepEqual(Buffer.from((await archive.getZxy(z, x, y)).data), bytes);
    }
    assert.equal(await archive.getZxy(17, 999, 2000), undefined);
  });
});

describe('glyphs', () => {
  test('cover labels, their capitals, place names and figures, and no other kanji', async () => {
    const land = area({ place: 'locality', name: 'Færge’s' }, patch);
    const built = await build([land], [{ name: '象のパン', ...at(0, 0) }]);
    for (const font of Object.values(built.info.fonts)) {
      for (const character of 'æÆ’象のパ09m')
        assert.ok(hasGlyph(built, font, character), character);
      assert.equal(hasGlyph(built, font, '豚'), false);
    }
  });

  test('a script that the fonts lack gets a warning, and a range that still loads', async () => {
    const built = await build([footway('0,0 9,0')], [{ name: 'Gate ก', ...at(0, 0) }]);
    assert.equal(hasGlyph(built, built.info.fonts.bold, 'ก'), false);
    assert.match(built.warnings[0].cause, /leave out: ก$/);
  });
});
