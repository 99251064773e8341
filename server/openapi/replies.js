import * as z from 'zod';

import { FORMATS } from '../lib/media/formats.js';
import * as guests from './records/guests.js';
import * as guide from './records/guide.js';
import * as operators from './records/operators.js';
import * as photos from './records/photos.js';
import * as queue from './records/queue.js';
import * as sales from './records/sales.js';

const list = z.array;
const NOTHING = [];
const JPEG = ['image/jpeg'];
const ORIGINAL = Object.keys(FORMATS);

export const refusal = z
  .looseObject({ code: z.string(), message: z.string(), field: z.string().optional() })
  .meta({ id: 'Error' });

/**
 * What each call answers when it succeeds: the schema of its JSON, or else the media types that it
 * sends. test/everyRoute.test.js checks each against a real reply.
 */
export const REPLIES = {
  'GET /health': z.object({ status: z.literal('ok') }),
  'GET /openapi.json': z.looseObject({ openapi: z.string() }),
  'GET /park': guide.park,
  'GET /park-days': list(guide.parkDay),
  'GET /places': list(guide.place),
  'GET /places/:id': guide.place,
  'GET /news': list(guide.newsItem),
  'GET /show-times': list(guide.showTime),
  'GET /wait-times': list(guide.waitTime),
  'GET /route': guide.walk,
  'POST /operator/wait-times': guide.feedResult,

  'POST /auth/register': guests.session,
  'POST /auth/login': guests.session,
  'POST /auth/reset': guests.session,
  'POST /auth/password': NOTHING,
  'POST /auth/logout': NOTHING,
  'GET /me': guests.user,
  'PATCH /me': guests.user,
  'DELETE /me': NOTHING,
  'GET /notifications': list(guests.message),
  'DELETE /notifications/:id': NOTHING,
  'GET /itineraries': list(guests.itinerary),
  'POST /itineraries': guests.itinerary,
  'PUT /itineraries': guests.itinerary,
  'GET /itineraries/:id': guests.itinerary,
  'PUT /itineraries/:id': guests.itinerary,

  'GET /products': list(sales.product),
  'GET /availability': list(sales.scarceDate),
  'POST /orders': sales.order,
  'GET /orders': list(sales.order),
  'GET /orders/:id': sales.order,
  'POST /orders/:id/payment': sales.orderWithTickets,
  'GET /tickets': list(sales.ticket),
  'GET /tickets/:id': sales.ticket,
  'PATCH /tickets/:id': sales.ticket,
  'POST /operator/payments': sales.anonymousOrder,
  'GET /operator/orders': list(sales.supportOrder),
  'POST /operator/orders/:id/refund': sales.supportOrder,
  'POST /operator/tickets/:id/reissue': sales.ticket,
  'GET /operator/refunds-due': list(sales.unusedCharge),
  'POST /operator/charges/:id/refund': sales.unusedCharge,
  'GET /operator/sales.csv': ['text/csv'],

  'POST /operator/scans': operators.scan,
  'POST /operator/scans/batch': list(operators.replayedScan),
  'GET /operator/gate-pack': operators.gatePack,
  'GET /operator/gate-incidents': list(operators.incident),
  'GET /operator/keys': list(operators.key),
  'POST /operator/keys': operators.newKey,
  'DELETE /operator/keys/:id': operators.key,
  'POST /operator/reset-codes': operators.resetCode,
  'GET /operator/audit': list(operators.auditEntry),

  'GET /groups': list(queue.group),
  'POST /groups': queue.group,
  'GET /groups/:id': queue.group,
  'PUT /groups': queue.group,
  'PUT /groups/:id': queue.group,
  'DELETE /groups/:id': NOTHING,
  'GET /slots': list(queue.slot),
  'GET /reservations': list(queue.reservation),
  'POST /reservations': queue.reservation,
  'DELETE /reservations/:id': queue.reservation,
  'POST /operator/slots': queue.slot,
  'POST /operator/ride-scans': queue.rideScan,

  'GET /selfie': photos.selfieSetup,
  'POST /selfie': photos.selfie,
  'DELETE /selfie': NOTHING,
  'GET /selfie/image': JPEG,
  'GET /media': list(photos.mediaItem),
  'GET /media/:id/preview': [...JPEG, 'video/mp4'],
  'GET /media/:id/thumbnail': JPEG,
  'GET /media/:id/full': ORIGINAL,
  'GET /photo-passes': list(photos.pass),
  'GET /operator/selfies': list(photos.selfieChange),
  'GET /operator/selfie-changes': list(photos.selfieChange),
  'GET /operator/selfies/:userId/image': JPEG,
  'POST /operator/media': photos.mediaItem,
  'GET /operator/prints': list(photos.print),
  'GET /operator/prints/:id/photos/:mediaId': ORIGINAL,
  'POST /operator/prints/:id/made': photos.print,
};
