import { MAX_NUMBER_INPUT_LENGTH } from '../../config/limits';
import { formatNumber, YEN_PER_MAN, YEN_PER_OKU } from '../../i18n/formatNumber';
import { normalizeForSearch } from '../../utils/text';

/** A comma must separate groups of three digits, so that a mistyped `12,00` is refused. */
const DECIMAL = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+`;
const UNIT_SUFFIX = 'm2|平米|平方メートル|sqm|円|yen|階建て?|階|f|分|min|年|years?|月|%';
/** Also matches a listing's own spellings, such as `徒歩6分` and `70.5m2(壁芯)`. */
const NUMBER_PATTERN = new RegExp(`^(?:徒?歩)?(-)?(${DECIMAL})(?:${UNIT_SUFFIX})?(?:\\([^()]*\\))*$`);
const YEN_PATTERN = new RegExp(`^¥?(?:(${DECIMAL})億)?(?:(${DECIMAL})万)?(${DECIMAL})?(?:円|yen)?$`);
/** `5千` or `4千980`, at the start of a group of four digits. */
const THOUSANDS_PATTERN = /(^|[¥億万])(\d)千(\d{0,3})(?!\d)/g;
const EXPLICIT_YEN_PATTERN = /[¥万円]|yen/;
const ERA_YEAR_PATTERN = /^(昭和|平成|令和|[昭平令shr])\.?(\d{1,2}|元)年?$/;

const ERAS = [
  { names: ['昭和', '昭', 's'], firstYear: 1926, lastYear: 1989 },
  { names: ['平成', '平', 'h'], firstYear: 1989, lastYear: 2019 },
  { names: ['令和', '令', 'r'], firstYear: 2019, lastYear: Infinity },
];

/** Over-long text becomes empty, which no parser accepts. A Japanese keyboard types `ー` and `。`. */
function normalizeNumberText(text: string): string {
  if (text.length > MAX_NUMBER_INPUT_LENGTH) return '';
  return normalizeForSearch(text)
    .replace(/^[−ー‐]/, '-')
    .replace(/。/g, '.')
    .replace(/、/g, ',');
}

function parseDecimal(digits: string | undefined): number {
  return digits === undefined ? 0 : Number(digits.replace(/,/g, ''));
}

/** Accepts full-width digits, thousands separators, spaces and a unit suffix. Blank text is `null`. */
export function parseNumberInput(text: string): number | null {
  const match = NUMBER_PATTERN.exec(normalizeNumberText(text));
  if (!match) return null;
  const magnitude = parseDecimal(match[2]);
  return match[1] && magnitude > 0 ? -magnitude : magnitude;
}

export function parseIntegerInput(text: string): number | null {
  const value = parseNumberInput(text);
  return Number.isInteger(value) ? value : null;
}

/** Also accepts `70,5`, because the decimal keypad of some regions has no point. */
export function parseDecimalInput(text: string): number | null {
  return parseNumberInput(normalizeNumberText(text).replace(/^(\d+),(\d{1,2})(?!\d)/, '$1.$2'));
}

/** `B1`, `地下1階` and `-1` are all −1. */
export function parseFloorInput(text: string): number | null {
  return parseIntegerInput(normalizeNumberText(text).replace(/^(?:b|地下)/, '-'));
}

function expandThousands(normalizedText: string): string {
  return normalizedText.replace(
    THOUSANDS_PATTERN,
    (_match, prefix: string, thousands: string, rest: string) => prefix + thousands + rest.padStart(3, '0'),
  );
}

function parseAmount(normalizedText: string, yenPerBareUnit: number): number | null {
  const [, oku, man, bare] = YEN_PATTERN.exec(expandThousands(normalizedText)) ?? [];
  if (oku === undefined && man === undefined && bare === undefined) return null;
  // Yen have no fraction: a fee of `1.5` or `15.000` would otherwise be saved as ¥2 or ¥15.
  if (yenPerBareUnit === 1 && bare?.includes('.')) return null;
  return Math.round(
    parseDecimal(oku) * YEN_PER_OKU + parseDecimal(man) * YEN_PER_MAN + parseDecimal(bare) * yenPerBareUnit,
  );
}

/** Returns yen. A bare number is yen: `15,000`, `¥15000`, `1万5千円` and `1万5000円／月` are equal. */
export function parseYenInput(text: string): number | null {
  return parseAmount(normalizeNumberText(text).replace(/\/月$/, ''), 1);
}

/** Returns yen. A bare number is 万円: `12,000`, `1億2000`, `1.2億` and `¥120,000,000` are equal. */
export function parsePriceInput(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  return parseAmount(normalizedText, EXPLICIT_YEN_PATTERN.test(normalizedText) ? 1 : YEN_PER_MAN);
}

/** Returns a Western year. Accepts `2005`, `2005年`, `平成17年` and `H17`. */
export function parseYearInput(text: string): number | null {
  const [, eraName = '', eraYearText] = ERA_YEAR_PATTERN.exec(normalizeNumberText(text)) ?? [];
  const era = ERAS.find(({ names }) => names.includes(eraName));
  if (!era) return parseIntegerInput(text);
  const year = era.firstYear - 1 + (eraYearText === '元' ? 1 : Number(eraYearText));
  return year >= era.firstYear && year <= era.lastYear ? year : null;
}

/** The inverse of `parseYenInput`. */
export function formatYenInput(amountYen: number): string {
  return formatNumber(amountYen);
}

/** The inverse of `parsePriceInput`. Four decimals of 万円 keep every yen. */
export function formatPriceInput(priceYen: number): string {
  return formatNumber(priceYen / YEN_PER_MAN, 4);
}
