// npm runs this after every install in the checkout, and also before it packs the checkout for
// `npm pack` or an install from git. Only packing needs the web app.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '../server/lib/paths.js';

const isInstallingGitClone = Boolean(process.env._PACOTE_NO_PREPARE_);
const isPacking = Boolean(process.env.npm_package_resolved);

/**
 * Under `npm install -g GIT_URL`, npm's install of its temporary clone inherits `-g`, and so puts a
 * link to that clone where the package is about to go. This puts the empty folder back. Nothing is
 * in it yet, because npm unpacks a package with `bundleDependencies` before its dependencies.
 */
function undoGlobalLink() {
  const prefix = process.env.npm_config_global_prefix;
  const target = path.join(prefix, 'lib/node_modules', process.env.npm_package_name);
  if (!existsSync(target) || realpathSync(target) !== realpathSync(ROOT)) return;
  unlinkSync(target);
  mkdirSync(target);
}

if (isInstallingGitClone) {
  undoGlobalLink();
} else if (isPacking) {
  if (!existsSync(path.join(ROOT, 'node_modules/esbuild'))) await import('./install.js');
  await import('./build.js');
}
