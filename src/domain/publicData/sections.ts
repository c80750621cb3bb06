import { HAZARD_KINDS, type HazardKind } from '../../types/hazard.types';
import type { MarketSummary } from '../../types/market.types';
import type { Property } from '../../types/property.types';
import type {
  HazardInfo,
  HazardResult,
  MarketSnapshot,
  PublicData,
  Snapshot,
} from '../../types/publicData.types';
import type { RequestFailure } from '../../types/refresh.types';
import { getPoint } from '../geo/point';
import { summarizeNearby } from '../hazards/hazardGrid';
import { isTownPoint } from '../hazards/pointAccuracy';

/** A part of `PublicData` that is fetched, and can fail, by itself. */
export type Section = 'market' | 'zoning' | HazardKind;

/** The sections whose inputs `property` has. */
export function listFetchableSections(property: Property): Section[] {
  const marketSections: Section[] = property.municipalityCode === null ? [] : ['market'];
  return getPoint(property) ? [...marketSections, 'zoning', ...HAZARD_KINDS] : marketSections;
}

export function getSnapshot(publicData: PublicData, section: Section): Snapshot {
  return section === 'market' || section === 'zoning' ? publicData[section] : publicData.hazards[section];
}

/** Identifies the inputs of a section. A response is dropped if this changed during its request. */
export function getInputKey(publicData: PublicData, section: Section): string {
  return section === 'market' ? publicData.marketKey : publicData.pointKey;
}

export function replaceHazard(publicData: PublicData, hazard: HazardKind, info: HazardInfo): PublicData {
  return { ...publicData, hazards: { ...publicData.hazards, [hazard]: info } };
}

function markSection(publicData: PublicData, section: Section, state: RequestFailure): PublicData {
  if (section === 'market' || section === 'zoning') {
    return { ...publicData, [section]: { ...publicData[section], state } };
  }
  return replaceHazard(publicData, section, { ...publicData.hazards[section], state });
}

/** Keeps each section's values and their date. */
export function markSections(publicData: PublicData, sections: Section[], state: RequestFailure): PublicData {
  return sections.reduce((marked, section) => markSection(marked, section, state), publicData);
}

export function toMarketSnapshot(summary: MarketSummary, fetchedAt: string): MarketSnapshot {
  return { ...summary, state: summary.medianUnitPriceYen === null ? 'insufficient' : 'ok', fetchedAt };
}

export function toHazardInfo({ reading, grid }: HazardResult, fetchedAt: string): HazardInfo {
  const state = reading.zone.kind === 'notCovered' ? 'notCovered' : 'ok';
  return { ...reading, nearby: summarizeNearby(grid), state, fetchedAt };
}

/** A town point may lie far from the building, so its neighbouring tiles are fetched automatically. */
export function listHazardsLackingSurroundings(property: Property, publicData: PublicData): HazardKind[] {
  if (!isTownPoint(property.locationPrecision)) return [];
  return HAZARD_KINDS.filter((hazard) => {
    const { state, nearby } = publicData.hazards[hazard];
    return state === 'ok' && !nearby?.isComplete;
  });
}
