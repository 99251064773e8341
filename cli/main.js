#!/usr/bin/env node
import { program } from 'commander';
import dotenv from 'dotenv';

import { SetupError } from '../server/lib/errors.js';
import { importFolder } from '../server/lib/importFolder.js';

dotenv.config({ quiet: true });

program.name('theme-park-guide').description('Runs and operates the theme park backend.');
// Each module adds its commands, and imports what they need only when one of them runs.
for (const addTo of await importFolder(new URL('commands/', import.meta.url))) addTo(program);

await program.parseAsync().catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
