import fc from 'fast-check';
import { summarizeMarket } from '../../domain/market/marketSummary';
import { buildProperty, NOW } from '../../../test/factories';
import { parseSalesBody } from './parseSales';

function buildRow(overrides = {}) {
  return {
    Type: '中古マンション等',
    PriceCategory: '成約価格情報',
    DistrictName: '木場',
    TradePrice: '56000000',
    Area: '70',
    BuildingYear: '2005年',
    Period: '2025年第4四半期',
    FloorPlan: '２ＬＤＫ＋Ｓ',
    Structure: 'ＳＲＣ、ＲＣ',
    Use: '',
    Renovation: '改装済み',
    Remarks: '',
    ...overrides,
  };
}

function parseRows(...rows) {
  return parseSalesBody(JSON.stringify({ status: 'OK', data: rows }));
}

describe('parseSalesBody', () => {
  it('converts a condominium row', async () => {
    expect((await parseRows(buildRow())).sales).toEqual([
      {
        priceClass: '02',
        district: '木場',
        priceYen: 56_000_000,
        areaM2: 70,
        builtYear: 2005,
        quarter: '2025Q4',
        layout: '2LDK+S',
        structure: 'SRC',
        isRenovated: true,
      },
    ]);
  });

  it('reads a survey row as class 01', async () => {
    expect((await parseRows(buildRow({ PriceCategory: '不動産取引価格情報' }))).sales[0].priceClass).toBe(
      '01',
    );
  });

  it('reads empty optional fields as unknown', async () => {
    const { sales } = await parseRows(buildRow({ FloorPlan: '', Structure: '', Renovation: undefined }));
    expect(sales).toMatchObject([{ layout: null, structure: null, isRenovated: null }]);
  });

  it('accepts a full-width quarter digit', async () => {
    expect((await parseRows(buildRow({ Period: '2024年第１四半期' }))).latestQuarter).toBe('2024Q1');
  });

  it('keeps a row with a stated residential use', async () => {
    expect((await parseRows(buildRow({ Use: '住宅' }))).sales).toHaveLength(1);
  });

  it.each([
    ['Type', '宅地(土地)'],
    ['PriceCategory', 'その他'],
    ['Remarks', '調停・競売等'],
    ['Use', '事務所'],
    ['Use', '住宅、店舗'],
    ['BuildingYear', ''],
    ['BuildingYear', '戦前'],
    ['Area', '9999'],
    ['Area', '8888'],
    ['Area', '2,000㎡以上'],
    ['Area', '0'],
    ['TradePrice', ''],
  ])('excludes a row whose %s is "%s"', async (field, value) => {
    expect((await parseRows(buildRow({ [field]: value }))).sales).toEqual([]);
  });

  it('keeps identical rows, which can be different sales', async () => {
    expect((await parseRows(buildRow(), buildRow())).sales).toHaveLength(2);
  });

  it('takes the latest quarter from all rows, including excluded ones', async () => {
    const landRow = buildRow({ Type: '宅地(土地)', Period: '2026年第1四半期' });
    expect((await parseRows(landRow, buildRow())).latestQuarter).toBe('2026Q1');
  });

  it('has no latest quarter without rows', async () => {
    expect(await parseRows()).toEqual({ latestQuarter: null, sales: [] });
  });

  it.each([
    ['a truncated body', '{"status":"OK","data":[{"Type":'],
    ['a body without data', '{"status":"OK"}'],
    ['a row without a price field', JSON.stringify({ data: [buildRow({ TradePrice: undefined })] })],
    ['a numeric field', JSON.stringify({ data: [buildRow({ Area: 70 })] })],
    ['an English period', JSON.stringify({ data: [buildRow({ Period: '1st quarter 2024' })] })],
  ])('rejects %s as malformed', async (_description, body) => {
    await expect(parseSalesBody(body)).rejects.toMatchObject({ reason: 'malformed' });
  });
});

describe('arbitrary sales bodies', () => {
  const options = { seed: 20_260_815, numRuns: 100 };
  const addNoise = (valid) =>
    fc.oneof({ arbitrary: valid, weight: 30 }, { arbitrary: fc.string(), weight: 1 });
  const rowArbitrary = fc
    .record({
      DistrictName: addNoise(fc.constantFrom('木場', '豊洲', '', '__proto__')),
      TradePrice: addNoise(fc.integer({ min: 0, max: 2_000_000_000 }).map(String)),
      Area: addNoise(fc.constantFrom('1', '20', '65', '70', '75', '1100', '9999')),
      BuildingYear: addNoise(fc.integer({ min: 1990, max: 2020 }).map((year) => `${year}年`)),
      Period: fc.constantFrom('2023年第1四半期', '2025年第1四半期', '2025年第4四半期', '2025年第3四半期'),
      FloorPlan: addNoise(fc.constant('３ＬＤＫ')),
      Structure: addNoise(fc.constant('ＲＣ')),
    })
    .map(buildRow);

  it('rejects any other JSON as malformed', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.jsonValue(), { minLength: 1 }), async (data) => {
        await expect(parseRows(...data)).rejects.toMatchObject({ reason: 'malformed' });
      }),
      options,
    );
  });

  it('gives a summary whose numbers are all non-negative integers', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary, { maxLength: 120, size: 'max' }), async (rows) => {
        const summary = await summarizeMarket(await parseRows(...rows), buildProperty(), new Date(NOW));
        const numbers = [summary, summary.estimate, ...summary.trend]
          .flatMap(Object.values)
          .filter((value) => typeof value === 'number');
        expect(numbers.filter((value) => !Number.isInteger(value) || value < 0)).toEqual([]);
      }),
      options,
    );
  });
});
