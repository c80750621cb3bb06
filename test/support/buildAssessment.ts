import { assessProperty } from '../../src/domain/scores/assessProperty';
import { buildProperty, buildPublicData, NOW } from '../factories';

export const EQUAL_WEIGHTS = { value: 1, building: 1, location: 1, disaster: 1 };

export function buildAssessment(propertyOverrides = {}, publicDataOverrides = {}, weights = EQUAL_WEIGHTS) {
  return assessProperty(
    buildProperty(propertyOverrides),
    buildPublicData(publicDataOverrides),
    weights,
    new Date(NOW),
  );
}
