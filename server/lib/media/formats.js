import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { fileTypeFromBuffer } from 'file-type';

import { HttpError } from '../errors.js';
import { MEGABYTE } from '../uploads.js';

export const MAX_BYTES = { selfie: 20 * MEGABYTE, photo: 50 * MEGABYTE, video: 200 * MEGABYTE };

/** The files that are accepted, by content type. */
export const FORMATS = {
  'image/jpeg': { kind: 'photo', name: 'JPEG', extension: 'jpg' },
  'image/png': { kind: 'photo', name: 'PNG', extension: 'png' },
  'image/webp': { kind: 'photo', name: 'WebP', extension: 'webp' },
  'video/mp4': { kind: 'video', name: 'MP4', extension: 'mp4' },
  'video/quicktime': { kind: 'video', name: 'QuickTime', extension: 'mov' },
};

// Enough for a signature, and too little for a PNG's chunks or an archive's entries to be walked.
const HEAD_BYTES = 40;

const oneOf = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/**
 * `{kind, contentType}` for a file of one of these kinds. Its first bytes decide, never its name,
 * so no other format reaches a decoder.
 */
export async function formatOf(file, kinds) {
  const head = await buffer(createReadStream(file, { end: HEAD_BYTES - 1 }));
  const contentType = (await fileTypeFromBuffer(head))?.mime;
  const kind = FORMATS[contentType]?.kind;
  if (kinds.includes(kind)) return { kind, contentType };
  const accepted = Object.values(FORMATS).filter((format) => kinds.includes(format.kind));
  const message = `That is not a ${oneOf.format(accepted.map(({ name }) => name))} file.`;
  throw new HttpError(415, 'unsupportedType', message);
}
