import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: '写真',
  add: '写真を追加する',
  seeAll: 'すべて見る（{{total}}枚）',
  cover: 'カバー',
  position: '{{number}} / {{total}}',
  label: '写真{{number}}',
  labelWithCaption: '写真{{number}}：{{caption}}',
  empty: {
    title: '写真はまだありません',
    message: '内見の写真を物件ごとに残せます。1枚目がカバー写真になります。',
  },
  camera: { title: '写真を撮る', subtitle: 'このアプリ内にのみ保存されます' },
  library: { title: 'ライブラリから選ぶ', subtitle: '一度に{{maxCount}}枚まで' },
  permissionDenied: {
    message: 'カメラの許可がオフです',
    detail: '撮影するには、端末の設定でカメラを許可してください。ライブラリの写真はこのまま追加できます。',
  },
  cameraUnavailable: {
    message: 'カメラを使用できません',
    detail: 'この端末には使用できるカメラがありません。ライブラリの写真は追加できます。',
  },
  openSettings: '端末の設定を開く',
  failed: '写真を読み込めませんでした。もう一度試すか、別の写真を選んでください。',
  added_one: '写真を追加しました',
  added_other: '写真を{{count}}枚追加しました',
  partlyAdded: '{{total}}枚中{{addedCount}}枚を追加しました。残りは読み込めませんでした。',
  missing: {
    short: 'ファイルなし',
    title: '写真のファイルが見つかりません',
    message: '以前に書き出したデータを設定から読み込むと復元できます。不要なら削除してください。',
  },
  addedAt: '{{time}} 追加',
  previous: '前の写真',
  next: '次の写真',
  caption: {
    label: '写真の説明',
    add: '説明を追加',
    edit: '説明を編集：{{caption}}',
    placeholder: '例：リビング（南向き）',
  },
  deleted: '写真を削除しました',
  delete: {
    open: '写真を削除',
    title: '写真を削除しますか？',
    message: '削除すると元に戻せません。端末のライブラリにある写真は残ります。',
  },
};
