import type { RobotState } from '@/lib/robot/robotClient';

import type { Rules } from './events';
import type { createTestbed, RobotType } from '../inMemory/testbed';
import { type Actuator, type Command, isStopFor, type WireConnection } from '../inMemory/wire';

export const REPLY_TIMEOUT_MS = 3000;
/** Lets the commands that a disturbance delayed settle. */
const RECOVERY_DURATION_MS = 1200;
/** NAOqi's stop requests are repeated 100 ms after each reply. */
const REPEAT_ALLOWANCE_MS = 110;

export interface Environment {
  robotType: RobotType;
  roundTripMs: number;
  /** Above 0, later commands overtake a `drive`. */
  driveHandlerMs: number;
}

export function getAgeMs(timeMs: number) {
  return Date.now() - timeMs;
}

/** Returns how long `command` has been waiting for its first reply, or 0 if it has one. */
export function getWaitMs({ sentAtMs, repliedAtMs }: Command) {
  return repliedAtMs === undefined ? getAgeMs(sentAtMs) : 0;
}

/** What several rules need to know about the phone and the link. Receives each event first. */
export class ModelContext implements Rules {
  isAppActive = true;
  isRemoteFocused = false;
  connection: WireConnection | undefined;
  /** As last reported on `connection`. */
  robotState: RobotState | undefined;
  /** Of `connection`, without pings. */
  commands: Command[] = [];
  readonly environment: Environment;
  readonly testbed: ReturnType<typeof createTestbed>;
  readonly violations: string[] = [];
  private disturbedUntilMs = -Infinity;

  constructor(environment: Environment, testbed: ModelContext['testbed']) {
    this.environment = environment;
    this.testbed = testbed;
  }

  checkRule(isSatisfied: unknown, violation: string) {
    if (!isSatisfied) this.violations.push(violation);
  }

  /** Liveness is required only while this holds. */
  isUndisturbedSince(timeMs: number) {
    return timeMs > this.disturbedUntilMs;
  }

  /** Whether the robot has run every command, and the phone has had time to react to the replies. */
  isLinkDrained() {
    return (
      this.testbed.link.isDrained() &&
      this.commands.every(
        ({ type, repliedAtMs }) => type === 'image' || getAgeMs(repliedAtMs) > REPEAT_ALLOWANCE_MS,
      )
    );
  }

  findStopAfter(command: Command, actuator: Actuator) {
    const laterCommands = this.commands.slice(this.commands.indexOf(command));
    return laterCommands.find((laterCommand) => isStopFor(actuator, laterCommand));
  }

  onAppActiveChange(isActive: boolean) {
    this.isAppActive = isActive;
  }

  onRemoteFocusChange(isFocused: boolean) {
    this.isRemoteFocused = isFocused;
  }

  onDisturbance(durationMs: number) {
    const endMs = Date.now() + durationMs + RECOVERY_DURATION_MS;
    this.disturbedUntilMs = Math.max(this.disturbedUntilMs, endMs);
  }

  onConnect(connection: WireConnection) {
    this.connection = connection;
    this.commands = [];
  }

  onCommand(command: Command) {
    if (command.type !== 'ping') this.commands.push(command);
  }

  onStateReport(state: RobotState) {
    this.robotState = state;
  }

  onDisconnect() {
    this.connection = undefined;
    this.robotState = undefined;
    this.commands = [];
  }
}
