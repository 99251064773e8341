import { readFile, stat } from 'node:fs/promises';

const MEGABYTE = 2 ** 20;

/** `{bytes}`, or `{cause, missing}` when a file of the park folder cannot be taken in. */
export async function readParkFile(file, maxMegabytes) {
  try {
    const { size } = await stat(file);
    if (size > maxMegabytes * MEGABYTE) return { cause: `The file is over ${maxMegabytes} MB.` };
    return { bytes: await readFile(file) };
  } catch (error) {
    if (error.code === 'ENOENT') return { cause: 'The file is missing.', missing: true };
    return { cause: `The file cannot be read (${error.code}).` };
  }
}
