// Accounts, sales, gates and waits. Each call that is returned reads or uses something stored.
import { callerAt, OPERATOR_KEY, PASSWORD } from '../../server/test/support/client.js';
import {
  basket,
  bodyOf,
  buy,
  buyTickets,
  callerWithScope,
  chargeFor,
  payFor,
  placeOrder,
  scanAtGate,
} from '../../server/test/support/sales.js';

export const reading = (bearer, paths) => paths.map((path) => ({ call: `GET ${path}`, bearer }));

/** Tickets that the first signing key signs: one that will expire, and one for tomorrow. */
export async function sellYesterday(server) {
  const { token, email } = await server.newGuest({ displayName: 'Aiko', email: 'a@example.com' });
  const guest = callerAt(server.url, token);
  const [expired] = await buyTickets(guest, { visitDate: '2027-07-09' });
  const [oldKey] = await buyTickets(guest, { holderNames: ['Ōta 太郎'] });
  return { token, email, expired, oldKey };
}

async function leaveOrdersUnsettled(guest) {
  const cancelled = await placeOrder(guest, { visitDate: '2027-07-11', productId: 'night' });
  await bodyOf(guest.post(`/orders/${cancelled.id}/payment`, { outcome: 'cancelled' }));
  const order = { call: 'POST /orders', headers: { 'Idempotency-Key': 'sample' }, body: basket() };
  const { id } = await bodyOf(guest.post('/orders', order.body).set(order.headers));
  const payment = { outcome: 'paid', receipt: await chargeFor(guest, { id }) };
  return [order, { call: `POST /orders/${id}/payment`, body: payment, only: ['id', 'status'] }];
}

async function resetAnotherGuest(server) {
  const { email } = await server.newGuest({ displayName: 'Ben', email: 'b@example.com' });
  await server.visitor.post('/auth/login', { email, password: 'a wrong one' }).expect(401);
  const { code } = await bodyOf(server.operator.post('/operator/reset-codes', { email }));
  return { call: 'POST /auth/reset', body: { email, code, newPassword: PASSWORD }, only: ['user'] };
}

export async function sellTickets(server, { token, email, expired, oldKey }) {
  const { operator } = server;
  const guest = { ...callerAt(server.url, token), token, email, password: PASSWORD };
  const gate = await callerWithScope(server, 'gate');
  await bodyOf(operator.delete(`/operator/keys/${(await callerWithScope(server, 'waits')).id}`));

  const order = await buy(guest, { qty: 4, holderNames: ['Maya', 'Theo', 'Noor', 'Ravi'] });
  const [valid, used, refunded, lost] = order.tickets;
  await payFor(guest, order);
  await scanAtGate(gate, used.qrPayload);
  const again = { qrPayload: used.qrPayload, gate: 'South', scanId: '1', scannedAt: order.paidAt };
  await bodyOf(gate.post('/operator/scans/batch', { scans: [again] }));
  await bodyOf(operator.post(`/operator/orders/${order.id}/refund`, { ticketIds: [refunded.id] }));
  const reissued = await bodyOf(operator.post(`/operator/tickets/${lost.id}/reissue`));
  const waits = [{ placeId: 'comet', minutes: 35, status: 'open', updatedAt: order.paidAt }];
  await bodyOf(operator.post('/operator/wait-times', waits));

  const codes = [
    ['valid', valid, 'admitted'],
    ['signed by the earlier key', oldKey, 'admitted'],
    ['reissued', reissued, 'admitted'],
    ['replaced', lost, 'invalid'],
    ['used', used, 'alreadyUsed'],
    ['refunded', refunded, 'refunded'],
    ['expired', expired, 'wrongDate'],
  ].map(([what, { qrPayload }, result]) => ({ what, qrPayload, result }));

  const typed = { qrPayload: used.shortCode, gate: 'North', scanId: 'typed' };
  const calls = [
    ...reading(undefined, ['/places', '/places/swings', '/park-days', '/news', '/wait-times']),
    ...reading(undefined, ['/show-times', '/availability']),
    ...reading(token, ['/me', '/tickets', '/orders']),
    ...reading(OPERATOR_KEY, ['/operator/keys', '/operator/audit', '/operator/refunds-due']),
    ...reading(gate.key, ['/operator/gate-incidents']),
    { call: 'POST /operator/scans', bearer: gate.key, body: typed },
    { call: 'POST /auth/login', body: { email, password: PASSWORD }, only: ['user'] },
    await resetAnotherGuest(server),
    ...(await leaveOrdersUnsettled(guest)).map((call) => ({ ...call, bearer: token })),
  ];
  const screens = [
    { path: '/tickets', shows: oldKey.holderName },
    { path: `/tickets/${valid.id}`, shows: valid.shortCode, qrPayload: valid.qrPayload },
    { path: '/orders', shows: order.reference },
    { path: '/waits', shows: 'Comet' },
  ];
  return { guest, tickets: [valid, used], codes, calls, screens };
}
