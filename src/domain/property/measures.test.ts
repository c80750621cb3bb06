import { calculateAgeYears, calculateTsuboPriceYen, calculateUnitPriceYen } from './measures';

const UNIT = { askingPriceYen: 49_800_000, areaM2: 70 };
const MID_AUGUST_2026 = new Date(2026, 7, 15);

it('prices ¥49,800,000 for 70 m² at ¥711,429/m²', () => {
  expect(Math.round(calculateUnitPriceYen(UNIT))).toBe(711_429);
});

it('prices ¥49,800,000 for 70 m² at ¥2,351,830/tsubo', () => {
  expect(Math.round(calculateTsuboPriceYen(UNIT))).toBe(2_351_830);
});

it.each([
  ['the difference of years without a month', 2005, null, 21],
  ['a completed year in the anniversary month', 2005, 8, 21],
  ['one year less before the anniversary month', 2005, 9, 20],
  ['0 for a completion later this year', 2026, 12, 0],
])('counts age as %s', (_description, builtYear, builtMonth, expectedAge) => {
  expect(calculateAgeYears({ builtYear, builtMonth }, MID_AUGUST_2026)).toBe(expectedAge);
});
