import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import multer from 'multer';

import { MINUTE_MS } from '../../core/dates.js';
import { HttpError } from './errors.js';

export const MEGABYTE = 1_000_000;

const FOLDER_PREFIX = 'theme-park-guide-upload-';
const ABANDONED_MS = 30 * MINUTE_MS;
const MAX_AT_ONCE = 200;
const FORM_LIMITS = { files: 1, fields: 20, parts: 21, fieldSize: 1000, fieldNestingDepth: 0 };
/** Room for the text fields and the multipart framing. */
const FORM_BYTES = 64_000;

export const tooLarge = (maxBytes) =>
  new HttpError(413, 'tooLarge', `That file is over ${maxBytes / MEGABYTE} MB.`, { maxBytes });

export const tooBusy = () =>
  new HttpError(503, 'busy', 'Too many files are being sent. Try again in a moment.');

const removeFolder = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 2 });

/** Runs `work(folder)` with a private temporary folder, which goes when the work ends. */
export async function inScratchFolder(work) {
  const folder = await mkdtemp(path.join(tmpdir(), FOLDER_PREFIX));
  try {
    return await work(folder);
  } finally {
    await removeFolder(folder);
  }
}

/** Removes the temporary folders that a crash left behind, since they can hold a face. */
export async function removeAbandonedFolders() {
  for (const name of await readdir(tmpdir())) {
    if (!name.startsWith(FOLDER_PREFIX)) continue;
    const folder = path.join(tmpdir(), name);
    const found = await stat(folder).catch(() => null);
    const ours = found && found.uid === process.getuid();
    if (ours && found.mtimeMs < Date.now() - ABANDONED_MS) await removeFolder(folder);
  }
}

const noFile = (field) =>
  new HttpError(400, 'invalid', `${field}: Send one file here, as multipart/form-data.`, { field });

function refusalFor(error, field) {
  // A full disk is the server's fault. Anything else that stops the parser is the sender's.
  if (error.syscall && error.path) return error;
  if (['LIMIT_UNEXPECTED_FILE', 'LIMIT_FILE_COUNT'].includes(error.code)) return noFile(field);
  return new HttpError(400, 'badRequest', `The form cannot be read: ${error.message}.`);
}

const receive = ({ field, maxBytes }, folder, req, res) =>
  new Promise((resolve, reject) => {
    // Multer reports an oversized file only once the sender has finished sending it.
    function streamHandler(request, parser) {
      parser.on('file', (_, file) => file.on('limit', () => reject(tooLarge(maxBytes))));
      request.pipe(parser);
    }
    const storage = multer.diskStorage({ destination: folder });
    const limits = { ...FORM_LIMITS, fileSize: maxBytes };
    multer({ storage, limits, streamHandler }).single(field)(req, res, (error) => {
      if (error) reject(refusalFor(error, field));
      else if (req.file) resolve(req.file.path);
      else reject(noFile(field));
    });
  });

/**
 * Returns `(req, res, work)` for one route. It streams the form's file to disk, puts its text
 * fields in `req.body`, and resolves to `work(path)`, after which the file is gone.
 */
export function uploadReader(upload) {
  let active = 0;
  return async (req, res, work) => {
    if (req.headers['content-length'] > upload.maxBytes + FORM_BYTES) {
      throw tooLarge(upload.maxBytes);
    }
    if (active >= MAX_AT_ONCE) throw tooBusy();
    active += 1;
    try {
      return await inScratchFolder(async (folder) => {
        // Multer would wait for ever on a sender who left before it began to listen.
        if (req.destroyed) throw noFile(upload.field);
        return work(await receive(upload, folder, req, res));
      });
    } finally {
      active -= 1;
    }
  };
}
