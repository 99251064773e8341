import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const WEB_DIR = path.join(ROOT, 'dist/web');
export const DEMO_PARK_DIR = path.join(ROOT, 'parks/demo');

export { CACHE_DIR } from '../../park/cacheDir.js';
