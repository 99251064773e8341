import { captureSchema, printPageSchema, selfiePageSchema } from '../../core/schemas/cameras.js';
import * as media from '../controllers/media.js';
import * as prints from '../controllers/prints.js';
import * as selfies from '../controllers/selfies.js';
import { MAX_BYTES } from '../lib/media/formats.js';

export default [
  {
    call: 'GET /operator/selfies',
    summary: 'The selfies of consenting guests',
    access: ['camera'],
    query: selfiePageSchema,
    handle: selfies.listSelfies,
  },
  {
    call: 'GET /operator/selfie-changes',
    summary: 'Registered, replaced and deleted selfies, in order of change',
    access: ['camera'],
    query: selfiePageSchema,
    handle: selfies.listChanges,
  },
  {
    call: 'GET /operator/selfies/:userId/image',
    summary: "A guest's selfie, as a JPEG",
    access: ['camera'],
    handle: selfies.sendGuestImage,
  },
  {
    call: 'POST /operator/media',
    summary: 'Give a guest a ride photo or clip',
    access: ['camera'],
    upload: { field: 'file', maxBytes: MAX_BYTES.video },
    body: captureSchema,
    status: 201,
    handle: media.receiveMedia,
  },
  {
    call: 'GET /operator/prints',
    summary: 'The paid print orders that are still to be made, oldest first',
    access: ['camera'],
    query: printPageSchema,
    handle: prints.listPrints,
  },
  {
    call: 'GET /operator/prints/:id/photos/:mediaId',
    summary: 'The original that a print order is waiting for',
    access: ['camera'],
    handle: prints.sendPhoto,
  },
  {
    call: 'POST /operator/prints/:id/made',
    summary: 'Record that a print order was made',
    access: ['camera'],
    handle: prints.finishPrint,
  },
];
