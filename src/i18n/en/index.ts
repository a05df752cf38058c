import { authoring } from './authoring';
import { operation } from './operation';

export const en = { ...operation, authoring };
