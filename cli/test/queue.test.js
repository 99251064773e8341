import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { book, guestWith, minutesOn, queuePark } from '../../server/test/support/queue.js';
import { startTestServer } from '../../server/test/support/servers.js';
import { runCli } from './support/runCli.js';

const server = await startTestServer({ PARK_DIR: queuePark() });
after(() => server.stop());

const operator = (...args) =>
  runCli(['operator', ...args], {
    env: { OPERATOR_KEY: server.env.OPERATOR_KEY, API_URL: server.url },
  });

test('staff add a slot and scan its guest, and a refusal exits 2', async () => {
  const { code, out } = await operator('add-slot', 'comet', minutesOn(30), minutesOn(45), '12');
  assert.equal(code, 0);
  assert.match(out, /T10:30:00.000Z to .* 12 places/);
  const guest = await guestWith(server, 1);
  await book(guest, { id: out.split(' ')[0] }, guest.ids).expect(201);

  const scan = () => operator('ride-scan', guest.tickets[0].shortCode, '--place', 'comet');
  assert.deepEqual(await scan(), { code: 2, out: `tooEarly  from ${minutesOn(30)}\n`, err: '' });
  await server.setClock(minutesOn(30));
  assert.deepEqual(await scan(), { code: 0, out: 'redeemed\n', err: '' });
});
