import { UNCLASSIFIED_CELL, summarizeNearby } from '../../src/domain/hazards/hazardGrid';
import { getSalesYears } from '../../src/domain/market/salesWindow';
import type { ListingClient } from '../../src/types/listing.types';
import type { HazardQuery, PublicDataClient } from '../../src/types/publicData.types';
import { PublicDataError } from '../../src/utils/errors';

interface LiveCheckContext {
  publicDataClient: PublicDataClient;
  listingClient: ListingClient;
  apiKey: string;
  listingUrl: string;
  today: Date;
}

interface LiveCheckResult {
  name: string;
  isPassed: boolean;
  detail: string;
}

/** Resolves with a description of what was received, and rejects when that breaks the contract. */
type LiveCheck = (context: LiveCheckContext) => Promise<string>;

const KOTO_WARD_CODE = '13108';
const KOTO_LOWLAND = { lat: 35.673, lon: 139.806 };
const INVALID_API_KEY = '0'.repeat(32);

/** Each point is in or beside a mapped zone, so an empty result means that the layer has changed. */
const HAZARD_QUERIES: HazardQuery[] = [
  { hazard: 'flood', point: KOTO_LOWLAND, municipalityCode: KOTO_WARD_CODE },
  { hazard: 'stormSurge', point: KOTO_LOWLAND, municipalityCode: KOTO_WARD_CODE },
  { hazard: 'liquefaction', point: KOTO_LOWLAND, municipalityCode: KOTO_WARD_CODE },
  { hazard: 'landslide', point: { lat: 35.678, lon: 139.748 }, municipalityCode: '13101' },
  { hazard: 'tsunami', point: { lat: 35.048, lon: 136.879 }, municipalityCode: '23111' },
];

const checkKeyAccepted: LiveCheck = async ({ publicDataClient, apiKey }) => {
  await publicDataClient.verifyApiKey(apiKey);
  return 'MLIT_API_KEY was accepted.';
};

const checkInvalidKeyRejected: LiveCheck = async ({ publicDataClient }) => {
  try {
    await publicDataClient.verifyApiKey(INVALID_API_KEY);
  } catch (error) {
    if (error instanceof PublicDataError && error.reason === 'keyRejected') return error.message;
    throw error;
  }
  throw new Error('An invalid key was accepted.');
};

const checkPublishedSales: LiveCheck = async ({ publicDataClient, apiKey, today }) => {
  const year = Math.min(...getSalesYears(today));
  const { sales } = await publicDataClient.fetchSales(apiKey, KOTO_WARD_CODE, year);
  if (sales.length === 0) throw new Error(`No usable sale in municipality ${KOTO_WARD_CODE} in ${year}.`);
  return `${sales.length} usable sales in ${year}.`;
};

const checkUnpublishedSales: LiveCheck = async ({ publicDataClient, apiKey, today }) => {
  const year = today.getFullYear() + 1;
  const { latestQuarter } = await publicDataClient.fetchSales(apiKey, KOTO_WARD_CODE, year);
  if (latestQuarter !== null) throw new Error(`The future year ${year} returned rows of ${latestQuarter}.`);
  return `No rows in ${year}.`;
};

const checkZoning: LiveCheck = async ({ publicDataClient, apiKey }) => {
  const zoning = await publicDataClient.fetchZoning(apiKey, KOTO_LOWLAND);
  if (zoning.useDistrictId === null) throw new Error('No known use district contains the point.');
  return JSON.stringify(zoning);
};

function createHazardCheck(query: HazardQuery): LiveCheck {
  return async ({ publicDataClient, apiKey }) => {
    const { reading, grid } = await publicDataClient.fetchHazard(apiKey, query);
    if (grid.cells.includes(UNCLASSIFIED_CELL))
      throw new Error('A feature has an invalid geometry or class.');
    const { worstLevel } = summarizeNearby(grid);
    if (!worstLevel) throw new Error('No zone within 300 m of a point that is known to have one.');
    return `${reading.label} at the point; level ${worstLevel} within 300 m.`;
  };
}

const checkListing: LiveCheck = async ({ listingClient, listingUrl }) => {
  const result = await listingClient.fetchListing(listingUrl);
  if (result.kind === 'failure') throw new Error(`fetchListing failed with reason "${result.reason}".`);
  const requiredFields = ['askingPriceYen', 'areaM2', 'builtYear', 'address'] as const;
  const missingFields = requiredFields.filter((field) => result.listing[field] === null);
  if (missingFields.length > 0) throw new Error(`The listing lacks ${missingFields.join(', ')}.`);
  return JSON.stringify(result.listing);
};

const LIVE_CHECKS: [name: string, check: LiveCheck][] = [
  ['valid key', checkKeyAccepted],
  ['invalid key', checkInvalidKeyRejected],
  ['published sales', checkPublishedSales],
  ['unpublished sales', checkUnpublishedSales],
  ['zoning', checkZoning],
  ...HAZARD_QUERIES.map((query): [string, LiveCheck] => [query.hazard, createHazardCheck(query)]),
  ['listing', checkListing],
];

/** Runs every check in turn, one request each. A failure does not stop the rest. */
export async function runLiveChecks(context: LiveCheckContext): Promise<LiveCheckResult[]> {
  const results: LiveCheckResult[] = [];
  for (const [name, check] of LIVE_CHECKS) {
    try {
      results.push({ name, isPassed: true, detail: await check(context) });
    } catch (error) {
      results.push({ name, isPassed: false, detail: String(error) });
    }
  }
  return results;
}
