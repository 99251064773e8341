import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parkFolder } from '../../park/test/support/parks.js';
import { DEMO_PARK_DIR } from '../../server/lib/paths.js';
import { runCli } from './support/runCli.js';

const check = (dir) => runCli(['park', 'check', dir]);

test('the demo park passes its check without a warning', async () => {
  const { code, out, err } = await check(DEMO_PARK_DIR);
  assert.equal(code, 0, err);
  assert.match(out, /^.+ is ready: \d+ places/);
});

test('a bad folder exits 1 with each file, row and cause, and no stack', async () => {
  const places = 'name,type,lat,lng,owner\nA,ride,52,1\nB,ride,north,1';
  const { code, out, err } = await check(
    parkFolder({ currency: 'pounds' }, { 'places.csv': places }),
  );
  assert.equal(code, 1);
  assert.match(out, /places.csv, row 1: The column "owner" is not known/);
  assert.deepEqual(err.trimEnd().split('\n'), [
    'The park folder has 2 problems:',
    '  park.json, row 1: currency: Use an ISO 4217 code, like USD.',
    '  places.csv, row 3: lat is "north", but must be a number from -90 to 90.',
  ]);
});
