import { z } from 'zod';

import type { Unsubscribe } from '@/lib/emitter';

import { COMMAND_TIMEOUT_MS } from '../robotClient';
import { RobotError } from '../robotError';
import { DISCONNECT_FRAME, formatCallFrame, type CallFrame } from './gatewayFrames';
import { openGatewaySocket, type GatewayAddress } from './gatewaySocket';
import { createPendingCalls, type GatewayCall } from './pendingCalls';

const serviceSchema = z.object({ pyobject: z.int() });

/** A proxy for one NAOqi service. Both methods write their frame before they return. */
export interface NaoqiService {
  /** Resolves with the validated result, or rejects after `COMMAND_TIMEOUT_MS`. */
  callMethod: <Result>(
    method: string,
    args: unknown[],
    resultSchema: z.ZodType<Result>,
  ) => Promise<Result>;
  /** Starts a long call, which has `completionTimeoutMs` from its acceptance to complete. */
  startCall: (method: string, args: unknown[], completionTimeoutMs: number) => GatewayCall;
}

export interface GatewayConnection {
  lookUpService: (serviceName: string) => Promise<NaoqiService>;
  subscribeToFrames: (listener: () => void) => Unsubscribe;
  subscribeToClose: (listener: () => void) => Unsubscribe;
  isClosed: () => boolean;
  closeConnection: () => void;
}

export async function openGatewayConnection(
  address: GatewayAddress,
  signal: AbortSignal,
): Promise<GatewayConnection> {
  const socket = await openGatewaySocket(address, signal);
  const pendingCalls = createPendingCalls();
  let nextCallId = 1;
  socket.subscribeToFrames(pendingCalls.handleFrame);
  socket.subscribeToClose(pendingCalls.abortCalls);

  function sendCall(frame: Omit<CallFrame, 'callId'>, completionTimeoutMs: number): GatewayCall {
    const callId = nextCallId++;
    const call = pendingCalls.addCall(callId, frame.method, completionTimeoutMs);
    if (socket.isClosed()) pendingCalls.abortCalls();
    else socket.sendFrame(formatCallFrame(address.endpoint, { ...frame, callId }));
    return call;
  }

  function createService(objectId: CallFrame['objectId']): NaoqiService {
    return {
      callMethod(method, args, resultSchema) {
        const frame = { objectId, method, args, requestsAcknowledgement: false };
        return readResult(sendCall(frame, COMMAND_TIMEOUT_MS), method, resultSchema);
      },
      startCall: (method, args, completionTimeoutMs) =>
        sendCall({ objectId, method, args, requestsAcknowledgement: true }, completionTimeoutMs),
    };
  }

  async function lookUpService(serviceName: string): Promise<NaoqiService> {
    const directory = createService('ServiceDirectory');
    const { pyobject } = await directory.callMethod('service', [serviceName], serviceSchema);
    return createService(pyobject);
  }

  function closeConnection(): void {
    // On a disconnect frame the gateway destroys its NAOqi session, which could drop a stop that
    // it has not forwarded yet. Without the frame, the session expires by itself within a minute.
    if (pendingCalls.isEmpty()) socket.sendFrame(DISCONNECT_FRAME);
    socket.closeSocket();
    pendingCalls.abortCalls();
  }

  return {
    lookUpService,
    subscribeToFrames: socket.subscribeToFrames,
    subscribeToClose: socket.subscribeToClose,
    isClosed: socket.isClosed,
    closeConnection,
  };
}

/** Waits for `call` to complete and validates its result. */
export async function readResult<Result>(
  call: GatewayCall,
  method: string,
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  const { result, error } = await call.outcome;
  if (error) throw error;
  const parsedResult = resultSchema.safeParse(result);
  if (parsedResult.success) return parsedResult.data;
  throw new RobotError('invalidReply', `Invalid result for method=${method}`);
}
