import { RobotError } from '@/lib/robot/robotError';

import { createAppStores } from './appStores';
import { createFakeServices } from '../../test/fakes/fakeServices';

const ROBOT_IP = '127.0.0.1';

/** Presses Connect. Each attempt stays pending until the test fails it. */
function startConnecting() {
  jest.useFakeTimers();
  let rejectAttempt;
  const connectRobot = jest.fn(() => new Promise((_resolve, reject) => (rejectAttempt = reject)));
  const { connectForm, dialogs, session } = createAppStores(createFakeServices(connectRobot));
  const getForm = connectForm.getState;
  getForm().setAddress(ROBOT_IP);
  void getForm().submitAddress();

  async function failAttempt(code) {
    rejectAttempt(new RobotError(code, 'Scripted failure'));
    await jest.advanceTimersByTimeAsync(0);
  }

  async function closeDialog(choiceId?: string) {
    dialogs.getState().closeDialog(choiceId);
    await jest.advanceTimersByTimeAsync(0);
  }

  return { connectRobot, session, getForm, failAttempt, closeDialog };
}

async function openPrompt() {
  const app = startConnecting();
  await app.failAttempt('passwordRequired');
  return app;
}

async function submitPassword() {
  const app = await openPrompt();
  void app.getForm().submitPassword('secret');
  return app;
}

test('keeps the prompt open without another attempt while the operator types', async () => {
  const { connectRobot, getForm } = await openPrompt();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getForm().passwordPrompt).toEqual({ ip: ROBOT_IP, status: 'idle' });
  expect(connectRobot).toHaveBeenCalledTimes(1);
});

test('sends a password once when it is submitted twice', async () => {
  const { connectRobot, getForm } = await submitPassword();

  await getForm().submitPassword('secret');

  expect(connectRobot.mock.calls.map(([, , password]) => password)).toEqual([undefined, 'secret']);
});

test('sends no empty password', async () => {
  const { connectRobot, getForm } = await openPrompt();

  await getForm().submitPassword('');

  expect(connectRobot).toHaveBeenCalledTimes(1);
});

test('closes the prompt to show a failure that is not about the password', async () => {
  const { failAttempt, getForm } = await submitPassword();

  await failAttempt('unreachable');

  expect(getForm().passwordPrompt).toBeUndefined();
});

test('abandons a pending login on Cancel', async () => {
  const { failAttempt, getForm, session } = await submitPassword();

  getForm().cancelPasswordPrompt();
  await failAttempt('passwordRefused');

  expect(getForm().passwordPrompt).toBeUndefined();
  expect(session.getState().session.status).toBe('idle');
});

test.each([
  ['confirm', { ip: ROBOT_IP, status: 'idle' }],
  [undefined, undefined],
])(
  'after the choice %s on a certificate change, the prompt is %j',
  async (choiceId, expectedPrompt) => {
    const { closeDialog, failAttempt, getForm } = await submitPassword();
    await failAttempt('certificateChanged');

    await closeDialog(choiceId);

    expect(getForm().passwordPrompt).toEqual(expectedPrompt);
  },
);
