export const QUARTERS_PER_YEAR = 4;
const MONTHS_PER_QUARTER = 3;

/** Numbers quarters such as `2025Q4` consecutively, so that they can be subtracted. */
export function toQuarterIndex(quarter: string): number {
  return Number(quarter.slice(0, 4)) * QUARTERS_PER_YEAR + Number(quarter.slice(5)) - 1;
}

export function fromQuarterIndex(quarterIndex: number): string {
  return `${Math.floor(quarterIndex / QUARTERS_PER_YEAR)}Q${(quarterIndex % QUARTERS_PER_YEAR) + 1}`;
}

export function getQuarterIndex(date: Date): number {
  return date.getFullYear() * QUARTERS_PER_YEAR + Math.floor(date.getMonth() / MONTHS_PER_QUARTER);
}

/** Quarters such as `2025Q4` sort as text. `null` when `quarters` has none. */
export function findLatestQuarter(quarters: (string | null)[]): string | null {
  let latestQuarter: string | null = null;
  for (const quarter of quarters) {
    if (quarter !== null && (latestQuarter === null || quarter > latestQuarter)) latestQuarter = quarter;
  }
  return latestQuarter;
}
