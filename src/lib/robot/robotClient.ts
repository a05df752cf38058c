import type { Unsubscribe } from '@/lib/emitter';
import type { JointAngles } from '@/lib/joints/jointLimits';

import type { RobotError } from './robotError';

/** Covers everything from the first packet to the first state. */
export const CONNECT_TIMEOUT_MS = 5000;
export const COMMAND_TIMEOUT_MS = 3000;

export type ProtocolType = 'socketio' | 'naoqi';

export type RobotActivity = 'drive' | 'joints' | 'speech' | 'power';

export interface Velocity {
  /** m/s, positive forward. */
  linear: number;
  /** rad/s, positive to the left. */
  turn: number;
}

export interface Utterance {
  text: string;
  animated: boolean;
}

export interface RobotState {
  autonomousLife: boolean;
  /** Integer from 0 to 100. */
  volume: number;
  awake: boolean;
  speaking?: boolean;
  batteryPercent?: number;
}

export interface CameraFrame {
  /** Base64. */
  jpeg: string;
  width: number;
  height: number;
  /** ISO 8601. */
  takenAt: string;
}

/**
 * One open connection to a robot, in the app's units, with one implementation per wire protocol.
 * A command resolves when the robot accepts it, which precedes its completion, and rejects with a
 * `RobotError`. After the connection closes, commands reject and send nothing.
 */
export interface RobotClient {
  readonly protocolType: ProtocolType;
  sendDriveCommand: (velocity: Velocity) => Promise<void>;
  /** Halts wheels and joints. Speech continues. */
  stopMotion: () => Promise<void>;
  /** Replaces the current speech. If the robot reports `speaking`, it is true on resolution. */
  startSpeech: (utterance: Utterance) => Promise<void>;
  stopSpeech: () => Promise<void>;
  /** Resolves after the `subscribeToState` listeners have received the new volume. */
  setVolume: (volume: number) => Promise<void>;
  /** Resolves with the effective duration in seconds, which a velocity limit can lengthen. */
  setJoints: (angles: Partial<JointAngles>, durationSec: number) => Promise<number>;
  /** Resolves with measured angles, which can be outside `JOINT_LIMITS`. */
  getJoints: () => Promise<JointAngles>;
  setAwake: (awake: boolean) => Promise<void>;
  setAutonomousLife: (enabled: boolean) => Promise<void>;
  /** The result also reaches the `subscribeToState` listeners. */
  getState: () => Promise<RobotState>;
  getImage: () => Promise<CameraFrame>;
  /** Takes exactly one round trip. */
  sendPing: () => Promise<void>;
  subscribeToState: (listener: (state: RobotState) => void) => Unsubscribe;
  /** Reports commands that fail after acceptance. An invalid event has no `activity`. */
  subscribeToErrors: (
    listener: (error: RobotError, activity?: RobotActivity) => void,
  ) => Unsubscribe;
  /** Reports every message from the robot, as evidence that the link is up. */
  subscribeToInboundMessages: (listener: () => void) => Unsubscribe;
  /** Reports a close by the robot or the network, at most once and not for `closeConnection`. */
  subscribeToClose: (listener: () => void) => Unsubscribe;
  /** Flushes the commands issued so far, closes, and rejects pending commands. Idempotent. */
  closeConnection: () => void;
}

export interface RobotConnection {
  client: RobotClient;
  initialState: RobotState;
}

/** Rejects with a `RobotError` on failure or when `signal` aborts, leaving no socket open. */
export type ConnectRobot = (ip: string, signal: AbortSignal) => Promise<RobotConnection>;
