import type { ProtocolType } from '@/lib/robot/robotClient';

import { createCommandFaults, type CommandFaults } from './commandFaults';
import type { GatewayOptions } from './gateway/gatewayOptions';
import { startGatewayServer } from './gateway/gatewayServer';
import { startLinkProxy, type LinkFaults } from './linkProxy';
import type { Command, CommandName, CommandRecord } from './robot/commandLog';
import {
  createSimulatedRobot,
  type RobotOptions,
  type SimulatedRobot,
} from './robot/simulatedRobot';
import { startSocketIoServer, type SocketIoServerOptions } from './socketio/socketIoServer';

export interface SimulatorOptions extends RobotOptions, SocketIoServerOptions, GatewayOptions {
  /** Defaults to 'socketio'. */
  protocolType?: ProtocolType;
  /** Defaults to an ephemeral port. */
  port?: number;
  /** Defaults to loopback. */
  host?: string;
}

export interface Simulator {
  port: number;
  robot: SimulatedRobot;
  faults: CommandFaults & LinkFaults;
  /** Returns the received `name` commands, or without `name` all but `ping` and `getState`. */
  getCommands: (name?: CommandName) => Command[];
  getLastCommand: (name?: CommandName) => Command | undefined;
  /** Like `getCommands`, with arrival times. */
  getCommandRecords: (name?: CommandName) => CommandRecord[];
  /** Counts open TCP connections. */
  getConnectionCount: () => number;
  close: () => Promise<void>;
}

export async function startSimulator(options: SimulatorOptions = {}): Promise<Simulator> {
  const { protocolType = 'socketio', port, host } = options;
  const robot = createSimulatedRobot(options);
  const commandFaults = createCommandFaults();
  const startServer = protocolType === 'naoqi' ? startGatewayServer : startSocketIoServer;
  const server = await startServer(robot, commandFaults, options);
  const proxy = await startLinkProxy({ targetPort: server.port, port, host }).catch(
    async (error: unknown) => {
      await server.close();
      throw error;
    },
  );

  function getCommands(name?: CommandName): Command[] {
    return robot.commandLog.getRecords(name).map(({ command }) => command);
  }

  return {
    port: proxy.port,
    robot,
    faults: { ...commandFaults, ...proxy.faults },
    getCommands,
    getLastCommand: (name) => getCommands(name).at(-1),
    getCommandRecords: robot.commandLog.getRecords,
    getConnectionCount: proxy.getConnectionCount,
    async close() {
      await proxy.close();
      await server.close();
      robot.cancelTasks();
    },
  };
}
