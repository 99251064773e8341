import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const REAL_DATA = fileURLToPath(new URL('../../../../shared', import.meta.url));

/** A path in the real parks and feeds, which are kept beside the checkout. */
export const realData = (...parts) => path.join(REAL_DATA, ...parts);

/** Test options that skip, saying why, when the real data is absent. */
export const needsRealData = {
  skip: !existsSync(realData('parks')) && 'needs the real parks and feeds in ../shared',
};

const BASE_SETTINGS = JSON.parse(readFileSync(new URL('park.json', import.meta.url)));

/** A temporary park folder: small default settings with `changes` on top, and any other files. */
export function parkFolder(changes = {}, files = {}) {
  const dir = mkdtempSync(path.join(tmpdir(), 'park-folder-'));
  process.once('exit', () => rmSync(dir, { recursive: true, force: true }));
  const all = { 'park.json': JSON.stringify({ ...BASE_SETTINGS, ...changes }), ...files };
  for (const [name, content] of Object.entries(all)) writeFileSync(path.join(dir, name), content);
  return dir;
}
