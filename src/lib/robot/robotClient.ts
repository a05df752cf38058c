import type { Unsubscribe } from '@/lib/emitter';
import type { JointAngles } from '@/lib/joints/jointLimits';
import type { SpeechLanguage } from '@/lib/speech/speechLanguages';

import type { AnimationId } from './animations';
import type { RobotCamera } from './robotCamera';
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
  /** Undefined for the robot's own language. */
  language?: SpeechLanguage;
}

export type RobotPart = 'head' | 'leftArm' | 'rightArm' | 'hips' | 'wheels' | 'battery';

export interface RobotState {
  awake: boolean;
  autonomousLife?: boolean;
  /** Integer from 0 to 100. */
  volume?: number;
  speaking?: boolean;
  batteryPercent?: number;
  /** The parts that will lose their stiffness unless they cool down. */
  hotParts?: RobotPart[];
  /** The robot has suspended its activities after a push, a fall or a critical fault. */
  isInSafeguard?: boolean;
}

export interface RobotIdentity {
  name: string;
  naoqiVersion: string;
}

/**
 * The commands that move the robot or make it speak. Only `src/lib/motion/` calls them. A command
 * that a client has to defer is discarded by the stop that would have ended it.
 */
export interface MotionCommands {
  /** Absent if the robot's speed cannot be limited. */
  sendDriveCommand?: (velocity: Velocity) => Promise<void>;
  /** Present if the robot cannot hold every speed. Returns the one it drives at for `velocity`. */
  getDrivenVelocity?: (velocity: Velocity) => Velocity;
  /**
   * Takes the joints in `angles` over from this client's moves. On a Pepper it waits for another
   * connection's. The caller applies the position and velocity limits, and may send the next move
   * when `durationSec` has passed since this call.
   */
  setJoints: (angles: Partial<JointAngles>, durationSec: number) => Promise<void>;
  /**
   * Present if replacing a `setJoints` move is slow. Changes the targets without a stop between, and
   * leaves a joint that another connection holds. The move counts as running for `durationSec`.
   */
  retargetJoints?: (
    angles: Partial<JointAngles>,
    velocityDegPerSec: number,
    durationSec: number,
  ) => Promise<void>;
  /**
   * Unlike the other commands, resolves when the animation has ended or was stopped. Rejects with
   * the code `animationUnavailable` if it is not installed.
   */
  playAnimation?: (animationId: AnimationId) => Promise<void>;
  /**
   * Halts the wheels, the joint moves and the listed animations, also another connection's. Speech
   * continues.
   */
  stopMotion: () => Promise<void>;
  /** Halts only the wheels. Present together with `stopJoints`. */
  stopWheels?: () => Promise<void>;
  /** Halts only this client's joint moves and animations. Sends nothing if it has none. */
  stopJoints?: () => Promise<void>;
  /**
   * Replaces the current speech, whoever started it. If the robot reports `speaking`, it is true on
   * resolution. A language that `getSpeechLanguages` omits has the code `languageUnavailable`.
   */
  startSpeech: (utterance: Utterance) => Promise<void>;
  /** Ends the speech and its gestures, whoever started it. */
  stopSpeech: () => Promise<void>;
  setAwake: (awake: boolean) => Promise<void>;
  setAutonomousLife?: (enabled: boolean) => Promise<void>;
}

/**
 * One open connection to a robot, in the app's units, with one implementation per kind of robot.
 * A command resolves when the robot accepts it, which precedes its completion, and rejects with a
 * `RobotError`. After the connection closes, commands reject and send nothing. A robot that lacks
 * an ability lacks its member.
 */
export interface RobotClient extends MotionCommands, RobotCamera {
  readonly protocolType: ProtocolType;
  /** Switching Autonomous Life off rests the robot, and switching it on wakes the robot. */
  readonly isAutonomousLifeCoupledToMotors?: boolean;

  /** Resolves after the `subscribeToState` listeners have received the new volume. */
  setVolume?: (volume: number) => Promise<void>;
  /** Resolves with measured angles, which can be outside `JOINT_LIMITS`. */
  getJoints: () => Promise<JointAngles>;
  /** The result also reaches the `subscribeToState` listeners. */
  getState: () => Promise<RobotState>;
  getIdentity?: () => Promise<RobotIdentity>;
  /** Absent if the robot cannot list them. It then refuses a line in a language that it lacks. */
  getSpeechLanguages?: () => Promise<SpeechLanguage[]>;
  getInstalledAnimations?: () => Promise<AnimationId[]>;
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

/** The client as every module outside `src/lib/motion/` receives it. */
export type RobotLink = Omit<RobotClient, keyof MotionCommands>;

export interface RobotConnection {
  client: RobotClient;
  initialState: RobotState;
}

/**
 * Rejects with a `RobotError` on failure or when `signal` aborts, leaving no socket open.
 * `password` is one that the operator has just typed.
 */
export type ConnectRobot = (
  ip: string,
  signal: AbortSignal,
  password?: string,
) => Promise<RobotConnection>;
