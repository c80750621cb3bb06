import { CLASS_PROPERTIES } from '../src/api/mlit/parseHazardTile';

/** About 330 m or more from every edge of its tile, so one tile fills its grid. */
export const TILE_CENTRE = { lat: 35.6707, lon: 139.8065 };

const METRES_PER_DEGREE = 111_195;

/** The GeoJSON position `eastM` and `northM` metres from `origin`. */
export function offsetPosition(origin, eastM, northM) {
  const metresPerLon = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return [origin.lon + eastM / metresPerLon, origin.lat + northM / METRES_PER_DEGREE];
}

export function buildSquareRing({ origin = TILE_CENTRE, eastM = 0, northM = 0, sizeM = 100 } = {}) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return corners.map(([x, y]) => offsetPosition(origin, eastM + (x * sizeM) / 2, northM + (y * sizeM) / 2));
}

export function buildPolygon(...rings) {
  return { type: 'Polygon', coordinates: rings };
}

export function buildFeature(properties, geometry = buildPolygon(buildSquareRing())) {
  return { type: 'Feature', geometry, properties };
}

export function buildHazardFeature(hazard, classValue, geometry) {
  return buildFeature({ [CLASS_PROPERTIES[hazard]]: classValue }, geometry);
}

export function buildTileBody(...features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function buildHazardQuery(overrides = {}) {
  return { hazard: 'flood', point: TILE_CENTRE, municipalityCode: '13108', ...overrides };
}
