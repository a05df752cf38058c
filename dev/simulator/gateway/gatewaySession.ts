import type { GatewayEndpoint } from '@/lib/robot/naoqi/gateway/gatewayFrames';

import { DEFAULT_REFUSAL_TEXT, type CommandFault, type CommandFaults } from '../commandFaults';
import type { Invocation, ServiceMethods } from './naoqiMethod';
import { formatResultFrame, parseCallFrame, type CallRequest } from './serverFrames';
import type { ServiceDirectory } from './serviceDirectory';
import type { CommandLog } from '../robot/commandLog';
import type { TimerGroup } from '../timerGroup';

const HEARTBEAT_INTERVAL_MS = 12_000;
const MAX_UNANSWERED_HEARTBEAT_COUNT = 2;
const MALFORMED_RESULT = ['malformed'];

export interface CallRecord {
  endpoint: GatewayEndpoint;
  /** Service and method, such as `ALMotion.moveTo`. */
  name: string;
  args: unknown[];
  /** On the `performance.now()` clock. */
  receivedAtMs: number;
}

export interface SessionContext {
  directory: ServiceDirectory;
  faults: CommandFaults;
  commandLog: CommandLog;
  timers: TimerGroup;
  recordCall: (record: CallRecord) => void;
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
  context: SessionContext,
  endpoint: GatewayEndpoint,
  socket: SessionSocket,
): GatewaySession {
  const objects = new Map<number | string, { serviceName: string; methods: ServiceMethods }>();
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
    objects.set(nextObjectId, { serviceName, methods: context.directory.getService(serviceName) });
    return { pyobject: nextObjectId++, metaobject: { methods: {}, signals: {}, properties: {} } };
  }

  function createInvocation({ objectId, method, args }: CallRequest): Invocation {
    const object = objects.get(objectId);
    const name = `${object?.serviceName}.${method}`;
    context.recordCall({ endpoint, name, args, receivedAtMs: performance.now() });
    try {
      const invokeMethod = object?.methods[method ?? ''];
      if (!invokeMethod) throw new Error(`Unknown method=${method} on objectId=${objectId}`);
      return invokeMethod(args);
    } catch (error) {
      return { execute: () => Promise.reject(error) };
    }
  }

  function dispatchCall(request: CallRequest, invocation: Invocation, fault?: CommandFault): void {
    const { messageId, callId } = request;
    executeWithFault(invocation, fault).then(
      (result) => sendFrame(formatResultFrame(endpoint, 'reply', callId, result)),
      (error: Error) => sendFrame(formatResultFrame(endpoint, 'error', callId, error.message)),
    );
    if (messageId !== undefined) sendFrame(`6:::${messageId}`);
  }

  function handleCall(request: CallRequest): void {
    const isResolvable = objects.has(request.objectId) && request.method !== undefined;
    if (endpoint === '1.0' && !isResolvable) return endSession();

    const invocation = createInvocation(request);
    const { command, faultName = command?.name } = invocation;
    if (command) context.commandLog.recordCommand(command.name, command.payload);
    const fault = faultName && context.faults.getFault(faultName);
    if (fault?.type === 'drop') return;
    const delayMs = fault?.type === 'delay' ? fault.delayMs : 0;
    context.timers.runAfter(delayMs, () => dispatchCall(request, invocation, fault));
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

async function executeWithFault(invocation: Invocation, fault?: CommandFault): Promise<unknown> {
  if (fault?.type === 'refuse') throw new Error(fault.refusalText ?? DEFAULT_REFUSAL_TEXT);
  return fault?.type === 'malformed' ? MALFORMED_RESULT : invocation.execute();
}
