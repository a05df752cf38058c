import { LANGUAGES } from '@/i18n';

import { FULL_CONTENT, SCENE_GROUPS } from './scenes/sceneGroups';
import { findSceneDefects } from './support/findSceneDefects';
import { openApp } from './support/openApp';
import { startPreview } from './support/startPreview';
import { EXPORT_TIMEOUT_MS } from '../build/expoCli';
import { waitUntil } from './support/waitUntil';

// The input and layout tests are in one file so that they share one web export.

const FORWARD_COMMAND = { name: 'drive', payload: { linear: 0.175, turn: 0 } };

let preview;

beforeAll(async () => {
  preview = await startPreview();
}, EXPORT_TIMEOUT_MS);

afterAll(() => preview?.close());

describe('input', () => {
  let app;

  function waitForCommand(expectedCommand) {
    return waitUntil(() => expect(app.simulator.getCommands()).toContainEqual(expectedCommand));
  }

  async function driveWithTwoTouchPoints() {
    await app.setTilt({ pitchDeg: 15, rollDeg: 0 });
    await app.holdBothPads();
  }

  beforeEach(async () => {
    app = await openApp(preview, FULL_CONTENT);
    await app.connectToRobot();
  });

  afterEach(() => app.close());

  test('two touch points drive', async () => {
    await driveWithTwoTouchPoints();

    await waitForCommand(FORWARD_COMMAND);
  });

  test('lifting one touch point stops', async () => {
    await driveWithTwoTouchPoints();
    await waitForCommand(FORWARD_COMMAND);

    await app.releaseControl('remote.pad.left');

    await waitForCommand({ name: 'stop' });
  });

  test('a third touch point on STOP stops', async () => {
    await driveWithTwoTouchPoints();
    await waitForCommand(FORWARD_COMMAND);

    await app.touchControl('common.stop');

    await waitForCommand({ name: 'stop' });
  });

  test('a button acts once while a pad is held', async () => {
    await app.touchControl('remote.pad.right');

    await app.touchControl('remote.faceLeft');
    await app.releaseControl('remote.faceLeft');

    await waitUntil(() => expect(app.simulator.robot.joints.getAngles().HeadYaw).toBe(10));
    expect(app.simulator.getCommands('setJoints')).toHaveLength(1);
  });

  test('Enter presses the focused button', async () => {
    await app.getControl('button', 'remote.faceLeft').press('Enter');

    await waitUntil(() => expect(app.simulator.robot.joints.getAngles().HeadYaw).toBe(10));
  });

  test('Space and an arrow key drive until Space is released', async () => {
    await app.page.keyboard.down('Space');
    await app.page.keyboard.down('ArrowRight');
    await waitForCommand({ name: 'drive', payload: { linear: 0, turn: expect.closeTo(-0.33) } });

    await app.page.keyboard.up('Space');

    await waitForCommand({ name: 'stop' });
  });
});

describe('layout', () => {
  test.each(SCENE_GROUPS)('$title fits every viewport in every language', async (sceneGroup) => {
    const defects = await Promise.all(
      LANGUAGES.map((language) => findSceneDefects(preview, sceneGroup, language)),
    );

    expect(defects.flat()).toEqual([]);
  });
});
