import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Repeats `assertCondition` until it passes, and throws its last failure after `TIMEOUT_MS`. */
export async function waitUntil(assertCondition) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    try {
      return await assertCondition();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return assertCondition();
}

/** Returns sooner than `locator.waitFor`, which polls only twice a second. */
export function waitUntilVisible(locator) {
  return waitUntil(async () => {
    if (!(await locator.isVisible())) throw new Error(`No visible element for locator=${locator}`);
  });
}
