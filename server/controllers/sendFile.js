import { pipeline } from 'node:stream/promises';

import { HttpError, notFound } from '../lib/errors.js';
import { findFile, readFileBytes } from '../services/files.js';

const UNSATISFIABLE = -1;

/** The bytes to send. A header that is malformed, or asks for several parts, gets them all. */
function partOf(length, req, res) {
  const ranges = req.range(length, { combine: true });
  if (ranges === UNSATISFIABLE) {
    res.set('Content-Range', `bytes */${length}`);
    throw new HttpError(416, 'badRange', 'That range is past the end of the file.');
  }
  if (ranges?.type !== 'bytes' || ranges.length > 1) return { start: 0, end: length };
  const [{ start, end }] = ranges;
  res.status(206).set('Content-Range', `bytes ${start}-${end}/${length}`);
  return { start, end: end + 1 };
}

/** Streams a stored file, or the range of it that was asked for. With a `fileName` it downloads. */
export async function sendFile({ req, res }, { key, contentType, fileName }) {
  const file = key && (await findFile(key));
  if (!file) throw notFound('file');
  const part = partOf(file.length, req, res);
  if (fileName) res.attachment(fileName);
  res.set({
    'Content-Type': contentType,
    'Content-Length': part.end - part.start,
    'Accept-Ranges': 'bytes',
    // Every one of these shows a face, which must not outlive its deletion in a cache.
    'Cache-Control': 'no-store',
  });
  if (req.method === 'HEAD') {
    res.end();
    return;
  }
  await pipeline(readFileBytes(file, part), res).catch((error) => {
    // A video player hangs up whenever it seeks.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
