import type { PadSide } from '@/lib/drive/pads';
import type { JointAngles } from '@/lib/joints/jointLimits';
import type { PowerChange } from '@/lib/motion/powerChanges';
import type { RobotActivity, RobotState } from '@/lib/robot/robotClient';
import type { TiltReading } from '@/lib/services';

import type { PlaybackRequest } from './playbackRequests';
import type { Command, WireConnection } from '../inMemory/wire';

/** A Face, Waist or Stand press, or a tap on the live picture. */
export interface PostureRequest {
  /** A step adds `angles` to the previous target, and a tap adds them to the present angles. */
  type: 'step' | 'tap' | 'absolute';
  angles: Partial<JointAngles>;
}

/** Everything that the model learns. An input is announced before the app receives it. */
export interface ModelEvents {
  // The operator
  onPadPress: (side: PadSide) => void;
  onPadRelease: (side: PadSide) => void;
  onGestureCancel: () => void;
  onNeutralAngle: (neutralAngle: 'flat' | 'raised') => void;
  onPosturePress: (request: PostureRequest) => void;
  onPlayPress: (request: PlaybackRequest) => void;
  onPowerPress: (change: PowerChange) => void;
  onImagePress: () => void;
  onVolumeChange: (volume: number) => void;
  /** A dialog other than a power prompt. */
  onDialogOpen: () => void;
  onDialogClose: (isConfirmed: boolean) => void;
  onStopPress: () => void;
  /** The app's STOP handler has returned. */
  onStopReturn: () => void;
  onConnectPress: () => void;
  onDisconnectPress: () => void;

  // The phone
  onAppActiveChange: (isActive: boolean) => void;
  onRemoteFocusChange: (isFocused: boolean) => void;
  /** Announced when the JavaScript thread runs again. */
  onThreadBlock: () => void;
  onErrorMessage: (textKey: string) => void;
  onSensorStart: () => void;
  onSample: (reading: TiltReading) => void;

  // The link
  /** Replies may be late for `durationMs`, or refusals if `mayRefuse`. */
  onDisturbance: (durationMs: number, options?: { mayRefuse: boolean }) => void;
  /** Whatever was in transit is lost. */
  onLinkReset: () => void;
  onConnectAttempt: () => void;
  onConnect: (connection: WireConnection) => void;
  onCommand: (command: Command, connection: WireConnection) => void;
  onReply: (command: Command) => void;
  onStateReport: (state: RobotState) => void;
  onFailureReport: (activity: RobotActivity) => void;
  onDisconnect: (connection: WireConnection) => void;

  // The robot
  onJointMoveStart: (angles: Partial<JointAngles>, durationMs: number) => void;
  /** A stop request has ended a wake-up or a rest halfway. */
  onTransitionAbort: () => void;

  /** STOP, backgrounding or the end of a connection, after that event. */
  onCancellation: () => void;
  /** After each step, and every 50 ms. */
  onCheck: () => void;
}

export type Rules = Partial<ModelEvents>;
