import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { area, box, footway, line, plane, point } from './sketch.js';
import { walksOn } from './support.js';

const BRIDGE = { bridge: 'yes', layer: '1' };
const STEPS = { highway: 'steps' };
const PLAZA = { highway: 'pedestrian', area: 'yes' };
const STEP_FREE = { stepFree: true };

function assertAbout(walk, metres, within = 2) {
  assert.ok(walk, 'there is a route');
  assert.ok(Math.abs(walk.distanceM - metres) <= within, `${walk.distanceM} m, not ${metres} m`);
}

describe('junctions', () => {
  const street = footway('-200,0 200,0');
  const northwards = (walk) => walk([-200, 0], [0, 200]);

  test('a path that stops within 3 m of another joins it, and one further off does not', async () => {
    assertAbout(northwards(await walksOn([street, footway('0,2.8 0,200')])), 400);
    assert.equal(northwards(await walksOn([street, footway('0,3.3 0,200')])), null);
  });

  test('paths that cross with no shared point join', async () => {
    assertAbout(northwards(await walksOn([street, footway('0,-50 0,200')])), 400);
  });

  test('two paths that meet beside a third join it too', async () => {
    const fork = [footway('0,1 0,200'), footway('0,1 100,100')];
    assertAbout(northwards(await walksOn([street, ...fork])), 400);
  });

  test('a long straight path through a crowded park is no heap of overlaps', async () => {
    const rungs = Array.from({ length: 1200 }, (_, index) => {
      const [x, y] = [(index % 40) * 10, Math.floor(index / 40) * 10];
      return footway(`${x},${y} ${x + 4},${y}`);
    });
    const walk = await walksOn([...rungs, footway('0,0 400,300')]);
    assertAbout(walk([0, 0], [400, 300]), 500);
  });

  test('a fence keeps a near miss apart', async () => {
    const fence = line({ barrier: 'fence' }, '-20,1 20,1');
    assert.equal(northwards(await walksOn([street, fence, footway('0,2 0,200')])), null);
  });

  const overhead = {
    'crosses it': [footway('0,-50 0,200', BRIDGE)],
    'has no layer': [footway('0,-50 0,200', { bridge: 'yes' })],
    'is a tunnel': [footway('0,-50 0,200', { tunnel: 'yes' })],
    'ends just past it': [footway('0,-2 0,200', BRIDGE)],
    'is drawn in pieces that meet above it': [
      footway('0,-50 0,1', BRIDGE),
      footway('0,1 0,200', BRIDGE),
    ],
  };
  for (const [how, ways] of Object.entries(overhead)) {
    test(`a bridge does not join the path beneath when it ${how}`, async () => {
      assert.equal(northwards(await walksOn([street, ...ways])), null);
    });
  }

  test('nor when both have a corner at the crossing, or the path ends under it', async () => {
    const bridge = footway('0,-50 0,0 0,200', BRIDGE);
    for (const beneath of ['-200,0 0,0 200,0', '-200,0 -1,0']) {
      assert.equal(northwards(await walksOn([footway(beneath), bridge])), null);
    }
  });

  test('a bridge joins the paths at its ends across a small gap', async () => {
    const ways = [street, footway('0,2 0,50', BRIDGE), footway('0,52 0,200')];
    assertAbout(northwards(await walksOn(ways)), 400);
  });

  test('a bridge joins two halves of a park across a road outside it', async () => {
    const ways = [footway('300,0 490,0'), footway('490,0 530,50 490,100', BRIDGE)];
    const walk = await walksOn([...ways, footway('490,100 300,100')]);
    assertAbout(walk([300, 0], [300, 100]), 508);
  });
});

describe('short cuts', () => {
  const around = footway('-100,0 0,0 0,150 100,150 100,0 200,0');
  const across = (walk, options) => walk([-100, 0], [200, 0], options);
  const withShortCut = (tags) => walksOn([around, footway('0,0 100,0', tags)]);

  const open = [{}, { access: 'customers' }, { access: 'no', foot: 'yes' }];
  for (const tags of [...open, { highway: 'service', foot: 'yes' }]) {
    test(`guests take one tagged ${JSON.stringify(tags)}`, async () => {
      assertAbout(across(await withShortCut(tags)), 300);
    });
  }

  const shut = [{ access: 'private' }, { access: 'no' }, { foot: 'no' }, { highway: 'service' }];
  const queues = [
    { oneway: 'yes' },
    { oneway: '-1' },
    { footway: 'queue' },
    { name: 'Comet Queue' },
  ];
  for (const tags of [...shut, ...queues]) {
    test(`guests go around one tagged ${JSON.stringify(tags)}`, async () => {
      assertAbout(across(await withShortCut(tags)), 600);
    });
  }

  test('a queue line is walked when nothing else leads on, and a private path never', async () => {
    const only = (tags) =>
      walksOn([footway('-100,0 0,0'), footway('0,0 100,0', tags), footway('100,0 200,0')]);
    assertAbout(across(await only({ oneway: 'yes' })), 300);
    for (const tags of shut) assert.equal(across(await only(tags)), null);
  });

  test('a repair does not hop over a short private path or a locked gate', async () => {
    const gate = point({ barrier: 'gate', access: 'private' }, 50, 0);
    const hop = [footway('0,0 49,0'), footway('49,0 51,0', shut[0]), footway('51,0 100,0')];
    assertAbout(across(await walksOn([around, ...hop])), 600);
    assertAbout(across(await walksOn([around, gate, footway('0,0 50,0 100,0')])), 600);
  });

  test('guests are not led out through a car park to save a little', async () => {
    const carPark = area({ amenity: 'parking' }, box(20, -40, 80, -2));
    const walk = await walksOn([
      footway('-100,0 0,0 50,60 100,0 200,0'),
      footway('0,0 100,0'),
      carPark,
    ]);
    assertAbout(across(walk), 356);
  });

  test('a step-free walk takes the ramp, and says nothing of steps', async () => {
    for (const tags of [STEPS, { wheelchair: 'no' }]) {
      const walk = await withShortCut(tags);
      assertAbout(across(walk), 300);
      assertAbout(across(walk, STEP_FREE), 600);
      assert.deepEqual([across(walk).hasSteps, across(walk, STEP_FREE).hasSteps], [true, false]);
    }
  });

  test('steps with a wheelchair ramp are step-free', async () => {
    assertAbout(across(await withShortCut({ ...STEPS, 'ramp:wheelchair': 'yes' }), STEP_FREE), 300);
  });

  test('a flight shorter than a lost junction still counts as steps', async () => {
    for (const flight of ['49,0 51,0', '49.4,0 50.6,0']) {
      const ways = [footway('0,0 49,0'), footway(flight, STEPS), footway('51,0 100,0')];
      assertAbout(across(await walksOn([around, ...ways]), STEP_FREE), 600);
    }
  });
});

describe('plazas', () => {
  const square = box(0, 0, 60, 60);
  const approaches = [footway('-100,30 0,30'), footway('60,30 160,30')];
  const across = (walk, options) => walk([-100, 30], [160, 30], options);

  test('a walk goes straight across', async () => {
    const walk = await walksOn([area(PLAZA, square), ...approaches]);
    assertAbout(across(walk), 260, 3);
  });

  test('a guest in the middle of a wide one can set off', async () => {
    const walk = await walksOn([area(PLAZA, box(0, -200, 400, 200)), approaches[0]]);
    assertAbout(walk([200, 30], [-100, 30]), 310, 15);
  });

  test('plazas that touch are one floor, which paths may stop just short of', async () => {
    const halves = [area(PLAZA, box(0, 0, 30, 60)), area(PLAZA, box(30, 0, 60, 60))];
    const walk = await walksOn([...halves, footway('-100,30 -2,30'), footway('62,30 160,30')]);
    assertAbout(across(walk), 260, 3);
  });

  const middle = box(20, 10, 40, 50);
  const obstacles = {
    hole: [area(PLAZA, square, middle)],
    building: [area(PLAZA, square), area({ building: 'yes' }, middle)],
    pond: [area(PLAZA, square), area({ natural: 'water' }, middle)],
  };
  for (const [name, features] of Object.entries(obstacles)) {
    test(`a walk goes around a ${name}`, async () => {
      const walk = across(await walksOn([...features, ...approaches]));
      assertAbout(walk, 279, 4);
      const corners = walk.polyline.map(plane.toXY);
      assert.ok(corners.some(([, y]) => y <= 10 || y >= 50));
    });
  }

  test('a lawn beneath a plaza is no obstacle', async () => {
    const lawn = area({ landuse: 'grass' }, box(-50, -50, 110, 110));
    assertAbout(across(await walksOn([lawn, area(PLAZA, square), ...approaches])), 260, 3);
  });

  test('a private one is not crossed', async () => {
    const yard = area({ ...PLAZA, access: 'private' }, square);
    assert.equal(across(await walksOn([yard, ...approaches])), null);
  });

  test('a bridge over one does not join it', async () => {
    const bridge = [footway('30,-150 30,30', BRIDGE), footway('30,30 30,200', BRIDGE)];
    const walk = await walksOn([area(PLAZA, square), ...approaches, ...bridge]);
    assert.equal(walk([-100, 30], [30, 200]), null);
  });

  test('a few steps between two are not hopped over', async () => {
    const halves = [area(PLAZA, box(0, 0, 29, 60)), area(PLAZA, box(31, 0, 60, 60))];
    const walk = await walksOn([...halves, footway('29,30 31,30', STEPS), ...approaches]);
    assert.equal(across(walk).hasSteps, true);
    assert.equal(across(walk, STEP_FREE), null);
  });
});

test('a place beside a scrap of path is reached from the real path behind it', async () => {
  const walk = await walksOn([footway('-200,0 200,0'), footway('0,20 10,20')]);
  assertAbout(walk([-200, 0], [0, 22]), 222);
});
