import type { connectTexts as englishTexts } from '../en/connect';

export const connectTexts: typeof englishTexts = {
  connect: {
    addressLabel: 'ロボットのIPアドレス',
    connect: '接続',
    recent: '最近の接続先',
    hint: 'スマートフォンとロボットを同じWi-Fiにつないでください。',
    addressHint: 'Pepperは胸のボタンを押すとアドレスを読み上げます。',
    invalidAddress: '正しいIPv4アドレスを入力してください',
    noWifi: 'スマートフォンをロボットのWi-Fiに接続してください',
    mobileData: 'モバイルデータ通信が使われています。オフにしてお試しください。',
    localNetwork: '接続には「ローカルネットワーク」の許可が必要な場合があります。',
    openSystemSettings: '端末の設定を開く',
  },
};
