import * as z from 'zod';

import { idSchema, lineOfText } from './common.js';

/** Whatever a scanner read or staff typed. A QR code holds up to 7,089 characters. */
export const scannedCodeSchema = z.string().max(7089);

export const scanSchema = z.object({
  qrPayload: scannedCodeSchema,
  gate: lineOfText(60).min(1, 'Name the gate.'),
  scanId: idSchema,
});
