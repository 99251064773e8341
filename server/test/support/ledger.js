import assert from 'node:assert/strict';

import mongoose from 'mongoose';

/** Every stored order, ticket and day count, as of one moment. */
export async function readLedger(url) {
  const client = new mongoose.mongo.MongoClient(url);
  try {
    const session = client.startSession({ snapshot: true });
    const all = (name) => client.db().collection(name).find({}, { session }).toArray();
    return {
      orders: await all('orders'),
      tickets: await all('tickets'),
      days: await all('salesdays'),
    };
  } finally {
    await client.close();
  }
}

/** What must hold at every moment, whatever came before. */
export function assertBalanced({ orders, tickets, days }, capacity) {
  const issued = new Map(orders.map(({ _id }) => [_id, 0]));
  for (const { orderId } of tickets) issued.set(orderId, issued.get(orderId) + 1);
  assert.equal(issued.size, orders.length, 'a ticket has no order');
  for (const order of orders) {
    const paid = ['paid', 'refunded'].includes(order.status);
    const bought = order.lines.reduce((sum, { qty }) => sum + qty, 0);
    assert.equal(issued.get(order._id), paid ? bought : 0, `tickets of a ${order.status} order`);
    assert.equal(order.charges.filter(({ status }) => status === 'applied').length, Number(paid));
  }
  for (const { _id: date, taken } of days) {
    const held = orders
      .filter(({ visitDate, status }) => visitDate === date && status === 'pending')
      .reduce((sum, { places }) => sum + places, 0);
    const sold = tickets.filter(
      ({ visitDate, status, usedAt }) => visitDate === date && (status === 'valid' || usedAt),
    );
    assert.equal(taken, held + sold.length, `places counted on ${date}`);
    assert.ok(taken <= capacity, `${date} is oversold`);
  }
}
