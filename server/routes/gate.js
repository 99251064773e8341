import { scanSchema } from '../../core/schemas/operator.js';
import * as gate from '../controllers/gate.js';

export default [
  {
    call: 'POST /operator/scans',
    summary: 'Admit a ticket once, by its QR payload or typed code',
    access: ['gate'],
    body: scanSchema,
    handle: gate.scan,
  },
];
