import { buyPass, postMedia, registerSelfie, samplePhoto } from '../media.js';
import { book, guestWith, makeGroup, openSlot } from '../queue.js';
import { bodyOf, buy, chargeFor, payFor, placeOrder, scanAtGate } from '../sales.js';
import { TEST_NOW, TEST_TODAY } from '../servers.js';

export const PLAN = {
  date: TEST_TODAY,
  prefs: { thrill: 2, withChildren: true, childHeightCm: 120, dining: 'quick', arrival: '11:30' },
};

async function fillPhotos(server, owner) {
  const picture = await samplePhoto({ width: 480, height: 640 });
  await registerSelfie(owner, picture);
  const media = await postMedia(server, { userId: owner.user.id, file: picture });
  await buyPass(owner);
  const products = await bodyOf(owner.get('/products'));
  const printLine = { productId: products.find(({ kind }) => kind === 'print').id };
  const prints = { ...printLine, mediaId: media.id };
  return { picture, media, prints, printOrder: await buy(owner, prints) };
}

async function fillSales(server, owner) {
  const paid = await buy(owner, { qty: 2, holderNames: ['Maya', 'Theo'] });
  const [used] = paid.tickets;
  await scanAtGate(server.operator, used.qrPayload);
  await payFor(owner, paid);
  const [{ chargeId }] = await bodyOf(server.operator.get('/operator/refunds-due'));
  const unpaid = await placeOrder(owner);
  return { paid, used, chargeId, unpaid, receipt: await chargeFor(owner, unpaid) };
}

async function fillQueue(server, owner) {
  const places = await bodyOf(owner.get('/places'));
  const ride = places.find(({ vqEnabled }) => vqEnabled);
  const slot = await openSlot(server, { placeId: ride.id });
  const group = await makeGroup(owner, owner.tickets.slice(0, 2));
  return { places, ride, slot, group, reservation: await bodyOf(book(owner, slot, group)) };
}

async function fillInbox(owner) {
  await bodyOf(owner.patch('/me', { notifyNews: true, pushToken: 'first-phone' }));
  await bodyOf(owner.post('/demo/test-news'));
  const [message] = await bodyOf(owner.get('/notifications'));
  return message;
}

/** One guest, the `owner`, with a record of every kind. */
export async function buildWorld(server) {
  const owner = await guestWith(server, 4);
  const queue = await fillQueue(server, owner);
  const waits = [{ placeId: queue.ride.id, minutes: 5, status: 'open', updatedAt: TEST_NOW }];
  await bodyOf(server.operator.post('/operator/wait-times', waits));
  return {
    server,
    owner,
    ...queue,
    ...(await fillPhotos(server, owner)),
    ...(await fillSales(server, owner)),
    itinerary: await bodyOf(owner.post('/itineraries', PLAN)),
    message: await fillInbox(owner),
    bystander: await server.newGuest(),
  };
}

const HOLDINGS = [
  ...['me', 'orders', 'tickets', 'groups', 'reservations', 'itineraries'],
  ...['notifications', 'selfie', 'media', 'photo-passes'],
];

/** All that a guest can see of their own. */
export const holdingsOf = (guest) =>
  Promise.all(HOLDINGS.map((name) => bodyOf(guest.get(`/${name}`))));

/** Text that would give the owner's records away. */
export const secretsOf = ({ owner, paid, group, reservation, itinerary, media, message }) => [
  ...[owner.email, paid.reference, ...owner.tickets.map(({ qrPayload }) => qrPayload)],
  ...[owner.user, ...owner.tickets, paid, group, reservation, itinerary, media, message].map(
    ({ id }) => id,
  ),
];
