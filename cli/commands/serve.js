import { stopOnSignal } from '../stopOnSignal.js';

async function serve() {
  const { readConfig } = await import('../../server/config.js');
  const config = readConfig(process.env, 'live');
  const { log } = await import('../../server/lib/log.js');
  const { startServer } = await import('../../server/server.js');
  const { url } = await stopOnSignal(startServer(config));
  log.info({ url }, 'listening');
}

export default (program) => program.command('serve').description('run in production').action(serve);
