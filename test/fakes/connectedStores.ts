import { createAppStores, loadAppStores } from '@/store/appStores';

import { createFakeRobot } from './fakeRobot';
import { createFakeServices } from './fakeServices';

/** Returns the real stores on a focused Remote, connected to a fake robot. Needs fake timers. */
export async function createConnectedStores() {
  const robot = createFakeRobot();
  const services = createFakeServices(async () => ({
    client: robot.client,
    initialState: robot.state,
  }));
  const stores = createAppStores(services);
  await loadAppStores(stores, services);
  await stores.session.getState().connect('10.0.0.1');
  stores.lifecycle.getState().setRemoteFocused(true);

  return {
    ...stores,
    robot,
    services,
    /** Returns the first argument of each call to the client method `name`. */
    getPayloads: (name: string) =>
      robot.calls.filter((call) => call.name === name).map((call) => call.args[0]),
    /** Returns the names of all calls but the heartbeat's. */
    getCallNames: () =>
      robot.calls
        .map((call) => call.name)
        .filter((name) => name !== 'sendPing' && name !== 'getState'),
    holdBothPads() {
      stores.drive.getState().pressPad('left');
      stores.drive.getState().pressPad('right');
    },
  };
}
