import { EventEmitter } from 'node:events';

import { createSocketIoClient } from '@/lib/robot/socketio/socketIoClient';

import type { Link } from './link';
import { openWireConnection, type Request, type WireObserver } from './wire';
import { serveSocket } from '../../dev/simulator/socketio/socketIoServer';

const REQUEST_DECODERS: Record<string, (payload) => Request> = {
  drive: (velocity) => ({ type: 'drive', velocity }),
  stop: () => ({ type: 'stop', actuators: ['wheels', 'joints'] }),
  setJoints: ({ angles }) => ({ type: 'move', angles }),
  say: ({ text }) => (text ? { type: 'speech', text } : { type: 'stop', actuators: ['speech'] }),
  rest: () => ({ type: 'power', change: 'sleep' }),
  wake: () => ({ type: 'power', change: 'wake' }),
  setAutonomousLife: ({ on }) => ({
    type: 'power',
    change: on ? 'enableAutonomousLife' : 'disableAutonomousLife',
  }),
  setVolume: ({ value }) => ({ type: 'volume', volume: value }),
  getImage: () => ({ type: 'image' }),
  ping: () => ({ type: 'ping' }),
};

/** Returns both ends of a socket, with the members that the client and the simulator use. */
function openSocketPair(link: Link, observer: WireObserver) {
  const [phoneSocket, manager, robotSocket] = [1, 2, 3].map(() =>
    new EventEmitter().setMaxListeners(0),
  );
  const emitOnPhone = phoneSocket.emit.bind(phoneSocket);
  const emitOnRobot = robotSocket.emit.bind(robotSocket);
  const connection = openWireConnection(link, observer, () => {
    emitOnRobot('disconnect');
    emitOnPhone('disconnect');
  });

  function sendPacket(deliver: () => void, command?, isRefused?: boolean) {
    const deliverPacket = () => {
      manager.emit('packet');
      deliver();
    };
    connection.sendToPhone(deliverPacket, command, isRefused);
  }

  function sendCommand(event: string, ...args) {
    const onAcknowledgement = args.pop();
    const acknowledge = (...reply) =>
      sendPacket(() => onAcknowledgement(...reply), command, reply[0]?.error !== undefined);
    const command = connection.sendToRobot(
      () => emitOnRobot(event, ...args, acknowledge),
      REQUEST_DECODERS[event]?.(args[0]),
    );
  }

  const engine = { close: () => connection.sendClose(() => emitOnRobot('disconnect')) };
  return {
    phoneSocket: Object.assign(phoneSocket, {
      connected: true,
      io: Object.assign(manager, { engine }),
      emit: sendCommand,
    }),
    robotSocket: Object.assign(robotSocket, {
      emit: (event: string, payload) => sendPacket(() => emitOnPhone(event, payload)),
    }),
  };
}

/** Returns a function that connects the app's Socket.IO client to the simulator's handlers. */
export function createSocketIoConnector({ robot, faults, link }, isMinimal: boolean) {
  return async (observer: WireObserver, signal: AbortSignal) => {
    const { phoneSocket, robotSocket } = openSocketPair(link, observer);
    const client = createSocketIoClient(phoneSocket);
    serveSocket(robotSocket, robot, faults, isMinimal);
    signal.addEventListener('abort', client.closeConnection);
    const initialState = await client.getState().catch((error) => {
      client.closeConnection();
      throw error;
    });
    signal.removeEventListener('abort', client.closeConnection);
    return { client, initialState };
  };
}
