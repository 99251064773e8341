import { homedir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const WEB_DIR = path.join(ROOT, 'dist/web');
export const DEMO_PARK_DIR = path.join(ROOT, 'parks/demo');

/** Holds what can be made or installed again, and is shared by every checkout. */
export const CACHE_DIR = path.join(
  process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache'),
  'theme-park-guide',
);
