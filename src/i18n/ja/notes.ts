import type { notes as english } from '../en/notes';

export const notes: typeof english = {
  title: 'メモ',
  new: '新しいメモ',
  editTitle: 'メモを編集',
  empty: {
    title: 'メモはまだありません',
    message: '内見で気づいたことや、担当者から聞いた話を残せます。',
    action: 'メモを書く',
  },
  showAll: 'すべて表示（{{total}}件）',
  showFewer: '表示を減らす',
  edited: '{{time}} 更新',
  written: '{{time}} 作成',
  writtenAndEdited: '{{time}}（編集済み）',
  label: 'メモ',
  placeholder: '日当たり、音、周辺の様子、確認したいことなど',
  saved: 'メモを保存しました',
  deleted: 'メモを削除しました',
  delete: {
    open: 'メモを削除',
    title: 'メモを削除しますか？',
    message: '削除すると元に戻せません。',
  },
  counter: {
    excess: '{{excess}}文字オーバー',
    error: '{{maxLength}}文字以内にすると保存できます。',
  },
};
