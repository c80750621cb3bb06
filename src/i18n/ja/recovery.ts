import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  loaded: 'データを読み込みました',
  loadFailed: {
    title: 'データを開けません',
    message: 'データは変更していません。続くときは、空き容量を増やして端末を再起動してください。',
    uninstallWarning: 'アプリを削除するとメモや写真も消えます。削除しないでください。',
    stillFailing: 'まだデータを開けません。',
  },
  renderFailed: {
    title: '問題が発生しました',
    message: '保存したデータは残っています。続くときは、書き出して控えを保管してください。',
  },
  unreadable: {
    notice_one: '読み込めないデータが{{count}}件あります',
    notice_other: '読み込めないデータが{{count}}件あります',
    open: '対処方法を見る',
    title: '読み込めないデータ',
    message: '次のデータは消さずに端末へ残してあります。ほかのデータはそのまま使えます。',
    kinds: {
      property_one: '物件{{count}}件',
      property_other: '物件{{count}}件',
      note_one: 'メモ{{count}}件',
      note_other: 'メモ{{count}}件',
      photo_one: '写真{{count}}枚',
      photo_other: '写真{{count}}枚',
      publicData_one: '物件{{count}}件分の公的データ',
      publicData_other: '物件{{count}}件分の公的データ',
      settings_one: '設定',
      settings_other: '設定',
    },
    reasons: {
      corrupt: 'データが壊れています。以前に書き出したファイルがあれば、設定から読み込んで復元できます。',
      newerVersion: '新しいバージョンの住みくらべで保存されています。アプリを更新してください。',
      readFailed: '端末から読み出せませんでした。もう一度試すか、端末を再起動してください。',
    },
    hide: '今は表示しない',
    stillUnreadable: 'まだ読み込めないデータがあります。',
  },
};
