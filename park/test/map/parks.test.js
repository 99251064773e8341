import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import fc from 'fast-check';

import { distanceM, isInside, localPlane, progressAlong } from '../../../core/geo.js';
import { unpackGraph } from '../../../core/pathGraph.js';
import { mainEntrance } from '../../../core/placeCategories.js';
import { createRouter } from '../../../core/router.js';
import { openNodes, plainDijkstra } from '../../../core/test/support/dijkstra.js';
import { DEMO_PARK_DIR } from '../../../server/lib/paths.js';
import { needsRealData, realData } from '../support/parks.js';
import { drawnAt, hasGlyph } from './support.js';

// Loaded after the support module has chosen the cache folder.
const { loadPark } = await import('../../loadPark.js');

const pointAt = ([lng, lat]) => ({ lat, lng });

/** The checks that every park passes. `more` adds a park's own, given a function for the park. */
function describePark(name, dir, layers, more) {
  describe(name, dir === DEMO_PARK_DIR ? {} : needsRealData, () => {
    let park;
    before(async () => {
      park = await loadPark(dir);
      park.router = createRouter(park.map.graph);
    });

    test('is drawn far out and close in, and every name can be written', async () => {
      const { info } = park.map;
      assert.ok((await drawnAt(park.map, info.minZoom)).ground);
      const drawn = await drawnAt(park.map);
      for (const layer of ['ground', 'buildings', 'paths', 'water', ...layers]) {
        assert.ok(drawn[layer], layer);
      }
      const named = [...park.places, ...(drawn.labels ?? []).map((label) => label.properties)];
      for (const character of new Set(named.flatMap((one) => [...one.name.replace(/\s/g, '')]))) {
        assert.ok(hasGlyph(park.map, info.fonts.regular, character), character);
      }
      assert.ok(park.places.every((place) => isInside(info.outline, place, 100)));
    });

    test('has walks as long as a plain Dijkstra finds them', () => {
      const paths = unpackGraph(park.map.graph);
      const { toLngLat } = localPlane(park.map.graph.origin);
      // Where a bridge passes over a node, a position does not say which of the two is meant.
      const sharers = new Map();
      for (const xy of paths.nodes) sharers.set(`${xy}`, (sharers.get(`${xy}`) ?? 0) + 1);
      const node = fc.constantFrom(
        ...openNodes(paths).filter((one) => sharers.get(`${paths.nodes[one]}`) === 1),
      );
      const ends = fc.array(node, { minLength: 20, maxLength: 20 });
      const agrees = fc.property(node, ends, fc.boolean(), (start, goals, stepFree) => {
        const expected = plainDijkstra(paths, start, { stepFree });
        for (const goal of goals) {
          const [from, to] = [start, goal].map((one) => pointAt(toLngLat(paths.nodes[one])));
          const walk = park.router.route(from, to, { stepFree });
          const { cost, metres } = expected[goal];
          if (cost === Infinity) assert.equal(walk, null);
          else assert.ok(Math.abs(walk.distanceM - metres) <= 1, `${walk.distanceM} ≠ ${metres}`);
        }
      });
      fc.assert(agrees, { seed: 5, numRuns: 10 });
    });

    more(() => park);
  });
}

function reachedShare({ router, places }, from, options) {
  const distances = router.distancesFrom(from, places, options);
  return distances.filter((metres) => metres !== null).length / places.length;
}

/** Checks each leg of some walks against the footpaths and plazas in the park's own file. */
function assertWalksFollowPaths({ dir, router, places }, from) {
  const { features } = JSON.parse(readFileSync(path.join(dir, 'map.geojson')));
  const walkable = features.filter(
    ({ properties: { highway, access } }) =>
      highway && highway !== 'service' && access !== 'private',
  );
  const shapes = (type) =>
    walkable
      .filter(({ geometry }) => geometry.type === type)
      .map((one) => one.geometry.coordinates);
  const [lines, plazas] = [shapes('LineString'), shapes('Polygon')];
  const walks = places.filter((_, index) => index % 5 === 0).map((to) => router.route(from, to));
  const midpoints = new Map();
  for (const { polyline } of walks.filter(Boolean)) {
    // The first and last legs lead to the pins.
    for (let index = 2; index < polyline.length - 1; index += 1) {
      const middle = [0, 1].map((axis) => (polyline[index - 1][axis] + polyline[index][axis]) / 2);
      midpoints.set(`${middle}`, pointAt(middle));
    }
  }
  assert.ok(midpoints.size > 100);
  for (const point of midpoints.values()) {
    const isOnPath = () => lines.some((line) => progressAlong(line, point).offM <= 1.6);
    assert.ok(
      isInside(plazas, point) || isOnPath() || isInside(plazas, point, 1.6),
      JSON.stringify(point),
    );
  }
}

const named = ({ places }, pattern) => places.filter(({ name }) => pattern.test(name));

describePark('the demo park', DEMO_PARK_DIR, ['lands', 'trees', 'tracks', 'plazas'], (park) => {
  test('every place can be reached from the main entrance, without steps too', () => {
    for (const stepFree of [false, true]) {
      assert.equal(reachedShare(park(), mainEntrance(park().places), { stepFree }), 1);
    }
    assert.deepEqual(park().map.warnings, []);
  });

  test('walks follow its paths', () => assertWalksFollowPaths(park(), mainEntrance(park().places)));
});

describePark('Kings Island', realData('parks/kings-island'), ['lands', 'tracks'], (park) => {
  test('97% of places can be reached from the main entrance, and the rest are listed', () => {
    const share = reachedShare(park(), mainEntrance(park().places));
    assert.ok(share >= 0.97, `${share}`);
    assert.equal(park().map.warnings.length, Math.round((1 - share) * park().places.length));
  });

  test('walks follow its paths', () => assertWalksFollowPaths(park(), mainEntrance(park().places)));
});

describePark('Disneyland', realData('parks/disneyland'), ['plazas', 'tracks'], (park) => {
  test('a ride that is named many times is one place', () => {
    assert.equal(named(park(), /Small World/).length, 1);
    assert.equal(named(park(), /Explorer Canoes/).length, 1);
  });

  test('walks follow its paths and plazas, and do not cross to the island', () => {
    const [dumbo] = named(park(), /Dumbo/);
    assertWalksFollowPaths(park(), dumbo);
    assert.ok(reachedShare(park(), dumbo, { stepFree: true }) > 0.85);
    assert.equal(park().router.route(dumbo, { lat: 33.8123775, lng: -117.9210279 }), null);
  });
});

describePark('Tivoli', realData('parks/tivoli'), ['plazas', 'entrances'], (park) => {
  test("the city is left out, and a tower's height is no limit", () => {
    const [west, south, east, north] = park().map.info.bounds;
    assert.ok(distanceM(pointAt([west, south]), pointAt([east, north])) < 600);
    assert.equal(named(park(), /Design Centre/).length, 0);
    assert.equal(named(park(), /Himmelskibet/)[0].heightMinCm, null);
    assert.equal(reachedShare(park(), mainEntrance(park().places)), 1);
  });
});

describePark('Ueno Zoo', realData('parks/ueno-zoo'), ['lands', 'greenery'], (park) => {
  test('its gardens are lands, and a guest can walk from one to the other', () => {
    const [[panda], [okapi]] = [named(park(), /ジャイアントパンダ/), named(park(), /オカピ/)];
    assert.deepEqual(
      [panda.area, okapi.area].map((land) => land.at(-3)),
      ['東', '西'],
    );
    assert.ok(park().router.route(panda, okapi));
    assert.ok(reachedShare(park(), panda) >= 0.97);
  });

  test('its glyphs stay small', () => {
    const glyphs = [...park().map.files].filter(([name]) => name.includes('glyphs'));
    assert.ok(glyphs.reduce((sum, [, bytes]) => sum + bytes.length, 0) < 500_000);
  });
});
