import { createI18n } from '../src/i18n/createI18n';
import { FORMATTERS } from '../src/i18n/formatters';
import { NOW, PROPERTY_IDS } from './factories';
import { buildAssessment, EQUAL_WEIGHTS } from './support/buildAssessment';

export function buildComparisonContext({ language = 'en', ...overrides } = {}) {
  const { t } = createI18n(language);
  return {
    t,
    formatter: FORMATTERS[language],
    loan: { annualRatePercent: 1, termYears: 35, downPaymentPercent: 10 },
    loanSummary: '35 years · 1% · 10% down',
    weights: EQUAL_WEIGHTS,
    now: new Date(NOW),
    ...overrides,
  };
}

/** Each column holds property overrides, and `buildPublicData` overrides under `publicData`. */
export function buildAssessments(columns, weights = EQUAL_WEIGHTS) {
  return columns.map(({ publicData, ...overrides }, index) =>
    buildAssessment({ id: PROPERTY_IDS[index], ...overrides }, publicData, weights),
  );
}

export function buildEstimate(priceYen) {
  return { kind: 'available', priceYen, lowYen: priceYen * 0.85, highYen: priceYen * 1.15 };
}
