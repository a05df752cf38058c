import type { Socket } from 'socket.io-client';

import { createEmitter } from '@/lib/emitter';

import type { CameraFrame } from '../robotCamera';
import type { RobotClient, RobotState } from '../robotClient';
import type { RobotError } from '../robotError';
import { createCommandChannel, createInvalidReplyError } from './commandChannel';
import { imageSchema, jointsSchema, stateSchema } from './payloadSchemas';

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
  const { sendCommand, sendQuery, closeChannel, isOpen } = createCommandChannel(socket);
  const stateEmitter = createEmitter<RobotState>();
  const errorEmitter = createEmitter<RobotError>();
  const inboundMessageEmitter = createEmitter();
  const closeEmitter = createEmitter();
  let latestState: RobotState | undefined;
  let isInvalidStateReported = false;
  let pendingImage: Promise<CameraFrame> | undefined;

  function handleState(payload: unknown): void {
    const result = stateSchema.safeParse(payload);
    if (result.success) {
      latestState = result.data;
      stateEmitter.emit(result.data);
    } else if (!isInvalidStateReported) {
      errorEmitter.emit(createInvalidReplyError('state'));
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

  /** Concurrent calls share one request, because a frame delays the replies behind it. */
  function getImage(): Promise<CameraFrame> {
    pendingImage ??= sendQuery('getImage', 'image', imageSchema).finally(() => {
      pendingImage = undefined;
    });
    return pendingImage;
  }

  socket.on('state', handleState).on('disconnect', handleDisconnect);
  socket.io.on('packet', handlePacket);

  return {
    protocolType: 'socketio',
    sendDriveCommand: ({ linear, turn }) => sendCommand('drive', { linear, turn }),
    stopMotion: () => sendCommand('stop'),
    startSpeech: ({ text, animated }) =>
      sendStateCommand('say', { text, animated }, (state) => state.speaking === false),
    stopSpeech: () => sendStateCommand('say', { text: '', animated: false }),
    setVolume: (value) =>
      sendStateCommand('setVolume', { value }, (state) => state.volume !== value),
    setJoints: (angles, durationSec) => sendCommand('setJoints', { angles, durationSec }),
    async getJoints() {
      const { angles } = await sendQuery('getJoints', 'joints', jointsSchema);
      return angles;
    },
    setAwake: (awake) => sendStateCommand(awake ? 'wake' : 'rest'),
    setAutonomousLife: (enabled) => sendStateCommand('setAutonomousLife', { on: enabled }),
    getState,
    getImage,
    sendPing: () => sendCommand('ping'),
    subscribeToState: stateEmitter.subscribe,
    subscribeToErrors: errorEmitter.subscribe,
    subscribeToInboundMessages: inboundMessageEmitter.subscribe,
    subscribeToClose: closeEmitter.subscribe,
    closeConnection,
  };
}
