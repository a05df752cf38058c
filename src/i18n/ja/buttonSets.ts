import type { buttonSetTexts as englishTexts } from '../en/buttonSets';

export const buttonSetTexts: typeof englishTexts = {
  slots: {
    speech: 'セリフ{{slots}}',
    action: 'アクション{{slots}}',
    saved: '{{slotName}}を保存しました',
    cleared: '{{slotName}}を消去しました',
    saveFailed: '{{slotName}}を保存できませんでした。空き容量を増やしてやり直してください。',
    clearFailed: '{{slotName}}を消去できませんでした。空き容量を増やしてやり直してください。',
    unreadable: '{{slotNames}}を読み込めませんでした。ほかのボタンに影響はありません。',
  },
  backup: {
    export: '書き出す',
    exportDescription: '全20スロットをファイルで共有',
    exportFailed: 'ファイルを共有できませんでした。もう一度お試しください。',
    exportIncomplete: '読み込めなかった{{slotNames}}はファイルに含まれません。',
    import: '読み込む',
    importDescription: '全20スロットをファイルから復元',
    confirmTitle: 'ボタンを読み込みますか？',
    confirmMessage: '{{changes}}\n元には戻せません。',
    changes: {
      replaced: '上書き：{{slotNames}}',
      emptied: '消去：{{slotNames}}',
      added: '追加：{{slotNames}}',
    },
    imported: 'ボタンを読み込みました',
    unchanged: 'この端末にはすでに同じボタンがあります',
    writeFailed: 'すべてを保存できませんでした。空き容量を増やして読み込み直してください。',
    errors: {
      readFailed: 'ファイルを開けませんでした。何も変更していません。',
      tooLarge: 'ファイルが1 MBを超えています。TiltPadで書き出したファイルを選んでください。',
      invalidEncoding: 'UTF-8のテキストではありません。UTF-8で保存するか、書き出し直してください。',
      invalidJson: '正しいJSONではありません。カンマと引用符を確認するか、書き出し直してください。',
      unknownFormat: 'TiltPadのファイルではありません。「format」か「version」が正しくありません。',
      newerVersion: '新しいTiltPadで作られたファイルです。アプリを更新してください。',
      invalidList: 'ファイルに「{{field}}」のリストがありません。何も変更していません。',
      invalidSlotNumber:
        '「{{field}}」の{{entryNumber}}件目には1〜10の「slot」が必要です。何も変更していません。',
      duplicateSlot: 'ファイルに{{slotName}}が2つあります。何も変更していません。',
      invalidField: '{{slotName}}：「{{field}}」がないか、正しくありません。何も変更していません。',
      invalidPoseField:
        '{{slotName}}のポーズ{{poseNumber}}：「{{field}}」がないか、正しくありません。何も変更していません。',
    },
  },
};
