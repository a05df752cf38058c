import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { startLinkProxy } from './linkProxy';
import { LOOPBACK_HOST, startListening, stopListening } from './tcpServer';
import { waitUntil } from '../../test/browser/support/waitUntil';

let server;
let proxy;
let phone;
let robot;

function recordSocket(socket) {
  const peer = { socket, receivedText: '' };
  socket.on('data', (chunk) => {
    peer.receivedText += chunk;
  });
  return peer;
}

beforeEach(async () => {
  server = createServer();
  proxy = await startLinkProxy({ targetPort: await startListening(server) });
  phone = recordSocket(connect(proxy.port, LOOPBACK_HOST));
  robot = recordSocket((await once(server, 'connection'))[0]);
});

afterEach(async () => {
  await proxy.close();
  await stopListening(server);
});

test('passes only the uplink while the downlink is cut', async () => {
  proxy.faults.cutLink('downlink');

  robot.socket.write('state');
  phone.socket.write('drive');

  await waitUntil(() => expect(robot.receivedText).toBe('drive'));
  expect(phone.receivedText).toBe('');
});

test('holds data and a close until the link is restored', async () => {
  proxy.faults.cutLink();
  await once(phone.socket.end('stop'), 'finish');
  // The proxy has read the first connection's data by the time it relays a second connection.
  connect(proxy.port, LOOPBACK_HOST);
  (await once(server, 'connection'))[0].resume();
  expect(robot).toMatchObject({ receivedText: '', socket: { readableEnded: false } });

  proxy.faults.restoreLink();

  await once(robot.socket, 'end');
  expect(robot.receivedText).toBe('stop');
});

test('closes both ends on closeConnections', async () => {
  proxy.faults.closeConnections();

  await Promise.all([once(phone.socket, 'close'), once(robot.socket, 'close')]);
  expect(proxy.getConnectionCount()).toBe(0);
});
