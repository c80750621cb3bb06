import { createRectangleRing, doBoundsIntersect } from '../../domain/hazards/geometry';
import type { Bounds, FeatureSearch, TileFeature } from '../../types/hazard.types';
import { PublicDataError } from '../../utils/errors';
import { calculateBounds, isArray, isRecord, parseShapes } from './parseGeometry';
import { parseJsonBody } from './parseJson';

interface UnvalidatedFeature {
  geometry: unknown;
  properties: unknown;
  /** `null` when the geometry has no valid position, so that it may lie anywhere. */
  bounds: Bounds | null;
}

function locateFeature(feature: unknown): UnvalidatedFeature {
  const { geometry, properties }: Record<string, unknown> = isRecord(feature) ? feature : {};
  return { geometry, properties, bounds: calculateBounds(geometry) };
}

/**
 * An invalid geometry becomes its bounding box without properties, which reads as unknown.
 * Dropping it would read as "outside the zones".
 */
function validateFeature(
  { geometry, properties, bounds }: UnvalidatedFeature,
  searchBounds: Bounds,
): TileFeature {
  const shapes = parseShapes(geometry);
  if (shapes) return { properties: isRecord(properties) ? properties : {}, shapes };
  return { properties: {}, shapes: [{ paths: [createRectangleRing(bounds ?? searchBounds)], isArea: true }] };
}

/** A feature is validated only when a search matches its bounding box. */
export function parseTile(body: string): FeatureSearch {
  const collection = parseJsonBody(body);
  if (!isRecord(collection) || collection.type !== 'FeatureCollection' || !isArray(collection.features)) {
    throw new PublicDataError('malformed', 'Tile body is not a FeatureCollection with a features array.');
  }
  const features = collection.features.map(locateFeature);
  return (searchBounds) =>
    features
      .filter(({ bounds }) => bounds === null || doBoundsIntersect(bounds, searchBounds))
      .map((feature) => validateFeature(feature, searchBounds));
}
