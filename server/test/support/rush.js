import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { callerAt } from './client.js';
import { liveReceipt, todayAt } from './live.js';
import { atOnce, basket } from './sales.js';
import { until } from './until.js';

const BUYERS = 6;

/**
 * Guests who buy from live servers, two tickets at a time, until `stop()`. Like the app, they repeat
 * a call that got no answer. `paid` holds every order that a server acknowledged, with its tickets.
 */
export async function startRush(t, servers) {
  const wanted = basket({ visitDate: await todayAt(servers[0]), qty: 2 });
  const guests = await atOnce(BUYERS, () => servers[0].newGuest());
  const paid = [];
  let buying = true;
  let turn = 0;

  function answerTo({ token }, path, body) {
    const key = randomUUID();
    return until(async () => {
      t.signal.throwIfAborted();
      const caller = callerAt(servers[turn++ % servers.length].url, token);
      const reply = await caller.post(path, body).set('Idempotency-Key', key);
      assert.ok(reply.ok || reply.status >= 500, reply.text);
      return reply.ok && reply.body;
    });
  }

  const finished = atOnce(BUYERS, async (at) => {
    while (buying) {
      const order = await answerTo(guests[at], '/orders', wanted);
      const payment = { outcome: 'paid', receipt: liveReceipt(order) };
      paid.push(await answerTo(guests[at], `/orders/${order.id}/payment`, payment));
    }
  });

  return {
    paid,
    /** Waits until every buyer could have begun and finished another purchase. */
    goesOn() {
      const enough = paid.length + 3 * BUYERS;
      return Promise.race([until(() => t.signal.aborted || paid.length >= enough), finished]);
    },
    stop() {
      buying = false;
      return finished;
    },
  };
}

/** The QR payloads of some tickets, in a fixed order. */
export const payloadsOf = (tickets) => tickets.map(({ qrPayload }) => qrPayload).sort();
