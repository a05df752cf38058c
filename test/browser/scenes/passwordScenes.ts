import { SIMULATOR_PASSWORD } from '../../../dev/simulator/qi/simulatorCredential';

async function submitPassword(app, password: string) {
  await app.getControl('textbox', 'connect.password.label').fill(password);
  await app.pressButton('connect.connect');
}

export const PASSWORD_SCENE_GROUPS = [
  {
    title: 'Robot password',
    options: { robot: { protocolType: 'naoqi', naoqiVersion: '2.9' } },
    async showScenes(app, captureScene) {
      await app.submitAddress('127.0.0.1');
      await app.waitForDialog();
      await captureScene('password');
      await submitPassword(app, 'wrong');
      await app.waitForText('connect.password.refused');
      await captureScene('password-refused');
      await submitPassword(app, SIMULATOR_PASSWORD);
      await app.waitForText('status.connected');
      await app.pressButton('settings.open');
      await app.waitForText('connect.savedPasswords.title');
      await captureScene('settings-pepper');
      await app.pressButton('connect.savedPasswords.forget');
      await captureScene('forget-passwords');
    },
  },
];
