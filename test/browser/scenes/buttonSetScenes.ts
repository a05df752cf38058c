import { serializeBackup } from '@/lib/slots/backupFile';

import { FULL_BUTTONS, LONGEST_TEXT } from './buttonSets';

/** The last two have 24 characters. */
const SET_NAMES = [
  'Expo day 1',
  'Expo day 2',
  'School visit',
  'Hotel lobby',
  'Tokyo Robot Expo, day 12',
  '東京国際ロボット展示会ステージ午後の部ごあいさつ',
];
const OTHER_SETS = SET_NAMES.map((name) => ({ ...FULL_BUTTONS, name }));

const SCRIPT = [
  '1. Welcome to our stand!',
  '2. The show starts at three.',
  '3. The show starts at five.',
  '4. Brochures are on your left.',
  '5. Thank you for coming.',
].join('\n');

async function openButtonSets(app) {
  await app.connectToRobot();
  await app.pressButton('settings.open');
  await app.pressButtonContaining('authoring.sets.title');
}

function pressSet(app, name) {
  return app.page.getByRole('radio', { name, exact: true }).click();
}

async function importFile(app, text) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('authoring.backup.import'),
  ]);
  const file = { name: 'buttons.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await fileChooser.setFiles(file);
}

export const BUTTON_SET_SCENE_GROUPS = [
  {
    title: 'Button Sets',
    options: { otherSets: OTHER_SETS },
    async showScenes(app, captureScene) {
      await openButtonSets(app);
      await captureScene('button-sets');
      await pressSet(app, SET_NAMES.at(-1));
      for (const [key, sceneName] of [
        ['authoring.sets.newSet', 'button-sets-new-dialog'],
        ['authoring.sets.rename', 'button-sets-rename-dialog'],
        ['authoring.backup.export', 'button-sets-export-dialog'],
      ]) {
        await app.pressButton(key);
        await app.waitForDialog();
        await captureScene(sceneName);
        await app.pressButton('common.cancel');
      }
      await importFile(app, serializeBackup(OTHER_SETS).replace('LShoulderPitch', 'Unknown'));
      await app.waitForDialog();
      await captureScene('button-sets-refusal-dialog');
    },
  },
  {
    title: 'Paste script',
    options: { buttons: undefined },
    async showScenes(app, captureScene) {
      await openButtonSets(app);
      await captureScene('button-sets-empty');
      await app.pressButton('authoring.script.title');
      await captureScene('paste-script-empty');
      const scriptField = app.getControl('textbox', 'authoring.script.label');
      await scriptField.fill(SCRIPT);
      await captureScene('paste-script');
      await scriptField.fill(`Opening remarks\t^start(Hey_1) Hello!\n${LONGEST_TEXT.repeat(12)}`);
      await captureScene('paste-script-notices');
    },
  },
  {
    title: 'Set picker and Copy',
    options: { otherSets: OTHER_SETS },
    async showScenes(app, captureScene) {
      await app.connectToRobot();
      await app.pressButtonContaining('authoring.sets.remoteButton', { name: '' });
      await captureScene('choose-set');
      await pressSet(app, SET_NAMES.at(-2));
      await captureScene('remote-long-set-name');
      await app.pressButton('settings.open');
      await app.pressButtonContaining('settings.speechSetup');
      await app.pressButton('authoring.copy.open');
      await app.waitForDialog();
      await captureScene('copy-dialog');
    },
  },
];
