import { calculateDistanceM } from '../../src/domain/geo/distance';
import { createSampleGeocoder } from './geocoder';

const geocoder = createSampleGeocoder();

it.each([
  ['大阪府大阪市北区中津1-6-29', '中津一丁目'],
  ['福岡市中央区今泉２丁目４', '今泉二丁目'],
  ['札幌市白石区本郷通二丁目', '本郷通二丁目'],
  ['千代田区紀尾井町', '紀尾井町'],
  ['尼崎市浜2-14', '浜二丁目'],
])('gives %s a sample town', (address, town) => {
  expect(geocoder.geocodeAddress(address).match.town).toBe(town);
});

it.each([
  ['江東区亀戸1', { lat: 35.673, lon: 139.806 }],
  ['世田谷区奥沢1', { lat: 35.668, lon: 139.6 }],
  ['江戸川区小岩1', { lat: 35.665, lon: 139.86 }],
])('places %s within 3 km of the sample listing', (address, listingPin) => {
  expect(calculateDistanceM(geocoder.geocodeAddress(address).match, listingPin)).toBeLessThan(3_000);
});

it('keeps the documented address ambiguous', () => {
  expect(geocoder.geocodeAddress('京都市下京区材木町').kind).toBe('ambiguous');
});

it('keeps the documented partial address unresolved', () => {
  expect(geocoder.geocodeAddress('江東区豊').kind).toBe('municipality');
});
