import { buildProperty, buildSale, NOW } from '../../../test/factories';
import { getMarketKey, summarizeMarket } from './marketSummary';

function buildSales(count, overrides = {}) {
  return Array.from({ length: count }, () => buildSale(overrides));
}

function summarizeSales(sales, latestQuarter = '2026Q1') {
  return summarizeMarket({ latestQuarter, sales }, buildProperty(), new Date(NOW));
}

describe('the median', () => {
  it('is the middle unit price of five comparables', async () => {
    const sales = [90, 30, 40, 50, 35].map((millions) => buildSale({ priceYen: millions * 1e6, areaM2: 50 }));
    expect((await summarizeSales(sales)).medianUnitPriceYen).toBe(800_000);
  });

  it('is the rounded mean of the middle two in an even count', async () => {
    const sales = [...buildSales(3, { priceYen: 49_000_000 }), ...buildSales(3, { priceYen: 50_000_000 })];
    expect((await summarizeSales(sales)).medianUnitPriceYen).toBe(707_143);
  });

  it('is null with four comparables', async () => {
    expect(await summarizeSales(buildSales(4))).toMatchObject({
      medianUnitPriceYen: null,
      comparableCount: 4,
    });
  });

  it('is null when nothing is published', async () => {
    expect(await summarizeSales([], null)).toEqual({
      medianUnitPriceYen: null,
      comparableCount: 0,
      priceClass: null,
      trend: [],
      estimate: { kind: 'tooFewSales' },
      closestSales: [],
    });
  });
});

describe('comparables', () => {
  it.each([
    [1994, 0],
    [1995, 1],
    [2015, 1],
    [2016, 0],
  ])('counts a sale built in %i %i times for a unit built in 2005', async (builtYear, expectedCount) => {
    expect((await summarizeSales([buildSale({ builtYear })])).comparableCount).toBe(expectedCount);
  });

  it.each([
    ['2024Q1', 0],
    ['2024Q2', 1],
  ])('counts a sale of %s %i times when 2026Q1 is the latest quarter', async (quarter, expectedCount) => {
    expect((await summarizeSales([buildSale({ quarter })])).comparableCount).toBe(expectedCount);
  });

  it('uses class 02 alone when it has five', async () => {
    const sales = [...buildSales(5), ...buildSales(9, { priceClass: '01', priceYen: 70_000_000 })];
    expect(await summarizeSales(sales)).toMatchObject({
      priceClass: '02',
      comparableCount: 5,
      medianUnitPriceYen: 800_000,
    });
  });

  it('uses class 01 alone when class 02 has four', async () => {
    const sales = [...buildSales(4), ...buildSales(5, { priceClass: '01', priceYen: 70_000_000 })];
    expect(await summarizeSales(sales)).toMatchObject({
      priceClass: '01',
      comparableCount: 5,
      medianUnitPriceYen: 1_000_000,
    });
  });

  it('does not pool the classes to reach five', async () => {
    const sales = [...buildSales(4), ...buildSales(3, { priceClass: '01' })];
    expect(await summarizeSales(sales)).toMatchObject({ comparableCount: 4, medianUnitPriceYen: null });
  });
});

it('leaves a gap in the trend for a quarter without comparables', async () => {
  const sales = [buildSale({ quarter: '2025Q3', priceYen: 49_000_000 }), buildSale()];
  expect((await summarizeSales(sales)).trend.slice(-3)).toEqual([
    { quarter: '2025Q3', medianUnitPriceYen: 700_000 },
    { quarter: '2025Q4', medianUnitPriceYen: null },
    { quarter: '2026Q1', medianUnitPriceYen: 800_000 },
  ]);
});

it('keeps the three closest sales', async () => {
  const sales = [2010, 2005, 1999, 2003, 2006].map((builtYear) => buildSale({ builtYear }));
  expect((await summarizeSales(sales)).closestSales.map((sale) => sale.builtYear)).toEqual([
    2005, 2006, 2003,
  ]);
});

describe('getMarketKey', () => {
  it('ignores the price', () => {
    expect(getMarketKey(buildProperty({ askingPriceYen: 1_000_000 }))).toBe(getMarketKey(buildProperty()));
  });

  it.each([
    ['municipalityCode', '13102'],
    ['town', '豊洲二丁目'],
    ['areaM2', 71],
    ['builtYear', 2006],
    ['layout', '2LDK'],
    ['structure', 'SRC'],
  ])('changes with %s', (field, value) => {
    expect(getMarketKey(buildProperty({ [field]: value }))).not.toBe(getMarketKey(buildProperty()));
  });
});
