import { readdir } from 'node:fs/promises';

/** What the modules in a folder export by default, as one flat list in the order of their names. */
export async function importFolder(url) {
  const names = (await readdir(new URL(url))).filter((name) => name.endsWith('.js')).sort();
  const modules = await Promise.all(names.map((name) => import(new URL(name, url))));
  return modules.flatMap((module) => module.default);
}
