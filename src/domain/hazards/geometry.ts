import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Bounds, Position, TileFeature } from '../../types/hazard.types';
import type { Coordinates } from '../../types/location.types';

export function getPointBounds({ lat, lon }: Coordinates): Bounds {
  return { west: lon, south: lat, east: lon, north: lat };
}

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
export function findFeaturesAt(features: TileFeature[], point: Coordinates): TileFeature[] {
  const pointBounds = getPointBounds(point);
  const position = [point.lon, point.lat];
  return features.filter(
    ({ bounds, shapes }) =>
      doBoundsIntersect(bounds, pointBounds) &&
      shapes.some(
        ({ paths, isArea }) =>
          isArea && booleanPointInPolygon(position, { type: 'Polygon', coordinates: paths }),
      ),
  );
}
