// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { bundlePark } from './bundlePark.js';
import { runExpo } from './expo.js';

await bundlePark();
await runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/phones']);
