import { buildNote, buildPhoto, buildProperty, buildPublicData } from '../../../test/factories';
import { noteSchema, photoSchema, propertySchema, publicDataSchema, settingsSchema } from './recordSchemas';
import { DEFAULT_SETTINGS } from './settings';

describe('propertySchema', () => {
  it('returns a valid property unchanged', () => {
    const property = buildProperty({ listingUrl: 'https://suumo.jp/ms/chuko/tokyo/sc_koto/nc_12345678/' });
    expect(propertySchema.parse(property)).toEqual(property);
  });

  it('accepts dates in the future', () => {
    const property = buildProperty({ builtYear: 2090, updatedAt: '2090-01-01T00:00:00.000Z' });
    expect(propertySchema.safeParse(property).success).toBe(true);
  });

  it.each([
    ['id', '../settings'],
    ['id', '00000000-0000-4000-8000-00000000000A'],
    ['areaM2', 0],
    ['askingPriceYen', -1],
    ['municipalityCode', '13108&year=1'],
    ['updatedAt', 'yesterday'],
    ['priceHistory', []],
    ['priceHistory', buildProperty({ askingPriceYen: 1_000_000 }).priceHistory],
    ['listingUrl', 'javascript:void(0)'],
    ['listingUrl', 'http://suumo.jp/ms/chuko/tokyo/sc_koto/nc_12345678/'],
    ['listingUrl', 'https://suumo.jp.example/ms/chuko/tokyo/sc_koto/nc_12345678/'],
    ['listingUrl', 'tel:0 https://suumo.jp/ms/chuko/tokyo/sc_koto/nc_12345678/'],
  ])('rejects %s = %j', (field, value) => {
    const { error } = propertySchema.safeParse({ ...buildProperty(), [field]: value });
    expect(error.issues[0].path).toEqual([field]);
  });
});

it.each(['../notebook.db', '/etc/photo.jpg', '00000000-0000-4000-8000-0000000000c2.jpg', ''])(
  'photoSchema rejects the fileName %j',
  (fileName) => {
    expect(photoSchema.safeParse(buildPhoto({ fileName })).success).toBe(false);
  },
);

it.each([
  [2_000, true],
  [2_001, false],
])('noteSchema given %d characters reports success as %s', (length, expected) => {
  expect(noteSchema.safeParse(buildNote({ text: 'あ'.repeat(length) })).success).toBe(expected);
});

it('settingsSchema requires all four weights', () => {
  expect(settingsSchema.safeParse({ ...DEFAULT_SETTINGS, weights: { value: 1 } }).success).toBe(false);
});

describe('publicDataSchema', () => {
  const publicData = buildPublicData({ hazardLevels: { flood: 3, landslide: 4, tsunami: null } });

  it('returns valid results unchanged', () => {
    expect(publicDataSchema.parse(publicData)).toEqual(publicData);
  });

  it('requires all five hazards', () => {
    const hazards = { flood: publicData.hazards.flood };
    expect(publicDataSchema.safeParse({ ...publicData, hazards }).success).toBe(false);
  });

  it('rejects a median of 0, by which the value score divides', () => {
    const market = { ...publicData.market, medianUnitPriceYen: 0 };
    expect(publicDataSchema.safeParse({ ...publicData, market }).success).toBe(false);
  });
});
