import type { share as english } from '../en/share';

export const share: typeof english = {
  propertyTitle: '概要を共有',
  includeNotes: 'メモを含める',
  preview: 'プレビュー',
  shareText: 'テキストで共有',
  comparisonTitle: '{{propertyCount}}件の物件比較',
  bestLegend: '{{mark}}は各項目で最も良い値',
  line: '{{label}}：{{value}}',
  valueSeparator: ' ',
  notes: 'メモ',
  propertyNotes: '{{columnTag}}のメモ',
  estimate: '類似住戸の推定価格：{{price}}（80%の範囲 {{low}}〜{{high}}）、販売価格との差 {{difference}}',
  median: '取引{{saleCount}}件の中央値：{{unitPrice}}',
};
