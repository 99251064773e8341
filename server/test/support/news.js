import { randomUUID } from 'node:crypto';

import mongoose from 'mongoose';

import { bodyOf } from './sales.js';

const STORE_BATCH = 10_000;

export const newsItem = (id, startsAt, endsAt = '2027-12-31') => ({
  id,
  kind: 'event',
  title: `Title of ${id}`,
  body: `Body of ${id}`,
  startsAt,
  endsAt,
});

/** A new guest who wants news, on a device with a `pushToken`. */
export async function subscriber(server) {
  const guest = await server.newGuest();
  const pushToken = randomUUID();
  await bodyOf(guest.patch('/me', { notifyNews: true, pushToken }));
  return { ...guest, pushToken };
}

export const titlesFor = async (guest) =>
  (await bodyOf(guest.get('/notifications'))).map(({ title }) => title);

export const connectTo = (server) => new mongoose.mongo.MongoClient(server.env.MONGO_URL);

/** Stores guests with one device each, far faster than they could register. Resolves to their ids. */
export async function storeGuests(db, count, { notifyNews = true } = {}) {
  const ids = Array.from({ length: count }, () => randomUUID());
  const expiresAt = new Date('2100-01-01');
  for (let start = 0; start < count; start += STORE_BATCH) {
    const batch = ids.slice(start, start + STORE_BATCH);
    const users = batch.map((_id) => ({ _id, email: `${_id}@example.com`, notifyNews }));
    const sessions = batch.map((userId) => ({
      _id: randomUUID(),
      userId,
      expiresAt,
      pushToken: randomUUID(),
    }));
    await Promise.all([
      db.collection('users').insertMany(users),
      db.collection('sessions').insertMany(sessions),
    ]);
  }
  return ids;
}
