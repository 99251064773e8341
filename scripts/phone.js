// The demo on the local network, with Metro for a development build of the app.
import { stopOnSignal } from '../cli/stopOnSignal.js';
import { describeDemo } from '../server/demo/describeDemo.js';
import { startDemo } from '../server/demo/startDemo.js';
import { bundlePark } from './bundlePark.js';
import { runExpo } from './expo.js';

await bundlePark();
const server = await stopOnSignal(startDemo({ HOST: '0.0.0.0', ...process.env }));
console.log(describeDemo(server.url));
console.log('Anyone on your local network can reach this demo.\n');
await runExpo(['start', '--dev-client']).finally(server.stop);
