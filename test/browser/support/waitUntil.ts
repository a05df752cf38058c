import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 20;

/** Repeats `assertCondition` until it passes, and throws its last failure after `TIMEOUT_MS`. */
export async function waitUntil(assertCondition) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    try {
      return assertCondition();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return assertCondition();
}
