import { now } from '../lib/clock.js';
import { notFound } from '../lib/errors.js';
import { AuditEntry } from '../models/AuditEntry.js';

/**
 * Records what an operator changed. Pass the change's `session`, so that both are kept or neither.
 * The log outlives accounts: `subject` is a record's id, and `details` never names a guest.
 */
export async function writeAudit(operator, { action, subject, details }, session) {
  const entry = { at: now(), actor: operator.name, keyId: operator.id, action, subject, details };
  await AuditEntry.create([entry], { session });
}

/** A page of the log, newest first. `before` is the id of the last entry of the previous page. */
export async function readAudit({ subject, before, limit }) {
  const filter = subject ? { subject } : {};
  if (before) {
    const last = await AuditEntry.findById(before).lean();
    if (!last) throw notFound('audit entry');
    filter.at = { $lte: last.at };
    filter.$or = [{ at: { $lt: last.at } }, { _id: { $lt: before } }];
  }
  const entries = await AuditEntry.find(filter).sort('-at -_id').limit(limit).lean();
  return entries.map(({ _id, ...entry }) => ({ id: _id, ...entry }));
}
