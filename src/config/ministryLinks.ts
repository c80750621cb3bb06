export const MINISTRY_HOME_URL = 'https://www.reinfolib.mlit.go.jp/';
export const API_KEY_APPLICATION_URL = 'https://www.reinfolib.mlit.go.jp/api/request/';
