import { createEmitter } from '@/lib/emitter';

import type { RobotActivity, RobotClient, RobotState } from '../robotClient';
import { RobotError } from '../robotError';
import { readBodyType } from './bodyType';
import type { ReportError } from './calls/callGroup';
import { createCameraControl } from './camera/cameraControl';
import { createDriveControl } from './drive/driveControl';
import { createJointControl } from './joints/jointControl';
import type { NaoqiConnection, OpenNaoqiConnection } from './naoqiConnection';
import type { NaoqiServices } from './naoqiServices';
import { createAbilitySuspension } from './power/abilitySuspension';
import { createPowerControl } from './power/powerControl';
import { createSpeechControl } from './speech/speechControl';
import { createStateControl } from './state/stateControl';

interface NaoqiClient extends RobotClient {
  /** Reads only what Remote needs to open. The heartbeat's first `getState` follows at once. */
  getInitialState: () => Promise<RobotState>;
}

export function createNaoqiClient(
  connection: NaoqiConnection,
  services: NaoqiServices,
  openCameraConnection: OpenNaoqiConnection,
): NaoqiClient {
  const stateEmitter = createEmitter<RobotState>();
  const errorEmitter = createEmitter<{ error: RobotError; activity: RobotActivity }>();
  const closeController = new AbortController();

  // A close fails every pending call. Listeners learn of that through `subscribeToClose` alone.
  function createErrorReporter(activity: RobotActivity): ReportError {
    return (error) => {
      if (!connection.isClosed()) errorEmitter.emit({ error, activity });
    };
  }

  function emitState(robotState: RobotState): void {
    if (!connection.isClosed()) stateEmitter.emit(robotState);
  }

  const power = createPowerControl(services, {
    drainJointMoves: () => joints.drainMoves(),
    refreshState: () => state.refreshState(),
    reportError: createErrorReporter('power'),
  });
  const state = createStateControl(services, power.readPowerState, emitState);
  const drive = createDriveControl(services, createErrorReporter('drive'));
  const joints = createJointControl(
    services,
    power.isTransitionRunning,
    createErrorReporter('joints'),
  );
  const speech = createSpeechControl(services, state.setSpeaking, createErrorReporter('speech'));
  const abilities =
    services.autonomousLife && createAbilitySuspension(services.autonomousLife, services.memory);

  /** Returns `command` with Autonomous Life's own movement suspended from each call on. */
  function createOperatorCommand<Args extends unknown[]>(
    command: (...args: Args) => Promise<void>,
  ): (...args: Args) => Promise<void> {
    return async (...args) => {
      if (connection.isClosed()) throw new RobotError('disconnected', 'Connection closed');
      abilities?.suspendAbilities();
      await command(...args);
    };
  }

  const stopAllJoints = createOperatorCommand(joints.stopAllJoints);

  connection.subscribeToClose(() => {
    // This only clears the timers now. The next connection finds the lease and restores from it.
    abilities?.restoreAbilities();
    closeController.abort();
  });

  return {
    protocolType: 'naoqi',
    isAutonomousLifeCoupledToMotors: true,
    ...(drive.canLimitSpeed && {
      sendDriveCommand: createOperatorCommand(drive.sendDriveCommand),
      getDrivenVelocity: drive.getDrivenVelocity,
    }),
    ...(joints.animations && {
      getInstalledAnimations: joints.animations.getInstalledAnimations,
      playAnimation: createOperatorCommand(joints.animations.playAnimation),
    }),
    ...(services.videoDevice && createCameraControl(openCameraConnection, closeController.signal)),
    setJoints: createOperatorCommand(joints.setJoints),
    retargetJoints: joints.retargetJoints && createOperatorCommand(joints.retargetJoints),
    getJoints: joints.getJoints,
    async stopMotion() {
      // The wheels' stop is written first, ahead of the calls that suspend the abilities.
      await Promise.all([drive.stopWheels(), stopAllJoints()]);
    },
    stopWheels: drive.stopWheels,
    stopJoints: joints.stopJoints,
    startSpeech: speech.startSpeech,
    stopSpeech: speech.stopSpeech,
    getSpeechLanguages: speech.getSpeechLanguages,
    setAwake: power.setAwake,
    setAutonomousLife: power.setAutonomousLife,
    setVolume: state.setVolume,
    getIdentity: state.getIdentity,
    getInitialState: state.getInitialState,
    getState() {
      abilities?.refreshAbilities();
      speech.refreshLanguage();
      return state.getState();
    },
    // Neither transport answers a client's heartbeat, so a ping is a real call.
    async sendPing() {
      await readBodyType(services.memory);
    },
    subscribeToState: stateEmitter.subscribe,
    subscribeToErrors: (listener) =>
      errorEmitter.subscribe(({ error, activity }) => listener(error, activity)),
    subscribeToInboundMessages: connection.subscribeToInboundMessages,
    subscribeToClose: connection.subscribeToClose,
    closeConnection() {
      abilities?.restoreAbilities();
      speech.restoreLanguageImmediately();
      connection.closeConnection();
      closeController.abort();
    },
  };
}
