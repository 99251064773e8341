// Keeps what the map build makes, because every start of the server would otherwise repeat it.
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { deserialize, serialize } from 'node:v8';

import { CACHE_DIR } from '../cacheDir.js';

const MAPS_DIR = path.join(CACHE_DIR, 'maps');
const KEPT_ENTRIES = 100;
const HERE = fileURLToPath(new URL('.', import.meta.url));
const ALSO_USED = [
  'core/geo.js',
  'core/pathGraph.js',
  'core/placeCategories.js',
  'core/router.js',
  'package.json',
];
const DIGEST_BYTES = 32;

function digestOf(parts) {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(`${part.length}:`).update(part);
  return hash.digest();
}

async function digestOfCode() {
  const own = (await readdir(HERE, { recursive: true })).filter((name) => name.endsWith('.js'));
  const files = [...own.sort(), ...ALSO_USED.map((name) => `../../${name}`)];
  const sources = await Promise.all(files.map((name) => readFile(path.join(HERE, name))));
  return digestOf([process.versions.v8, ...sources]);
}
let codeDigest;

/** Names an entry after its inputs, each a string or bytes, and after the code that builds it. */
export async function cacheKey(...inputs) {
  codeDigest ??= digestOfCode();
  return digestOf([await codeDigest, ...inputs]).toString('hex');
}

async function read(file) {
  const bytes = await readFile(file).catch(() => Buffer.alloc(0));
  const body = bytes.subarray(DIGEST_BYTES);
  return digestOf([body]).equals(bytes.subarray(0, DIGEST_BYTES)) ? deserialize(body) : undefined;
}

async function dropOldest() {
  const files = (await readdir(MAPS_DIR)).map((name) => path.join(MAPS_DIR, name));
  if (files.length <= KEPT_ENTRIES) return;
  const dated = await Promise.all(files.map(async (file) => ({ file, ...(await stat(file)) })));
  dated.sort((a, b) => b.mtimeMs - a.mtimeMs);
  await Promise.all(dated.slice(KEPT_ENTRIES).map(({ file }) => rm(file, { force: true })));
}

async function write(file, value) {
  const { default: writeFileAtomic } = await import('write-file-atomic');
  const body = serialize(value);
  await mkdir(MAPS_DIR, { recursive: true });
  await writeFileAtomic(file, Buffer.concat([digestOf([body]), body]), { fsync: false });
  await dropOldest();
}

/** What `make` gave for this key before, or else what it gives now. A damaged entry is made again. */
export async function cached(key, make) {
  const file = path.join(MAPS_DIR, key);
  const kept = await read(file);
  if (kept !== undefined) return kept;
  const value = await make();
  // A full or read-only disk costs the next start some time, and nothing else.
  await write(file, value).catch(() => {});
  return value;
}
