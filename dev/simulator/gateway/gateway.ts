import { randomBytes } from 'node:crypto';

import type { GatewayEndpoint } from '@/lib/robot/naoqi/gateway/gatewayFrames';

import type { CommandFaults } from '../commandFaults';
import type { GatewayOptions } from './gatewayOptions';
import {
  startGatewaySession,
  type CallRecord,
  type GatewaySession,
  type SessionSocket,
} from './gatewaySession';
import { createServiceDirectory } from './serviceDirectory';
import type { SimulatedRobot } from '../robot/simulatedRobot';
import { createTimerGroup } from '../timerGroup';

const HANDSHAKE_PATH_PATTERN = /^\/libs\/qimessaging\/(1\.0|2)\/socket\.io\/1\/(\?|$)/;
const MAX_CALL_RECORD_COUNT = 1000;

/** A Pepper's JSON gateway without its network, so that tests can also run it on fake timers. */
export interface Gateway {
  handleHandshake: (path: string) => { status: number; body: string };
  /** Returns undefined if no handshake issued the session id in `path`. */
  openSession: (path: string, socket: SessionSocket) => GatewaySession | undefined;
  /** Returns the latest NAOqi calls, oldest first. */
  getCallRecords: () => CallRecord[];
  getCameraHandles: () => string[];
  clearTimers: () => void;
}

export function createGateway(
  robot: SimulatedRobot,
  faults: CommandFaults,
  options: GatewayOptions = {},
): Gateway {
  const timers = createTimerGroup();
  const directory = createServiceDirectory(robot, timers, options);
  const context = { directory, faults, timers, commandLog: robot.commandLog, recordCall };
  const endpointsBySocketPath = new Map<string, GatewayEndpoint>();
  const callRecords: CallRecord[] = [];

  function recordCall(record: CallRecord): void {
    callRecords.push(record);
    if (callRecords.length > MAX_CALL_RECORD_COUNT) callRecords.shift();
  }

  return {
    handleHandshake(path) {
      const endpoint = HANDSHAKE_PATH_PATTERN.exec(path)?.[1] as GatewayEndpoint | undefined;
      if (!endpoint) return { status: 404, body: 'Not Found' };
      if (options.requiresLogin) return { status: 401, body: 'Authorization Required' };

      const sessionId = randomBytes(16).toString('hex');
      const socketPath = `/libs/qimessaging/${endpoint}/socket.io/1/websocket/${sessionId}`;
      endpointsBySocketPath.set(socketPath, endpoint);
      return { status: 200, body: `${sessionId}:17:25:websocket,xhr-polling` };
    },
    openSession(path, socket) {
      const endpoint = endpointsBySocketPath.get(path);
      endpointsBySocketPath.delete(path);
      return endpoint && startGatewaySession(context, endpoint, socket);
    },
    getCallRecords: () => [...callRecords],
    getCameraHandles: directory.getCameraHandles,
    clearTimers: timers.clearTimers,
  };
}
