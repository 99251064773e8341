import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import {
  buyPass,
  postMedia,
  registerSelfie,
  sampleClip,
  samplePhoto,
} from '../server/test/support/media.js';
import { bodyOf } from '../server/test/support/sales.js';
import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';
import { assertHolds, payWith } from './support/shopping.js';

const { server, newPhone } = await openPark();

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Signs in a new guest who has a selfie, and one picture for each of `captures`. */
async function guestWith(t, ...captures) {
  const [phone, guest] = await Promise.all([newPhone(t), server.newGuest()]);
  await registerSelfie(guest);
  const items = [];
  for (const capture of captures) {
    items.push(await postMedia(server, { userId: guest.user.id, ...capture }));
  }
  await phone.signIn(guest);
  return { phone, guest, items };
}

/** Resolves to the address of a picture, once the browser has decoded it. */
async function loaded(page, name) {
  const image = page.getByRole('img', { name }).first();
  await image.evaluate((element) => element.decode());
  return image.getAttribute('src');
}

const canFetch = (page, address) =>
  page.evaluate((uri) => fetch(uri).then(Boolean, () => false), address);

async function savedBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function giveCamera(page, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)]);
  await chooser.setFiles({ name: 'selfie.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 11: only a preview shows until a pass is bought, then Download saves the original', async (t) => {
  const file = await samplePhoto({ width: 3000, height: 2000 });
  const { phone, guest, items } = await guestWith(
    t,
    { file, capturedAt: '2027-07-08T13:05:00Z' },
    { capturedAt: '2027-06-12T10:00:00Z' },
  );
  const page = await phone.open('/media');
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await see(page, '29 days left');
  await see(page, '2 days left');
  await press(page, /^Photo, .*14:05, preview only$/);
  await loaded(page, /with a watermark/);
  await see(page, /£19.99.*taken on Thu 8 Jul\./);
  await shot(page, 'media-locked');
  assert.equal(await button(page, /Download|Share|Order Print/).count(), 0);
  assert.ok(asked.some((url) => url.endsWith(items[0].previewUrl)));
  assert.ok(!asked.some((url) => url.endsWith('/full')));

  await press(page, 'Buy Photo+ Pass');
  await see(page, 'Covers your pictures taken on Thu 8 Jul');
  await shot(page, 'photo-pass');
  await payWith(page, 'Decline payment');
  await see(page, 'Payment declined');
  await payWith(page);
  await see(page, 'Your pass is ready');
  await shot(page, 'photo-pass-confirmation');
  await assertHolds(guest, ['paid', 'failed'], 0);

  await press(page, 'Back to your picture');
  const saved = await savedBy(page, 'Download');
  assert.equal(saved.name, items[0].fileName);
  assert.ok(saved.bytes.equals(file));
  await shot(page, 'media-unlocked');

  await press(page, 'Back');
  await press(page, /^Photo, .*11:00, preview only$/);
  await see(page, /taken on Sat 12 Jun\./);
});

test('acceptance 12: a selfie needs consent, and deleting it leaves the empty state', async (t) => {
  const [phone, guest] = await Promise.all([newPhone(t), server.newGuest()]);
  const stored = async () => (await bodyOf(guest.get('/selfie'))).selfie;
  await phone.signIn(guest);
  const page = await phone.open('/photo-plus');
  await see(page, 'No selfie yet');
  await shot(page, 'photo-setup-empty');
  assert.ok(await button(page, 'Take a selfie').isDisabled());
  await press(page, 'Yes, I agree', 'checkbox');

  await giveCamera(page, 'Take a selfie', Buffer.from('not a picture'));
  await page.getByRole('alert').waitFor();
  assert.equal(await stored(), null);

  await giveCamera(page, 'Take a selfie', await samplePhoto());
  const first = await loaded(page, 'Your selfie');
  await giveCamera(page, 'Replace selfie', await samplePhoto({ colour: '#c2704a' }));
  await page.locator(`img[src="${first}"]`).waitFor({ state: 'detached' });
  const second = await loaded(page, 'Your selfie');
  await shot(page, 'photo-setup');
  assert.ok((await stored()).consentedAt);
  assert.ok(await canFetch(page, second));

  await press(page, 'Delete selfie');
  await press(page, 'Delete');
  await see(page, 'No selfie yet');
  assert.equal(await stored(), null);
  assert.ok(await button(page, 'Take a selfie').isDisabled());
  assert.deepEqual([await canFetch(page, first), await canFetch(page, second)], [false, false]);
});

test('a print is paid for at the same checkout, and its order says when it is ready', async (t) => {
  const { phone, guest, items } = await guestWith(t, {});
  await buyPass(guest);
  const page = await phone.open(`/media/${items[0].id}`);
  await press(page, 'Order Print');
  for (const gift of ['mug', 'mug', 'keyring']) await press(page, `Add Photo ${gift}`);
  await see(page, '3 gifts to collect in the park');
  await shot(page, 'print-order');
  await press(page, 'Pay £31.00');
  await press(page, 'Approve payment');
  await see(page, 'Your print is ordered');
  await shot(page, 'print-confirmation');

  const [order] = (await assertHolds(guest, ['paid', 'paid'], 0)).orders;
  assert.deepEqual(
    order.lines.map(({ productId, qty, mediaId }) => [productId, qty, mediaId]),
    [
      ['mug', 2, items[0].id],
      ['keyring', 1, items[0].id],
    ],
  );
  await bodyOf(server.operator.post(`/operator/prints/${order.id}/made`));
  const orders = await phone.open('/orders');
  await see(orders, 'Ready to collect');
  await see(orders, 'Photo+ for Sat 10 Jul');
  await shot(orders, 'orders-photos');
});

test('a video plays, and Share gives its original', async (t) => {
  const file = await sampleClip();
  const { phone, guest, items } = await guestWith(t, { file });
  await buyPass(guest);
  const page = await phone.open(`/media/${items[0].id}`);
  await page.waitForFunction(() => document.querySelector('video')?.readyState > 1);
  await shot(page, 'media-video');
  await page.locator('video').evaluate((video) => Object.assign(video, { muted: true }).play());
  await page.waitForFunction(() => document.querySelector('video').ended);
  assert.ok((await savedBy(page, 'Share')).bytes.equals(file));
});

test('the demo’s labelled camera fills an empty grid, and signing out takes it all away', async (t) => {
  const { phone } = await guestWith(t);
  const page = await phone.open('/media');
  await see(page, 'No ride photos yet');
  await see(page, 'ride camera is simulated');
  await press(page, 'Simulate a photo');
  await press(page, 'Simulate a video');
  await button(page, /^Video, /).waitFor();
  const address = await button(page, /^Photo, /)
    .locator('img')
    .getAttribute('src');
  await see(page, '30 days left');
  await shot(page, 'media');

  await press(page, 'Me', 'tab');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.waitForFunction(() => !Object.values(localStorage).join().includes('/media/'));
  assert.equal(await canFetch(page, address), false);
});

test('a preview that fails to load offers Retry', async (t) => {
  const { phone, items } = await guestWith(t, {});
  await phone.context.route('**/preview', (route) => route.abort(), { times: 1 });
  const page = await phone.open(`/media/${items[0].id}`);
  await press(page, 'Retry');
  await loaded(page, /with a watermark/);
});

test('news of the pass leads to its own page, and the Ticket Shop sells only tickets', async (t) => {
  const phone = await newPhone(t);
  const page = await phone.open('/news/photo-pass');
  await press(page, 'Get a Photo+ Pass');
  await see(page, 'Covers your pictures taken on Sat 10 Jul');
  await press(page, 'Pay £19.99');
  await see(page, 'Sign in to buy a Photo+ Pass.');

  const shop = await phone.open('/shop');
  await see(shop, 'Day ticket');
  assert.equal(await shop.getByText(/Photo/).filter({ visible: true }).count(), 0);
});
