import { meanBy } from 'es-toolkit';
import {
  type BacktestFigures,
  calculateFigures,
  formatFigures,
  isTokyoCode,
  readSalesByMunicipality,
  runBacktest,
} from './estimate/backtest';

const TARGET_QUARTERS = ['2025Q3', '2025Q4', '2026Q1'];

interface Target {
  name: string;
  getValue: (figures: BacktestFigures) => number;
  min: number;
  max: number;
}

/** Each applies to the mean over `TARGET_QUARTERS` in Tokyo. */
const TARGETS: Target[] = [
  { name: 'errorRatio', getValue: (f) => f.estimateErrorPct / f.medianRuleErrorPct, min: 0, max: 0.64 },
  { name: 'estimateBiasPct', getValue: (f) => f.estimateBiasPct, min: -6, max: 6 },
  { name: 'rangeCoveragePct', getValue: (f) => f.rangeCoveragePct, min: 75, max: 85 },
  { name: 'estimatedSharePct', getValue: (f) => f.estimatedSharePct, min: 95, max: 100 },
];

async function checkEstimate(salesDirectory: string): Promise<void> {
  const tokyoSales = new Map(
    [...(await readSalesByMunicipality(salesDirectory))].filter(([code]) => isTokyoCode(code)),
  );
  const figuresByQuarter: BacktestFigures[] = [];
  for (const quarter of TARGET_QUARTERS) {
    const figures = calculateFigures(await runBacktest(tokyoSales, quarter));
    if (!figures)
      throw new Error(`salesDirectory ${salesDirectory} has no Tokyo sale to predict in ${quarter}.`);
    console.log(formatFigures(`Tokyo ${quarter}`, figures));
    figuresByQuarter.push(figures);
  }

  const means: Record<string, number> = {};
  for (const { name, getValue, min, max } of TARGETS) {
    const value = meanBy(figuresByQuarter, getValue);
    means[name] = Number(value.toFixed(3));
    if (value >= min && value <= max) continue;
    console.error(`${name} is ${value}; expected ${min} to ${max}.`);
    process.exitCode = 1;
  }
  console.log(JSON.stringify(means));
}

const [salesDirectory] = process.argv.slice(2);
if (!salesDirectory) {
  console.error('Usage: npm run check:estimate -- <salesDirectory>');
  process.exit(2);
}
void checkEstimate(salesDirectory);
