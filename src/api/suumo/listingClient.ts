import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import { MAX_LISTING_PAGE_BYTES } from '../../config/limits';
import { extractListingUrl, getListingId, getSuumoPath } from '../../domain/listing/listingUrl';
import type { ListingClient, ListingFailure, ListingResult } from '../../types/listing.types';
import { getFinalUrl } from '../finalUrl';
import { parseListingPage } from './parseListingPage';

const DEFAULT_TIMEOUT_MS = 10_000;
/** A phone's User-Agent receives different markup at the same URL. */
const DESKTOP_USER_AGENT = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Sumikurabe/1.0';
const ENDED_STATUSES = [404, 410];
/** An ended listing may redirect to its building's page, which answers 200 and prices other units. */
const BUILDING_PAGE_PATH = '/library/';

interface ListingClientOptions {
  adapter?: AxiosAdapter;
  timeoutMs?: number;
}

function createFailure(reason: ListingFailure): ListingResult {
  return { kind: 'failure', reason };
}

function readResponse(response: AxiosResponse<unknown>, listingUrl: string): ListingResult {
  const finalUrl = getFinalUrl(response) ?? listingUrl;
  const finalPath = getSuumoPath(finalUrl);
  if (finalPath === null) return createFailure('unrecognised');
  if (ENDED_STATUSES.includes(response.status) || finalPath.startsWith(BUILDING_PAGE_PATH)) {
    return createFailure('ended');
  }
  if (response.status !== 200) return createFailure('refused');
  if (getListingId(finalUrl) !== getListingId(listingUrl)) return createFailure('unrecognised');
  if (typeof response.data !== 'string') return createFailure('unrecognised');
  // Progress events are throttled, so a fast download can finish before one reports its size.
  if (response.data.length > MAX_LISTING_PAGE_BYTES) return createFailure('tooLarge');

  const listing = parseListingPage(response.data);
  return listing ? { kind: 'listing', listing } : createFailure('unrecognised');
}

export function createListingClient({
  adapter,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ListingClientOptions = {}): ListingClient {
  const httpClient = axios.create({
    adapter,
    headers: { Accept: 'text/html', 'User-Agent': DESKTOP_USER_AGENT },
    responseType: 'text',
    validateStatus: null,
    withCredentials: false,
  });

  async function fetchListing(url: string): Promise<ListingResult> {
    const listingUrl = extractListingUrl(url);
    if (listingUrl === null) return createFailure('unrecognised');

    // Hermes has no `signal.reason`, so the reason for an abort is kept here.
    let failureReason: ListingFailure = 'unreachable';
    const controller = new AbortController();
    function abortRequest(reason: ListingFailure): void {
      failureReason = reason;
      controller.abort();
    }

    // On iOS, axios's `timeout` limits only idle time, so it would not end a slow download.
    const timeoutId = setTimeout(() => abortRequest('timeout'), timeoutMs);
    const response = await httpClient
      .get<unknown>(listingUrl, {
        signal: controller.signal,
        onDownloadProgress: ({ loaded }) => {
          if (loaded > MAX_LISTING_PAGE_BYTES) abortRequest('tooLarge');
        },
      })
      .catch(() => null);
    clearTimeout(timeoutId);

    return response ? readResponse(response, listingUrl) : createFailure(failureReason);
  }

  return { fetchListing };
}
