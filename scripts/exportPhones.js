// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { runExpo } from './expo.js';

await runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/phones']);
