import { createHash } from 'node:crypto';
import path from 'node:path';

import { ROOT } from '../../lib/paths.js';
import { callerAt } from './client.js';

export const SAMPLE_PARK = path.join(ROOT, 'fixtures/park');
export const SAMPLES = path.join(ROOT, 'fixtures/samples');

/** Makes one of a sample's calls, and resolves to `{status, reply}`. A file is given as its digest. */
export async function answerTo(url, { call, bearer, headers = {}, body }) {
  const [method, address] = call.split(' ');
  const send = callerAt(url, bearer)[method.toLowerCase()];
  const reply = await send(address, body).set(headers).responseType('blob');
  const { status, type, body: bytes } = reply;
  if (type === 'application/json') return { status, reply: JSON.parse(bytes) };
  if (type === 'text/csv') return { status, reply: String(bytes).trim().split(/\r?\n/) };
  return { status, reply: { type, sha256: createHash('sha256').update(bytes).digest('hex') } };
}
