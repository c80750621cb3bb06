import { groupBy, omit } from 'es-toolkit';
import {
  type BacktestCase,
  calculateFigures,
  formatFigures,
  isTokyoCode,
  readSalesByMunicipality,
  runBacktest,
} from './estimate/backtest';

function getSegmentLabel({ municipalityCode, sale }: BacktestCase): string {
  return `${isTokyoCode(municipalityCode) ? 'Tokyo' : 'Other prefectures'}, class ${sale.priceClass}`;
}

async function evaluateEstimate(salesDirectory: string, targetQuarter: string): Promise<void> {
  const cases = await runBacktest(await readSalesByMunicipality(salesDirectory), targetQuarter);
  const figures = calculateFigures(cases);
  if (!figures) {
    console.error(
      `salesDirectory ${salesDirectory} has no predictable sale in targetQuarter ${targetQuarter}.`,
    );
    process.exit(1);
  }

  for (const [label, segmentCases] of Object.entries(groupBy(cases, getSegmentLabel))) {
    const segmentFigures = calculateFigures(segmentCases);
    if (segmentFigures) console.log(formatFigures(label, segmentFigures));
  }
  console.log(formatFigures('All', figures));
  console.log(JSON.stringify(omit(figures, ['estimatedSharePct'])));
}

const [salesDirectory, targetQuarter = ''] = process.argv.slice(2);
if (!salesDirectory || !/^\d{4}Q[1-4]$/.test(targetQuarter)) {
  console.error('Usage: npm run evaluate:estimate -- <salesDirectory> <targetQuarter, such as 2025Q4>');
  process.exit(2);
}
void evaluateEstimate(salesDirectory, targetQuarter);
