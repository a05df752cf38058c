import type { connectionErrorTexts as englishTexts } from '../en/connectionErrors';

export const connectionErrorTexts: typeof englishTexts = {
  unreachable: 'ロボットに接続できません。同じWi-Fiですか？',
  unauthorized: 'ログインが必要なロボットには対応していません。',
  unsupportedRobot: 'このロボットはPepperではないため操作できません。',
  setupWizardUnfinished: '先にロボットのタブレットで初期設定を終えてください。',
  unsupportedProtocol:
    'このアドレスの機器は応答しましたが、TiltPadが対応するロボットではありません。',
};
