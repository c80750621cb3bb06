import { HAZARD_LEVELS } from '../../types/hazard.types';
import type { HazardGrid, HazardReading, NearbyHazard } from '../../types/hazard.types';

export const NEARBY_RADIUS_M = 300;
export const CELL_SIZE_M = 12;
/** Cells per side. Odd, so that the point is the centre of the middle cell. */
export const GRID_SIZE = 55;

export const UNREAD_CELL = '?';
const NOT_COVERED_CELL = 'n';
export const UNCLASSIFIED_CELL = 'u';

/** In ascending precedence: where zones overlap, the later value wins. A digit is a level. */
export const CELL_VALUES = [
  UNREAD_CELL,
  NOT_COVERED_CELL,
  '0',
  UNCLASSIFIED_CELL,
  '1',
  '2',
  '3',
  '4',
] as const;
type CellValue = (typeof CELL_VALUES)[number];

/** A cell beside a tile edge extends to that edge, so a position is up to one diagonal from its cell's centre. */
const NEARBY_RADIUS_CELLS = NEARBY_RADIUS_M / CELL_SIZE_M + Math.SQRT2;
const CENTRE_INDEX = (GRID_SIZE - 1) / 2;

function getCellValue({ level, zone }: HazardReading): CellValue {
  if (level !== null) return `${level}`;
  return zone.kind === 'notCovered' ? NOT_COVERED_CELL : UNCLASSIFIED_CELL;
}

export function getPrecedence(reading: HazardReading): number {
  return CELL_VALUES.indexOf(getCellValue(reading));
}

export function createUnreadGrid(): HazardGrid {
  return { cells: UNREAD_CELL.repeat(GRID_SIZE * GRID_SIZE) };
}

/** A stored grid of another size cannot be located, so it counts as unread. */
export function getGridCells(grid: HazardGrid): string {
  return grid.cells.length === GRID_SIZE * GRID_SIZE ? grid.cells : createUnreadGrid().cells;
}

export function getGridRows(grid: HazardGrid): string[] {
  const cells = getGridCells(grid);
  return Array.from({ length: GRID_SIZE }, (_, row) => cells.slice(row * GRID_SIZE, (row + 1) * GRID_SIZE));
}

export function isGridComplete(grid: HazardGrid): boolean {
  return !getGridCells(grid).includes(UNREAD_CELL);
}

function getNearbyCells(grid: HazardGrid): string {
  const nearbyRows = getGridRows(grid).map((cells, row) => {
    const squaredHalfWidth = NEARBY_RADIUS_CELLS ** 2 - (row - CENTRE_INDEX) ** 2;
    if (squaredHalfWidth < 0) return '';
    const halfWidth = Math.floor(Math.sqrt(squaredHalfWidth));
    return cells.slice(CENTRE_INDEX - halfWidth, CENTRE_INDEX + halfWidth + 1);
  });
  return nearbyRows.join('');
}

/** `worstLevel` is 0 only when no cell within the radius is unread or unclassified. */
export function summarizeNearby(grid: HazardGrid): NearbyHazard {
  const cells = getNearbyCells(grid);
  const isComplete = !cells.includes(UNREAD_CELL);
  const worstLevel = HAZARD_LEVELS.filter((level) => cells.includes(`${level}`)).pop() ?? null;
  const hasUnknownCell = !isComplete || cells.includes(UNCLASSIFIED_CELL);
  return { worstLevel: worstLevel === 0 && hasUnknownCell ? null : worstLevel, isComplete };
}
