import { createI18n } from '@/i18n';
import { createAppStores } from '@/store/appStores';

import type { Environment } from './context';
import { SPEECH_MS_PER_CHARACTER } from './playbackRequests';
import { createSafetyModel, type SafetyModel } from './safetyModel';
import { createFakeServices } from '../fakes/fakeServices';
import { createTestbed } from '../inMemory/testbed';
import type { WireConnection } from '../inMemory/wire';

/** Shorter than a real robot's, so that a sequence contains whole transitions. */
const ROBOT_TIMINGS = {
  speechMsPerCharacter: SPEECH_MS_PER_CHARACTER,
  wakeDurationMs: 1500,
  restDurationMs: 1000,
  autonomousLifeDurationMs: 1000,
};

export type System = Awaited<ReturnType<typeof createSystem>>;

const i18n = createI18n();

function createObservedConnector(testbed, { emitEvent, context }: SafetyModel) {
  return async (_ip: string, signal: AbortSignal) => {
    emitEvent('onConnectAttempt');
    let wireConnection: WireConnection;
    const observer = {
      onOpen: (connection) => (wireConnection = connection),
      onCommand: (command, connection) => emitEvent('onCommand', command, connection),
      onReply: (command) => emitEvent('onReply', command),
      onClose: (connection) =>
        connection === context.connection && emitEvent('onDisconnect', connection),
    };
    const { client, initialState } = await testbed.connectRobot(observer, signal);
    emitEvent('onConnect', wireConnection);
    emitEvent('onStateReport', initialState);
    client.subscribeToState((state) => emitEvent('onStateReport', state));
    client.subscribeToErrors((_error, activity) => emitEvent('onFailureReport', activity));
    return { client, initialState };
  };
}

function observeSensor(tiltSensor, { emitEvent }: SafetyModel) {
  const { subscribeToTilt } = tiltSensor;
  tiltSensor.subscribeToTilt = (listener) => {
    emitEvent('onSensorStart');
    return subscribeToTilt((reading) => {
      emitEvent('onSample', reading);
      listener(reading);
    });
  };
}

function observeRobot({ joints, power, getStatus }, { emitEvent }: SafetyModel) {
  const { startMove } = joints;
  joints.startMove = (angles, durationMs, onEnd) => {
    emitEvent('onJointMoveStart', angles, durationMs);
    startMove(angles, durationMs, onEnd);
  };

  const { setAwake, cancelAwakeTransition } = power;
  let targetAwake: boolean | undefined;
  power.setAwake = (awake, onEnd) => {
    setAwake(awake, (isCompleted) => {
      targetAwake = undefined;
      onEnd?.(isCompleted);
    });
    targetAwake = awake;
  };
  power.cancelAwakeTransition = () => {
    if (targetAwake === !getStatus().awake) emitEvent('onTransitionAbort');
    cancelAwakeTransition();
  };
}

/** The model only judges a message, and derives nothing from it. */
function observeMessages(messages, { emitEvent }: SafetyModel) {
  messages.subscribe(({ message }) => {
    if (!message?.isError || message.topic === 'camera') return;
    emitEvent('onErrorMessage', message.text.key);
  });
}

/** Creates the real stores and client, a simulated robot, and a model that observes their edges. */
export async function createSystem(environment: Environment, clock) {
  const { robotType, roundTripMs, driveHandlerMs } = environment;
  const testbed = createTestbed(robotType, roundTripMs, ROBOT_TIMINGS);
  const model = createSafetyModel(environment, testbed);
  const services = createFakeServices(createObservedConnector(testbed, model));
  observeSensor(services.tiltSensor, model);
  observeRobot(testbed.robot, model);
  const stores = createAppStores(services, i18n);
  observeMessages(stores.messages, model);
  await stores.motion.detectTiltSensor();

  function restoreCommand(commandName) {
    if (commandName !== 'drive' || driveHandlerMs === 0) testbed.faults.clearFault(commandName);
    else testbed.faults.setFault('drive', { type: 'delay', delayMs: driveHandlerMs });
  }

  restoreCommand('drive');
  // Rendering a frame would take most of the test's time.
  testbed.faults.setFault('getImage', { type: 'drop' });
  return {
    ...testbed,
    model,
    services,
    stores,
    clock,
    restoreCommand,
    requestCount: 0,
    neutralPitchDeg: 0,
  };
}
