import { MAX_DEPTH_LABEL_LENGTH } from '../../config/limits';
import type { HazardLevel } from '../../types/hazard.types';

export interface DepthBand {
  minDepthM: number;
  /** `null` is unbounded. */
  maxDepthM: number | null;
}

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const LOWER_BOUND = `${NUMBER}m?(?:以上~?|~)`;
const RANGE_PATTERN = new RegExp(`^${LOWER_BOUND}${NUMBER}m(?:未満|以下)?$`);
const LOWER_BOUND_PATTERN = new RegExp(`^${NUMBER}m(?:以上~?|~)$`);
const UPPER_BOUND_PATTERN = new RegExp(`^(?:~${NUMBER}m(?:未満|以下)?|${NUMBER}m(?:未満|以下))$`);

/** Reads the free-text depth of a storm surge or tsunami polygon, such as `0.3m以上 ～ 1.0m未満`. */
export function parseDepthBand(label: string): DepthBand | null {
  if (label.length > MAX_DEPTH_LABEL_LENGTH) return null;
  // NFKC converts U+FF5E to a tilde but leaves U+301C.
  const text = label.normalize('NFKC').replace(/〜/g, '~').replace(/\s/g, '');

  const range = RANGE_PATTERN.exec(text);
  if (range) return createBand(Number(range[1]), Number(range[2]));
  const upperBound = UPPER_BOUND_PATTERN.exec(text);
  if (upperBound) return createBand(0, Number(upperBound[1] ?? upperBound[2]));
  const lowerBound = LOWER_BOUND_PATTERN.exec(text);
  return lowerBound ? { minDepthM: Number(lowerBound[1]), maxDepthM: null } : null;
}

function createBand(minDepthM: number, maxDepthM: number): DepthBand | null {
  return minDepthM < maxDepthM ? { minDepthM, maxDepthM } : null;
}

export const DEPTH_BANDS_BY_LEVEL = {
  1: { minDepthM: 0, maxDepthM: 0.5 },
  2: { minDepthM: 0.5, maxDepthM: 3 },
  3: { minDepthM: 3, maxDepthM: 5 },
  4: { minDepthM: 5, maxDepthM: null },
} as const;

/** The level follows the upper bound, so a band that spans two levels takes the worse. */
export function getDepthLevel({ maxDepthM }: DepthBand): HazardLevel {
  if (maxDepthM === null) return 4;
  return ([1, 2, 3] as const).find((level) => maxDepthM <= DEPTH_BANDS_BY_LEVEL[level].maxDepthM) ?? 4;
}
