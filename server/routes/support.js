import {
  auditQuerySchema,
  orderSearchSchema,
  refundSchema,
  resetCodeRequestSchema,
  salesQuerySchema,
} from '../../core/schemas/operator.js';
import * as support from '../controllers/support.js';
import { jsonOnly } from '../middleware/jsonOnly.js';
import { chargesDue } from '../services/refunds.js';

export default [
  {
    call: 'GET /operator/orders',
    summary: 'Find orders by reference, email address, ticket code or charge id',
    access: ['support'],
    query: orderSearchSchema,
    handle: support.findOrders,
  },
  {
    call: 'POST /operator/orders/:id/refund',
    summary: 'Refund an order, or some of its tickets',
    access: ['support'],
    before: [jsonOnly],
    body: refundSchema,
    handle: support.refund,
  },
  {
    call: 'POST /operator/tickets/:id/reissue',
    summary: "Replace a ticket's codes",
    access: ['support'],
    handle: support.reissue,
  },
  {
    call: 'GET /operator/refunds-due',
    summary: 'The charges that bought nothing and are due a refund',
    access: ['support', 'payments'],
    handle: chargesDue,
  },
  {
    call: 'POST /operator/charges/:id/refund',
    summary: 'Record that such a charge was returned',
    access: ['support', 'payments'],
    handle: support.returnCharge,
  },
  {
    call: 'POST /operator/reset-codes',
    summary: "A one-time code that resets a guest's password",
    access: ['support'],
    body: resetCodeRequestSchema,
    status: 201,
    handle: support.createResetCode,
  },
  {
    call: 'GET /operator/sales.csv',
    summary: 'Sales and refunds as CSV',
    access: ['support'],
    query: salesQuerySchema,
    handle: support.exportSales,
  },
  {
    call: 'GET /operator/audit',
    summary: 'The audit log, newest first',
    access: ['support'],
    query: auditQuerySchema,
    handle: support.listAudit,
  },
];
