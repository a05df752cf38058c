import type { ParseKeys } from 'i18next';

import type { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** A sentence that is translated when it is shown, so that it follows a change of language. */
export interface LocalizedText {
  key: ParseKeys;
  values?: Record<string, string | number>;
}
