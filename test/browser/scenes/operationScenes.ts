import { LONGEST_TEXT } from './buttonSets';

const REFUSAL = { type: 'refuse', refusalText: 'The motors are too hot.' };

const IPHONE_ON_MOBILE_DATA = `{ networkStatus: {
  requiresLocalNetworkPermission: true,
  getNetworkInfo: async () => ({ hasWifi: true, hasWifiBindingFailed: true }),
} }`;
const PHONE_WITHOUT_SENSOR = `{ tiltSensor: {
  isAvailable: async () => false,
  subscribeToTilt: () => () => {},
} }`;

const RENDER_FAULT_TEXT = 'Injected render fault';

/** Settings reads `sendsReports` while it renders. */
const FAULTY_REPORTER = `{ reporter: {
  reportError() {},
  get sendsReports() {
    if (globalThis.isRenderFaultEnabled) throw new Error('${RENDER_FAULT_TEXT}');
    return true;
  },
} }`;

export const OPERATION_SCENE_GROUPS = [
  {
    title: 'Connect',
    options: { servicesScript: IPHONE_ON_MOBILE_DATA },
    async showScenes(app, captureScene) {
      await captureScene('connect');
      await app.submitAddress('127.0.0.300');
      await captureScene('connect-invalid');
      app.simulator.faults.cutLink();
      await app.submitAddress();
      await captureScene('connect-pending');
      // Ends the attempt before its timeout.
      await app.simulator.close();
      await app.waitForText('errors.unreachable');
      await captureScene('connect-error');
    },
  },
  {
    title: 'Remote',
    options: { robot: { speechMsPerCharacter: Infinity } },
    async showScenes(app, captureScene) {
      await app.connectToRobot();
      await captureScene('remote-ready');
      await app.setTilt({ pitchDeg: -40, rollDeg: 0 });
      await app.holdBothPads();
      await app.waitForText('drive.levelingHint.backward');
      await captureScene('remote-leveling');
      await app.setTilt({ pitchDeg: 0, rollDeg: 0 });
      await app.waitForText('drive.direction.none');
      await app.setTilt({ pitchDeg: 20, rollDeg: 0 });
      await app.waitForText('drive.direction.forward');
      await captureScene('remote');
      app.simulator.faults.setFault('drive', { type: 'delay', delayMs: 2800 });
      await app.waitForText('drive.paused');
      await captureScene('remote-paused');
      app.simulator.faults.clearFault('drive');
      await app.touchControl('common.stop');
      await app.releaseControl('common.stop');
      await app.waitForText('drive.stopped');
      await captureScene('remote-stopped');
      await app.releaseBothPads();
      await app.pressButtonContaining('remote.slotLabel.speech', { slot: 1, name: '' });
      await captureScene('remote-playing');
      app.simulator.faults.setFault('setJoints', REFUSAL);
      await app.pressButton('remote.faceCenter');
      await app.waitForText('errors.refusedWithReason', { reason: REFUSAL.refusalText });
      await captureScene('remote-error');
      app.simulator.robot.updateStatus({ awake: false, batteryPercent: 15, volume: 100 });
      await app.waitForText('drive.blocked.asleep.hint');
      await captureScene('remote-asleep');
      app.simulator.faults.closeConnections();
      app.simulator.faults.cutLink();
      await app.waitForText('remote.reconnect');
      await captureScene('remote-disconnected');
      await app.pressButton('settings.open');
      await app.waitForText('settings.needsReconnection');
      await captureScene('settings-disconnected');
    },
  },
  {
    title: 'Remote on a fresh install without a sensor',
    options: {
      buttons: undefined,
      recentAddresses: [],
      servicesScript: PHONE_WITHOUT_SENSOR,
      robot: { batteryPercent: 100, volume: 100 },
    },
    async showScenes(app, captureScene) {
      await captureScene('connect-empty');
      await app.connectToRobot();
      await captureScene('remote-empty');
    },
  },
  {
    title: 'Say',
    async showScenes(app, captureScene) {
      const textField = app.getControl('textbox', 'authoring.setup.spokenText');
      await app.connectToRobot();
      await app.pressButton('say.open');
      await captureScene('say-empty');
      for (const text of ['The next tour starts at two.', 'Nice to meet you!']) {
        await textField.fill(text);
        await app.pressButton('say.speak');
        await app.getControl('button', 'say.saveToSlot', { text }).waitFor();
      }
      await textField.fill('The cafe is on the second floor.');
      await captureScene('say');
      await textField.fill(LONGEST_TEXT);
      await app.pressButton('say.speak');
      await app.pressButton('say.saveToSlot', { text: LONGEST_TEXT });
      await textField.fill(`${LONGEST_TEXT}!`);
      await captureScene('say-error');
    },
  },
  {
    title: 'Settings',
    options: {
      robot: { restDurationMs: Infinity },
      servicesScript: FAULTY_REPORTER,
      expectedErrors: [RENDER_FAULT_TEXT],
    },
    async showScenes(app, captureScene) {
      await app.connectToRobot();
      await app.pressButton('settings.open');
      await captureScene('settings');
      await app.pressButton('power.sleep');
      await app.waitForDialog();
      await captureScene('settings-sleep-dialog');
      await app.pressButton('power.sleep');
      await app.waitForText('power.pending.sleep');
      await captureScene('settings-pending');
      app.simulator.robot.updateStatus({ awake: false });
      await app.waitForText('settings.asleep');
      await captureScene('settings-asleep');
      await app.pressButton('power.wake');
      await app.waitForDialog();
      await captureScene('settings-wake-dialog');
      await app.pressButton('common.cancel');
      app.simulator.robot.updateStatus({ awake: true });
      await app.getControl('radio', 'settings.speedMode.slow').click();
      await app.scrollToText('about.withCrashReports');
      await captureScene('settings-privacy');
      await app.pressButton('common.back');
      await app.waitForText('drive.readyHint');
      await app.setTilt({ pitchDeg: 30, rollDeg: 30 });
      await app.touchControl('remote.pad.left');
      await app.waitForText('drive.onePadHint');
      await captureScene('remote-slow-one-pad');
      await app.releaseControl('remote.pad.left');

      await app.page.evaluate('isRenderFaultEnabled = true');
      await app.pressButton('settings.open');
      await app.waitForText('crash.title');
      await captureScene('crash');
    },
  },
];
