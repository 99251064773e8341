import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { readPayload } from '../../core/ticketCodes.js';
import { parkFolder } from '../../park/test/support/parks.js';
import { secretsIn } from '../demo/dataFolder.js';
import { createOfflineCheck } from '../lib/offlineCheck.js';
import { generateTicketKey, parseTicketKeys } from '../lib/signingKeys.js';
import { signPayload } from '../lib/ticketSigning.js';
import {
  atOnce,
  bodyOf,
  buyTickets,
  callerWithScope,
  refused,
  scanAtGate,
} from './support/sales.js';
import { spawnServer, startTestServer, TEST_NOW } from './support/servers.js';

const hours = {
  default: { opensAt: '10:00', closesAt: '20:00' },
  dates: { '2027-07-12': { opensAt: '18:00', closesAt: '01:00' } },
};
const server = await startTestServer({ PARK_DIR: parkFolder({ hours }) });
after(() => server.stop());
beforeEach(() => server.setClock(TEST_NOW));
const { operator } = server;
const gate = await callerWithScope(server, 'gate');
const guest = await server.newGuest({ displayName: 'Ada Lovelace' });

const resultOf = async (code, scan) => (await scanAtGate(gate, code, scan)).result;
const refund = ({ id, orderId }) =>
  operator.post(`/operator/orders/${orderId}/refund`, { ticketIds: [id] }).expect(200);
const reissue = ({ id }) => bodyOf(operator.post(`/operator/tickets/${id}/reissue`));
const packOf = (caller) => bodyOf(caller.get('/operator/gate-pack'));
const upload = (scans) => bodyOf(gate.post('/operator/scans/batch', { scans }));
const altered = (text, at) =>
  text.slice(0, at) + (text[at] === 'A' ? 'B' : 'A') + text.slice(at + 1);

test('twenty gates at once admit a ticket once, and the rest learn when and where', async () => {
  const [ticket] = await buyTickets(guest);
  const scans = await atOnce(20, (at) => scanAtGate(gate, ticket.qrPayload, { gate: `G${at}` }));
  const results = scans.map(({ result }) => result);
  assert.deepEqual(results.toSorted(), ['admitted', ...Array(19).fill('alreadyUsed')]);
  const { status, usedAt, usedGate } = await bodyOf(guest.get(`/tickets/${ticket.id}`));
  assert.deepEqual([status, usedGate], ['used', `G${results.indexOf('admitted')}`]);
  assert.match(usedAt, /^2027-07-10T10:0/);
  for (const scan of scans) assert.deepEqual([scan.usedAt, scan.usedGate], [usedAt, usedGate]);
});

test('a repeated scan gets its first answer, but its id opens no other gate', async () => {
  const [{ qrPayload }] = await buyTickets(guest);
  const [first, ...repeats] = await atOnce(4, () => scanAtGate(gate, qrPayload, { scanId: '1' }));
  assert.equal(first.result, 'admitted');
  assert.deepEqual(repeats, [first, first, first]);
  assert.equal(await resultOf(qrPayload, { scanId: '1', gate: 'South' }), 'alreadyUsed');
});

test('the short code admits, however it is typed', async () => {
  const [{ qrPayload, shortCode }] = await buyTickets(guest);
  assert.equal(await resultOf(` ${shortCode.toLowerCase().replace('-', ' ')}`), 'admitted');
  assert.equal(await resultOf(`${qrPayload}\r\n`), 'alreadyUsed');
});

test('any change to a payload, and any other text, is invalid and uses nothing', async () => {
  const [{ id, qrPayload }] = await buyTickets(guest);
  const check = createOfflineCheck(await packOf(gate));
  const changed = Array.from(qrPayload, (_, at) => altered(qrPayload, at));
  for (const code of [...changed, '', id, 'https://example.com', '0000-0000', 'x'.repeat(7000)]) {
    assert.deepEqual(await scanAtGate(gate, code), { result: 'invalid' });
    assert.deepEqual(check(code, Date.parse(TEST_NOW)), { result: 'invalid' });
  }
  const scan = { qrPayload, gate: 'North', scanId: '1' };
  for (const bad of [{ qrPayload: { $ne: '' } }, { gate: ' ' }, { scanId: undefined }]) {
    await refused(gate.post('/operator/scans', { ...scan, ...bad }), 400, 'invalid');
  }
  assert.equal(await resultOf(qrPayload), 'admitted');
});

test('a day that runs to 01:00 admits its tickets at 00:30, and no later', async () => {
  const [night, unused] = await buyTickets(guest, { visitDate: '2027-07-12', qty: 2 });
  const [morning] = await buyTickets(guest, { visitDate: '2027-07-13' });
  const check = createOfflineCheck(await packOf(gate));
  async function judged(at, { qrPayload }) {
    await server.setClock(at);
    const result = await resultOf(qrPayload);
    assert.equal(check(qrPayload, Date.parse(at)).result, result);
    return result;
  }
  assert.equal(await judged(TEST_NOW, night), 'wrongDate');
  assert.equal(await judged('2027-07-13T00:30:00+01:00', night), 'admitted');
  assert.equal(await judged('2027-07-13T00:30:00+01:00', morning), 'wrongDate');
  assert.equal((await bodyOf(guest.get(`/tickets/${unused.id}`))).status, 'valid');
  assert.equal(await judged('2027-07-13T01:00:00+01:00', unused), 'wrongDate');
  assert.equal(await judged('2027-07-13T01:00:00+01:00', morning), 'admitted');
  assert.equal((await bodyOf(guest.get(`/tickets/${unused.id}`))).status, 'expired');
});

test('an offline gate judges as the server does, even tickets sold since its pack', async () => {
  const [valid, used, refunded, leaked] = await buyTickets(guest, { qty: 4 });
  await Promise.all([resultOf(used.qrPayload), refund(refunded)]);
  const replacement = await reissue(leaked);
  const pack = await packOf(gate);
  assert.doesNotMatch(JSON.stringify(pack), /Lovelace|"d":/);
  const check = createOfflineCheck(pack);
  const [later] = await buyTickets(guest);

  const expected = [
    [valid, 'admitted'],
    [valid, 'alreadyUsed'],
    [used, 'alreadyUsed'],
    [refunded, 'refunded'],
    [leaked, 'invalid'],
    [replacement, 'admitted'],
    [later, 'admitted'],
  ];
  for (const [{ qrPayload }, result] of expected) {
    // This scanner's clock has been reset to 1970.
    assert.deepEqual([check(qrPayload, 0).result, await resultOf(qrPayload)], [result, result]);
  }
  assert.equal(await resultOf(leaked.shortCode), 'invalid');
  assert.throws(() => check(valid.qrPayload, Date.parse('2027-07-17T12:00:00Z')), /does not cover/);
});

test('offline scans count on the day they were made, and a double entry is reported once', async () => {
  const [single, shared, refunded] = await buyTickets(guest, { qty: 3, visitDate: '2027-07-11' });
  await refund(refunded);
  await server.setClock('2027-07-14T09:00:00Z');
  const scan = ({ qrPayload }, name, time) => ({
    ...{ qrPayload, gate: name, scanId: time },
    scannedAt: `2027-07-11T${time}:00.000Z`,
  });
  const scans = [
    scan(shared, 'South', '11:30'),
    scan(single, 'North', '10:00'),
    scan(shared, 'North', '11:00'),
    scan(refunded, 'North', '12:00'),
  ];
  const results = await upload(scans);
  assert.deepEqual(
    results.map(({ result }) => result),
    ['alreadyUsed', 'admitted', 'admitted', 'refunded'],
  );
  assert.deepEqual(await upload(scans), results);

  const [double, ...others] = await bodyOf(gate.get('/operator/gate-incidents?date=2027-07-11'));
  assert.deepEqual(double, {
    ...{ date: '2027-07-11', result: 'alreadyUsed', ticketId: shared.id },
    ...{ gate: 'South', scanId: '11:30', scannedAt: scans[0].scannedAt },
    ...{ usedGate: 'North', usedAt: scans[2].scannedAt },
  });
  assert.deepEqual(
    others.map(({ ticketId }) => ticketId),
    [refunded.id],
  );
  assert.equal((await bodyOf(guest.get(`/tickets/${single.id}`))).usedAt, scans[1].scannedAt);
});

test('a scan that reached the server and was also uploaded is no double entry', async () => {
  const [{ qrPayload }] = await buyTickets(guest);
  const scan = { qrPayload, gate: 'North', scanId: 'timed-out', scannedAt: TEST_NOW };
  await resultOf(qrPayload, scan);
  assert.equal((await upload([scan]))[0].result, 'admitted');
  await gate.get('/operator/gate-incidents').expect(200, []);
});

test("a scanner's wrong clock uses up no other day's ticket, and a batch has a limit", async () => {
  const [{ id, qrPayload }] = await buyTickets(guest, { visitDate: '2027-07-15' });
  await server.setClock('2027-07-14T09:00:00Z');
  const scans = ['2027-07-15T12:00:00Z', '1970-01-01T00:00:00Z', '0000-01-01T00:00:00Z'].map(
    (scannedAt) => ({ qrPayload, gate: 'North', scanId: scannedAt, scannedAt }),
  );
  for (const { result } of await upload(scans)) assert.equal(result, 'wrongDate');
  assert.equal((await bodyOf(guest.get(`/tickets/${id}`))).status, 'valid');
  const tooMany = { scans: Array(1001).fill(scans[0]) };
  await refused(gate.post('/operator/scans/batch', tooMany), 400, 'invalid');
});

test('after a rotation the new key signs, and old tickets are still good', async (t) => {
  const [old] = await buyTickets(guest);
  const oldKey = secretsIn(server.env.DATA_DIR).TICKET_KEYS;
  const rotated = await spawnServer({
    ...server.env,
    TICKET_KEYS: `${generateTicketKey(2)},${oldKey}`,
  });
  t.after(() => rotated.stop());
  const [fresh] = await buyTickets(await rotated.newGuest());
  assert.deepEqual(
    [old, fresh].map(({ qrPayload }) => readPayload(qrPayload).keyId),
    [1, 2],
  );

  const stolen = signPayload(readPayload(fresh.qrPayload), parseTicketKeys(oldKey)[0]);
  assert.equal((await scanAtGate(rotated.operator, stolen)).result, 'invalid');
  const check = createOfflineCheck(await packOf(rotated.operator));
  for (const { qrPayload } of [old, fresh]) {
    assert.equal(check(qrPayload, 0).result, 'admitted');
    assert.equal((await scanAtGate(rotated.operator, qrPayload)).result, 'admitted');
  }
});
