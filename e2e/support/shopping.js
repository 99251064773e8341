import assert from 'node:assert/strict';

import { bodyOf } from '../../server/test/support/sales.js';
import { press } from './phone.js';

/** Signs a new guest in on `phone`, and puts `qty` day tickets in the shop's basket. */
export async function fillBasket(phone, server, qty = 2) {
  const guest = await server.newGuest();
  await phone.signIn(guest);
  const page = await phone.open('/shop');
  for (let count = 0; count < qty; count += 1) await press(page, 'Add Day ticket');
  return { guest, page };
}

/** Presses Pay, then one of the demo pay sheet's buttons. */
export async function payWith(page, choice = 'Approve payment') {
  await press(page, /^Pay \W/);
  await press(page, choice);
}

/** Checks the statuses of a guest's orders, newest first, and how many tickets they hold. */
export async function assertHolds(guest, statuses, ticketCount) {
  const orders = await bodyOf(guest.get('/orders'));
  const tickets = await bodyOf(guest.get('/tickets'));
  assert.deepEqual(
    orders.map(({ status, refundDueMinor }) => [status, refundDueMinor]),
    statuses.map((status) => [status, 0]),
  );
  assert.equal(tickets.length, ticketCount);
  return { orders, tickets };
}
