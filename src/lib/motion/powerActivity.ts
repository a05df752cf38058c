import type { RobotClient, RobotState } from '@/lib/robot/robotClient';
import { isLinkFailure } from '@/lib/robot/robotError';
import { createWatchdog } from '@/lib/timers';

import type { MotionListeners } from './motionListeners';
import { POWER_COMMANDS, type PowerChange } from './powerChanges';

/** A real wake-up takes 15-30 s. */
const CONFIRMATION_TIMEOUT_MS = 45_000;
/** After this, a change from an earlier connection has either finished or been lost. */
const MAX_CHANGE_AGE_MS = 300_000;

interface PendingChange {
  change: PowerChange;
  /** In wall-clock time, because the monotonic clock stops while the phone sleeps. */
  startedAtMs: number;
  phase: 'pinging' | 'sending' | 'awaitingState';
}

export interface PowerActivity {
  getPendingChange: () => PowerChange | undefined;
  startChange: (client: RobotClient, change: PowerChange) => Promise<void>;
  /** A change that was sent cannot be taken back. */
  cancelUnsentChange: () => void;
  endChange: () => void;
  handleRobotState: (state: RobotState) => void;
  /** A recent change stays pending across a reconnection to the same robot. */
  handleSessionStart: (ip: string) => void;
  /** The timeout runs only while the robot's state can arrive. */
  handleSessionEnd: () => void;
}

/** Tracks one change of sleep or Autonomous Life until the robot's state settles it. */
export function createPowerActivity(
  listeners: MotionListeners,
  onChange: () => void,
): PowerActivity {
  let pending: PendingChange | undefined;
  let robotIp: string | undefined;
  const watchdog = createWatchdog(CONFIRMATION_TIMEOUT_MS, () => {
    endChange();
    listeners.onNotice({ type: 'powerChangeUnconfirmed' });
  });

  function endChange(): void {
    if (!pending) return;
    pending = undefined;
    watchdog.stopTimer();
    onChange();
  }

  async function startChange(client: RobotClient, change: PowerChange): Promise<void> {
    const request: PendingChange = { change, startedAtMs: Date.now(), phase: 'pinging' };
    pending = request;
    watchdog.restartTimer();
    listeners.onTopicResolved('power');
    onChange();
    try {
      // TCP delivers a command that was written to a stalled link many seconds later.
      await client.sendPing();
      if (pending !== request) return;
      request.phase = 'sending';
      await POWER_COMMANDS[change].sendCommand(client);
      request.phase = 'awaitingState';
    } catch (error) {
      if (pending === request) handleFailure(request, error);
    }
  }

  function handleFailure(request: PendingChange, error: unknown): void {
    if (request.phase === 'sending' && isLinkFailure(error)) {
      request.phase = 'awaitingState';
      listeners.onNotice({ type: 'powerChangeUncertain' });
    } else {
      endChange();
      listeners.onError(error, 'power');
    }
  }

  return {
    getPendingChange: () => pending?.change,
    startChange,
    cancelUnsentChange() {
      if (pending?.phase === 'pinging') endChange();
    },
    endChange,
    handleRobotState(state) {
      if (pending?.phase !== 'awaitingState') return;
      if (!POWER_COMMANDS[pending.change].isConfirmed(state)) return;
      listeners.onTopicResolved('power');
      endChange();
    },
    handleSessionStart(ip) {
      const isRecent = pending && Date.now() - pending.startedAtMs < MAX_CHANGE_AGE_MS;
      if (isRecent && ip === robotIp) watchdog.restartTimer();
      else endChange();
      robotIp = ip;
    },
    handleSessionEnd: watchdog.stopTimer,
  };
}
