import { readdirSync } from 'node:fs';

import { FULL_BUTTONS } from './buttonSets';

/** The longest values that a user can store. A group's own options take precedence. */
export const FULL_CONTENT = {
  buttons: FULL_BUTTONS,
  robotAddress: '127.200.200.200',
  recentAddresses: ['127.200.200.200', '127.200.200.201', '127.200.200.202'],
};

/**
 * A scene is one screen in one state. Each group starts on Connect in a new app instance and calls
 * `captureScene(name)` for each of its scenes. Every `*Scenes.ts` file in this directory exports
 * one array of groups.
 */
export const SCENE_GROUPS = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('Scenes.ts'))
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest collects tests synchronously.
  .flatMap((fileName) => Object.values(require(`./${fileName}`)).flat());
