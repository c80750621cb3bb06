import { AxiosError, CanceledError } from 'axios';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { API_KEY_HEADER, ENDPOINTS, NO_ROWS_MESSAGE } from '../../src/api/mlit/endpoints';
import type { EndpointName } from '../../src/api/mlit/endpoints';
import { createPublicDataClient } from '../../src/api/mlit/publicDataClient';
import { HAZARD_KINDS } from '../../src/types/hazard.types';
import type { PublicDataClient } from '../../src/types/publicData.types';
import { createSampleSalesBody } from './sampleSales';
import { createSampleHazardBody, createSampleZoningBody, isSampleSiteTile } from './sampleTiles';

export const SAMPLE_API_KEY = 'sample-key';

export interface SamplePublicDataOptions {
  /** These answer 500. */
  failingEndpoints?: EndpointName[];
  /** No request is answered, so each one reaches its timeout. */
  isStalled?: boolean;
  /** Every tile but those under the sample listings' map pins answers 500. */
  failsNeighbourTiles?: boolean;
  saleCount?: number;
  isOnline?: () => boolean;
}

interface SampleResponse {
  status: number;
  data: string;
}

const SAMPLE_DELAY_MS = 5;
const SERVER_ERROR = { status: 500, data: 'Internal Server Error' };

const tileParamsSchema = z.object({ x: z.number(), y: z.number() });
const salesParamsSchema = z.object({ city: z.string(), year: z.number() });

function createJsonResponse(status: number, body: object): SampleResponse {
  return { status, data: JSON.stringify(body) };
}

function createResponse(
  config: InternalAxiosRequestConfig,
  options: SamplePublicDataOptions,
): SampleResponse {
  const isEndpoint = (name: EndpointName): boolean => config.url?.endsWith(ENDPOINTS[name]) ?? false;

  if (config.headers.get(API_KEY_HEADER) !== SAMPLE_API_KEY) {
    return createJsonResponse(401, {
      statusCode: 401,
      message: 'Access denied due to invalid subscription key.',
    });
  }
  if (options.failingEndpoints?.some(isEndpoint)) return SERVER_ERROR;
  if (isEndpoint('municipalities')) {
    return createJsonResponse(200, { status: 'OK', data: [{ id: '13101', name: '千代田区' }] });
  }
  if (isEndpoint('sales')) {
    const { city, year } = salesParamsSchema.parse(config.params);
    const data = createSampleSalesBody(city, year, { saleCount: options.saleCount });
    return data === null ? createJsonResponse(404, { message: NO_ROWS_MESSAGE }) : { status: 200, data };
  }

  const tile = tileParamsSchema.parse(config.params);
  if (options.failsNeighbourTiles && !isSampleSiteTile(tile)) return SERVER_ERROR;
  const hazard = HAZARD_KINDS.find(isEndpoint);
  return { status: 200, data: hazard ? createSampleHazardBody(hazard, tile) : createSampleZoningBody(tile) };
}

/** An HTTP transport that answers as the ministry's API does, for any municipality and tile. */
export function createSampleAdapter(options: SamplePublicDataOptions = {}): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      if (options.isOnline?.() === false) reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
      else if (options.isStalled)
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      else resolve({ ...createResponse(config, options), statusText: '', headers: {}, config });
    });
}

export function createSamplePublicDataClient(options: SamplePublicDataOptions = {}): PublicDataClient {
  return createPublicDataClient({
    adapter: createSampleAdapter(options),
    requestIntervalMs: SAMPLE_DELAY_MS,
    retryDelayMs: SAMPLE_DELAY_MS,
  });
}
