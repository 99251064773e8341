import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { log } from './log.js';

async function repeat({ name, everyMs, run }, signal) {
  while (!signal.aborted) {
    try {
      await run();
    } catch (error) {
      log.error({ job: name, stack: error.stack }, 'job failed');
    }
    await sleep(everyMs, undefined, { signal }).catch(() => {});
  }
}

/**
 * Starts `{name, everyMs, run}` jobs, each at once and then after every pause. Every server process
 * runs them all, so a job is safe to run twice. Returns a function that stops and awaits them.
 */
export function startJobs(jobs) {
  const controller = new AbortController();
  setMaxListeners(jobs.length, controller.signal);
  const running = jobs.map((job) => repeat(job, controller.signal));
  return () => {
    controller.abort();
    return Promise.all(running);
  };
}
