import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { localPlane } from '../geo.js';
import { BY_CAR_PARK, LAST_RESORT, STEPS, UNITS_PER_M, unpackGraph } from '../pathGraph.js';
import { createRouter, MAX_OFF_PATH_M } from '../router.js';
import { openNodes, plainDijkstra } from './support/dijkstra.js';

const origin = [12.5, 55.6];
const plane = localPlane(origin);
const graphOf = (metres, edges) => ({ origin, nodes: metres.map((m) => m * UNITS_PER_M), edges });

function at(x, y) {
  const [lng, lat] = plane.toLngLat([x, y]);
  return { lat, lng };
}
const cornersOf = ({ polyline }) =>
  polyline.map((position) => plane.toXY(position).map(Math.round).join()).join(' ');

const bend = createRouter(graphOf([0, 0, 200, 0, 200, 200], [0, 1, 0, 1, 2, 0]));

test('a walk joins and leaves the path at the nearest spots, not at its corners', () => {
  const walk = bend.route(at(100, -10), at(220, 50));
  assert.equal(cornersOf(walk), '100,-10 100,0 200,0 200,50 220,50');
  assert.deepEqual([walk.distanceM, walk.minutes], [180, 3]);
});

test('a walk along one piece of path goes to neither end of it', () => {
  assert.equal(cornersOf(bend.route(at(120, 0), at(80, 0))), '120,0 80,0');
});

test('a walk to where one stands is still a line', () => {
  const walk = bend.route(at(50, 0), at(50, 0));
  assert.deepEqual([walk.polyline.length, walk.distanceM], [2, 0]);
});

test('there is no walk to or from a point far from every path, or with no paths', () => {
  const [near, far] = [at(50, 1 - MAX_OFF_PATH_M), at(50, -1 - MAX_OFF_PATH_M)];
  assert.deepEqual(bend.distancesFrom(at(0, 0), [near, far]), [49 + MAX_OFF_PATH_M, null]);
  assert.equal(bend.route(far, near), null);
  for (const graph of [undefined, graphOf([], [])]) {
    assert.equal(createRouter(graph).route(near, near), null);
    assert.deepEqual(createRouter(graph).distancesFrom(near, [near]), [null]);
  }
});

test('a pin beside a queue line is reached from the open path just beyond', () => {
  const router = createRouter(graphOf([0, 0, 200, 0, 0, 15], [0, 1, 0, 1, 2, LAST_RESORT]));
  assert.equal(router.route(at(0, 0), at(20, 14)).distanceM, 34);
});

test('on any graph, walks are as long as a plain Dijkstra finds them', () => {
  const SIDE = 5;
  // A grid with its nodes nudged: no two edges cross, and walks seldom tie.
  const nudges = fc.array(fc.nat(300), { minLength: 2 * SIDE ** 2, maxLength: 2 * SIDE ** 2 });
  const kind = fc.constantFrom(0, 0, 0, STEPS, LAST_RESORT, BY_CAR_PARK, null);
  const kinds = fc.array(kind, { minLength: 2 * SIDE ** 2, maxLength: 2 * SIDE ** 2 });
  const agrees = fc.property(
    nudges,
    kinds,
    fc.nat(),
    fc.boolean(),
    (nudge, flags, pick, stepFree) => {
      const graph = { origin, nodes: [], edges: [] };
      for (let node = 0; node < SIDE ** 2; node += 1) {
        const [column, row] = [node % SIDE, Math.floor(node / SIDE)];
        graph.nodes.push(column * 1000 + nudge[2 * node], row * 1000 + nudge[2 * node + 1]);
        const [left, below] = flags.slice(2 * node);
        if (column > 0 && left !== null) graph.edges.push(node - 1, node, left);
        if (row > 0 && below !== null) graph.edges.push(node - SIDE, node, below);
      }
      const paths = unpackGraph(graph);
      const ends = openNodes(paths);
      fc.pre(ends.length > 0);
      const start = ends[pick % ends.length];
      const expected = plainDijkstra(paths, start, { stepFree });
      const router = createRouter(graph);
      const [from, ...points] = [start, ...ends].map((node) => at(...paths.nodes[node]));
      const distances = router.distancesFrom(from, points, { stepFree });
      ends.forEach((node, index) => {
        const { cost, metres } = expected[node];
        const walk = router.route(from, points[index], { stepFree });
        for (const found of [walk?.distanceM ?? null, distances[index]]) {
          if (cost === Infinity) assert.equal(found, null);
          else
            assert.ok(found !== null && Math.abs(found - metres) <= 0.51, `${found} ≠ ${metres}`);
        }
        assert.ok(!(stepFree && walk?.hasSteps));
      });
    },
  );
  fc.assert(agrees, { seed: 5, numRuns: 200 });
});
