import type { en } from '../en';
import { aboutTexts } from './about';
import { buttonSetTexts } from './buttonSets';
import { cameraTexts } from './camera';
import { commonTexts } from './common';
import { connectTexts } from './connect';
import { editorTexts } from './editors';
import { errorTexts } from './errors';
import { operationTexts } from './operation';
import { sayTexts } from './say';
import { settingsTexts } from './settings';
import { speechLanguages } from './speechLanguages';

/** Model-translated. The annotation makes a missing key a type error. */
export const ja: typeof en = {
  ...aboutTexts,
  ...cameraTexts,
  ...commonTexts,
  ...connectTexts,
  ...errorTexts,
  ...operationTexts,
  ...sayTexts,
  ...settingsTexts,
  speechLanguages,
  authoring: { ...buttonSetTexts, ...editorTexts },
};
