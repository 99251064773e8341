import { execFile } from 'node:child_process';
import path from 'node:path';

import { ROOT } from '../../../server/lib/paths.js';

/** Runs the command line with some `input`, and resolves to `{code, out, err}`. */
export const runCli = (args, { input, ...options } = {}) =>
  new Promise((resolve) => {
    const command = [path.join(ROOT, 'cli/main.js'), ...args];
    const done = (error, out, err) => resolve({ code: error ? error.code : 0, out, err });
    execFile(process.execPath, command, options, done).stdin.end(input);
  });
