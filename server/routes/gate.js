import { dayQuerySchema, scanBatchSchema, scanSchema } from '../../core/schemas/operator.js';
import * as gate from '../controllers/gate.js';
import { gatePack } from '../services/offlineGates.js';

export default [
  {
    call: 'POST /operator/scans',
    summary: 'Admit a ticket once, by its QR payload or typed code',
    access: ['gate'],
    body: scanSchema,
    handle: gate.scan,
  },
  {
    call: 'GET /operator/gate-pack',
    summary: 'The public keys and revocation list, for checking codes offline',
    access: ['gate'],
    handle: gatePack,
  },
  {
    call: 'POST /operator/scans/batch',
    summary: 'Record the entries that a gate allowed while offline',
    access: ['gate'],
    body: scanBatchSchema,
    bodyLimit: '1mb',
    handle: gate.scanBatch,
  },
  {
    call: 'GET /operator/gate-incidents',
    summary: "A day's double entries, and other offline entries that should have been refused",
    access: ['gate', 'support'],
    query: dayQuerySchema,
    handle: gate.listIncidents,
  },
];
