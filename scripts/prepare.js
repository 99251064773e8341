// npm runs this after every install in the checkout, and also before it packs the checkout for
// `npm pack` or an install from git. Only packing needs the web app, and only it sets this variable.
import { existsSync } from 'node:fs';

if (process.env.npm_package_resolved) {
  if (!existsSync(new URL('../node_modules/esbuild', import.meta.url)))
    await import('./install.js');
  await import('./build.js');
}
