import assert from 'node:assert/strict';
import { after } from 'node:test';

import { spawnServer } from '../../server/test/support/servers.js';
import { launchChromium } from './chromium.js';
import { openPhone } from './phone.js';

/**
 * A real server and a browser for one test file. `newPhone(t, options)` opens a phone that closes
 * with the test, and fails the test if the app threw.
 */
export async function openPark(env) {
  const [server, browser] = await Promise.all([spawnServer(env), launchChromium()]);
  after(() => Promise.all([browser.close(), server.stop()]));

  async function newPhone(t, options, at = server) {
    const phone = await openPhone(browser, at, options);
    t.after(async () => {
      await phone.context.close();
      assert.deepEqual(phone.crashes, []);
    });
    return phone;
  }

  /** Signs `guest` in on a new phone, then starts the app afresh at `link`. */
  async function openAs(t, guest, link, options) {
    const phone = await newPhone(t, options);
    await phone.signIn(guest);
    return { phone, page: await phone.open(link) };
  }

  return { server, newPhone, openAs };
}
