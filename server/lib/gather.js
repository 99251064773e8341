import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Returns `ask(key, request)`, which collects the requests for a key over `waitMs` and hands them to
 * `serve(key, calls)` together. A key has one batch under way at a time. Requests that arrive
 * meanwhile mean a rush, and wait `rushMs`, since many small batches would starve the process.
 * Each call is `{request, resolve, reject}`; if `serve` fails, so do those it has not answered.
 */
export function gather({ waitMs, rushMs = waitMs }, serve) {
  const lines = new Map();

  async function drain(key, line) {
    for (let pause = waitMs; line.length > 0; pause = rushMs) {
      await sleep(pause);
      const calls = line.splice(0);
      await serve(key, calls).catch((error) => calls.forEach(({ reject }) => reject(error)));
    }
    lines.delete(key);
  }

  return (key, request) =>
    new Promise((resolve, reject) => {
      const call = { request, resolve, reject };
      if (lines.has(key)) {
        lines.get(key).push(call);
      } else {
        lines.set(key, [call]);
        drain(key, lines.get(key));
      }
    });
}
