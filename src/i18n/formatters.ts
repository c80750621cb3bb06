import dayjs from 'dayjs';
import { formatNumber, YEN_PER_MAN, YEN_PER_OKU } from './formatNumber';
import type { Language } from './language';

const YEN_PER_MILLION = 1_000_000;
const YEN_PER_BILLION = 1_000_000_000;

/** Amounts are non-negative; prefix `formatSign` for a difference. */
export interface Formatter {
  /** A fee: "¥15,000", "15,000円". */
  formatYen: (yen: number) => string;
  /** A price in full: "¥49,800,000", "4,980万円". */
  formatPrice: (yen: number) => string;
  /** A price in a narrow space: "¥49.8M", "4,980万円", "1.25億円". */
  formatCompactPrice: (yen: number) => string;
  /** "¥711,429/m²", "71.1万円/m²". */
  formatUnitPrice: (yen: number) => string;
  /** "¥2.35M/tsubo", "235.2万円/坪". */
  formatTsuboPrice: (yen: number) => string;
  /** "21 yrs", "築21年". */
  formatAge: (years: number) => string;
  /** "9F", "B1F", "9階", "地下1階". */
  formatFloor: (floor: number) => string;
  /** "6 min", "6分". */
  formatMinutes: (minutes: number) => string;
  formatDate: (timestamp: string) => string;
  formatDateTime: (timestamp: string) => string;
  /** Takes `2025Q4`. */
  formatQuarter: (quarter: string) => string;
}

function formatEnglishYen(yen: number): string {
  return `¥${formatNumber(yen)}`;
}

function formatEnglishCompactPrice(yen: number): string {
  if (yen >= YEN_PER_BILLION) return `¥${formatNumber(yen / YEN_PER_BILLION, 3)}B`;
  if (yen >= YEN_PER_MILLION) return `¥${formatNumber(yen / YEN_PER_MILLION, 2)}M`;
  return `¥${formatNumber(yen / 1_000)}K`;
}

function formatJapanesePrice(yen: number): string {
  const okuCount = Math.floor(yen / YEN_PER_OKU);
  const manCount = (yen % YEN_PER_OKU) / YEN_PER_MAN;
  if (okuCount === 0) return `${formatNumber(manCount, 4)}万円`;
  return manCount === 0 ? `${okuCount}億円` : `${okuCount}億${formatNumber(manCount, 4)}万円`;
}

function formatJapaneseCompactPrice(yen: number): string {
  if (yen >= YEN_PER_OKU) return `${formatNumber(yen / YEN_PER_OKU, 3)}億円`;
  const manCount = yen / YEN_PER_MAN;
  return `${formatNumber(manCount, manCount < 1_000 ? 1 : 0)}万円`;
}

export const FORMATTERS: Record<Language, Formatter> = {
  en: {
    formatYen: formatEnglishYen,
    formatPrice: formatEnglishYen,
    formatCompactPrice: formatEnglishCompactPrice,
    formatUnitPrice: (yen) => `${formatEnglishYen(yen)}/m²`,
    formatTsuboPrice: (yen) => `${formatEnglishCompactPrice(yen)}/tsubo`,
    formatAge: (years) => (years === 1 ? '1 yr' : `${years} yrs`),
    formatFloor: (floor) => (floor < 0 ? `B${-floor}F` : `${floor}F`),
    formatMinutes: (minutes) => `${minutes} min`,
    formatDate: (timestamp) => dayjs(timestamp).format('D MMM YYYY'),
    formatDateTime: (timestamp) => dayjs(timestamp).format('D MMM YYYY, HH:mm'),
    formatQuarter: (quarter) => quarter.replace('Q', ' Q'),
  },
  ja: {
    formatYen: (yen) => `${formatNumber(yen)}円`,
    formatPrice: formatJapanesePrice,
    formatCompactPrice: formatJapaneseCompactPrice,
    formatUnitPrice: (yen) => `${formatJapaneseCompactPrice(yen)}/m²`,
    formatTsuboPrice: (yen) => `${formatJapaneseCompactPrice(yen)}/坪`,
    formatAge: (years) => (years === 0 ? '築1年未満' : `築${years}年`),
    formatFloor: (floor) => (floor < 0 ? `地下${-floor}階` : `${floor}階`),
    formatMinutes: (minutes) => `${minutes}分`,
    formatDate: (timestamp) => dayjs(timestamp).format('YYYY年M月D日'),
    formatDateTime: (timestamp) => dayjs(timestamp).format('YYYY年M月D日 HH:mm'),
    formatQuarter: (quarter) => {
      const lastMonth = Number(quarter.slice(-1)) * 3;
      return `${quarter.slice(0, 4)}年${lastMonth - 2}〜${lastMonth}月`;
    },
  },
};
