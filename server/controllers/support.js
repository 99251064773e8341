import { pipeline } from 'node:stream/promises';

import { notFound } from '../lib/errors.js';
import { issueResetCode } from '../services/accounts.js';
import { readAudit } from '../services/audit.js';
import { refundCharge, refundOrder } from '../services/refunds.js';
import { salesCsv, salesRows } from '../services/salesExport.js';
import { orderNamed, reissueTicket, searchOrders, supportRecords } from '../services/support.js';

export const findOrders = async ({ query }) => supportRecords(await searchOrders(query.q));

export async function refund({ operator, params, body }) {
  const order = await orderNamed(params.id);
  if (!order) throw notFound('order');
  await refundOrder(operator, order, body);
  const [record] = await supportRecords([await orderNamed(order._id)]);
  return record;
}

export const returnCharge = ({ operator, params }) => refundCharge(operator, params.id);

export const reissue = ({ operator, params }) => reissueTicket(operator, params.id);

export const createResetCode = ({ operator, body }) => issueResetCode(operator, body.email);

export const listAudit = ({ query }) => readAudit(query);

export async function exportSales({ query, res }) {
  res.attachment('sales.csv').set('Cache-Control', 'no-store');
  await pipeline(salesRows(query), salesCsv(), res);
}
