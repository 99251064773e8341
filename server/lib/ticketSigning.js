import { sign } from 'node:crypto';

import { joinPayload, packClaims } from '../../core/ticketCodes.js';

/** The QR payload for `{ticketId, issue, visitDate}`, signed with one of `TICKET_KEYS`. */
export function signPayload(ticket, { id, privateKey }) {
  const claims = packClaims({ ...ticket, keyId: id });
  return joinPayload(claims, sign(null, claims, privateKey));
}
