import { listButtons } from '@/lib/slots/buttons';

import { createAppStores, loadAppStores } from './appStores';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import releasedValues from '../../test/fixtures/version1/full-storage.json';

test('loads everything that version 1.0.0 stored', async () => {
  const storage = createFakeStorage(Object.entries(releasedValues));
  const services = { ...createFakeServices(), storage };
  const stores = createAppStores(services);

  await loadAppStores(stores, services);

  const { recentConnections } = stores.connectForm.getState();
  expect(listButtons(stores.slots.getState())).toHaveLength(20);
  expect(recentConnections.map(({ ip }) => ip)).toEqual([
    '192.168.11.2',
    '10.0.0.7',
    '192.168.1.40',
  ]);
  expect(stores.preferences.getState()).toMatchObject({ language: 'ja', speedMode: 'slow' });
});
