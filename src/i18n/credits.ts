/** The ministry's API terms require these two sentences verbatim, in every language. */
export const MINISTRY_API_NOTICE =
  'このサービスは、国土交通省の不動産情報ライブラリのAPI機能を使用していますが、提供情報の最新性、正確性、完全性等が保証されたものではありません';
export const MINISTRY_SOURCE =
  '出典：国土交通省\u3000不動産情報ライブラリ（https://www.reinfolib.mlit.go.jp/）';

export const MINISTRY_PROCESSING_NOTICE =
  '「不動産取引価格情報」「成約価格情報」「都市計画決定GISデータ」「国土数値情報（洪水浸水想定区域・高潮浸水想定区域・津波浸水想定・土砂災害警戒区域）」「地形区分に基づく液状化の発生傾向図」（国土交通省）をもとに Sumikurabe が加工して作成';
