import type { priceHistory as english } from '../en/priceHistory';

export const priceHistory: typeof english = {
  title: '価格の履歴',
  unchanged: '{{date}}以降、変更の記録はありません',
  changedOn: '{{date}}に変更',
  previousPrice: '変更前 {{price}}',
  firstRecorded: '{{date}} · 最初の記録',
  showAll: '{{entryCount}}件すべて',
  noListing: '編集画面で掲載ページのURLを登録すると、変更を確認できます。',
  remove: {
    hint: '誤って入力した価格は削除できます。',
    label: '{{date}}の{{price}}を削除',
    title: '価格を削除しますか？',
    message: '{{date}}の{{price}}を履歴から削除します。',
    latestMessage: '{{date}}の{{price}}を削除し、販売価格を{{previousPrice}}に戻します。',
    confirm: '削除する',
  },
  check: {
    action: '掲載内容を再確認',
    unchanged: '掲載内容に変更はありませんでした',
    changedTitle: '掲載内容が変わりました',
    changedMessage: '反映する項目を選んでください。選んだ項目以外は変更しません。',
    change: '{{label}}：{{savedValue}}から{{listedValue}}へ',
    userValue: '手入力した項目',
    coordinatesDiscarded: '住所を更新すると、入力した座標は削除されます。',
    blank: '未入力',
    apply_one: '{{count}}項目を反映',
    apply_other: '{{count}}項目を反映',
    keep: '今の内容のままにする',
    applied: '掲載内容を反映しました',
    endedTitle: '掲載が終了したようです',
    endedMessage:
      '成約や売り止めのほか、別のURLで再掲載された可能性もあります。不動産会社にご確認ください。登録内容は変更していません。',
    archive: 'この物件をアーカイブ',
    failedTitle: '確認できませんでした',
  },
};
