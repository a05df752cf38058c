import {
  advanceTime,
  connectClient,
  connectToPepper,
  createPepper,
  openConnection,
  PEPPER_IP,
} from '../../../../test/naoqi/inMemoryPepper';

test('reads the first state in two round trips after the socket opens', async () => {
  createPepper({ oneWayDelayMs: 50, volume: 35 });
  const startedAtMs = Date.now();

  const { initialState } = await openConnection();

  expect(initialState.volume).toBe(35);
  // The handshake and the WebSocket upgrade take one round trip each.
  expect(Date.now() - startedAtMs).toBe(400);
});

test.each(['juliette', 'Juliette', 'PEPPER'])('accepts the body type %s', async (bodyType) => {
  const { client } = await connectToPepper({ bodyType });

  expect(client.protocolType).toBe('naoqi');
});

test.each([
  [{ bodyType: 'nao' }, 'unsupportedRobot'],
  [{ requiresLogin: true }, 'unauthorized'],
])('rejects a robot with %j as %s and leaves no socket open', async (options, code) => {
  const { network } = createPepper(options);

  await expect(connectClient()).rejects.toMatchObject({ code });

  expect(network.openSockets.size).toBe(0);
});

test('rejects a web server that is not a gateway', async () => {
  const { gateway } = createPepper();
  gateway.handleHandshake = () => ({ status: 200, body: '<html>Router login</html>' });

  await expect(connectClient()).rejects.toMatchObject({ code: 'unsupportedProtocol' });
});

test('leaves port 80 out of the WebSocket URL, from which Android derives its Origin', async () => {
  createPepper();
  const { WebSocket } = globalThis;
  globalThis.WebSocket = jest.fn((url) => new WebSocket(url));

  await connectClient();

  expect(globalThis.WebSocket).toHaveBeenCalledWith(expect.stringContaining(`ws://${PEPPER_IP}/`));
});

test('reads the state although the gateway gives every concurrent lookup the same id', async () => {
  const { network } = createPepper({ volume: 35 });
  network.rewriteFrame = (frame) => [frame.replace(/"pyobject": \d+/, '"pyobject": 0')];
  // The replies to the first lookups arrive at 120 ms.
  setTimeout(() => (network.rewriteFrame = (frame) => [frame]), 130);

  const { initialState } = await connectClient();

  expect(initialState.volume).toBe(35);
});

test.each([10, 50, 90, 130])('leaves no socket open after an abort at %d ms', async (delayMs) => {
  const { network } = createPepper();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), delayMs);

  await expect(connectClient(controller.signal)).rejects.toMatchObject({ name: 'RobotError' });
  await advanceTime(100);

  expect(network.openSockets.size).toBe(0);
});

test('rejects on an abort although the handshake body never settles, as on Android', async () => {
  createPepper();
  globalThis.fetch = async () => ({ status: 200, text: () => new Promise(jest.fn()) });
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 5000);

  await expect(connectClient(controller.signal)).rejects.toMatchObject({ code: 'unreachable' });
});

test("keeps the address in a network error out of the rejection's message", async () => {
  createPepper();
  globalThis.fetch = () => Promise.reject(new Error(`Failed to connect to /${PEPPER_IP}:80`));

  await expect(connectClient()).rejects.toMatchObject({
    code: 'unreachable',
    message: expect.not.stringContaining(PEPPER_IP),
  });
});
