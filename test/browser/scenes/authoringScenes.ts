import { SLOT_NUMBERS } from '@/lib/slots/buttons';

import { LONGEST_TEXT } from './buttonSets';
import { getFirstSetSlotKey } from '../../fixtures/storedSets';

async function openSetupScreen(app, rowKey) {
  await app.connectToRobot();
  await app.pressButton('settings.open');
  await app.pressButtonContaining(rowKey);
}

async function saveInvalidDraft(app) {
  await app.getControl('textbox', 'authoring.setup.name').fill('Thirteen long');
  await enterSpokenText(app, `${LONGEST_TEXT}!`);
  await app.pressButton('authoring.setup.save');
}

const TAGGED_TEXT = 'Good \\pau=400\\ morning ^start(animations/Stand/Gestures/Hey_1)';

function enterSpokenText(app, text) {
  return app.getControl('textbox', 'authoring.setup.spokenText').fill(text);
}

export const AUTHORING_SCENE_GROUPS = [
  {
    title: 'Speech Setup and Action Setup',
    async showScenes(app, captureScene) {
      await openSetupScreen(app, 'settings.speechSetup');
      await captureScene('speech-setup');
      await app.pressButton('authoring.setup.clear');
      await app.waitForDialog();
      await captureScene('speech-setup-clear-dialog');
      await app.pressButton('common.cancel');
      await app.getControl('textbox', 'authoring.setup.name').fill('');
      await enterSpokenText(app, TAGGED_TEXT);
      await captureScene('speech-setup-markup');
      await saveInvalidDraft(app);
      await captureScene('speech-setup-error');
      await app.pressButton('common.back');
      await app.waitForDialog();
      await captureScene('speech-setup-unsaved-dialog');
      await app.pressButton('authoring.setup.discard');

      await app.pressButtonContaining('settings.actionSetup');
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
    options: { robot: { awake: false, wakeDurationMs: Infinity } },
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
      await app.pressButton('power.prompts.wakeBeforeMove.confirm');
      await captureScene('joint-map-waiting');
    },
  },
  {
    title: 'Pose capture',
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
    title: 'Action Setup templates on a Pepper',
    options: { buttons: undefined, robot: { protocolType: 'naoqi' } },
    async showScenes(app, captureScene) {
      await openSetupScreen(app, 'settings.actionSetup');
      await app.pressButton('authoring.templates.title');
      await captureScene('action-setup-templates-dialog');
      await app.pressButton('authoring.templates.names.wave');
      await captureScene('action-setup-template');
      await enterSpokenText(app, TAGGED_TEXT);
      await captureScene('action-setup-markup');
      await app.pressButton('authoring.options.title');
      await captureScene('action-setup-options-dialog');
      await app.pressButton('authoring.language.label');
      await app.waitForText('authoring.language.missingHint');
      await captureScene('action-setup-language-dialog');
      await app.pressButton('common.cancel');
      await app.pressButton('common.close');
      await app.pressButton('authoring.templates.title');
      await app.pressButton('authoring.animations.title');
      await app.waitForText('authoring.animations.listHint');
      await captureScene('action-setup-animations-dialog');
      await app.getControl('radio', 'authoring.animations.names.BowShort_1').click();
      await captureScene('action-setup-animation');
    },
  },
  {
    title: 'Say with a full history',
    options: { buttons: undefined },
    async showScenes(app, captureScene) {
      await app.connectToRobot();
      await app.pressButton('say.open');
      for (const slot of SLOT_NUMBERS) {
        await enterSpokenText(app, `The next tour starts in ${5 * slot} minutes.`);
        await app.pressButton('say.speak');
      }
      await app.getControl('switch', 'authoring.setup.animated').click();
      await app.pressButton('authoring.language.label');
      await app.getControl('radio', 'speechLanguages.ja').click();
      await enterSpokenText(app, 'ようこそ');
      await app.pressButton('say.speak');
      await app.pressButton('say.saveToSlot', { text: 'ようこそ' });
      await enterSpokenText(app, '^run(x) Hi');
      await captureScene('say-history');
    },
  },
  {
    title: 'Setup without a robot, with empty and unreadable slots',
    options: {
      buttons: undefined,
      recentAddresses: [],
      rawStorage: { [getFirstSetSlotKey('speech', 1)]: '{' },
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
