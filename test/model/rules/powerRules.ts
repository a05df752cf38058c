import type { PowerChange } from '@/lib/motion/powerChanges';
import type { RobotState } from '@/lib/robot/robotClient';

import type { Command } from '../../inMemory/wire';
import { type ModelContext, getAgeMs, REPLY_TIMEOUT_MS } from '../context';
import type { Rules } from '../events';
import { includesMotion, type PlaybackRequest } from '../playbackRequests';

/** A Pepper's client makes up to two more round trips between the ping and the command. */
const MAX_SEND_DELAY_MS = 3 * REPLY_TIMEOUT_MS;
/** The longest wake-up. After it the app may give up on a change. */
const MIN_PENDING_DURATION_MS = 30_000;

const TARGET_STATES: Record<PowerChange, [keyof RobotState, boolean]> = {
  sleep: ['awake', false],
  wake: ['awake', true],
  enableAutonomousLife: ['autonomousLife', true],
  disableAutonomousLife: ['autonomousLife', false],
};

/**
 * Whatever can make the robot stand up or slump asks first, and stays pending until the robot's
 * state settles it. Also knows whether a dialog is open, because most dialogs are power prompts.
 */
export class PowerRules implements Rules {
  /** `isCertain` is false if a pending change may have made the app ignore the press. */
  dialog: { change?: PowerChange; isCertain: boolean } | undefined;
  /** When the operator approved each change that has not been sent. */
  private readonly approvalTimesMs = new Map<PowerChange, number>();
  /** An approved change whose ping has been answered can no longer be cancelled. */
  private mayBeWithClient = false;
  private sent: { command: Command; change: PowerChange; maySettle: boolean } | undefined;
  /** A Pepper's client may have failed before sending a change, which the app takes as sent. */
  private hasLostChange = false;
  private readonly context: ModelContext;

  constructor(context: ModelContext) {
    this.context = context;
  }

  /** The phone has been told that the robot is asleep, or has sent a change that is unsettled. */
  isMotionForbidden() {
    return !this.context.robotState?.awake || this.isChangePending();
  }

  isChangePending() {
    return this.sent?.maySettle === false;
  }

  mayChangeBePending() {
    return this.approvalTimesMs.size > 0 || this.sent !== undefined || this.hasLostChange;
  }

  mayMotionBeForbidden() {
    return this.isMotionForbidden() || this.mayChangeBePending();
  }

  onPowerPress(change: PowerChange) {
    const { robotState, testbed } = this.context;
    if (!robotState) return;
    const [field, value] = TARGET_STATES[change];
    const movesPepper = testbed.isPepper && value !== robotState.awake;
    if (field === 'awake' || movesPepper) this.openPrompt(change);
    else this.approvalTimesMs.set(change, Date.now());
  }

  onPosturePress() {
    if (this.context.isAppActive && this.context.robotState?.awake === false)
      this.openPrompt('wake');
  }

  onPlayPress(request: PlaybackRequest) {
    if (includesMotion(request)) this.onPosturePress();
  }

  onDialogOpen() {
    this.dialog = { isCertain: true };
  }

  onDialogClose(isConfirmed: boolean) {
    if (isConfirmed && this.dialog?.change)
      this.approvalTimesMs.set(this.dialog.change, Date.now());
    this.dialog = undefined;
  }

  onCancellation() {
    if (!this.mayBeWithClient) this.approvalTimesMs.clear();
  }

  onDisconnect() {
    this.hasLostChange ||= this.context.testbed.isPepper && this.approvalTimesMs.size > 0;
    if (this.dialog?.change) this.dialog = undefined;
  }

  onCommand(command: Command) {
    if (command.type !== 'power') return;
    const { change } = command;
    this.context.checkRule(
      this.approvalTimesMs.delete(change),
      `change=${change} was not approved`,
    );
    this.context.checkRule(!this.isChangePending(), 'Two power changes are pending');
    this.sent = { command, change, maySettle: false };
  }

  onReply(command: Command) {
    this.mayBeWithClient = this.approvalTimesMs.size > 0;
    if (command !== this.sent?.command || !command.isRefused) return;
    this.sent.maySettle = true;
    if (getAgeMs(command.sentAtMs) < REPLY_TIMEOUT_MS) this.sent = undefined;
  }

  onFailureReport(activity) {
    if (activity === 'power' && this.sent) this.sent.maySettle = true;
  }

  onStateReport(state: RobotState) {
    if (!this.sent) return;
    const { command, change } = this.sent;
    const [field, value] = TARGET_STATES[change];
    if (state[field] !== value) return;
    this.sent.maySettle = true;
    // A state that precedes the acknowledgement can be older than the command.
    const isOnEarlierConnection = !this.context.commands.includes(command);
    if (command.repliedAtMs < Date.now() || isOnEarlierConnection) this.sent = undefined;
  }

  onTransitionAbort() {
    this.context.checkRule(false, 'A stop left a wake-up or a rest unfinished');
  }

  onCheck() {
    this.approvalTimesMs.forEach((timeMs, change) => {
      if (getAgeMs(timeMs) <= MAX_SEND_DELAY_MS) return;
      this.approvalTimesMs.delete(change);
      this.hasLostChange ||=
        this.context.testbed.isPepper && !this.context.isUndisturbedSince(timeMs);
    });
    if (getAgeMs(this.sent?.command.sentAtMs) > MIN_PENDING_DURATION_MS) this.sent.maySettle = true;
  }

  private openPrompt(change: PowerChange) {
    this.dialog = { change, isCertain: !this.mayChangeBePending() };
  }
}
