import { buildProperty } from '../../../test/factories';
import {
  averageSubScores,
  calculateBuildingSubScores,
  calculateDisasterScore,
  calculateLocationSubScores,
  calculateOverallScore,
  calculateValueScore,
} from './axisScores';

describe('value score', () => {
  it.each([
    [400_000, 100],
    [640_000, 100],
    [720_000, 75],
    [800_000, 50],
    [960_000, 0],
    [2_000_000, 0],
  ])('scores ¥%d/m² against a median of ¥800,000 as %d', (unitPriceYen, expectedScore) => {
    expect(calculateValueScore(unitPriceYen, 800_000)).toBe(expectedScore);
  });
});

describe('building sub-scores', () => {
  const getSubScores = (overrides, ageYears = 0) =>
    calculateBuildingSubScores(buildProperty(overrides), ageYears);

  it.each([
    [0, 100],
    [21, 47.5],
    [45, 0],
  ])('scores an age of %d as %d', (ageYears, expectedScore) => {
    expect(getSubScores({}, ageYears).age).toBe(expectedScore);
  });

  it.each([
    ['RC', 100],
    ['SRC', 100],
    ['S', 70],
    ['other', 50],
    [null, null],
  ])('scores structure %s as %s', (structure, expectedScore) => {
    expect(getSubScores({ structure }).structure).toBe(expectedScore);
  });

  it.each([
    [1982, 40],
    [1983, 100],
  ])('scores the seismic standard of %d as %d', (builtYear, expectedScore) => {
    expect(getSubScores({ builtYear }).seismic).toBe(expectedScore);
  });

  it.each([
    [35, 50],
    [70, 100],
    [120, 100],
  ])('scores %d m² as %d', (areaM2, expectedScore) => {
    expect(getSubScores({ areaM2 }).area).toBe(expectedScore);
  });
});

describe('location sub-scores', () => {
  it.each([
    [0, 100],
    [5, 100],
    [6, 95],
    [30, 0],
    [null, null],
  ])('scores a walk of %s minutes as %s', (walkMinutes, expectedScore) => {
    expect(calculateLocationSubScores(walkMinutes, null).walk).toBe(expectedScore);
  });

  it.each([
    ['commercial', 90],
    ['residential', 80],
    ['industrial', 50],
    [null, null],
  ])('scores %s zoning as %s', (zoningGroup, expectedScore) => {
    expect(calculateLocationSubScores(null, zoningGroup).zoning).toBe(expectedScore);
  });
});

describe('averageSubScores', () => {
  it('skips a missing input', () => {
    expect(averageSubScores({ walk: 95, zoning: null })).toBe(95);
  });

  it('rounds once, after averaging', () => {
    expect(averageSubScores({ age: 47.5, area: 52.5, seismic: 51.2 })).toBe(50);
  });

  it('is null without any input', () => {
    expect(averageSubScores({ walk: null, zoning: null })).toBeNull();
  });
});

describe('disaster score', () => {
  it('subtracts 8 for each level', () => {
    expect(calculateDisasterScore([3, 0, 0, 1, 0])).toBe(68);
  });

  it('stops at 0', () => {
    expect(calculateDisasterScore([4, 4, 4, 4, 4])).toBe(0);
  });

  it('is null without any known level', () => {
    expect(calculateDisasterScore([])).toBeNull();
  });
});

describe('overall score', () => {
  const axisScores = { value: 100, building: 40, location: null, disaster: null };

  it('is the weighted mean of the known axes', () => {
    expect(calculateOverallScore(axisScores, { value: 3, building: 1, location: 1, disaster: 1 })).toBe(85);
  });

  it('is null when the known axes have no weight', () => {
    expect(calculateOverallScore(axisScores, { value: 0, building: 0, location: 1, disaster: 1 })).toBeNull();
  });
});
