import { createHash, timingSafeEqual } from 'node:crypto';

import { runtime } from '../lib/runtime.js';

const digest = (key) => createHash('sha256').update(key).digest();

/** The operator behind a bearer key, as `{name, scope}`, or null. The `admin` scope may do all. */
export async function operatorOf(key) {
  const { operatorKey } = runtime.config;
  const isMaster = operatorKey && timingSafeEqual(digest(key), digest(operatorKey));
  return isMaster ? { name: 'OPERATOR_KEY', scope: 'admin' } : null;
}
