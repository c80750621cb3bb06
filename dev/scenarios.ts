import type { ImagePickResult } from '../src/types/device.types';
import type { createSampleListingClient } from './standIns/listingClient';
import type { SamplePublicDataOptions } from './standIns/publicDataClient';

export interface Scenario {
  /** The sample notebook that an empty store starts with. */
  notebook?: 'typical' | 'edgeCases' | 'twenty' | 'thousand';
  /** Leaves the sample notebook's public data for the app to fetch. */
  isUnfetched?: boolean;
  isOffline?: boolean;
  apiKey?: 'missing' | 'rejected';
  elapsedDays?: number;
  publicData?: SamplePublicDataOptions;
  listing?: Parameters<typeof createSampleListingClient>[0];
  cameraResult?: Exclude<ImagePickResult, { kind: 'picked' }>;
  storageFault?:
    | 'diskFull'
    | 'damagedRecord'
    | 'loadFailed'
    | 'loadStalled'
    | 'missingPhotos'
    | 'missingSales'
    | 'salesReadStalled';
  /** Makes the first screen that shows a photo throw. */
  hasRenderFault?: boolean;
  isClipboardEmpty?: boolean;
}

const SCENARIOS: Record<string, Scenario> = {
  populated: { notebook: 'typical' },
  'edge-cases': { notebook: 'edgeCases' },
  twenty: { notebook: 'twenty' },
  thousand: { notebook: 'thousand' },
  unfetched: { notebook: 'typical', isUnfetched: true },
  offline: { isOffline: true },
  'no-key': { apiKey: 'missing' },
  'rejected-key': { apiKey: 'rejected' },
  expired: { elapsedDays: 40 },
  'ministry-stalled': { publicData: { isStalled: true } },
  'ministry-error': {
    publicData: {
      failingEndpoints: ['sales', 'zoning', 'flood', 'stormSurge', 'landslide', 'tsunami', 'liquefaction'],
    },
  },
  'flood-error': { publicData: { failingEndpoints: ['flood'] } },
  'neighbour-error': { publicData: { failsNeighbourTiles: true } },
  'few-sales': { publicData: { saleCount: 1 } },
  'some-sales': { publicData: { saleCount: 8 } },
  'many-sales': { publicData: { saleCount: 5_000 } },
  'listing-price-cut': { listing: { outcome: 'priceCut' } },
  'listing-ended': { listing: { outcome: 'ended' } },
  'listing-unreachable': { listing: { outcome: 'unreachable' } },
  'listing-stalled': { listing: { outcome: 'stalled' } },
  'camera-denied': { cameraResult: { kind: 'permissionDenied' } },
  'no-camera': { cameraResult: { kind: 'cameraUnavailable' } },
  'disk-full': { storageFault: 'diskFull' },
  'damaged-record': { storageFault: 'damagedRecord' },
  'load-failed': { storageFault: 'loadFailed' },
  'load-stalled': { storageFault: 'loadStalled' },
  'missing-photos': { storageFault: 'missingPhotos' },
  'missing-sales': { storageFault: 'missingSales' },
  'sales-read-stalled': { storageFault: 'salesReadStalled' },
  'render-fault': { hasRenderFault: true },
  'empty-clipboard': { isClipboardEmpty: true },
};

/** Combines the comma-separated names of `?scenario=`, such as `unfetched,offline`. */
export function parseScenario(names: string): Scenario {
  return names
    .split(',')
    .filter((name) => name !== '')
    .reduce<Scenario>((combined, name) => {
      const scenario = SCENARIOS[name];
      if (scenario === undefined) {
        throw new Error(`Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}.`);
      }
      return { ...combined, ...scenario };
    }, {});
}
