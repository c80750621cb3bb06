import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  weights: {
    title: 'スコアの重み',
    sliderLabel: '{{axis}}の重み',
    sliderValue: '{{weight}}（最大{{maxWeight}}）',
    ignored: '計算に含めない',
    allZero: '重みがすべて0のため、総合スコアを計算できません。どれかを1以上にしてください。',
    ranking: 'この重みでの総合スコア上位',
  },
  language: { title: '言語', system: '端末の設定に合わせる', en: 'English', ja: '日本語' },
  loan: {
    title: '住宅ローン',
    example: 'この数字は一例です。金融機関の条件に書き換えてください。',
    previewTitle: '{{price}}の物件のローン返済額',
    atHigherRate: '金利が高い場合',
    principal: '借入額',
    footnote: 'すべての物件に使います。元利均等返済、金利一定、ボーナス返済なしで計算します。',
    saved: 'ローンの条件を保存しました',
    fields: {
      annualRatePercent: {
        label: '金利',
        suffix: '%（年利）',
        error: '金利は{{min}}〜{{max}}%で入力してください',
      },
      termYears: {
        label: '返済期間',
        suffix: '年',
        error: '返済期間は{{min}}〜{{max}}年の整数で入力してください',
      },
      downPaymentPercent: {
        label: '頭金',
        suffix: '%（物件価格比）',
        error: '頭金は物件価格の{{min}}〜{{max}}%で入力してください',
      },
    },
  },
  apiKey: {
    title: '国土交通省のAPIキー',
    status: {
      loading: '読み込み中',
      missing: '公的データの取得に必要です',
      available: 'この端末に保存済み',
      rejected: '使えなくなっています',
    },
    savedTitle: 'キーは保存済みです',
    savedMessage: 'このキーで相場・用途地域・ハザードを取得します。',
    rejectedTitle: '保存したキーが使えなくなっています',
    rejectedMessage: '失効した可能性があります。入力し直すか、新しく申請してください。',
    guideTitle: 'キーの取得方法（無料）',
    guideIntro:
      '相場・用途地域・ハザードの取得には、国土交通省が利用者ごとに発行するキーが必要です。ほかの機能はキーなしで使えます。',
    steps: {
      apply: '国土交通省のサイトで氏名・メールアドレス・利用目的を入力します。個人でも申請できます。',
      wait: '5営業日ほどでキーがメールで届きます。',
      paste: 'メールからコピーして、この画面に貼り付けます。',
    },
    applyLink: '申請フォームを開く',
    field: 'APIキー',
    newField: '新しいAPIキー',
    placeholder: 'キーを貼り付け',
    show: 'キーを表示',
    hide: 'キーを隠す',
    storage: '端末の保護された領域に保存します。国土交通省以外には送らず、書き出しにも含めません。',
    submit: '確認して保存',
    checking: '確認しています…',
    saved: 'キーを保存しました',
    errors: {
      empty: '国土交通省からのメールにあるキーを貼り付けてください。',
      rejected: 'このキーは受け付けられませんでした。全体をコピーできているか確認してください。',
      unreachable:
        '国土交通省に接続できず、キーを確認・保存できませんでした。通信できる場所でお試しください。',
    },
    remove: 'キーを削除',
    removeTitle: 'キーを削除しますか？',
    removeMessage: '取得済みのデータは残ります。もう一度キーを入力するまで、新しいデータは取得しません。',
    removeConfirm: '削除する',
    removed: 'キーを削除しました',
  },
  cache: {
    title: '公的データを消去',
    subtitle: 'メモと写真は残ります',
    confirmTitle: '公的データを\n消去しますか？',
    confirmMessage:
      '相場・用途地域・ハザードを消去し、通信できるときに取得し直します。それまでスコアは一部のみになります。物件・メモ・写真は残ります。',
    confirm: '消去する',
    cleared: '公的データを消去しました',
  },
  version: 'バージョン {{version}}',
};
