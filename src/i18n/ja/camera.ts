import type { cameraTexts as englishTexts } from '../en/camera';

export const cameraTexts: typeof englishTexts = {
  camera: {
    title: 'カメラ',
    frame: 'ロボットが見ている画像',
    takenAt: '撮影時刻 {{time}}',
    pending: '画像を取得しています…',
    refresh: '更新',
    retry: '再試行',
    unavailable: '画像を取得できません',
  },
  live: {
    button: 'ライブ',
    picture: 'ライブ映像',
    lookHint: 'タップした方を向く',
    pendingHint: '映像を待っています',
    oldHint: 'この映像に頼らない',
    old: '古い映像',
    oldWhileDriving: '古い映像。Wi-Fiが遅いため走行中は更新されません',
    oldAfterFailure: '古い映像。再試行しています',
  },
};
