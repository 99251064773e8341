import { randomUUID } from 'node:crypto';

import { PASSWORD } from '../client.js';
import { groupOf, minutesOn } from '../queue.js';
import { basket, bodyOf, callerWithScope } from '../sales.js';
import { TEST_NOW } from '../servers.js';
import { PLAN } from './world.js';

const naming = ({ id }, body) => ({ params: { id }, body });
const scanOf = ({ qrPayload }) => ({ qrPayload, gate: 'South', scanId: randomUUID() });

const PUBLIC = {
  'GET /places/:id': (w) => naming(w.ride),
  'GET /route': (w) => ({ query: { from: w.places[0].id, to: w.ride.id } }),
  'GET /slots': (w) => ({ query: { placeId: w.ride.id } }),
  'POST /auth/register': () => ({
    body: { displayName: 'New', email: `${randomUUID()}@example.com`, password: PASSWORD },
  }),
  'POST /auth/login': (w) => ({ body: { email: w.bystander.email, password: PASSWORD } }),
  async 'POST /auth/reset'({ server, bystander: { email } }) {
    const { code } = await bodyOf(server.operator.post('/operator/reset-codes', { email }));
    return { body: { email, code, newPassword: PASSWORD } };
  },
};

const OPERATORS = {
  'POST /operator/wait-times': (w) => ({
    body: [w.ride.id, 'nowhere'].map((placeId) => ({ placeId, status: 'delayed' })),
  }),
  'POST /operator/scans': (w) => ({ body: scanOf(w.used) }),
  'POST /operator/scans/batch': (w) => ({
    body: { scans: [{ ...scanOf(w.used), scannedAt: TEST_NOW }] },
  }),
  'POST /operator/ride-scans': (w) => ({
    body: { ...scanOf(w.owner.tickets[0]), placeId: w.ride.id },
  }),
  'POST /operator/slots': (w) => ({
    body: { placeId: w.ride.id, start: minutesOn(120), end: minutesOn(135), capacity: 5 },
  }),
  'POST /operator/keys': () => ({ body: { name: 'North gate', scope: 'gate' } }),
  'DELETE /operator/keys/:id': async (w) => naming(await callerWithScope(w.server, 'waits')),
  'POST /operator/reset-codes': (w) => ({ body: { email: w.owner.email } }),
  'POST /operator/orders/:id/refund': (w) => naming(w.paid, { ticketIds: [w.paid.tickets[1].id] }),
  'POST /operator/tickets/:id/reissue': (w) => naming(w.used),
  'GET /operator/orders': (w) => ({ query: { q: w.owner.email } }),
  'GET /operator/refunds-due': () => ({}),
  'POST /operator/charges/:id/refund': (w) => naming({ id: w.chargeId }),
  'GET /operator/selfies/:userId/image': (w) => ({ params: { userId: w.owner.user.id } }),
  'POST /operator/media': (w) => ({
    body: { userId: w.owner.user.id, placeId: w.ride.id, capturedAt: minutesOn(-5) },
    files: { file: w.picture },
  }),
  'GET /operator/prints': () => ({}),
  'GET /operator/prints/:id/photos/:mediaId': (w) => ({
    params: { id: w.printOrder.id, mediaId: w.media.id },
  }),
  'POST /operator/prints/:id/made': (w) => naming(w.printOrder),
  'POST /demo/clock': () => ({ body: { now: minutesOn(5) } }),
};

const GUESTS = {
  'POST /orders': (w) => ({ body: basket(w.prints) }),
  'GET /orders/:id': (w) => naming(w.paid),
  'POST /demo/receipts': (w) => ({ body: { orderId: w.unpaid.id } }),
  'POST /orders/:id/payment': (w) => naming(w.unpaid, { outcome: 'paid', receipt: w.receipt }),
  'POST /operator/payments': (w) => ({ body: { receipt: w.receipt } }),
  'GET /tickets/:id': (w) => naming(w.used),
  'PATCH /tickets/:id': (w) => naming(w.owner.tickets[0], { holderName: 'Renamed' }),
  'POST /groups': (w) => ({ body: groupOf(w.owner.tickets.slice(2)) }),
  'GET /groups/:id': (w) => naming(w.group),
  'POST /reservations': (w) => ({ body: { slotId: w.slot.id, ticketIds: [w.owner.ids[2]] } }),
  'DELETE /reservations/:id': (w) => naming(w.reservation),
  'PUT /groups': (w) => ({ body: w.group }),
  'PUT /groups/:id': (w) => naming(w.group, groupOf(w.owner.tickets.slice(0, 1), 'Smaller')),
  'DELETE /groups/:id': (w) => naming(w.group),
  'GET /itineraries/:id': (w) => naming(w.itinerary),
  'PUT /itineraries/:id': (w) => naming(w.itinerary, w.itinerary),
  'PUT /itineraries': ({ itinerary: { date, stops } }) => ({
    body: { date, stops: stops.map(({ placeId }, at) => ({ placeId, done: at === 0 })) },
  }),
  'POST /itineraries': () => ({ body: PLAN }),
  'GET /notifications': () => ({}),
  'DELETE /notifications/:id': (w) => naming(w.message),
  'GET /media/:id/preview': (w) => naming(w.media),
  'GET /media/:id/thumbnail': (w) => naming(w.media),
  'GET /media/:id/full': (w) => naming(w.media),
  'GET /selfie/image': () => ({}),
  'POST /selfie': (w) => ({ body: { consent: 'true' }, files: { image: w.picture } }),
  'PATCH /me': () => ({ body: { displayName: 'Renamed' } }),
  'POST /auth/password': () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
};

/**
 * A request that succeeds, as `{params, query, body, files}`, for each call that needs one or whose
 * turn matters. They are made in this order, before the other calls.
 */
export const REQUESTS = { ...PUBLIC, ...OPERATORS, ...GUESTS };

/** The calls that remove what others need. */
const LAST = ['DELETE /selfie', 'POST /auth/logout', 'DELETE /me'];

export const inWalkOrder = (calls) => [
  ...new Set([...Object.keys(REQUESTS), ...calls.filter((call) => !LAST.includes(call)), ...LAST]),
];

export function send(caller, call, { params, query = {}, body, files }) {
  const [method, pattern] = call.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const request = caller[method.toLowerCase()](path).query(query);
  if (!files) return request.send(body);
  for (const [field, bytes] of Object.entries(files)) request.attach(field, bytes, 'upload');
  return request.field(body);
}
