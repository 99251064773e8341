import { notFound } from '../lib/errors.js';
import { printStatusOf } from '../models/Order.js';
import { markMade, photoToPrint, waitingPrints } from '../services/prints.js';
import { orderNamed } from '../services/support.js';
import { sendOriginalOf } from './media.js';

/** What the print shop needs, and nothing about the guest, who collects with the reference. */
const printRecord = (order) => ({
  id: order._id,
  reference: order.reference,
  status: printStatusOf(order),
  paidAt: order.paidAt,
  madeAt: order.madeAt,
  lines: order.lines.map(({ productId, name, qty, mediaId }) => ({
    productId,
    name,
    qty,
    originalUrl: order.madeAt ? undefined : `/api/operator/prints/${order._id}/photos/${mediaId}`,
  })),
});

export const listPrints = async ({ query }) => (await waitingPrints(query)).map(printRecord);

export const sendPhoto = async (call) =>
  sendOriginalOf(await photoToPrint(call.params.id, call.params.mediaId), call);

export async function finishPrint({ operator, params }) {
  const order = await orderNamed(params.id);
  if (!order) throw notFound('order');
  return printRecord(await markMade(operator, order._id));
}
