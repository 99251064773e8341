import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const WEB_DIR = path.join(ROOT, 'dist/web');
export const DEMO_PARK_DIR = path.join(ROOT, 'parks/demo');

/** An installed package has the web app ready built, and neither its sources nor the scripts. */
export const IS_CHECKOUT = existsSync(path.join(ROOT, 'scripts'));

export { CACHE_DIR } from '../../park/cacheDir.js';
