import { now } from '../lib/clock.js';
import { AuditEntry } from '../models/AuditEntry.js';

/**
 * Records what an operator changed. Pass the change's `session`, so that both are kept or neither.
 * The log outlives accounts: `subject` is a record's id, and `details` never names a guest.
 */
export async function writeAudit(operator, { action, subject, details }, session) {
  const entry = { at: now(), actor: operator.name, keyId: operator.id, action, subject, details };
  await AuditEntry.create([entry], { session });
}
