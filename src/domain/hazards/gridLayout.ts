import { range } from 'es-toolkit';
import type { Bounds, HazardGrid, Tile } from '../../types/hazard.types';
import type { Coordinates } from '../../types/location.types';
import { CELL_SIZE_M, GRID_SIZE, UNREAD_CELL, getGridCells } from './hazardGrid';
import { getTileAt, getTileBounds } from './tiles';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

/** One axis of the part of the grid that a tile fills. `start` and `end` are in cells from the north-west. */
export interface GridSpan {
  start: number;
  end: number;
  firstIndex: number;
  lastIndex: number;
}

/** The cells whose centres lie in one tile. Every cell belongs to exactly one region. */
export interface GridRegion {
  gridBounds: Bounds;
  columns: GridSpan;
  rows: GridSpan;
}

/** Equirectangular: over 660 m the distortion is a few centimetres. */
function getGridBounds({ lat, lon }: Coordinates): Bounds {
  const halfHeight = (GRID_SIZE * CELL_SIZE_M) / 2 / METRES_PER_DEGREE_OF_LATITUDE;
  const halfWidth = halfHeight / Math.cos((lat * Math.PI) / 180);
  return { west: lon - halfWidth, south: lat - halfHeight, east: lon + halfWidth, north: lat + halfHeight };
}

function createSpan(startFraction: number, endFraction: number): GridSpan {
  const start = Math.max(0, startFraction) * GRID_SIZE;
  const end = Math.min(1, endFraction) * GRID_SIZE;
  return { start, end, firstIndex: Math.round(start), lastIndex: Math.round(end) - 1 };
}

export function getGridRegion(point: Coordinates, tile: Tile): GridRegion {
  const gridBounds = getGridBounds(point);
  const { west, south, east, north } = getTileBounds(tile);
  const width = gridBounds.east - gridBounds.west;
  const height = gridBounds.north - gridBounds.south;
  return {
    gridBounds,
    columns: createSpan((west - gridBounds.west) / width, (east - gridBounds.west) / width),
    rows: createSpan((gridBounds.north - north) / height, (gridBounds.north - south) / height),
  };
}

export function getCellIndexes({ columns, rows }: GridRegion): number[] {
  return range(rows.firstIndex, rows.lastIndex + 1).flatMap((row) =>
    range(row * GRID_SIZE + columns.firstIndex, row * GRID_SIZE + columns.lastIndex + 1),
  );
}

/** At most four in Japan, where a tile is wider than the grid. */
export function findUnreadTiles(grid: HazardGrid, point: Coordinates): Tile[] {
  const cells = getGridCells(grid);
  const { west, south, east, north } = getGridBounds(point);
  const first = getTileAt({ lat: north, lon: west });
  const last = getTileAt({ lat: south, lon: east });
  return range(first.y, last.y + 1)
    .flatMap((y) => range(first.x, last.x + 1).map((x) => ({ x, y })))
    .filter((tile) =>
      getCellIndexes(getGridRegion(point, tile)).some((index) => cells[index] === UNREAD_CELL),
    );
}
