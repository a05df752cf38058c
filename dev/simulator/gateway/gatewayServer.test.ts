import { once } from 'node:events';

import { WebSocket } from 'ws';

import { createSimulatorConnector } from '../simulatorConnector';
import { type Simulator, startSimulator } from '../startSimulator';
import { LOOPBACK_HOST } from '../tcpServer';

let simulator: Simulator;

afterEach(() => simulator.close());

test('answers with HTTP 401 when it requires a login', async () => {
  simulator = await startSimulator({ protocolType: 'naoqi', requiresLogin: true });
  const connectRobot = await createSimulatorConnector(simulator);

  const connection = connectRobot(LOOPBACK_HOST, new AbortController().signal);

  await expect(connection).rejects.toMatchObject({ code: 'unauthorized' });
});

test('answers with HTTP 403 when Origin differs from Host', async () => {
  simulator = await startSimulator({ protocolType: 'naoqi' });
  const origin = `http://${LOOPBACK_HOST}:80`;

  const socket = new WebSocket(`ws://${LOOPBACK_HOST}:${simulator.port}`, { origin });

  await expect(once(socket, 'open')).rejects.toThrow('403');
});
