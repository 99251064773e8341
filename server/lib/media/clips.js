import { readFile } from 'node:fs/promises';
import path from 'node:path';

import pLimit from 'p-limit';

import { HttpError } from '../errors.js';
import { inScratchFolder, tooBusy } from '../uploads.js';
import { runFfmpeg } from './ffmpeg.js';
import { thumbnailOf } from './pictures.js';
import { watermarkFor } from './watermark.js';

const MAX_SECONDS = 120;
const MAX_PIXELS = 4096 * 2304;
const CODECS = ['h264', 'hevc', 'mpeg4'];
const PREVIEW_SIDE = 720;
const PREVIEW_FPS = 30;
const MAX_WAITING = 8;

// One ffmpeg already uses every core.
const inTurn = pLimit(1);

/**
 * Reads the file as MP4 or QuickTime and as nothing else. Left to guess, ffmpeg would take a
 * playlist for a clip and open whatever it lists.
 */
const ONLY_THIS_FILE = ['-f', 'mov', '-enable_drefs', 0, '-protocol_whitelist', 'file'];

/** Frames can be larger than their header says. This leaves room for a decoder's padding. */
const PIXEL_LIMIT = ['-max_pixels', 2 * MAX_PIXELS];

const unreadable = () => new HttpError(400, 'unreadable', 'That clip is damaged or incomplete.');

function blameTheClip(error) {
  if (error.killed) throw new HttpError(413, 'tooLong', 'That clip took too long to convert.');
  // An exit code is ffmpeg's verdict on the clip, unless the disk was full.
  const verdict = Number.isInteger(error.code) && !error.stderr.includes('No space left');
  throw verdict ? unreadable() : error;
}

async function probe(file, options) {
  const entries = 'stream=codec_name,width,height,duration,sample_aspect_ratio';
  const printed = await runFfmpeg('ffprobe', [
    ...[...options, ...ONLY_THIS_FILE, '-i', `file:${file}`, '-select_streams', 'V:0'],
    ...['-of', 'json', '-show_entries', `${entries}:stream_side_data=rotation`],
  ]).catch(blameTheClip);
  const [stream] = JSON.parse(printed).streams;
  if (!stream) throw unreadable();
  return stream;
}

async function videoStreamOf(file) {
  const header = await probe(file, ['-nofind_stream_info']);
  if (!CODECS.includes(header.codec_name)) {
    throw new HttpError(415, 'unsupportedType', 'Encode clips as H.264, HEVC or MPEG-4.');
  }
  // MPEG-4 alone gives its size only once a frame is decoded.
  return header.width ? header : probe(file, PIXEL_LIMIT);
}

/** The clip's size as it is shown, once it is known to be within the limits. */
function checkedSize(stream) {
  if (!stream.width || !stream.height) throw unreadable();
  if (stream.width * stream.height > MAX_PIXELS) {
    throw new HttpError(413, 'tooManyPixels', 'That clip is larger than 4096 × 2304.');
  }
  if (stream.duration > MAX_SECONDS) {
    throw new HttpError(413, 'tooLong', `That clip is over ${MAX_SECONDS} seconds long.`);
  }
  const [across, down] = (stream.sample_aspect_ratio ?? '').split(':');
  const sides = [Math.round(stream.width * (across / down || 1)), stream.height];
  const onItsSide = stream.side_data_list?.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  const [width, height] = onItsSide ? sides.reverse() : sides;
  return { width, height };
}

function previewSize({ width, height }) {
  const scale = Math.min(1, PREVIEW_SIDE / Math.max(width, height));
  const even = (side) => Math.max(2, 2 * Math.round((side * scale) / 2));
  return { width: even(width), height: even(height) };
}

async function convert(file, size, folder) {
  const [mark, clip, still] = ['mark.png', 'preview.mp4', 'still.png'].map((name) =>
    path.join(folder, name),
  );
  await (await watermarkFor(size)).toFile(mark);
  const filters = [
    `[0:V:0]fps=${PREVIEW_FPS}:eof_action=pass,scale=${size.width}:${size.height},setsar=1[small]`,
    '[small][1:v]overlay,format=yuv420p,split[clip][frames]',
    `[frames]thumbnail=${PREVIEW_FPS}[still]`,
  ];
  await runFfmpeg('ffmpeg', [
    ...['-nostdin', '-xerror', '-t', MAX_SECONDS, ...ONLY_THIS_FILE, ...PIXEL_LIMIT],
    ...['-codec_whitelist', CODECS, '-i', `file:${file}`, '-i', `file:${mark}`],
    ...['-filter_complex', filters.join(';')],
    ...['-map', '[clip]', '-t', MAX_SECONDS, '-map_metadata', -1, '-map_chapters', -1],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', 27, '-maxrate', '1M', '-bufsize', '2M'],
    ...['-movflags', '+faststart', `file:${clip}`],
    ...['-map', '[still]', '-frames:v', 1, '-update', 1, `file:${still}`],
  ]).catch(blameTheClip);
  const thumbnail = await thumbnailOf(still).catch(() => Promise.reject(unreadable()));
  return { preview: await readFile(clip), thumbnail };
}

/** `{width, height, preview, thumbnail}` for a clip. The preview is a silent H.264 MP4. */
export async function clipPreviews(file) {
  const size = checkedSize(await videoStreamOf(file));
  if (inTurn.pendingCount >= MAX_WAITING) throw tooBusy();
  const work = (folder) => convert(file, previewSize(size), folder);
  return { ...size, ...(await inTurn(() => inScratchFolder(work))) };
}
