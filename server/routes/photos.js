import { selfieFieldsSchema } from '../../core/schemas/cameras.js';
import * as media from '../controllers/media.js';
import * as selfies from '../controllers/selfies.js';
import { MAX_BYTES } from '../lib/media/formats.js';
import { selfieLimit } from '../middleware/selfieLimit.js';

export default [
  {
    call: 'GET /selfie',
    summary: "The consent text, and the guest's selfie if they have one",
    access: 'guest',
    handle: selfies.showSelfie,
  },
  {
    call: 'POST /selfie',
    summary: 'Consent to face matching, and register or replace a selfie',
    access: 'guest',
    before: [selfieLimit],
    upload: { field: 'image', maxBytes: MAX_BYTES.selfie },
    body: selfieFieldsSchema,
    status: 201,
    handle: selfies.saveSelfie,
  },
  {
    call: 'DELETE /selfie',
    summary: 'Delete the selfie, which stops new matches',
    access: 'guest',
    handle: selfies.deleteSelfie,
  },
  {
    call: 'GET /selfie/image',
    summary: "The guest's selfie, as a JPEG",
    access: 'guest',
    handle: selfies.sendOwnImage,
  },
  {
    call: 'GET /media',
    summary: "The guest's ride photos and clips, newest first",
    access: 'guest',
    handle: media.listMedia,
  },
  {
    call: 'GET /media/:id/preview',
    summary: 'The watermarked preview, as a JPEG or an MP4',
    access: 'guest',
    handle: media.sendPreview,
  },
  {
    call: 'GET /media/:id/thumbnail',
    summary: 'A small watermarked still, as a JPEG',
    access: 'guest',
    handle: media.sendThumbnail,
  },
  {
    call: 'GET /media/:id/full',
    summary: 'The original, if a pass covers its date',
    access: 'guest',
    handle: media.sendOriginal,
  },
  {
    call: 'GET /photo-passes',
    summary: "The guest's photo passes",
    access: 'guest',
    handle: media.listPasses,
  },
];
