import { randomBytes } from 'node:crypto';

import bcrypt from 'bcrypt';

import { HOUR_MS } from '../../core/dates.js';
import { RESET_CODE } from '../../core/ticketCodes.js';
import { now } from '../lib/clock.js';
import { digestOf } from '../lib/digest.js';
import { HttpError, isDuplicateKey, notFound } from '../lib/errors.js';
import { inTransaction } from '../lib/transaction.js';
import { Session } from '../models/Session.js';
import { User } from '../models/User.js';
import { writeAudit } from './audit.js';
import { forgetFailures, throttled } from './throttle.js';

const BCRYPT_COST = 10;
// Checked when an address has no account, so that both refusals take the same time.
const DECOY_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');
const RESET_CODE_MS = HOUR_MS;
const AS_CHANGED = { returnDocument: 'after', lean: true };

const hashOf = (password) => bcrypt.hash(password, BCRYPT_COST);

export async function accountOf(userId) {
  const user = await User.findById(userId).lean();
  if (!user) throw notFound('account');
  return user;
}

export async function createAccount({ email, password, displayName }) {
  const passwordHash = await hashOf(password);
  try {
    return await User.create({ email, displayName, passwordHash, createdAt: now() });
  } catch (error) {
    if (!isDuplicateKey(error)) throw error;
    throw new HttpError(409, 'emailTaken', 'That address already has an account. Sign in instead.');
  }
}

const passwordMatches = (email, user, password) =>
  throttled('password', email, () => bcrypt.compare(password, user?.passwordHash ?? DECOY_HASH));

export const wrongCredentials = () =>
  new HttpError(401, 'wrongCredentials', 'That email and password do not match.');

export async function checkCredentials({ email, password }) {
  const user = await User.findOne({ email }).lean();
  if ((await passwordMatches(email, user, password)) && user) return user;
  throw wrongCredentials();
}

/** Stores a password for the account that matches, and signs out every device but `keep`. */
async function setPassword(filter, password, keep) {
  const update = { passwordHash: await hashOf(password), $unset: { resetCode: '' } };
  return inTransaction(async (session) => {
    const user = await User.findOneAndUpdate(filter, update, { ...AS_CHANGED, session });
    if (user) await Session.deleteMany({ userId: user._id, _id: { $ne: keep } }, { session });
    return user;
  });
}

// Not a 401, which would sign the app out.
const wrongPassword = () =>
  new HttpError(403, 'wrongPassword', 'That is not your current password.', {
    field: 'currentPassword',
  });

export async function changePassword({ userId, sessionId }, { currentPassword, newPassword }) {
  const user = await accountOf(userId);
  const changed =
    (await passwordMatches(user.email, user, currentPassword)) &&
    (await setPassword({ _id: userId, passwordHash: user.passwordHash }, newPassword, sessionId));
  if (!changed) throw wrongPassword();
}

/** The address is how an account is recovered, so holding an unlocked phone is not enough. */
async function changeEmail(user, currentPassword, changes) {
  if (!currentPassword) {
    const message = 'Enter your password to change your email.';
    throw new HttpError(400, 'passwordRequired', message, { field: 'currentPassword' });
  }
  if (!(await passwordMatches(user.email, user, currentPassword))) throw wrongPassword();
  const changed = await User.findOneAndUpdate(
    { _id: user._id, passwordHash: user.passwordHash },
    { $set: changes, $unset: { resetCode: '' } },
    AS_CHANGED,
  ).catch((error) => {
    if (!isDuplicateKey(error)) throw error;
    const message = 'That address already has an account.';
    throw new HttpError(409, 'emailTaken', message, { field: 'email' });
  });
  if (!changed) throw wrongPassword();
  return changed;
}

/** Makes all of the changes or none, and resolves to the account. */
export async function changeProfile(userId, { currentPassword, email, ...changes }) {
  if (email) {
    const user = await accountOf(userId);
    if (email !== user.email) return changeEmail(user, currentPassword, { ...changes, email });
  }
  const user = await User.findOneAndUpdate({ _id: userId }, { $set: changes }, AS_CHANGED);
  if (!user) throw notFound('account');
  return user;
}

/** A one-time code for guest services to hand over. It replaces any earlier one. */
export async function issueResetCode(operator, email) {
  const code = RESET_CODE.make(randomBytes);
  const expiresAt = new Date(now() + RESET_CODE_MS);
  const resetCode = { digest: digestOf(code), expiresAt };
  await inTransaction(async (session) => {
    const user = await User.findOneAndUpdate({ email }, { resetCode }, { session, lean: true });
    if (!user) throw notFound('account');
    await writeAudit(operator, { action: 'account.resetCode', subject: user._id }, session);
  });
  await forgetFailures('resetCode', email);
  return { code, expiresAt };
}

export async function resetPassword({ email, code, newPassword }) {
  const filter = {
    email,
    'resetCode.digest': digestOf(RESET_CODE.read(code)),
    'resetCode.expiresAt': { $gt: now() },
  };
  const user = await throttled('resetCode', email, () => setPassword(filter, newPassword, null));
  if (!user) {
    const message = 'That code is wrong or has expired. Ask guest services for a new one.';
    throw new HttpError(400, 'wrongCode', message, { field: 'code' });
  }
  await forgetFailures('password', email);
  return user;
}
