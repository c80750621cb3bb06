import fc from 'fast-check';
import { createFakeGeocoder } from '../../../test/fakes/geocoder';

const TOWN_NAMES_BY_CODE = {
  '01101': '北三条西一丁目 北三条西十一丁目 北三十条西一丁目',
  '01104': '南郷通一丁目北 南郷通一丁目南',
  '01233': '鹿島町',
  '02203': '河原木 大字河原木',
  '07213': '保原町',
  '11222': '大字蒲生 蒲生茜町 蒲生一丁目',
  '12230': '八街ほ 八街ろ',
  '13101': '紀尾井町 五番町 霞が関一丁目 丸の内一丁目',
  '13103': '六本木一丁目 六本木二丁目 虎ノ門一丁目',
  '13104': '四谷三栄町 四ツ谷 西新宿一丁目',
  '13108': '豊洲一丁目 豊洲二丁目 豊洲十二丁目 東雲一丁目',
  '13206': '宮西町二丁目',
  '13401': '三根',
  '14104': '住吉町一丁目 山下町',
  '14132': '鹿島田 鹿島田一丁目',
  '14152': '上溝',
  '17201': '松島二丁目 松島町 高岡町 泉野一丁目',
  '21362': '大字関ケ原',
  '22138': '元城町 三方原町',
  '22139': '貴布祢 細江町気賀',
  '22219': '一丁目 二丁目',
  '23208': '池麸町 中ノ町 中之町',
  '23204': '塩草が丘1丁目 塩草が丘一丁目',
  '23233': '助七 助七一丁目',
  '26104': '上本能寺前町 山本町 五丁目 寺町 守山町 下大阪町 二丁目',
  '26106': '材木町 難波町 稲荷町 材木町 上之町',
  '27146': '新金岡町四丁',
  '30201': '七番丁',
  '30428': '潮岬',
  '34101': '住吉町',
  '34208': '府川町',
  '40344': '大字須惠',
  '46201': '山下町',
};

// The towns of a municipality lie 1.1 km apart from south to north, except the duplicate rows of 23204.
const TOWNS_BY_CODE = Object.fromEntries(
  Object.entries(TOWN_NAMES_BY_CODE).map(([code, names]) => [
    code,
    names
      .split(' ')
      .map((name, index) => ({ name, lat: code === '23204' ? 35 : 35 + index / 100, lon: 139 })),
  ]),
);

const geocoder = createFakeGeocoder(TOWNS_BY_CODE);

function formatMatch({ municipality, town }) {
  return `${municipality.code} ${town}`;
}

function geocodeToText(address) {
  const result = geocoder.geocodeAddress(address);
  return result.kind === 'town' ? formatMatch(result.match) : result.kind;
}

function listCandidates(address) {
  return geocoder.geocodeAddress(address).candidates.map(formatMatch);
}

describe('address spellings', () => {
  it.each([
    ['a hyphenated chome', '東京都江東区豊洲2-1-9', '13108 豊洲二丁目'],
    ['full-width digits and counters', '東京都江東区豊洲２丁目１番９号', '13108 豊洲二丁目'],
    ['a chome in kanji', '東京都江東区豊洲二丁目', '13108 豊洲二丁目'],
    ['a bare chome number', '東京都江東区豊洲２', '13108 豊洲二丁目'],
    ['a two-digit chome', '東京都江東区豊洲12-1', '13108 豊洲十二丁目'],
    ['the long vowel mark as a dash', '江東区豊洲２ー１ー９', '13108 豊洲二丁目'],
    ['a minus sign as a dash', '江東区豊洲2−1', '13108 豊洲二丁目'],
    ['の between numbers', '江東区豊洲2の1の9', '13108 豊洲二丁目'],
    ['katakana ニ for 二', '江東区豊洲ニ丁目', '13108 豊洲二丁目'],
    ['a building after a bare chome', '江東区豊洲1 2番館', '13108 豊洲一丁目'],
    ['a building name directly after the chome', '江東区豊洲２豊洲タワー', '13108 豊洲二丁目'],
    ['half-width kana', '港区虎ﾉ門1-2', '13103 虎ノ門一丁目'],
    ['a variation selector', '江東区豊\u{e0100}洲2-1', '13108 豊洲二丁目'],
    ['a country and a postal code', '日本、〒135-0061 東京都江東区豊洲2-1', '13108 豊洲二丁目'],
    ['a label and quotes', '所在地：「東京都江東区豊洲2-1」', '13108 豊洲二丁目'],
    ['a repeated prefecture', '東京都東京都江東区豊洲2', '13108 豊洲二丁目'],
    ['a prefecture without its suffix', '東京江東区豊洲2', '13108 豊洲二丁目'],
    ['丁 for 丁目 in Sakai', '堺市北区新金岡町4丁目1-8', '27146 新金岡町四丁'],
    ['an omitted county', '和歌山県串本町潮岬12', '30428 潮岬'],
    ['a misspelt county', '和歌山県東室郡串本町潮岬12', '30428 潮岬'],
    ['an omitted island', '東京都八丈町三根1', '13401 三根'],
    ['a variant kanji in the municipality', '福岡県糟屋郡須恵町須恵1', '40344 大字須惠'],
    ['a city that two prefectures have', '府中市宮西町2-24', '13206 宮西町二丁目'],
    ['an omitted prefecture that the city repeats', '鹿児島市山下町', '46201 山下町'],
    ['a ward without its city', '中区山下町1', '14104 山下町'],
    ['a city without its ward', '相模原市上溝45', '14152 上溝'],
    ['spaces inside the name', '京都市　下京区 上之町999', '26106 上之町'],
    ['ヶ for ケ', '関ケ原町関ヶ原1701', '21362 大字関ケ原'],
    ['ヶ for が', '千代田区霞ヶ関1-1', '13101 霞が関一丁目'],
    ['之 for の', '千代田区丸之内1-1', '13101 丸の内一丁目'],
    ['ッ for ツ', '新宿区四ッ谷', '13104 四ツ谷'],
    ['an omitted particle', '港区虎門1-2', '13103 虎ノ門一丁目'],
    ['a variant kanji', '津島市池麩町', '23208 池麸町'],
    ['one of two names that differ by a variant', '津島市中之町1', '23208 中之町'],
    ['a name that starts with a shorter town', '越谷市蒲生茜町9-3', '11222 蒲生茜町'],
    ['an omitted 大字', '越谷市蒲生3795', '11222 大字蒲生'],
    ['a 小字 after the town', '越谷市大字蒲生字一ノ山15', '11222 大字蒲生'],
    ['a 小字 inside the town', '八街市八街字佐倉道ほ661-1', '12230 八街ほ'],
    ['a name without 町 beside one with it', '金沢市松島2-3', '17201 松島二丁目'],
    ['a name with 町 beside one without it', '金沢市松島町2-3', '17201 松島町'],
    ['a dropped 町', '金沢市高岡9-1', '17201 高岡町'],
    ['an added 町', '金沢市泉野町1-2', '17201 泉野一丁目'],
    ['番町 for 番丁', '和歌山市7番町19', '30201 七番丁'],
    ['Kyoto directions', '中京区寺町通御池上る上本能寺前町488', '26104 上本能寺前町'],
    ['Kyoto directions that count blocks', '中京区河原町通四条上る二丁目下大阪町3', '26104 下大阪町'],
    ['Kyoto streets without a direction', '中京区富小路通御池守山町12-3', '26104 守山町'],
    ['Kyoto directions after the town', '中京区山本町寺町通二条下る366', '26104 山本町'],
    ['a Sapporo direction after the chome', '白石区南郷通1-北22-1', '01104 南郷通一丁目北'],
    ['an abbreviated Sapporo grid', '札幌市中央区北3西1-2', '01101 北三条西一丁目'],
    ['a room number after the lot', '中京区山本町999番地おはようビル205号室', '26104 山本町'],
    ['a lot number that starts like a chome', '幸区鹿島田1004番地', '14132 鹿島田'],
    ['a one-digit lot number', '幸区鹿島田1番地', '14132 鹿島田'],
    ['a chome where none exists', '千代田区紀尾井町1丁目3番地', '13101 紀尾井町'],
    ['a chome without a town name', '下田市2-4-26', '22219 二丁目'],
    ['a name that ends in a numeral', '清須市助七1-5', '23233 助七一丁目'],
    ['a town that the table lists twice', '瀬戸市塩草が丘1-2', '23204 塩草が丘1丁目'],
    ['a merged Hamamatsu ward', '浜松市中区元城町103', '22138 元城町'],
    ['the renamed Hamamatsu ward', '浜松市浜北区貴布祢3000', '22139 貴布祢'],
    ['the southern part of the split Hamamatsu ward', '浜松市北区三方原町1', '22138 三方原町'],
    ['the northern part of the split Hamamatsu ward', '浜松市北区細江町気賀305', '22139 細江町気賀'],
  ])('resolves %s', (_kind, address, expected) => {
    expect(geocodeToText(address)).toBe(expected);
  });

  it('places a town without its chome at the mean of the chome points', () => {
    expect(geocoder.geocodeAddress('東京都港区六本木').match).toEqual({
      municipality: { code: '13103', name: '港区', prefectureName: '東京都' },
      town: '六本木',
      precision: 'townWithoutChome',
      lat: 35.005,
      lon: 139,
    });
  });

  it('does not substitute another chome for one that does not exist', () => {
    expect(geocodeToText('東京都港区六本木9-1')).toBe('13103 六本木');
  });

  it('resolves a chome however its numbers are written', () => {
    const chome = fc.constantFrom('2', '２', '二');
    const separator = fc.constantFrom('-', '－', 'ー', '−', '丁目', ' ', 'の');
    const prefix = fc.constantFrom('', '東京都', '〒135-0061 東京都');
    fc.assert(
      fc.property(prefix, chome, separator, fc.integer({ min: 1, max: 9999 }), (start, number, dash, lot) => {
        expect(geocodeToText(`${start}江東区豊洲${number}${dash}${lot}`)).toBe('13108 豊洲二丁目');
      }),
      { seed: 1 },
    );
  });
});

describe('ambiguous addresses', () => {
  it('selects no municipality when two cities have the ward and the town', () => {
    expect(geocoder.geocodeAddress('中区住吉町')).toMatchObject({ kind: 'ambiguous', municipality: null });
  });

  it('offers each city that has the ward and the town', () => {
    expect(listCandidates('中区住吉町')).toEqual(['14104 住吉町', '34101 住吉町']);
  });

  it('distinguishes towns of one name by their neighbours and keeps the ward', () => {
    expect(geocoder.geocodeAddress('京都市下京区材木町')).toMatchObject({
      kind: 'ambiguous',
      municipality: { code: '26106' },
      candidates: [
        { town: '材木町', nearbyTown: '難波町' },
        { town: '材木町', nearbyTown: expect.stringMatching(/稲荷町|上之町/) },
      ],
    });
  });

  it('does not choose between a town and the 大字 of the same name', () => {
    expect(listCandidates('八戸市河原木1')).toEqual(['02203 河原木', '02203 大字河原木']);
  });

  it.each(['府中市', '伊達市', '横浜市'])('gives %s alone no municipality', (address) => {
    expect(geocoder.geocodeAddress(address)).toEqual({
      kind: 'ambiguous',
      municipality: null,
      candidates: [],
    });
  });
});

describe('addresses without a known town', () => {
  it('keeps the municipality of an abolished town and suggests its successor', () => {
    expect(geocoder.geocodeAddress('新宿区三栄町17')).toMatchObject({
      kind: 'municipality',
      municipality: { code: '13104' },
      candidates: [{ town: '四谷三栄町' }],
    });
  });

  it('suggests the typed chome of a misspelt town first', () => {
    expect(listCandidates('江東区豊州2-1')).toEqual([
      '13108 豊洲二丁目',
      '13108 豊洲一丁目',
      '13108 豊洲十二丁目',
    ]);
  });

  it('does not read a Kyoto street as a town', () => {
    expect(geocodeToText('中京区寺町通御池上る')).toBe('municipality');
  });

  it('offers, and does not assume, the municipality of a town typed alone', () => {
    expect(geocodeToText('豊洲2-1-9')).toBe('unrecognised');
    expect(listCandidates('豊洲2-1-9')).toEqual(['13108 豊洲二丁目']);
  });

  it.each(['', ' ', '東京都', '1 Main Street', 'constructor'])('does not recognise "%s"', (address) => {
    expect(geocoder.geocodeAddress(address)).toEqual({ kind: 'unrecognised', candidates: [] });
  });

  it('refuses an address of more than 200 characters', () => {
    expect(geocodeToText('江東区豊洲2-'.padEnd(201, '1'))).toBe('unrecognised');
  });

  it('returns only finite points for arbitrary text', () => {
    const fragment = fc.constantFrom(
      ...'東京都 中京区 江東区 豊洲 通 上る 丁目 字 十 二 1 - ( [ \\ * 町'.split(' '),
    );
    const address = fc.array(fc.oneof(fragment, fc.string({ unit: 'binary', maxLength: 3 })), {
      maxLength: 20,
    });
    fc.assert(
      fc.property(address, (parts) => {
        const result = geocoder.geocodeAddress(parts.join(''));
        const matches = result.kind === 'town' ? [result.match] : result.candidates;
        expect(matches.every(({ lat, lon }) => Number.isFinite(lat + lon))).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
