import { SIMULATOR_PASSWORD } from '../../../dev/simulator/qi/simulatorCredential';

/** The TLS bridge's only text message is the robot's certificate. */
const CHANGE_CERTIFICATE_SCRIPT = `WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    this.addEventListener('message', (event) => {
      if (typeof event.data !== 'string') return;
      Object.defineProperty(event, 'data', { value: event.data.replace('"modulus":"', '$&AB') });
    });
  }
}; undefined`;

async function submitPassword(app, password: string) {
  await app.getControl('textbox', 'connect.password.label').fill(password);
  await app.pressButton('connect.connect');
}

export const PEPPER_SCENE_GROUPS = [
  {
    title: 'A Pepper 2.9',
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
      app.simulator.robot.updateStatus({ hotDevices: ['RShoulderPitch'] });
      await app.waitForText('health.warnings.overheating', { part: 'rightArm' });
      await captureScene('remote-overheating');
      await app.page.getByRole('alert').click();
      await captureScene('remote-message-dialog');
      await app.pressButton('common.close');
      await app.waitForText('health.overheatingHint');
      await captureScene('remote-overheating-status');

      await app.pressButton('settings.open');
      await app.waitForText('connect.savedPasswords.title');
      await captureScene('settings-pepper');
      await app.getControl('switch', 'settings.autonomousLife').press('Enter');
      await app.waitForDialog();
      await captureScene('settings-autonomous-life-dialog');
      await app.pressButton('common.cancel');
      await app.pressButton('connect.savedPasswords.forget');
      await captureScene('forget-passwords');
      await app.pressButton('common.cancel');

      await app.page.evaluate(CHANGE_CERTIFICATE_SCRIPT);
      app.simulator.faults.closeConnections();
      await app.pressButton('remote.reconnect');
      await app.waitForText('connect.password.certificateTitle');
      await captureScene('certificate-dialog');
    },
  },
];
