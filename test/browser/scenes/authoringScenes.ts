import { serializeBackup } from '@/lib/slots/backupFile';
import { getSlotKey } from '@/lib/slots/slotStorage';

import { FULL_BUTTONS, LONGEST_TEXT, SAMPLE_BUTTONS } from './buttonSets';

async function openSetupScreen(app, rowKey) {
  await app.connectToRobot();
  await app.pressButton('settings.open');
  await app.pressButtonContaining(rowKey);
}

async function saveInvalidDraft(app) {
  await app.getControl('textbox', 'authoring.setup.name').fill('Thirteen long');
  await app.getControl('textbox', 'authoring.setup.spokenText').fill(`${LONGEST_TEXT}!`);
  await app.pressButton('authoring.setup.save');
}

async function importFile(app, text) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButtonContaining('authoring.backup.import'),
  ]);
  await fileChooser.setFiles({
    name: 'buttons.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export const AUTHORING_SCENE_GROUPS = [
  {
    title: 'Speech Setup',
    async showScenes(app, captureScene) {
      await openSetupScreen(app, 'settings.speechSetup');
      await captureScene('speech-setup');
      await app.pressButton('authoring.setup.clear');
      await app.waitForDialog();
      await captureScene('speech-setup-clear-dialog');
      await app.pressButton('common.cancel');
      await saveInvalidDraft(app);
      await captureScene('speech-setup-error');
      await app.pressButton('common.back');
      await app.waitForDialog();
      await captureScene('speech-setup-unsaved-dialog');
    },
  },
  {
    title: 'Action Setup',
    async showScenes(app, captureScene) {
      await openSetupScreen(app, 'settings.actionSetup');
      await captureScene('action-setup');
      await app.pressButton('authoring.setup.play');
      await captureScene('action-setup-pending');
      await saveInvalidDraft(app);
      await captureScene('action-setup-error');
      await app.pressButton('authoring.preview.title');
      await app.waitForDialog();
      await captureScene('action-setup-preview-dialog');
    },
  },
  {
    title: 'Joint Map',
    options: { robot: { awake: false } },
    async showScenes(app, captureScene) {
      await openSetupScreen(app, 'settings.actionSetup');
      await app.pressButton('authoring.poses.recapture');
      await captureScene('joint-map-head');
      await app.getControl('tab', 'authoring.jointMap.groups.rightArm').click();
      await captureScene('joint-map');
      await app.pressButton('authoring.jointMap.mirror');
      await app.waitForDialog();
      await captureScene('joint-map-mirror-dialog');
      await app.pressButton('common.cancel');
      await app.pressButton('authoring.jointMap.send');
      await app.waitForDialog();
      await captureScene('joint-map-wake-dialog');
    },
  },
  {
    title: 'Pose capture',
    options: { buttons: FULL_BUTTONS },
    async showScenes(app, captureScene) {
      await openSetupScreen(app, 'settings.jointMap');
      await app.pressButton('authoring.jointMap.capture');
      await app.waitForDialog();
      await captureScene('joint-map-capture-dialog');
      await app.pressButton('authoring.capture.confirm');
      await app.waitForDialog();
      await captureScene('joint-map-replace-dialog');
    },
  },
  {
    title: 'Import',
    options: { buttons: FULL_BUTTONS },
    async showScenes(app, captureScene) {
      const backupText = serializeBackup(SAMPLE_BUTTONS.ja);
      await app.connectToRobot();
      await app.pressButton('settings.open');
      await importFile(app, backupText.replace('LShoulderPitch', 'Unknown'));
      await app.page.getByRole('alert').waitFor();
      await captureScene('import-error');
      await importFile(app, backupText);
      await app.waitForDialog();
      await captureScene('import-dialog');
    },
  },
  {
    title: 'Setup without a robot, with empty and unreadable slots',
    options: {
      buttons: undefined,
      recentAddresses: [],
      rawStorage: { [getSlotKey('speech', 1)]: '{' },
    },
    async showScenes(app, captureScene) {
      await app.pressButton('settings.open');
      await captureScene('settings-empty');
      for (const [rowKey, sceneName] of [
        ['settings.speechSetup', 'speech-setup-unreadable'],
        ['settings.actionSetup', 'action-setup-empty'],
        ['settings.jointMap', 'joint-map-empty'],
      ]) {
        await app.pressButtonContaining(rowKey);
        await captureScene(sceneName);
        await app.pressButton('common.back');
      }
    },
  },
];
