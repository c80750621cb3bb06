import { range } from 'es-toolkit';
import { buildSale } from '../../test/factories';
import { calculateFigures, runBacktest } from './backtest';

const HISTORY = range(30).map(() => buildSale({ quarter: '2025Q1' }));
const TARGET_SALE = buildSale({ quarter: '2025Q4', priceYen: 70_000_000 });

function runOnSales(sales) {
  return runBacktest(new Map([['13108', { latestQuarter: '2025Q4', sales }]]), '2025Q4');
}

it('reports the errors against the closed price', async () => {
  expect(calculateFigures(await runOnSales([...HISTORY, TARGET_SALE]))).toEqual({
    saleCount: 1,
    medianRuleErrorPct: 20,
    estimateErrorPct: 20,
    estimateBiasPct: -20,
    rangeCoveragePct: 0,
    estimatedSharePct: 100,
  });
});

it('uses no sale from the two quarters before the target', async () => {
  const laterSales = ['2025Q2', '2025Q3'].flatMap((quarter) =>
    range(50).map(() => ({ ...TARGET_SALE, quarter })),
  );
  const [{ summary }] = await runOnSales([...HISTORY, ...laterSales, TARGET_SALE]);
  expect(summary).toMatchObject({ comparableCount: 30, estimate: { priceYen: 56_000_000 } });
});

it('skips a target under 40 m²', async () => {
  expect(await runOnSales([...HISTORY, { ...TARGET_SALE, areaM2: 35 }])).toEqual([]);
});

it('skips a municipality with 29 sales', async () => {
  expect(await runOnSales([...HISTORY.slice(1), TARGET_SALE])).toEqual([]);
});
