import type { PadSide } from '@/lib/drive/pads';
import { createTiltReader } from '@/lib/drive/tiltReader';
import { createEmitter } from '@/lib/emitter';
import type { RobotActivity, RobotConnection, RobotState } from '@/lib/robot/robotClient';
import { RobotError } from '@/lib/robot/robotError';

import { type Actuators, createActuators, type StopScope } from './actuators';
import { getBodyParts } from './bodyParts';
import { createDriveActivity } from './driveActivity';
import type {
  DriveBlockReason,
  MotionController,
  MotionDependencies,
  MotionState,
} from './motionControllerTypes';
import {
  createPlaybackActivity,
  type PlaybackActivity,
  type PlaybackItem,
} from './playbackActivity';
import { hasMotion } from './player';
import { type PostureMove, runPostureMove } from './postureMoves';
import { createPowerActivity } from './powerActivity';
import { needsConfirmation, type PowerChange, type PowerPrompt } from './powerChanges';

/** What lasts for one connection. Nothing in it carries over to the next. */
interface ConnectedRobot {
  actuators: Actuators;
  playback: PlaybackActivity;
  state: RobotState;
  /** Aborts the posture moves that have not been sent yet. */
  postureController: AbortController;
  /** Closes an open prompt. */
  promptController: AbortController;
}

/**
 * Decides which activity ends which. Cancelling an activity sends nothing and returns what may still
 * be running, so each function first cancels and then sends one set of stops.
 */
export function createMotionController(dependencies: MotionDependencies): MotionController {
  const { services, getPreferences, listeners } = dependencies;
  const stateEmitter = createEmitter<MotionState>();
  const conditions = {
    hasTiltSensor: false,
    isAppActive: true,
    isRemoteFocused: false,
    isDialogOpen: false,
    isImageLoading: false,
  };
  let robot: ConnectedRobot | undefined;

  const tiltReader = createTiltReader(services, {
    getNeutralAngle: () => getPreferences().neutralAngle,
    onSampleGap() {
      if (drive.isDriving()) handleSampleGap();
    },
    onOrientationFaultChange: updateDriveAvailability,
  });
  const drive = createDriveActivity({
    services,
    tiltReader,
    getSpeedMode: () => getPreferences().speedMode,
    onError: (error) => handleRobotError(error, 'drive'),
    onChange: publishState,
  });
  const power = createPowerActivity(listeners, handlePowerChange);

  // State

  function getState(): MotionState {
    return {
      drive: { ...drive.getState(), blockReason: getDriveBlockReason() },
      playback: robot?.playback.getState() ?? { runningItem: undefined, isWaiting: false },
      pendingPowerChange: power.getPendingChange(),
    };
  }

  function publishState(): void {
    stateEmitter.emit(getState());
  }

  function canMoveJoints(): boolean {
    return robot?.state.awake === true && !power.getPendingChange();
  }

  function getDriveBlockReason(): DriveBlockReason | undefined {
    if (!robot) return 'disconnected';
    if (!robot.actuators.client.sendDriveCommand) return 'unsupported';
    if (!conditions.hasTiltSensor) return 'noSensor';
    if (power.getPendingChange()) return 'powerChangePending';
    if (!robot.state.awake) return 'asleep';
    // A 640×480 frame on the link delays the acknowledgements behind it.
    if (conditions.isImageLoading) return 'imageLoading';
    return tiltReader.getOrientationFault();
  }

  function canDrive(): boolean {
    const { isAppActive, isRemoteFocused, isDialogOpen } = conditions;
    return isAppActive && isRemoteFocused && !isDialogOpen && !getDriveBlockReason();
  }

  // Stopping

  /** Cancels driving and every joint move. Speech continues. */
  function cancelMotion(): StopScope {
    const wheels = drive.endDrive();
    drive.requireRelease();
    return { wheels, joints: cancelJointMoves() };
  }

  function cancelJointMoves(): boolean {
    if (!robot) return false;
    robot.postureController.abort();
    robot.postureController = new AbortController();
    const wasPostureMoving = robot.actuators.joints.cancelMoves('posture');
    return robot.playback.cancelMotion().joints || wasPostureMoving;
  }

  function cancelEverything(): StopScope {
    const scope = { ...cancelMotion(), speech: robot?.playback.cancelItem().speech };
    power.cancelUnsentChange();
    return scope;
  }

  function sendStops(scope: StopScope | undefined): void {
    if (scope) robot?.actuators.sendStops(scope);
  }

  function stopRobot(): void {
    cancelEverything();
    robot?.actuators.stopEverything(power.getPendingChange() !== undefined);
  }

  // Driving

  function pressPad(side: PadSide): void {
    const isDriveRequested = drive.pressPad(side);
    if (!robot || !canDrive()) return drive.requireRelease();
    tiltReader.lockOrientation();
    if (isDriveRequested) startDriving(robot);
  }

  function startDriving({ actuators, playback }: ConnectedRobot): void {
    if (tiltReader.hasSampleGap()) return handleSampleGap();
    sendStops(playback.cancelMotion());
    drive.startDrive(actuators);
    listeners.onTopicResolved('drive');
    listeners.onTopicResolved('stop');
  }

  function releasePad(side: PadSide): void {
    sendStops({ wheels: drive.endDrive() });
    drive.releasePad(side);
  }

  function interruptDriving(): void {
    sendStops({ wheels: drive.endDrive() });
    drive.requireRelease();
  }

  function handleSampleGap(): void {
    interruptDriving();
    listeners.onNotice({ type: 'tiltSampleGap' });
  }

  function updateDriveAvailability(): void {
    if (!canDrive()) interruptDriving();
    const { hasTiltSensor, isAppActive, isRemoteFocused } = conditions;
    tiltReader.setSensorEnabled(hasTiltSensor && isAppActive && isRemoteFocused && canMoveJoints());
    publishState();
  }

  function updateConditions(changes: Partial<typeof conditions>): void {
    Object.assign(conditions, changes);
    updateDriveAvailability();
  }

  // Joints and speech

  async function movePosture(move: PostureMove, onLimit: () => void): Promise<void> {
    if (!robot || !conditions.isAppActive) return;
    // Waking resets the posture, so the press is not repeated afterwards.
    if (!canMoveJoints()) return offerWakeUp(robot);
    const { actuators, playback, postureController } = robot;
    sendStops(playback.releaseBodyParts(getBodyParts(move.angles)));
    listeners.onTopicResolved('joints');
    try {
      await runPostureMove(actuators.joints, move, postureController.signal, onLimit);
    } catch (error) {
      if (!postureController.signal.aborted) handleRobotError(error, 'joints');
    }
  }

  async function playItem(item: PlaybackItem): Promise<void> {
    if (!robot || !conditions.isAppActive) return;
    if (hasMotion(item.sequence) && drive.isDriving()) return;
    const { actuators, playback } = robot;
    const { animationId } = item.sequence;
    if (animationId && !actuators.client.playAnimation) {
      const message = `No animation support for animationId=${animationId}`;
      return listeners.onError(new RobotError('animationUnavailable', message), 'playback');
    }
    sendStops(playback.cancelItem());
    listeners.onTopicResolved('playback');
    listeners.onTopicResolved('joints');
    playback.queueItem(item);
    if (canMoveJoints() || !hasMotion(item.sequence)) return playback.startItem();
    if (power.getPendingChange() !== 'wake') await offerWakeUp(robot);
    const isDeclined = power.getPendingChange() !== 'wake';
    if (isDeclined && playback.getState().runningItem === item) playback.cancelItem();
  }

  // Power

  async function offerWakeUp(connectedRobot: ConnectedRobot): Promise<void> {
    const change = power.getPendingChange();
    if (change) listeners.onNotice({ type: 'powerChangePending', change });
    else await changePower(connectedRobot, 'wake', 'wakeBeforeMove');
  }

  /** Resolves when the change is pending or was declined. */
  async function changePower(
    { actuators, promptController: { signal } }: ConnectedRobot,
    change: PowerChange,
    prompt: PowerPrompt | undefined,
  ): Promise<void> {
    if (prompt && !(await listeners.confirmPowerChange(prompt, signal))) return;
    if (signal.aborted || power.getPendingChange()) return;
    void power.startChange(actuators.client, change);
  }

  function handlePowerChange(): void {
    stopMotionUnlessAwake();
    if (power.getPendingChange() || !robot?.playback.getState().isWaiting) return;
    if (canMoveJoints()) robot.playback.startItem();
    else robot.playback.cancelItem();
  }

  function stopMotionUnlessAwake(): void {
    if (!canMoveJoints()) sendStops(cancelMotion());
    updateDriveAvailability();
  }

  // The robot

  function handleSessionStart(ip: string, { client, initialState }: RobotConnection): void {
    power.handleSessionStart(ip);
    const actuators = createActuators(client, listeners, (error) =>
      handleRobotError(error, 'joints'),
    );
    robot = {
      actuators,
      playback: createPlaybackActivity(actuators, {
        onError: handlePlaybackError,
        onChange: publishState,
      }),
      state: initialState,
      postureController: new AbortController(),
      promptController: new AbortController(),
    };
    handleRobotState(initialState);
  }

  function handleSessionEnd(): void {
    sendStops(cancelEverything());
    robot?.promptController.abort();
    robot = undefined;
    power.handleSessionEnd();
    updateDriveAvailability();
  }

  function handleRobotState(state: RobotState): void {
    if (!robot) return;
    robot.state = state;
    power.handleRobotState(state);
    stopMotionUnlessAwake();
  }

  function handlePlaybackError(error: unknown): void {
    sendStops(robot?.playback.cancelItem());
    listeners.onError(error, 'playback');
  }

  function handleRobotError(error: unknown, activity: RobotActivity): void {
    if (activity === 'speech') return handlePlaybackError(error);
    if (activity === 'drive') interruptDriving();
    if (activity === 'joints') sendStops({ joints: cancelJointMoves() });
    if (activity === 'power') power.endChange();
    listeners.onError(error, activity);
  }

  return {
    getState,
    subscribeToState: stateEmitter.subscribe,
    async detectTiltSensor() {
      updateConditions({ hasTiltSensor: await services.tiltSensor.isAvailable() });
    },
    pressPad,
    releasePad,
    interruptDriving,
    movePosture,
    playItem,
    async requestPowerChange(change) {
      if (!robot || power.getPendingChange()) return;
      const needsPrompt = needsConfirmation(change, robot.actuators.client, robot.state);
      await changePower(robot, change, needsPrompt ? change : undefined);
    },
    stopRobot,
    handleAppActive: () => updateConditions({ isAppActive: true }),
    handleAppInactive() {
      sendStops(cancelEverything());
      updateConditions({ isAppActive: false });
    },
    handleRemoteFocus: () => updateConditions({ isRemoteFocused: true }),
    handleRemoteBlur() {
      // A hidden pad reports no release.
      releasePad('left');
      releasePad('right');
      updateConditions({ isRemoteFocused: false });
    },
    setDialogOpen: (isDialogOpen) => updateConditions({ isDialogOpen }),
    setImageLoading: (isImageLoading) => updateConditions({ isImageLoading }),
    handleSessionStart,
    handleSessionEnd,
    handleRobotState,
    handleRobotError,
  };
}
