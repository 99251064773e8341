import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { parse } from 'csv-parse/sync';

import {
  buyPass,
  download,
  guestWithSelfie,
  needsFfmpeg,
  parkWithRide,
  postMedia,
  sampleClip,
  samplePhoto,
} from './support/media.js';
import {
  atOnce,
  basket,
  bodyOf,
  buy,
  callerWithScope,
  payFor,
  placeOrder,
  refused,
} from './support/sales.js';
import { startTestServer, TEST_NOW, TEST_TODAY } from './support/servers.js';

const product = (id, kind, more) => ({
  id,
  kind,
  name: id,
  priceMinor: 1000,
  maxPerOrder: 5,
  ...more,
});

// 10 July runs to 01:00 in New York, which is 05:00 UTC on the 11th.
const PARK = {
  timeZone: 'America/New_York',
  dailyCapacity: 1,
  hours: {
    default: { opensAt: '10:00', closesAt: '22:00' },
    dates: {
      '2027-07-08': { closed: true },
      [TEST_TODAY]: { opensAt: '10:00', closesAt: '01:00' },
    },
  },
  products: [
    product('photo-pass', 'photoPass'),
    product('long-pass', 'photoPass', { days: 2 }),
    product('mug', 'print'),
  ],
};

const withFfmpeg = await needsFfmpeg();
let server;
let shop;
let guest;
before(async () => {
  server = await startTestServer({ PARK_DIR: parkWithRide(PARK) });
  shop = await callerWithScope(server, 'camera');
});
beforeEach(async () => {
  await server.setClock(TEST_NOW);
  guest = await guestWithSelfie(server);
});
after(() => server.stop());

const photoAt = (capturedAt, file) =>
  postMedia(server, { userId: guest.user.id, capturedAt, file });
const fullStatus = async ({ id }) => (await download(guest, `/media/${id}/full`)).status;
const refund = (order, body) => server.operator.post(`/operator/orders/${order.id}/refund`, body);
const order = (wanted) => guest.post('/orders', basket(wanted));
const waiting = async ({ id }) =>
  (await bodyOf(shop.get('/operator/prints'))).find((print) => print.id === id);

async function ledgerOf({ reference }) {
  const { text } = await server.operator.get('/operator/sales.csv').expect(200);
  return parse(text, { columns: true, bom: true })
    .filter((row) => row.reference === reference)
    .map((row) =>
      [row.type, row.kind, row.quantity, row.amount_minor, row.reason].join(' ').trim(),
    );
}

async function paidPrint(qty = 1) {
  const photo = await photoAt();
  await buyPass(guest);
  return buy(guest, { productId: 'mug', qty, mediaId: photo.id });
}

test('a pass unlocks its operating day in park time, and no other', async () => {
  await server.setClock('2027-07-11T16:00:00Z');
  const instants = ['10T03:59', '10T04:00', '11T02:00', '11T04:59', '11T05:00'];
  const items = await Promise.all(instants.map((at) => photoAt(`2027-07-${at}:00Z`)));
  await placeOrder(guest, { productId: 'photo-pass' });
  assert.equal(await fullStatus(items[1]), 403);

  const paid = await buyPass(guest, TEST_TODAY);
  assert.deepEqual(await Promise.all(items.map(fullStatus)), [403, 200, 200, 200, 403]);
  const listed = await bodyOf(guest.get('/media'));
  assert.deepEqual(
    listed.map(({ unlocked }) => unlocked),
    [false, true, true, true, false],
  );
  const [{ id, ...pass }] = await bodyOf(guest.get('/photo-passes'));
  const dates = { validFrom: TEST_TODAY, validTo: TEST_TODAY };
  assert.deepEqual(pass, { userId: guest.user.id, orderId: paid.id, ...dates });
});

test("a pass covers its product's further days", async () => {
  const items = await Promise.all([1, 2, 4, 5].map((day) => photoAt(`2027-07-0${day}T16:00:00Z`)));
  const paid = await buy(guest, { productId: 'long-pass', visitDate: '2027-07-02' });
  assert.equal(paid.validTo, '2027-07-04');
  assert.deepEqual(await Promise.all(items.map(fullStatus)), [403, 200, 200, 403]);
});

test('a pass is sold singly, up to 30 days back, for days that can have photos', async () => {
  const pass = (visitDate, more) => order({ productId: 'photo-pass', visitDate, ...more });
  await refused(pass('2027-06-09'), 400, 'datePassed');
  await refused(pass('2029-01-01'), 400, 'dateNotOnSale');
  await refused(pass('2027-07-08'), 400, 'parkClosed');
  await refused(pass(TEST_TODAY, { qty: 2 }), 400, 'overLimit');
  await pass('2027-06-10').expect(201);
  await photoAt('2027-07-08T20:00:00Z');
  await pass('2027-07-08').expect(201);
  const firstDates = (await bodyOf(guest.get('/products'))).map(({ validDates }) => validDates[0]);
  assert.deepEqual(firstDates, ['2027-06-10', '2027-06-10', TEST_TODAY]);
});

test('nobody pays twice for the same dates', async () => {
  const orders = await atOnce(2, () => placeOrder(guest, { productId: 'photo-pass' }));
  const settled = await Promise.all(orders.map((each) => payFor(guest, each)));
  const outcomes = settled.map((each) => [each.status, each.failureReason, each.refundDueMinor]);
  assert.deepEqual(outcomes.sort(), [
    ['failed', 'alreadyCovered', 1000],
    ['paid', undefined, 0],
  ]);
  await refused(order({ productId: 'photo-pass' }), 409, 'alreadyCovered');
  await order({ productId: 'long-pass' }).expect(201);
  assert.deepEqual(await bodyOf(guest.get('/availability')), []);
});

test('a refunded pass locks again, and shows in the export and to support', async () => {
  const photo = await photoAt();
  const paid = await buyPass(guest);
  await refused(refund(paid, { ticketIds: ['any'] }), 404, 'notFound');
  assert.equal(await fullStatus(photo), 200);
  await atOnce(2, () => refund(paid).expect(200));
  assert.equal(await fullStatus(photo), 403);
  assert.deepEqual(await bodyOf(guest.get('/photo-passes')), []);
  assert.deepEqual(await ledgerOf(paid), [
    'sale photoPass 1 1000',
    'refund photoPass -1 -1000 requested',
  ]);
  const [found] = await bodyOf(server.operator.get(`/operator/orders?q=${paid.reference}`));
  assert.deepEqual([found.kind, found.status, found.email], ['photoPass', 'refunded', guest.email]);
  await buyPass(guest);
  assert.equal(await fullStatus(photo), 200);
});

test("a print needs the guest's own photo, and a pass that covers it", async () => {
  const mug = (mediaId, more) => order({ productId: 'mug', mediaId, ...more });
  const [todays, earlier] = [await photoAt(), await photoAt('2027-07-09T16:00:00Z')];
  const theirs = await postMedia(server, { userId: (await guestWithSelfie(server)).user.id });
  await refused(mug(todays.id), 403, 'passRequired');
  await buyPass(guest);
  await refused(mug(earlier.id), 403, 'passRequired');
  await refused(mug(theirs.id), 404, 'notFound');
  await refused(mug(), 400, 'photoRequired');
  await refused(mug(todays.id, { visitDate: '2030-01-01' }), 400, 'dateNotOnSale');
  assert.equal((await bodyOf(mug(todays.id, { qty: 3 }))).totalMinor, 3000);
});

test('a clip cannot be printed', withFfmpeg, async () => {
  const clip = await photoAt(TEST_NOW, await sampleClip());
  await buyPass(guest);
  await refused(order({ productId: 'mug', mediaId: clip.id }), 400, 'photoRequired');
});

test('a receipt that comes after the pass or the photo has gone is due a refund', async () => {
  const { id: mediaId } = await photoAt();
  const pass = await buyPass(guest);
  const prints = await atOnce(2, () => placeOrder(guest, { productId: 'mug', mediaId }));
  await refund(pass).expect(200);
  const latePass = await placeOrder(guest, { productId: 'photo-pass' });
  const settled = [await payFor(guest, prints[0])];
  await server.setClock('2027-08-12T16:00:00Z');
  settled.push(await payFor(guest, prints[1]), await payFor(guest, latePass));
  assert.deepEqual(
    settled.map(({ failureReason, refundDueMinor }) => `${failureReason} ${refundDueMinor}`),
    ['passRequired 1000', 'photoGone 1000', 'datePassed 1000'],
  );
});

test('the park lists a paid print with its original until it marks it made', async () => {
  const paid = await paidPrint(2);
  const unpaid = await placeOrder(guest, { productId: 'mug', mediaId: paid.lines[0].mediaId });
  assert.equal(await waiting(unpaid), undefined);
  await refused(shop.post(`/operator/prints/${unpaid.id}/made`), 404, 'notFound');

  const { reference, lines } = await waiting(paid);
  assert.deepEqual([reference, lines[0].name, lines[0].qty], [paid.reference, 'mug', 2]);
  const { originalUrl } = lines[0];
  assert.deepEqual((await download(shop, originalUrl)).body, await samplePhoto());
  await download(guest, originalUrl).expect(401);
  await download(shop, originalUrl.replace(paid.id, unpaid.id)).expect(404);

  const made = await atOnce(2, () => bodyOf(shop.post(`/operator/prints/${reference}/made`)));
  assert.deepEqual(made[0], made[1]);
  assert.equal(await waiting(paid), undefined);
  await download(shop, originalUrl).expect(404);
  const [found] = await bodyOf(server.operator.get(`/operator/orders?q=${reference}`));
  assert.deepEqual([paid.printStatus, found.printStatus], ['waiting', 'made']);
  const audit = await bodyOf(server.operator.get(`/operator/audit?subject=${paid.id}`));
  assert.deepEqual(
    audit.map(({ action }) => action),
    ['print.made'],
  );
});

test('waiting prints come in pages, oldest first', async () => {
  const first = await paidPrint();
  const wanted = { productId: 'mug', mediaId: first.lines[0].mediaId };
  const [second, third] = [await buy(guest, wanted), await buy(guest, wanted)];
  const next = async ({ id }) =>
    (await bodyOf(shop.get(`/operator/prints?limit=1&after=${id}`))).map((print) => print.id);
  await shop.post(`/operator/prints/${first.id}/made`).expect(200);
  assert.deepEqual([await next(first), await next(second)], [[second.id], [third.id]]);
});

test('a refunded print leaves the list, and cannot be made', async () => {
  const paid = await paidPrint(2);
  const { lines } = await waiting(paid);
  assert.equal((await bodyOf(refund(paid))).printStatus, 'cancelled');
  assert.equal(await waiting(paid), undefined);
  await download(shop, lines[0].originalUrl).expect(404);
  await refused(shop.post(`/operator/prints/${paid.id}/made`), 409, 'printCancelled');
  assert.deepEqual(await ledgerOf(paid), ['sale print 2 2000', 'refund print -2 -2000 requested']);
});

test('deleting an account cancels its waiting prints, and lists their money as due', async () => {
  const made = await paidPrint();
  await shop.post(`/operator/prints/${made.id}/made`).expect(200);
  const paid = await buy(guest, { productId: 'mug', qty: 2, mediaId: made.lines[0].mediaId });
  const { lines } = await waiting(paid);
  await guest.delete('/me').expect(204);
  assert.equal(await waiting(paid), undefined);
  await download(shop, lines[0].originalUrl).expect(404);

  const due = async () =>
    (await bodyOf(server.operator.get('/operator/refunds-due'))).filter(({ orderId }) =>
      [made.id, paid.id].includes(orderId),
    );
  const [charge, ...others] = await due();
  assert.deepEqual([charge.amountMinor, charge.reason, others], [2000, 'accountDeleted', []]);
  const lookUp = () => bodyOf(server.operator.get(`/operator/orders?q=${paid.reference}`));
  assert.equal((await lookUp())[0].refundDueMinor, 2000);

  await atOnce(2, () =>
    bodyOf(server.operator.post(`/operator/charges/${charge.chargeId}/refund`)),
  );
  assert.deepEqual(await due(), []);
  const [{ status, refundDueMinor }] = await lookUp();
  assert.deepEqual([status, refundDueMinor], ['refunded', 0]);
  assert.deepEqual(await ledgerOf(paid), [
    'sale print 2 2000',
    'refund print -2 -2000 accountDeleted',
  ]);
});
