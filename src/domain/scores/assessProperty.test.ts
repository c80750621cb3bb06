import fc from 'fast-check';
import { buildProperty, buildPublicData, NOW } from '../../../test/factories';
import { EQUAL_WEIGHTS } from '../../../test/support/buildAssessment';
import { HAZARD_KINDS } from '../../types/hazard.types';
import { STRUCTURES } from '../../types/property.types';
import { assessProperty } from './assessProperty';

function assessPublicData(publicData) {
  return assessProperty(buildProperty(), publicData, EQUAL_WEIGHTS, new Date(NOW));
}

it('scores every axis of a property with complete data', () => {
  expect(assessPublicData(buildPublicData({ hazardLevels: { flood: 3 } })).scores).toEqual({
    value: 75,
    building: 87,
    location: 88,
    disaster: 76,
    overall: 82,
  });
});

it('has no value score without a median', () => {
  expect(assessPublicData(buildPublicData({ market: { medianUnitPriceYen: null } })).scores.value).toBeNull();
});

it('does not count a hazard that is not covered', () => {
  expect(assessPublicData(buildPublicData({ hazardLevels: { tsunami: null } })).knownHazardCount).toBe(4);
});

it('picks the highest level as the worst hazard', () => {
  const publicData = buildPublicData({ hazardLevels: { flood: 1, liquefaction: 3 } });
  expect(assessPublicData(publicData).worstHazard.hazard).toBe('liquefaction');
});

it('ranks a zone of unknown depth above level 0', () => {
  const publicData = buildPublicData();
  Object.assign(publicData.hazards.tsunami, { level: null, zone: { kind: 'unclassified' } });
  expect(assessPublicData(publicData).worstHazard.hazard).toBe('tsunami');
});

it('compares the asking price with the estimate', () => {
  const estimate = { kind: 'available', priceYen: 56_000_000, lowYen: 50_000_000, highYen: 62_000_000 };
  expect(assessPublicData(buildPublicData({ market: { estimate } })).estimateDifference).toEqual({
    yen: -5_600_000,
    percent: -10,
  });
});

it('gives only null or an integer from 0 to 100 for any valid input', () => {
  const createInteger = (min, max) => fc.integer({ min, max });
  const createRecord = (keys, value) => fc.record(Object.fromEntries(keys.map((key) => [key, value])));
  const facts = fc.record({
    askingPriceYen: createInteger(1_000_000, 2_000_000_000),
    areaM2: fc.double({ min: 10, max: 500, noNaN: true }),
    builtYear: createInteger(1950, 2030),
    builtMonth: fc.option(createInteger(1, 12)),
    structure: fc.option(fc.constantFrom(...STRUCTURES)),
    walkMinutes: fc.option(createInteger(0, 120)),
  });
  const results = fc.record({
    market: fc.record({ medianUnitPriceYen: fc.option(createInteger(1, 50_000_000)) }),
    zoning: fc.record({ useDistrictId: fc.option(createInteger(0, 20)) }),
    hazardLevels: createRecord(HAZARD_KINDS, fc.option(createInteger(0, 4))),
  });
  const weightSets = createRecord(Object.keys(EQUAL_WEIGHTS), createInteger(0, 3));

  fc.assert(
    fc.property(facts, results, weightSets, (overrides, result, weights) => {
      const { scores } = assessProperty(
        buildProperty(overrides),
        buildPublicData(result),
        weights,
        new Date(NOW),
      );
      const isValid = (score) => score === null || (Number.isInteger(score) && score >= 0 && score <= 100);
      expect(Object.values(scores).filter((score) => !isValid(score))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
