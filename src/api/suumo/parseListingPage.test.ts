import fc from 'fast-check';
import { renderListingPage } from '../../../dev/standIns/listingPage';
import { SAMPLE_LISTINGS } from '../../../dev/standIns/listingSamples';
import { parseListingPage } from './parseListingPage';

const SAMPLE = SAMPLE_LISTINGS[2];
const SAMPLE_PAGE = renderListingPage(SAMPLE);

function parseCells(cells) {
  return parseListingPage(renderListingPage({ ...SAMPLE, cells: { 物件名: 'テスト', ...cells } }));
}

it('reads every field of a listing', () => {
  expect(parseListingPage(SAMPLE_PAGE)).toEqual({
    name: 'リバーコート西葛西',
    askingPriceYen: 49_800_000,
    areaM2: 70,
    builtYear: 1993,
    builtMonth: 3,
    floor: 2,
    totalFloors: 11,
    layout: '3LDK',
    structure: 'SRC',
    address: '東京都江戸川区西葛西６',
    station: '西葛西',
    walkMinutes: 12,
    mgmtFeeYen: 11_500,
    repairFundYen: 9_800,
    groundRentYen: 7_600,
    landTenure: 'leasehold',
    pin: { lat: 35.665, lon: 139.86 },
    municipalityCode: '13123',
  });
});

describe('labels', () => {
  it('does not read a value under a similar label', () => {
    const listing = parseCells({ 修繕積立基金: '30万円', 最多価格帯: '4000万円', ご住所: '東京都' });
    expect(listing).toMatchObject({ repairFundYen: null, askingPriceYen: null, address: null });
  });

  it('reads the summary table when the detailed rows are absent', () => {
    const listing = parseCells({
      '所在階/構造・階建': '12階/RC13階地下1階建',
      '完成時期（築年月）': '2008年6月',
      住所: '<p>東京都江東区木場３</p><p>[ <span>■</span><a href="#">周辺環境</a> ]</p>',
    });
    expect(listing).toMatchObject({
      floor: 12,
      totalFloors: 13,
      structure: 'RC',
      builtYear: 2008,
      address: '東京都江東区木場３',
    });
  });

  it('reads both pairs of a row in upper-case markup', () => {
    const row =
      '<TR><TH>所在階</TH><TD>5階</TD><TH>交通</TH><TD>京王線「仙川」歩9分<BR>京王線「柴崎」歩2分</TD></TR>';
    const html = SAMPLE_PAGE.replace(/<table[^]*<\/table>/, `<TABLE class="a" summary="表">${row}</TABLE>`);
    expect(parseListingPage(html)).toMatchObject({ floor: 5, station: '柴崎' });
  });

  it('ignores a table that is not a data table', () => {
    const otherUnit = '<table><tr><th>価格</th><td>9999万円</td></tr></table>';
    const html = SAMPLE_PAGE.replace('<body>', `<body>${otherUnit}`);
    expect(parseListingPage(html).askingPriceYen).toBe(49_800_000);
  });
});

describe('values', () => {
  it('leaves a value that is not stated blank', () => {
    expect(parseCells({ 間取り: '-' }).layout).toBeNull();
  });

  it('decodes entities', () => {
    expect(parseCells({ 物件名: 'A&amp;B&nbsp;&lt;棟&gt;' }).name).toBe('A&B\u00a0<棟>');
  });

  it('ignores a script in a cell', () => {
    expect(parseCells({ 価格: '<script>track("1円")</script>4980万円' }).askingPriceYen).toBe(49_800_000);
  });

  it('reads no other field from the name', () => {
    const listing = parseCells({ 物件名: 'JR「田端」駅徒歩5分 2460万円' });
    expect(listing).toMatchObject({ station: null, askingPriceYen: null });
  });

  it('truncates a long name without splitting a character', () => {
    expect(parseCells({ 物件名: `${'あ'.repeat(59)}𠮷田` }).name).toBe('あ'.repeat(59));
  });

  it("leaves the floor count blank when it is below the unit's floor", () => {
    const listing = parseCells({ 所在階: '14階', '構造・階建て': 'RC2階地下2階建' });
    expect(listing).toMatchObject({ floor: 14, totalFloors: null });
  });

  it.each([
    ['is absent', null],
    ['is outside Japan', { lat: 0, lon: 0 }],
  ])('has no pin when the map position %s', (_description, pin) => {
    expect(parseListingPage(renderListingPage({ ...SAMPLE, pin })).pin).toBeNull();
  });

  it('has no municipality code when a part of it is missing', () => {
    const html = renderListingPage({ ...SAMPLE, municipalityCode: '13' });
    expect(parseListingPage(html).municipalityCode).toBeNull();
  });
});

describe('refused pages', () => {
  it.each([
    ['a new build with the same tables', renderListingPage({ ...SAMPLE, listingTypeCode: '010' })],
    ['a used house', renderListingPage({ ...SAMPLE, listingTypeCode: '021' })],
    ['a result list', SAMPLE_PAGE.replace('gapSuumoPcForKr', 'gapSuumoPcForIchiran')],
    ['a page without a known label', renderListingPage({ ...SAMPLE, cells: { 向き: '南' } })],
    ['a page that ends inside its table', SAMPLE_PAGE.slice(0, SAMPLE_PAGE.indexOf('80万円'))],
    ['an empty page', ''],
  ])('refuses %s', (_description, html) => {
    expect(parseListingPage(html)).toBeNull();
  });

  it('refuses markup that nests beyond the depth limit', () => {
    expect(parseCells({ 価格: '<div>'.repeat(200_000) })).toBeNull();
  });
});

describe('for generated pages', () => {
  const OPTIONS = { seed: 20260815, numRuns: 200 };
  const fragment = fc.constantFrom(
    ...[
      '<td>',
      '</td>',
      '<th>',
      '</tr>',
      '<br>',
      '<!--',
      '</table>',
      '<script>',
      '&#x0;',
      'm2',
      '／月',
      '地代：',
    ],
    ...'0179９.,-～億万円年月階B線「」歩分<"',
  );
  const markup = fc.array(fragment, { maxLength: 12 }).map((fragments) => fragments.join(''));

  function findUnusableValues(listing) {
    const isUnusable = (value) => value === '' || (typeof value === 'number' && !Number.isFinite(value));
    return Object.values(listing ?? {}).filter(isUnusable);
  }

  it('returns no NaN and no empty text for any cell content', () => {
    const cells = fc.record(Object.fromEntries(Object.keys(SAMPLE.cells).map((label) => [label, markup])));
    const property = fc.property(cells, (generatedCells) => {
      expect(findUnusableValues(parseCells(generatedCells))).toEqual([]);
    });
    fc.assert(property, OPTIONS);
  });

  it('returns the true price or nothing for a page truncated anywhere', () => {
    const property = fc.property(fc.nat(SAMPLE_PAGE.length), (length) => {
      expect([undefined, 49_800_000]).toContain(
        parseListingPage(SAMPLE_PAGE.slice(0, length))?.askingPriceYen,
      );
    });
    fc.assert(property, OPTIONS);
  });

  // A quadratic pattern would need hours for a million characters, so the test would not finish.
  it.each(['<table ', '<table summary="表">', '[ ', '1', '地代', '「'])(
    'finishes a page with a million characters of %j',
    (unit) => {
      const listing = parseCells({ 諸費用: unit.repeat(1_000_000 / unit.length) });
      expect(listing?.groundRentYen ?? null).toBeNull();
    },
  );
});
