import type { SpeechLanguage } from '@/lib/speech/speechLanguages';

export const speechLanguages: Record<SpeechLanguage, string> = {
  en: '英語',
  ja: '日本語',
  zh: '中国語',
  ko: '韓国語',
  fr: 'フランス語',
  de: 'ドイツ語',
  es: 'スペイン語',
  it: 'イタリア語',
  nl: 'オランダ語',
  pt: 'ポルトガル語',
  ar: 'アラビア語',
  cs: 'チェコ語',
  da: 'デンマーク語',
  fi: 'フィンランド語',
  no: 'ノルウェー語',
  pl: 'ポーランド語',
  ru: 'ロシア語',
  sv: 'スウェーデン語',
  tr: 'トルコ語',
};
