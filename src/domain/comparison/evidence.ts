import { formatNumber, formatSign } from '../../i18n/formatNumber';
import type { ComparisonContext, RowId } from '../../types/comparison.types';
import { HAZARD_KINDS } from '../../types/hazard.types';
import type { Assessment } from '../../types/score.types';
import { listMarkedTopics } from '../checklist/checklist';
import { describeFlag, describeUnknownChecks } from '../flags/describeFlag';
import { runChecks } from '../flags/flags';
import { describeHazardZone, describeNearby } from '../hazards/describeHazard';
import { isWorseNearby } from '../hazards/pointAccuracy';

type ListLines = (assessment: Assessment, context: ComparisonContext) => string[];

const listMedianLines: ListLines = ({ publicData: { market } }, { t, formatter }) => {
  if (market.medianUnitPriceYen === null) return [];
  const unitPrice = formatter.formatUnitPrice(market.medianUnitPriceYen);
  return [t('share.median', { saleCount: formatNumber(market.comparableCount), unitPrice })];
};

const listEstimateLines: ListLines = ({ publicData, estimateDifference }, { t, formatter }) => {
  const { estimate } = publicData.market;
  if (estimate?.kind !== 'available' || estimateDifference === null) return [];
  const { yen } = estimateDifference;
  return [
    t('share.estimate', {
      price: formatter.formatCompactPrice(estimate.priceYen),
      low: formatter.formatCompactPrice(estimate.lowYen),
      high: formatter.formatCompactPrice(estimate.highYen),
      difference: `${formatSign(yen)}${formatter.formatCompactPrice(Math.abs(yen))}`,
    }),
  ];
};

const listHazardLines: ListLines = ({ property, publicData }, { t }) =>
  HAZARD_KINDS.map((hazard) => {
    const info = publicData.hazards[hazard];
    const text = describeHazardZone(info, t);
    const isWorse = isWorseNearby(info, property.locationPrecision);
    const remarks = isWorse && info.nearby ? describeNearby(hazard, info.nearby, t) : null;
    const value = remarks === null ? text : t('compare.withRemarks', { text, remarks });
    return t('share.line', { label: t(`hazards.names.${hazard}`), value });
  });

const listConcernLines: ListLines = ({ property }, { t }) =>
  listMarkedTopics(property.checklist, 'concern').map((topic) => t(`checklist.topics.${topic}`));

const listFlagLines: ListLines = ({ property, publicData }, { t, formatter }) => {
  const { flags, unknownChecks } = runChecks(property, publicData);
  const titles = flags.map((flag) => describeFlag(flag, t, formatter).title);
  return unknownChecks.length === 0 ? titles : [...titles, describeUnknownChecks(unknownChecks, t)];
};

const EVIDENCE_BY_ROW: Partial<Record<RowId, ListLines>> = {
  deviation: listMedianLines,
  estimate: listEstimateLines,
  worstHazard: listHazardLines,
  concerns: listConcernLines,
  flags: listFlagLines,
};

/** What stands behind a row's value, for the summary of one property. */
export function listEvidenceLines(
  rowId: RowId,
  assessment: Assessment,
  context: ComparisonContext,
): string[] {
  return EVIDENCE_BY_ROW[rowId]?.(assessment, context) ?? [];
}
