import type { RobotPorts } from '@/lib/robot/connectRobot';
import type { Credential } from '@/lib/robot/naoqi/qi/credentialStorage';
import type { ProtocolType } from '@/lib/robot/robotClient';

import { createCommandFaults, type CommandFaults } from './commandFaults';
import { startGatewayServer } from './gateway/gatewayServer';
import { startLinkProxy, type LinkFaults } from './linkProxy';
import type { NaoqiOptions } from './naoqi/naoqiOptions';
import { startQiServer } from './qi/qiServer';
import { getSimulatorCredential } from './qi/simulatorCredential';
import { startTlsBridge } from './qi/tlsBridge';
import type { Command, CommandName, CommandRecord } from './robot/commandLog';
import {
  createSimulatedRobot,
  type RobotOptions,
  type SimulatedRobot,
} from './robot/simulatedRobot';
import { startSocketIoServer, type SocketIoServerOptions } from './socketio/socketIoServer';
import { startUnusedPort, type UnusedPortBehavior } from './unusedPort';

const SERVER_STARTERS = {
  socketIoPort: startSocketIoServer,
  gatewayPort: startGatewayServer,
  qiPort: startQiServer,
};

export interface SimulatorOptions extends RobotOptions, SocketIoServerOptions, NaoqiOptions {
  /** Defaults to 'socketio'. 'naoqi' is the JSON gateway, or qi if `naoqiVersion` is '2.9'. */
  protocolType?: ProtocolType;
  /** Defaults to an ephemeral port. */
  port?: number;
  /** Defaults to loopback. */
  host?: string;
  /** The port on which a browser reaches a qi server. Defaults to an ephemeral port. */
  tlsBridgePort?: number;
  /** Defaults to 'refuse'. */
  unusedPortBehavior?: UnusedPortBehavior;
}

export interface Simulator {
  port: number;
  /** Takes the place of `port` in a browser. */
  browserPort: number;
  /** Returns `protocolPort` for the robot's protocol, and an unused port for the others. */
  getRobotPorts: (protocolPort: number) => RobotPorts;
  /** Undefined if the robot needs no password. */
  credential: Credential | undefined;
  robot: SimulatedRobot;
  faults: CommandFaults & LinkFaults;
  /** Returns the received `name` commands, or without `name` all but `ping` and `getState`. */
  getCommands: (name?: CommandName) => Command[];
  getLastCommand: (name?: CommandName) => Command | undefined;
  /** Like `getCommands`, with arrival times. */
  getCommandRecords: (name?: CommandName) => CommandRecord[];
  /** Lists a Pepper's camera subscriptions. */
  getCameraHandles: () => string[];
  /** Counts open TCP connections. */
  getConnectionCount: () => number;
  close: () => Promise<void>;
}

function getPortName({ protocolType, naoqiVersion }: SimulatorOptions): keyof RobotPorts {
  if (protocolType !== 'naoqi') return 'socketIoPort';
  return naoqiVersion === '2.9' ? 'qiPort' : 'gatewayPort';
}

export async function startSimulator(options: SimulatorOptions = {}): Promise<Simulator> {
  const { port, host, tlsBridgePort, unusedPortBehavior = 'refuse' } = options;
  const portName = getPortName(options);
  const usesTls = portName === 'qiPort';
  const robot = createSimulatedRobot(options);
  const commandFaults = createCommandFaults();
  const server = await SERVER_STARTERS[portName](robot, commandFaults, options);
  const proxy = await startLinkProxy({ targetPort: server.port, port, host }).catch(
    async (error: unknown) => {
      await server.close();
      throw error;
    },
  );
  const tlsBridge = usesTls ? await startTlsBridge(proxy.port, tlsBridgePort, host) : undefined;
  const unusedPortServer = await startUnusedPort(unusedPortBehavior);

  function getRobotPorts(protocolPort: number): RobotPorts {
    const unusedPort = unusedPortServer.port;
    const ports = { socketIoPort: unusedPort, gatewayPort: unusedPort, qiPort: unusedPort };
    return { ...ports, [portName]: protocolPort };
  }

  function getCommands(name?: CommandName): Command[] {
    return robot.commandLog.getRecords(name).map(({ command }) => command);
  }

  return {
    port: proxy.port,
    browserPort: (tlsBridge ?? proxy).port,
    getRobotPorts,
    credential: usesTls ? await getSimulatorCredential() : undefined,
    robot,
    faults: { ...commandFaults, ...proxy.faults },
    getCommands,
    getLastCommand: (name) => getCommands(name).at(-1),
    getCommandRecords: robot.commandLog.getRecords,
    getCameraHandles: () => server.getCameraHandles?.() ?? [],
    getConnectionCount: proxy.getConnectionCount,
    async close() {
      await Promise.all([proxy.close(), tlsBridge?.close(), unusedPortServer.close()]);
      await server.close();
      robot.cancelTasks();
    },
  };
}
