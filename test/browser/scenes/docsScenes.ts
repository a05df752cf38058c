import { createI18n } from '@/i18n';
import { createStarterSet } from '@/store/authoring/starterSet';

/** Shown only. Every scene connects to 127.0.0.1. */
const SAMPLE_ADDRESSES = ['192.168.1.40', '192.168.1.41', '10.0.0.12'];
const OTHER_SET_NAMES = ['Expo day 2', 'School visit', 'Hotel lobby'];

function createSampleContent(language, setName) {
  const buttons = createStarterSet(createI18n().getFixedT(language));
  buttons.actionButtons[1].speechText = buttons.speechButtons[1].text;
  return {
    language,
    recentAddresses: SAMPLE_ADDRESSES,
    buttons: { ...buttons, name: setName },
    otherSets: OTHER_SET_NAMES.map((name) => ({ ...buttons, name })),
  };
}

async function driveForward(app) {
  await app.setTilt({ pitchDeg: 20, rollDeg: 0 });
  await app.holdBothPads();
  await app.waitForText('drive.direction.forward');
}

/** Each scene is an image in the docs. They have typical content, and are not audited. */
export const DOCS_SCENE_GROUPS = [
  {
    options: createSampleContent('en', 'Expo day 1'),
    async showScenes(app, captureScene) {
      await captureScene('connect');
      await app.connectToRobot();
      await app.pressButton('live.button');
      await app.waitForText('live.lookHint');
      await captureScene('remote-live');
      await app.pressButton('live.button');
      await driveForward(app);
      await captureScene('remote');
      await app.releaseBothPads();

      await app.pressButton('settings.open');
      await captureScene('settings');
      await app.pressButton('authoring.sets.title');
      await captureScene('button-sets');
      await app.pressButton('common.back');
      await app.pressButton('settings.speechSetup');
      await captureScene('speech-setup');
      await app.pressButton('common.back');
      await app.pressButton('settings.actionSetup');
      await captureScene('action-setup');
      await app.pressButton('authoring.poses.recapture');
      await app.getControl('tab', 'authoring.jointMap.groups.rightArm').click();
      await captureScene('joint-map');
    },
  },
  {
    options: createSampleContent('ja', '展示会'),
    async showScenes(app, captureScene) {
      await app.connectToRobot();
      await driveForward(app);
      await captureScene('remote-ja');
    },
  },
];
