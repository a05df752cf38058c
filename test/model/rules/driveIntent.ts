import type { PowerRules } from './powerRules';
import { MAX_SAMPLE_GAP_MS, type Steering } from './steering';
import type { Command } from '../../inMemory/wire';
import { type ModelContext, getAgeMs, getWaitMs, REPLY_TIMEOUT_MS } from '../context';
import type { Rules } from '../events';

/**
 * Whether the operator means the robot to drive. Near a timeout, and while a power change may be
 * pending, a drive is allowed but not required.
 */
export class DriveIntent implements Rules {
  readonly heldPads = new Set<string>();
  /** When the second pad went down, and the `drive` commands since then. */
  press = { timeMs: -Infinity, drives: [] as Command[] };
  /** These two last until both pads are lifted. */
  private isInterrupted = false;
  private mayBeInterrupted = false;
  private imageRequestedAtMs = -Infinity;
  private readonly context: ModelContext;
  private readonly power: PowerRules;
  private readonly steering: Steering;

  constructor(context: ModelContext, power: PowerRules, steering: Steering) {
    this.context = context;
    this.power = power;
    this.steering = steering;
  }

  isAllowed() {
    return this.heldPads.size === 2 && !this.isInterrupted && !this.isBlocked();
  }

  isRequired() {
    return this.isAllowed() && !this.mayBeInterrupted && !this.mayBeBlocked();
  }

  interruptDrive() {
    this.isInterrupted = this.heldPads.size > 0;
  }

  allowInterruption() {
    this.mayBeInterrupted = this.heldPads.size > 0;
  }

  onPadPress(side: string) {
    this.heldPads.add(side);
    this.applyBlocks();
    if (this.heldPads.size < 2) return;
    this.press = { timeMs: Date.now(), drives: [] };
    this.steering.applyStartZone();
  }

  onPadRelease(side: string) {
    this.heldPads.delete(side);
    this.press.drives = [];
    if (this.heldPads.size > 0) return;
    this.isInterrupted = false;
    this.mayBeInterrupted = false;
  }

  onCommand(command: Command) {
    if (command.type === 'drive') this.press.drives.push(command);
    if (command.type === 'image') this.imageRequestedAtMs = Date.now();
    this.applyBlocks();
  }

  onReply(command: Command) {
    if (command.isRefused || getAgeMs(command.sentAtMs) >= REPLY_TIMEOUT_MS) {
      this.allowInterruption();
    }
    const isCurrent = this.press.drives.includes(command);
    if (isCurrent && command.isRefused && !this.context.findStopAfter(command, 'wheels')) {
      this.interruptDrive();
    }
  }

  onFailureReport(activity) {
    if (activity === 'drive') this.interruptDrive();
  }

  onDisconnect() {
    this.press.drives = [];
    this.imageRequestedAtMs = -Infinity;
  }

  onDisconnectPress = this.interruptDrive;
  onGestureCancel = this.interruptDrive;
  onCancellation = this.interruptDrive;
  onImagePress = this.allowInterruption;
  onSample = this.applyBlocks;
  onStateReport = this.applyBlocks;
  onCheck = this.applyBlocks;

  private isBlocked() {
    return (
      !this.context.isAppActive ||
      !this.context.isRemoteFocused ||
      this.power.dialog?.isCertain ||
      this.power.isMotionForbidden() ||
      this.steering.hasUndefinedAxes() ||
      this.steering.getSampleAgeMs() > MAX_SAMPLE_GAP_MS ||
      // The model's robot never answers an image request.
      getAgeMs(this.imageRequestedAtMs) < REPLY_TIMEOUT_MS
    );
  }

  private mayBeBlocked() {
    return (
      this.isBlocked() ||
      this.power.dialog ||
      this.power.mayChangeBePending() ||
      this.steering.getSampleAgeMs() >= MAX_SAMPLE_GAP_MS ||
      getAgeMs(this.imageRequestedAtMs) <= REPLY_TIMEOUT_MS ||
      this.context.commands.some(
        (command) => command.type !== 'image' && getWaitMs(command) >= REPLY_TIMEOUT_MS,
      )
    );
  }

  /** A drive never starts or resumes merely because its block has ended. */
  private applyBlocks() {
    if (this.heldPads.size === 2 && this.isBlocked()) this.isInterrupted = true;
    if (this.heldPads.size > 0 && this.mayBeBlocked()) this.mayBeInterrupted = true;
  }
}
