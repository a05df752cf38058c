import { createAppStores, loadAppStores } from './appStores';
import { createFakeServices } from '../../test/fakes/fakeServices';

async function startApp(services) {
  const stores = createAppStores(services);
  await loadAppStores(stores, services);
  return stores.preferences.getState();
}

function createServices(storedText) {
  const services = createFakeServices();
  services.storage.values.set('tiltpad.preferences', storedText);
  return services;
}

test('version 1 keeps its values and gains the flat neutral angle', async () => {
  const services = createServices('{"version":1,"value":{"language":"ja","speedMode":"slow"}}');

  await startApp(services);

  expect(JSON.parse(services.storage.values.get('tiltpad.preferences'))).toEqual({
    version: 2,
    value: { language: 'ja', speedMode: 'slow', neutralAngle: 'flat' },
  });
});

test('an invalid language leaves Slow as it is', async () => {
  const services = createServices('{"version":1,"value":{"language":"xx","speedMode":"slow"}}');

  expect(await startApp(services)).toMatchObject({ language: 'system', speedMode: 'slow' });
});

test('the neutral angle survives a restart', async () => {
  const services = createFakeServices();

  (await startApp(services)).updatePreferences({ neutralAngle: 'raised' });

  expect((await startApp(services)).neutralAngle).toBe('raised');
});

test('unreadable preferences are reported', async () => {
  const services = createServices('{');

  await startApp(services);

  expect(services.reporter.errors).toHaveLength(1);
});
