// Bundles the app for iOS and Android, which catches imports that only the web accepts, and checks
// the size of each bundle with its assets and the map.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { DEMO_PARK_DIR } from '../server/lib/paths.js';
import { APP_DIR, runExpo } from './expo.js';

const OUTPUT = path.join(APP_DIR, 'dist/phones');
const LIMIT_BYTES = 12e6;

const megabytes = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;
const sizeOf = (files) =>
  [...new Set(files)].reduce((sum, file) => sum + statSync(path.join(OUTPUT, file)).size, 0);

// These bundles are measured and never shipped, so their address leads nowhere.
const settings = {
  EXPO_PUBLIC_API_URL: 'https://park.invalid',
  PARK_DIR: process.env.PARK_DIR || DEMO_PARK_DIR,
};
const args = ['export', '-p', 'ios', '-p', 'android', '--output-dir', OUTPUT];
await runExpo(args, settings, { quiet: true });

const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT, 'metadata.json')));
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const code = sizeOf([bundle]);
  const files = sizeOf(assets.map((asset) => asset.path));
  const map = sizeOf(assets.filter(({ ext }) => /pmtiles|pbf/.test(ext)).map((file) => file.path));
  console.log(
    `${platform}: ${megabytes(code + files)} in all; code ${megabytes(code)}, ` +
      `map ${megabytes(map)}, other assets ${megabytes(files - map)}`,
  );
  if (code + files >= LIMIT_BYTES) {
    console.error(`The ${platform} export must be under ${megabytes(LIMIT_BYTES)}.`);
    process.exitCode = 1;
  }
}
