import { parseSalesBody } from '../../src/api/mlit/parseSales';
import { summarizeMarket } from '../../src/domain/market/marketSummary';
import { getSalesYears, mergeSalesData } from '../../src/domain/market/salesWindow';
import { buildProperty, NOW } from '../../test/factories';
import { createSampleSalesBody } from './sampleSales';

beforeAll(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterAll(() => jest.useRealTimers());

it('has no body for an unpublished year', () => {
  expect(createSampleSalesBody('13108', 2027)).toBeNull();
});

it('ends with the latest published quarter', async () => {
  expect((await parseSalesBody(createSampleSalesBody('01101', 2026))).latestQuarter).toBe('2026Q1');
});

it('has the requested number of sales', async () => {
  expect((await parseSalesBody(createSampleSalesBody('13108', 2025, { saleCount: 3 }))).sales).toHaveLength(
    3,
  );
});

it.each([
  ['13108', 74_800_000 / 70, 2005, -4],
  ['13112', 68_900_000 / 65, 1998, 9],
  ['13123', 49_800_000 / 70, 1993, 12],
])(
  'puts the sample unit of %s near its intended deviation',
  async (code, unitPriceYen, builtYear, expectedPct) => {
    const bodies = getSalesYears(new Date()).map((year) => createSampleSalesBody(code, year));
    const salesData = mergeSalesData(await Promise.all(bodies.map(parseSalesBody)));
    const { medianUnitPriceYen } = await summarizeMarket(salesData, buildProperty({ builtYear }), new Date());
    expect(Math.abs((unitPriceYen / medianUnitPriceYen - 1) * 100 - expectedPct)).toBeLessThan(2);
  },
);
