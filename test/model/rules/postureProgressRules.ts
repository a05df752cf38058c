import { clampJointAngle, type JointName } from '@/lib/joints/jointLimits';

import type { PlaybackRules } from './playbackRules';
import type { PowerRules } from './powerRules';
import { type ModelContext, getAgeMs } from '../context';
import type { PostureRequest, Rules } from '../events';
import { includesMotion } from '../playbackRequests';

/** Covers the longest posture move, and the round trips before it. */
const MOVE_TIMEOUT_MS = 3500;
/** A Pepper's roll joints end 0.5° short of the app's limits. */
const TOLERANCE_DEG = 0.51;
/** Within this range HeadPitch is independent of HeadYaw. */
const UNCOUPLED_HEAD_PITCH = { minDeg: -35, maxDeg: 13.5 };

/** A Face, Waist or Stand move that nothing cancels reaches its target, also across a drive. */
export function createPostureProgressRules(
  context: ModelContext,
  power: PowerRules,
  playback: PlaybackRules,
): Rules {
  const { joints } = context.testbed.robot;
  /** `angle` is NaN where it depends on the moment of a measurement. */
  const targets = new Map<JointName, { angle: number; pressedAtMs: number }>();
  let restartedAtMs = -Infinity;

  function getOriginAngle(type: PostureRequest['type'], jointName: JointName) {
    if (playback.mayMoveJoints() && !playback.isPosing()) return NaN;
    if (type === 'absolute') return 0;
    const previousTarget = targets.get(jointName);
    if (previousTarget) return type === 'step' ? previousTarget.angle : NaN;
    const isAtRest = !playback.mayMoveJoints() && !joints.isMoving([jointName]);
    const hasMoveInTransit = context.commands.some(
      ({ type, repliedAtMs }) =>
        ['move', 'animation'].includes(type) && !(getAgeMs(repliedAtMs) > 0),
    );
    return isAtRest && !hasMoveInTransit ? joints.getAngle(jointName) : NaN;
  }

  function invalidateTargets() {
    targets.forEach((target) => (target.angle = NaN));
  }

  function checkTarget({ angle, pressedAtMs }, jointName: JointName) {
    if (Number.isNaN(angle) || !context.isUndisturbedSince(pressedAtMs)) return;
    const actualAngle = joints.getAngle(jointName);
    context.checkRule(
      Math.abs(actualAngle - angle) <= TOLERANCE_DEG,
      `joint=${jointName} ended at angle=${actualAngle} instead of target=${angle}`,
    );
  }

  return {
    onPosturePress({ type, angles }) {
      const isAccepted =
        context.isAppActive &&
        !power.mayMotionBeForbidden() &&
        context.isUndisturbedSince(Date.now());
      for (const [jointName, offset] of Object.entries(angles) as [JointName, number][]) {
        const angle = clampJointAngle(jointName, getOriginAngle(type, jointName) + offset);
        const { minDeg, maxDeg } = UNCOUPLED_HEAD_PITCH;
        const isCoupled = jointName === 'HeadPitch' && (angle < minDeg || angle > maxDeg);
        const isKnown = isAccepted && !isCoupled;
        targets.set(jointName, { angle: isKnown ? angle : NaN, pressedAtMs: Date.now() });
      }
      restartedAtMs = Date.now();
    },
    onPadRelease() {
      restartedAtMs = Date.now();
    },
    onCommand({ type }) {
      if (type === 'stop') restartedAtMs = Date.now();
    },
    onPlayPress(request) {
      if (includesMotion(request)) invalidateTargets();
    },
    onCancellation: invalidateTargets,
    onCheck() {
      if (targets.size === 0) return;
      const isDisturbed = !context.isUndisturbedSince(Date.now());
      if (isDisturbed) restartedAtMs = Date.now();
      if (isDisturbed || power.mayMotionBeForbidden()) invalidateTargets();
      if (getAgeMs(restartedAtMs) < MOVE_TIMEOUT_MS) return;
      targets.forEach(checkTarget);
      targets.clear();
    },
  };
}
