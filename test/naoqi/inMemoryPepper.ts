import { connectGatewayRobot } from '@/lib/robot/naoqi/connectNaoqiRobot';
import type { RobotClient, RobotState, Velocity } from '@/lib/robot/robotClient';
import type { RobotError } from '@/lib/robot/robotError';

import { installInMemoryNetwork } from './inMemoryNetwork';
import { createCommandFaults } from '../../dev/simulator/commandFaults';
import { createGateway } from '../../dev/simulator/gateway/gateway';
import type { NaoqiOptions } from '../../dev/simulator/naoqi/naoqiOptions';
import { createSimulatedRobot, type RobotOptions } from '../../dev/simulator/robot/simulatedRobot';
import { REALISTIC_TIMINGS } from '../../dev/simulator/robot/timings';

export const PEPPER_IP = '127.0.0.1';
const DRIVE_INTERVAL_MS = 100;
const SETTLE_TIMEOUT_MS = 300_000;

type PepperOptions = RobotOptions & NaoqiOptions & { oneWayDelayMs?: number };

/** Switches to fake timers, and creates a simulated Pepper with a real one's timings. */
export function createPepper({ oneWayDelayMs = 20, ...options }: PepperOptions = {}) {
  jest.useFakeTimers();
  const robot = createSimulatedRobot({ ...REALISTIC_TIMINGS, ...options });
  const faults = createCommandFaults();
  const gateway = createGateway(robot, faults, options);
  const network = installInMemoryNetwork(gateway, oneWayDelayMs);

  /** Returns the calls of `method` that have reached the robot. */
  function getCalls(method: string) {
    return gateway.getCallRecords().filter(({ name }) => name.endsWith(`.${method}`));
  }

  return { robot, faults, gateway, network, getCalls };
}

/** Connects the app's client to the Pepper that was created last. */
export function openConnection(signal = new AbortController().signal) {
  return advanceUntilSettled(connectGatewayRobot(PEPPER_IP, 80, signal));
}

/** Connects, reads the state as a session's first heartbeat does, and records later events. */
export async function connectClient(signal?: AbortSignal) {
  const { client, initialState } = await openConnection(signal);
  await advanceUntilSettled(client.getState());
  const errors: RobotError[] = [];
  const states: RobotState[] = [];
  client.subscribeToErrors((error) => errors.push(error));
  client.subscribeToState((state) => states.push(state));
  return { client, initialState, errors, states };
}

export async function connectToPepper(options?: PepperOptions) {
  const pepper = createPepper(options);
  return { ...pepper, ...(await connectClient()) };
}

export function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Advances the fake timers no further than `promise` needs, and throws if it stays pending. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  const deadlineMs = Date.now() + SETTLE_TIMEOUT_MS;
  await advanceTime(0);
  while (!isSettled) {
    if (jest.getTimerCount() === 0 || Date.now() > deadlineMs) {
      throw new Error(`Promise still pending after timeoutMs=${SETTLE_TIMEOUT_MS}`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

/** Sends `velocity` at 10 Hz without waiting for acknowledgements, as the drive loop does. */
export async function holdVelocity(client: RobotClient, velocity: Velocity, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += DRIVE_INTERVAL_MS) {
    void Promise.allSettled([client.sendDriveCommand(velocity)]);
    await advanceTime(DRIVE_INTERVAL_MS);
  }
}
