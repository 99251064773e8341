import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import { SetupError } from '../../server/lib/errors.js';

async function checkerFrom(file) {
  const { createOfflineCheck, PACK_VERSION } = await import('../../server/lib/offlineCheck.js');
  try {
    const pack = JSON.parse(await readFile(file));
    if (pack.version !== PACK_VERSION) throw new Error(`it is not of version ${PACK_VERSION}`);
    return createOfflineCheck(pack);
  } catch (error) {
    throw new SetupError(`Cannot use ${file} as a gate pack: ${error.message}`);
  }
}

async function verify(codes, options) {
  const fixedTime = options.at && Date.parse(options.at);
  if (Number.isNaN(fixedTime)) throw new SetupError('--at takes an ISO 8601 instant.');
  const check = await checkerFrom(options.pack);
  for await (const code of codes.length > 0 ? codes : createInterface({ input: process.stdin })) {
    if (!code.trim()) continue;
    try {
      const verdict = check(code, fixedTime ?? Date.now());
      console.log(JSON.stringify(verdict));
      if (verdict.result !== 'admitted') process.exitCode = 2;
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      throw new SetupError(`${error.message} Fetch a new one.`);
    }
  }
}

export default (program) =>
  program
    .command('verify')
    .description('check QR payloads with no network; exits 2 if any is refused')
    .argument('[codes...]', 'the payloads; with none, one is read from each line of input')
    .requiredOption('--pack <file>', 'saved from "operator gate-pack"')
    .option('--at <instant>', 'judge as of this time, not now')
    .action(verify);
