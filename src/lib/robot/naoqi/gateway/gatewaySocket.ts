import { rejectOnAbort } from '@/lib/abortSignals';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';

import {
  HEARTBEAT_FRAME,
  parseFrame,
  type GatewayEndpoint,
  type InboundFrame,
} from './gatewayFrames';
import { RobotError } from '../../robotError';

export const GATEWAY_PORT = 80;

const ACCESS_DENIED_STATUSES = [401, 403];

/** Session id, heartbeat timeout, close timeout and transports. */
const HANDSHAKE_PATTERN = /^([\w-]+):\d*:\d*:.*\bwebsocket\b/;

export interface GatewayAddress {
  ip: string;
  port: number;
  endpoint: GatewayEndpoint;
}

/** A Socket.IO 0.9 session over a WebSocket. It answers the gateway's heartbeats. */
export interface GatewaySocket {
  sendFrame: (frame: string) => void;
  subscribeToFrames: (listener: (frame: InboundFrame) => void) => Unsubscribe;
  /** Reports a close by the gateway or the network, and not one by `closeSocket`. */
  subscribeToClose: (listener: () => void) => Unsubscribe;
  isClosed: () => boolean;
  closeSocket: () => void;
}

/** `signal` aborts the attempt and has no effect on an open socket. */
export async function openGatewaySocket(
  { ip, port, endpoint }: GatewayAddress,
  signal: AbortSignal,
): Promise<GatewaySocket> {
  // The gateway requires Origin to equal Host. Android copies `:80` from the URL to Origin only.
  const host = port === GATEWAY_PORT ? ip : `${ip}:${port}`;
  const location = `${host}/libs/qimessaging/${endpoint}/socket.io/1`;
  const sessionId = await requestSessionId(`http://${location}/?t=${Date.now()}`, signal);
  if (signal.aborted) throw new RobotError('timeout', 'Gateway handshake aborted');

  const socket = wrapWebSocket(new WebSocket(`ws://${location}/websocket/${sessionId}`));
  await waitForConnectFrame(socket, signal);
  return socket;
}

async function requestSessionId(url: string, signal: AbortSignal): Promise<string> {
  let status: number;
  let body: string;
  try {
    const response = await fetch(url, { signal, credentials: 'omit' });
    status = response.status;
    // On Android, Expo's `text()` stays pending when the request is aborted during the body.
    body = await rejectOnAbort(response.text(), signal, createHandshakeError);
  } catch {
    // The original error is dropped because its message can contain the IP address.
    throw createHandshakeError();
  }
  if (ACCESS_DENIED_STATUSES.includes(status)) {
    throw new RobotError('unauthorized', `Gateway handshake returned status=${status}`);
  }

  const sessionId = HANDSHAKE_PATTERN.exec(body)?.[1];
  if (sessionId === undefined) {
    throw new RobotError('unsupportedProtocol', `No session id in handshake, status=${status}`);
  }
  return sessionId;
}

function createHandshakeError(): RobotError {
  return new RobotError('unreachable', 'Gateway handshake request failed');
}

function wrapWebSocket(webSocket: WebSocket): GatewaySocket {
  const frameEmitter = createEmitter<InboundFrame>();
  const closeEmitter = createEmitter();
  let isClosed = false;

  function sendFrame(frame: string): void {
    if (!isClosed) webSocket.send(frame);
  }

  function closeSocket(): void {
    isClosed = true;
    webSocket.close();
  }

  function handleRemoteClose(): void {
    if (isClosed) return;
    closeSocket();
    closeEmitter.emit();
  }

  webSocket.onmessage = (event) => {
    if (isClosed) return;
    const frame = parseFrame(event.data);
    if (frame.type === 'heartbeat') sendFrame(HEARTBEAT_FRAME);
    if (frame.type === 'disconnect') handleRemoteClose();
    else frameEmitter.emit(frame);
  };
  webSocket.onerror = handleRemoteClose;
  webSocket.onclose = handleRemoteClose;

  return {
    sendFrame,
    subscribeToFrames: frameEmitter.subscribe,
    subscribeToClose: closeEmitter.subscribe,
    isClosed: () => isClosed,
    closeSocket,
  };
}

function waitForConnectFrame(socket: GatewaySocket, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribeFromClose = socket.subscribeToClose(handleFailure);
    const unsubscribeFromFrames = socket.subscribeToFrames((frame) => {
      if (frame.type !== 'connect') return;
      removeListeners();
      resolve();
    });
    signal.addEventListener('abort', handleFailure);

    function removeListeners(): void {
      unsubscribeFromClose();
      unsubscribeFromFrames();
      signal.removeEventListener('abort', handleFailure);
    }

    function handleFailure(): void {
      removeListeners();
      socket.closeSocket();
      reject(new RobotError(signal.aborted ? 'timeout' : 'refused', 'No gateway connect frame'));
    }
  });
}
