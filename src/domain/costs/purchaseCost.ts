import {
  BROKERAGE_CAP_BASE_YEN,
  BROKERAGE_CAP_PERCENT,
  CONSUMPTION_TAX_PERCENT,
  LOW_PRICE_BROKERAGE_CAP_YEN,
  PURCHASE_COST_PERCENT,
} from '../../config/thresholds';
import type { CashNeeded, YenRange } from '../../types/cost.types';
import type { PropertyFacts } from '../../types/property.types';
import type { LoanProfile } from '../../types/settings.types';
import { calculateDownPaymentYen } from './loan';

/** The most that a broker may charge the buyer, including consumption tax. */
export function calculateBrokerageCapYen(priceYen: number): number {
  const standardCapYen = (priceYen * BROKERAGE_CAP_PERCENT) / 100 + BROKERAGE_CAP_BASE_YEN;
  const capBeforeTaxYen = Math.max(standardCapYen, LOW_PRICE_BROKERAGE_CAP_YEN);
  return Math.floor((capBeforeTaxYen * (100 + CONSUMPTION_TAX_PERCENT)) / 100);
}

/** At a low price the percentage is less than the brokerage that it is stated to include. */
function calculatePurchaseCostYen(priceYen: number, costPercent: number): number {
  return Math.max(Math.round((priceYen * costPercent) / 100), calculateBrokerageCapYen(priceYen));
}

export function calculateCashNeeded(
  { askingPriceYen }: Pick<PropertyFacts, 'askingPriceYen'>,
  loan: LoanProfile,
): CashNeeded {
  const downPaymentYen = calculateDownPaymentYen(askingPriceYen, loan);
  const purchaseCosts: YenRange = {
    typicalYen: calculatePurchaseCostYen(askingPriceYen, PURCHASE_COST_PERCENT.typical),
    lowYen: calculatePurchaseCostYen(askingPriceYen, PURCHASE_COST_PERCENT.low),
    highYen: calculatePurchaseCostYen(askingPriceYen, PURCHASE_COST_PERCENT.high),
  };
  return {
    downPaymentYen,
    purchaseCosts,
    brokerageCapYen: calculateBrokerageCapYen(askingPriceYen),
    total: {
      typicalYen: downPaymentYen + purchaseCosts.typicalYen,
      lowYen: downPaymentYen + purchaseCosts.lowYen,
      highYen: downPaymentYen + purchaseCosts.highYen,
    },
  };
}
