import { buildAssessments, buildComparisonContext, buildEstimate } from '../../../test/comparisonFactories';
import { buildNote, PROPERTY_IDS } from '../../../test/factories';
import { createComparisonSummary, createPropertySummary } from './summary';

const DISCLAIMER =
  'Scores and fetched data are for reference only and are not advice on property transactions.';
const CREDIT = '出典：国土交通省\u3000不動産情報ライブラリ（https://www.reinfolib.mlit.go.jp/）';

describe('createPropertySummary', () => {
  function summarizeProperty(column = {}, { notes = {}, language = 'en' } = {}) {
    const [assessment] = buildAssessments([column]);
    return createPropertySummary(assessment, notes, buildComparisonContext({ language })).split('\n');
  }

  it('opens with the name, the address and the overall score', () => {
    expect(summarizeProperty().slice(0, 4)).toEqual([
      'パークサイド木場',
      '東京都江東区木場三丁目',
      '',
      'Overall score: 88',
    ]);
  });

  it('states a deeper flood near a town centre', () => {
    const lines = summarizeProperty({
      locationPrecision: 'town',
      publicData: { nearbyLevels: { flood: 3 } },
    });
    expect(lines).toContain('・Flood: Outside mapped zones (Up to 3–5 m within 300 m)');
  });

  it('states the price in full', () => {
    expect(summarizeProperty({ askingPriceYen: 123_450_000 }, { language: 'ja' })).toContain(
      '販売価格：1億2,345万円',
    );
  });

  it('gives the estimate with its range and the difference', () => {
    expect(summarizeProperty({ publicData: { market: { estimate: buildEstimate(56_000_000) } } })).toContain(
      '・Similar units today: ¥56M (80% range ¥47.6M–¥64.4M); the asking price differs by −¥5.6M',
    );
  });

  it('says when there is no estimate', () => {
    expect(summarizeProperty()).toContain('Against the estimate: No data');
  });

  it('states an unknown fact as unknown', () => {
    expect(summarizeProperty({ floor: null })).toContain('Floor: Unknown');
  });

  it('lists all five hazards, including one that is not published', () => {
    const lines = summarizeProperty({ publicData: { hazardLevels: { flood: 3, tsunami: null } } });
    const firstIndex = lines.indexOf('Worst hazard: Level 3 (Flood, partial)') + 1;

    expect(lines.slice(firstIndex, firstIndex + 5)).toEqual([
      '・Flood: 3–5 m',
      '・Storm surge: Outside mapped zones',
      '・Landslide: Outside mapped zones',
      '・Tsunami: Not published for this area',
      '・Liquefaction: Unlikely',
    ]);
  });

  it('names each flag', () => {
    expect(summarizeProperty({ landTenure: 'leasehold' })).toContain('・Leasehold land');
  });

  it('names the checks that could not be made', () => {
    expect(summarizeProperty({ landTenure: null })).toContain('・Couldn’t be checked: Land tenure');
  });

  it('includes the given notes with their dates', () => {
    const notes = { [PROPERTY_IDS[0]]: [buildNote()] };
    expect(summarizeProperty({}, { notes })).toContain('・15 Aug 2026 Bright living room');
  });

  it("omits another property's notes", () => {
    const notes = { [PROPERTY_IDS[1]]: [buildNote()] };
    expect(summarizeProperty({}, { notes })).not.toContain('■ Notes');
  });

  it('keeps translation syntax in user text unchanged', () => {
    expect(summarizeProperty({ layout: '$t(common.back) {{label}}' })).toContain(
      'Layout: $t(common.back) {{label}}',
    );
  });

  it.each([DISCLAIMER, CREDIT, 'Public data as of 15 Aug 2026.'])('ends with %s', (expected) => {
    expect(summarizeProperty().slice(-6)).toContain(expected);
  });
});

describe('createComparisonSummary', () => {
  function summarizeComparison(notes = {}) {
    const assessments = buildAssessments([
      {},
      { name: 'ベイタワー豊洲', askingPriceYen: 49_800_000, floor: null },
    ]);
    return createComparisonSummary(assessments, notes, buildComparisonContext());
  }

  it('gives each property a letter', () => {
    expect(summarizeComparison()).toContain('\n[B] ベイタワー豊洲\n');
  });

  it('marks the best value of a row', () => {
    expect(summarizeComparison()).toContain('\nAsking price\n\u3000[A] ¥50.4M  [B] ¥49.8M ✓\n');
  });

  it('states an unknown fact as unknown', () => {
    expect(summarizeComparison()).toContain('\nFloor\n\u3000[A] 9F  [B] Unknown\n');
  });

  it('gives each value with a remark its own line', () => {
    expect(summarizeComparison()).toContain(
      '\nWalk to the station\n\u3000[A] 6 min (木場)\n\u3000[B] 6 min (木場)\n',
    );
  });

  it('lists notes under the letter of their property', () => {
    expect(summarizeComparison({ [PROPERTY_IDS[1]]: [buildNote()] })).toContain(
      '\n■ Notes on [B]\n・15 Aug 2026 Bright living room\n',
    );
  });

  it.each([DISCLAIMER, CREDIT])('includes %s', (expected) => {
    expect(summarizeComparison()).toContain(expected);
  });
});
