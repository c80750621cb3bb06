import { buildPropertyDetails, NOW } from '../../../test/factories';
import { createFakeGeocoder } from '../../../test/fakes/geocoder';
import { createPropertyFormSchema } from './formSchema';
import { createEmptyFormValues, toSavedFormValues } from './formValues';

const geocoder = createFakeGeocoder();
const schema = createPropertyFormSchema(geocoder, new Date(NOW));
const REQUIRED_VALUES = { askingPriceYen: '4,980', areaM2: '70', builtYear: '2005' };

function parseForm(values) {
  return schema.safeParse({ ...createEmptyFormValues(), ...REQUIRED_VALUES, ...values });
}

function getErrorCodes(values) {
  const issues = parseForm(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

it('requires only the price, the area and the year', () => {
  expect(getErrorCodes(createEmptyFormValues())).toEqual({
    askingPriceYen: 'priceRequired',
    areaM2: 'areaRequired',
    builtYear: 'yearRequired',
  });
});

it('saves a blank fee as unknown', () => {
  expect(parseForm({ mgmtFeeYen: ' ' }).data.mgmtFeeYen).toBeNull();
});

it('saves a fee of 0 as 0', () => {
  expect(parseForm({ repairFundYen: '0' }).data.repairFundYen).toBe(0);
});

it.each([
  ['askingPriceYen', '100', '99.9999', 'priceOutOfRange'],
  ['askingPriceYen', '20億', '20億1万', 'priceOutOfRange'],
  ['askingPriceYen', '4980万円', '未定', 'priceInvalid'],
  ['areaM2', '10', '9.99', 'areaOutOfRange'],
  ['areaM2', '500', '500.01', 'areaOutOfRange'],
  ['areaM2', '７０㎡', '21坪', 'areaInvalid'],
  ['builtYear', '1950', '1949', 'yearOutOfRange'],
  ['builtYear', '2026', '2027', 'yearOutOfRange'],
  ['builtYear', '平成17年', '平成40年', 'yearInvalid'],
  ['builtMonth', '12', '13', 'monthInvalid'],
  ['floor', 'B1', '0', 'floorInvalid'],
  ['totalFloors', '1', '0', 'totalFloorsInvalid'],
  ['walkMinutes', '0', '-1', 'walkInvalid'],
  ['walkMinutes', '120', '121', 'walkInvalid'],
  ['groundRentYen', '200万', '2,000,001', 'feeInvalid'],
  ['name', 'あ'.repeat(60), 'あ'.repeat(61), 'nameTooLong'],
  ['listingUrl', 'suumo.jp/ms/chuko/tokyo/sc_koto/nc_1/', 'https://other.example/', 'listingUrlInvalid'],
])('%s accepts %s and refuses %s', (field, validText, invalidText, errorCode) => {
  expect(getErrorCodes({ [field]: validText })).toEqual({});
  expect(getErrorCodes({ [field]: invalidText })).toEqual({ [field]: errorCode });
});

it('accepts the top floor', () => {
  expect(getErrorCodes({ floor: '14', totalFloors: '14' })).toEqual({});
});

it('reports a floor above the total while another field is invalid', () => {
  expect(getErrorCodes({ floor: '15', totalFloors: '14', areaM2: '' })).toEqual({
    areaM2: 'areaRequired',
    floor: 'floorAboveTotal',
  });
});

it('refuses coordinates that are far from the address', () => {
  expect(getErrorCodes({ address: '江東区木場3', coordinatesText: '34.69, 135.50' })).toEqual({
    coordinatesText: 'coordinatesInvalid',
  });
});

it('geocodes the address', () => {
  expect(parseForm({ address: '東京都江東区木場３' }).data).toMatchObject({
    municipalityCode: '13108',
    town: '木場三丁目',
    locationPrecision: 'town',
  });
});

describe('a blank name', () => {
  it('is generated from the town and the year', () => {
    expect(parseForm({ address: '東京都江東区木場３' }).data.name).toBe('木場三丁目 · 2005');
  });

  it('is generated from the area when there is no town', () => {
    expect(parseForm({ name: '　' }).data.name).toBe('70 m² · 2005');
  });

  it('follows a later edit of the year', () => {
    const savedValues = toSavedFormValues(geocoder, parseForm({}).data);
    expect(parseForm({ ...savedValues, builtYear: '2006' }).data.name).toBe('70 m² · 2006');
  });
});

it('saves an untouched form as the same details', () => {
  const details = buildPropertyDetails({
    askingPriceYen: 62_906_001,
    areaM2: 66.48,
    floor: -1,
    autoFields: ['floor'],
  });
  expect(schema.parse(toSavedFormValues(geocoder, details))).toEqual(details);
});
