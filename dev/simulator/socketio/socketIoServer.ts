import { createServer } from 'node:http';

import { Server, type Socket } from 'socket.io';

import { DEFAULT_REFUSAL_TEXT, type CommandFaults } from '../commandFaults';
import type { ProtocolServer } from '../protocolServer';
import { COMMAND_NAMES, type CommandName } from '../robot/commandLog';
import type { SimulatedRobot } from '../robot/simulatedRobot';
import { startListening } from '../tcpServer';
import { createCommandHandlers, executeCommand, type CommandResult } from './commandHandlers';
import { createTimerGroup } from '../timerGroup';

const MALFORMED_ACKNOWLEDGEMENT = ['malformed'];

export interface SocketIoServerOptions {
  /**
   * Emits `state` only for `getState` and without its optional fields, acknowledges with no
   * argument, and acknowledges before it emits.
   */
  isMinimal?: boolean;
}

type Acknowledge = (reply?: unknown) => void;

export function serveSocket(
  socket: Socket,
  robot: SimulatedRobot,
  faults: CommandFaults,
  isMinimal: boolean,
): void {
  const handlers = createCommandHandlers(robot, isMinimal);
  const delayTimers = createTimerGroup();

  function sendResult({ refusalText, replyEvent }: CommandResult, acknowledge?: Acknowledge): void {
    if (refusalText !== undefined) return acknowledge?.({ error: refusalText });
    if (isMinimal) acknowledge?.();
    if (replyEvent) socket.emit(replyEvent.name, replyEvent.payload);
    if (!isMinimal) acknowledge?.({});
  }

  function receiveCommand(name: CommandName, args: unknown[]): void {
    const acknowledge = args.find((arg): arg is Acknowledge => typeof arg === 'function');
    const payload = args.find((arg) => arg !== acknowledge);
    const runCommand = (): void => sendResult(executeCommand(handlers[name], payload), acknowledge);
    robot.commandLog.recordCommand(name, payload);

    const fault = faults.getFault(name);
    switch (fault?.type) {
      case undefined:
        return runCommand();
      case 'delay':
        return delayTimers.runAfter(fault.delayMs, runCommand);
      case 'refuse':
        return sendResult({ refusalText: fault.refusalText ?? DEFAULT_REFUSAL_TEXT }, acknowledge);
      case 'malformed':
        return acknowledge?.(MALFORMED_ACKNOWLEDGEMENT);
      case 'drop':
        return;
    }
  }

  for (const name of COMMAND_NAMES) {
    socket.on(name, (...args: unknown[]) => receiveCommand(name, args));
  }
  socket.on('disconnect', () => {
    delayTimers.clearTimers();
    handlers.disconnect();
  });
  if (!isMinimal) {
    socket.emit('state', robot.getState());
    const unsubscribeFromState = robot.subscribeToState((state) => socket.emit('state', state));
    socket.on('disconnect', unsubscribeFromState);
  }
}

export async function startSocketIoServer(
  robot: SimulatedRobot,
  faults: CommandFaults,
  { isMinimal = false }: SocketIoServerOptions = {},
): Promise<ProtocolServer> {
  const httpServer = createServer();
  const server = new Server(httpServer, { serveClient: false });
  server.on('connection', (socket) => serveSocket(socket, robot, faults, isMinimal));
  return { port: await startListening(httpServer), close: () => server.close() };
}
