import { ZERO_VELOCITY } from '@/lib/drive/velocity';
import { getMonotonicTimeMs } from '@/lib/timers';

import { createDriveFailureReader, type ReadDriveFailure } from './driveFailure';
import {
  createLimitedGoalArguments,
  createTimedGoalArguments,
  getLimitedGoalVelocity,
  isBelowMinLimit,
  isZeroVelocity,
} from './driveGoal';
import type { MotionCommands, Velocity } from '../../robotClient';
import { RobotError } from '../../robotError';
import {
  createCallGroup,
  reportLateFailure,
  STOP_TIMEOUT_MS,
  type ReportError,
} from '../calls/callGroup';
import { ignoreCallFailure, settleOnAcceptance } from '../calls/callResults';
import type { NaoqiCall } from '../naoqiConnection';
import type { NaoqiServices } from '../naoqiServices';

/** Renews on every third sample of the 10 Hz drive loop, also on one that is slightly early. */
const MIN_GOAL_INTERVAL_MS = 280;
const MAX_PENDING_GOAL_COUNT = 2;
/** Covers two goals in sequence, with acceleration and braking. */
const GOAL_TIMEOUT_MS = 10_000;
/** On qi, a goal's acceptance follows the reply of the goal that it replaced. */
const ACCEPTANCE_DELAY_MS = 100;

export interface DriveControl extends Required<
  Pick<MotionCommands, 'sendDriveCommand' | 'getDrivenVelocity' | 'stopWheels'>
> {
  /** False if `moveTo` takes no speed limits, without which the robot must not be driven. */
  canLimitSpeed: boolean;
}

/**
 * Drives by renewing a short `moveTo` goal, so that the robot stops by itself when the link drops.
 * Never call `move` or `moveToward`: they run until replaced, and NAOqi has no watchdog.
 */
export function createDriveControl(
  { motion, memory }: NaoqiServices,
  reportError: ReportError,
): DriveControl {
  const goals = createCallGroup(sendStopMove, reportError);
  let acceptsTimedGoals = motion.hasMethod('moveTo', createTimedGoalArguments(ZERO_VELOCITY));
  let latestGoalId = 0;
  let acceptedGoalId = 0;
  /** Undefined from a stop until the next goal. */
  let currentDrive: { goalSentAtMs: number; readFailure: ReadDriveFailure } | undefined;

  /** `stopMove` replies after braking. A new goal may interrupt that, so acceptance settles it. */
  function sendStopMove(): NaoqiCall {
    const call = motion.startCall('stopMove', [], STOP_TIMEOUT_MS);
    void call.outcome.then((outcome) => reportLateFailure(outcome, reportError));
    return settleOnAcceptance(call);
  }

  function usesTimedGoal(velocity: Velocity): boolean {
    return acceptsTimedGoals && isBelowMinLimit(velocity);
  }

  function canSendGoal(): boolean {
    return (
      (!currentDrive || getMonotonicTimeMs() - currentDrive.goalSentAtMs >= MIN_GOAL_INTERVAL_MS) &&
      goals.getPendingCount() < MAX_PENDING_GOAL_COUNT &&
      !goals.isStopping()
    );
  }

  /** The gateway does not list overloads, so only a refusal shows that the timed one is absent. */
  function startTimedGoal(velocity: Velocity): NaoqiCall {
    const call = motion.startCall('moveTo', createTimedGoalArguments(velocity), GOAL_TIMEOUT_MS);
    void call.outcome.then(({ error }) => {
      if (error?.code === 'refused') acceptsTimedGoals = false;
    });
    return ignoreCallFailure(call, ({ code }) => code === 'refused');
  }

  /** A goal that a newer one replaced also returns false. One still in transit replaced nothing. */
  async function reportUnlessReplaced(
    goalId: number,
    readFailure: ReadDriveFailure,
  ): Promise<void> {
    const isLatestGoal = goalId === latestGoalId;
    if (!isLatestGoal && acceptedGoalId <= goalId) {
      await new Promise<void>((resolve) => setTimeout(resolve, ACCEPTANCE_DELAY_MS));
    }
    if (acceptedGoalId > goalId) return;
    // A stall can delay that acceptance further, so an older goal needs a recorded failure.
    const code = (await readFailure()) ?? (isLatestGoal ? 'driveInterrupted' : undefined);
    if (code) reportError(new RobotError(code, 'method=moveTo returned false'));
  }

  async function sendGoal(velocity: Velocity): Promise<void> {
    const goalId = ++latestGoalId;
    const readFailure = currentDrive?.readFailure ?? createDriveFailureReader(memory);
    currentDrive = { goalSentAtMs: getMonotonicTimeMs(), readFailure };

    const call = usesTimedGoal(velocity)
      ? startTimedGoal(velocity)
      : motion.startCall('moveTo', createLimitedGoalArguments(velocity), GOAL_TIMEOUT_MS);
    void goals.trackCall(call).then(async (result) => {
      if (result === false) await reportUnlessReplaced(goalId, readFailure);
    });
    await call.acceptance;
    acceptedGoalId = goalId;
  }

  function stopWheels(): Promise<void> {
    currentDrive = undefined;
    return goals.stopCalls();
  }

  async function sendDriveCommand(velocity: Velocity): Promise<void> {
    if (isZeroVelocity(velocity)) {
      if (currentDrive) await stopWheels();
    } else if (canSendGoal()) {
      await sendGoal(velocity);
    }
  }

  return {
    canLimitSpeed: motion.hasMethod('moveTo', createLimitedGoalArguments(ZERO_VELOCITY)),
    sendDriveCommand,
    getDrivenVelocity: (velocity) =>
      usesTimedGoal(velocity) ? velocity : getLimitedGoalVelocity(velocity),
    stopWheels,
  };
}
