import { buildProperty, buildPublicData } from '../../../test/factories';
import { runChecks } from './flags';

function checkProperty(overrides = {}, hazardLevels = {}) {
  return runChecks(buildProperty(overrides), buildPublicData({ hazardLevels }));
}

function listFlagKinds(overrides = {}, hazardLevels = {}) {
  return checkProperty(overrides, hazardLevels).flags.map((flag) => flag.kind);
}

it('reports every topic as not flagged when all inputs are known and within the thresholds', () => {
  expect(checkProperty()).toEqual({
    flags: [],
    unknownChecks: [],
    notFlaggedTopics: ['water', 'seismic', 'tenure', 'reserve', 'taxArea'],
  });
});

describe('land tenure', () => {
  it('flags a leasehold', () => {
    expect(checkProperty({ landTenure: 'leasehold' }).flags).toEqual([{ kind: 'leasehold' }]);
  });

  it('is unknown without a tenure', () => {
    expect(checkProperty({ landTenure: null }).unknownChecks).toEqual([
      { topic: 'tenure', missingInput: 'landTenure' },
    ]);
  });
});

describe('repair reserve', () => {
  it('flags ¥9,800 for 70 m² as ¥140/m²', () => {
    expect(checkProperty({ repairFundYen: 9_800 }).flags).toEqual([
      { kind: 'lowReserve', yenPerM2: 140, guidelineMinYenPerM2: 170, guidelineMaxYenPerM2: 430 },
    ]);
  });

  it.each([
    [11_899, 19, ['lowReserve']],
    [11_900, 19, []],
    [11_900, 20, ['lowReserve']],
    [16_799, 20, ['lowReserve']],
    [16_800, 20, []],
    [0, 19, ['lowReserve']],
  ])('with ¥%d for 70 m² in a building of %d floors gives %j', (repairFundYen, totalFloors, expected) => {
    expect(listFlagKinds({ repairFundYen, totalFloors })).toEqual(expected);
  });

  it('rounds a flagged amount down, below the guideline', () => {
    expect(checkProperty({ repairFundYen: 11_899 }).flags).toMatchObject([{ yenPerM2: 169 }]);
  });

  it('does not flag exactly ¥170/m² for a fractional area', () => {
    expect(listFlagKinds({ repairFundYen: 10_948, areaM2: 64.4 })).toEqual([]);
  });

  it('uses the tower range for a unit on the 20th floor of a building of unknown height', () => {
    expect(checkProperty({ floor: 20, totalFloors: null }).flags).toMatchObject([
      { guidelineMinYenPerM2: 240, guidelineMaxYenPerM2: 410 },
    ]);
  });

  it('is unknown when the result depends on an unknown building height', () => {
    expect(checkProperty({ repairFundYen: 16_799, totalFloors: null }).unknownChecks).toEqual([
      { topic: 'reserve', missingInput: 'totalFloors' },
    ]);
  });

  it('needs no building height when the amount meets both ranges', () => {
    expect(checkProperty({ repairFundYen: 16_800, totalFloors: null }).notFlaggedTopics).toContain('reserve');
  });

  it('is unknown without the fee', () => {
    expect(checkProperty({ repairFundYen: null }).unknownChecks).toEqual([
      { topic: 'reserve', missingInput: 'repairFundYen' },
    ]);
  });
});

describe('seismic standard', () => {
  it.each([
    [1981, ['oldSeismicStandard']],
    [1982, ['uncertainSeismicStandard']],
    [1983, ['uncertainSeismicStandard']],
    [1984, []],
  ])('built in %d gives %j', (builtYear, expected) => {
    expect(listFlagKinds({ builtYear })).toEqual(expected);
  });
});

describe('area near a tax threshold', () => {
  it.each([
    [40, 40],
    [43.99, 40],
    [50, 50],
    [54.99, 50],
  ])('flags %d m² as near %d m²', (areaM2, thresholdM2) => {
    expect(checkProperty({ areaM2 }).flags).toEqual([{ kind: 'nearTaxArea', areaM2, thresholdM2 }]);
  });

  it.each([39.99, 44, 49.99, 55])('does not flag %d m²', (areaM2) => {
    expect(listFlagKinds({ areaM2 })).toEqual([]);
  });
});

describe('water reaching the floor', () => {
  it.each([
    [1, -1, ['waterReach']],
    [1, 1, []],
    [2, 1, ['waterReach']],
    [2, 2, []],
    [3, 2, ['waterReach']],
    [3, 3, []],
    [4, 4, ['waterReach']],
    [4, 5, []],
  ])('flood level %d on floor %d gives %j', (flood, floor, expected) => {
    expect(listFlagKinds({ floor }, { flood })).toEqual(expected);
  });

  it('names only the hazards that reach the floor', () => {
    expect(checkProperty({ floor: 2 }, { flood: 2, stormSurge: 3, tsunami: 4 }).flags).toEqual([
      { kind: 'waterReach', floor: 2, hazards: ['stormSurge', 'tsunami'] },
    ]);
  });

  it('flags a known depth although another layer is not published', () => {
    expect(listFlagKinds({ floor: 1 }, { flood: 2, tsunami: null })).toEqual(['waterReach']);
  });

  it('is unknown inside a zone without the floor', () => {
    expect(checkProperty({ floor: null }, { flood: 2 }).unknownChecks).toEqual([
      { topic: 'water', missingInput: 'floor' },
    ]);
  });

  it('needs no floor outside every zone', () => {
    expect(checkProperty({ floor: null }).notFlaggedTopics).toContain('water');
  });

  it.each([
    ['not fetched', null],
    ['not published', { kind: 'notCovered' }],
    ['without a readable depth', { kind: 'unclassified' }],
  ])('is unknown when a water layer is %s', (_description, zone) => {
    const publicData = buildPublicData();
    publicData.hazards.tsunami = { ...publicData.hazards.tsunami, level: null, zone };

    expect(runChecks(buildProperty(), publicData).unknownChecks).toEqual([
      { topic: 'water', missingInput: 'hazardData' },
    ]);
  });
});

describe('3–5 m of water near a point that is outside the zones', () => {
  function listUnknownChecks(overrides) {
    return runChecks(buildProperty(overrides), buildPublicData({ nearbyLevels: { flood: 3 } })).unknownChecks;
  }

  it.each([2, null])('leaves floor %p unknown at a town centre', (floor) => {
    expect(listUnknownChecks({ locationPrecision: 'town', floor })).toEqual([
      { topic: 'water', missingInput: 'exactPoint' },
    ]);
  });

  it('does not concern a floor above it', () => {
    expect(listUnknownChecks({ locationPrecision: 'town', floor: 3 })).toEqual([]);
  });

  it('does not concern an exact point', () => {
    expect(listUnknownChecks({ locationPrecision: 'listingPin', floor: 2 })).toEqual([]);
  });
});
