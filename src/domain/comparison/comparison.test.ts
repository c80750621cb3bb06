import { buildAssessments, buildComparisonContext, buildEstimate } from '../../../test/comparisonFactories';
import { buildPublicData } from '../../../test/factories';
import { describeCell } from './cells';
import { buildComparison, keepDifferences } from './comparison';

const NO_HAZARD_DATA = { flood: null, stormSurge: null, landslide: null, tsunami: null, liquefaction: null };

function listRowIds(sections) {
  return sections.flatMap(({ rows }) => rows.map(({ id }) => id));
}

function compareColumns(columns, context = buildComparisonContext()) {
  return buildComparison(buildAssessments(columns, context.weights), context);
}

/** The cells of one row as text, the best ones followed by an asterisk. */
function readRow(rowId, columns, contextOverrides = {}) {
  const context = buildComparisonContext(contextOverrides);
  const rows = compareColumns(columns, context).flatMap((section) => section.rows);
  const { cells } = rows.find(({ id }) => id === rowId);
  return cells.map((cell) => `${describeCell(cell, context)}${cell.isBest ? ' *' : ''}`);
}

function buildHazardColumn(hazardLevels) {
  return { publicData: { hazardLevels } };
}

describe('prices', () => {
  const columns = [{ askingPriceYen: 49_800_000 }, { askingPriceYen: 56_000_000 }];

  it.each([
    ['askingPrice', ['¥49,800,000 *', '¥56,000,000']],
    ['unitPrice', ['¥711,429 *', '¥800,000']],
    ['tsuboPrice', ['¥2.35M *', '¥2.64M']],
    ['deviation', ['−11% *', '±0%']],
    ['cashNeeded', ['¥8.96M *', '¥10.08M']],
  ])('highlights the lower %s', (rowId, expected) => {
    expect(readRow(rowId, columns)).toEqual(expected);
  });

  it('shows Japanese prices in 万円', () => {
    expect(readRow('unitPrice', columns, { language: 'ja' })).toEqual(['71.1万円 *', '80万円']);
  });

  it('ties deviations that display as the same percentage', () => {
    const prices = [50_400_000, 50_500_000, 56_000_000].map((askingPriceYen) => ({ askingPriceYen }));
    expect(readRow('deviation', prices)).toEqual(['−10% *', '−10% *', '±0%']);
  });

  it('highlights the price furthest below its estimate', () => {
    const estimates = [buildEstimate(56_000_000), buildEstimate(48_000_000), { kind: 'tooFewSales' }];
    const estimatedColumns = estimates.map((estimate) => ({ publicData: { market: { estimate } } }));
    expect(readRow('estimate', estimatedColumns)).toEqual(['−10% *', '+5%', 'No data']);
  });

  it('names a leasehold beside the value score that it inflates', () => {
    expect(readRow('value', [{ landTenure: 'leasehold' }, {}])).toEqual(['75 (leasehold)', '75']);
  });

  it('distinguishes sales that are not fetched yet from too few sales', () => {
    const markets = [{ state: 'pending', fetchedAt: null }, { state: 'insufficient' }];
    const emptyColumns = markets.map((market) => ({
      publicData: { market: { ...market, medianUnitPriceYen: null } },
    }));
    expect(readRow('deviation', emptyColumns)).toEqual(['Not fetched', 'No data']);
  });

  it('marks a deviation from expired sales as out of date', () => {
    const expired = { publicData: { market: { fetchedAt: '2026-06-01T00:00:00.000Z' } } };
    expect(readRow('deviation', [expired, {}])).toEqual(['−10% (out of date)', '−10%']);
  });
});

describe('costs', () => {
  const loan = { annualRatePercent: 0, termYears: 35, downPaymentPercent: 0 };

  it('does not let an incomplete monthly total win', () => {
    const columns = [{ mgmtFeeYen: null }, {}, { mgmtFeeYen: 20_000 }];
    expect(readRow('monthlyCost', columns, { loan })).toEqual(['Incomplete', '¥149,000 *', '¥154,000']);
  });

  it('does not highlight the lower repair reserve', () => {
    expect(readRow('repairFund', [{ repairFundYen: 5_000 }, {}])).toEqual(['¥5,000', '¥14,000']);
  });

  it('omits ground rent when no property has any', () => {
    expect(listRowIds(compareColumns([{}, {}]))).not.toContain('groundRent');
  });

  it('distinguishes no ground rent from an unknown one', () => {
    const columns = [{}, { landTenure: 'leasehold' }, { landTenure: 'leasehold', groundRentYen: 8_000 }];
    expect(readRow('groundRent', columns)).toEqual(['None', 'Unknown', '¥8,000']);
  });
});

describe('facts', () => {
  it.each([
    ['floorArea', { areaM2: 72.5 }, ['70 m²', '72.5 m² *']],
    ['age', { builtYear: 2015 }, ['21 yrs', '11 yrs *']],
    ['walk', { walkMinutes: 0 }, ['6 min (木場)', '0 min (木場) *']],
    ['floor', { floor: -1 }, ['9F', 'B1F']],
    ['layout', { layout: null }, ['3LDK', 'Unknown']],
    [
      'zoning',
      { publicData: { zoning: { useDistrictId: 10 } } },
      ['Residential (Category 1 residential)', 'Commercial'],
    ],
  ])('compares %s', (rowId, overrides, expected) => {
    expect(readRow(rowId, [{}, overrides])).toEqual(expected);
  });
});

describe('hazards', () => {
  it('highlights the lower worst level', () => {
    expect(readRow('worstHazard', [buildHazardColumn({ flood: 3 }), {}])).toEqual([
      'Level 3 (Flood)',
      'Level 0 *',
    ]);
  });

  it('does not highlight a level that lacks a hazard another column has', () => {
    expect(
      readRow('worstHazard', [buildHazardColumn({ flood: 3 }), buildHazardColumn({ flood: null })]),
    ).toEqual(['Level 3 (Flood)', 'Level 0 (partial)']);
  });

  it('shows no level without any hazard data', () => {
    expect(readRow('worstHazard', [buildHazardColumn(NO_HAZARD_DATA), {}])).toEqual(['No data', 'Level 0']);
  });

  it('shows a zone of unknown level instead of level 0', () => {
    const { hazards } = buildPublicData();
    const flood = { ...hazards.flood, level: null, zone: { kind: 'unclassified' } };
    const columns = [{ publicData: { hazards: { ...hazards, flood } } }, {}];
    expect(readRow('worstHazard', columns)).toEqual(['Level unknown (Flood, partial)', 'Level 0']);
  });

  it('says when the level was read at the town centre', () => {
    expect(readRow('worstHazard', [{ locationPrecision: 'town' }])).toEqual(['Level 0 (town centre)']);
  });

  it('does not highlight a town centre that has a higher level nearby', () => {
    const approximate = { locationPrecision: 'town', publicData: { nearbyLevels: { flood: 3 } } };
    expect(readRow('worstHazard', [approximate, buildHazardColumn({ flood: 1 })])).toEqual([
      'Level 0 (town centre, level 3 nearby)',
      'Level 1 (Flood)',
    ]);
  });

  it('ignores the level near an exact point', () => {
    expect(readRow('worstHazard', [{ publicData: { nearbyLevels: { flood: 3 } } }])).toEqual(['Level 0']);
  });

  it('says when the zoning was read at the town centre', () => {
    expect(readRow('zoning', [{ locationPrecision: 'town' }])).toEqual([
      'Residential (Category 1 residential, town centre)',
    ]);
  });

  it('highlights the higher disaster score when both lack the same hazard', () => {
    const columns = [buildHazardColumn({ tsunami: null }), buildHazardColumn({ tsunami: null, flood: 2 })];
    expect(readRow('disaster', columns)).toEqual(['100 (partial) *', '84 (partial)']);
  });
});

describe('scores', () => {
  const withoutMarket = { publicData: { market: { state: 'insufficient', medianUnitPriceYen: null } } };

  it('highlights the higher overall score', () => {
    expect(readRow('overall', [{}, { askingPriceYen: 70_000_000 }])).toEqual(['88 *', '69']);
  });

  it('does not highlight an overall score that a missing axis raised', () => {
    expect(readRow('overall', [withoutMarket, {}])).toEqual(['92 (partial, 3 of 4)', '88']);
  });

  it('ignores a missing axis whose weight is 0', () => {
    const weights = { value: 0, building: 0, location: 0, disaster: 1 };
    expect(readRow('overall', [withoutMarket, buildHazardColumn({ flood: 2 })], { weights })).toEqual([
      '100 *',
      '84',
    ]);
  });

  it('does not highlight a location score that lacks the walk time', () => {
    expect(readRow('location', [{ walkMinutes: null }, { walkMinutes: 25 }])).toEqual(['80 (partial)', '40']);
  });
});

describe('viewing and checks', () => {
  it('highlights the higher rating', () => {
    expect(readRow('rating', [{ rating: 3 }, { rating: 5 }, {}])).toEqual([
      '3 of 5',
      '5 of 5 *',
      'Not rated',
    ]);
  });

  it('does not count an unchecked checklist as no concerns', () => {
    const columns = [{}, { checklist: { noise: 'concern' } }];
    expect(readRow('concerns', columns)).toEqual(['Unchecked', '1 (1/26 checked)']);
  });

  it('does not highlight fewer concerns from fewer checked topics', () => {
    const columns = [{ checklist: { view: 'good' } }, { checklist: { view: 'good', noise: 'concern' } }];
    expect(readRow('concerns', columns)).toEqual(['0 (1/26 checked)', '1 (2/26 checked)']);
  });

  it('highlights fewer concerns on the same topics', () => {
    const columns = [{ checklist: { noise: 'good' } }, { checklist: { noise: 'concern' } }];
    expect(readRow('concerns', columns)).toEqual(['0 (1/26 checked) *', '1 (1/26 checked)']);
  });

  it('highlights fewer flags when every check was made', () => {
    expect(readRow('flags', [{}, { builtYear: 1979 }])).toEqual(['0 *', '1']);
  });

  it('does not highlight fewer flags while a check is unknown', () => {
    const columns = [{ landTenure: null }, { landTenure: null, builtYear: 1979 }];
    expect(readRow('flags', columns)).toEqual(['0 (1 unknown)', '1 (1 unknown)']);
  });
});

describe('keepDifferences', () => {
  it('keeps only the rows that differ', () => {
    expect(listRowIds(keepDifferences(compareColumns([{}, { layout: '2LDK' }])))).toEqual(['layout']);
  });

  it('keeps a row whose values are equal but whose remarks differ', () => {
    expect(listRowIds(keepDifferences(compareColumns([{}, { station: '東陽町' }])))).toEqual(['walk']);
  });

  it('leaves no section for identical properties', () => {
    expect(keepDifferences(compareColumns([{}, {}]))).toEqual([]);
  });
});
