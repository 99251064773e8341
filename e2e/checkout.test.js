import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bodyOf, chargeFor } from '../server/test/support/sales.js';
import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';
import { assertHolds, fillBasket, payWith } from './support/shopping.js';

const { server, newPhone } = await openPark();

const ORDER = '**/api/orders';
const CHARGE = '**/api/demo/receipts';
const PAYMENT = '**/api/orders/*/payment';

async function startShopping(t) {
  const phone = await newPhone(t);
  const charges = [];
  phone.context.on('request', (request) => {
    if (request.url().endsWith('/demo/receipts')) charges.push(request);
  });
  return { phone, charges, ...(await fillBasket(phone, server)) };
}

/** Drops the network when a call to `step` sets out, or on its way back. Resolves to the repair. */
async function cutAt({ context }, step, lost) {
  let cut = false;
  await context.route('**/api/**', (route) => (cut ? route.abort() : route.continue()));
  await context.route(step, async (route) => {
    if (cut || route.request().method() !== 'POST') return route.fallback();
    cut = true;
    if (lost === 'reply') await route.fetch();
    return route.abort();
  });
  return () => context.unrouteAll({ behavior: 'ignoreErrors' });
}

for (const lost of ['request', 'reply']) {
  test(`losing the order's ${lost} still makes one order`, async (t) => {
    const { phone, guest, page, charges } = await startShopping(t);
    const repair = await cutAt(phone, ORDER, lost);
    await press(page, 'Pay £98.00');
    await see(page, 'We cannot reach the park');
    await repair();
    await payWith(page);
    await see(page, 'You are booked');
    await assertHolds(guest, ['paid'], 2);
    assert.equal(charges.length, 1);
  });

  test(`losing the charge's ${lost} issues nothing, and never charges again`, async (t) => {
    const { phone, guest, page, charges } = await startShopping(t);
    const repair = await cutAt(phone, CHARGE, lost);
    await payWith(page);
    await see(page, 'Checking payment');
    await shot(page, 'checking-payment');
    await repair();
    await assertHolds(guest, ['pending'], 0);
    await press(page, 'I did not pay');
    await press(page, 'Cancel the order');
    await see(page, 'Order failed');
    await assertHolds(guest, ['failed'], 0);
    assert.equal(charges.length, 1);
  });

  test(`losing the payment's ${lost} settles at the next launch`, async (t) => {
    const { phone, guest, page, charges } = await startShopping(t);
    const repair = await cutAt(phone, PAYMENT, lost);
    await payWith(page);
    await see(page, 'Checking payment');
    await see(page, 'You are offline');
    await page.close();
    await repair();
    await see(await phone.open('/'), 'Your tickets are ready');
    await assertHolds(guest, ['paid'], 2);
    assert.equal(charges.length, 1);
  });
}

test("an app killed in the pay sheet gets its tickets from the payment system's call", async (t) => {
  const { phone, guest, page } = await startShopping(t);
  await press(page, 'Pay £98.00');
  await see(page, 'Demo payment');

  const again = await phone.open('/shop?productId=day');
  await press(again, 'Pay £49.00');
  await see(again, 'We are still checking your last payment');
  await press(again, 'Wait');

  const { orders } = await assertHolds(guest, ['pending'], 0);
  const receipt = await chargeFor(guest, orders[0]);
  await bodyOf(server.operator.post('/operator/payments', { receipt }));
  await see(again, 'Your tickets are ready');
  await assertHolds(guest, ['paid'], 2);
});

test('four taps on Pay, and on the sheet, make one order and one charge', async (t) => {
  const { phone, guest, page, charges } = await startShopping(t);
  for (const [step, name] of [
    [ORDER, 'Pay £98.00'],
    [CHARGE, 'Approve payment'],
  ]) {
    let release;
    const tapped = new Promise((resolve) => (release = resolve));
    await phone.context.route(step, (route) => tapped.then(() => route.continue()));
    await page.getByRole('button', { name }).click({ clickCount: 4 });
    release();
  }
  await see(page, 'You are booked');
  await assertHolds(guest, ['paid'], 2);
  assert.equal(charges.length, 1);
});

test('a confirming call that hangs is ended by our own timer, and asked again', async (t) => {
  const { phone, guest, page, charges } = await startShopping(t);
  await page.clock.install();
  await phone.context.route(PAYMENT, () => {}, { times: 1 });
  const hung = page.waitForRequest(PAYMENT);
  await payWith(page);
  await hung;
  await see(page, 'Checking payment');
  await page.clock.fastForward(16_000);
  await see(page, 'You are booked');
  await assertHolds(guest, ['paid'], 2);
  assert.equal(charges.length, 1);
});

test('a changed price is charged only once the guest agrees', async (t) => {
  const phone = await newPhone(t);
  await phone.context.route('**/api/products', async (route) => {
    const products = await (await route.fetch()).json();
    await route.fulfill({ json: products.map((product) => ({ ...product, priceMinor: 4000 })) });
  });
  const { guest, page } = await fillBasket(phone, server);
  await press(page, 'Pay £80.00');
  await see(page, 'The total is now £98.00. It was £80.00.');
  await assertHolds(guest, [], 0);
  await press(page, 'Continue at £98.00');
  await press(page, 'Approve payment');
  await see(page, 'You are booked');
  await assertHolds(guest, ['paid'], 2);
});

test('a declined payment keeps the basket, and waits for another tap on Pay', async (t) => {
  const { guest, page, charges } = await startShopping(t);
  await payWith(page, 'Decline payment');
  await see(page, 'Payment declined');
  await assertHolds(guest, ['failed'], 0);
  assert.equal(charges.length, 0);
  await payWith(page);
  await see(page, 'You are booked');
  await assertHolds(guest, ['paid', 'failed'], 2);
});
