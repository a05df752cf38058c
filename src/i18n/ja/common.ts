import type { commonTexts as englishTexts } from '../en/common';

export const commonTexts: typeof englishTexts = {
  common: {
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    on: 'オン',
    off: 'オフ',
    stop: 'STOP',
    loading: '読み込み中',
  },
  settingsSections: { robot: 'ロボット', driving: '走行', buttons: 'ボタン', app: 'アプリ' },
  crash: {
    title: '問題が発生しました',
    message: '接続していたロボットには停止を指示しました。保存済みのボタンは残っています。',
    restart: '再起動',
  },
};
