import { randomBytes } from 'node:crypto';

import { ORDER_REFERENCE } from '../../core/ticketCodes.js';
import { now } from '../lib/clock.js';
import { HttpError } from '../lib/errors.js';
import { Order } from '../models/Order.js';
import { withPlaces } from './capacity.js';

const BATCH_SIZE = 500;

const overdue = () => ({ status: 'pending', holdEndsAt: { $lte: new Date(now()) } });

/** Fails up to a batch of the pending orders that match, and resolves to how many there were. */
async function release(filter, failureReason, session, places) {
  const orders = await Order.collection
    .find({ ...filter, status: 'pending' }, { projection: { places: 1 }, session })
    .limit(BATCH_SIZE)
    .toArray();
  if (orders.length === 0) return 0;
  await Order.collection.updateMany(
    { _id: { $in: orders.map(({ _id }) => _id) } },
    { $set: { status: 'failed', failureReason } },
    { session },
  );
  for (const order of orders) places.free(order.places);
  return orders.length;
}

/** Fails an order and frees its places, unless it has stopped being pending. */
export const failOrder = ({ _id, visitDate }, reason) =>
  withPlaces(visitDate, (session, places) => release({ _id }, reason, session, places));

/** Fails every order, or every one that matches `filter`, whose hold has run out. */
export async function lapseHolds(filter) {
  for (const visitDate of await Order.collection.distinct('visitDate', {
    ...filter,
    ...overdue(),
  })) {
    const lapse = (session, places) =>
      release({ visitDate, ...overdue() }, 'holdLapsed', session, places);
    while ((await withPlaces(visitDate, lapse)) === BATCH_SIZE);
  }
}

/** Frees the date's lapsed holds until `wanted` places are left, without waiting for the job. */
export async function makeRoom(visitDate, wanted, session, places) {
  while (places.left() < wanted) {
    if (!(await release({ visitDate, ...overdue() }, 'holdLapsed', session, places))) return;
  }
}

function soldOut(left) {
  const message = left ? `That date has room for only ${left} more.` : 'That date is sold out.';
  return new HttpError(409, 'soldOut', message, { left });
}

/** Stores the drafts that fit, first come first served. Resolves to an order or a refusal for each. */
async function holdAll(drafts, session, places) {
  const keys = drafts.flatMap(({ requestKey }) => requestKey ?? []);
  const earlier = await Order.collection.find({ requestKey: { $in: keys } }, { session }).toArray();
  const byKey = new Map(earlier.map((order) => [order.requestKey, order]));
  const wanted = drafts.reduce((sum, draft) => sum + draft.places, 0);
  await makeRoom(drafts[0].visitDate, wanted, session, places);

  const held = [];
  const outcomes = drafts.map((draft) => {
    if (byKey.has(draft.requestKey)) return byKey.get(draft.requestKey);
    if (!places.take(draft.places)) return soldOut(places.left());
    const order = { ...draft, reference: ORDER_REFERENCE.make(randomBytes) };
    if (order.requestKey) byKey.set(order.requestKey, order);
    held.push(order);
    return order;
  });
  if (held.length > 0) await Order.collection.insertMany(held, { session });
  return outcomes;
}

/** For each date, the batch that is still waiting for its turn. */
const gathering = new Map();

function openBatch(date) {
  const batch = { drafts: [] };
  const close = () => gathering.get(date) === batch && gathering.delete(date);
  batch.outcomes = withPlaces(date, (session, places) => {
    close();
    return holdAll(batch.drafts, session, places);
  }).finally(close);
  gathering.set(date, batch);
  return batch;
}

/**
 * Stores a pending order and holds its places, or resolves to the order that has its `requestKey`.
 * Orders that arrive while the date is busy share the next transaction, so a rush makes each
 * transaction larger and not the line longer.
 */
export async function holdOrder(draft) {
  const open = gathering.get(draft.visitDate);
  const batch = open?.drafts.length < BATCH_SIZE ? open : openBatch(draft.visitDate);
  const index = batch.drafts.push(draft) - 1;
  const outcome = (await batch.outcomes)[index];
  if (outcome instanceof HttpError) throw outcome;
  return outcome;
}
