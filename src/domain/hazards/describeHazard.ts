import type { TFunction } from 'i18next';
import type { HazardKind, HazardLevel, NearbyHazard, ZoningReading } from '../../types/hazard.types';
import type { HazardInfo } from '../../types/publicData.types';
import { DEPTH_BANDS_BY_LEVEL, type DepthBand } from './depthBand';
import { NEARBY_RADIUS_M } from './hazardGrid';
import { getUseDistrict } from './zoningGroup';

type HazardValues = Pick<HazardInfo, 'hazard' | 'level' | 'zone'>;

function describeDepthRange({ minDepthM, maxDepthM }: DepthBand, t: TFunction): string {
  if (maxDepthM === null) return t('hazards.depth.orMore', { minDepthM });
  return t('hazards.depth.range', { minDepthM, maxDepthM });
}

function describeDepth(band: DepthBand, t: TFunction): string {
  if (band.minDepthM > 0 || band.maxDepthM === null) return describeDepthRange(band, t);
  return t('hazards.depth.upTo', { maxDepthM: band.maxDepthM });
}

function describeLandslideZone(isSpecialWarning: boolean, t: TFunction): string {
  return t(isSpecialWarning ? 'hazards.zones.specialWarning' : 'hazards.zones.warning');
}

/** The result without the hazard's name: "0.5–3 m", "Outside mapped zones". */
export function describeHazardZone({ level, zone }: HazardValues, t: TFunction): string {
  if (zone === null) return t('common.unknown');
  switch (zone.kind) {
    case 'depth':
      return describeDepth(zone, t);
    case 'landslide': {
      const zoneName = describeLandslideZone(zone.isSpecialWarning, t);
      return zone.isDesignated ? zoneName : t('hazards.zones.awaitingDesignation', { zone: zoneName });
    }
    case 'liquefaction':
      return level === null ? t('common.unknown') : t(`hazards.liquefaction.level${level}`);
    default:
      return t(`hazards.zones.${zone.kind}`);
  }
}

/** Short enough for a tag: "Flood 0.5–3 m", "Liquefaction level 3". */
export function describeHazardTag({ hazard, level, zone }: HazardValues, t: TFunction): string {
  const name = t(`hazards.names.${hazard}`);
  if (level === null) return t('hazards.tags.unclassified', { name });
  if (zone?.kind === 'depth') return t('hazards.tags.depth', { name, depth: describeDepthRange(zone, t) });
  return t('hazards.tags.level', { name, level });
}

/** What a level of the grid stands for, in the legend. */
export function describeLevel(hazard: HazardKind, level: HazardLevel, t: TFunction): string {
  if (hazard === 'liquefaction') return t(`hazards.liquefaction.level${level}`);
  if (level === 0) return t('hazards.map.outside');
  if (hazard === 'landslide') return describeLandslideZone(level === 4, t);
  return describeDepthRange(DEPTH_BANDS_BY_LEVEL[level], t);
}

function describeWorstLevel(hazard: HazardKind, level: HazardLevel, t: TFunction): string {
  const radiusM = NEARBY_RADIUS_M;
  if (hazard === 'liquefaction') return t('hazards.nearby.liquefaction', { level, radiusM });
  if (level === 0) return t('hazards.nearby.outside', { radiusM });

  const levelName = describeLevel(hazard, level, t);
  if (hazard === 'landslide') return t('hazards.nearby.landslide', { zone: levelName, radiusM });
  return t(level === 4 ? 'hazards.nearby.deepWater' : 'hazards.nearby.water', { depth: levelName, radiusM });
}

/** `null` when the worst level is unknown. */
export function describeNearby(
  hazard: HazardKind,
  { worstLevel, isComplete }: NearbyHazard,
  t: TFunction,
): string | null {
  if (worstLevel === null) return null;
  const text = describeWorstLevel(hazard, worstLevel, t);
  return isComplete ? text : t('hazards.nearby.incomplete', { text });
}

/** A district that the app does not know keeps the ministry's name. `null` when there is no district. */
export function describeUseDistrict(
  { useDistrictId, useDistrict }: ZoningReading,
  t: TFunction,
): string | null {
  const district = getUseDistrict(useDistrictId);
  return district ? t(`zoning.districts.${district.key}.name`) : useDistrict;
}
