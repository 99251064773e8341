import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatMoney } from '../money.js';

test("minor units follow the currency's exponent", () => {
  assert.equal(formatMoney(8400, { currency: 'JPY', exponent: 0 }), '¥8,400');
  assert.equal(formatMoney(8400, { currency: 'USD', exponent: 2 }), '$84.00');
  assert.match(formatMoney(8400, { currency: 'KWD', exponent: 3 }), /8\.400$/);
});
