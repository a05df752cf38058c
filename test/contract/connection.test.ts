import { COMMAND_CASES } from './commandCases';
import { connectToSimulator, ROBOT_CASES } from './connectToSimulator';
import { waitUntil } from '../browser/support/waitUntil';

function waitForDisconnection(simulator) {
  return waitUntil(() => expect(simulator.getConnectionCount()).toBe(0));
}

describe.each(ROBOT_CASES)('%s', (_name, options) => {
  test('names its protocol', async () => {
    const { client } = await connectToSimulator(options);

    expect(client.protocolType).toBe(options.protocolType);
  });

  test('stays connected when the signal aborts after the connection', async () => {
    const { client, controller } = await connectToSimulator(options);

    controller.abort();

    await expect(client.sendPing()).resolves.toBeUndefined();
  });

  test('reports a ping reply as an inbound message', async () => {
    const { client } = await connectToSimulator(options);
    await client.sendPing();
    const onInboundMessage = jest.fn();
    client.subscribeToInboundMessages(onInboundMessage);

    await client.sendPing();

    expect(onInboundMessage).toHaveBeenCalledTimes(1);
  });

  test('reports a close by the robot once', async () => {
    const { faults, onClose } = await connectToSimulator(options);

    faults.closeConnections();

    await waitUntil(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  test('rejects a pending command when the robot closes', async () => {
    const { client, faults } = await connectToSimulator(options);
    const ping = client.sendPing();

    faults.closeConnections();

    await expect(ping).rejects.toMatchObject({ code: 'disconnected' });
  });

  test('closes its socket without a close event, also when called twice', async () => {
    const { client, simulator, onClose } = await connectToSimulator(options);

    client.closeConnection();
    client.closeConnection();

    await waitForDisconnection(simulator);
    expect(onClose).not.toHaveBeenCalled();
  });

  test('rejects a pending command on closeConnection', async () => {
    const { client } = await connectToSimulator(options);
    const ping = client.sendPing();

    client.closeConnection();

    await expect(ping).rejects.toMatchObject({ code: 'disconnected' });
  });

  test('delivers the stop commands issued directly before closeConnection', async () => {
    const robotOptions = { ...options, speechMsPerCharacter: Infinity };
    const { client, robot, simulator } = await connectToSimulator(robotOptions);
    await client.startSpeech({ text: 'Welcome!', animated: false });
    await client.setJoints({ HeadYaw: 90 }, 60);

    void Promise.allSettled([client.stopSpeech(), client.stopMotion()]);
    client.closeConnection();

    await waitForDisconnection(simulator);
    expect(robot.speech.getUtterance()).toBeUndefined();
    expect(robot.joints.isMoving()).toBe(false);
  });

  test('rejects every command and sends nothing after closeConnection', async () => {
    const { client, simulator } = await connectToSimulator(options);

    client.closeConnection();

    for (const [, sendCommand] of COMMAND_CASES) {
      await expect(sendCommand(client)).rejects.toMatchObject({ code: 'disconnected' });
    }
    await waitForDisconnection(simulator);
    expect(simulator.getCommands()).toEqual([]);
  });
});
