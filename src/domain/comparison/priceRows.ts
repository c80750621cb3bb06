import { formatSignedPercent } from '../../i18n/formatNumber';
import type { Cell, ComparisonContext, RowDefinition } from '../../types/comparison.types';
import type { Assessment } from '../../types/score.types';
import { calculateMonthlyCost, hasGroundRent } from '../costs/monthlyCost';
import { calculateCashNeeded } from '../costs/purchaseCost';
import { calculateTsuboPriceYen } from '../property/measures';
import { createFactCell, createNoDataCell, createUnknownCell, listMarketCaveats } from './cells';

function createTsuboPriceCell({ property }: Assessment, { formatter }: ComparisonContext): Cell {
  const value = Math.round(calculateTsuboPriceYen(property));
  return { value, text: formatter.formatCompactPrice(value) };
}

function createDeviationCell(assessment: Assessment, context: ComparisonContext): Cell {
  const { deviationPct } = assessment;
  if (deviationPct === null) return createNoDataCell([assessment.publicData.market], context);
  return {
    value: Math.round(deviationPct),
    text: formatSignedPercent(deviationPct),
    caveats: listMarketCaveats(assessment, context),
  };
}

function createEstimateCell(assessment: Assessment, context: ComparisonContext): Cell {
  const { estimateDifference } = assessment;
  if (estimateDifference === null) return createNoDataCell([assessment.publicData.market], context);
  return {
    value: Math.round(estimateDifference.percent),
    text: formatSignedPercent(estimateDifference.percent),
    caveats: listMarketCaveats(assessment, context),
  };
}

function createMonthlyCostCell({ property }: Assessment, { t, formatter, loan }: ComparisonContext): Cell {
  const { totalYen } = calculateMonthlyCost(property, loan);
  if (totalYen === null) return createUnknownCell(t('compare.values.incomplete'));
  return { value: totalYen, text: formatter.formatYen(totalYen) };
}

function createGroundRentCell({ property }: Assessment, context: ComparisonContext): Cell {
  if (property.landTenure === 'freehold' && property.groundRentYen === null) {
    return { value: 0, text: context.t('compare.values.none') };
  }
  return createFactCell(property.groundRentYen, context.formatter.formatYen, context);
}

function createCashNeededCell({ property }: Assessment, { formatter, loan }: ComparisonContext): Cell {
  const { typicalYen } = calculateCashNeeded(property, loan).total;
  return { value: typicalYen, text: formatter.formatCompactPrice(typicalYen) };
}

export const PRICE_ROWS: RowDefinition[] = [
  {
    id: 'askingPrice',
    direction: 'lower',
    createCell: ({ property: { askingPriceYen } }, { formatter }) => ({
      value: askingPriceYen,
      text: formatter.formatCompactPrice(askingPriceYen),
      fullText: formatter.formatPrice(askingPriceYen),
    }),
  },
  {
    id: 'unitPrice',
    direction: 'lower',
    createCell: ({ unitPriceYen }, { formatter }) => ({
      value: Math.round(unitPriceYen),
      // The row label states the unit.
      text: formatter.formatUnitPrice(unitPriceYen).replace('/m²', ''),
    }),
  },
  { id: 'tsuboPrice', direction: 'lower', createCell: createTsuboPriceCell },
  { id: 'deviation', direction: 'lower', createCell: createDeviationCell },
  { id: 'estimate', direction: 'lower', createCell: createEstimateCell },
];

/** No single fee has a winner: a low repair reserve is a risk, not a saving. */
export const COST_ROWS: RowDefinition[] = [
  { id: 'monthlyCost', direction: 'lower', createCell: createMonthlyCostCell },
  {
    id: 'mgmtFee',
    createCell: ({ property }, context) =>
      createFactCell(property.mgmtFeeYen, context.formatter.formatYen, context),
  },
  {
    id: 'repairFund',
    createCell: ({ property }, context) =>
      createFactCell(property.repairFundYen, context.formatter.formatYen, context),
  },
  {
    id: 'groundRent',
    appliesTo: ({ property }) => hasGroundRent(property),
    createCell: createGroundRentCell,
  },
  { id: 'cashNeeded', direction: 'lower', createCell: createCashNeededCell },
];
