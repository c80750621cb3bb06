import { normalizeDistrictName } from './districtName';

it.each([
  ['豊洲二丁目', '豊洲'],
  ['大字鰭ケ崎', '鰭ヶ崎'],
  ['新金岡町四丁', '新金岡町'],
  ['南郷通一丁目北', '南郷通'],
  ['北三条西十一丁目', '北３条西'],
  ['日本橋蛎殻町一丁目', '日本橋蠣殻町'],
  ['助七一丁目', '助七'],
])('gives the town %s and the district %s one key', (town, district) => {
  expect(normalizeDistrictName(town)).toBe(normalizeDistrictName(district));
});

it.each([
  ['一番町', '二番町'],
  ['松島', '松島町'],
  ['一丁目', '二丁目'],
])('gives %s and %s different keys', (first, second) => {
  expect(normalizeDistrictName(first)).not.toBe(normalizeDistrictName(second));
});
