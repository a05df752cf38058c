import type { DriveIntent } from './driveIntent';
import type { PowerRules } from './powerRules';
import type { Command } from '../../inMemory/wire';
import { type ModelContext, getWaitMs, REPLY_TIMEOUT_MS } from '../context';
import type { PostureRequest, Rules } from '../events';
import { getRequestId, includesMotion, type PlaybackRequest } from '../playbackRequests';

interface Playback {
  request: PlaybackRequest;
  mayMove: boolean;
  /** It has sent nothing yet, and may be waiting for the robot to wake. */
  mayBeWaiting: boolean;
  hasReachedLastPose?: boolean;
  /** All joints have come to rest since then. */
  isFinished?: boolean;
  lastPose?: Command & { type: 'move' };
}

/** Only the latest speech or action press sends commands, and only until something cancels it. */
export class PlaybackRules implements Rules {
  /** By request id. Has two entries if the app may have ignored the latest press. */
  readonly playbacks = new Map<number, Playback>();
  private readonly context: ModelContext;
  private readonly power: PowerRules;
  private readonly intent: DriveIntent;

  constructor(context: ModelContext, power: PowerRules, intent: DriveIntent) {
    this.context = context;
    this.power = power;
    this.intent = intent;
  }

  mayMoveJoints() {
    return [...this.playbacks.values()].some(({ mayMove, isFinished }) => mayMove && !isFinished);
  }

  /** Whether every playback that may move has begun its poses. */
  isPosing() {
    return [...this.playbacks.values()].every(({ mayMove, lastPose }) => !mayMove || lastPose);
  }

  onPlayPress(request: PlaybackRequest) {
    const mayMove = includesMotion(request);
    if (!this.context.connection || !this.context.isAppActive) return;
    // An action does not start during a drive.
    if (mayMove && this.intent.isRequired()) return;
    if (!mayMove || !this.intent.isAllowed()) this.playbacks.clear();
    const mayBeWaiting = mayMove && this.power.mayMotionBeForbidden();
    this.playbacks.set(request.id, { request, mayMove, mayBeWaiting });
  }

  onPadPress() {
    if (this.intent.isRequired()) this.cancelMotion();
  }

  onPosturePress({ angles }: PostureRequest) {
    if (!this.context.isAppActive || this.power.mayMotionBeForbidden()) return;
    if ('LWristYaw' in angles) this.cancelMotion();
  }

  onCancellation() {
    this.playbacks.clear();
  }

  onStateReport() {
    if (this.power.isMotionForbidden()) this.cancelMotion();
  }

  onCommand(command: Command) {
    if (command.type === 'drive' || command.type === 'power') this.cancelMotion();
    if (command.type === 'animation') this.checkAnimation();
    const id = getRequestId(command);
    if (id === undefined) return;
    const playback = this.playbacks.get(id);
    this.context.checkRule(playback, `A cancelled request sent a command of type=${command.type}`);
    if (!playback) return;
    playback.mayBeWaiting = false;
    if (command.type === 'move') this.checkPose(playback, command);
  }

  onReply(command: Command) {
    if (command.isRefused && command.type === 'speech') this.endFailedPlayback(command);
  }

  onCheck() {
    for (const command of this.context.commands) {
      if (getWaitMs(command) > REPLY_TIMEOUT_MS) this.endFailedPlayback(command);
    }
    const { joints } = this.context.testbed.robot;
    const posedPlayback = this.playbacks.get(joints.getAngle('LWristYaw'));
    if (posedPlayback?.request.poses.length === joints.getAngle('RWristYaw')) {
      posedPlayback.hasReachedLastPose = true;
      posedPlayback.isFinished ||= !joints.isMoving() && this.context.isLinkDrained();
    }
    // A request that waited for a wake-up is discarded when the wake-up is declined or fails.
    const { power } = this;
    if (!power.isMotionForbidden() || power.dialog || power.mayChangeBePending()) return;
    this.playbacks.forEach((playback) => (playback.mayMove = false));
  }

  private checkAnimation() {
    const playbacks = [...this.playbacks.values()];
    const playback = playbacks.findLast(({ request, mayMove }) => request.isAnimation && mayMove);
    this.context.checkRule(playback, 'A cancelled animation was sent');
    if (playback) playback.mayBeWaiting = false;
  }

  private checkPose(playback: Playback, pose: Playback['lastPose']) {
    const { request, mayMove, lastPose } = playback;
    this.context.checkRule(mayMove, 'A cancelled pose was sent');
    const movesHead = 'HeadYaw' in pose.angles;
    this.context.checkRule(!(movesHead && request.excludesHead), 'A pose moved the excluded head');
    const isNextPose = pose.angles.RWristYaw > lastPose?.angles.RWristYaw;
    this.context.checkRule(!isNextPose || lastPose.repliedAtMs, 'A pose followed a stalled pose');
    if (isNextPose || !lastPose) playback.lastPose = pose;
  }

  private endFailedPlayback(command: Command) {
    const playback = this.playbacks.get(getRequestId(command));
    if (playback) playback.mayMove = false;
  }

  /** Speech continues. */
  private cancelMotion() {
    this.playbacks.forEach((playback) => (playback.mayMove &&= playback.mayBeWaiting));
  }
}
