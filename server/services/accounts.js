import bcrypt from 'bcrypt';

import { now } from '../lib/clock.js';
import { HttpError, isDuplicateKey } from '../lib/errors.js';
import { User } from '../models/User.js';

const BCRYPT_COST = 10;
// Checked when an address has no account, so that both refusals take the same time.
const DECOY_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

export async function createAccount({ email, password, displayName }) {
  const passwordHash = await bcrypt.hash(password, BCRYPT_COST);
  try {
    return await User.create({ email, displayName, passwordHash, createdAt: now() });
  } catch (error) {
    if (!isDuplicateKey(error)) throw error;
    throw new HttpError(409, 'emailTaken', 'That address already has an account. Sign in instead.');
  }
}

export async function checkCredentials({ email, password }) {
  const user = await User.findOne({ email }).lean();
  const matches = await bcrypt.compare(password, user?.passwordHash ?? DECOY_HASH);
  if (user && matches) return user;
  throw new HttpError(401, 'wrongCredentials', 'That email and password do not match.');
}
