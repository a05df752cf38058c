import type { connectTexts as englishTexts } from '../en/connect';

export const connectTexts: typeof englishTexts = {
  connect: {
    addressLabel: 'ロボットのIPアドレス',
    addressPlaceholder: '例：192.168.1.40',
    connect: '接続',
    recent: '最近の接続先',
    hint: 'この端末とロボットを同じWi-Fiにつないでください。',
    addressHint: 'Pepperは胸のボタンを押すとアドレスを読み上げます。',
    invalidAddress: '正しいIPv4アドレスを入力してください',
    noWifi: 'この端末をロボットのWi-Fiに接続してください',
    mobileData: 'モバイルデータ通信が使われています。オフにしてお試しください。',
    localNetwork: '接続には「ローカルネットワーク」の許可が必要な場合があります。',
    openSystemSettings: '端末の設定を開く',
    identity: '{{name}}（NAOqi {{naoqiVersion}}）',
    password: {
      title: '{{ip}} にログイン',
      hint: 'パスワードはロボットを設定した方に確認してください。この端末に保存されます。',
      label: 'ロボットのパスワード',
      placeholder: '「nao」のパスワード',
      refused: 'パスワードが違います',
      show: 'パスワードを表示',
      hide: 'パスワードを隠す',
      enter: 'パスワードを入力',
      certificateTitle: 'お使いのロボットですか？',
      certificateWarning:
        '{{ip}} の機器の証明書が以前と異なります。ロボットを初期化した場合や、お使いの別のロボットがこのアドレスになった場合にのみ続けてください。',
    },
    savedPasswords: {
      title: '保存済みパスワード',
      forget: '削除',
      forgetPrompt: 'パスワードをすべて削除しますか？',
      forgetHint: '次に接続するときに再入力が必要になります。',
    },
  },
};
