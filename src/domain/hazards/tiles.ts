import type { Bounds, Tile } from '../../types/hazard.types';
import type { Coordinates } from '../../types/location.types';

/** The highest zoom that every layer serves. A tile is about 1 km square. */
export const TILE_ZOOM = 15;
const TILES_PER_AXIS = 2 ** TILE_ZOOM;

export function getTileAt({ lat, lon }: Coordinates): Tile {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: Math.floor(((lon + 180) / 360) * TILES_PER_AXIS),
    y: Math.floor(((1 - mercatorY / Math.PI) / 2) * TILES_PER_AXIS),
  };
}

function getWestEdge(tileX: number): number {
  return (tileX / TILES_PER_AXIS) * 360 - 180;
}

function getNorthEdge(tileY: number): number {
  return (Math.atan(Math.sinh(Math.PI * (1 - (2 * tileY) / TILES_PER_AXIS))) * 180) / Math.PI;
}

export function getTileBounds({ x, y }: Tile): Bounds {
  return {
    west: getWestEdge(x),
    south: getNorthEdge(y + 1),
    east: getWestEdge(x + 1),
    north: getNorthEdge(y),
  };
}
