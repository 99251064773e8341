import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { MINUTE_MS } from '../../../core/dates.js';
import { HttpError } from '../errors.js';
import { findProgram, presentProgram } from '../programs.js';

const LOOK_AGAIN_MS = 5 * MINUTE_MS;
const RUN_OPTIONS = { timeout: 3 * MINUTE_MS, killSignal: 'SIGKILL', maxBuffer: 4_000_000 };
const MISSING = 'Clips need ffmpeg (with libx264) and ffprobe on the server. Photos still work.';

const run = (program, args) =>
  promisify(execFile)(program, ['-v', 'error', ...args.map(String)], RUN_OPTIONS);

async function locate() {
  const ffmpeg = await findProgram('ffmpeg', 'ffmpeg');
  const ffprobe = ffmpeg && (await findProgram('ffprobe', 'ffmpeg'));
  const encoders = ffprobe && (await run(ffmpeg, ['-encoders']).catch(() => null));
  if (encoders?.stdout.includes('libx264')) return { ffmpeg, ffprobe };
  console.error(MISSING);
  setTimeout(() => (found = undefined), LOOK_AGAIN_MS).unref();
  return null;
}

let found;

/** The paths of `{ffmpeg, ffprobe}`, installed at first need, or null where they cannot be had. */
export const findFfmpeg = () => (found ??= locate());

/** Whether clips work with nothing to install. */
export async function hasFfmpeg() {
  const paths = ['ffmpeg', 'ffprobe'].map((name) => presentProgram(name, 'ffmpeg'));
  return (await Promise.all(paths)).every(Boolean) && Boolean(await findFfmpeg());
}

/** Runs `ffmpeg` or `ffprobe`, and resolves to what it printed. */
export async function runFfmpeg(name, args) {
  const programs = await findFfmpeg();
  if (!programs) throw new HttpError(503, 'videoUnavailable', MISSING);
  return (await run(programs[name], args)).stdout;
}
