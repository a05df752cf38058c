import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, renderConnectedApp } from './support/renderApp';
import { pressControl } from './support/userActions';

async function renderSettings(simulatorOptions = {}) {
  const app = await renderConnectedApp({ simulator: simulatorOptions });
  await pressControl('Settings');
  return app;
}

test('a cancelled Sleep sends nothing', async () => {
  const { simulator, stores } = await renderSettings();

  await pressControl('Sleep');
  await pressControl('Cancel');

  await stores.session.getState().getClient().sendPing();
  expect(simulator.getCommands()).toEqual([]);
});

test('a confirmed Sleep disables driving', async () => {
  await renderSettings();

  await pressControl('Sleep');
  await pressControl('Sleep');
  await screen.findByText('The robot is asleep');

  await pressControl('Back');
  expect(screen.getByLabelText('Left drive pad')).toBeDisabled();
});

test('Wake is pending until the robot has woken', async () => {
  const { simulator } = await renderSettings({ awake: false, wakeDurationMs: Infinity });

  await pressControl('Wake');
  await pressControl('Wake');
  await waitFor(() => expect(simulator.getCommands()).toEqual([{ name: 'wake' }]));
  expect(screen.getByText('The robot is waking up…')).toBeOnTheScreen();

  simulator.robot.power.completeTransitions();
  expect(await screen.findByText('The robot is awake')).toBeOnTheScreen();
});

test('a refused Autonomous Life change leaves the switch on and says why', async () => {
  const { simulator } = await renderSettings();
  simulator.faults.setFault('setAutonomousLife', { type: 'refuse', refusalText: 'Busy' });

  await pressControl('Autonomous Life');

  expect(await screen.findByText('The robot refused: Busy')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { disabled: false })).toBeChecked();
});

test('shows that switching Autonomous Life off put the robot to sleep', async () => {
  await renderSettings({ restsWhenLifeDisabled: true });

  await pressControl('Autonomous Life');

  expect(await screen.findByText('The robot is asleep')).toBeOnTheScreen();
});

test("a Pepper's unfinished setup wizard ends the pending change with a message", async () => {
  await renderSettings({ protocolType: 'naoqi', isSetupWizardUnfinished: true });

  await pressControl('Autonomous Life');
  await pressControl('Switch off');

  expect(await screen.findByText(/Finish the setup wizard/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch')).toBeEnabled());
});

test('names the protocol of a robot that has no name', async () => {
  await renderSettings();

  expect(screen.getByText(/Protocol: Socket\.IO/)).toBeOnTheScreen();
});

test('Disconnect opens Connect after a link loss', async () => {
  const { simulator } = await renderSettings();
  simulator.faults.closeConnections();
  await screen.findByText('Connection lost');

  await pressControl('Disconnect');

  expect(await screen.findByLabelText('Robot IP address')).toBeOnTheScreen();
});

describe('language', () => {
  const japanesePhone = { getLanguageCodes: () => ['ja'] };

  test("follows the phone's language", async () => {
    await renderApp({ services: japanesePhone });

    expect(screen.getByLabelText('ロボットのIPアドレス')).toBeOnTheScreen();
  });

  test('an override applies at once', async () => {
    await renderApp({ location: '/settings' });

    await pressControl('日本語');

    expect(screen.getByText('走行速度')).toBeOnTheScreen();
  });

  test('an override survives a restart', async () => {
    const { services, unmount } = await renderApp({
      location: '/settings',
      services: japanesePhone,
    });
    await pressControl('English');
    unmount();

    await renderApp({ services: { ...japanesePhone, storage: services.storage } });

    expect(screen.getByLabelText('Robot IP address')).toBeOnTheScreen();
  });
});

test('says that a setting could not be saved', async () => {
  const { services } = await renderApp({ location: '/settings' });
  services.storage.setWriteFailing(true);

  await pressControl('Slow');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
