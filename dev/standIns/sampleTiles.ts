import { range, sumBy } from 'es-toolkit';
import { CLASS_PROPERTIES } from '../../src/api/mlit/parseHazardTile';
import { createRectangleRing } from '../../src/domain/hazards/geometry';
import { getTileAt, getTileBounds } from '../../src/domain/hazards/tiles';
import { getUseDistrict } from '../../src/domain/hazards/zoningGroup';
import type { Bounds, HazardKind, Tile } from '../../src/types/hazard.types';
import type { Coordinates } from '../../src/types/location.types';

interface SampleSite extends Coordinates {
  useDistrictId: number;
  /** The whole part is the level. A negative value keeps the zones out of the surroundings too. */
  intensities: Record<HazardKind, number>;
}

/** The map pins of the sample listings. Everywhere else the levels follow from the waves alone. */
const SAMPLE_SITES: SampleSite[] = [
  {
    lat: 35.673,
    lon: 139.806,
    useDistrictId: 5,
    intensities: { flood: 2.3, stormSurge: 1.5, landslide: -3, tsunami: -3, liquefaction: 2.5 },
  },
  {
    lat: 35.668,
    lon: 139.6,
    useDistrictId: 3,
    intensities: { flood: 1.25, stormSurge: -3, landslide: -3, tsunami: -3, liquefaction: 0.4 },
  },
  {
    lat: 35.665,
    lon: 139.86,
    useDistrictId: 11,
    intensities: { flood: 3.4, stormSurge: 2.5, landslide: -3, tsunami: -3, liquefaction: 3.5 },
  },
];

interface Layer {
  meanIntensity: number;
  phase: number;
  cellsPerTileEdge: number;
  /** The wire value of each level, or `null` where the layer has no polygon. */
  classValues: (string | number | null)[];
}

const LAYERS: Record<HazardKind, Layer> = {
  flood: { meanIntensity: 1.4, phase: 0, cellsPerTileEdge: 96, classValues: [null, 1, 2, 3, 4] },
  stormSurge: {
    meanIntensity: 0.4,
    phase: 1.3,
    cellsPerTileEdge: 64,
    classValues: [null, '0.3m以上0.5m未満', '1m以上3m未満', '3m以上5m未満', '5m以上10m未満'],
  },
  tsunami: {
    meanIntensity: -0.6,
    phase: 2.1,
    cellsPerTileEdge: 64,
    classValues: [null, '0.01m以上 ～ 0.3m未満', '1.0～2.0m', '3m以上 〜 5m未満', '5m以上'],
  },
  landslide: { meanIntensity: -0.2, phase: 3.7, cellsPerTileEdge: 64, classValues: [null, 1, 2, 2, 2] },
  liquefaction: { meanIntensity: 1.8, phase: 5.2, cellsPerTileEdge: 4, classValues: [5, 4, 3, 2, 1] },
};

/** Frequencies are radians per degree; 1,000 is a wavelength of about 600 m. */
const WAVES = [
  { amplitude: 1.5, lonFrequency: 370, latFrequency: 90, phase: 1.4 },
  { amplitude: 0.45, lonFrequency: -260, latFrequency: 830, phase: 0.6 },
  { amplitude: 0.25, lonFrequency: 1270, latFrequency: 1010, phase: 2.4 },
  { amplitude: 0.1, lonFrequency: -2300, latFrequency: 3100, phase: 4 },
];
const SITE_RADIUS_DEGREES = 0.015;
const MAX_LEVEL = 4;
const USE_DISTRICT_IDS = [1, 3, 5, 6, 9, 10, 11];

function sumWaves({ lat, lon }: Coordinates, layer: Layer): number {
  const height = sumBy(
    WAVES,
    (wave) =>
      wave.amplitude * Math.sin(lon * wave.lonFrequency + lat * wave.latFrequency + wave.phase + layer.phase),
  );
  return layer.meanIntensity + height;
}

/** A function of position alone, so the zones continue across tile edges. */
function createIntensityField(hazard: HazardKind): (point: Coordinates) => number {
  const layer = LAYERS[hazard];
  const corrections = SAMPLE_SITES.map((site) => ({
    site,
    offset: site.intensities[hazard] - sumWaves(site, layer),
  }));
  return (point) =>
    sumWaves(point, layer) +
    sumBy(corrections, ({ site, offset }) => {
      const distance = Math.hypot(point.lat - site.lat, point.lon - site.lon) / SITE_RADIUS_DEGREES;
      return offset * Math.exp(-(distance ** 2));
    });
}

function createFeature(bounds: Bounds, properties: object): object {
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [createRectangleRing(bounds)] },
    properties,
  };
}

function serializeFeatures(features: object[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function findSiteIn({ west, south, east, north }: Bounds): SampleSite | undefined {
  return SAMPLE_SITES.find(({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north);
}

/** One rectangle for each west-to-east run of cells with the same level. */
export function createSampleHazardBody(hazard: HazardKind, tile: Tile): string {
  const { cellsPerTileEdge, classValues } = LAYERS[hazard];
  const getIntensity = createIntensityField(hazard);
  const { west, south, east, north } = getTileBounds(tile);
  const getLon = (column: number): number => west + ((east - west) * column) / cellsPerTileEdge;
  const getLat = (row: number): number => south + ((north - south) * row) / cellsPerTileEdge;
  const getCells = (row: number, startColumn: number, endColumn: number): Bounds => ({
    west: getLon(startColumn),
    south: getLat(row),
    east: getLon(endColumn),
    north: getLat(row + 1),
  });

  const features = range(cellsPerTileEdge).flatMap((row) => {
    const values = range(cellsPerTileEdge).map((column) => {
      const centre = { lat: getLat(row + 0.5), lon: getLon(column + 0.5) };
      const intensity = getIntensity(findSiteIn(getCells(row, column, column + 1)) ?? centre);
      return classValues[Math.min(MAX_LEVEL, Math.max(0, Math.floor(intensity)))];
    });
    const runStarts = range(cellsPerTileEdge).filter((column) => values[column] !== values[column - 1]);
    return runStarts.flatMap((column, runIndex) => {
      if (values[column] === null) return [];
      const bounds = getCells(row, column, runStarts[runIndex + 1] ?? cellsPerTileEdge);
      return [createFeature(bounds, { [CLASS_PROPERTIES[hazard]]: values[column] })];
    });
  });
  return serializeFeatures(features);
}

export function isSampleSiteTile(tile: Tile): boolean {
  return SAMPLE_SITES.map(getTileAt).some(({ x, y }) => x === tile.x && y === tile.y);
}

export function createSampleZoningBody(tile: Tile): string {
  const bounds = getTileBounds(tile);
  const useDistrictId =
    findSiteIn(bounds)?.useDistrictId ??
    USE_DISTRICT_IDS[(tile.x + tile.y) % USE_DISTRICT_IDS.length] ??
    null;
  const district = getUseDistrict(useDistrictId);
  const isCommercial = district?.group === 'commercial';
  return serializeFeatures([
    createFeature(bounds, {
      youto_id: useDistrictId,
      use_area_ja: district?.name.replace('一', '１').replace('二', '２'),
      u_building_coverage_ratio_ja: isCommercial ? '80%' : '60.0%',
      u_floor_area_ratio_ja: isCommercial ? '400%' : '200.0%',
    }),
  ]);
}
