import { buildProperty, buildSale } from '../../../test/factories';
import { isPossiblySameBuilding, sortBySimilarity } from './similarity';

describe('isPossiblySameBuilding', () => {
  it.each([
    ['木場三丁目', '木場'],
    ['大字上青木', '上青木'],
    ['上青木', '大字上青木'],
    ['幡ケ谷二丁目', '幡ヶ谷'],
  ])('matches the town %s with the district %s', (town, district) => {
    expect(isPossiblySameBuilding(buildSale({ district }), buildProperty({ town }))).toBe(true);
  });

  it('is false in another district', () => {
    expect(isPossiblySameBuilding(buildSale({ district: '新木場' }), buildProperty())).toBe(false);
  });

  it('is false for another year built', () => {
    expect(isPossiblySameBuilding(buildSale({ builtYear: 2006 }), buildProperty())).toBe(false);
  });

  it('is false when neither the town nor the district is known', () => {
    expect(isPossiblySameBuilding(buildSale({ district: '' }), buildProperty({ town: null }))).toBe(false);
  });
});

describe('sortBySimilarity', () => {
  it.each([
    ['the same district', { district: '豊洲' }, { builtYear: 2002, areaM2: 65 }],
    ['a nearer year', { builtYear: 2010 }, { builtYear: 2004 }],
    ['a nearer area', { areaM2: 50 }, { areaM2: 75 }],
    ['a later quarter among equals', { quarter: '2024Q4' }, { quarter: '2025Q1' }],
  ])('ranks %s first', (_description, fartherFields, closerFields) => {
    const [farther, closer] = [buildSale(fartherFields), buildSale(closerFields)];
    expect(sortBySimilarity([farther, closer], buildProperty())).toEqual([closer, farther]);
  });
});
