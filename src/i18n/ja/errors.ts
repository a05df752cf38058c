import { connectionErrorTexts } from './connectionErrors';
import type { errorTexts as englishTexts } from '../en/errors';

export const errorTexts: typeof englishTexts = {
  errors: {
    ...connectionErrorTexts,
    timeout: 'ロボットから応答がありません。',
    refused: 'ロボットが操作を拒否しました。',
    refusedWithReason: 'ロボットが操作を拒否しました：{{reason}}',
    disconnected: '接続が切れました',
    invalidReply: 'ロボットの応答を読み取れません。',
    invalidField: 'ロボットの「{{event}}」の「{{field}}」を読み取れません。',
    languageUnavailable: 'このロボットは$t(speechLanguages.{{language}})を話せません。',
    animationUnavailable: 'このボタンで使うPepperのモーションは、このロボットにありません。',
    blockedByObstacle: 'ロボットの進路に障害物があります。',
    chargingFlapOpen: '走行するには充電フラップを閉じてください。',
    driveInterrupted: '障害物の報告なしにロボットが停止しました。もう一度お試しください。',
    drivingForbidden: 'ロボットが走行を禁止しています。胸のボタンで理由を確認してください。',
    wakeUpForbidden: '今はロボットを起こせません。胸のボタンで理由を確認してください。',
    unexpected: '問題が発生しました。もう一度お試しください。',
  },
};
