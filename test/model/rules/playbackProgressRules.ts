import type { DriveIntent } from './driveIntent';
import type { PlaybackRules } from './playbackRules';
import type { PowerRules } from './powerRules';
import type { Rules } from '../events';
import { type Facts, getAgeMs } from '../facts';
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
  facts: Facts,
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
    if (!playback || !facts.isUndisturbedSince(Date.now())) return true;
    if (!includesMotion(request)) return false;
    const isBlocked = power.mayMotionBeForbidden() && !playback.mayBeWaiting;
    return isBlocked || !playback.mayMove || intent.isAllowed();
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
      isSpoken ||= parseInt(facts.testbed.robot.speech.getUtterance()?.text, 10) === request.id;
      if (getAgeMs(startedAtMs) < getTimeoutMs(request)) return;
      facts.checkRule(isSpoken, 'A line was never spoken');
      const isComplete = request.poses.length === 0 || playbacks.get(request.id).hasReachedLastPose;
      facts.checkRule(isComplete, 'An action did not reach its last pose');
      request = undefined;
    },
  };
}
