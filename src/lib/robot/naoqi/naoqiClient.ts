import { createEmitter } from '@/lib/emitter';

import type { RobotActivity, RobotClient, RobotState } from '../robotClient';
import { RobotError } from '../robotError';
import { readBodyType } from './bodyType';
import type { ReportError } from './callGroup';
import { createCameraControl } from './cameraControl';
import { createDriveControl } from './driveControl';
import { createJointControl } from './jointControl';
import type { NaoqiConnection, OpenNaoqiConnection } from './naoqiConnection';
import type { NaoqiServices } from './naoqiServices';
import { createSpeechControl } from './speechControl';
import { createStateControl } from './stateControl';

export function createNaoqiClient(
  connection: NaoqiConnection,
  services: NaoqiServices,
  openCameraConnection: OpenNaoqiConnection,
): RobotClient {
  const stateEmitter = createEmitter<RobotState>();
  const errorEmitter = createEmitter<{ error: RobotError; activity: RobotActivity }>();
  const closeController = new AbortController();
  connection.subscribeToClose(() => closeController.abort());

  // A close fails every pending call. Listeners learn of that through `subscribeToClose` alone.
  function createErrorReporter(activity: RobotActivity): ReportError {
    return (error) => {
      if (!connection.isClosed()) errorEmitter.emit({ error, activity });
    };
  }

  function emitState(robotState: RobotState): void {
    if (!connection.isClosed()) stateEmitter.emit(robotState);
  }

  const state = createStateControl(services, emitState, createErrorReporter('power'));
  const drive = createDriveControl(services, createErrorReporter('drive'));
  const joints = createJointControl(services.motion, createErrorReporter('joints'));
  const speech = createSpeechControl(services, state.setSpeaking, createErrorReporter('speech'));
  const camera = createCameraControl(openCameraConnection, closeController.signal);

  return {
    protocolType: 'naoqi',
    async sendDriveCommand(velocity) {
      // Most samples send no call, so they would not notice the close by themselves.
      if (connection.isClosed()) {
        throw new RobotError('disconnected', 'Connection closed, method=moveTo');
      }
      await drive.sendDriveCommand(velocity);
    },
    async stopMotion() {
      await Promise.all([drive.stopDriving(), joints.stopJoints()]);
    },
    startSpeech: speech.startSpeech,
    stopSpeech: speech.stopSpeech,
    setVolume: state.setVolume,
    setJoints: joints.setJoints,
    getJoints: joints.getJoints,
    // Both transitions move the joints, so a late kill request would abort them.
    async setAwake(awake) {
      await joints.releaseJoints();
      await state.setAwake(awake);
    },
    async setAutonomousLife(enabled) {
      await joints.releaseJoints();
      await state.setAutonomousLife(enabled);
    },
    getState: state.getState,
    getImage: camera.getImage,
    // The gateway does not answer a client's heartbeat frame, so a ping is a real call.
    async sendPing() {
      await readBodyType(services.memory);
    },
    subscribeToState: stateEmitter.subscribe,
    subscribeToErrors: (listener) =>
      errorEmitter.subscribe(({ error, activity }) => listener(error, activity)),
    subscribeToInboundMessages: connection.subscribeToInboundMessages,
    subscribeToClose: connection.subscribeToClose,
    closeConnection() {
      connection.closeConnection();
      closeController.abort();
    },
  };
}
