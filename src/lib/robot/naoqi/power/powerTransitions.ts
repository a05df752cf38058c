import { getMonotonicTimeMs } from '@/lib/timers';

import type { NaoqiService } from '../naoqiConnection';
import { readEventTimeSec } from '../robotMemory';

/** Twice the longest wake-up. */
export const TRANSITION_TIMEOUT_MS = 60_000;

export type PowerTransition = 'wakeUp' | 'rest';

/** Returns a function that reads which wake-up or rest is running, whoever started it. */
export function createTransitionReader(
  memory: NaoqiService,
): () => Promise<PowerTransition | undefined> {
  let latestStart = { robotTimeSec: 0, firstReadAtMs: 0 };

  return async () => {
    const [wakeUpStartSec, restStartSec, ...finishTimesSec] = await Promise.all([
      readEventTimeSec(memory, 'ALMotion/Stiffness/wakeUpStarted'),
      readEventTimeSec(memory, 'ALMotion/Stiffness/restStarted'),
      readEventTimeSec(memory, 'ALMotion/Stiffness/wakeUpFinished'),
      readEventTimeSec(memory, 'ALMotion/Stiffness/restFinished'),
    ]);
    const startSec = Math.max(wakeUpStartSec, restStartSec);
    if (startSec <= Math.max(...finishTimesSec)) return undefined;

    if (startSec !== latestStart.robotTimeSec) {
      latestStart = { robotTimeSec: startSec, firstReadAtMs: getMonotonicTimeMs() };
    }
    // A transition that failed may never raise its second event.
    if (getMonotonicTimeMs() - latestStart.firstReadAtMs > TRANSITION_TIMEOUT_MS) return undefined;
    return startSec === wakeUpStartSec ? 'wakeUp' : 'rest';
  };
}
