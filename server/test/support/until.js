import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 90_000;

/** Asks again and again, and resolves to the first answer that is truthy. */
export async function until(ask) {
  const giveUpAt = performance.now() + PATIENCE_MS;
  while (performance.now() < giveUpAt) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(25);
  }
  throw new Error(`This never came true: ${ask}`);
}
