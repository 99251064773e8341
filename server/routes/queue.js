import {
  newReservationSchema,
  newSlotSchema,
  rideScanSchema,
  slotQuerySchema,
} from '../../core/schemas/queue.js';
import { idempotencyHeaderSchema } from '../../core/schemas/sales.js';
import * as queue from '../controllers/queue.js';

export default [
  {
    call: 'GET /slots',
    summary: "A ride's virtual queue slots for today",
    access: 'public',
    query: slotQuerySchema,
    handle: queue.listSlots,
  },
  {
    call: 'POST /reservations',
    summary: 'Book a slot for a boarding group, or for some tickets',
    access: 'guest',
    headers: idempotencyHeaderSchema,
    body: newReservationSchema,
    status: 201,
    handle: queue.book,
  },
  {
    call: 'GET /reservations',
    summary: "The guest's reservations, newest first",
    access: 'guest',
    handle: queue.listReservations,
  },
  {
    call: 'DELETE /reservations/:id',
    summary: 'Cancel a reservation before its slot starts',
    access: 'guest',
    handle: queue.cancel,
  },
  {
    call: 'POST /operator/slots',
    summary: 'Add a slot to a virtual queue',
    access: ['queue'],
    headers: idempotencyHeaderSchema,
    body: newSlotSchema,
    status: 201,
    handle: queue.createSlot,
  },
  {
    call: 'POST /operator/ride-scans',
    summary: 'Let one member of a party onto the ride that they booked',
    access: ['queue', 'gate'],
    body: rideScanSchema,
    handle: queue.scan,
  },
];
