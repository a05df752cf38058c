import { z } from 'zod';

import {
  type NaoqiCall,
  type NaoqiConnection,
  type NaoqiService,
  readResult,
  SETUP_CALL_TIMEOUT_MS,
} from '../naoqiConnection';
import { DISCONNECT_FRAME, formatCallFrame, type CallFrame } from './gatewayFrames';
import { openGatewaySocket, type GatewayAddress } from './gatewaySocket';
import { createObjectIdLookup } from './objectIdLookup';
import { type CallTimeouts, createPendingCalls } from '../calls/pendingCalls';

const serviceSchema = z.object({ pyobject: z.int() });

export async function openGatewayConnection(
  address: GatewayAddress,
  signal: AbortSignal,
): Promise<NaoqiConnection> {
  const socket = await openGatewaySocket(address, signal);
  const pendingCalls = createPendingCalls();
  const lookUpObjectId = createObjectIdLookup(requestObjectId);
  let nextCallId = 1;
  socket.subscribeToFrames((frame) => {
    if ('callId' in frame) pendingCalls.handleResponse(frame);
  });
  socket.subscribeToClose(pendingCalls.abortCalls);

  function sendCall(frame: Omit<CallFrame, 'callId'>, timeouts: CallTimeouts): NaoqiCall {
    const callId = nextCallId++;
    const call = pendingCalls.addCall(callId, frame.method, timeouts);
    if (socket.isClosed()) pendingCalls.abortCalls();
    else socket.sendFrame(formatCallFrame(address.endpoint, { ...frame, callId }));
    return call;
  }

  function createService(objectId: CallFrame['objectId']): NaoqiService {
    return {
      hasMethod: () => true,
      callMethod(method, args, resultSchema, responseTimeoutMs) {
        const frame = { objectId, method, args, requestsAcknowledgement: false };
        return readResult(sendCall(frame, { responseTimeoutMs }), method, resultSchema);
      },
      startCall: (method, args, completionTimeoutMs) =>
        sendCall(
          { objectId, method, args, requestsAcknowledgement: true },
          { completionTimeoutMs },
        ),
    };
  }

  async function requestObjectId(serviceName: string): Promise<number> {
    const directory = createService('ServiceDirectory');
    const { pyobject } = await directory.callMethod(
      'service',
      [serviceName],
      serviceSchema,
      SETUP_CALL_TIMEOUT_MS,
    );
    return pyobject;
  }

  function closeConnection(): void {
    // On a disconnect frame the gateway destroys its NAOqi session, which could drop a stop that
    // it has not forwarded yet. Without the frame, the session expires by itself within a minute.
    if (pendingCalls.isEmpty()) socket.sendFrame(DISCONNECT_FRAME);
    socket.closeSocket();
    pendingCalls.abortCalls();
  }

  return {
    lookUpService: async (serviceName) => createService(await lookUpObjectId(serviceName)),
    subscribeToInboundMessages: socket.subscribeToFrames,
    subscribeToClose: socket.subscribeToClose,
    isClosed: socket.isClosed,
    closeConnection,
  };
}
