import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatMoney } from '../../core/money.js';
import { needsRealData, realData } from '../../park/test/support/parks.js';
import { basket, bodyOf, buy, refused, scanAtGate } from './support/sales.js';
import { spawnServer } from './support/servers.js';

async function open(t, park, settings) {
  const server = await spawnServer({ PARK_DIR: realData('parks', park), ...settings });
  t.after(() => server.stop());
  const resultOf = async ({ qrPayload }) => (await scanAtGate(server.operator, qrPayload)).result;
  return { server, resultOf, guest: await server.newGuest() };
}

test(
  'Kings Island sells in dollars by New York time, from a server in Tokyo',
  needsRealData,
  async (t) => {
    const settings = { TZ: 'Asia/Tokyo', DEMO_NOW: '2027-07-05T00:30:00-04:00' };
    const { server, guest, resultOf } = await open(t, 'kings-island', settings);
    const fireworks = await buy(guest, { visitDate: '2027-07-04' });
    assert.equal(await resultOf(fireworks.tickets[0]), 'admitted');
    await refused(guest.post('/orders', basket({ visitDate: '2027-07-06' })), 400, 'parkClosed');

    // It is already 11 July in Tokyo.
    await server.setClock('2027-07-10T19:00:00Z');
    const order = await buy(guest, { visitDate: '2027-07-10', qty: 2 });
    assert.equal(formatMoney(order.totalMinor, order), '$129.98');
    assert.equal(order.tickets[0].status, 'valid');
    assert.equal(await resultOf(order.tickets[0]), 'admitted');
    assert.equal(await resultOf(order.tickets[0]), 'alreadyUsed');
  },
);

test(
  'Ueno Zoo sells in yen by Tokyo time, from a server in Los Angeles',
  needsRealData,
  async (t) => {
    const settings = { TZ: 'America/Los_Angeles', DEMO_NOW: '2027-07-10T08:00:00+09:00' };
    const { server, guest, resultOf } = await open(t, 'ueno-zoo', settings);
    await refused(guest.post('/orders', basket({ visitDate: '2027-07-09' })), 400, 'datePassed');
    const lines = [
      { productId: 'day', qty: 10, holderNames: ['山田 花子'] },
      { productId: 'day-child', qty: 3 },
    ];
    const order = await buy(guest, { visitDate: '2027-07-10', lines });
    assert.equal(formatMoney(order.totalMinor, order), '¥6,600');
    assert.equal(order.tickets[0].holderName, '山田 花子');
    assert.equal(await resultOf(order.tickets[0]), 'admitted');
    assert.equal((await bodyOf(server.visitor.get('/products')))[0].exponent, 0);
    await server.operator.get('/operator/sales.csv').expect(/2027-07-10,08:0.*,10,6000,6000,JPY/);
  },
);
