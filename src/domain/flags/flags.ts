import { round } from 'es-toolkit';
import {
  LAST_OLD_SEISMIC_BUILT_YEAR,
  LAST_UNCERTAIN_SEISMIC_BUILT_YEAR,
  RESERVE_GUIDELINE_YEN_PER_M2,
  TAX_AREA_THRESHOLDS,
  TOWER_MIN_FLOOR_COUNT,
} from '../../config/thresholds';
import { CHECK_TOPICS } from '../../types/flag.types';
import type { CheckOutcome, CheckResults, CheckTopic, Flag, MissingInput } from '../../types/flag.types';
import type { HazardKind } from '../../types/hazard.types';
import type { PropertyDetails, PropertyFacts } from '../../types/property.types';
import type { PublicData } from '../../types/publicData.types';
import { DEPTH_BANDS_BY_LEVEL } from '../hazards/depthBand';
import { isWorseNearby } from '../hazards/pointAccuracy';
import { canWaterReachFloor } from '../hazards/waterReach';

const WATER_HAZARDS: HazardKind[] = ['flood', 'stormSurge', 'tsunami'];
const NOT_FLAGGED: CheckOutcome = { status: 'notFlagged' };

function createFlaggedOutcome(flag: Flag): CheckOutcome {
  return { status: 'flagged', flag };
}

function createUnknownOutcome(missingInput: MissingInput): CheckOutcome {
  return { status: 'unknown', missingInput };
}

export function listHazardsOfUnknownDepth({ hazards }: PublicData): HazardKind[] {
  return WATER_HAZARDS.filter((hazard) => {
    const zoneKind = hazards[hazard].zone?.kind;
    return zoneKind !== 'depth' && zoneKind !== 'outside';
  });
}

/** Whether the point is approximate and deeper water near it could reach the unit. */
function canNearbyWaterReach(
  { floor, locationPrecision }: PropertyDetails,
  { hazards }: PublicData,
): boolean {
  return WATER_HAZARDS.some((hazard) => {
    const nearbyLevel = hazards[hazard].nearby?.worstLevel;
    if (!nearbyLevel || !isWorseNearby(hazards[hazard], locationPrecision)) return false;
    return (
      floor === null || canWaterReachFloor({ kind: 'depth', ...DEPTH_BANDS_BY_LEVEL[nearbyLevel] }, floor)
    );
  });
}

function checkWaterReach(property: PropertyDetails, publicData: PublicData): CheckOutcome {
  const { floor } = property;
  const depthZones = WATER_HAZARDS.flatMap((hazard) => {
    const { zone } = publicData.hazards[hazard];
    return zone?.kind === 'depth' ? [{ hazard, zone }] : [];
  });
  if (depthZones.length > 0) {
    if (floor === null) return createUnknownOutcome('floor');
    const hazards = depthZones
      .filter(({ zone }) => canWaterReachFloor(zone, floor))
      .map(({ hazard }) => hazard);
    if (hazards.length > 0) return createFlaggedOutcome({ kind: 'waterReach', floor, hazards });
  }
  if (canNearbyWaterReach(property, publicData)) return createUnknownOutcome('exactPoint');
  return listHazardsOfUnknownDepth(publicData).length > 0 ? createUnknownOutcome('hazardData') : NOT_FLAGGED;
}

function checkSeismicStandard({ builtYear }: PropertyFacts): CheckOutcome {
  if (builtYear > LAST_UNCERTAIN_SEISMIC_BUILT_YEAR) return NOT_FLAGGED;
  const kind = builtYear > LAST_OLD_SEISMIC_BUILT_YEAR ? 'uncertainSeismicStandard' : 'oldSeismicStandard';
  return createFlaggedOutcome({ kind, builtYear });
}

function checkTenure({ landTenure }: PropertyFacts): CheckOutcome {
  if (landTenure === null) return createUnknownOutcome('landTenure');
  return landTenure === 'leasehold' ? createFlaggedOutcome({ kind: 'leasehold' }) : NOT_FLAGGED;
}

function checkReserve({ repairFundYen, areaM2, floor, totalFloors }: PropertyFacts): CheckOutcome {
  if (repairFundYen === null) return createUnknownOutcome('repairFundYen');
  // Rounded down, so a flagged amount never displays as the guideline itself; `round` drops float error.
  const yenPerM2 = Math.floor(round(repairFundYen / areaM2, 6));
  const { standard, tower } = RESERVE_GUIDELINE_YEN_PER_M2;
  const isTower = (totalFloors ?? floor ?? 0) >= TOWER_MIN_FLOOR_COUNT;
  const { min, max } = isTower ? tower : standard;
  if (yenPerM2 < min) {
    return createFlaggedOutcome({
      kind: 'lowReserve',
      yenPerM2,
      guidelineMinYenPerM2: min,
      guidelineMaxYenPerM2: max,
    });
  }
  return totalFloors === null && yenPerM2 < tower.min ? createUnknownOutcome('totalFloors') : NOT_FLAGGED;
}

function checkTaxArea({ areaM2 }: PropertyFacts): CheckOutcome {
  const match = TAX_AREA_THRESHOLDS.find(
    ({ thresholdM2, listedAreaLimitM2 }) => areaM2 >= thresholdM2 && areaM2 < listedAreaLimitM2,
  );
  if (!match) return NOT_FLAGGED;
  return createFlaggedOutcome({ kind: 'nearTaxArea', areaM2, thresholdM2: match.thresholdM2 });
}

const CHECKS: Record<CheckTopic, (property: PropertyDetails, publicData: PublicData) => CheckOutcome> = {
  water: checkWaterReach,
  seismic: checkSeismicStandard,
  tenure: checkTenure,
  reserve: checkReserve,
  taxArea: checkTaxArea,
};

/** Each topic appears in exactly one of the three lists. */
export function runChecks(property: PropertyDetails, publicData: PublicData): CheckResults {
  const results: CheckResults = { flags: [], unknownChecks: [], notFlaggedTopics: [] };
  for (const topic of CHECK_TOPICS) {
    const outcome = CHECKS[topic](property, publicData);
    if (outcome.status === 'flagged') results.flags.push(outcome.flag);
    if (outcome.status === 'notFlagged') results.notFlaggedTopics.push(topic);
    if (outcome.status === 'unknown')
      results.unknownChecks.push({ topic, missingInput: outcome.missingInput });
  }
  return results;
}
