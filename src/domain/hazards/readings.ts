import type { HazardKind, HazardLevel, HazardReading } from '../../types/hazard.types';
import { isAbsenceConclusive } from './coverage';
import { getDepthLevel } from './depthBand';
import type { DepthBand } from './depthBand';

const LIQUEFACTION_LABELS = [
  'Unlikely',
  'Somewhat unlikely',
  'Somewhat likely',
  'Likely',
  'Very likely',
] as const;

function formatDepthBand({ minDepthM, maxDepthM }: DepthBand): string {
  return maxDepthM === null ? `${minDepthM} m or more` : `${minDepthM}–${maxDepthM} m`;
}

export function createDepthReading(hazard: HazardKind, band: DepthBand): HazardReading {
  return {
    hazard,
    level: getDepthLevel(band),
    label: formatDepthBand(band),
    zone: { kind: 'depth', ...band },
  };
}

export function createLandslideReading({
  isSpecialWarning,
  isDesignated,
}: {
  isSpecialWarning: boolean;
  isDesignated: boolean;
}): HazardReading {
  const zoneName = isSpecialWarning ? 'Special warning zone' : 'Warning zone';
  return {
    hazard: 'landslide',
    level: isSpecialWarning ? 4 : 2,
    label: isDesignated ? zoneName : `${zoneName}, awaiting designation`,
    zone: { kind: 'landslide', isSpecialWarning, isDesignated },
  };
}

export function createLiquefactionReading(level: HazardLevel): HazardReading {
  return { hazard: 'liquefaction', level, label: LIQUEFACTION_LABELS[level], zone: { kind: 'liquefaction' } };
}

export function createUnclassifiedReading(hazard: HazardKind): HazardReading {
  return { hazard, level: null, label: 'Level unknown', zone: { kind: 'unclassified' } };
}

export function createNotCoveredReading(hazard: HazardKind): HazardReading {
  return { hazard, level: null, label: 'Not published for this area', zone: { kind: 'notCovered' } };
}

/** The reading of a point that no polygon of a successfully parsed tile contains. */
export function createUnmatchedReading(hazard: HazardKind, municipalityCode: string | null): HazardReading {
  if (!isAbsenceConclusive(hazard, municipalityCode)) return createNotCoveredReading(hazard);
  return { hazard, level: 0, label: 'Outside mapped zones', zone: { kind: 'outside' } };
}
