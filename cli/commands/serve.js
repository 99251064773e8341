import { existsSync } from 'node:fs';

import { DEMO_PARK_DIR, IS_CHECKOUT, WEB_DIR } from '../../server/lib/paths.js';
import { stopOnSignal } from '../stopOnSignal.js';

const SAFE_KEY_LENGTH = 24;
const HOW_TO_BUILD = ' Run `npm run build`, then restart.';

/** What will work, but is seldom what an operator meant. */
const doubtsAbout = ({ operatorKey, parkDir }) =>
  [
    operatorKey?.length < SAFE_KEY_LENGTH &&
      'OPERATOR_KEY is short enough to guess. Use one from the secrets command.',
    parkDir === DEMO_PARK_DIR && 'PARK_DIR is not set, so this is the fictional park.',
    !existsSync(WEB_DIR) &&
      `The web app is not built, so only the API is served.${IS_CHECKOUT ? HOW_TO_BUILD : ''}`,
  ].filter(Boolean);

async function serve() {
  const { readConfig } = await import('../../server/config.js');
  const config = readConfig(process.env, 'live');
  const { log } = await import('../../server/lib/log.js');
  const { startServer } = await import('../../server/server.js');
  const { url } = await stopOnSignal(startServer(config));
  for (const doubt of doubtsAbout(config)) log.warn(doubt);
  log.info({ url }, 'listening');
}

export default (program) => program.command('serve').description('run in production').action(serve);
