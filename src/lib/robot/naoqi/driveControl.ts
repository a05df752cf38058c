import { z } from 'zod';

import { clamp } from '@/lib/math';

import type { Velocity } from '../robotClient';
import { RobotError } from '../robotError';
import { createCallGroup, STOP_TIMEOUT_MS, type ReportError } from './callGroup';
import type { NaoqiService } from './naoqiConnection';

/** A goal lies this far ahead, which limits travel after a link loss to 0.525 m. */
const GOAL_HORIZON_SEC = 1.5;
const GOAL_RENEWAL_INTERVAL_MS = 300;
const MAX_PENDING_GOAL_COUNT = 2;
/** Covers two goals in sequence, with acceleration and braking. */
const GOAL_TIMEOUT_MS = 10_000;

/** The minimums are the lowest limits that `moveTo` accepts. */
const MIN_LINEAR_M_PER_SEC = 0.1;
const MAX_LINEAR_M_PER_SEC = 0.35;
const MIN_TURN_RAD_PER_SEC = 0.2;
const MAX_TURN_RAD_PER_SEC = 0.5;

const CHARGING_FLAP_KEY = 'Device/SubDeviceList/Platform/ILS/Sensor/Value';

export interface DriveControl {
  sendDriveCommand: (velocity: Velocity) => Promise<void>;
  stopDriving: () => Promise<void>;
}

/**
 * Drives by renewing a short `moveTo` goal, so that the robot stops by itself when the link drops.
 * Never call `move` or `moveToward`: they run until replaced, and the gateway has no watchdog.
 */
export function createDriveControl(
  { motion, memory }: Record<'motion' | 'memory', NaoqiService>,
  reportError: ReportError,
): DriveControl {
  const goals = createCallGroup(
    () => motion.startCall('stopMove', [], STOP_TIMEOUT_MS),
    reportError,
  );
  let latestGoalId = 0;
  let acceptedGoalId = 0;
  let latestGoalSentAtMs = -Infinity;
  let hasGoalSinceStop = false;

  function canSendGoal(): boolean {
    // The absolute value keeps a backward clock adjustment from suspending renewal.
    const elapsedMs = Math.abs(Date.now() - latestGoalSentAtMs);
    return (
      elapsedMs >= GOAL_RENEWAL_INTERVAL_MS &&
      goals.getPendingCount() < MAX_PENDING_GOAL_COUNT &&
      !goals.isStopping()
    );
  }

  async function reportBlockedGoal(): Promise<void> {
    // An unreadable flap sensor must not hide that the robot is blocked.
    const flapValue = await memory
      .callMethod('getData', [CHARGING_FLAP_KEY], z.number())
      .catch(() => undefined);
    const code = flapValue === 1 ? 'chargingFlapOpen' : 'blockedByObstacle';
    reportError(new RobotError(code, `moveTo returned false, flapValue=${flapValue}`));
  }

  async function sendGoal(velocity: Velocity): Promise<void> {
    const goalId = ++latestGoalId;
    latestGoalSentAtMs = Date.now();
    hasGoalSinceStop = true;
    const call = motion.startCall('moveTo', createGoalArguments(velocity), GOAL_TIMEOUT_MS);
    void goals.trackCall(call).then(async (result) => {
      // A goal that a newer one replaced also returns false. One still in transit replaced nothing.
      if (result === false && goalId >= acceptedGoalId) await reportBlockedGoal();
    });
    await call.acceptance;
    acceptedGoalId = goalId;
  }

  function stopDriving(): Promise<void> {
    hasGoalSinceStop = false;
    return goals.stopCalls();
  }

  async function sendDriveCommand(velocity: Velocity): Promise<void> {
    const isZero = velocity.linear === 0 && velocity.turn === 0;
    if (isZero && hasGoalSinceStop) await stopDriving();
    if (!isZero && canSendGoal()) await sendGoal(velocity);
  }

  return { sendDriveCommand, stopDriving };
}

function createGoalArguments(velocity: Velocity): unknown[] {
  const linear = clamp(velocity.linear, -MAX_LINEAR_M_PER_SEC, MAX_LINEAR_M_PER_SEC);
  const turn = clamp(velocity.turn, -MAX_TURN_RAD_PER_SEC, MAX_TURN_RAD_PER_SEC);
  const moveConfig = [
    ['MaxVelXY', Math.max(Math.abs(linear), MIN_LINEAR_M_PER_SEC)],
    ['MaxVelTheta', Math.max(Math.abs(turn), MIN_TURN_RAD_PER_SEC)],
  ];
  return [linear * GOAL_HORIZON_SEC, 0, turn * GOAL_HORIZON_SEC, moveConfig];
}
