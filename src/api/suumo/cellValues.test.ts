import {
  parseAreaCell,
  parseBuiltDateCell,
  parseFloorCell,
  parseGroundRentCell,
  parseLandTenureCell,
  parseMonthlyFeeCell,
  parsePriceCell,
  parseTotalFloorsCell,
} from './cellValues';

it.each([
  ['4580万円', 45_800_000],
  ['1億180万円', 101_800_000],
  ['2億円', 200_000_000],
  ['6290万6000円', 62_906_000],
  ['４，５８０万円', 45_800_000],
  ['5780万円※権利金含む1692万円', 57_800_000],
  ['2980万円（参考価格）', 29_800_000],
  ['3980万円～5980万円', null],
  ['3980～5980万円', null],
  ['4990万円・5490万円', null],
  ['未定※権利金1692万円', null],
  ['価格要相談', null],
])('reads the price %s as %p', (text, expected) => {
  expect(parsePriceCell(text)).toBe(expected);
});

it.each([
  ['100.04m2（30.26坪）（壁芯）', 100.04],
  ['63m2', 63],
  ['６６．４８㎡（登記）', 66.48],
  ['56.64m2～79.2m2', null],
  ['56.64m2（17.13坪）～79.2m2（23.95坪）', null],
  ['25.00坪', null],
])('reads the area %s as %p', (text, expected) => {
  expect(parseAreaCell(text)).toBe(expected);
});

it.each([
  ['2008年6月', 2008, 6],
  ['1978年12月', 1978, 12],
  ['2026年2月下旬予定', 2026, 2],
  ['1981年', 1981, null],
  ['1981年13月', 1981, null],
  ['不詳', null, null],
])('reads the built date %s as year %p, month %p', (text, builtYear, builtMonth) => {
  expect(parseBuiltDateCell(text)).toEqual({ builtYear, builtMonth });
});

it.each([
  ['12階', 12],
  ['地下1階', -1],
  ['B1階', -1],
  ['1-2階', null],
  ['1階-2階', null],
  ['B1-1階', null],
  ['0階', null],
])('reads the floor %s as %p', (text, expected) => {
  expect(parseFloorCell(text)).toBe(expected);
});

it.each([
  ['RC9階建', 9],
  ['RC27階地下1階建一部鉄骨', 27],
  ['RC地下2階地上15階建', 15],
  ['RC', null],
])('reads the floor count of %s as %p', (text, expected) => {
  expect(parseTotalFloorsCell(text)).toBe(expected);
});

it.each([
  ['7200円／月（委託(通勤)）', 7_200],
  ['1万円／月', 10_000],
  ['1万900円／月', 10_900],
  ['7200円／月（5年目より8640円／月）', 7_200],
  ['当初月額1万1670円／月、段階増額方式', 11_670],
  ['12万円／年', 10_000],
  ['無', 0],
  ['無（自主管理）', 0],
  ['金額未定', null],
  ['9300円～1万3800円／月', null],
  ['28万円／一括', null],
  ['', null],
])('reads the monthly fee %j as %p', (text, expected) => {
  expect(parseMonthlyFeeCell(text)).toBe(expected);
});

it.each([
  ['地代：1万790円／月', 10_790],
  ['保証金：200万円、地代：９，５００円／月、町内会費：200円／月', 9_500],
  ['町内会費：200円／月\n借地料：3000円／月', 3_000],
  ['地代：6万円／年', 5_000],
  ['地代：9000円／3ヶ月', 3_000],
  ['地代：500万円／一括', null],
  ['前払地代：500万円', null],
  ['地代保証金：30万円', null],
  ['地代：未定、町内会費：200円／月', null],
  ['町内会費：200円／月', null],
])('reads the monthly ground rent in %j as %p', (text, expected) => {
  expect(parseGroundRentCell(text)).toBe(expected);
});

it.each([
  ['所有権', 'freehold'],
  ['賃借権（旧）、借地期間残存4年10ヶ月', 'leasehold'],
  ['地上権（旧）', 'leasehold'],
  ['一般定期借地権（賃借権）', 'leasehold'],
  ['所有権、一部賃借権（旧）', 'leasehold'],
  ['', null],
])('reads the land tenure %j as %p', (text, expected) => {
  expect(parseLandTenureCell(text)).toBe(expected);
});
