import fc from 'fast-check';

import { privateReport } from '../src/utils/privateReport';

const sentMessage = (value) =>
  privateReport({ exception: { values: [{ type: 'Error', value }] } }).exception.values[0].value;

const secret = fc.oneof(
  fc.stringMatching(/^[A-Z2-7]{136}$/),
  fc.stringMatching(/^eyJ[\w-]{33}\.[\w-]{90}\.[\w-]{43}$/),
  fc.stringMatching(/^-?\d{1,3}\.\d{4,14}$/),
  fc.stringMatching(/^[a-z]{4,12}@example\.com$/),
);

test('a secret is cut from a message, wherever in it it stands', () => {
  const around = fc.constantFrom(['', ''], ['{"value":"', '"}'], ['/a?b=', '&c'], ['at (', ',0)']);
  const neverSent = fc.property(secret, around, (text, [before, after]) => {
    expect(sentMessage(before + text + after)).not.toContain(text.slice(0, 12));
  });
  fc.assert(neverSent, { seed: 7 });
});

test('an ordinary message is left as it is', () => {
  const message = "Cannot read properties of undefined (reading 'visitDate')";
  expect(sentMessage(message)).toBe(message);
});
