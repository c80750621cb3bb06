import { memoize } from 'es-toolkit';
import { parseDepthBand } from '../../domain/hazards/depthBand';
import type { HazardTile } from '../../domain/hazards/hazardTile';
import {
  createDepthReading,
  createLandslideReading,
  createLiquefactionReading,
  createNotCoveredReading,
  createUnclassifiedReading,
} from '../../domain/hazards/readings';
import type { HazardKind, HazardReading, Tile } from '../../types/hazard.types';
import { parseTile } from './parseTile';

/** The feature property that holds each layer's depth or class. */
export const CLASS_PROPERTIES: Record<HazardKind, string> = {
  flood: 'A31a_205',
  stormSurge: 'A49_003',
  tsunami: 'A40_003',
  landslide: 'A33_002',
  liquefaction: 'liquefaction_tendency_level',
};

const FLOOD_READINGS = new Map([
  ['1', createDepthReading('flood', { minDepthM: 0, maxDepthM: 0.5 })],
  ['2', createDepthReading('flood', { minDepthM: 0.5, maxDepthM: 3 })],
  ['3', createDepthReading('flood', { minDepthM: 3, maxDepthM: 5 })],
  ['4', createDepthReading('flood', { minDepthM: 5, maxDepthM: 10 })],
  ['5', createDepthReading('flood', { minDepthM: 10, maxDepthM: 20 })],
  ['6', createDepthReading('flood', { minDepthM: 20, maxDepthM: null })],
]);

/** The codes are not ordered by severity. */
const LANDSLIDE_READINGS = new Map([
  ['1', createLandslideReading({ isSpecialWarning: false, isDesignated: true })],
  ['2', createLandslideReading({ isSpecialWarning: true, isDesignated: true })],
  ['3', createLandslideReading({ isSpecialWarning: false, isDesignated: false })],
  ['4', createLandslideReading({ isSpecialWarning: true, isDesignated: false })],
]);

/** A lower code is worse. Code 6 is a river channel or lake, which is not assessed. */
const LIQUEFACTION_READINGS = new Map([
  ['1', createLiquefactionReading(4)],
  ['2', createLiquefactionReading(3)],
  ['3', createLiquefactionReading(2)],
  ['4', createLiquefactionReading(1)],
  ['5', createLiquefactionReading(0)],
  ['6', createNotCoveredReading('liquefaction')],
]);

function findReading(hazard: HazardKind, classValue: string): HazardReading | undefined {
  if (hazard === 'flood') return FLOOD_READINGS.get(classValue);
  if (hazard === 'landslide') return LANDSLIDE_READINGS.get(classValue);
  if (hazard === 'liquefaction') return LIQUEFACTION_READINGS.get(classValue);
  const band = parseDepthBand(classValue);
  return band ? createDepthReading(hazard, band) : undefined;
}

function classifyValue(hazard: HazardKind, classValue: unknown): HazardReading {
  const isScalar = typeof classValue === 'string' || typeof classValue === 'number';
  const reading = isScalar ? findReading(hazard, String(classValue)) : undefined;
  return reading ?? createUnclassifiedReading(hazard);
}

export function parseHazardTile(body: string, tile: Tile, hazard: HazardKind): HazardTile {
  // Thousands of features share a few class values.
  const classifyOnce = memoize((classValue: unknown) => classifyValue(hazard, classValue));
  return {
    tile,
    searchFeatures: parseTile(body),
    classifyFeature: ({ properties }) => classifyOnce(properties[CLASS_PROPERTIES[hazard]]),
  };
}
