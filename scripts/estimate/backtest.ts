import { meanBy, medianBy } from 'es-toolkit';
import { parseSalesBody } from '../../src/api/mlit/parseSales';
import { MIN_ESTIMATE_SALE_COUNT } from '../../src/domain/estimate/estimatePrice';
import { toListedAreaM2 } from '../../src/domain/estimate/unit';
import { summarizeMarket } from '../../src/domain/market/marketSummary';
import { fromQuarterIndex, QUARTERS_PER_YEAR, toQuarterIndex } from '../../src/domain/market/quarter';
import { mergeSalesData, selectWindowSales } from '../../src/domain/market/salesWindow';
import { PRICE_CLASSES, type MarketSummary, type Sale, type SalesData } from '../../src/types/market.types';
import { readSalesBodies } from './salesFiles';

/** The newest quarter that is published when a sale closes is up to three quarters old. */
const PUBLICATION_LAG_QUARTERS = 3;
const MIN_TARGET_AREA_M2 = 40;
const TOKYO_PREFECTURE_CODE = '13';

export interface BacktestCase {
  municipalityCode: string;
  sale: Sale;
  /** What the app would have shown for the unit in the quarter of its sale. */
  summary: MarketSummary;
}

export interface BacktestFigures {
  saleCount: number;
  medianRuleErrorPct: number;
  estimateErrorPct: number;
  estimateBiasPct: number;
  rangeCoveragePct: number;
  estimatedSharePct: number;
}

export async function readSalesByMunicipality(salesDirectory: string): Promise<Map<string, SalesData>> {
  const salesByCode = new Map<string, SalesData>();
  for (const [code, bodies] of readSalesBodies(salesDirectory)) {
    salesByCode.set(code, mergeSalesData(await Promise.all(bodies.map(parseSalesBody))));
  }
  return salesByCode;
}

export function isTokyoCode(municipalityCode: string): boolean {
  return municipalityCode.startsWith(TOKYO_PREFECTURE_CODE);
}

/** Each price class is predicted from its own earlier sales, because the app never pools them. */
export function runBacktest(
  salesByCode: Map<string, SalesData>,
  targetQuarter: string,
): Promise<BacktestCase[]> {
  const targetIndex = toQuarterIndex(targetQuarter);
  const latestQuarter = fromQuarterIndex(targetIndex - PUBLICATION_LAG_QUARTERS);
  const today = new Date(
    Math.floor(targetIndex / QUARTERS_PER_YEAR),
    (targetIndex % QUARTERS_PER_YEAR) * 3 + 1,
  );

  const cases = [...salesByCode].flatMap(([municipalityCode, { sales }]) =>
    PRICE_CLASSES.flatMap((priceClass) => {
      const history = { latestQuarter, sales: selectWindowSales({ latestQuarter, sales }, priceClass) };
      if (history.sales.length < MIN_ESTIMATE_SALE_COUNT) return [];
      return sales
        .filter((sale) => sale.priceClass === priceClass && sale.quarter === targetQuarter)
        .filter((sale) => sale.areaM2 >= MIN_TARGET_AREA_M2)
        .map(async (sale) => ({
          municipalityCode,
          sale,
          summary: await summarizeAsListing(history, sale, today),
        }));
    }),
  );
  return Promise.all(cases);
}

/** Passes only what the app knows about a listing: no price, quarter or renovation. */
function summarizeAsListing(history: SalesData, sale: Sale, today: Date): Promise<MarketSummary> {
  const { district, builtYear, layout, structure } = sale;
  const areaM2 = toListedAreaM2(sale.areaM2, sale.priceClass);
  return summarizeMarket(history, { town: district, areaM2, builtYear, layout, structure }, today);
}

/** Compares both methods on the same sales: those with a median and an estimate. `null` if there is none. */
export function calculateFigures(cases: BacktestCase[]): BacktestFigures | null {
  const results = cases.flatMap(({ sale, summary: { medianUnitPriceYen, estimate } }) => {
    if (medianUnitPriceYen === null || estimate?.kind !== 'available') return [];
    return {
      medianRuleError: (medianUnitPriceYen * sale.areaM2) / sale.priceYen - 1,
      estimateError: estimate.priceYen / sale.priceYen - 1,
      isCovered: estimate.lowYen <= sale.priceYen && sale.priceYen <= estimate.highYen,
    };
  });
  if (results.length === 0) return null;
  return {
    saleCount: results.length,
    medianRuleErrorPct: toPercent(medianBy(results, (result) => Math.abs(result.medianRuleError))),
    estimateErrorPct: toPercent(medianBy(results, (result) => Math.abs(result.estimateError))),
    estimateBiasPct: toPercent(medianBy(results, (result) => result.estimateError)),
    rangeCoveragePct: toPercent(meanBy(results, (result) => Number(result.isCovered))),
    estimatedSharePct: toPercent(
      meanBy(cases, ({ summary }) => Number(summary.estimate?.kind === 'available')),
    ),
  };
}

function toPercent(fraction: number): number {
  return Number((fraction * 100).toFixed(2));
}

export function formatFigures(label: string, figures: BacktestFigures): string {
  const errorRatio = (figures.estimateErrorPct / figures.medianRuleErrorPct).toFixed(3);
  return [
    `${label}: ${figures.saleCount} sales`,
    `median rule error ${figures.medianRuleErrorPct}%`,
    `estimate error ${figures.estimateErrorPct}% (ratio ${errorRatio})`,
    `bias ${figures.estimateBiasPct}%`,
    `range coverage ${figures.rangeCoveragePct}%`,
    `${figures.estimatedSharePct}% got an estimate`,
  ].join(', ');
}
