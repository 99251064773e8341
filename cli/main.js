#!/usr/bin/env node
import { readFileSync } from 'node:fs';

import { Help, program } from 'commander';
import dotenv from 'dotenv';

import { SetupError } from '../server/lib/errors.js';
import { importFolder } from '../server/lib/importFolder.js';
import { asTyped } from './asTyped.js';

dotenv.config({ quiet: true });

const { name, version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));

program
  .name(name)
  .description('Runs and operates the theme park backend.')
  .version(version)
  .showHelpAfterError()
  .configureHelp({ commandUsage: (command) => asTyped(new Help().commandUsage(command)) });
// Each module adds its commands, and imports what they need only when one of them runs.
for (const addTo of await importFolder(new URL('commands/', import.meta.url))) addTo(program);

await program.parseAsync().catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
