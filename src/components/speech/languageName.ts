import type { TFunction } from 'i18next';

import { speechLanguages } from '@/i18n/ja/speechLanguages';
import type { SpeechLanguage } from '@/lib/speech/speechLanguages';

export function getLanguageName(t: TFunction, language: SpeechLanguage | undefined): string {
  return t(language ? `speechLanguages.${language}` : 'authoring.language.robotDefault');
}
