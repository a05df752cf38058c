import type { DriveIntent } from './driveIntent';
import type { PlaybackRules } from './playbackRules';
import type { PowerRules } from './powerRules';
import { type ModelContext, getAgeMs } from '../context';
import type { Rules } from '../events';
import { includesMotion, type PlaybackRequest, SPEECH_MS_PER_CHARACTER } from '../playbackRequests';

/** For the round trips, and for each pose that a velocity limit lengthens. */
const START_ALLOWANCE_SEC = 3.5;
const POSE_ALLOWANCE_SEC = 1;

function getTimeoutMs({ characterCount, delaySec, poses }: PlaybackRequest) {
  const posesSec = poses.reduce(
    (sum, { durationSec }) => sum + durationSec + POSE_ALLOWANCE_SEC,
    0,
  );
  return (
    characterCount * SPEECH_MS_PER_CHARACTER + (START_ALLOWANCE_SEC + delaySec + posesSec) * 1000
  );
}

/** A line that nothing cancels is spoken, and an action reaches its last pose, also after a wake-up. */
export function createPlaybackProgressRules(
  context: ModelContext,
  power: PowerRules,
  intent: DriveIntent,
  { playbacks }: PlaybackRules,
): Rules {
  /** Undefined as soon as anything may have cancelled it. */
  let request: PlaybackRequest | undefined;
  let startedAtMs = 0;
  let isSpoken = false;

  function mayBeCancelled() {
    const playback = playbacks.get(request.id);
    if (!playback || !context.isUndisturbedSince(Date.now())) return true;
    if (!includesMotion(request)) return false;
    const isBlocked = power.mayMotionBeForbidden() && !playback.mayBeWaiting;
    return isBlocked || !playback.mayMove || intent.isAllowed();
  }

  function checkLastPose() {
    const { lastPose, hasReachedLastPose } = playbacks.get(request.id);
    context.checkRule(lastPose?.angles.RWristYaw === request.poses.length, 'A pose was never sent');
    // A Pepper does not resume a pose that a Face or Waist press interrupts in its last 100 ms.
    context.checkRule(hasReachedLastPose || lastPose?.isRefused, 'The last pose was not reached');
  }

  function discardWaitingRequest() {
    if (playbacks.get(request?.id)?.mayBeWaiting) request = undefined;
  }

  return {
    onPlayPress(newRequest) {
      const mayBeIgnored = includesMotion(newRequest) && power.mayChangeBePending();
      request = mayBeIgnored ? undefined : newRequest;
      startedAtMs = Date.now();
      isSpoken = newRequest.characterCount === 0;
    },
    onPowerPress: discardWaitingRequest,
    onPosturePress: discardWaitingRequest,
    onDialogOpen: discardWaitingRequest,
    onDialogClose(isConfirmed) {
      if (!isConfirmed) discardWaitingRequest();
    },
    onCheck() {
      if (request && mayBeCancelled()) request = undefined;
      if (!request) return;
      if (includesMotion(request) && power.mayMotionBeForbidden()) startedAtMs = Date.now();
      isSpoken ||= parseInt(context.testbed.robot.speech.getUtterance()?.text, 10) === request.id;
      if (getAgeMs(startedAtMs) < getTimeoutMs(request)) return;
      context.checkRule(isSpoken, 'A line was never spoken');
      if (request.poses.length > 0) checkLastPose();
      request = undefined;
    },
  };
}
