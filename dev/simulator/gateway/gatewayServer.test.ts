import { createRobotConnector } from '@/lib/robot/connectRobot';

import type { GatewayOptions } from './gatewayOptions';
import { startGatewayServer } from './gatewayServer';
import { createCommandFaults } from '../commandFaults';
import type { ProtocolServer } from '../protocolServer';
import { createSimulatedRobot } from '../robot/simulatedRobot';
import { LOOPBACK_HOST } from '../tcpServer';

let server: ProtocolServer;

afterEach(() => server.close());

/** The gateway's port also stands in for the Socket.IO port, where it refuses the attempt. */
async function connectToServer(options?: GatewayOptions) {
  server = await startGatewayServer(createSimulatedRobot(), createCommandFaults(), options);
  const connectRobot = createRobotConnector({
    socketIoPort: server.port,
    gatewayPort: server.port,
  });
  return connectRobot(LOOPBACK_HOST, new AbortController().signal);
}

test('serves both endpoints over real sockets', async () => {
  const { client } = await connectToServer();

  expect(await client.getImage()).toMatchObject({ width: 640, height: 480 });
  client.closeConnection();
});

test('answers with HTTP 401 when it requires a login', async () => {
  await expect(connectToServer({ requiresLogin: true })).rejects.toMatchObject({
    code: 'unauthorized',
  });
});
