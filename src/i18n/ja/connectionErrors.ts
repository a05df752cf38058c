import type { connectionErrorTexts as englishTexts } from '../en/connectionErrors';

export const connectionErrorTexts: typeof englishTexts = {
  unreachable: '接続できません。同じWi-Fiですか？',
  unauthorized: 'このロボットのログイン方式には対応していません。',
  passwordRequired: 'このロボットにはパスワードが必要です。',
  passwordRefused: 'パスワードが違います。',
  certificateChanged: 'ロボットの証明書が変わりました。',
  unsupportedRobot: 'このロボットはPepperではないため操作できません。',
  setupWizardUnfinished: '先にロボットのタブレットで初期設定を終えてください。',
  unsupportedProtocol:
    'このアドレスの機器は応答しましたが、TiltPadが対応するロボットではありません。',
};
