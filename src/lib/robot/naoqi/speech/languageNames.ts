import type { SpeechLanguage } from '@/lib/speech/speechLanguages';

/** NAOqi's names for the voices of each language, the preferred one first. */
const LANGUAGE_NAMES: Record<SpeechLanguage, string[]> = {
  en: ['English'],
  ja: ['Japanese'],
  zh: ['Chinese', 'MandarinTaiwan'],
  ko: ['Korean'],
  fr: ['French'],
  de: ['German'],
  es: ['Spanish'],
  it: ['Italian'],
  nl: ['Dutch'],
  pt: ['Portuguese', 'Brazilian'],
  ar: ['Arabic'],
  cs: ['Czech'],
  da: ['Danish'],
  fi: ['Finnish'],
  no: ['Norwegian'],
  pl: ['Polish'],
  ru: ['Russian'],
  sv: ['Swedish'],
  tr: ['Turkish'],
};

/** Returns undefined if none of `installedNames` speaks `language`. */
export function findLanguageName(
  language: SpeechLanguage,
  installedNames: string[],
): string | undefined {
  return LANGUAGE_NAMES[language].find((name) => installedNames.includes(name));
}
