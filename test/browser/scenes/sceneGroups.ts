import { AUTHORING_SCENE_GROUPS } from './authoringScenes';
import { FULL_BUTTONS } from './buttonSets';
import { BUTTON_SET_SCENE_GROUPS } from './buttonSetScenes';
import { CAMERA_SCENE_GROUPS } from './cameraScenes';
import { OPERATION_SCENE_GROUPS } from './operationScenes';
import { PEPPER_SCENE_GROUPS } from './pepperScenes';

/** The longest values that a user can store. A group's own options take precedence. */
export const FULL_CONTENT = {
  buttons: FULL_BUTTONS,
  robotAddress: '127.200.200.200',
  recentAddresses: ['127.200.200.200', '127.200.200.201', '127.200.200.202'],
};

/**
 * A scene is one screen in one state. Each group starts on Connect in a new app instance and calls
 * `captureScene(name)` for each of its scenes.
 */
export const SCENE_GROUPS = [
  ...OPERATION_SCENE_GROUPS,
  ...CAMERA_SCENE_GROUPS,
  ...PEPPER_SCENE_GROUPS,
  ...AUTHORING_SCENE_GROUPS,
  ...BUTTON_SET_SCENE_GROUPS,
];
