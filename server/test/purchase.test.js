import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { buyTickets, scanAtGate } from './support/sales.js';
import { startTestServer } from './support/servers.js';

const server = await startTestServer();
after(() => server.stop());

test('a paid order has its tickets, and the gate admits each once', async () => {
  const guest = await server.newGuest();
  const tickets = await buyTickets(guest, { qty: 2, holderNames: ['Ada'] });
  assert.deepEqual((await guest.get('/tickets')).body, tickets);
  assert.equal((await scanAtGate(server.operator, tickets[0].qrPayload)).result, 'admitted');
  assert.equal((await scanAtGate(server.operator, tickets[0].shortCode)).result, 'alreadyUsed');
});
