import { formatSignedPercent } from './formatNumber';
import { FORMATTERS } from './formatters';

it.each([
  [49_800_000, '4,980万円'],
  [62_906_000, '6,290.6万円'],
  [120_000_000, '1億2,000万円'],
  [2_000_000_000, '20億円'],
])('writes ¥%d in Japanese as %s', (yen, expectedText) => {
  expect(FORMATTERS.ja.formatPrice(yen)).toBe(expectedText);
});

it.each([
  [711_429, '¥711K'],
  [74_800_000, '¥74.8M'],
  [2_000_000_000, '¥2B'],
])('shortens ¥%d in English to %s', (yen, expectedText) => {
  expect(FORMATTERS.en.formatCompactPrice(yen)).toBe(expectedText);
});

it('names a quarter by its months in Japanese', () => {
  expect(FORMATTERS.ja.formatQuarter('2025Q4')).toBe('2025年10〜12月');
});

it.each([
  [-10.2, '−10%'],
  [-0.3, '±0%'],
  [8.6, '+9%'],
])('writes a difference of %d percent as %s', (percent, expectedText) => {
  expect(formatSignedPercent(percent)).toBe(expectedText);
});
