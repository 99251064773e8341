// The demo on the local network, with Metro for a development build of the app.
import dotenv from 'dotenv';

import { stopOnSignal } from '../cli/stopOnSignal.js';
import { SetupError } from '../server/lib/errors.js';
import { runExpo } from './expo.js';

async function phone() {
  dotenv.config({ quiet: true });
  process.env.LOG_LEVEL ||= 'warn';
  const { startDemo } = await import('../server/demo/startDemo.js');
  const { describeDemo } = await import('../server/demo/describeDemo.js');
  const server = await stopOnSignal(startDemo({ HOST: '0.0.0.0', ...process.env }));
  console.log(describeDemo(server.url));
  console.log('Anyone on your local network can reach this demo.\n');
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (address) console.log(`EXPO_PUBLIC_API_URL is set, so the app will call ${address}.\n`);

  const settings = { EXPO_PUBLIC_DEMO_PORT: new URL(server.url).port };
  await runExpo(['start', '--dev-client', ...process.argv.slice(2)], settings).finally(server.stop);
}

await phone().catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
