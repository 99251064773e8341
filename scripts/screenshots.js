// Takes the README's strip of screens from the running demo: node scripts/screenshots.js
import path from 'node:path';

import sharp from 'sharp';

import { launchChromium } from '../e2e/support/chromium.js';
import { openPhone } from '../e2e/support/phone.js';
import { arrive } from '../e2e/support/tour.js';
import { ROOT } from '../server/lib/paths.js';
import { buyTickets } from '../server/test/support/sales.js';
import { spawnServer } from '../server/test/support/servers.js';
import { buildWebIfStale } from './buildWeb.js';

const STRIP = 'docs/screens.webp';
const GAP = 20;

async function takePictures(server, browser) {
  const guest = await server.newGuest({ displayName: 'Demo Guest' });
  const [ticket] = await buyTickets(guest, { qty: 2 });
  const stops = [
    { link: '/', shows: 'Open now' },
    { link: `/tickets/${ticket.id}`, shows: 'Saved on this phone' },
    { link: '/map', shows: 'Near me', draws: 'pins' },
    { link: '/waits', shows: 'updated' },
    { link: '/places/krakens-wake', shows: 'Good to know' },
  ];
  const phone = await openPhone(browser, server);
  await phone.signIn(guest);
  const pictures = [];
  for (const stop of stops) {
    const page = await phone.open(stop.link);
    await arrive(page, stop);
    await page.waitForLoadState('networkidle');
    pictures.push(await page.screenshot({ animations: 'disabled' }));
  }
  return pictures;
}

await buildWebIfStale();
const [server, browser] = await Promise.all([spawnServer({ DEMO_FEEDS: 'on' }), launchChromium()]);
try {
  const pictures = await takePictures(server, browser);
  await sharp(pictures, { join: { across: pictures.length, shim: GAP, background: 'white' } })
    .webp({ quality: 90 })
    .toFile(path.join(ROOT, STRIP));
  console.log(`Wrote ${STRIP}.`);
} finally {
  await Promise.all([browser.close(), server.stop()]);
}
