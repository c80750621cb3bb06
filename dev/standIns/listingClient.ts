import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';
import { createListingClient } from '../../src/api/suumo/listingClient';
import { getListingId } from '../../src/domain/listing/listingUrl';
import type { ListingClient } from '../../src/types/listing.types';
import { renderListingPage } from './listingPage';
import { SAMPLE_LISTINGS } from './listingSamples';

type SampleListingOutcome = 'listing' | 'priceCut' | 'ended' | 'unreachable' | 'stalled';

export const SAMPLE_LISTING_URLS = [
  SAMPLE_LISTINGS[0].url,
  SAMPLE_LISTINGS[1].url,
  SAMPLE_LISTINGS[2].url,
] as const;

const ENDED_PAGE = '<html><head><title>エラー｜SUUMO(スーモ)</title></head><body></body></html>';

/** The listing id selects the sample, so every listing URL has a page and always the same one. */
function renderSamplePage(listingUrl: string, isPriceCut: boolean): string {
  const sampleIndex = Number(getListingId(listingUrl)) % SAMPLE_LISTINGS.length;
  const sample = SAMPLE_LISTINGS[sampleIndex] ?? SAMPLE_LISTINGS[0];
  const cells = isPriceCut ? { ...sample.cells, ...sample.priceCutCells } : sample.cells;
  return renderListingPage({ ...sample, cells });
}

function createSampleAdapter(outcome: SampleListingOutcome): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      const respond = (status: number, data: string): void =>
        resolve({ status, data, statusText: '', headers: {}, config, request: { responseURL: config.url } });

      if (outcome === 'unreachable') reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
      else if (outcome === 'stalled')
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      else if (outcome === 'ended') respond(404, ENDED_PAGE);
      else respond(200, renderSamplePage(config.url ?? '', outcome === 'priceCut'));
    });
}

/** The production client, with an adapter that serves sample pages and makes no request. */
export function createSampleListingClient({
  outcome = 'listing',
}: { outcome?: SampleListingOutcome } = {}): ListingClient {
  return createListingClient({ adapter: createSampleAdapter(outcome) });
}
