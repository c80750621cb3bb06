import { PURCHASE_COST_PERCENT } from '../../config/thresholds';
import { MINISTRY_API_NOTICE, MINISTRY_SOURCE } from '../../i18n/credits';
import type { ComparisonContext } from '../../types/comparison.types';
import type { Assessment } from '../../types/score.types';

export function describeCostAssumptions({ t, loanSummary }: ComparisonContext): string {
  return t('compare.assumptions.costs', { loanSummary, costPercent: PURCHASE_COST_PERCENT.typical });
}

/** Dates the oldest value. `null` when nothing has been fetched. */
export function describeFetchDate(
  assessments: Assessment[],
  { t, formatter }: ComparisonContext,
): string | null {
  const snapshots = assessments.flatMap(({ publicData: { market, zoning, hazards } }) => [
    market,
    zoning,
    ...Object.values(hazards),
  ]);
  const [oldestFetchedAt] = snapshots.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort();
  if (oldestFetchedAt === undefined) return null;
  return t('compare.assumptions.fetchedAt', { date: formatter.formatDate(oldestFetchedAt) });
}

/** The lines that end everything that leaves the app. */
export function listFooterLines(assessments: Assessment[], context: ComparisonContext): string[] {
  const { t } = context;
  return [
    describeCostAssumptions(context),
    describeFetchDate(assessments, context),
    t('common.disclaimer'),
    t('common.credit'),
    MINISTRY_SOURCE,
    MINISTRY_API_NOTICE,
  ].filter((line) => line !== null);
}
