import type { PadSide } from '@/lib/drive/pads';
import type { OrientationFault } from '@/lib/drive/tiltReader';
import type { NeutralAngle } from '@/lib/drive/tiltZones';
import type { SpeedMode } from '@/lib/drive/velocity';
import type { Unsubscribe } from '@/lib/emitter';
import type { RobotActivity, RobotConnection, RobotState } from '@/lib/robot/robotClient';
import type { AppServices } from '@/lib/services';

import type { DriveState } from './driveActivity';
import type { MotionListeners } from './motionListeners';
import type { PlaybackItem, PlaybackState } from './playbackActivity';
import type { PostureMove } from './postureMoves';
import type { PowerChange } from './powerChanges';

export type DriveBlockReason =
  | 'disconnected'
  | 'unsupported'
  | 'noSensor'
  | 'powerChangePending'
  | 'asleep'
  | 'imageLoading'
  | OrientationFault;

export interface MotionState {
  drive: DriveState & { blockReason: DriveBlockReason | undefined };
  playback: PlaybackState;
  /** The change that the robot's state has not confirmed yet. */
  pendingPowerChange: PowerChange | undefined;
}

export interface MotionDependencies {
  services: Pick<AppServices, 'haptics' | 'reporter' | 'tiltSensor'>;
  getPreferences: () => { neutralAngle: NeutralAngle; speedMode: SpeedMode };
  listeners: MotionListeners;
}

/** The only way to move the robot or make it speak. Every stop is sent before its call returns. */
export interface MotionController {
  getState: () => MotionState;
  subscribeToState: (listener: (state: MotionState) => void) => Unsubscribe;
  detectTiltSensor: () => Promise<void>;

  // The operator
  pressPad: (side: PadSide) => void;
  /** Ends driving only. A head or waist move in progress still reaches its target. */
  releasePad: (side: PadSide) => void;
  /** Ends driving. Both pads must be lifted before the robot drives again. */
  interruptDriving: () => void;
  /** Resolves when the robot has accepted the move, or it has failed. */
  movePosture: (move: PostureMove, onLimit: () => void) => Promise<void>;
  /** Replaces the running item. Resolves when `item` plays, waits for a wake-up or was declined. */
  playItem: (item: PlaybackItem) => Promise<void>;
  /** Asks first if `change` can make the robot stand up or slump. */
  requestPowerChange: (change: PowerChange) => Promise<void>;
  /** Ends every move and utterance, whoever started it. A wake-up or a rest finishes. */
  stopRobot: () => void;

  // The phone
  handleAppActive: () => void;
  /** Stops what this phone started. */
  handleAppInactive: () => void;
  handleRemoteFocus: () => void;
  handleRemoteBlur: () => void;
  /** A dialog hides the pads and the status strip. */
  setDialogOpen: (isDialogOpen: boolean) => void;
  setImageLoading: (isImageLoading: boolean) => void;

  // The robot
  handleSessionStart: (ip: string, connection: RobotConnection) => void;
  /** Stops what this phone started. */
  handleSessionEnd: () => void;
  handleRobotState: (state: RobotState) => void;
  /** For a command that failed after the robot had accepted it. */
  handleRobotError: (error: unknown, activity: RobotActivity) => void;
}
