import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';

import dotenv from 'dotenv';

import { parkFolder } from '../../park/test/support/parks.js';
import { readConfig } from '../../server/config.js';
import { secretsIn } from '../../server/demo/dataFolder.js';
import { OPERATOR_KEY } from '../../server/test/support/client.js';
import { scratchDir } from '../../server/test/support/database.js';
import { buy, buyTickets, payFor } from '../../server/test/support/sales.js';
import { startTestServer, TEST_NOW } from '../../server/test/support/servers.js';
import { runCli } from './support/runCli.js';

const products = [{ id: 'day', name: 'Day ticket', priceMinor: 8400, maxPerOrder: 10 }];
const server = await startTestServer({ PARK_DIR: parkFolder({ currency: 'JPY', products }) });
after(() => server.stop());
const cwd = scratchDir();

const run = (args, { input, ...env } = {}) =>
  runCli(args, { cwd, input, env: { OPERATOR_KEY, API_URL: server.url, ...env } });

async function operator(...args) {
  const { code, out, err } = await run(['operator', ...args]);
  assert.equal(code, 0, err);
  return out;
}

test('support finds an order, reissues and refunds, and the books show it', async () => {
  const guest = await server.newGuest({ email: 'a+b@example.com', displayName: 'Ada\u009b' });
  const order = await buy(guest, { qty: 2 });
  await payFor(guest, order);
  const [first, second] = order.tickets;
  const found = await operator('find', guest.email);
  assert.match(found, new RegExp(`^${order.reference}  paid  for 2027-07-10  ¥16,800`));
  assert.ok(found.includes(first.shortCode) && !found.includes('\u009b'));

  assert.ok((await operator('reissue', first.shortCode)).startsWith(first.id));
  assert.match(
    await operator('refund', order.reference, '--ticket', second.id),
    /refund {2}¥8,400/,
  );
  const [chargeId] = (await operator('refunds-due')).split(' ');
  assert.match(await operator('refund-charge', chargeId), /refunded/);
  assert.equal(await operator('refunds-due'), 'None found.\n');

  assert.match(await operator('sales', '--from', '2027-07-10'), /,refund,.*,-1,-8400,-8400,JPY,/);
  const entries = JSON.parse(await operator('audit', '--subject', order.id, '--json'));
  assert.deepEqual(
    entries.map(({ action }) => action),
    ['charge.refund', 'order.refund', 'ticket.reissue'],
  );
  const [code] = (await operator('reset-code', guest.email)).split(' ');
  const reset = { email: guest.email, code, newPassword: 'battery staple' };
  await server.visitor.post('/auth/reset', reset).expect(200);
});

test("a gate's key scans, cannot refund, and stops when it is revoked", async () => {
  const { id, key } = JSON.parse(await operator('keys', 'create', 'gate', 'North 1', '--json'));
  const asGate = (...args) => run(['operator', ...args], { OPERATOR_KEY: key });
  const [{ shortCode, orderId }] = await buyTickets(await server.newGuest());
  assert.equal((await asGate('scan', shortCode, '--gate', 'North')).code, 0);
  const again = await asGate('scan', shortCode, '--gate', 'South');
  assert.equal(again.code, 2);
  assert.match(again.out, /alreadyUsed.*entered by North/);
  const refusal = { code: 1, out: '', err: 'This call needs a key for: support.\n' };
  assert.deepEqual(await asGate('refund', orderId), refusal);

  await operator('keys', 'revoke', id);
  assert.match(await operator('keys', 'list'), /gate {2}North 1 {2}revoked/);
  assert.match((await asGate('gate-pack')).err, /valid operator key/);
  assert.match((await run(['operator', 'audit'], { OPERATOR_KEY: '' })).err, /^Set OPERATOR_KEY/);
});

test('a gate checks codes from its saved pack, and uploads its entries later', async () => {
  writeFileSync(path.join(cwd, 'pack.json'), await operator('gate-pack'));
  const [{ id, qrPayload }] = await buyTickets(await server.newGuest());
  const verify = (args, input) =>
    run(['verify', '--pack', 'pack.json', '--at', TEST_NOW, ...args], { input, OPERATOR_KEY: '' });
  const admitted = `{"result":"admitted","ticketId":"${id}","visitDate":"2027-07-10"}\n`;
  assert.deepEqual(await verify([qrPayload]), { code: 0, out: admitted, err: '' });
  const queue = await verify([], `${qrPayload}\r\n\n${qrPayload}\nnonsense\n`);
  assert.equal(queue.code, 2);
  assert.match(queue.out, /^.*admitted.*\n.*alreadyUsed.*\n.*invalid.*\n$/);
  assert.match((await verify(['--at', '2027-09-01T12:00Z', qrPayload])).err, /Fetch a new one/);

  const scans = ['North', 'South'].map((gate) => ({
    qrPayload,
    gate,
    scanId: '1',
    scannedAt: TEST_NOW,
  }));
  writeFileSync(path.join(cwd, 'scans.json'), JSON.stringify(scans));
  assert.match(await operator('upload-scans', 'scans.json'), /admitted.*\n.*alreadyUsed/);
  assert.match(
    await operator('incidents'),
    new RegExp(`South  alreadyUsed  ${id}  entered by North`),
  );
  assert.match((await verify(['--pack', 'scans.json', qrPayload])).err, /^Cannot use scans.json/);
});

test('new secrets configure a live server, and an added ticket key does not sign yet', async () => {
  const printed = async (args, env) => dotenv.parse((await run(['secrets', ...args], env)).out);
  const secrets = await printed([]);
  const rotated = await printed(['--add-ticket-key'], secrets);
  const { PAYMENT_PUBLIC_KEY } = secretsIn(server.env.DATA_DIR);
  const settings = { ...secrets, ...rotated, PAYMENT_PUBLIC_KEY, MONGO_URL: server.env.MONGO_URL };
  assert.deepEqual(
    readConfig(settings, 'live').ticketKeys.map(({ id }) => id),
    [1, 2],
  );
  assert.ok(rotated.TICKET_KEYS.startsWith(secrets.TICKET_KEYS));
  assert.notEqual((await printed([])).JWT_SECRET, secrets.JWT_SECRET);
  assert.match((await run(['secrets', '--add-ticket-key'])).err, /^Set TICKET_KEYS/);
});
