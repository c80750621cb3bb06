import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatters';
import type { HazardZone } from '../../types/hazard.types';
import type { HazardInfo } from '../../types/publicData.types';
import { canWaterReachFloor, getHighestFloorReached } from './waterReach';

type DepthZone = Extract<HazardZone, { kind: 'depth' }>;

/** From "Somewhat likely" upwards. */
const MIN_LIKELY_LIQUEFACTION_LEVEL = 2;

function explainReach({ minDepthM, maxDepthM }: DepthZone, t: TFunction, formatter: Formatter): string {
  if (maxDepthM === null) return t('hazards.meaning.unbounded', { minDepthM });
  const highestFloor = getHighestFloorReached(maxDepthM);
  if (highestFloor === 0) return t('hazards.meaning.basements');
  return t('hazards.meaning.floors', { floor: formatter.formatFloor(highestFloor) });
}

function explainUnit(zone: DepthZone, floor: number | null, t: TFunction, formatter: Formatter): string {
  if (floor === null) return t('hazards.meaning.unitUnknown');
  const values = { floor: formatter.formatFloor(floor) };
  if (!canWaterReachFloor(zone, floor)) {
    return t(floor === 1 ? 'hazards.meaning.unitAtGround' : 'hazards.meaning.unitAbove', values);
  }
  const isWithinStatedDepth = floor <= getHighestFloorReached(zone.maxDepthM ?? zone.minDepthM);
  return t(isWithinStatedDepth ? 'hazards.meaning.unitReached' : 'hazards.meaning.unitNotExcluded', values);
}

/** What a result means for a unit on `floor`, in plain words. */
export function explainHazard(
  { hazard, level, zone }: Pick<HazardInfo, 'hazard' | 'level' | 'zone'>,
  floor: number | null,
  t: TFunction,
  formatter: Formatter,
): string {
  if (zone?.kind === 'unclassified' || zone?.kind === 'notCovered') return t(`hazards.meaning.${zone.kind}`);
  if (zone === null || level === null) return t('hazards.meaning.unknown');
  if (zone.kind === 'depth') {
    const sentences = [explainReach(zone, t, formatter), explainUnit(zone, floor, t, formatter)];
    return sentences.join(t('hazards.meaning.separator'));
  }
  if (zone.kind === 'landslide') {
    return t(zone.isSpecialWarning ? 'hazards.meaning.specialWarning' : 'hazards.meaning.warning');
  }
  if (hazard === 'liquefaction') {
    const isLikely = level >= MIN_LIKELY_LIQUEFACTION_LEVEL;
    return t(isLikely ? 'hazards.meaning.liquefactionHigh' : 'hazards.meaning.liquefactionLow');
  }
  return t(`hazards.meaning.outside.${hazard}`);
}
