import type { detail as english } from '../en/detail';

export const detail: typeof english = {
  share: '概要を共有',
  more: 'その他の操作',
  addNote: 'メモを追加',
  addPhoto: '写真を追加',
  beforeYouDecide: '決める前に',
  facts: {
    area: '専有面積',
    built: '{{builtYear}}年築',
    floor: '所在階',
    totalFloors: '{{totalFloors}}階建',
    station: '最寄り駅',
    walk: '徒歩{{walkMinutes}}分',
  },
  status: { title: '検討状況', change: '検討状況：{{status}}。変更する' },
  menu: {
    refresh: 'データを再取得',
    openListing: '掲載ページを開く',
    archive: 'アーカイブする',
    archiveHint: '記録は残し、一覧と比較から外します',
    archived: 'アーカイブしました',
    restore: '一覧に戻す',
  },
  delete: {
    title: '物件を削除しますか？',
    message: '「{{name}}」と、そのメモ・写真をこの端末から削除します。元には戻せません。',
    confirm: '物件を削除',
    done: '物件を削除しました',
  },
  compare: {
    add: '比較に追加',
    open: '比較表を見る',
    remove: '比較から外す',
    full: '比較できるのは{{maxCount}}件までです。先にどれかを外してください。',
  },
  snapshot: {
    fetched: '{{date}} 取得',
    updating: '更新中（{{date}} 取得）',
    outOfDate: '古いデータです（{{date}} 取得）',
    notChecked: 'まだ確認できていません',
    loading: '公的データを取得しています…',
    offline: 'オンラインに戻ると自動で取得します。',
    keyMissing: '公的データの取得には、国土交通省の無料APIキーが必要です。',
    keyRejected: '有効なAPIキーが登録されると取得します。',
    error: '取得に失敗しました',
    errorMessage:
      '国土交通省のサービスから正しい応答がありませんでした。取得できるまでは「不明」として扱います。',
  },
  location: {
    missing: '住所を入力するとデータを取得できます',
    unrecognised: '住所を特定できませんでした。市区町村と町名をご確認ください。',
    townNotFound:
      '{{municipalityName}}までは特定できましたが、町名が見つかりません。町名を選ぶか、座標を貼り付けてください。',
    ambiguous: '当てはまる町名が複数あります。正しいものを選んでください。',
    add: '住所を入力',
    correct: '住所を修正',
  },
  apiKey: {
    missing: {
      title: '相場とハザードの確認には無料のキーが必要です',
      message:
        '成約価格・用途地域・ハザードは国土交通省のデータを使います。APIキーは申請から5営業日ほどでメールで届きます。ほかの機能はキーがなくても使えます。',
      action: 'キーを設定する',
    },
    rejected: {
      title: 'APIキーが受け付けられませんでした',
      message: 'キーが無効になっている可能性があります。有効なキーを入力すると、取得を再開します。',
      action: 'キーを入れ直す',
    },
    publisherRejected: {
      title: '現在、公的データを取得できません',
      message: '保存した記録に影響はありません。時間をおいて試すか、アプリを更新してください。',
      action: 'もう一度試す',
    },
  },
};
