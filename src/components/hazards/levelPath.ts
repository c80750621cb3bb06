import { getGridRows } from '../../domain/hazards/hazardGrid';
import type { HazardGrid, HazardLevel } from '../../types/hazard.types';

/**
 * An SVG path, in cell units, over the cells of `minLevel` or higher. The levels are painted over one another,
 * because adjacent shapes would show anti-aliased seams. An unknown cell is in no path.
 */
export function createLevelPath(grid: HazardGrid, minLevel: HazardLevel): string {
  const runPattern = new RegExp(`[${minLevel}-4]+`, 'g');
  return getGridRows(grid)
    .flatMap((cells, row) =>
      Array.from(
        cells.matchAll(runPattern),
        (run) => `M${run.index} ${row}h${run[0].length}v1H${run.index}z`,
      ),
    )
    .join('');
}
