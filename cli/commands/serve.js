import { existsSync } from 'node:fs';

import { DEMO_PARK_DIR, WEB_DIR } from '../../server/lib/paths.js';
import { stopOnSignal } from '../stopOnSignal.js';

const SAFE_KEY_LENGTH = 24;

/** What will work, but is seldom what an operator meant. */
const doubtsAbout = ({ operatorKey, parkDir }) =>
  [
    operatorKey?.length < SAFE_KEY_LENGTH &&
      'OPERATOR_KEY is short enough to guess. Use one from the secrets command.',
    parkDir === DEMO_PARK_DIR && 'PARK_DIR is not set, so this is the fictional park.',
    !existsSync(WEB_DIR) && 'The web app is not built, so only the API is served.',
  ].filter(Boolean);

async function serve() {
  const { readConfig } = await import('../../server/config.js');
  const config = readConfig(process.env, 'live');
  const { log } = await import('../../server/lib/log.js');
  const { startServer } = await import('../../server/server.js');
  for (const doubt of doubtsAbout(config)) log.warn(doubt);
  const { url } = await stopOnSignal(startServer(config));
  log.info({ url }, 'listening');
}

export default (program) => program.command('serve').description('run in production').action(serve);
