import { buildProperty, buildPropertyDetails, PROPERTY_IDS } from '../../../test/factories';
import { findDuplicate } from './duplicates';

const CANONICAL_URL = 'https://suumo.jp/ms/chuko/tokyo/sc_koto/nc_12345678/';
const QUERY_URL = 'https://suumo.jp/jj/bukken/shosai/JJ010FJ100/?ar=030&bs=011&nc=12345678';

it('finds the same listing under another URL form', () => {
  const property = buildProperty({ listingUrl: CANONICAL_URL, floor: 2 });
  const details = buildPropertyDetails({ listingUrl: QUERY_URL });
  expect(findDuplicate([property], details)).toEqual({ property, reason: 'sameListing' });
});

it('finds the same unit under another name and price', () => {
  const property = buildProperty();
  const details = buildPropertyDetails({ name: '木場の角部屋', askingPriceYen: 52_000_000 });
  expect(findDuplicate([property], details)).toEqual({ property, reason: 'sameUnit' });
});

it('matches an area that was truncated to one decimal', () => {
  const properties = [buildProperty({ areaM2: 70.19 })];
  expect(findDuplicate(properties, buildPropertyDetails({ areaM2: 70.1 })).reason).toBe('sameUnit');
});

it('prefers the same listing to the same unit', () => {
  const properties = [buildProperty(), buildProperty({ id: PROPERTY_IDS[1], listingUrl: CANONICAL_URL })];
  const details = buildPropertyDetails({ listingUrl: CANONICAL_URL });
  expect(findDuplicate(properties, details).property.id).toBe(PROPERTY_IDS[1]);
});

it.each([
  { town: '木場二丁目' },
  { municipalityCode: '23111' },
  { areaM2: 70.1 },
  { floor: 8 },
  { builtYear: 2006 },
])('finds nothing when the unit differs by %j', (difference) => {
  expect(findDuplicate([buildProperty()], buildPropertyDetails(difference))).toBeNull();
});

it.each([{ town: null }, { floor: null }])('finds nothing when both units have %j', (unknownFact) => {
  expect(findDuplicate([buildProperty(unknownFact)], buildPropertyDetails(unknownFact))).toBeNull();
});
