import { flattenObject, mapValues } from 'es-toolkit';
import { en } from './en';
import { ja } from './ja';

/** An English singular may spell out its count. */
function listPlaceholders(strings) {
  return mapValues(flattenObject(strings), (text) => [...new Set(text.match(/{{(?!count})\w+}}/g))].sort());
}

it('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(ja)).toEqual(listPlaceholders(en));
});

it.each([
  ['English', en, /\b(safe|overpriced|bargain)\b/i],
  ['Japanese', ja, /安全です|割高|割安|お買い得/],
])('passes no verdict on a property in %s', (_language, strings, verdictPattern) => {
  expect(Object.values(flattenObject(strings)).filter((text) => verdictPattern.test(text))).toEqual([]);
});
