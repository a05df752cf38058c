import { connectToScriptedRobot } from '../../../../test/socketio/scriptedRobot';
import { COMMAND_TIMEOUT_MS } from '../robotClient';

const IMAGE = { jpeg: '/9j/2Q==', width: 640, height: 480, takenAt: '2026-05-01T09:00:00.000Z' };
const EARLIER_IMAGE = { ...IMAGE, takenAt: '2026-05-01T08:59:00.000Z' };

/** Connects, and lets one `getImage` time out after the robot has run `handleRequest` for it. */
async function timeOutFirstRequest(handleRequest) {
  const { client, robotSocket } = await connectToScriptedRobot();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'Date'] });
  robotSocket.once('getImage', async (acknowledge) => {
    handleRequest(acknowledge);
    await client.sendPing();
    jest.advanceTimersByTime(COMMAND_TIMEOUT_MS);
  });
  await expect(client.getImage()).rejects.toMatchObject({ code: 'timeout' });
  return { client, robotSocket };
}

function answerRequests(robotSocket, image = IMAGE) {
  robotSocket.on('getImage', (acknowledge) => {
    acknowledge();
    robotSocket.emit('image', image);
  });
}

test('reads a jpeg sent as a binary attachment', async () => {
  const { client, robotSocket } = await connectToScriptedRobot();
  answerRequests(robotSocket, { ...IMAGE, jpeg: Buffer.from(IMAGE.jpeg, 'base64') });

  expect((await client.getImage()).uri).toBe(`data:image/jpeg;base64,${IMAGE.jpeg}`);
});

test('skips the late image of an acknowledged request that timed out', async () => {
  const { client, robotSocket } = await timeOutFirstRequest((acknowledge) => acknowledge());
  answerRequests(robotSocket);

  const retry = client.getImage();
  robotSocket.emit('image', EARLIER_IMAGE);

  expect((await retry).takenAt).toBe(IMAGE.takenAt);
});

test('skips the late image of a request whose acknowledgement is late too', async () => {
  let acknowledgeFirstRequest;
  const { client, robotSocket } = await timeOutFirstRequest((acknowledge) => {
    acknowledgeFirstRequest = acknowledge;
  });
  robotSocket.once('getImage', () => {
    acknowledgeFirstRequest();
    robotSocket.emit('image', EARLIER_IMAGE);
  });
  answerRequests(robotSocket);

  expect((await client.getImage()).takenAt).toBe(IMAGE.takenAt);
});

test('retries at once after a request that the robot ignored', async () => {
  const { client, robotSocket } = await timeOutFirstRequest(jest.fn());
  answerRequests(robotSocket);

  expect((await client.getImage()).takenAt).toBe(IMAGE.takenAt);
});

test('retries 10 s after an acknowledgement whose image never came', async () => {
  const { client, robotSocket } = await timeOutFirstRequest((acknowledge) => acknowledge());
  answerRequests(robotSocket);

  const retry = client.getImage();
  await jest.advanceTimersByTimeAsync(10_000 - COMMAND_TIMEOUT_MS);

  expect((await retry).takenAt).toBe(IMAGE.takenAt);
});

test('rejects a request that waits for a late image when the connection closes', async () => {
  const { client } = await timeOutFirstRequest((acknowledge) => acknowledge());
  const retry = client.getImage();
  await client.sendPing();

  client.closeConnection();

  await expect(retry).rejects.toMatchObject({ code: 'disconnected' });
});

test('ignores an image that the robot emitted unasked', async () => {
  const { client, robotSocket } = await connectToScriptedRobot();
  answerRequests(robotSocket);
  robotSocket.emit('image', EARLIER_IMAGE);
  await client.sendPing();

  expect((await client.getImage()).takenAt).toBe(IMAGE.takenAt);
});
