import type { Velocity } from '@/lib/robot/robotClient';

import type { DriveIntent } from './driveIntent';
import { MAX_SAMPLE_GAP_MS, type Steering } from './steering';
import { type Command, isStopFor, type WireConnection } from '../../inMemory/wire';
import { type ModelContext, REPLY_TIMEOUT_MS } from '../context';
import type { Rules } from '../events';

/** A Pepper's goal lasts 1.5 s from the end of its handler. */
const MAX_DRIVE_DURATION_MS = 1600;
const ZERO_VELOCITY = { linear: 0, turn: 0 };

function isSameVelocity(first: Velocity, second: Velocity) {
  return Math.hypot(first.linear - second.linear, first.turn - second.turn) < 1e-4;
}

/** The wheels turn when the operator means it, as fast as the tilt says, and at no other time. */
export function createDriveRules(
  context: ModelContext,
  intent: DriveIntent,
  steering: Steering,
): Rules {
  const { base, commandLog } = context.testbed.robot;
  const { roundTripMs, driveHandlerMs } = context.environment;
  /** For a press or a tilt to reach the wheels. A Pepper first completes a stop and its repeat. */
  const maxLatencyMs = 500 + 3 * roundTripMs;
  /** After a timeout the phone can only wait for one more reply, which may overtake the handler. */
  const maxTrackedDelayMs = REPLY_TIMEOUT_MS * (roundTripMs > driveHandlerMs ? 2 : 1);
  let lastDrive: Command | undefined;
  let needsStop = false;
  /** A `drive` was beyond the phone's reach, so only the robot's own limit may end it. */
  let mayHaveOrphanDrive = false;
  /** A blocked thread also delays the simulator's handlers. */
  let unblockedAtMs = -Infinity;
  let expected = { velocity: steering.getVelocity(), sinceMs: 0 };

  function checkDrive(velocity: Velocity) {
    // Zeros may precede the stop at the end of a sample gap.
    const hasSampleGap = steering.getSampleAgeMs() >= MAX_SAMPLE_GAP_MS;
    if (hasSampleGap && isSameVelocity(velocity, ZERO_VELOCITY)) return;
    context.checkRule(intent.isAllowed(), 'A drive was sent that the operator did not ask for');
    context.checkRule(isSameVelocity(velocity, steering.getVelocity()), 'A drive ignored the tilt');
  }

  function checkStop() {
    if (!intent.isRequired() || !context.isUndisturbedSince(Date.now())) return;
    const isLevel = isSameVelocity(steering.getVelocity(), ZERO_VELOCITY);
    context.checkRule(isLevel, 'A stop was sent into a drive');
  }

  function expireOrphanDrive() {
    if (!mayHaveOrphanDrive || !context.isLinkDrained()) return;
    const arrivalMs = commandLog.getRecords('drive').at(-1)?.receivedAtMs ?? -Infinity;
    mayHaveOrphanDrive =
      performance.now() - Math.max(arrivalMs, unblockedAtMs) <= MAX_DRIVE_DURATION_MS;
  }

  function checkStandstill() {
    context.checkRule(!needsStop, 'A drive ended without a stop');
    if (!base.isMoving() || mayHaveOrphanDrive) return;
    context.checkRule(!context.isLinkDrained(), 'The robot drives after the drive has ended');
  }

  function checkProgress() {
    const sinceMs = Date.now() - maxLatencyMs;
    if (Math.max(expected.sinceMs, intent.press.timeMs) > sinceMs) return;
    if (!context.isUndisturbedSince(sinceMs) || !intent.isRequired()) return;
    const isFollowing = isSameVelocity(base.getVelocity(), expected.velocity);
    const mayFollowOrphan = mayHaveOrphanDrive && isSameVelocity(expected.velocity, ZERO_VELOCITY);
    context.checkRule(isFollowing || mayFollowOrphan, 'The robot does not follow the tilt');
  }

  return {
    onSample() {
      const velocity = steering.getVelocity();
      if (isSameVelocity(velocity, expected.velocity)) return;
      expected = { velocity, sinceMs: Date.now() };
    },
    onCommand(command) {
      if (isStopFor('wheels', command)) {
        if (needsStop) checkStop();
        needsStop = false;
      }
      if (command.type !== 'drive') return;
      lastDrive = command;
      needsStop = true;
      checkDrive(command.velocity);
    },
    onReply({ type, sentAtMs, repliedAtMs }) {
      if (type === 'drive') mayHaveOrphanDrive = repliedAtMs - sentAtMs >= maxTrackedDelayMs;
    },
    onThreadBlock() {
      unblockedAtMs = performance.now();
    },
    onLinkReset() {
      mayHaveOrphanDrive = true;
    },
    onDisconnect({ status }: WireConnection) {
      context.checkRule(!needsStop || status === 'reset', 'A connection was closed without a stop');
      mayHaveOrphanDrive ||= lastDrive?.repliedAtMs === undefined;
      needsStop = false;
    },
    onCheck() {
      expireOrphanDrive();
      if (intent.isAllowed()) checkProgress();
      else checkStandstill();
    },
  };
}
