import { decodeValue } from '@/lib/robot/naoqi/qi/decodeValue';
import {
  createMessageReader,
  encodeMessage,
  MESSAGE_TYPES,
  type QiMessage,
} from '@/lib/robot/naoqi/qi/qiMessage';

import { encodeError, encodeReply, type ResponseContent, roundFloats } from './serverValues';
import type { ServiceMethods } from '../naoqi/naoqiMethod';
import type { NaoqiRuntime } from '../naoqi/naoqiRuntime';
import type { NamedSignature } from '../naoqi/serviceDirectory';

const AUTHENTICATE_ADDRESS = '0,0,8';
const SERVICE_LOOKUP_ADDRESS = '1,1,100';
const META_OBJECT_ACTION_ID = 2;
const IS_STATS_ENABLED_ACTION_ID = 80;
const FIRST_METHOD_ACTION_ID = 100;
const FIRST_SERVICE_ID = 2;
const AUTH_STATE_DONE = 3;

const SERVICE_INFO_SIGNATURE = '(sIsI[s]ss)';
const META_OBJECT_SIGNATURE = '({I(Issss[(ss)]s)}{I(Iss)}{I(Iss)}s)';

export interface ServerSocket {
  write: (bytes: Uint8Array) => void;
  end: () => void;
}

interface BoundService {
  serviceName: string;
  methods: ServiceMethods;
  signatures: NamedSignature[];
  /** Runs `callback` once the latest call has started, so that its fault also applies to that. */
  runAfterDispatch: (callback: () => void) => void;
}

/** One connection to a NAOqi 2.9 robot, without its network. Returns the handler for its data. */
export function startQiSession(
  runtime: NaoqiRuntime,
  password: string,
  socket: ServerSocket,
): (chunk: Uint8Array) => void {
  const readMessages = createMessageReader();
  const services: BoundService[] = [];
  let status: 'unauthenticated' | 'authenticated' | 'ended' = 'unauthenticated';

  function sendResponse(call: QiMessage, content: ResponseContent): void {
    if (status !== 'ended') socket.write(encodeMessage({ ...call, ...content }));
  }

  function endSession(): void {
    status = 'ended';
    socket.end();
  }

  function authenticateClient(call: QiMessage): void {
    if (String(call.address) !== AUTHENTICATE_ADDRESS) return endSession();
    const request = decodeValue('{sm}', call.payload) as Record<string, unknown>;
    if (request.auth_user !== 'nao' || request.auth_token !== password) {
      sendResponse(call, encodeError('Authentication failed'));
      return endSession();
    }
    status = 'authenticated';
    sendResponse(call, encodeReply('{sm}', { __qi_auth_state: AUTH_STATE_DONE }));
  }

  function lookUpService(call: QiMessage): void {
    const serviceName = decodeValue('s', call.payload) as string;
    const serviceId = FIRST_SERVICE_ID + services.length;
    services.push({
      serviceName,
      methods: runtime.directory.getService(serviceName),
      signatures: runtime.directory.getMethodSignatures(serviceName),
      runAfterDispatch: (callback) => callback(),
    });
    const serviceInfo = [serviceName, serviceId, '', 0, [], '', ''];
    sendResponse(call, encodeReply(SERVICE_INFO_SIGNATURE, serviceInfo));
  }

  function callMethod(call: QiMessage, service: BoundService, signature: NamedSignature): void {
    const { methodName, parameterSignature, returnSignature } = signature;
    let waitingCallbacks: (() => void)[] | undefined = [];
    service.runAfterDispatch = (callback) => {
      if (waitingCallbacks) waitingCallbacks.push(callback);
      else callback();
    };
    runtime.handleCall({
      endpoint: 'qi',
      name: `${service.serviceName}.${methodName}`,
      args: roundFloats(decodeValue(parameterSignature, call.payload) as unknown[]),
      createInvocation: service.methods[methodName],
      onDispatch() {
        waitingCallbacks?.forEach((callback) => callback());
        waitingCallbacks = undefined;
      },
      onResult: (result) => sendResponse(call, encodeReply(returnSignature, result)),
      onError: (errorText) => sendResponse(call, encodeError(errorText)),
    });
  }

  function routeCall(call: QiMessage): void {
    if (status === 'unauthenticated') return authenticateClient(call);
    if (String(call.address) === SERVICE_LOOKUP_ADDRESS) return lookUpService(call);

    const [serviceId, , actionId] = call.address;
    const service = services[serviceId - FIRST_SERVICE_ID];
    if (!service) throw new Error(`Unknown serviceId=${serviceId}`);
    if (actionId === META_OBJECT_ACTION_ID) return sendResponse(call, encodeMetaObject(service));
    if (actionId === IS_STATS_ENABLED_ACTION_ID) {
      return service.runAfterDispatch(() => sendResponse(call, encodeReply('b', false)));
    }
    const signature = service.signatures[actionId - FIRST_METHOD_ACTION_ID];
    if (!signature) throw new Error(`Unknown actionId=${actionId}`);
    callMethod(call, service, signature);
  }

  function handleMessage(message: QiMessage): void {
    if (status === 'ended' || message.type !== MESSAGE_TYPES.call) return;
    try {
      routeCall(message);
    } catch (error) {
      sendResponse(message, encodeError((error as Error).message));
    }
  }

  return function handleData(chunk) {
    try {
      readMessages(chunk).forEach(handleMessage);
    } catch {
      endSession();
    }
  };
}

function encodeMetaObject({ signatures }: BoundService): ResponseContent {
  const methods = signatures.map(({ methodName, parameterSignature, returnSignature }, index) => {
    const actionId = FIRST_METHOD_ACTION_ID + index;
    return [actionId, [actionId, returnSignature, methodName, parameterSignature, '', [], '']];
  });
  return encodeReply(META_OBJECT_SIGNATURE, [Object.fromEntries(methods), {}, {}, '']);
}
