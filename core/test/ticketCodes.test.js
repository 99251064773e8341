import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { addDays } from '../dates.js';
import {
  joinPayload,
  ORDER_REFERENCE,
  packClaims,
  readPayload,
  RESET_CODE,
  SHORT_CODE,
} from '../ticketCodes.js';

const SEEDED = { seed: 7, numRuns: 300 };
const bytes = (length) => fc.uint8Array({ minLength: length, maxLength: length });

const anyClaims = fc.record({
  keyId: fc.integer({ min: 1, max: 255 }),
  ticketId: fc.uuid(),
  issue: fc.integer({ min: 1, max: 255 }),
  visitDate: fc.nat(40_000).map((days) => addDays('2020-01-01', days)),
});

test('a payload reads back as it was packed, in any case and with spaces around it', () => {
  const property = fc.property(anyClaims, bytes(64), (claims, signature) => {
    const payload = joinPayload(packClaims(claims), signature);
    // A 41-module QR code holds 154 such characters at error correction M.
    assert.match(payload, /^[A-Z2-7]{136}$/);
    assert.deepEqual(readPayload(` ${payload.toLowerCase()}\r\n`), {
      ...claims,
      qrPayload: payload,
      claims: packClaims(claims),
      signature,
    });
  });
  fc.assert(property, SEEDED);
});

test('the layout of version 1 is fixed, since tickets and gates outlive a release', () => {
  const ticketId = '00112233-4455-6677-8899-aabbccddeeff';
  const packed = packClaims({ keyId: 9, ticketId, issue: 2, visitDate: '2027-07-10' });
  assert.equal(Buffer.from(packed).toString('hex'), '010900112233445566778899aabbccddeeff025211');
});

test('other text, and other versions, are not payloads', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => readPayload(text) === null),
    SEEDED,
  );
  assert.equal(readPayload(joinPayload(new Uint8Array(21).fill(2), new Uint8Array(64))), null);
});

test('a spoken code survives the ways that people type it, and is never taken for another kind', () => {
  const kinds = [SHORT_CODE, ORDER_REFERENCE, RESET_CODE];
  const property = fc.property(fc.constantFrom(...kinds), bytes(10), (kind, random) => {
    const code = kind.make((length) => random.subarray(0, length));
    const sloppy = code.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');
    for (const typed of [code, code.replaceAll('-', ''), ` ${sloppy.replaceAll('-', ' ')} `]) {
      assert.deepEqual(
        kinds.map((each) => each.read(typed)),
        kinds.map((each) => (each === kind ? code : null)),
      );
    }
  });
  fc.assert(property, SEEDED);
  assert.equal(SHORT_CODE.read('ＡＢ１２－ｃｄ３４'), 'AB12-CD34');
});
