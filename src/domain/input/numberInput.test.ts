import fc from 'fast-check';
import {
  formatPriceInput,
  formatYenInput,
  parseDecimalInput,
  parseFloorInput,
  parseIntegerInput,
  parseNumberInput,
  parsePriceInput,
  parseYearInput,
  parseYenInput,
} from './numberInput';

const OPTIONS = { seed: 20260815, numRuns: 300 };

describe('parseNumberInput', () => {
  it.each([
    ['70', 70],
    ['７０．５', 70.5],
    ['７０。５', 70.5],
    [' 1,234.5 ', 1234.5],
    ['15 000', 15000],
    ['70㎡', 70],
    ['70 m²', 70],
    ['6分', 6],
    ['徒歩6分', 6],
    ['100.04m2（30.26坪）（壁芯）', 100.04],
    ['1.5%', 1.5],
    ['70.', 70],
    ['.5', 0.5],
    ['−1', -1],
    ['-0', 0],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumberInput(text)).toBe(expected);
  });

  it.each(['', ' ', '.', 'abc', '1e3', '0x10', 'Infinity', '1.2.3', '12,00', '21坪', '5-7'])(
    'refuses %j',
    (text) => {
      expect(parseNumberInput(text)).toBeNull();
    },
  );

  it('refuses text above the length limit', () => {
    expect(parseNumberInput('1'.repeat(41))).toBeNull();
  });
});

it('refuses a fraction where an integer is required', () => {
  expect(parseIntegerInput('6.5')).toBeNull();
});

it('reads a decimal comma', () => {
  expect(parseDecimalInput('70,55')).toBe(70.55);
});

it.each([
  ['9階', 9],
  ['9F', 9],
  ['B1', -1],
  ['地下２階', -2],
  ['-1', -1],
])('reads the floor %j as %d', (text, expected) => {
  expect(parseFloorInput(text)).toBe(expected);
});

describe('parsePriceInput', () => {
  it.each([
    ['4,980', 49_800_000],
    ['４，９８０', 49_800_000],
    ['6290.6', 62_906_000],
    ['4980万円', 49_800_000],
    ['6290万6000円', 62_906_000],
    ['1億2000万', 120_000_000],
    ['1億2000', 120_000_000],
    ['1.2億', 120_000_000],
    ['2億円', 200_000_000],
    ['5千万', 50_000_000],
    ['4千980万円', 49_800_000],
    ['1億2千万円', 120_000_000],
    ['49,800,000円', 49_800_000],
    ['￥49,800,000', 49_800_000],
  ])('reads %j as %d yen', (text, expected) => {
    expect(parsePriceInput(text)).toBe(expected);
  });

  it.each(['', '万円', '円', '-4980', '2000万1億', '4.5千万', '未定'])('refuses %j', (text) => {
    expect(parsePriceInput(text)).toBeNull();
  });
});

it.each([
  ['15,000', 15_000],
  ['1万5000円', 15_000],
  ['1.5万', 15_000],
  ['1万5千円', 15_000],
  ['1万5000円／月', 15_000],
  ['0', 0],
])('reads the fee %j as %d yen', (text, expected) => {
  expect(parseYenInput(text)).toBe(expected);
});

it.each(['1.5', '15.000'])('refuses the fractional fee %j', (text) => {
  expect(parseYenInput(text)).toBeNull();
});

describe('parseYearInput', () => {
  it.each([
    ['2005', 2005],
    ['２００５年', 2005],
    ['平成17年', 2005],
    ['H17', 2005],
    ['ｈ．１７', 2005],
    ['S56', 1981],
    ['平成元年', 1989],
    ['令和2年', 2020],
  ])('reads %j as %d', (text, expected) => {
    expect(parseYearInput(text)).toBe(expected);
  });

  it.each(['H0', '平成32年', '昭和65年', '2005.5'])('refuses the nonexistent year %j', (text) => {
    expect(parseYearInput(text)).toBeNull();
  });
});

describe('for generated input', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(...'0159０９.,-億万円¥ HB年階e'), maxLength: 45 });

  it.each([
    parseNumberInput,
    parseDecimalInput,
    parseFloorInput,
    parseYenInput,
    parsePriceInput,
    parseYearInput,
  ])('%p returns null or a finite number', (parseInput) => {
    const property = fc.property(fc.oneof(numberLikeText, fc.string({ unit: 'binary' })), (text) => {
      expect(Number.isFinite(parseInput(text) ?? 0)).toBe(true);
    });
    fc.assert(property, OPTIONS);
  });

  it('a formatted price parses to the same yen', () => {
    const property = fc.property(fc.integer({ min: 1, max: 2_000_000_000 }), (priceYen) => {
      expect(parsePriceInput(formatPriceInput(priceYen))).toBe(priceYen);
    });
    fc.assert(property, OPTIONS);
  });

  it('a formatted fee parses to the same yen', () => {
    const property = fc.property(fc.nat(2_000_000), (amountYen) => {
      expect(parseYenInput(formatYenInput(amountYen))).toBe(amountYen);
    });
    fc.assert(property, OPTIONS);
  });
});
