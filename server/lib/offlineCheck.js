import { createPublicKey, verify } from 'node:crypto';

import { createParkTime } from '../../core/parkTime.js';
import { readPayload } from '../../core/ticketCodes.js';

export const PACK_VERSION = 1;

/**
 * A gate's judgement with no network, from the reply to `GET /operator/gate-pack`. Returns
 * `check(qrPayload, at)`, which gives `{result}` as an online scan would, and remembers whom it
 * admitted. It throws a RangeError once `at` is past the days that the pack covers.
 */
export function createOfflineCheck(pack) {
  const keys = new Map(
    pack.keys.map(({ id, publicKey }) => [id, createPublicKey({ key: publicKey, format: 'jwk' })]),
  );
  const days = new Map(pack.days.map((day) => [day.date, day]));
  const parkTime = createParkTime(pack.offsets, (date) => days.get(date));
  const refunded = new Set(pack.refunded);
  const used = new Set(pack.used);

  const isGenuine = ({ keyId, claims, signature, ticketId, issue }) =>
    keys.has(keyId) &&
    verify(null, claims, keys.get(keyId), signature) &&
    issue >= (pack.reissued[ticketId] ?? 1);

  function admit({ ticketId, visitDate }, today) {
    if (refunded.has(ticketId)) return 'refunded';
    if (visitDate !== today) return 'wrongDate';
    if (used.has(ticketId)) return 'alreadyUsed';
    used.add(ticketId);
    return 'admitted';
  }

  return (qrPayload, at) => {
    // A scanner that lost its clock still knows that it is no earlier than its pack.
    const today = parkTime.today(Math.max(at, Date.parse(pack.madeAt)));
    if (!days.has(today)) throw new RangeError(`The gate pack does not cover ${today}.`);
    const payload = readPayload(qrPayload);
    if (!payload || !isGenuine(payload)) return { result: 'invalid' };
    const { ticketId, visitDate } = payload;
    return { result: admit(payload, today), ticketId, visitDate };
  };
}
