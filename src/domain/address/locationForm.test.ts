import { createFakeGeocoder } from '../../../test/fakes/geocoder';
import {
  EMPTY_LOCATION_FORM_VALUES,
  findCoordinatesIssue,
  resolveFormLocation,
  toLocationFormValues,
} from './locationForm';

const geocoder = createFakeGeocoder();
const KIBA = '江東区木場3';
const ZAIMOKUCHO = '京都市下京区材木町';
const secondZaimokucho = geocoder.geocodeAddress(ZAIMOKUCHO).candidates[1];

function findIssue(address, coordinatesText) {
  return findCoordinatesIssue(geocoder, { ...EMPTY_LOCATION_FORM_VALUES, address, coordinatesText });
}

describe('coordinate input validation', () => {
  it('accepts blank text', () => {
    expect(findIssue(KIBA, ' ')).toBeNull();
  });

  it('accepts a point near the town', () => {
    expect(findIssue(KIBA, '35.674, 139.807')).toBeNull();
  });

  it('accepts any point in Japan for an unrecognised address', () => {
    expect(findIssue('Kiba 3, Koto', '35.674, 139.807')).toBeNull();
  });

  it('refuses a point more than 5 km from the town', () => {
    expect(findIssue(KIBA, '35.727, 139.806')).toEqual({
      reason: 'tooFar',
      areaName: '木場三丁目',
      distanceM: expect.closeTo(6_005, 0),
    });
  });

  it('refuses a point far from the municipality when the town is unknown', () => {
    expect(findIssue('江東区', '34.7, 135.5')).toMatchObject({ reason: 'tooFar', areaName: '江東区' });
  });

  it('refuses a point without an address', () => {
    expect(findIssue('', '35.674, 139.807')).toEqual({ reason: 'addressMissing' });
  });
});

describe('saving a property again', () => {
  it.each([
    ['no address', {}],
    ['a town point', { address: KIBA }],
    ['a town without its chome', { address: '江東区豊洲' }],
    ['a listing pin', { address: KIBA, listingPin: { lat: 35.6741234567, lon: 139.807 } }],
    ['coordinates in degrees and minutes', { address: KIBA, coordinatesText: `35°40'22.9"N 139°48'21.7"E` }],
    ["the listing's municipality", { address: '未定', listingMunicipalityCode: '13108' }],
    ['an ambiguous address', { address: ZAIMOKUCHO }],
    ['a selected town', { address: ZAIMOKUCHO, selectedTown: secondZaimokucho }],
    [
      'a selected town and coordinates',
      { address: ZAIMOKUCHO, selectedTown: secondZaimokucho, coordinatesText: '34.9891, 135.7651' },
    ],
  ])('keeps %s', (_description, values) => {
    const formValues = { ...EMPTY_LOCATION_FORM_VALUES, ...values };
    const location = resolveFormLocation(geocoder, formValues);

    const reopenedValues = toLocationFormValues(geocoder, { ...location, address: formValues.address });

    expect(resolveFormLocation(geocoder, reopenedValues)).toEqual(location);
  });
});
