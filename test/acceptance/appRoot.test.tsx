import { act, render, screen } from '@testing-library/react-native';
import { Alert, Text } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import { createI18n } from '@/i18n';
import { registerFatalErrorHandler } from '@/registerFatalErrorHandler';

import { createConnectedStores } from '../fakes/connectedStores';

const ERROR = new TypeError('The test threw');

async function createDrivingApp() {
  const app = await createConnectedStores();
  app.services.tiltSensor.setTilt({ pitchDeg: 20 });
  app.holdBothPads();
  await jest.advanceTimersByTimeAsync(250);
  expect(app.getCallNames().at(-1)).toBe('sendDriveCommand');
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a render error above the routes', () => {
  let app;
  let consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(Alert, 'alert').mockImplementation();
    app = await createDrivingApp();
    app.services.tiltSensor.RotationObserver = () => {
      throw ERROR;
    };
    render(
      <AppProviders services={app.services} stores={app} i18n={createI18n()}>
        <Text>Routes</Text>
      </AppProviders>,
    );
  });

  afterEach(() => consoleError.mockRestore());

  test('stops the robot', () => {
    expect(app.getCallNames()).toContain('stopMotion');
  });

  test('goes to the reporter', () => {
    expect(app.services.reporter.errors).toEqual([ERROR]);
  });

  test('offers a restart', async () => {
    const [title, , [restartButton]] = jest.mocked(Alert.alert).mock.lastCall;
    delete app.services.tiltSensor.RotationObserver;

    await act(async () => restartButton.onPress());

    expect([title, restartButton.text]).toEqual(['TiltPad hit a problem', 'Restart']);
    expect(await screen.findByText('Routes')).toBeOnTheScreen();
  });
});

describe('an uncaught error', () => {
  const originalHandler = ErrorUtils.getGlobalHandler();

  function registerHandler(app, stopRobot = app.lifecycle.handleFatalError) {
    const systemHandler = jest.fn();
    ErrorUtils.setGlobalHandler(systemHandler);
    registerFatalErrorHandler(stopRobot, app.services.reporter);
    return { systemHandler, handleError: ErrorUtils.getGlobalHandler() };
  }

  afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

  test('that is fatal stops the robot before the process ends', async () => {
    const app = await createDrivingApp();
    const { systemHandler, handleError } = registerHandler(app);

    handleError(ERROR, true);

    expect(app.getCallNames()).toContain('stopMotion');
    expect(systemHandler).not.toHaveBeenCalled();
  });

  test('that is fatal reaches the system also when the stop throws', async () => {
    const { systemHandler, handleError } = registerHandler(await createDrivingApp(), () => {
      throw new RangeError('The stop threw');
    });

    handleError(ERROR, true);
    await jest.advanceTimersByTimeAsync(250);

    expect(systemHandler.mock.calls).toEqual([[ERROR, true]]);
  });

  test('that is not fatal is passed on without a stop', async () => {
    const app = await createDrivingApp();
    const { systemHandler, handleError } = registerHandler(app);

    handleError(ERROR, false);

    expect(systemHandler.mock.calls).toEqual([[ERROR, false]]);
    expect(app.getCallNames()).not.toContain('stopMotion');
  });
});
