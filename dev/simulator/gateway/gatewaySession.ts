import type { GatewayEndpoint } from '@/lib/robot/naoqi/gateway/gatewayFrames';

import { formatResultFrame, parseCallFrame, type CallRequest } from './serverFrames';
import type { CreateInvocation, NaoqiRuntime } from '../naoqi/naoqiRuntime';

const HEARTBEAT_INTERVAL_MS = 12_000;
const MAX_UNANSWERED_HEARTBEAT_COUNT = 2;

interface GatewayObject {
  serviceName: string;
  methods: Partial<Record<string, CreateInvocation>>;
}

export interface SessionSocket {
  send: (frame: string) => void;
  close: () => void;
}

export interface GatewaySession {
  handleFrame: (frame: string) => void;
  /** Calls that are running continue, as they do on a robot. */
  handleClose: () => void;
}

export function startGatewaySession(
  runtime: NaoqiRuntime,
  endpoint: GatewayEndpoint,
  socket: SessionSocket,
): GatewaySession {
  const objects = new Map<number | string, GatewayObject>();
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  let unansweredHeartbeatCount = 0;
  let nextObjectId = 0;
  let isClosed = false;

  function sendFrame(frame: string): void {
    if (!isClosed) socket.send(frame);
  }

  function handleClose(): void {
    isClosed = true;
    clearInterval(heartbeatTimer);
  }

  function endSession(): void {
    sendFrame('0::');
    handleClose();
    socket.close();
  }

  function sendHeartbeat(): void {
    sendFrame('2::');
    unansweredHeartbeatCount += 1;
    if (unansweredHeartbeatCount > MAX_UNANSWERED_HEARTBEAT_COUNT) endSession();
  }

  function lookUpService(serviceName: string): unknown {
    objects.set(nextObjectId, { serviceName, methods: runtime.directory.getService(serviceName) });
    return { pyobject: nextObjectId++, metaobject: { methods: {}, signals: {}, properties: {} } };
  }

  function handleCall({ messageId, callId, objectId, method, args }: CallRequest): void {
    const object = objects.get(objectId);
    if (endpoint === '1.0' && (!object || method === undefined)) return endSession();

    runtime.handleCall({
      endpoint,
      name: `${object?.serviceName}.${method}`,
      args,
      createInvocation: object?.methods[method ?? ''],
      onDispatch() {
        if (messageId !== undefined) sendFrame(`6:::${messageId}`);
      },
      onResult: (result) => sendFrame(formatResultFrame(endpoint, 'reply', callId, result)),
      onError: (errorText) => sendFrame(formatResultFrame(endpoint, 'error', callId, errorText)),
    });
  }

  function handleFrame(frame: string): void {
    if (isClosed) return;
    const request = parseCallFrame(frame, endpoint);
    if (request) handleCall(request);
    else if (frame === '2::') unansweredHeartbeatCount = 0;
    else endSession();
  }

  objects.set('ServiceDirectory', {
    serviceName: 'ServiceDirectory',
    methods: {
      service: ([serviceName]) => ({ execute: () => lookUpService(String(serviceName)) }),
    },
  });
  sendFrame('1::');
  return { handleFrame, handleClose };
}
