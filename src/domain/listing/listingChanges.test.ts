import { pick } from 'es-toolkit';
import { buildPropertyDetails, NOW } from '../../../test/factories';
import { createFakeGeocoder } from '../../../test/fakes/geocoder';
import { FACT_FIELDS } from '../../types/property.types';
import { createPropertyFormSchema } from '../propertyForm/formSchema';
import { applyListingChanges, findListingChanges, listSuggestedFields } from './listingChanges';

const IMPORTED_PROPERTY = buildPropertyDetails({ autoFields: [...FACT_FIELDS] });
const TYPED_PROPERTY = buildPropertyDetails();

function buildListing(overrides) {
  return { ...pick(TYPED_PROPERTY, FACT_FIELDS), pin: null, municipalityCode: '13108', ...overrides };
}

describe('findListingChanges', () => {
  it('finds each field that differs', () => {
    expect(
      findListingChanges(IMPORTED_PROPERTY, buildListing({ askingPriceYen: 48_000_000, mgmtFeeYen: 0 })),
    ).toEqual([
      { field: 'askingPriceYen', replacesUserValue: false },
      { field: 'mgmtFeeYen', replacesUserValue: false },
    ]);
  });

  it('never offers a blank in place of a value', () => {
    expect(
      findListingChanges(IMPORTED_PROPERTY, buildListing({ askingPriceYen: null, station: null })),
    ).toEqual([]);
  });

  it('ignores character width', () => {
    expect(findListingChanges(IMPORTED_PROPERTY, buildListing({ layout: '３ＬＤＫ' }))).toEqual([]);
  });
});

describe('listSuggestedFields', () => {
  it.each([
    ['omits a value that the user typed', TYPED_PROPERTY, { walkMinutes: 5 }, []],
    ['includes a typed asking price', TYPED_PROPERTY, { askingPriceYen: 48_000_000 }, ['askingPriceYen']],
    ['includes a field that was blank', TYPED_PROPERTY, { groundRentYen: 3_000 }, ['groundRentYen']],
    ['includes a generated name', buildPropertyDetails({ name: '木場三丁目 · 2005' }), {}, ['name']],
  ])('%s', (_description, property, overrides, expected) => {
    expect(listSuggestedFields(findListingChanges(property, buildListing(overrides)))).toEqual(expected);
  });
});

describe('applyListingChanges', () => {
  const geocoder = createFakeGeocoder();
  const schema = createPropertyFormSchema(geocoder, new Date(NOW));

  it('changes only the approved fields and marks them as imported', () => {
    const listing = buildListing({
      askingPriceYen: 48_000_000,
      walkMinutes: 5,
      address: '東京都江東区豊洲２',
    });
    expect(schema.parse(applyListingChanges(geocoder, TYPED_PROPERTY, listing, ['askingPriceYen']))).toEqual({
      ...TYPED_PROPERTY,
      askingPriceYen: 48_000_000,
      autoFields: ['askingPriceYen'],
    });
  });

  it("moves the location to the listing's pin with an approved address", () => {
    const listing = buildListing({ address: '東京都江東区豊洲２', pin: { lat: 35.655, lon: 139.795 } });
    expect(schema.parse(applyListingChanges(geocoder, TYPED_PROPERTY, listing, ['address']))).toMatchObject({
      town: '豊洲二丁目',
      lat: 35.655,
      lon: 139.795,
    });
  });
});
