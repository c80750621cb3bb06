import { parseFloorInput, parseYenInput } from '../../domain/input/numberInput';
import type { LandTenure } from '../../types/property.types';
import { normalizeForSearch } from '../../utils/text';

// Every function takes the text of one cell, or '' for an absent cell, and returns `null` unless
// the text states exactly one value. Quantifiers are bounded, so matching takes linear time.

const AMOUNT_PATTERN = /\d[\d,.億万]{0,20}円/;
const AMOUNT_RANGE_END_PATTERN = /^(?:\/月)?[~〜・-]\d/;
const RANGE_START_PATTERN = /[\d万億][~〜・-]$/;
const NO_FEE_PATTERN = /^(?:無し?|なし|不要)(?:$|[(、])/;
const BILLING_PERIOD_PATTERN = /^\/(年|半年|一括|(\d{1,2})[ヶケヵカか]月|\d{1,2}年)/;
const GROUND_RENT_PATTERN = /(?:^|[、,])(?:月額)?(?:地代|借地料|土地賃借?料)等?(?:\([^()]{0,20}\))?:([^、]*)/;
const LEASEHOLD_PATTERN = /借地|賃借|地上権|転借|定借/;
const MONTHS_PER_YEAR = 12;

interface Amount {
  amountYen: number;
  textBefore: string;
  textAfter: string;
}

/** The first amount of the text, unless it is one end of a range or one of several alternatives. */
function findFirstAmount(text: string): Amount | null {
  const match = AMOUNT_PATTERN.exec(text);
  if (!match) return null;
  const textBefore = text.slice(0, match.index);
  const textAfter = text.slice(match.index + match[0].length);
  if (RANGE_START_PATTERN.test(textBefore) || AMOUNT_RANGE_END_PATTERN.test(textAfter)) return null;
  const amountYen = parseYenInput(match[0]);
  return amountYen === null ? null : { amountYen, textBefore, textAfter };
}

/** The amount must open the cell: in `未定※権利金1692万円` it is not the price. */
export function parsePriceCell(text: string): number | null {
  const amount = findFirstAmount(normalizeForSearch(text));
  return amount?.textBefore === '' ? amount.amountYen : null;
}

/** `null` for a one-time or multi-year payment, which is not a monthly cost. */
function getBillingMonthCount({ textBefore, textAfter }: Amount): number | null {
  const [, period, monthCount] = BILLING_PERIOD_PATTERN.exec(textAfter) ?? [];
  if (period === '年' || /年[額間]$/.test(textBefore)) return MONTHS_PER_YEAR;
  if (period === '半年') return MONTHS_PER_YEAR / 2;
  if (period === undefined) return 1;
  return Number(monthCount) || null;
}

/** Returns yen per month. */
export function parseMonthlyFeeCell(text: string): number | null {
  const normalizedText = normalizeForSearch(text);
  if (NO_FEE_PATTERN.test(normalizedText)) return 0;
  const amount = findFirstAmount(normalizedText);
  if (!amount || amount.textBefore.includes('未定')) return null;
  const monthCount = getBillingMonthCount(amount);
  return monthCount === null ? null : Math.round(amount.amountYen / monthCount);
}

/** Reads the ground rent item of 諸費用, which also lists deposits and other charges. */
export function parseGroundRentCell(text: string): number | null {
  const items = normalizeForSearch(text.replace(/\n/g, '、'));
  return parseMonthlyFeeCell(GROUND_RENT_PATTERN.exec(items)?.[1] ?? '');
}

export function parseAreaCell(text: string): number | null {
  const match = /^約?(\d{1,4}(?:\.\d{1,4})?)(?:m2|平米)(?!(?:\([^()]{0,20}\)){0,2}[~〜・]\d)/.exec(
    normalizeForSearch(text),
  );
  return match ? Number(match[1]) : null;
}

export function parseBuiltDateCell(text: string): { builtYear: number | null; builtMonth: number | null } {
  const [, year, month] = /^(\d{4})年(?:(0?[1-9]|1[0-2])月)?/.exec(normalizeForSearch(text)) ?? [];
  return { builtYear: year ? Number(year) : null, builtMonth: month ? Number(month) : null };
}

/** A maisonette (`1-2階`) has no single floor. */
export function parseFloorCell(text: string): number | null {
  const floorText = /^((?:b|地下)?\d{1,3})階(?:部分)?(?:$|\()/.exec(normalizeForSearch(text))?.[1];
  return parseFloorInput(floorText ?? '') || null;
}

/** The first count of floors above ground. */
export function parseTotalFloorsCell(text: string): number | null {
  const aboveGroundText = normalizeForSearch(text).replace(/地下\d{1,2}階/g, '');
  return Number(/(\d{1,3})階/.exec(aboveGroundText)?.[1]) || null;
}

/** Land that is partly leased counts as leasehold. */
export function parseLandTenureCell(text: string): LandTenure | null {
  const normalizedText = normalizeForSearch(text);
  if (LEASEHOLD_PATTERN.test(normalizedText)) return 'leasehold';
  return normalizedText.startsWith('所有権') ? 'freehold' : null;
}
