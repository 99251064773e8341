import jwt from 'jsonwebtoken';
import * as z from 'zod';

import { idSchema } from '../../core/schemas/common.js';
import { HttpError } from '../lib/errors.js';
import { runtime } from '../lib/runtime.js';

const claimsSchema = z.object({
  orderId: idSchema,
  amountMinor: z.int().min(0),
  currency: z.string().length(3).toUpperCase(),
  chargeId: z.string().min(1).max(255),
});

/** The charge that a receipt proves. A receipt never expires, since the money stays taken. */
export function verifyReceipt(receipt) {
  const options = { algorithms: ['ES256'], ignoreExpiration: true };
  try {
    return claimsSchema.parse(jwt.verify(receipt, runtime.config.paymentKey, options));
  } catch {
    throw new HttpError(400, 'badReceipt', 'That is not a receipt from the payment system.');
  }
}
