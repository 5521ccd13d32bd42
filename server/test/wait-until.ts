import { setTimeout as sleep } from 'node:timers/promises';

// Below Jest's `testTimeout`, so that the error names the condition.
const TIMEOUT_MS = 25_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Still false after ${TIMEOUT_MS} ms: ${condition.toString()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
