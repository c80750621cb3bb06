export const MINISTRY_BASE_URL = 'https://www.reinfolib.mlit.go.jp/ex-api/external';
export const API_KEY_HEADER = 'Ocp-Apim-Subscription-Key';

export const ENDPOINTS = {
  sales: 'XIT001',
  municipalities: 'XIT002',
  zoning: 'XKT002',
  liquefaction: 'XKT025',
  flood: 'XKT026',
  stormSurge: 'XKT027',
  tsunami: 'XKT028',
  landslide: 'XKT029',
} as const;

export type EndpointName = keyof typeof ENDPOINTS;

/** The body of the 404 that the sales endpoint sends in place of an empty list. */
export const NO_ROWS_MESSAGE = '検索結果がありません。';
