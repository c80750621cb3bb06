import { formatSignedPercent } from '../../i18n/formatNumber';
import type { RowDefinition } from '../../types/comparison.types';
import { calculateMonthlyCost, hasGroundRent } from '../costs/monthlyCost';
import { calculateCashNeeded } from '../costs/purchaseCost';
import { calculateTsuboPriceYen } from '../property/measures';
import { createFactCell, createNoDataCell, createUnknownCell, listMarketCaveats } from './cells';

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
  {
    id: 'tsuboPrice',
    direction: 'lower',
    createCell: ({ property }, { formatter }) => {
      const value = Math.round(calculateTsuboPriceYen(property));
      return { value, text: formatter.formatCompactPrice(value) };
    },
  },
  {
    id: 'deviation',
    direction: 'lower',
    createCell: (assessment, context) => {
      const { deviationPct } = assessment;
      if (deviationPct === null) return createNoDataCell([assessment.publicData.market], context);
      return {
        value: Math.round(deviationPct),
        text: formatSignedPercent(deviationPct),
        caveats: listMarketCaveats(assessment, context),
      };
    },
  },
  {
    id: 'estimate',
    direction: 'lower',
    createCell: (assessment, context) => {
      const { estimateDifference } = assessment;
      if (estimateDifference === null) return createNoDataCell([assessment.publicData.market], context);
      return {
        value: Math.round(estimateDifference.percent),
        text: formatSignedPercent(estimateDifference.percent),
        caveats: listMarketCaveats(assessment, context),
      };
    },
  },
];

/** No single fee has a winner: a low repair reserve is a risk, not a saving. */
export const COST_ROWS: RowDefinition[] = [
  {
    id: 'monthlyCost',
    direction: 'lower',
    createCell: ({ property }, { t, formatter, loan }) => {
      const { totalYen } = calculateMonthlyCost(property, loan);
      if (totalYen === null) return createUnknownCell(t('compare.values.incomplete'));
      return { value: totalYen, text: formatter.formatYen(totalYen) };
    },
  },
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
    createCell: ({ property }, context) => {
      if (property.landTenure === 'freehold' && property.groundRentYen === null) {
        return { value: 0, text: context.t('compare.values.none') };
      }
      return createFactCell(property.groundRentYen, context.formatter.formatYen, context);
    },
  },
  {
    id: 'cashNeeded',
    direction: 'lower',
    createCell: ({ property }, { formatter, loan }) => {
      const { typicalYen } = calculateCashNeeded(property, loan).total;
      return { value: typicalYen, text: formatter.formatCompactPrice(typicalYen) };
    },
  },
];
