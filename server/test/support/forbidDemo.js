// Loaded with `node --import`, this makes importing any demo module fail.
import { register } from 'node:module';
import { isMainThread } from 'node:worker_threads';

const DEMO = new URL('../../demo/', import.meta.url).href;

export function load(url, context, next) {
  if (url.startsWith(DEMO)) throw new Error(`Demo code was imported: ${url}`);
  return next(url, context);
}

if (isMainThread) register(import.meta.url);
