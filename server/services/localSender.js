import { now } from '../lib/clock.js';
import { digestOf } from '../lib/digest.js';
import { isDuplicateKey } from '../lib/errors.js';
import { InboxMessage } from '../models/InboxMessage.js';
import { pushTokenOf } from './push.js';

const rowId = (userId, messageId) => `${userId} ${messageId}`;

/** The sender that needs no provider: it holds each message until the running app asks for it. */
export const localSender = {
  async send({ id, ...message }, guests) {
    const storedAt = new Date();
    const rows = guests
      .filter(({ tokens }) => tokens.length > 0)
      .map(({ userId, tokens }) => ({
        ...message,
        _id: rowId(userId, id),
        messageId: id,
        userId,
        waitingFor: tokens.map((token) => digestOf(token)),
        storedAt,
      }));
    if (rows.length === 0) return;
    await InboxMessage.collection.insertMany(rows, { ordered: false }).catch((error) => {
      // A batch that comes again after a crash finds its rows in place.
      if (!isDuplicateKey(error) || !error.writeErrors.every(isDuplicateKey)) throw error;
    });
  },
};

/** The messages that wait for the calling device, oldest first. */
export async function inboxOf(caller) {
  const token = await pushTokenOf(caller);
  if (!token) return [];
  const filter = { userId: caller.userId, waitingFor: digestOf(token), expiresAt: { $gt: now() } };
  const rows = await InboxMessage.find(filter).sort({ storedAt: 1 }).lean();
  return rows.map(({ messageId, title, body, path }) => ({ id: messageId, title, body, path }));
}

export async function markDelivered({ params, ...caller }) {
  const waitingFor = digestOf(await pushTokenOf(caller));
  await InboxMessage.updateOne({ _id: rowId(caller.userId, params.id) }, { $pull: { waitingFor } });
}
