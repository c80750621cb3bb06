import { memoize } from 'es-toolkit';

export const YEN_PER_MAN = 10_000;
export const YEN_PER_OKU = 100_000_000;

// Constructing an Intl.NumberFormat is slow on Hermes.
const getNumberFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat('en-US', { maximumFractionDigits }),
);

/** Groups thousands with commas, as both languages do. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return getNumberFormat(maxFractionDigits).format(value);
}

export function formatSign(value: number): string {
  if (value === 0) return '±';
  return value < 0 ? '−' : '+';
}

/** A loan's rate or share, such as "0.475%". */
export function formatPercent(percent: number): string {
  return `${formatNumber(percent, 3)}%`;
}

/** Whole percent with its sign, such as "−10%". */
export function formatSignedPercent(percent: number): string {
  const roundedPercent = Math.round(percent);
  return `${formatSign(roundedPercent)}${formatNumber(Math.abs(roundedPercent))}%`;
}

export function formatArea(areaM2: number): string {
  return `${formatNumber(areaM2, 2)} m²`;
}
