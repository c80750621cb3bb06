import type { Cell, ComparisonContext, RowDefinition } from '../../types/comparison.types';
import { SCORE_AXES, type Assessment, type ScoreAxis } from '../../types/score.types';
import { listMissingInputs } from '../scores/coverage';
import { createUnknownCell, listMarketCaveats, listOutOfDateCaveat, listPartialCaveat } from './cells';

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
    const cell = createScoreCell(assessment.scores.overall, missingInputs, context);
    const { knownAxisCount, scores } = assessment;
    if (cell.value === null || weightedAxes.every((axis) => scores[axis] !== null)) return cell;
    return { ...cell, caveats: [...(cell.caveats ?? []), context.t('scores.axisCount', { knownAxisCount })] };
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
