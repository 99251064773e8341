import { inTransaction } from '../lib/transaction.js';
import { Session } from '../models/Session.js';

const NO_TOKEN = { $unset: { pushToken: '' } };

/**
 * Keeps a push token with the caller's session, or drops it when given null. A phone that signed out
 * with no signal leaves its old session behind, so the token is taken from whichever session has it.
 */
export async function keepPushToken({ userId, sessionId }, pushToken) {
  const mine = { _id: sessionId, userId };
  await inTransaction(async (session) => {
    if (pushToken) {
      await Session.updateOne({ pushToken, _id: { $ne: sessionId } }, NO_TOKEN, { session });
    }
    await Session.updateOne(mine, pushToken ? { pushToken } : NO_TOKEN, { session });
  });
}

/** The `pushToken` of the User record: that of the calling device, or null. */
export async function pushTokenOf({ sessionId }) {
  const found = await Session.findById(sessionId, 'pushToken').lean();
  return found?.pushToken ?? null;
}

/** `{userId, tokens}` for each of these guests, with a token for each of their devices. */
export async function withPushTokens(userIds) {
  const guests = new Map(userIds.map((userId) => [userId, { userId, tokens: [] }]));
  const sessions = await Session.collection
    .find({ userId: { $in: userIds } }, { projection: { _id: 0, userId: 1, pushToken: 1 } })
    .toArray();
  for (const { userId, pushToken } of sessions) {
    if (pushToken) guests.get(userId).tokens.push(pushToken);
  }
  return [...guests.values()];
}

export const dropPushTokens = (tokens) =>
  Session.updateMany({ pushToken: { $in: tokens } }, NO_TOKEN);
