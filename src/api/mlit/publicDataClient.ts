import { attempt, delay } from 'es-toolkit';
import { z } from 'zod';
import { findUnreadTiles } from '../../domain/hazards/gridLayout';
import { createUnreadGrid } from '../../domain/hazards/hazardGrid';
import { addTileToGrid, readHazardAtPoint } from '../../domain/hazards/hazardTile';
import type { HazardTile } from '../../domain/hazards/hazardTile';
import { TILE_ZOOM, getTileAt } from '../../domain/hazards/tiles';
import type { HazardKind, Tile } from '../../types/hazard.types';
import type { PublicDataClient } from '../../types/publicData.types';
import { PublicDataError } from '../../utils/errors';
import { MINISTRY_BASE_URL, NO_ROWS_MESSAGE } from './endpoints';
import type { EndpointName } from './endpoints';
import { parseHazardTile } from './parseHazardTile';
import { parseJsonBody } from './parseJson';
import { parseSalesBody } from './parseSales';
import { parseZoningTile } from './parseZoningTile';
import { createRequester } from './requester';
import type { RequesterOptions } from './requester';
import type { RequestPriority } from './requestQueue';
import type { MinistryResponse } from './sendRequest';

const DEFAULT_OPTIONS: RequesterOptions = {
  baseUrl: MINISTRY_BASE_URL,
  timeoutMs: 15_000,
  requestIntervalMs: 500,
  retryDelayMs: 1_000,
};

/** The list of one prefecture's municipalities is the smallest response that needs a key. */
const KEY_CHECK_PREFECTURE_CODE = '13';

const noRowsSchema = z.object({ message: z.literal(NO_ROWS_MESSAGE) });
const municipalitiesSchema = z.object({ status: z.literal('OK') });

function getSuccessBody({ status, body }: MinistryResponse, endpoint: EndpointName): string {
  if (status === 200) return body;
  const reason = status === 401 ? 'keyRejected' : 'refused';
  throw new PublicDataError(reason, `The ${endpoint} request returned HTTP ${status}.`);
}

/** A 404 with any other body is a wrong path, which must not read as a market without sales. */
function isNoRowsResponse({ status, body }: MinistryResponse): boolean {
  if (status !== 404) return false;
  const [, json] = attempt(() => parseJsonBody(body));
  return noRowsSchema.safeParse(json).success;
}

export function createPublicDataClient(options: Partial<RequesterOptions> = {}): PublicDataClient {
  const request = createRequester({ ...DEFAULT_OPTIONS, ...options });

  async function fetchTile(
    apiKey: string,
    endpoint: EndpointName,
    tile: Tile,
    priority?: RequestPriority,
  ): Promise<string> {
    const params = { response_format: 'geojson', z: TILE_ZOOM, ...tile };
    return getSuccessBody(await request({ apiKey, endpoint, params }, priority), endpoint);
  }

  async function fetchHazardTile(
    apiKey: string,
    hazard: HazardKind,
    tile: Tile,
    priority?: RequestPriority,
  ): Promise<HazardTile> {
    const hazardTile = parseHazardTile(await fetchTile(apiKey, hazard, tile, priority), tile, hazard);
    // Lets touches and rendering run between parsing a large tile and rasterizing it.
    await delay(0);
    return hazardTile;
  }

  return {
    async fetchSales(apiKey, municipalityCode, year) {
      const response = await request({ apiKey, endpoint: 'sales', params: { year, city: municipalityCode } });
      if (isNoRowsResponse(response)) return { latestQuarter: null, sales: [] };
      return parseSalesBody(getSuccessBody(response, 'sales'));
    },

    async fetchZoning(apiKey, point) {
      return parseZoningTile(await fetchTile(apiKey, 'zoning', getTileAt(point)), point);
    },

    async fetchHazard(apiKey, query) {
      const hazardTile = await fetchHazardTile(apiKey, query.hazard, getTileAt(query.point));
      return {
        reading: readHazardAtPoint(hazardTile, query),
        grid: addTileToGrid(createUnreadGrid(), hazardTile, query),
      };
    },

    async fetchSurroundings(apiKey, query, grid) {
      let filledGrid = grid;
      for (const tile of findUnreadTiles(grid, query.point)) {
        try {
          const hazardTile = await fetchHazardTile(apiKey, query.hazard, tile, 'low');
          filledGrid = addTileToGrid(filledGrid, hazardTile, query);
        } catch (error) {
          // The cells of a failed tile stay unread. A rejected key would fail every other tile too.
          if (!(error instanceof PublicDataError) || error.reason === 'keyRejected') throw error;
        }
      }
      return filledGrid;
    },

    async verifyApiKey(apiKey) {
      const params = { area: KEY_CHECK_PREFECTURE_CODE };
      const response = await request({ apiKey, endpoint: 'municipalities', params });
      const json = parseJsonBody(getSuccessBody(response, 'municipalities'));
      if (!municipalitiesSchema.safeParse(json).success) {
        throw new PublicDataError('malformed', 'The municipalities body lacks status "OK".');
      }
    },
  };
}
