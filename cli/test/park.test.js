import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

import { parkFolder } from '../../park/test/support/parks.js';
import { DEMO_PARK_DIR, ROOT } from '../../server/lib/paths.js';

const check = (dir) =>
  spawnSync(process.execPath, ['cli/main.js', 'park', 'check', dir], {
    cwd: ROOT,
    encoding: 'utf8',
  });

test('the demo park passes its check without a warning', () => {
  const { status, stdout, stderr } = check(DEMO_PARK_DIR);
  assert.equal(status, 0, stderr);
  assert.match(stdout, /^.+ is ready: \d+ places/);
});

test('a bad folder exits 1 with each file, row and cause, and no stack', () => {
  const places = 'name,type,lat,lng,owner\nA,ride,52,1\nB,ride,north,1';
  const { status, stdout, stderr } = check(
    parkFolder({ currency: 'pounds' }, { 'places.csv': places }),
  );
  assert.equal(status, 1);
  assert.match(stdout, /places.csv, row 1: The column "owner" is not known/);
  assert.deepEqual(stderr.trimEnd().split('\n'), [
    'The park folder has 2 problems:',
    '  park.json, row 1: currency: Use an ISO 4217 code, like USD.',
    '  places.csv, row 3: lat is "north", but must be a number from -90 to 90.',
  ]);
});
