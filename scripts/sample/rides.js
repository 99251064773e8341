// The queue, the itinerary, Photo+ and notifications, for the guest who has bought tickets.
import { callerAt, OPERATOR_KEY, PASSWORD } from '../../server/test/support/client.js';
import {
  buyPass,
  postMedia,
  registerSelfie,
  samplePhoto,
} from '../../server/test/support/media.js';
import { book, makeGroup, slotsAt } from '../../server/test/support/queue.js';
import { bodyOf, buy, buyTickets } from '../../server/test/support/sales.js';
import { reading } from './tickets.js';

const DATE = '2027-07-10';
const instantAt = (time) => `${DATE}T${time}:00+09:00`;

async function joinQueues(server, guest, tickets) {
  const window = { start: instantAt('13:00'), end: instantAt('13:30') };
  const sent = await bodyOf(
    server.operator.post('/operator/slots', { placeId: 'comet', ...window, capacity: 4 }),
  );
  const group = await makeGroup(guest, tickets, 'The Ōtas');
  const cancelled = await bodyOf(book(guest, sent, group));
  await bodyOf(guest.delete(`/reservations/${cancelled.id}`));
  const fromFolder = (await slotsAt(server, 'comet')).at(-1);
  await bodyOf(book(guest, fromFolder, group));
  const scan = { qrPayload: tickets[0].qrPayload, placeId: 'comet', scanId: 'early' };
  await bodyOf(server.operator.post('/operator/ride-scans', scan));
  return {
    group,
    scanAgain: { call: 'POST /operator/ride-scans', bearer: OPERATOR_KEY, body: scan },
  };
}

async function planTheDay(guest) {
  const prefs = { thrill: 3, withChildren: true, childHeightCm: 130, dining: 'quick' };
  const { stops } = await bodyOf(
    guest.post('/itineraries', { date: DATE, prefs: { ...prefs, arrival: '11:00' } }),
  );
  stops[0].done = true;
  await bodyOf(guest.put('/itineraries', { date: DATE, stops }));
}

async function bePhotographed(server, guest, userId, picture) {
  await registerSelfie(guest, picture);
  const capture = { userId, placeId: 'comet', capturedAt: instantAt('10:45'), file: picture };
  const media = await postMedia(server, capture);
  await buyPass(guest);
  await buy(guest, { productId: 'mug', mediaId: media.id });
  return media;
}

/** Leaves an anonymised order, a ticket with no owner, and a deleted selfie. */
async function deleteAnAccount(server, picture) {
  const leaver = await server.newGuest();
  const [ticket] = await buyTickets(leaver, { visitDate: '2027-07-11' });
  await registerSelfie(leaver, picture);
  await bodyOf(leaver.delete('/me'));
  return ticket;
}

/** A second device, whose message is never collected. Resolves to its token. */
async function leaveAMessage(server, email) {
  const { token } = await bodyOf(server.visitor.post('/auth/login', { email, password: PASSWORD }));
  const device = callerAt(server.url, token);
  await bodyOf(device.patch('/me', { notifyNews: true, pushToken: 'second-phone' }));
  await bodyOf(device.post('/demo/test-news'));
  return token;
}

export async function enjoyRides(server, { guest, tickets }) {
  const { id: userId } = await bodyOf(guest.get('/me'));
  const picture = await samplePhoto({ width: 240, height: 240 });
  const { group, scanAgain } = await joinQueues(server, guest, tickets);
  await planTheDay(guest);
  const media = await bePhotographed(server, guest, userId, picture);
  const orphan = await deleteAnAccount(server, picture);
  const secondDevice = await leaveAMessage(server, guest.email);

  const files = ['preview', 'thumbnail', 'full'].map((part) => `/media/${media.id}/${part}`);
  const calls = [
    ...reading(guest.token, ['/groups', '/reservations', '/slots?placeId=comet', '/itineraries']),
    ...reading(guest.token, ['/selfie/image', '/media', '/photo-passes', ...files]),
    ...reading(secondDevice, ['/me', '/notifications']),
    ...reading(OPERATOR_KEY, ['/operator/selfie-changes', '/operator/prints']),
    ...reading(OPERATOR_KEY, [`/operator/orders?q=${orphan.orderId}`]),
    scanAgain,
  ];
  const screens = [
    { path: '/groups', shows: group.name },
    { path: '/reservations', shows: 'Comet' },
    { path: '/itinerary', shows: 'らーめん屋' },
    { path: `/media/${media.id}`, shows: 'Comet' },
  ];
  return { calls, screens };
}
