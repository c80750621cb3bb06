import { createRectangleRing, doBoundsIntersect } from '../../domain/hazards/geometry';
import type { Bounds, TileFeature } from '../../types/hazard.types';
import { PublicDataError } from '../../utils/errors';
import { calculateBounds, isArray, isRecord, parseShapes } from './parseGeometry';
import { parseJsonBody } from './parseJson';

/**
 * An invalid geometry becomes its bounding box without properties, or all of `searchBounds` when it has no
 * valid position. It then reads as unknown there: dropping it would read as "outside the zones".
 */
function parseFeature(feature: unknown, searchBounds: Bounds): TileFeature | null {
  const { geometry, properties }: Record<string, unknown> = isRecord(feature) ? feature : {};
  const bounds = calculateBounds(geometry) ?? searchBounds;
  if (!doBoundsIntersect(bounds, searchBounds)) return null;

  const shapes = parseShapes(geometry);
  if (!shapes)
    return { properties: {}, bounds, shapes: [{ paths: [createRectangleRing(bounds)], isArea: true }] };
  return { properties: isRecord(properties) ? properties : {}, bounds, shapes };
}

/** Validates and returns only the features whose bounding box intersects `searchBounds`. */
export function parseTileFeatures(body: string, searchBounds: Bounds): TileFeature[] {
  const collection = parseJsonBody(body);
  if (!isRecord(collection) || collection.type !== 'FeatureCollection' || !isArray(collection.features)) {
    throw new PublicDataError('malformed', 'Tile body is not a FeatureCollection with a features array.');
  }
  return collection.features
    .map((feature) => parseFeature(feature, searchBounds))
    .filter((feature) => feature !== null);
}
