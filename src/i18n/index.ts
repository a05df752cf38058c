import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { ja } from './ja';

export const LANGUAGES = ['en', 'ja'] as const;
type Language = (typeof LANGUAGES)[number];

/** Returns the first of `languageCodes` that the app has, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  const isSupported = (code: string): code is Language => LANGUAGES.includes(code as Language);
  return languageCodes.find(isSupported) ?? 'en';
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { en: { translation: en }, ja: { translation: ja } },
    lng: 'en',
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
