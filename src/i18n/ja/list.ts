import type { list as english } from '../en/list';

export const list: typeof english = {
  add: '物件を追加',
  pasteUrl: 'URLを貼り付ける',
  pasteUrlHint: 'SUUMOの掲載ページから自動で入力します',
  enterManually: '手入力で追加',
  enterManuallyHint: '価格・面積・築年だけでも登録できます',
  all: 'すべて',
  filter: '検討状況で絞り込む',
  empty: {
    title: 'まだ物件がありません',
    message: '気になるマンションを登録すると、成約相場との差、用途地域、5つのハザードを確認できます。',
    privacy: '登録不要。記録はこの端末だけに保存。',
  },
  search: { open: '検索', close: '検索を閉じる', label: '物件名・住所・駅名' },
  noMatch: {
    title: '該当する物件がありません',
    message: 'キーワードや検討状況を変えてみてください。',
    action: 'すべての物件を表示',
  },
  allArchived: {
    title: 'すべての物件がアーカイブ済みです',
    message: '＋ボタンで新しく追加するか、アーカイブから戻せます。',
    action: 'アーカイブを表示',
  },
  sort: {
    title: '並べ替え',
    dateAdded: { label: '追加日', order: '新しい順' },
    overall: { label: '総合スコア', order: '高い順' },
    price: { label: '価格', order: '低い順' },
    unitPrice: { label: 'm²単価', order: '低い順' },
    estimateDifference: { label: '推定価格との差', order: '推定価格を下回る順' },
  },
  card: {
    walk: '徒歩{{walkMinutes}}分',
    deviation: '中央値比 {{percent}}',
    estimateDifference: '推定比 {{percent}}',
    fewSales: '成約事例が不足',
    priceUnchecked: '相場 未確認',
    hazardsUnchecked: 'ハザード 未確認',
    hazardsOutside: 'ハザード想定区域外',
    hazardsPartial: 'ハザード 一部のみ {{knownHazardCount}}/5',
    worseNearby: '周辺により高いレベル',
    checking: '確認中…',
    outOfDate: '古いデータ',
  },
};
