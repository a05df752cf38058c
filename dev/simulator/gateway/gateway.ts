import { randomBytes } from 'node:crypto';

import type { GatewayEndpoint } from '@/lib/robot/naoqi/gateway/gatewayFrames';

import type { CommandFaults } from '../commandFaults';
import { startGatewaySession, type GatewaySession, type SessionSocket } from './gatewaySession';
import type { NaoqiOptions } from '../naoqi/naoqiOptions';
import { type CallRecord, createNaoqiRuntime } from '../naoqi/naoqiRuntime';
import type { SimulatedRobot } from '../robot/simulatedRobot';

const HANDSHAKE_PATH_PATTERN = /^\/libs\/qimessaging\/(1\.0|2)\/socket\.io\/1\/(\?|$)/;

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

/** The gateway refuses a WebSocket with HTTP 403 unless the text of these headers matches. */
export function isOriginAllowed(origin: string | undefined, host: string | undefined): boolean {
  return origin === undefined || origin === `http://${host}`;
}

export function createGateway(
  robot: SimulatedRobot,
  faults: CommandFaults,
  options: NaoqiOptions = {},
): Gateway {
  const runtime = createNaoqiRuntime(robot, faults, options);
  const endpointsBySocketPath = new Map<string, GatewayEndpoint>();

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
      return endpoint && startGatewaySession(runtime, endpoint, socket);
    },
    getCallRecords: runtime.getCallRecords,
    getCameraHandles: runtime.directory.getCameraHandles,
    clearTimers: runtime.clearTimers,
  };
}
