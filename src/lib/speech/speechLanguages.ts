/** ISO 639-1 codes, in the order that the language picker lists them. */
export const SPEECH_LANGUAGES = [
  'en',
  'ja',
  'zh',
  'ko',
  'fr',
  'de',
  'es',
  'it',
  'nl',
  'pt',
  'ar',
  'cs',
  'da',
  'fi',
  'no',
  'pl',
  'ru',
  'sv',
  'tr',
] as const;

export type SpeechLanguage = (typeof SPEECH_LANGUAGES)[number];
