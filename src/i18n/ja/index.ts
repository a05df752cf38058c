import type { en } from '../en';
import { authoring } from './authoring';
import { operation } from './operation';

/** Model-translated. The annotation makes a missing key a type error. */
export const ja: typeof en = { ...operation, authoring };
