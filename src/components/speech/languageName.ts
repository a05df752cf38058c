import type { TFunction } from 'i18next';

import type { SpeechLanguage } from '@/lib/speech/speechLanguages';

export function getLanguageName(t: TFunction, language: SpeechLanguage | undefined): string {
  return t(language ? `speechLanguages.${language}` : 'authoring.language.robotDefault');
}
