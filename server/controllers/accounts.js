import { notFound } from '../lib/errors.js';
import { Session } from '../models/Session.js';
import { User, userRecord } from '../models/User.js';
import { checkCredentials, createAccount } from '../services/accounts.js';
import { openSession } from '../services/sessions.js';

const signedIn = async (user) => ({ token: await openSession(user._id), user: userRecord(user) });

export const register = async ({ body }) => signedIn(await createAccount(body));

export const signIn = async ({ body }) => signedIn(await checkCredentials(body));

export async function signOut({ sessionId }) {
  await Session.deleteOne({ _id: sessionId });
}

export async function showProfile({ userId }) {
  const user = await User.findById(userId).lean();
  if (!user) throw notFound('account');
  return userRecord(user);
}
