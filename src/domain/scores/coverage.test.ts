import { buildAssessment } from '../../../test/support/buildAssessment';
import { isOverallPartial } from './coverage';

it('is not partial when every input is known', () => {
  expect(isOverallPartial(buildAssessment())).toBe(false);
});

it.each([
  ['the walk time', { walkMinutes: null }, {}],
  ['the structure', { structure: null }, {}],
  ['the zoning', {}, { zoning: { useDistrictId: null } }],
  ['the median', {}, { market: { medianUnitPriceYen: null } }],
  ['one hazard', {}, { hazardLevels: { tsunami: null } }],
])('is partial without %s', (_description, property, publicData) => {
  expect(isOverallPartial(buildAssessment(property, publicData))).toBe(true);
});
