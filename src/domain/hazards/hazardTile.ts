import type { FeatureSearch, HazardGrid, HazardReading, Tile, TileFeature } from '../../types/hazard.types';
import type { HazardQuery } from '../../types/publicData.types';
import { findFeaturesAt } from './geometry';
import { getCellIndexes, getGridRegion } from './gridLayout';
import { CELL_VALUES, GRID_SIZE, UNREAD_CELL, getGridCells, getPrecedence } from './hazardGrid';
import { paintShape } from './rasterize';
import { createUnmatchedReading } from './readings';

/** The features of one tile, with the rule that reads their properties. */
export interface HazardTile {
  tile: Tile;
  searchFeatures: FeatureSearch;
  classifyFeature: (feature: TileFeature) => HazardReading;
}

/** Orders readings of one level: the deeper band, or the zone that is already designated. */
function getTieBreaker({ zone }: HazardReading): number {
  if (zone.kind === 'depth') return zone.maxDepthM ?? Number.MAX_SAFE_INTEGER;
  return zone.kind === 'landslide' && zone.isDesignated ? 1 : 0;
}

function selectWorseReading(first: HazardReading, second: HazardReading): HazardReading {
  const difference =
    getPrecedence(second) - getPrecedence(first) || getTieBreaker(second) - getTieBreaker(first);
  return difference > 0 ? second : first;
}

/** Polygons overlap, one set per river and red zones inside yellow ones, so the worst match is taken. */
export function readHazardAtPoint(
  { searchFeatures, classifyFeature }: HazardTile,
  query: HazardQuery,
): HazardReading {
  return findFeaturesAt(searchFeatures, query.point)
    .map((feature) => classifyFeature(feature))
    .reduce(selectWorseReading, createUnmatchedReading(query.hazard, query.municipalityCode));
}

/** Returns `grid` with each cell of the tile set to the worst reading anywhere in that cell. */
export function addTileToGrid(grid: HazardGrid, hazardTile: HazardTile, query: HazardQuery): HazardGrid {
  const region = getGridRegion(query.point, hazardTile.tile);
  const unmatchedPrecedence = getPrecedence(createUnmatchedReading(query.hazard, query.municipalityCode));
  const raster = { ...region, precedences: new Uint8Array(GRID_SIZE * GRID_SIZE).fill(unmatchedPrecedence) };
  for (const feature of hazardTile.searchFeatures(region.gridBounds)) {
    const precedence = getPrecedence(hazardTile.classifyFeature(feature));
    for (const shape of feature.shapes) paintShape(raster, shape, precedence);
  }

  const cells = getGridCells(grid).split('');
  for (const index of getCellIndexes(region)) {
    cells[index] = CELL_VALUES[raster.precedences[index] ?? 0] ?? UNREAD_CELL;
  }
  return { cells: cells.join('') };
}
