import { randomBytes } from 'node:crypto';

import { now } from '../lib/clock.js';
import { digestOf } from '../lib/digest.js';
import { notFound } from '../lib/errors.js';
import { runtime } from '../lib/runtime.js';
import { inTransaction } from '../lib/transaction.js';
import { OperatorKey, operatorKeyRecord } from '../models/OperatorKey.js';
import { writeAudit } from './audit.js';

/** The operator behind a bearer key, as `{name, scope}`, or null. The `admin` scope may do all. */
export async function operatorOf(key) {
  const { operatorKey } = runtime.config;
  // Comparing digests, the time taken says nothing about the key.
  const digest = digestOf(key);
  if (operatorKey && digest === digestOf(operatorKey)) {
    return { name: 'OPERATOR_KEY', scope: 'admin' };
  }
  const found = await OperatorKey.collection.findOne({ digest });
  return found && !found.revokedAt ? operatorKeyRecord(found) : null;
}

/** The new key's record, with the `key` itself, which cannot be shown again. */
export function createKey(operator, { name, scope }) {
  const key = `${scope}_${randomBytes(24).toString('hex')}`;
  const fields = { name, scope, digest: digestOf(key), createdAt: now() };
  return inTransaction(async (session) => {
    const [created] = await OperatorKey.create([fields], { session });
    const change = { action: 'key.create', subject: created._id, details: { name, scope } };
    await writeAudit(operator, change, session);
    return { ...operatorKeyRecord(created), key };
  });
}

export const revokeKey = (operator, id) =>
  inTransaction(async (session) => {
    const key = await OperatorKey.findById(id).session(session);
    if (!key) throw notFound('key');
    if (!key.revokedAt) {
      await key.set({ revokedAt: now() }).save();
      await writeAudit(operator, { action: 'key.revoke', subject: id }, session);
    }
    return operatorKeyRecord(key);
  });
