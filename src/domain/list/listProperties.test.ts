import { buildAssessment } from '../../../test/support/buildAssessment';
import { listProperties } from './listProperties';

function listNames(assessments, query) {
  const fullQuery = { statusFilter: 'all', searchText: '', sort: 'dateAdded', ...query };
  return listProperties(assessments, fullQuery).map(({ property }) => property.name);
}

function buildEstimatedMarket(priceYen) {
  return { market: { estimate: { kind: 'available', priceYen, lowYen: priceYen, highYen: priceYen } } };
}

describe('sorting', () => {
  const small = buildAssessment(
    { name: 'small', askingPriceYen: 40_000_000, areaM2: 40 },
    buildEstimatedMarket(50_000_000),
  );
  const large = buildAssessment(
    { name: 'large', askingPriceYen: 60_000_000, areaM2: 90 },
    buildEstimatedMarket(50_000_000),
  );

  it.each([
    ['price', ['small', 'large']],
    ['unitPrice', ['large', 'small']],
    ['overall', ['large', 'small']],
    ['estimateDifference', ['small', 'large']],
  ])('orders by %s', (sort, expectedNames) => {
    expect(listNames([large, small], { sort })).toEqual(expectedNames);
  });

  it('puts a property without an estimate last', () => {
    const unknown = buildAssessment({ name: 'unknown' });
    expect(listNames([unknown, large], { sort: 'estimateDifference' })).toEqual(['large', 'unknown']);
  });
});

describe('searching', () => {
  const assessments = [
    buildAssessment({ name: 'Ｐａｒｋ タワー' }),
    buildAssessment({ name: 'other', address: '大阪府堺市', town: null, station: null }),
  ];

  it.each([
    ['ignores width and case', 'park'],
    ['matches half-width kana', 'ﾀﾜｰ'],
    ['matches katakana typed as hiragana', 'たわー'],
    ['matches the address', '江東区'],
    ['matches a chome typed with a digit', '木場3丁目'],
    ['requires every word, in any order', '木場\u3000タワー'],
  ])('%s', (_description, searchText) => {
    expect(listNames(assessments, { searchText })).toEqual(['Ｐａｒｋ タワー']);
  });
});
