import { Session } from '../models/Session.js';
import { User, userRecord } from '../models/User.js';
import { deleteAccount } from '../services/accountDeletion.js';
import {
  accountOf,
  changePassword,
  changeProfile,
  checkCredentials,
  createAccount,
  resetPassword,
  wrongCredentials,
} from '../services/accounts.js';
import { keepPushToken, pushTokenOf } from '../services/push.js';
import { openSession } from '../services/sessions.js';

async function signedIn(user) {
  const token = await openSession(user._id);
  // A password change that came while the old one was being checked has missed this session.
  if (!(await User.exists({ _id: user._id, passwordHash: user.passwordHash }))) {
    throw wrongCredentials();
  }
  return { token, user: { ...userRecord(user), pushToken: null } };
}

export const register = async ({ body }) => signedIn(await createAccount(body));

export const signIn = async ({ body }) => signedIn(await checkCredentials(body));

export const signInWithCode = async ({ body }) => signedIn(await resetPassword(body));

export const replacePassword = ({ body, ...caller }) => changePassword(caller, body);

export async function signOut({ sessionId }) {
  await Session.deleteOne({ _id: sessionId });
}

const profileOf = async (user, caller) => ({
  ...userRecord(user),
  pushToken: await pushTokenOf(caller),
});

export const showProfile = async (caller) => profileOf(await accountOf(caller.userId), caller);

export async function editProfile({ body: { pushToken, ...changes }, ...caller }) {
  const user = await changeProfile(caller.userId, changes);
  if (pushToken !== undefined) await keepPushToken(caller, pushToken);
  return profileOf(user, caller);
}

export const closeAccount = ({ userId }) => deleteAccount(userId);
