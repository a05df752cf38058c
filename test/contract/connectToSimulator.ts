import type { RobotState } from '@/lib/robot/robotClient';
import type { RobotError } from '@/lib/robot/robotError';

import { createSimulatorConnector } from '../../dev/simulator/simulatorConnector';
import { startSimulator, type SimulatorOptions } from '../../dev/simulator/startSimulator';

/** Every contract test runs against each of these robots. */
export const ROBOT_CASES: [name: string, options: SimulatorOptions][] = [
  ['Socket.IO robot', { protocolType: 'socketio' }],
  ['minimal Socket.IO robot', { protocolType: 'socketio', isMinimal: true }],
  ['Pepper 2.5', { protocolType: 'naoqi' }],
  ['Pepper 2.9', { protocolType: 'naoqi', naoqiVersion: '2.9' }],
];

const teardowns: (() => unknown)[] = [];

afterEach(async () => {
  jest.useRealTimers();
  for (const teardown of teardowns.splice(0).reverse()) await teardown();
});

/** Connects as the app does, records the client's events, and closes both ends after the test. */
export async function connectToSimulator(options: SimulatorOptions = {}) {
  const simulator = await startSimulator(options);
  teardowns.push(simulator.close);
  const connectRobot = await createSimulatorConnector(simulator);
  const controller = new AbortController();
  const { client, initialState } = await connectRobot('127.0.0.1', controller.signal);
  teardowns.push(client.closeConnection);

  const states: RobotState[] = [];
  const errors: RobotError[] = [];
  const onClose = jest.fn();
  client.subscribeToState((state) => states.push(state));
  client.subscribeToErrors((error) => errors.push(error));
  client.subscribeToClose(onClose);
  const { robot, faults } = simulator;
  return { simulator, robot, faults, client, controller, initialState, states, errors, onClose };
}
