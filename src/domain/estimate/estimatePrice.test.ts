import { range } from 'es-toolkit';
import { buildProperty, buildSale } from '../../../test/factories';
import { estimatePrice } from './estimatePrice';

const TODAY = new Date(2026, 7, 15);
const QUARTERS = ['2024Q2', '2024Q3', '2024Q4', '2025Q1', '2025Q2', '2025Q3', '2025Q4', '2026Q1'];
const DISTRICTS = ['木場', '豊洲', '亀戸', '東陽', '大島'];

/** Sales of 70 m² at ¥56,000,000 times `getFactor`, spread over quarters, districts and years built. */
function buildMarket({ saleCount = 440, getFactor = () => 1, ...overrides } = {}) {
  const sales = range(saleCount).map((index) => {
    const sale = buildSale({
      quarter: QUARTERS[index % 8],
      district: DISTRICTS[index % 5],
      builtYear: 2000 + (index % 11),
      ...overrides,
    });
    return { ...sale, priceYen: sale.priceYen * getFactor(sale, index) };
  });
  return { latestQuarter: '2026Q1', sales };
}

/** Class 02 reports a unit that is listed with 67.5 m² as 70 m². */
function estimateUnit(salesData, overrides = {}, today = TODAY) {
  return estimatePrice(salesData, buildProperty({ areaM2: 67.5, ...overrides }), today);
}

function expectPriceNear(estimate, expectedYen) {
  expect(Math.abs(estimate.priceYen / expectedYen - 1)).toBeLessThan(0.02);
}

const getGrowthFactor = (sale) => 1.02 ** QUARTERS.indexOf(sale.quarter);
/** Evenly spread between 0.8 and 1.2, and unrelated to the sale's other fields. */
const getNoiseFactor = (_sale, index) => 0.8 + ((index * 37) % 101) / 250;

describe('the estimate', () => {
  it('is the price that all similar units sold for', async () => {
    expect((await estimateUnit(buildMarket())).priceYen).toBe(56_000_000);
  });

  it('includes the premium of the district', async () => {
    const market = buildMarket({ getFactor: (sale) => (sale.district === '木場' ? 1.25 : 1) });
    expectPriceNear(await estimateUnit(market), 70_000_000);
  });

  it('includes the premium of the district and year built', async () => {
    const getFactor = (sale) => (sale.district === '木場' && sale.builtYear === 2005 ? 1.25 : 1);
    expectPriceNear(await estimateUnit(buildMarket({ getFactor })), 70_000_000);
  });

  it('uses the level of the municipality when the town is unknown', async () => {
    const factors = { 木場: 1.1, 豊洲: 1 / 1.1 };
    const market = buildMarket({ getFactor: (sale) => factors[sale.district] ?? 1 });
    expectPriceNear(await estimateUnit(market, { town: null }), 56_000_000);
  });

  it('follows depreciation', async () => {
    const market = buildMarket({ getFactor: (sale) => 1.02 ** (sale.builtYear - 2005) });
    expectPriceNear(await estimateUnit(market, { builtYear: 2000 }), 50_700_000);
  });

  it('extends a trend of 2% a quarter to today', async () => {
    expectPriceNear(await estimateUnit(buildMarket({ getFactor: getGrowthFactor })), 66_900_000);
  });

  it('extends the trend by at most four quarters', async () => {
    const market = buildMarket({ getFactor: getGrowthFactor });
    expectPriceNear(await estimateUnit(market, {}, new Date(2036, 0, 1)), 69_600_000);
  });

  it("moves by under 3% when one of the building's eight sales is ten times too high", async () => {
    const market = buildMarket({ getFactor: (_sale, index) => (index === 5 ? 10 : 1) });
    expect((await estimateUnit(market)).priceYen).toBeLessThan(57_680_000);
  });

  it('ignores sales before the eight quarters', async () => {
    const { sales } = buildMarket({ quarter: '2024Q1', priceYen: 10_000_000 });
    const market = { latestQuarter: '2026Q1', sales: [...sales, ...buildMarket().sales] };
    expect((await estimateUnit(market)).priceYen).toBe(56_000_000);
  });

  it('converts the listed area to the inner area of class 01', async () => {
    const market = buildMarket({ priceClass: '01' });
    expect((await estimateUnit(market, { areaM2: 73.7 })).priceYen).toBe(56_000_000);
  });
});

describe('the range', () => {
  it('covers about 80% of evenly spread prices', async () => {
    const market = buildMarket({ getFactor: getNoiseFactor });
    const { lowYen, highYen } = await estimateUnit(market);
    const coveredSales = market.sales.filter(({ priceYen }) => priceYen >= lowYen && priceYen <= highYen);
    expect(coveredSales.length / market.sales.length).toBeGreaterThan(0.75);
    expect(coveredSales.length / market.sales.length).toBeLessThan(0.95);
  });

  it('is wider in a district without sales', async () => {
    const market = buildMarket({ getFactor: getNoiseFactor });
    const [known, unknown] = await Promise.all(
      ['木場', '青海'].map((town) => estimateUnit(market, { town })),
    );
    expect(unknown.highYen / unknown.lowYen).toBeGreaterThan(known.highYen / known.lowYen);
  });
});

describe('availability', () => {
  it.each([
    [29, 'tooFewSales'],
    [30, 'available'],
  ])('with %i sales is %s', async (saleCount, expectedKind) => {
    expect((await estimateUnit(buildMarket({ saleCount }))).kind).toBe(expectedKind);
  });

  it('does not pool the classes to reach 30 sales', async () => {
    const sales = ['01', '02'].flatMap((priceClass) => buildMarket({ saleCount: 20, priceClass }).sales);
    expect(await estimateUnit({ latestQuarter: '2026Q1', sales })).toEqual({ kind: 'tooFewSales' });
  });

  it.each([{ areaM2: 120 }, { areaM2: 25 }, { builtYear: 1980 }, { builtYear: 2020 }])(
    'is outside the data range for %j',
    async (overrides) => {
      expect(await estimateUnit(buildMarket(), overrides)).toEqual({ kind: 'outsideDataRange' });
    },
  );
});
