import type { Position, Shape } from '../../types/hazard.types';
import type { GridRegion, GridSpan } from './gridLayout';
import { GRID_SIZE } from './hazardGrid';

/** The precedence of each cell of the grid. Only the cells of the region are written. */
interface Raster extends GridRegion {
  precedences: Uint8Array;
}

interface ShapeScan {
  raster: Raster;
  precedence: number;
  /** By row: the x at which each edge crosses that row's centre line. */
  crossings: Map<number, number[]>;
}

/** A position between a region's outermost cell and its tile's edge belongs to that cell. */
function getIndexAt(span: GridSpan, offset: number): number {
  if (offset < span.firstIndex) return span.firstIndex;
  return offset > span.lastIndex ? span.lastIndex : Math.floor(offset);
}

function paintRow({ raster, precedence }: ShapeScan, row: number, fromX: number, toX: number): void {
  const { columns, precedences } = raster;
  const left = fromX < toX ? fromX : toX;
  const right = fromX < toX ? toX : fromX;
  if (right < columns.start || left > columns.end) return;

  const lastIndex = row * GRID_SIZE + getIndexAt(columns, right);
  for (let index = row * GRID_SIZE + getIndexAt(columns, left); index <= lastIndex; index++) {
    if ((precedences[index] ?? 0) < precedence) precedences[index] = precedence;
  }
}

function addCrossing({ crossings }: ShapeScan, row: number, x: number): void {
  const rowCrossings = crossings.get(row);
  if (rowCrossings) rowCrossings.push(x);
  else crossings.set(row, [x]);
}

/** Requires `topY <= bottomY`. */
function traceEdge(scan: ShapeScan, topX: number, topY: number, bottomX: number, bottomY: number): void {
  const { rows } = scan.raster;
  if (bottomY < rows.start || topY > rows.end) return;
  if (topY === bottomY) return paintRow(scan, getIndexAt(rows, topY), topX, bottomX);

  const slope = (bottomX - topX) / (bottomY - topY);
  const lastRow = getIndexAt(rows, bottomY);
  let entryY = topY < rows.start ? rows.start : topY;
  for (let row = getIndexAt(rows, topY); row <= lastRow; row++) {
    const exitY = row < lastRow ? row + 1 : Math.min(bottomY, rows.end);
    paintRow(scan, row, topX + (entryY - topY) * slope, topX + (exitY - topY) * slope);
    const centreY = row + 0.5;
    if (topY <= centreY && centreY < bottomY) addCrossing(scan, row, topX + (centreY - topY) * slope);
    entryY = exitY;
  }
}

function tracePath(scan: ShapeScan, path: Position[]): void {
  const { west, south, east, north } = scan.raster.gridBounds;
  const cellsPerLon = GRID_SIZE / (east - west);
  const cellsPerLat = GRID_SIZE / (north - south);
  let previousX: number | null = null;
  let previousY = 0;
  for (const position of path) {
    const x = (position[0] - west) * cellsPerLon;
    const y = (north - position[1]) * cellsPerLat;
    if (previousX !== null) {
      if (previousY <= y) traceEdge(scan, previousX, previousY, x, y);
      else traceEdge(scan, x, y, previousX, previousY);
    }
    previousX = x;
    previousY = y;
  }
}

/** Even-odd scanline fill, which leaves holes unpainted. */
function fillInterior(scan: ShapeScan): void {
  scan.crossings.forEach((crossings, row) => {
    crossings.sort((first, second) => first - second);
    crossings.forEach((x, index) => {
      if (index % 2 === 1) paintRow(scan, row, crossings[index - 1] ?? x, x);
    });
  });
}

/**
 * Raises every cell that `shape` touches to at least `precedence`. Edges are traced as well as the
 * interior filled, because the ministry's polygons are often smaller than a cell and miss its centre.
 */
export function paintShape(raster: Raster, shape: Shape, precedence: number): void {
  const scan: ShapeScan = { raster, precedence, crossings: new Map() };
  for (const path of shape.paths) tracePath(scan, path);
  if (shape.isArea) fillInterior(scan);
}
