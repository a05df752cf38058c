import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { JointAngles } from '@/lib/joints/jointLimits';
import { STAND_POSTURE } from '@/lib/joints/postures';
import { toRadians } from '@/lib/math';
import type { RobotState } from '@/lib/robot/robotClient';

import { createAnimations, type Animations } from './animations';
import { createAutonomousAbilities, type AutonomousAbilities } from './autonomousAbilities';
import { createBase, type Base } from './base';
import { createCommandLog, type CommandLog } from './commandLog';
import { createJoints, type Joints } from './joints';
import { createPower, type Power, type PowerSettings } from './power';
import { createSpeech, type Speech } from './speech';
import { createStatus, getBlockReason, type RobotStatus } from './status';
import { TEST_TIMINGS } from './timings';
import { createCamera, type Camera } from '../camera/camera';
import type { Viewpoint } from '../camera/projection';

/** Outside `JOINT_LIMITS`, as on a real Pepper. */
const REST_POSTURE: JointAngles = { ...STAND_POSTURE, HeadPitch: 36.5, HipPitch: -59.5 };

export type RobotOptions = Partial<RobotStatus & PowerSettings>;

/** One robot in memory, in the app's units and independent of the wire protocol. */
export interface SimulatedRobot {
  base: Base;
  joints: Joints;
  speech: Speech;
  power: Power;
  animations: Animations;
  abilities: AutonomousAbilities;
  camera: Camera;
  commandLog: CommandLog;
  getStatus: () => RobotStatus;
  /** Takes effect instantly. A blocked base stops, and a change of `awake` sets the posture. */
  updateStatus: (changes: Partial<RobotStatus>) => void;
  getState: () => RobotState;
  subscribeToState: (listener: (state: RobotState) => void) => Unsubscribe;
  /** Cancels every running move, utterance and transition, which leaves no timer. */
  cancelTasks: () => void;
}

function getPosture(awake: boolean): JointAngles {
  return awake ? STAND_POSTURE : REST_POSTURE;
}

export function createSimulatedRobot(options: RobotOptions = {}): SimulatedRobot {
  const settings: PowerSettings = { ...TEST_TIMINGS, restsWhenLifeDisabled: false, ...options };
  let status = createStatus(options);
  const stateEmitter = createEmitter<RobotState>();
  const base = createBase(canMoveBase);
  const joints = createJoints(getPosture(status.awake));
  const speech = createSpeech(settings, emitState);
  const power = createPower(settings, updateStatus);
  const animations = createAnimations(joints);
  const abilities = createAutonomousAbilities(base, joints, status);

  function canMoveBase(): boolean {
    return getBlockReason(status) === undefined && !status.isDrivingForbidden;
  }

  function getState(): RobotState {
    const { autonomousLife, volume, awake, batteryPercent } = status;
    const speaking = speech.getUtterance() !== undefined;
    return { autonomousLife, volume, awake, speaking, batteryPercent };
  }

  function emitState(): void {
    stateEmitter.emit(getState());
  }

  function updateStatus(changes: Partial<RobotStatus>): void {
    const wasAwake = status.awake;
    status = { ...status, ...changes };
    if (!canMoveBase()) base.stopMove();
    if (status.awake !== wasAwake) {
      animations.getRunningPaths().forEach(animations.stopAnimation);
      joints.setAngles({ ...getPosture(status.awake), KneePitch: 0 });
    }
    abilities.handleStatusChange(status);
    emitState();
  }

  function getViewpoint(): Viewpoint {
    const { xM, yM, headingRad } = base.getPosition();
    const { HeadYaw, HeadPitch, HipPitch } = joints.getAngles();
    return {
      xM,
      yM,
      yawRad: headingRad + toRadians(HeadYaw),
      pitchRad: toRadians(HeadPitch - HipPitch),
    };
  }

  function cancelTasks(): void {
    abilities.stopTracking();
    animations.getRunningPaths().forEach(animations.stopAnimation);
    base.stopMove();
    joints.stopMove();
    speech.stopSpeech();
    power.cancelTransitions();
  }

  return {
    base,
    joints,
    speech,
    power,
    animations,
    abilities,
    camera: createCamera(getViewpoint),
    commandLog: createCommandLog(),
    getStatus: () => status,
    updateStatus,
    getState,
    subscribeToState: stateEmitter.subscribe,
    cancelTasks,
  };
}
