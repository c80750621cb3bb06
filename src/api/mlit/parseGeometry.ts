import type { Bounds, Position, Shape } from '../../types/hazard.types';

// Type guards and not zod: a tile has some 100,000 positions, and a schema would copy each one.

const MIN_RING_LENGTH = 3;
const MIN_LINE_LENGTH = 2;
/** A MultiPolygon nests polygons, rings and positions. */
const MAX_COORDINATES_DEPTH = 3;

export const isArray: (value: unknown) => value is unknown[] = Array.isArray;

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isPosition(value: unknown): value is Position {
  if (!isArray(value)) return false;
  const lon = value[0];
  const lat = value[1];
  return (
    typeof lon === 'number' && typeof lat === 'number' && lon >= -180 && lon <= 180 && lat >= -90 && lat <= 90
  );
}

function isPath(value: unknown, minLength: number): value is Position[] {
  return isArray(value) && value.length >= minLength && value.every(isPosition);
}

function isRing(value: unknown): value is Position[] {
  return isPath(value, MIN_RING_LENGTH);
}

function isClosed(path: Position[]): boolean {
  const first = path[0];
  const last = path[path.length - 1];
  return first?.[0] === last?.[0] && first?.[1] === last?.[1];
}

function closeRing(ring: Position[]): Position[] {
  return isClosed(ring) ? ring : ring.concat(ring.slice(0, 1));
}

function extendBounds(bounds: Bounds, coordinates: unknown, depth: number): void {
  if (depth === 0 || !isArray(coordinates)) return;
  for (const item of coordinates) {
    if (!isPosition(item)) {
      extendBounds(bounds, item, depth - 1);
      continue;
    }
    if (item[0] < bounds.west) bounds.west = item[0];
    if (item[0] > bounds.east) bounds.east = item[0];
    if (item[1] < bounds.south) bounds.south = item[1];
    if (item[1] > bounds.north) bounds.north = item[1];
  }
}

/** Clipping a polygon at a tile edge can yield a GeometryCollection. */
function getMembers(geometry: unknown): unknown[] {
  return isRecord(geometry) && isArray(geometry.geometries) ? geometry.geometries : [geometry];
}

/** The bounds of the valid positions of an unvalidated geometry, or `null` when it has none. */
export function calculateBounds(geometry: unknown): Bounds | null {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const member of getMembers(geometry)) {
    if (!isRecord(member)) continue;
    extendBounds(
      bounds,
      member.type === 'Point' ? [member.coordinates] : member.coordinates,
      MAX_COORDINATES_DEPTH,
    );
  }
  return bounds.west === Infinity ? null : bounds;
}

function parsePolygon(rings: unknown): Shape | null {
  return isArray(rings) && rings.every(isRing) ? { paths: rings.map(closeRing), isArea: true } : null;
}

/** A closed line is the outline of a zone. */
function parseLine(line: unknown): Shape | null {
  return isPath(line, MIN_LINE_LENGTH) ? { paths: [line], isArea: isClosed(line) } : null;
}

function parseMember(member: unknown): (Shape | null)[] {
  if (!isRecord(member) || !isArray(member.coordinates)) return [null];
  switch (member.type) {
    case 'Polygon':
      return [parsePolygon(member.coordinates)];
    case 'MultiPolygon':
      return member.coordinates.map(parsePolygon);
    case 'LineString':
      return [parseLine(member.coordinates)];
    case 'MultiLineString':
      return member.coordinates.map(parseLine);
    case 'Point':
      return [parseLine([member.coordinates, member.coordinates])];
    default:
      return [null];
  }
}

/** `null` when any part of the geometry is invalid. An unclosed ring is closed. */
export function parseShapes(geometry: unknown): Shape[] | null {
  const shapes: Shape[] = [];
  for (const member of getMembers(geometry)) {
    for (const shape of parseMember(member)) {
      if (shape === null) return null;
      shapes.push(shape);
    }
  }
  return shapes;
}
