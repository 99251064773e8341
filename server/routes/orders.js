import * as z from 'zod';

import {
  idempotencyHeaderSchema,
  newOrderSchema,
  paymentSchema,
  receiptSchema,
} from '../../core/schemas/sales.js';
import * as orders from '../controllers/orders.js';

export default [
  {
    call: 'GET /products',
    summary: 'What is on sale',
    access: 'public',
    handle: orders.listProducts,
  },
  {
    call: 'GET /availability',
    summary: 'The dates that are sold out, or nearly',
    access: 'public',
    handle: orders.listAvailability,
  },
  {
    call: 'POST /orders',
    summary: 'Price an order and hold its places',
    access: 'guest',
    headers: idempotencyHeaderSchema,
    body: newOrderSchema,
    status: 201,
    handle: orders.createOrder,
  },
  {
    call: 'GET /orders',
    summary: "The guest's orders, newest first",
    access: 'guest',
    handle: orders.listOrders,
  },
  { call: 'GET /orders/:id', summary: 'One order', access: 'guest', handle: orders.showOrder },
  {
    call: 'POST /orders/:id/payment',
    summary: "Report the pay sheet's outcome, and get the order with its tickets",
    access: 'guest',
    body: paymentSchema,
    handle: orders.reportPayment,
  },
  {
    call: 'POST /operator/payments',
    summary: 'Take a receipt straight from the payment system',
    access: ['payments'],
    body: z.object({ receipt: receiptSchema }),
    handle: orders.receivePayment,
  },
];
