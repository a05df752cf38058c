import type { Socket } from 'socket.io-client';

import { createEmitter } from '@/lib/emitter';

import type { RobotClient, RobotState, Utterance } from '../robotClient';
import type { RobotError } from '../robotError';
import { createCommandChannel } from './commandChannel';
import { createImageRequester } from './imageRequests';
import { createPayloadError, jointsSchema, stateSchema } from './payloadSchemas';

function closeSocket(socket: Socket): void {
  const { engine } = socket.io;
  if (socket.connected) {
    // A Node.js server discards the events that arrive together with the packet that
    // `socket.disconnect` sends, such as the last `stop`. Closing the engine delivers them.
    engine.close();
  } else {
    socket.disconnect();
    // `disconnect` waits for a handshake in progress, which a silent host never completes.
    engine.transport.close();
  }
}

export function createSocketIoClient(socket: Socket): RobotClient {
  const channel = createCommandChannel(socket);
  const { sendCommand, sendQuery, closeChannel, isOpen } = channel;
  const stateEmitter = createEmitter<RobotState>();
  const errorEmitter = createEmitter<RobotError>();
  const inboundMessageEmitter = createEmitter();
  const closeEmitter = createEmitter();
  let latestState: RobotState | undefined;
  let isInvalidStateReported = false;

  function handleState(payload: unknown): void {
    const result = stateSchema.safeParse(payload);
    if (result.success) {
      latestState = result.data;
      stateEmitter.emit(result.data);
    } else if (!isInvalidStateReported) {
      errorEmitter.emit(createPayloadError('state', result.error));
    }
    isInvalidStateReported = !result.success;
  }

  function handlePacket(): void {
    inboundMessageEmitter.emit();
  }

  function handleDisconnect(): void {
    closeConnection();
    closeEmitter.emit();
  }

  function closeConnection(): void {
    if (!isOpen()) return;
    closeChannel();
    socket.off('state', handleState).off('disconnect', handleDisconnect);
    socket.io.off('packet', handlePacket);
    closeSocket(socket);
  }

  function getState(): Promise<RobotState> {
    return sendQuery('getState', 'state', stateSchema);
  }

  /**
   * Requests the state after the acknowledgement, for robots that emit it only on request. Waits
   * for that reply only if the latest state `isOutdated`.
   */
  async function sendStateCommand(
    event: string,
    payload?: object,
    isOutdated?: (state: RobotState) => boolean,
  ): Promise<void> {
    await sendCommand(event, payload);
    const stateRefresh = getState().catch(() => {
      // The command itself was accepted, and the heartbeat requests the state again.
    });
    if (latestState && isOutdated?.(latestState)) await stateRefresh;
  }

  function startSpeech({ text, animated, language }: Utterance): Promise<void> {
    // JSON leaves out an undefined `language`.
    const payload = { text, animated, language };
    return sendStateCommand('say', payload, (state) => state.speaking === false);
  }

  socket.on('state', handleState).on('disconnect', handleDisconnect);
  socket.io.on('packet', handlePacket);

  return {
    protocolType: 'socketio',
    sendDriveCommand: ({ linear, turn }) => sendCommand('drive', { linear, turn }),
    stopMotion: () => sendCommand('stop'),
    startSpeech,
    stopSpeech: () => sendStateCommand('say', { text: '', animated: false }),
    setVolume: (value) =>
      sendStateCommand('setVolume', { value }, (state) => state.volume !== value),
    setJoints: (angles, durationSec) => sendCommand('setJoints', { angles, durationSec }),
    getJoints: () => sendQuery('getJoints', 'joints', jointsSchema),
    setAwake: (awake) => sendStateCommand(awake ? 'wake' : 'rest'),
    setAutonomousLife: (enabled) => sendStateCommand('setAutonomousLife', { on: enabled }),
    getState,
    getImage: createImageRequester(socket, channel),
    sendPing: () => sendCommand('ping'),
    subscribeToState: stateEmitter.subscribe,
    subscribeToErrors: errorEmitter.subscribe,
    subscribeToInboundMessages: inboundMessageEmitter.subscribe,
    subscribeToClose: closeEmitter.subscribe,
    closeConnection,
  };
}
