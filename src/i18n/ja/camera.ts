import type { cameraTexts as englishTexts } from '../en/camera';

export const cameraTexts: typeof englishTexts = {
  camera: {
    title: 'カメラ',
    frame: 'ロボットが見ている画像',
    takenAt: '撮影時刻 {{time}}',
    refresh: '更新',
    retry: '再試行',
    unavailable: '画像を取得できません',
  },
};
