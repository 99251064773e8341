import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { buyLive, liveSettings, spawnLive } from '../server/test/support/live.js';
import { launchChromium } from './support/chromium.js';
import { openPhone, see, shot } from './support/phone.js';

const [server, browser] = await Promise.all([spawnLive(liveSettings()), launchChromium()]);
after(() => Promise.all([browser.close(), server.stop()]));

test('a live server with no wallet sells nothing, and still shows tickets', async () => {
  const guest = await server.newGuest();
  const ticket = await buyLive(server, guest);
  const phone = await openPhone(browser, server);
  const blocked = [];
  phone.context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) blocked.push(message.text());
  });
  await phone.signIn(guest);

  const shop = await phone.open('/shop?productId=day');
  await see(shop, 'sales are not set up');
  assert.ok(await shop.getByRole('button', { name: 'Pay £49.00' }).isDisabled());
  assert.equal(await shop.getByText(/demo/i).count(), 0);
  await shot(shop, 'live-shop');

  await see(await phone.open(`/tickets/${ticket.id}`), ticket.shortCode);
  assert.deepEqual([...blocked, ...phone.crashes], []);
});
