import fc from 'fast-check';
import { formatCoordinates, parseCoordinateInput } from './coordinateInput';
import { isInJapan } from './japanBounds';

describe('coordinate input', () => {
  it.each([
    ['decimal degrees', '35.673, 139.806'],
    ['no space', '35.673,139.806'],
    ['no comma', '35.673 139.806'],
    ['parentheses', '(35.673, 139.806)'],
    ['surrounding line breaks', '\n35.673, 139.806\n'],
    ['full-width characters', '３５．６７３，１３９．８０６'],
    ['a Japanese comma', '35.673、139.806'],
    ["Apple Maps' directions", '35.67300° N, 139.80600° E'],
    ['leading directions', 'N35.673 E139.806'],
    ['a labelled longitude first', '139.806E 35.673N'],
    ['English labels', 'lat: 35.673, lng: 139.806'],
    ['Japanese labels', '緯度：35.673　経度：139.806'],
    ['degrees, minutes and seconds', `35°40'22.8"N 139°48'21.6"E`],
    ['primes', '35° 40′ 22.8″ N, 139° 48′ 21.6″ E'],
    ['curly quotes', '35°40’22.8”N 139°48’21.6”E'],
    ['seconds without directions', `35°40'22.8" 139°48'21.6"`],
    ['degrees and decimal minutes', `35°40.38'N 139°48.36'E`],
    ['decimal minutes without a minute mark', '35 40.38, 139 48.36'],
    ['Japanese units', '北緯35度40分22.8秒 東経139度48分21.6秒'],
    ['GSI Maps units', '35度40分22.80秒　139度48分21.60秒'],
    ['Japanese decimal degrees', '北緯35.673度、東経139.806度'],
    ['a Google Maps view', 'https://www.google.com/maps/@35.673,139.806,17z?entry=ttu'],
    [
      'a Google Maps place',
      'https://www.google.co.jp/maps/place/x/@35.1,139.1,17z/data=!4m6!8m2!3d35.673!4d139.806',
    ],
    [
      'the last Google Maps place',
      'https://www.google.com/maps/place/x/data=!3d35.1!4d139.1!3m5!3d35.673!4d139.806',
    ],
    ['a Google Maps search', 'https://www.google.com/maps/search/35.673,+139.806/@35.1,139.1,17z'],
    ['an encoded Google Maps query', 'https://www.google.com/maps/search/?api=1&query=35.673%2C139.806'],
    ['a Google Maps marker', 'https://maps.google.com/?ll=35.1,139.1&q=35.673,139.806'],
    ['an Apple Maps pin', 'https://maps.apple.com/?ll=35.673,139.806&q=Dropped%20Pin'],
    ['an Apple Maps place', 'https://maps.apple.com/place?center=35.1,139.1&coordinate=35.673,139.806'],
    ['GSI Maps', 'https://maps.gsi.go.jp/#17/35.673000/139.806000/&base=std'],
    ['the hazard map portal', 'https://disaportal.gsi.go.jp/maps/?ll=35.673,139.806&z=16'],
    ['an OpenStreetMap view', 'https://www.openstreetmap.org/#map=18/35.673/139.806'],
    ['an OpenStreetMap marker', 'https://www.openstreetmap.org/?mlat=35.673&mlon=139.806#map=12/35.1/139.1'],
    ['Yahoo! Map', 'https://map.yahoo.co.jp/place?lat=35.673&lon=139.806&zoom=17'],
    ['a geo URI', 'geo:35.673,139.806?z=17'],
    ['a URL in shared text', '木場公園\nhttps://maps.apple.com/?ll=35.673,139.806 を開く'],
    ['a URL with a truncated escape', 'https://maps.apple.com/?ll=35.673,139.806&q=%E6%9'],
  ])('reads %s', (_form, text) => {
    expect(parseCoordinateInput(text)).toEqual({ kind: 'point', point: { lat: 35.673, lon: 139.806 } });
  });

  it.each([
    ['https://maps.app.goo.gl/AbCdEf', 'shortLink'],
    ['https://maps.apple/p/AbCdEf', 'shortLink'],
    ['https://yahoo.jp/AbCdEf', 'shortLink'],
    ['https://www.google.com/maps/search/Kiba+Park', 'linkWithoutPoint'],
    ['139.806, 35.673', 'swapped'],
    ['48.858, 2.294', 'outsideJapan'],
    ['35.18, 129.075', 'outsideJapan'],
    ['43.115, 131.885', 'outsideJapan'],
    ['-35.673, 139.806', 'outsideJapan'],
    ['35.673S 139.806E', 'outsideJapan'],
    ['35.673', 'unreadable'],
    ['35, 139', 'unreadable'],
    ['35.673139.806', 'unreadable'],
    ['35.673, 139.806, 35.1', 'unreadable'],
    [`35°61'00"N 139°48'21.6"E`, 'unreadable'],
    ['江東区木場3-1', 'unreadable'],
  ])('refuses %s as %s', (text, reason) => {
    expect(parseCoordinateInput(text)).toEqual({ kind: 'refused', reason });
  });

  it.each([
    ['Wakkanai', '45.415, 141.673'],
    ['Tsushima', '34.203, 129.288'],
    ['Naha', '26.212, 127.679'],
    ['Yonaguni', '24.468, 123.005'],
    ['Chichijima', '27.094, 142.192'],
  ])('accepts a point in %s', (_name, text) => {
    expect(parseCoordinateInput(text).kind).toBe('point');
  });

  it('refuses more than 10,000 characters', () => {
    const text = 'https://maps.apple.com/?ll=35.673,139.806&q='.padEnd(10_001, 'a');
    expect(parseCoordinateInput(text)).toEqual({ kind: 'refused', reason: 'unreadable' });
  });

  it('reads back every point that it formats', () => {
    const createDegreesArbitrary = (min, max) =>
      fc.integer({ min: min * 1e7, max: max * 1e7 }).map((units) => units / 1e7);
    fc.assert(
      fc.property(createDegreesArbitrary(33, 41), createDegreesArbitrary(136, 142), (lat, lon) => {
        expect(parseCoordinateInput(formatCoordinates({ lat, lon })).point).toEqual({ lat, lon });
      }),
      { seed: 1 },
    );
  });

  it('returns a point in Japan or a refusal for arbitrary text', () => {
    const fragment = fc.constantFrom(...`35 139 .5 ° ' " N E , - https://a/@ %2C % !3d`.split(' '), ' ');
    fc.assert(
      fc.property(fc.array(fc.oneof(fragment, fc.string({ unit: 'binary', maxLength: 2 }))), (parts) => {
        const input = parseCoordinateInput(parts.join(''));
        expect(input.kind === 'refused' || isInJapan(input.point)).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
