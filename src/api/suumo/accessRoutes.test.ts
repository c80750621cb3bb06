import { parseAccessCell } from './accessRoutes';

it.each([
  ['小田急線「喜多見」歩4分', '喜多見', 4],
  ['ＪＲ山手線「田端」徒歩１０分', '田端', 10],
  ['新交通ゆりかもめ「豊洲」歩4分', '豊洲', 4],
  ['つくばエクスプレス「青井」歩7分', '青井', 7],
  ['多摩都市モノレール「万願寺」歩3分', '万願寺', 3],
])('reads the walk of %s', (text, station, walkMinutes) => {
  expect(parseAccessCell(text)).toEqual({ station, walkMinutes });
});

it.each([
  ['東京メトロ東西線「西葛西」バス15分船堀駅歩1分', '西葛西'],
  ['ＪＲ南武線「南多摩」車1.8km', '南多摩'],
])('leaves the walk blank for the indirect route %s', (text, station) => {
  expect(parseAccessCell(text)).toEqual({ station, walkMinutes: null });
});

it.each(['小田急バス', '神奈川中央交通', '王23系統', '黒01', '鶴川緑山住宅循環', '西武バス荻窪線'])(
  'skips a stop of the bus operator %s',
  (operator) => {
    expect(parseAccessCell(`${operator}「団地前」歩3分`)).toEqual({ station: null, walkMinutes: null });
  },
);

it('chooses the shortest direct walk', () => {
  const text = '東西線「西葛西」バス5分団地歩1分\n東西線「葛西」歩12分\n京葉線「葛西臨海公園」歩9分';
  expect(parseAccessCell(text)).toEqual({ station: '葛西臨海公園', walkMinutes: 9 });
});

it('chooses the first of equal walks', () => {
  expect(parseAccessCell('三田線「春日」歩5分\n南北線「後楽園」歩5分').station).toBe('春日');
});
