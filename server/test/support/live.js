import { generateKeyPairSync, randomUUID } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { parkFolder } from '../../../park/test/support/parks.js';
import { generateServerSecrets } from '../../lib/signingKeys.js';
import { OPERATOR_KEY } from './client.js';
import { bodyOf, payFor, placeOrder } from './sales.js';
import { spawnServer } from './servers.js';

const paymentKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** A live server's clock cannot be moved, so its park is put where it is now about noon. */
function zoneAtNoon() {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

/** All that `serve` needs but a database, for a small park that is open now. */
export const liveSettings = () => ({
  ...generateServerSecrets(),
  OPERATOR_KEY,
  PAYMENT_PUBLIC_KEY: paymentKeys.publicKey.export({ type: 'spki', format: 'pem' }),
  PARK_DIR: parkFolder({
    timeZone: zoneAtNoon(),
    dailyCapacity: 100_000,
    hours: { default: { opensAt: '08:00', closesAt: '20:00' } },
  }),
});

/** `serve` as a process of its own. It gives its address in its log. */
export const spawnLive = (env) => spawnServer({ ...env, LOG_LEVEL: 'info' }, ['serve']);

export const todayAt = async (server) => (await bodyOf(server.visitor.get('/park'))).today;

/** What the park's payment system signs once it has charged for an order. */
export const liveReceipt = ({ id, totalMinor, currency }) =>
  jwt.sign(
    { orderId: id, amountMinor: totalMinor, currency, chargeId: randomUUID() },
    paymentKeys.privateKey,
    { algorithm: 'ES256' },
  );

/** Buys one ticket for today, and resolves to it. */
export async function buyLive(server, guest) {
  const order = await placeOrder(guest, { visitDate: await todayAt(server) });
  return (await payFor(guest, order, liveReceipt(order))).tickets[0];
}
