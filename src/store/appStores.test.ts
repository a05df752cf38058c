import { createAppStores, loadAppStores } from './appStores';
import { createFakeServices } from '../../test/fakes/fakeServices';

const UPDATED_AT = '2026-05-01T09:00:00.000Z';

/** As version 1.0.0 stores them. Released data must keep loading, so never edit these values. */
const VERSION_1_VALUES = {
  'tiltpad.preferences': { language: 'ja', speedMode: 'slow' },
  'tiltpad.recentConnections': [{ id: '10.0.0.1', ip: '10.0.0.1', lastUsedAt: UPDATED_AT }],
  'tiltpad.speech.1': null,
  'tiltpad.speech.3': { slot: 3, name: 'Hi', text: 'Hi!', animated: true, updatedAt: UPDATED_AT },
  'tiltpad.action.10': {
    slot: 10,
    name: 'Wave',
    speechText: 'Hello',
    delaySec: 1.5,
    moveWhileSpeaking: true,
    poses: [
      {
        id: 'pose-1',
        order: 1,
        durationSec: 0.6,
        angles: {
          HeadYaw: 1,
          HeadPitch: 2,
          LShoulderPitch: 3,
          LShoulderRoll: 4,
          LElbowYaw: 5,
          LElbowRoll: -6,
          LWristYaw: 7,
          LHand: 8,
          RShoulderPitch: 9,
          RShoulderRoll: -10,
          RElbowYaw: 11,
          RElbowRoll: 12,
          RWristYaw: 13,
          RHand: 14,
          HipRoll: 15,
          HipPitch: -16,
        },
      },
    ],
    updatedAt: UPDATED_AT,
  },
};

test('loads everything that storage format 1 holds', async () => {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(VERSION_1_VALUES)) {
    services.storage.values.set(key, JSON.stringify({ version: 1, value }));
  }
  const stores = createAppStores(services);

  await loadAppStores(stores, services);

  const { speechButtons, actionButtons, unreadableSlots } = stores.slots.getState();
  const { recentConnections } = stores.connectForm.getState();
  expect(unreadableSlots).toEqual({ speech: [], action: [] });
  expect(speechButtons).toMatchObject({ 3: VERSION_1_VALUES['tiltpad.speech.3'] });
  expect(actionButtons).toMatchObject({ 10: VERSION_1_VALUES['tiltpad.action.10'] });
  expect(recentConnections).toEqual(VERSION_1_VALUES['tiltpad.recentConnections']);
  expect(stores.preferences.getState()).toMatchObject(VERSION_1_VALUES['tiltpad.preferences']);
});
