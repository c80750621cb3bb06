import { maxBy } from 'es-toolkit';
import { HAZARD_KINDS } from '../../types/hazard.types';
import type { PriceEstimate } from '../../types/market.types';
import type { Property } from '../../types/property.types';
import type { HazardInfo, PublicData } from '../../types/publicData.types';
import { SCORE_AXES, type Assessment, type EstimateDifference } from '../../types/score.types';
import type { ScoreWeights } from '../../types/settings.types';
import { getZoningGroup } from '../hazards/zoningGroup';
import { calculateAgeYears, calculateUnitPriceYen } from '../property/measures';
import {
  averageSubScores,
  calculateBuildingSubScores,
  calculateDisasterScore,
  calculateLocationSubScores,
  calculateOverallScore,
  calculateValueScore,
} from './axisScores';

/** Between level 0 and level 1: the point is inside a zone, but the zone's class is unknown. */
const UNCLASSIFIED_RANK = 0.5;

function calculateDifferencePct(value: number, reference: number): number {
  return ((value - reference) / reference) * 100;
}

function compareWithEstimate(priceYen: number, estimate: PriceEstimate | null): EstimateDifference | null {
  if (estimate?.kind !== 'available') return null;
  return { yen: priceYen - estimate.priceYen, percent: calculateDifferencePct(priceYen, estimate.priceYen) };
}

function findWorstHazard(hazards: HazardInfo[]): HazardInfo | null {
  const candidates = hazards.filter(({ level, zone }) => level !== null || zone?.kind === 'unclassified');
  return maxBy(candidates, ({ level }) => level ?? UNCLASSIFIED_RANK) ?? null;
}

export function assessProperty(
  property: Property,
  publicData: PublicData,
  weights: ScoreWeights,
  today: Date,
): Assessment {
  const ageYears = calculateAgeYears(property, today);
  const unitPriceYen = calculateUnitPriceYen(property);
  const { medianUnitPriceYen, estimate } = publicData.market;
  const zoningGroup = getZoningGroup(publicData.zoning.useDistrictId);
  const hazards = HAZARD_KINDS.map((kind) => publicData.hazards[kind]);
  const knownLevels = hazards.map(({ level }) => level).filter((level) => level !== null);

  const axisScores = {
    value: medianUnitPriceYen === null ? null : calculateValueScore(unitPriceYen, medianUnitPriceYen),
    building: averageSubScores(calculateBuildingSubScores(property, ageYears)),
    location: averageSubScores(calculateLocationSubScores(property.walkMinutes, zoningGroup)),
    disaster: calculateDisasterScore(knownLevels),
  };

  return {
    property,
    publicData,
    scores: { ...axisScores, overall: calculateOverallScore(axisScores, weights) },
    ageYears,
    unitPriceYen,
    deviationPct:
      medianUnitPriceYen === null ? null : calculateDifferencePct(unitPriceYen, medianUnitPriceYen),
    estimateDifference: compareWithEstimate(property.askingPriceYen, estimate),
    worstHazard: findWorstHazard(hazards),
    knownHazardCount: knownLevels.length,
    knownAxisCount: SCORE_AXES.filter((axis) => axisScores[axis] !== null).length,
  };
}
