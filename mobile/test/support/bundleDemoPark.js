const { execFileSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.join(__dirname, '../../..');

// Jest cannot load the server's modules, so the script runs in a process of its own.
module.exports = () => {
  execFileSync(process.execPath, ['scripts/bundlePark.js', '--for-tests'], {
    cwd: ROOT,
    env: { ...process.env, PARK_DIR: 'parks/demo' },
  });
};
