import { createSampleListingClient, SAMPLE_LISTING_URLS } from '../../dev/standIns/listingClient';
import { SAMPLE_API_KEY, createSampleAdapter } from '../../dev/standIns/publicDataClient';
import { createPublicDataClient } from '../../src/api/mlit/publicDataClient';
import {
  buildFeature,
  buildHazardFeature,
  buildPolygon,
  buildSquareRing,
  buildTileBody,
} from '../../test/tileFactories';
import { runLiveChecks } from './liveChecks';

const ALL_OF_HONSHU = buildPolygon(buildSquareRing({ sizeM: 1_000_000 }));
const MATCHING_BODIES = {
  XKT028: buildTileBody(buildHazardFeature('tsunami', '1～3m', ALL_OF_HONSHU)),
  XKT029: buildTileBody(buildHazardFeature('landslide', 1, ALL_OF_HONSHU)),
};

function runChecks({ bodies = {}, outcome = 'listing', apiKey = SAMPLE_API_KEY } = {}) {
  const sampleAdapter = createSampleAdapter();
  const adapter = async (config) => {
    const response = await sampleAdapter(config);
    return { ...response, data: { ...MATCHING_BODIES, ...bodies }[config.url.slice(-6)] ?? response.data };
  };
  return runLiveChecks({
    publicDataClient: createPublicDataClient({ adapter, requestIntervalMs: 0 }),
    listingClient: createSampleListingClient({ outcome }),
    apiKey,
    listingUrl: SAMPLE_LISTING_URLS[0],
    today: new Date(),
  });
}

function getFailedNames(results) {
  return results.filter((result) => !result.isPassed).map((result) => result.name);
}

it('passes all 11 checks when both services keep their contract', async () => {
  const results = await runChecks();
  expect(results.map((result) => result.isPassed)).toEqual(Array(11).fill(true));
});

it('fails a layer whose class property was renamed', async () => {
  const bodies = { XKT026: buildTileBody(buildFeature({ depth_rank: 2 }, ALL_OF_HONSHU)) };
  expect(getFailedNames(await runChecks({ bodies }))).toEqual(['flood']);
});

it('fails a layer that is empty where a zone is known', async () => {
  expect(getFailedNames(await runChecks({ bodies: { XKT029: buildTileBody() } }))).toEqual(['landslide']);
});

it('fails a listing that has ended', async () => {
  expect(getFailedNames(await runChecks({ outcome: 'ended' }))).toEqual(['listing']);
});

it('reports a rejected key without printing it', async () => {
  const results = await runChecks({ apiKey: 'revoked-key' });
  expect(getFailedNames(results)).toContain('valid key');
  expect(JSON.stringify(results)).not.toContain('revoked-key');
});
