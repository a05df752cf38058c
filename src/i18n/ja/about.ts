import type { aboutTexts as englishTexts } from '../en/about';

export const aboutTexts: typeof englishTexts = {
  about: {
    version: 'バージョン',
    privacy: '端末から送信される情報',
    withoutCrashReports:
      '操作、セリフ、ロボットのパスワードはロボットにだけ送ります。書き出したファイルは選んだ共有先に送ります。ほかには何も送信しません。',
    withCrashReports:
      '操作、セリフ、ロボットのパスワードはロボットにだけ送ります。書き出したファイルは選んだ共有先に送ります。クラッシュと起動の記録は機種名とランダムなIDを付けてGoogle Firebaseに送ります。ロボットのアドレスや入力した文章は含みません。',
  },
};
