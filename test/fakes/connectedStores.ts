import { createI18n } from '@/i18n';
import { RobotError } from '@/lib/robot/robotError';
import { createAppStores, loadAppStores } from '@/store/appStores';

import { createFakeRobot, type FakeRobot } from './fakeRobot';
import { createFakeServices, type FakeServices } from './fakeServices';

export const ROBOT_IP = '10.0.0.1';

const QUERY_NAMES = ['sendPing', 'getState', 'getJoints'];

/** Connects the real stores, focuses Remote and holds the phone level. */
export async function openRemote(services: FakeServices) {
  const i18n = createI18n();
  const stores = createAppStores(services, i18n);
  await loadAppStores(stores, services);
  await stores.session.getState().connect(ROBOT_IP);
  stores.lifecycle.setRemoteFocused(true);
  services.tiltSensor.setTilt({});

  return {
    ...stores,
    services,
    getMessageText() {
      const text = stores.messages.getState().message?.text;
      return text && i18n.t(text.key, text.values);
    },
    holdBothPads() {
      stores.motion.pressPad('left');
      stores.motion.pressPad('right');
    },
    releaseBothPads() {
      stores.motion.releasePad('left');
      stores.motion.releasePad('right');
    },
  };
}

/**
 * Returns the real stores on a focused Remote, connected to a fake robot. Each later connection gets
 * a new fake robot in `robots`. Needs fake timers.
 */
export async function createConnectedStores(robotOptions = {}) {
  const robots: FakeRobot[] = [];
  const network = { isRobotReachable: true };
  const services = createFakeServices(
    jest.fn(async () => {
      if (!network.isRobotReachable) throw new RobotError('unreachable', 'isRobotReachable=false');
      const newRobot = createFakeRobot(robotOptions);
      robots.push(newRobot);
      return { client: newRobot.client, initialState: newRobot.state };
    }),
  );
  const app = await openRemote(services);
  const getCalls = () => robots.flatMap((robot) => robot.calls);

  return {
    ...app,
    robot: robots[0],
    robots,
    network,
    /** Returns the calls to the client method `name`, on all connections. */
    getCalls: (name: string) => getCalls().filter((call) => call.name === name),
    /** Returns the first argument of each call to the client method `name`. */
    getPayloads: (name: string) =>
      getCalls()
        .filter((call) => call.name === name)
        .map((call) => call.args[0]),
    /** Returns the names of all calls but pings and readings. */
    getCallNames: () =>
      getCalls()
        .map((call) => call.name)
        .filter((name) => !QUERY_NAMES.includes(name)),
  };
}
