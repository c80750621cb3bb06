import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Bounds, FeatureSearch, Position, TileFeature } from '../../types/hazard.types';
import type { Coordinates } from '../../types/location.types';

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}

export function createRectangleRing({ west, south, east, north }: Bounds): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** A point on a boundary is inside, so that it cannot fall between two adjacent polygons. */
export function findFeaturesAt(searchFeatures: FeatureSearch, { lat, lon }: Coordinates): TileFeature[] {
  return searchFeatures({ west: lon, south: lat, east: lon, north: lat }).filter(({ shapes }) =>
    shapes.some(
      ({ paths, isArea }) =>
        isArea && booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: paths }),
    ),
  );
}
