import { MINUTE_MS } from '../../core/dates.js';
import { removeAbandonedFolders } from '../lib/uploads.js';
import { purgeDiscardedFiles } from '../services/files.js';
import { expireMedia } from '../services/media.js';

export default [
  { name: 'expire media', everyMs: 5000, run: expireMedia },
  { name: 'purge files', everyMs: 5000, run: purgeDiscardedFiles },
  { name: 'remove abandoned uploads', everyMs: 5 * MINUTE_MS, run: removeAbandonedFolders },
];
