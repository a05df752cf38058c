import { connectNaoqiRobot } from '@/lib/robot/naoqi/connectNaoqiRobot';
import { decodeValue } from '@/lib/robot/naoqi/qi/decodeValue';
import { openQiConnection } from '@/lib/robot/naoqi/qi/qiConnection';
import { createMessageReader, MESSAGE_TYPES, type QiMessage } from '@/lib/robot/naoqi/qi/qiMessage';
import { DELIVERY_PROBE_METHOD } from '@/lib/robot/naoqi/qi/qiMethods';
import { openQiSocket, QI_PORT } from '@/lib/robot/naoqi/qi/qiSocket';
import type { TlsListeners, TlsSocket } from '@/lib/robot/naoqi/qi/tlsSocket';

import type { Link } from './link';
import { decodeNaoqiCall } from './naoqiRequests';
import { type Command, openWireConnection, type WireObserver } from './wire';
import { createNaoqiRuntime, type NaoqiRuntime } from '../../dev/simulator/naoqi/naoqiRuntime';
import { startQiSession } from '../../dev/simulator/qi/qiSession';
import { PEPPER_IP } from '../naoqi/inMemoryPepper';

const PASSWORD = 'password';
const DIRECTORY_SERVICE_ID = 1;
const FIRST_METHOD_ACTION_ID = 100;

/** The simulator numbers the services of a connection in the order of their lookups. */
function createCallDecoder({ directory }: NaoqiRuntime) {
  const signaturesByServiceId = [[], []];
  return ({ address: [serviceId, , actionId], payload }: QiMessage) => {
    if (serviceId === DIRECTORY_SERVICE_ID) {
      signaturesByServiceId.push(directory.getMethodSignatures(decodeValue('s', payload)));
    }
    const signature = signaturesByServiceId[serviceId][actionId - FIRST_METHOD_ACTION_ID];
    if (!signature) return undefined;
    return decodeNaoqiCall(
      signature.methodName,
      decodeValue(signature.parameterSignature, payload),
    );
  };
}

function openTlsSocket(
  runtime: NaoqiRuntime,
  link: Link,
  observer: WireObserver,
  listeners: TlsListeners,
): TlsSocket {
  const connection = openWireConnection(link, observer, listeners.onClose, { isByteStream: true });
  // Both ends write one whole message at a time.
  const readMessages = createMessageReader();
  const decodeCall = createCallDecoder(runtime);
  const commandsByCallId = new Map<number, Command | undefined>();
  const handleData = startQiSession(runtime, PASSWORD, {
    write(bytes) {
      const [{ id, type }] = readMessages(bytes);
      const isRefusal = type === MESSAGE_TYPES.error;
      connection.sendToPhone(() => listeners.onData(bytes), commandsByCallId.get(id), isRefusal);
    },
    end: () => connection.sendToPhone(listeners.onClose),
  });
  connection.sendToPhone(() => listeners.onOpen({ exponent: '0x10001', modulus: 'C0FFEE' }));

  return {
    writeBytes(bytes) {
      const [call] = readMessages(bytes);
      const command = connection.sendToRobot(() => handleData(bytes), decodeCall(call));
      // The reply to a probe acknowledges the call before it.
      const isProbe = call.address[2] === DELIVERY_PROBE_METHOD.actionId;
      commandsByCallId.set(call.id, isProbe ? commandsByCallId.get(call.id - 1) : command);
    },
    closeSocket: () => connection.sendClose(() => undefined),
  };
}

/** Returns a function that connects the app's NAOqi client to the simulator over qi. */
export function createQiConnector({ robot, faults, link }) {
  const runtime = createNaoqiRuntime(robot, faults, {});
  return (observer: WireObserver, signal: AbortSignal) =>
    connectNaoqiRobot(signal, async () => {
      const connectTls = (_ip, _port, listeners) =>
        openTlsSocket(runtime, link, observer, listeners);
      const socket = await openQiSocket({ ip: PEPPER_IP, port: QI_PORT, connectTls }, signal);
      return openQiConnection(socket, PASSWORD, signal);
    });
}
