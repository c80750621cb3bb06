type Direction = 'above' | 'below' | 'equal';

/** Judged at the displayed precision, so that "0% above" never appears. */
export function getDirection(percent: number): Direction {
  const roundedPercent = Math.round(percent);
  if (roundedPercent === 0) return 'equal';
  return roundedPercent > 0 ? 'above' : 'below';
}
