import { HAZARD_KINDS } from '../../types/hazard.types';
import { SCORE_AXES, type Assessment, type ScoreAxis } from '../../types/score.types';
import { getZoningGroup } from '../hazards/zoningGroup';
import { calculateBuildingSubScores, calculateLocationSubScores } from './axisScores';

function listNullKeys(inputs: Record<string, number | null>): string[] {
  return Object.keys(inputs).filter((name) => inputs[name] === null);
}

export function listMissingInputs(axis: ScoreAxis, assessment: Assessment): string[] {
  const { property, publicData, ageYears } = assessment;
  switch (axis) {
    case 'value':
      return listNullKeys({ median: publicData.market.medianUnitPriceYen });
    case 'building':
      return listNullKeys(calculateBuildingSubScores(property, ageYears));
    case 'location':
      return listNullKeys(
        calculateLocationSubScores(property.walkMinutes, getZoningGroup(publicData.zoning.useDistrictId)),
      );
    case 'disaster':
      return HAZARD_KINDS.filter((hazard) => publicData.hazards[hazard].level === null);
  }
}

export function isAxisPartial(axis: ScoreAxis, assessment: Assessment): boolean {
  return listMissingInputs(axis, assessment).length > 0;
}

export function areHazardsPartial(assessment: Assessment): boolean {
  return isAxisPartial('disaster', assessment);
}

/** Any missing input can raise the overall score. */
export function isOverallPartial(assessment: Assessment): boolean {
  return SCORE_AXES.some((axis) => isAxisPartial(axis, assessment));
}
