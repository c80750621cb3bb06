import { createFakeGeocoder } from '../../../test/fakes/geocoder';
import { resolveLocation } from './resolveLocation';

const geocoder = createFakeGeocoder();
const NEAR_KIBA = { lat: 35.674, lon: 139.807 };
const FOUR_KM_FROM_KIBA = { lat: 35.709, lon: 139.806 };
const OSAKA = { lat: 34.7, lon: 135.5 };

function resolveInput(input) {
  const defaults = {
    userCoordinates: null,
    listingPin: null,
    listingMunicipalityCode: null,
    selectedTown: null,
  };
  return resolveLocation(geocoder, { address: '東京都江東区木場3-1', ...defaults, ...input });
}

it('uses the town point when nothing better is known', () => {
  expect(resolveInput({})).toEqual({
    prefectureCode: '13',
    municipalityCode: '13108',
    municipalityName: '江東区',
    town: '木場三丁目',
    lat: 35.673,
    lon: 139.806,
    locationPrecision: 'town',
    addressIssue: null,
  });
});

it('prefers the listing pin to the town point', () => {
  expect(resolveInput({ listingPin: NEAR_KIBA })).toMatchObject({
    ...NEAR_KIBA,
    locationPrecision: 'listingPin',
  });
});

it("prefers the user's coordinates to the listing pin", () => {
  const location = resolveInput({ listingPin: NEAR_KIBA, userCoordinates: FOUR_KM_FROM_KIBA });
  expect(location).toMatchObject({ ...FOUR_KM_FROM_KIBA, locationPrecision: 'userCoordinates' });
});

it('discards a pin more than 3 km from the town point', () => {
  expect(resolveInput({ listingPin: FOUR_KM_FROM_KIBA })).toMatchObject({
    lat: 35.673,
    locationPrecision: 'town',
  });
});

it('discards a pin outside Japan', () => {
  expect(resolveInput({ address: 'somewhere', listingPin: { lat: 0, lon: 0 } }).lat).toBeNull();
});

it('discards a pin far from the municipality when the town is unknown', () => {
  expect(resolveInput({ address: '江東区海の森', listingPin: OSAKA }).locationPrecision).toBe('municipality');
});

it('keeps the pin of a town that the table lacks', () => {
  expect(resolveInput({ address: '江東区海の森', listingPin: NEAR_KIBA })).toMatchObject({
    town: null,
    locationPrecision: 'listingPin',
    addressIssue: 'townNotFound',
  });
});

it('gives a municipality alone no coordinates', () => {
  expect(resolveInput({ address: '江東区' })).toMatchObject({
    municipalityCode: '13108',
    lat: null,
    lon: null,
    locationPrecision: 'municipality',
  });
});

it('gives an ambiguous address no coordinates', () => {
  expect(resolveInput({ address: '京都市下京区材木町' })).toMatchObject({
    lat: null,
    addressIssue: 'ambiguous',
  });
});

it('uses the town that the user selected', () => {
  const selectedTown = geocoder.geocodeAddress('中区住吉町').candidates[1];
  expect(resolveInput({ address: '中区住吉町', selectedTown })).toMatchObject({
    municipalityCode: '34101',
    lat: 34.384,
    addressIssue: null,
  });
});

it("completes an unrecognised address with the listing's municipality", () => {
  expect(resolveInput({ address: '未定', listingMunicipalityCode: '13108' }).municipalityName).toBe('江東区');
});

it("prefers the address's municipality to the listing's", () => {
  expect(resolveInput({ listingMunicipalityCode: '27127' }).municipalityCode).toBe('13108');
});

it('ignores a listing code that is not a municipality', () => {
  expect(resolveInput({ address: '未定', listingMunicipalityCode: '13999' })).toMatchObject({
    municipalityCode: null,
    locationPrecision: null,
    addressIssue: 'unrecognised',
  });
});

it('has no location and no issue without an address', () => {
  const location = resolveInput({ address: ' ', listingPin: NEAR_KIBA, listingMunicipalityCode: '13108' });
  expect(Object.values(location)).toEqual(Array(8).fill(null));
});
