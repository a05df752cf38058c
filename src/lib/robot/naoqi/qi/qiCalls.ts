import { decodeValue } from './decodeValue';
import { encodeValue } from './encodeValue';
import { DYNAMIC_PAYLOAD_FLAG, MESSAGE_TYPES, type QiMessage } from './qiMessage';
import { DELIVERY_PROBE_METHOD, findOverload, hasTypedOverload, type QiMethod } from './qiMethods';
import type { QiSocket } from './qiSocket';
import { type CallResponse, type CallTimeouts, createPendingCalls } from '../calls/pendingCalls';
import { type NaoqiCall, type NaoqiService, readResult } from '../naoqiConnection';

const RESPONSE_TYPES = [MESSAGE_TYPES.reply, MESSAGE_TYPES.error, MESSAGE_TYPES.canceled];

export interface QiObject {
  serviceId: number;
  objectId: number;
  methods: QiMethod[];
}

/** The calls on one socket. */
export interface QiCalls {
  createProxy: (object: QiObject) => NaoqiService;
  /** Fails every pending call with the code `disconnected`. */
  abortCalls: () => void;
}

export function createQiCalls(socket: QiSocket): QiCalls {
  const pendingCalls = createPendingCalls();
  const returnSignatures = new Map<number, string>();
  let nextCallId = 1;
  socket.subscribeToClose(pendingCalls.abortCalls);
  socket.subscribeToMessages((message) => {
    const returnSignature = returnSignatures.get(message.id);
    if (returnSignature === undefined || !RESPONSE_TYPES.includes(message.type)) return;
    pendingCalls.handleResponse(decodeResponse(message, returnSignature));
  });

  function sendCall(
    object: QiObject,
    name: string,
    args: unknown[],
    timeouts: CallTimeouts = {},
  ): NaoqiCall & { callId: number } {
    const callId = nextCallId++;
    const call = pendingCalls.addCall(callId, name, timeouts);
    const method = findOverload(object.methods, name, args);
    if (socket.isClosed()) {
      pendingCalls.abortCalls();
    } else if (method) {
      returnSignatures.set(callId, method.returnSignature);
      void call.outcome.then(() => returnSignatures.delete(callId));
      socket.sendMessage({
        id: callId,
        type: MESSAGE_TYPES.call,
        flags: 0,
        address: [object.serviceId, object.objectId, method.actionId],
        payload: encodeValue(method.parameterSignature, args),
      });
    } else {
      pendingCalls.handleResponse({ type: 'error', callId, errorText: undefined });
    }
    return { ...call, callId };
  }

  /** qi acknowledges no call. The reply to a later call to its object proves that it arrived. */
  async function confirmDelivery(object: QiObject, callId: number): Promise<void> {
    const probeObject = { ...object, methods: [DELIVERY_PROBE_METHOD] };
    const { error } = await sendCall(probeObject, DELIVERY_PROBE_METHOD.name, []).outcome;
    const wasAnswered = !error || error.code === 'refused';
    if (wasAnswered) pendingCalls.handleResponse({ type: 'acknowledgement', callId });
  }

  function createProxy(object: QiObject): NaoqiService {
    return {
      hasMethod: (name, args) => hasTypedOverload(object.methods, name, args),
      callMethod: (name, args, resultSchema, responseTimeoutMs) =>
        readResult(sendCall(object, name, args, { responseTimeoutMs }), name, resultSchema),
      startCall(name, args, completionTimeoutMs) {
        const call = sendCall(object, name, args, { completionTimeoutMs });
        void confirmDelivery(object, call.callId);
        return call;
      },
    };
  }

  return { createProxy, abortCalls: pendingCalls.abortCalls };
}

function decodeResponse(message: QiMessage, returnSignature: string): CallResponse {
  const { id: callId, type, flags, payload } = message;
  if (type === MESSAGE_TYPES.canceled) return { type: 'error', callId, errorText: undefined };

  const isDynamic = type === MESSAGE_TYPES.error || (flags & DYNAMIC_PAYLOAD_FLAG) !== 0;
  let value: unknown;
  try {
    value = decodeValue(isDynamic ? 'm' : returnSignature, payload);
  } catch {
    return { type: 'undecodable', callId };
  }
  if (type === MESSAGE_TYPES.reply) return { type: 'reply', callId, result: value ?? undefined };
  return { type: 'error', callId, errorText: typeof value === 'string' ? value : undefined };
}
