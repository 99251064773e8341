import assert from 'node:assert/strict';
import { readdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { ParkError } from '../../problems.js';
import { area, box, footway, geojson, OUTLINE, plane, point } from './sketch.js';
import {
  build,
  buildMap,
  cacheHome,
  drawnAt,
  folderWith,
  placesFromMap,
  readFeatures,
  readFile,
  readMap,
  SETTINGS,
} from './support.js';

const refusal = (file, pattern) => (error) => {
  assert.ok(error instanceof ParkError, error.stack);
  assert.equal(error.problems[0].file, file);
  assert.match(error.problems[0].cause, pattern);
  return true;
};

describe('the three formats', () => {
  const corners = [...box(-100, -100, 100, 100).slice(1), ...box(0, 0, 50, 50).slice(1)];
  const nodes = [...corners, [-50, -50], [-50, 50]].map((xy, index) => {
    const [lon, lat] = plane.toLngLat(xy);
    return { type: 'node', id: index + 1, lat, lon };
  });
  nodes[8].tags = { amenity: 'cafe', name: 'Tea & "Cake"' };
  const ways = [
    { id: 1, nodes: [1, 2, 3, 4, 1], tags: { tourism: 'theme_park', name: 'Test Park' } },
    { id: 2, nodes: [5, 6, 7] },
    { id: 3, nodes: [5, 8, 7] },
    { id: 4, nodes: [9, 10, 999], tags: { highway: 'footway' } },
  ].map((way) => ({ type: 'way', ...way }));
  const members = [2, 3].map((ref) => ({ type: 'way', ref, role: 'outer' }));
  const lake = {
    type: 'relation',
    id: 1,
    members,
    tags: { type: 'multipolygon', natural: 'water' },
  };

  const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('"', '&quot;');
  const toXml = ({ type, id, lat, lon, ...rest }) =>
    [
      `<${type} id="${id}"${lat ? ` lat="${lat}" lon="${lon}"` : ''}>`,
      ...(rest.nodes ?? []).map((ref) => `<nd ref="${ref}"/>`),
      ...(rest.members ?? []).map(({ ref }) => `<member type="way" ref="${ref}" role="outer"/>`),
      ...Object.entries(rest.tags ?? {}).map(([k, v]) => `<tag k="${k}" v="${escaped(v)}"/>`),
      `</${type}>`,
    ].join('\n');
  const geometryOf = (way) =>
    way.nodes.map((id) =>
      nodes[id - 1] ? { lat: nodes[id - 1].lat, lon: nodes[id - 1].lon } : null,
    );
  const inPlace = [
    nodes[8],
    ...[ways[0], ways[3]].map((way) => ({ ...way, geometry: geometryOf(way) })),
    {
      ...lake,
      members: members.map((one) => ({ ...one, geometry: geometryOf(ways[one.ref - 1]) })),
    },
  ];
  const elements = [...nodes, ...ways, lake];
  const files = {
    'OSM XML': ['map.osm', `<?xml version="1.0"?><osm>${elements.map(toXml).join('')}</osm>`],
    'Overpass JSON': ['map.json', JSON.stringify({ elements })],
    'Overpass JSON with positions in place': ['map.json', JSON.stringify({ elements: inPlace })],
    'GeoJSON saved with a byte order mark and capitals': [
      'Map.GeoJSON',
      `\uFEFF${geojson([
        area(ways[0].tags, box(-100, -100, 100, 100)),
        area({ natural: 'water', name: null }, box(0, 0, 50, 50).slice(1)),
        point({ tags: nodes[8].tags }, -50, -50),
        footway('-50,-50 -50,50'),
        { type: 'Feature', properties: null, geometry: null },
      ])}`,
    ],
  };
  for (const [format, [name, content]] of Object.entries(files)) {
    test(`${format} gives the same park`, async () => {
      const map = await readFile(name, content);
      const places = placesFromMap(map);
      const built = await buildMap(map, places);
      assert.deepEqual(
        places.map((place) => place.name),
        ['Tea & "Cake"'],
      );
      assert.deepEqual(Object.keys(await drawnAt(built)).sort(), ['ground', 'paths', 'water']);
      assert.deepEqual(built.graph.nodes, [-500, -500, -500, 500]);
      assert.deepEqual(built.warnings, []);
    });
  }

  test("the credit is the park's, or else the data's own", async () => {
    const creditOf = async (...file) =>
      (await buildMap(await readFile(...file), [])).info.attribution;
    assert.equal(await creditOf(...files['OSM XML']), '© OpenStreetMap contributors');
    assert.equal(await creditOf(...files['OSM XML'], { attribution: '© Us' }), '© Us');
    const credited = JSON.stringify({ attribution: '© Survey', features: [OUTLINE] });
    assert.equal(await creditOf('map.geojson', credited), '© Survey');
  });
});

describe('refusals', () => {
  const one = (type, coordinates) => geojson([{ geometry: { type, coordinates } }]);
  const broken = {
    'an empty file': ['map.osm', ' \n', /empty/],
    'JSON that is cut short': ['map.geojson', geojson([OUTLINE]).slice(0, -9), /not valid JSON/],
    'XML that is cut short': ['map.osm', '<osm>\n<node id="1" lat="1"', /well-formed XML \(at 2:/],
    'a web page': ['map.osm', '<html><body>Busy</body></html>', /begins with <html>/],
    'XML that defines entities': [
      'map.osm',
      '<!DOCTYPE osm [<!ENTITY a "b">]><osm>&a;</osm>',
      /XML/,
    ],
    'JSON that is no map': ['map.json', '[1, 2]', /Expected a GeoJSON/],
    'no features': ['map.geojson', geojson([]), /nothing to draw/],
    'a timed-out query': [
      'map.json',
      '{"elements":[],"remark":"runtime error: timed out"}',
      /timed out/,
    ],
    'swapped coordinates': ['map.geojson', one('Point', [33.8, -117.9]), /Feature 1 .* swapped/],
    'projected coordinates': ['map.geojson', one('Point', [530000, 180000]), /WGS 84/],
    'words for numbers': ['map.geojson', one('Point', ['a', 'b']), /not two numbers/],
    'a node with no position': [
      'map.osm',
      '<osm><node id="7" lat="x" lon="1"><tag k="a" v="b"/></node></osm>',
      /lat of node 7/,
    ],
    'too little nesting': ['map.geojson', one('Polygon', [1, 2]), /do not fit/],
    'a whole region': ['map.geojson', geojson([footway('0,0 50000,0')]), /km across/],
    'too many points': [
      'map.geojson',
      one('MultiPoint', Array(1_000_001).fill([0, 0])),
      /1,000,000 points/,
    ],
  };
  for (const [what, [name, content, pattern]] of Object.entries(broken)) {
    test(what, () => assert.rejects(readFile(name, content), refusal(name, pattern)));
  }

  test('a file past the size limit', async () => {
    const dir = folderWith({ 'map.osm': '' });
    truncateSync(path.join(dir, 'map.osm'), 51 * 2 ** 20);
    await assert.rejects(readMap(dir, SETTINGS), refusal('map.osm', /51 MB.*limit is 50 MB/));
  });

  test('two map files', async () => {
    const dir = folderWith({ 'map.geojson': geojson([OUTLINE]), 'map.osm': '<osm/>' });
    await assert.rejects(readMap(dir, SETTINGS), refusal('map.geojson', /also a map\.osm/));
  });

  test('a heap of paths in one spot', async () => {
    const heap = Array.from({ length: 300 }, (_, index) => footway(`${index / 100},0 0,100`));
    await assert.rejects(build(heap), refusal('map.geojson', /overlap in one spot/));
  });

  test('any JSON is read or refused, and never crashes the reader', () => {
    const junk = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.array(fc.nat(3), { maxLength: 5 }));
    const some = (fields) => fc.oneof(junk, fc.record(fields, { requiredKeys: [] }));
    const list = (item) => fc.oneof(junk, fc.array(item, { maxLength: 4 }));
    const types = fc.constantFrom('Point', 'MultiLineString', 'Polygon', 'node', 'way', 'relation');
    const geometry = some({ type: types, coordinates: list(list(junk)), geometries: junk });
    const member = some({ type: types, ref: fc.nat(3), role: junk, geometry: list(junk) });
    const element = some({
      type: types,
      id: fc.nat(3),
      tags: fc.oneof(junk, fc.constant({ type: 'multipolygon' })),
      lat: junk,
      nodes: junk,
      center: junk,
      geometry: junk,
      members: list(member),
    });
    const file = fc.oneof(
      fc.record({ features: list(some({ properties: junk, geometry })) }),
      fc.record({ elements: list(element), remark: junk }),
    );
    const isReadOrRefused = (data) =>
      readFile('map.json', JSON.stringify(data)).then(Boolean, (error) => {
        if (!(error instanceof ParkError)) throw error;
      });
    return fc.assert(fc.asyncProperty(file, isReadOrRefused), { seed: 5, numRuns: 300 });
  });
});

test('a folder with no map file has no map', async () => {
  assert.equal(await readMap(folderWith({}), SETTINGS), null);
});

describe('the cache', () => {
  const folder = path.join(cacheHome, 'theme-park-guide/maps');
  const entries = () => readdirSync(folder).map((name) => path.join(folder, name));
  const stamps = () => entries().map((file) => [file, statSync(file).ino]);
  const features = [footway('0,0 123,0')];

  test('answers a second build without writing again', async () => {
    const first = await build(features);
    const before = stamps();
    assert.deepEqual(await build(features), first);
    assert.deepEqual(stamps(), before);
  });

  test('is not used for another map, or for other places', async () => {
    const first = await build(features);
    assert.notDeepEqual((await build([footway('0,0 124,0')])).graph, first.graph);
    const map = await readFeatures(features);
    assert.equal((await buildMap(map, [{ name: 'Far', lat: 0, lng: 0 }])).warnings.length, 1);
  });

  test('replaces a damaged entry', async () => {
    const first = await build(features);
    for (const file of entries()) writeFileSync(file, 'damaged', { flag: 'a' });
    assert.deepEqual(await build(features), first);
  });
});
