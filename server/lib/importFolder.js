import { readdir } from 'node:fs/promises';

/** The default export of every module in a folder, in the order of their names. */
export async function importFolder(url) {
  const names = (await readdir(url)).filter((name) => name.endsWith('.js')).sort();
  return Promise.all(names.map(async (name) => (await import(new URL(name, url))).default));
}
