import { HAZARD_KINDS } from '../../types/hazard.types';
import { SCORE_AXES, type Assessment } from '../../types/score.types';

export function areHazardsPartial({ knownHazardCount }: Assessment): boolean {
  return knownHazardCount < HAZARD_KINDS.length;
}

/** A missing axis or hazard can raise the overall score. */
export function isOverallPartial(assessment: Assessment): boolean {
  return assessment.knownAxisCount < SCORE_AXES.length || areHazardsPartial(assessment);
}
