import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { formatSignedPercent } from '../../i18n/formatNumber';
import type { HazardLevel } from '../../types/hazard.types';
import type { Assessment } from '../../types/score.types';
import { describeHazardTag } from '../hazards/describeHazard';
import { isWorseNearby } from '../hazards/pointAccuracy';
import { getSnapshot, listFetchableSections } from '../publicData/sections';
import { isOutOfDate } from '../publicData/snapshots';
import { areHazardsPartial } from '../scores/coverage';

/** One tag on a property's card. */
export interface Finding {
  label: string;
  tone: 'neutral' | 'accent' | 'positive' | 'negative';
}

interface FindingOptions {
  now: Date;
  /** Whether a pending request can be sent. */
  canFetch: boolean;
  showsEstimate: boolean;
}

const FAR_ABOVE_PERCENT = 10;
const HAZARD_TONES: Record<HazardLevel, Finding['tone']> = {
  0: 'neutral',
  1: 'neutral',
  2: 'accent',
  3: 'negative',
  4: 'negative',
};

/** A leasehold's low price is no finding in its favour. */
export function getPriceTone(percent: number, { property }: Assessment): Finding['tone'] {
  const roundedPercent = Math.round(percent);
  if (roundedPercent >= FAR_ABOVE_PERCENT) return 'negative';
  if (roundedPercent > 0) return 'accent';
  return roundedPercent === 0 || property.landTenure === 'leasehold' ? 'neutral' : 'positive';
}

function describePrice(assessment: Assessment, showsEstimate: boolean, t: TFunction): Finding | null {
  const estimatePercent = showsEstimate ? assessment.estimateDifference?.percent : undefined;
  const percent = estimatePercent ?? assessment.deviationPct;
  if (percent === null) {
    return assessment.publicData.market.fetchedAt === null
      ? null
      : { label: t('list.card.fewSales'), tone: 'neutral' };
  }
  const key = estimatePercent === undefined ? 'list.card.deviation' : 'list.card.estimateDifference';
  return {
    label: t(key, { percent: formatSignedPercent(percent) }),
    tone: getPriceTone(percent, assessment),
  };
}

function describeWorstHazard(assessment: Assessment, t: TFunction): Finding | null {
  const { worstHazard, knownHazardCount } = assessment;
  if (worstHazard === null) return null;
  const isPartial = areHazardsPartial(assessment);
  if (worstHazard.level === 0) {
    return isPartial
      ? { label: t('list.card.hazardsPartial', { knownHazardCount }), tone: 'accent' }
      : { label: t('list.card.hazardsOutside'), tone: 'neutral' };
  }
  const label = describeHazardTag(worstHazard, t);
  return {
    label: isPartial ? `${label} · ${t('common.partial')}` : label,
    tone: worstHazard.level === null ? 'accent' : HAZARD_TONES[worstHazard.level],
  };
}

/** The price and the worst hazard always get a tag, so that an unchecked one cannot pass for a good one. */
export function listFindings(assessment: Assessment, options: FindingOptions, t: TFunction): Finding[] {
  const { property, publicData } = assessment;
  const snapshots = listFetchableSections(property).map((section) => getSnapshot(publicData, section));
  const isChecking =
    options.canFetch && property.status !== 'archived' && snapshots.some(({ state }) => state === 'pending');
  const price = describePrice(assessment, options.showsEstimate, t);
  const hazard = describeWorstHazard(assessment, t);
  const hasWorseNearby = Object.values(publicData.hazards).some((info) =>
    isWorseNearby(info, property.locationPrecision),
  );

  function createTag(
    key: 'priceUnchecked' | 'hazardsUnchecked' | 'checking' | 'worseNearby' | 'outOfDate',
    tone: Finding['tone'],
  ): Finding {
    return { label: t(`list.card.${key}`), tone };
  }

  return compact<Finding | false | null>([
    price ?? (!isChecking && createTag('priceUnchecked', 'accent')),
    property.landTenure === 'leasehold' && { label: t('common.tenure.leasehold'), tone: 'accent' },
    hazard ?? (!isChecking && createTag('hazardsUnchecked', 'accent')),
    hasWorseNearby && createTag('worseNearby', 'accent'),
    isChecking && createTag('checking', 'neutral'),
    snapshots.some((snapshot) => isOutOfDate(snapshot, options.now)) && createTag('outOfDate', 'accent'),
  ]);
}
