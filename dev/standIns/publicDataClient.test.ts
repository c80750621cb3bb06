import { isGridComplete } from '../../src/domain/hazards/hazardGrid';
import { buildHazardQuery } from '../../test/tileFactories';
import { SAMPLE_API_KEY, createSamplePublicDataClient } from './publicDataClient';

const KIBA_QUERY = buildHazardQuery({ point: { lat: 35.673, lon: 139.806 } });

it.each([
  [35.673, 139.806, 2],
  [35.668, 139.6, 1],
  [35.665, 139.86, 3],
])('answers the sample pin %d, %d with flood level %d', async (lat, lon, level) => {
  const query = buildHazardQuery({ point: { lat, lon } });
  expect((await createSamplePublicDataClient().fetchHazard(SAMPLE_API_KEY, query)).reading.level).toBe(level);
});

it('rejects any other key', async () => {
  await expect(createSamplePublicDataClient().verifyApiKey('other')).rejects.toMatchObject({
    reason: 'keyRejected',
  });
});

it('is unreachable while offline', async () => {
  const client = createSamplePublicDataClient({ isOnline: () => false });
  await expect(client.fetchHazard(SAMPLE_API_KEY, KIBA_QUERY)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

it('leaves the grid incomplete when neighbouring tiles fail', async () => {
  const client = createSamplePublicDataClient({ failsNeighbourTiles: true });
  const { grid } = await client.fetchHazard(SAMPLE_API_KEY, KIBA_QUERY);
  expect(isGridComplete(await client.fetchSurroundings(SAMPLE_API_KEY, KIBA_QUERY, grid))).toBe(false);
});
