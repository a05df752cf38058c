import type { sayTexts as englishTexts } from '../en/say';

export const sayTexts: typeof englishTexts = {
  say: {
    open: '発話',
    title: '入力して発話',
    speak: '話す',
    history: '履歴',
    historyHint: '話した内容がここに並びます。タップするともう一度話します。',
    saveToSlot: 'ボタンに保存：{{text}}',
    savedAs: '{{slotName}}に保存済み',
    noEmptySlot: 'セリフボタンに空きがありません。セリフ設定で1つ消去してください。',
  },
};
