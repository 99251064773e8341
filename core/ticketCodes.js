// The codes that a ticket and an order carry. docs/tickets.md gives the QR payload byte by byte.
import { base32nopad, hex } from '@scure/base';

import { addDays, daysBetween } from './dates.js';

const PAYLOAD_VERSION = 1;
const EPOCH = '1970-01-01';
const CLAIM_BYTES = 21;
const PAYLOAD = /^[A-Z2-7]{136}$/;

/** A payload has one byte for its issue number. */
export const LAST_ISSUE = 255;

/** The part of a QR payload that is signed. */
export function packClaims({ keyId, ticketId, issue, visitDate }) {
  const day = daysBetween(EPOCH, visitDate);
  const id = hex.decode(ticketId.replaceAll('-', ''));
  return Uint8Array.of(PAYLOAD_VERSION, keyId, ...id, issue, day >> 8, day & 0xff);
}

export const joinPayload = (claims, signature) =>
  base32nopad.encode(Uint8Array.of(...claims, ...signature));

/** What a QR payload claims, unverified, or null. Scanners may add spaces or change the case. */
export function readPayload(text) {
  const qrPayload = text.trim().toUpperCase();
  if (!PAYLOAD.test(qrPayload)) return null;
  const bytes = base32nopad.decode(qrPayload);
  if (bytes[0] !== PAYLOAD_VERSION) return null;
  return {
    qrPayload,
    keyId: bytes[1],
    ticketId: hex.encode(bytes.subarray(2, 18)).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    issue: bytes[18],
    visitDate: addDays(EPOCH, (bytes[19] << 8) | bytes[20]),
    claims: bytes.subarray(0, CLAIM_BYTES),
    signature: bytes.subarray(CLAIM_BYTES),
  };
}

// Crockford's alphabet, which leaves out the letters that are mistaken for digits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A code for people to read out and type: `groups` runs of `size` characters, with hyphens. */
function spokenCode(groups, size) {
  const length = groups * size;
  const whole = new RegExp(`^[${ALPHABET}]{${length}}$`);
  const group = new RegExp(`.{${size}}`, 'g');
  const hyphenate = (characters) => characters.match(group).join('-');
  return {
    /** Makes one from `randomBytes(count)`. */
    make: (randomBytes) =>
      hyphenate(Array.from(randomBytes(length), (byte) => ALPHABET[byte % 32]).join('')),
    /** The code as it is stored, however it was typed, or null. */
    read(text) {
      const characters = text
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[\s\u2010-\u2015-]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');
      return whole.test(characters) ? hyphenate(characters) : null;
    },
  };
}

export const SHORT_CODE = spokenCode(2, 4);
export const ORDER_REFERENCE = spokenCode(3, 3);
export const RESET_CODE = spokenCode(2, 5);
