import type { Cell, ComparisonContext, RowDefinition } from '../../types/comparison.types';
import { HAZARD_KINDS } from '../../types/hazard.types';
import { SCORE_AXES, type Assessment, type ScoreAxis } from '../../types/score.types';
import { getZoningGroup } from '../hazards/zoningGroup';
import { calculateBuildingSubScores, calculateLocationSubScores } from '../scores/axisScores';
import { createUnknownCell, listMarketCaveats, listOutOfDateCaveat, listPartialCaveat } from './cells';

function listNullKeys(inputs: Record<string, number | null>): string[] {
  return Object.keys(inputs).filter((name) => inputs[name] === null);
}

export function listMissingHazards({ publicData }: Assessment): string[] {
  return HAZARD_KINDS.filter((hazard) => publicData.hazards[hazard].level === null);
}

function listMissingInputs(axis: ScoreAxis, assessment: Assessment): string[] {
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
      return listMissingHazards(assessment);
  }
}

function listSourceCaveats(axis: ScoreAxis, assessment: Assessment, context: ComparisonContext): string[] {
  if (axis === 'value') return listMarketCaveats(assessment, context);
  if (axis === 'disaster') return listOutOfDateCaveat(Object.values(assessment.publicData.hazards), context);
  return [];
}

function createScoreCell(score: number | null, missingInputs: string[], context: ComparisonContext): Cell {
  if (score === null) return { ...createUnknownCell(context.t('common.noData')), missingInputs };
  return {
    value: score,
    text: String(score),
    missingInputs,
    caveats: listPartialCaveat(missingInputs, context),
  };
}

export const OVERALL_ROW: RowDefinition = {
  id: 'overall',
  direction: 'higher',
  createCell: (assessment, context) => {
    const weightedAxes = SCORE_AXES.filter((axis) => context.weights[axis] > 0);
    const missingInputs = weightedAxes.flatMap((axis) => listMissingInputs(axis, assessment));
    return createScoreCell(assessment.scores.overall, missingInputs, context);
  },
};

export const SCORE_ROWS: RowDefinition[] = SCORE_AXES.map((axis) => ({
  id: axis,
  direction: 'higher',
  createCell: (assessment, context) => {
    const cell = createScoreCell(assessment.scores[axis], listMissingInputs(axis, assessment), context);
    if (cell.value === null) return cell;
    return { ...cell, caveats: [...(cell.caveats ?? []), ...listSourceCaveats(axis, assessment, context)] };
  },
}));
