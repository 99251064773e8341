import { homedir } from 'node:os';
import path from 'node:path';

/** Holds what can be made or installed again, and is shared by every checkout. */
export const CACHE_DIR = path.join(
  process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache'),
  'theme-park-guide',
);
