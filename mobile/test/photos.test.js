import { Blob } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { launchApp } from './support/app';
import { phone } from './support/phone';
import { withServer } from './support/server';

const FACE = readFileSync(`${__dirname}/../assets/icon.png`);
const PICTURES = 'content://storage/tree/primary%3APictures';

const server = withServer();

// A phone's FormData names a file by its address, and the native side reads it.
globalThis.FormData = class extends FormData {
  append(name, value) {
    if (!value.uri) return super.append(name, value);
    return super.append(name, new Blob([phone.files.get(value.uri)], value), value.name);
  }
};

beforeEach(() => {
  phone.resetDisk();
  phone.camera = { granted: true, sees: FACE };
});

const cached = () => [...phone.files.keys()].filter((uri) => uri.startsWith('file:///cache/'));

async function openSetup() {
  const guest = await server.newGuest();
  const app = await launchApp({ path: '/photo-plus', guest });
  await app.press('Yes, I agree', 'checkbox');
  return { guest, ...app };
}

/** Opens a new guest's one picture, which their pass covers. */
async function openUnlocked(kind = 'photo') {
  const guest = await server.newGuest();
  const form = new FormData();
  form.append('consent', 'true');
  form.append('image', new Blob([FACE]));
  await guest.post('/selfie', form);
  const item = await guest.post('/demo/ride-camera', { kind });
  const lines = [{ productId: 'photo-pass', qty: 1 }];
  const order = await guest.post('/orders', { visitDate: item.date, lines });
  const { receipt } = await guest.post('/demo/receipts', { orderId: order.id });
  await guest.post(`/orders/${order.id}/payment`, { outcome: 'paid', receipt });
  const original = await guest.get(`/media/${item.id}/full`, { responseType: 'arraybuffer' });
  const app = await launchApp({ path: `/media/${item.id}`, guest });
  return { guest, item, order, original, ...app };
}

test('a denied camera links to the settings, and works once it is allowed there', async () => {
  phone.camera.granted = false;
  const { guest, screen, press, setAppState, waitFor } = await openSetup();
  const openSettings = jest.spyOn(require('react-native').Linking, 'openSettings');
  openSettings.mockResolvedValue();
  await press('Take a selfie');
  await press('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));

  await setAppState('background');
  phone.camera.granted = true;
  await setAppState('active');
  await waitFor(() => expect(screen.queryByText(/camera is turned off/)).toBeNull());
  await press('Take a selfie');
  await screen.findByText('Photo+ is on');
  expect((await guest.get('/selfie')).selfie).not.toBeNull();
  expect(cached()).toEqual([]);
});

test('a selfie whose upload was lost is sent again with no second pose', async () => {
  const { guest, screen, press, act } = await openSetup();
  phone.faults.copy = () => server.setOffline(true);
  await press('Take a selfie');
  await screen.findByText(/cannot reach the park/);
  phone.camera.sees = null;
  await act(async () => server.setOffline(false));
  await press('Retry');
  await screen.findByText('Photo+ is on');
  expect((await guest.get('/selfie')).selfie).not.toBeNull();
});

test('Download puts the original in the folder that the guest picks, asking once', async () => {
  const { item, original, screen, press, waitFor } = await openUnlocked();
  const saved = `${PICTURES}/${item.fileName}`;
  await press('Download');
  await screen.findByRole('button', { name: 'Download', disabled: true });
  await screen.findByRole('button', { name: 'Download', disabled: false });
  expect(screen.queryByText(/Saved to|could not/)).toBeNull();

  phone.pickedFolder = PICTURES;
  await press('Download');
  await screen.findByText('Saved to Pictures.');
  expect(original.equals(phone.files.get(saved))).toBe(true);

  phone.pickedFolder = null;
  phone.files.delete(saved);
  await press('Download');
  await waitFor(() => expect(phone.files.has(saved)).toBe(true));
});

test('a folder that cannot be written to is reported, and asked for again', async () => {
  const { screen, press } = await openUnlocked();
  phone.pickedFolder = 'content://storage/tree/card%3ALocked';
  phone.faults.copy = (uri) => uri.includes('Locked') && Promise.reject(new Error('Read-only'));
  await press('Download');
  await screen.findByText(/pick another folder/);
  phone.pickedFolder = PICTURES;
  await press('Download');
  await screen.findByText('Saved to Pictures.');
});

test('a video streams with the guest’s token, and Share hands over its original', async () => {
  const { guest, item, original, screen, press, waitFor } = await openUnlocked('video');
  const { player } = (await waitFor(() => screen.UNSAFE_getByType('VideoView'))).props;
  expect(player.source).toEqual({
    uri: server.url + item.previewUrl,
    headers: { Authorization: `Bearer ${guest.token}` },
  });
  await press('Share');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0].mimeType).toBe('video/mp4');
  expect(original.equals(phone.shared[0].bytes)).toBe(true);
  expect(screen.queryByText('Order Print')).toBeNull();
});

test('a video keeps its player while Android shows it full screen', async () => {
  const { screen, setAppState, waitFor } = await openUnlocked('video');
  const view = await waitFor(() => screen.UNSAFE_getByType('VideoView'));
  await setAppState('background');
  expect(screen.UNSAFE_queryByType('VideoView') === view).toBe(true);
});

test('a download after a refund saves nothing, and the pass is offered again', async () => {
  const { order, screen, press } = await openUnlocked();
  phone.pickedFolder = PICTURES;
  await screen.findByText('In your pass');
  await server.operator.post(`/operator/orders/${order.id}/refund`, {});
  await press('Download');
  await screen.findByText('Buy Photo+ Pass');
  expect(phone.files.size).toBe(0);
});

test('signing out leaves only the files that the guest saved', async () => {
  const { item, screen, press, act, waitFor } = await openUnlocked();
  const { Image } = require('expo-image');
  const clearMemory = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  phone.pickedFolder = PICTURES;
  await press('Download');
  await screen.findByText('Saved to Pictures.');
  const previews = screen
    .UNSAFE_getAllByType(Image)
    .filter(({ props }) => props.source.uri.includes(item.id));
  expect(previews.map(({ props }) => props.cachePolicy)).toEqual(['memory']);
  expect(cached()).toHaveLength(1);

  await act(require('../src/stores/session').endSession);
  await waitFor(() => expect(clearMemory).toHaveBeenCalled());
  expect([...phone.files.keys()]).toEqual([`${PICTURES}/${item.fileName}`]);
  expect([...phone.storage.values()].join()).not.toContain(item.id);
  await screen.findByText('Sign in to see your ride photos.');
});
