import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';

import { ROOT } from '../../server/lib/paths.js';
import { book, guestWith, minutesOn, queuePark } from '../../server/test/support/queue.js';
import { startTestServer } from '../../server/test/support/servers.js';

const server = await startTestServer({ PARK_DIR: queuePark() });
after(() => server.stop());

const operator = (...args) =>
  promisify(execFile)(process.execPath, [path.join(ROOT, 'cli/main.js'), 'operator', ...args], {
    env: { OPERATOR_KEY: server.env.OPERATOR_KEY, API_URL: server.url },
  });

test('staff add a slot and scan its guest, and a refusal exits 2', async () => {
  const { stdout } = await operator('add-slot', 'comet', minutesOn(30), minutesOn(45), '12');
  assert.match(stdout, /T10:30:00.000Z to .* 12 places/);
  const guest = await guestWith(server, 1);
  await book(guest, { id: stdout.split(' ')[0] }, guest.ids).expect(201);

  const scan = () => operator('ride-scan', guest.tickets[0].shortCode, '--place', 'comet');
  await assert.rejects(scan, { code: 2, stdout: `tooEarly  from ${minutesOn(30)}\n` });
  await server.setClock(minutesOn(30));
  assert.equal((await scan()).stdout, 'redeemed\n');
});
