import { inspect } from 'node:util';
import {
  respondInSequence,
  respondWith,
  respondWithTruncatedBody,
  setUpLoopbackServers,
} from '../../../test/support/loopbackServer';
import {
  buildFeature,
  buildHazardFeature,
  buildHazardQuery,
  buildTileBody,
  TILE_CENTRE,
} from '../../../test/tileFactories';
import { getGridRows, isGridComplete } from '../../domain/hazards/hazardGrid';
import { createPublicDataClient } from './publicDataClient';

const API_KEY = 'test-key-0123456789';
const QUERY = buildHazardQuery();
const FLOOD_BODY = buildTileBody(buildHazardFeature('flood', 3));
const NO_ROWS_BODY = '{"message":"検索結果がありません。"}';
const WRONG_PATH_BODY = '{"statusCode":404,"message":"Resource not found"}';

const startServer = setUpLoopbackServers();

async function startClient(handleRequest, options = {}) {
  const server = await startServer(handleRequest);
  const client = createPublicDataClient({
    baseUrl: server.origin,
    requestIntervalMs: 0,
    retryDelayMs: 0,
    ...options,
  });
  return { client, server, fetchFlood: () => client.fetchHazard(API_KEY, QUERY) };
}

describe('status 200', () => {
  it('reads the level at the point', async () => {
    const { fetchFlood } = await startClient(respondWith(200, FLOOD_BODY));
    expect((await fetchFlood()).reading).toMatchObject({ hazard: 'flood', level: 3, label: '3–5 m' });
  });

  it.each([
    ['liquefaction', 'XKT025'],
    ['flood', 'XKT026'],
    ['stormSurge', 'XKT027'],
    ['tsunami', 'XKT028'],
    ['landslide', 'XKT029'],
  ])('requests one %s tile from %s', async (hazard, endpointId) => {
    const { client, server } = await startClient(respondWith(200, buildTileBody()));
    await client.fetchHazard(API_KEY, { ...QUERY, hazard });
    expect(server.requests.map(({ url }) => url)).toEqual([
      `/${endpointId}?response_format=geojson&z=15&x=29109&y=12904`,
    ]);
  });

  it('sends the key in the subscription header', async () => {
    const { fetchFlood, server } = await startClient(respondWith(200, FLOOD_BODY));
    await fetchFlood();
    expect(server.requests[0].headers['ocp-apim-subscription-key']).toBe(API_KEY);
  });

  it('reads zoning from XKT002', async () => {
    const { client, server } = await startClient(
      respondWith(200, buildTileBody(buildFeature({ youto_id: 10 }))),
    );
    expect((await client.fetchZoning(API_KEY, TILE_CENTRE)).useDistrict).toBe('商業地域');
    expect(server.requests[0].url).toBe('/XKT002?response_format=geojson&z=15&x=29109&y=12904');
  });

  it('requests the sales of one municipality and year', async () => {
    const { client, server } = await startClient(respondWith(200, '{"status":"OK","data":[]}'));
    await client.fetchSales(API_KEY, '01101', 2025);
    expect(server.requests[0].url).toBe('/XIT001?year=2025&city=01101');
  });

  it('accepts a key with one request', async () => {
    const { client, server } = await startClient(respondWith(200, '{"status":"OK","data":[]}'));
    await client.verifyApiKey(API_KEY);
    expect(server.requests.map(({ url }) => url)).toEqual(['/XIT002?area=13']);
  });

  it("does not accept a key on a captive portal's page", async () => {
    const { client } = await startClient(respondWith(200, '<html>Sign in</html>'));
    await expect(client.verifyApiKey(API_KEY)).rejects.toMatchObject({ reason: 'malformed' });
  });
});

describe('status 404', () => {
  it('reads the no-rows body as a year without sales', async () => {
    const { client } = await startClient(respondWith(404, NO_ROWS_BODY));
    expect(await client.fetchSales(API_KEY, '13108', 2027)).toEqual({ latestQuarter: null, sales: [] });
  });

  it.each([WRONG_PATH_BODY, 'Not Found'])('rejects sales with the body %s', async (body) => {
    const { client } = await startClient(respondWith(404, body));
    await expect(client.fetchSales(API_KEY, '13108', 2025)).rejects.toMatchObject({ reason: 'refused' });
  });
});

describe('a failure never reads as no hazard', () => {
  it.each([
    ['204', respondWith(204), 'refused', 1],
    ['400', respondWith(400), 'refused', 1],
    ['401', respondWith(401), 'keyRejected', 1],
    ['403', respondWith(403), 'refused', 3],
    ['404 with the no-rows body', respondWith(404, NO_ROWS_BODY), 'refused', 1],
    ['404 for a wrong path', respondWith(404, WRONG_PATH_BODY), 'refused', 1],
    ['429', respondWith(429), 'refused', 3],
    ['500 with an empty collection', respondWith(500, buildTileBody()), 'refused', 3],
    ['503', respondWith(503, '<html></html>'), 'refused', 3],
    ['an empty 200', respondWith(200), 'malformed', 1],
    ['incomplete JSON', respondWith(200, FLOOD_BODY.slice(0, -2)), 'malformed', 1],
    ['a truncated body', respondWithTruncatedBody(FLOOD_BODY), 'malformed', 1],
    ['a closed connection', (request) => request.destroy(), 'unreachable', 1],
    ['a body over 32 million characters', respondWith(200, FLOOD_BODY.padEnd(32_000_001)), 'tooLarge', 1],
  ])('rejects on %s', async (_description, handleRequest, reason, requestCount) => {
    const { fetchFlood, server } = await startClient(handleRequest);
    await expect(fetchFlood()).rejects.toMatchObject({ name: 'PublicDataError', reason });
    expect(server.requests).toHaveLength(requestCount);
  });

  it.each([
    ['before its headers', () => {}],
    ['in its body', (_request, response) => response.writeHead(200).write('{"type":')],
  ])('times out on a reply that stalls %s', async (_description, handleRequest) => {
    const { fetchFlood } = await startClient(handleRequest, { timeoutMs: 200 });
    await expect(fetchFlood()).rejects.toMatchObject({ reason: 'timeout' });
  });

  it.each([429, 503])('succeeds on the retry after a %d', async (status) => {
    const { fetchFlood } = await startClient(
      respondInSequence(respondWith(status), respondWith(200, FLOOD_BODY)),
    );
    expect((await fetchFlood()).reading.level).toBe(3);
  });
});

describe('the API key', () => {
  it('does not follow a redirect to a second server', async () => {
    const secondServer = await startServer(respondWith(200, buildTileBody()));
    const { fetchFlood } = await startClient(
      respondWith(302, '', { Location: `${secondServer.origin}/XKT026` }),
    );
    await expect(fetchFlood()).rejects.toMatchObject({ reason: 'refused' });
    expect(secondServer.requests).toEqual([]);
  });

  it.each([
    [200, 'https://other.example/www.reinfolib.mlit.go.jp/ex-api/external/XKT026'],
    [401, 'https://www.reinfolib.mlit.go.jp.other.example/ex-api/external/XKT026'],
  ])('refuses a %d that the platform followed to %s', async (status, responseURL) => {
    const adapter = async () => ({ status, data: buildTileBody(), headers: {}, request: { responseURL } });
    const client = createPublicDataClient({ adapter, requestIntervalMs: 0 });
    await expect(client.fetchHazard(API_KEY, QUERY)).rejects.toMatchObject({ reason: 'refused' });
  });

  it("accepts a response whose final URL is the ministry's", async () => {
    const request = { responseURL: 'https://www.reinfolib.mlit.go.jp/ex-api/external/XKT026?z=15' };
    const adapter = async () => ({ status: 200, data: FLOOD_BODY, headers: {}, request });
    const client = createPublicDataClient({ adapter, requestIntervalMs: 0 });
    expect((await client.fetchHazard(API_KEY, QUERY)).reading.level).toBe(3);
  });

  it.each([
    ['a 401 that echoes it', respondWith(401, API_KEY)],
    ['a 200 that echoes it', respondWith(200, API_KEY)],
    ['a closed connection', (request) => request.destroy()],
  ])('is absent from the error for %s', async (_description, handleRequest) => {
    const { fetchFlood } = await startClient(handleRequest);
    const errorText = inspect(await fetchFlood().catch((error) => error), { depth: null, showHidden: true });
    expect(errorText).toContain('PublicDataError');
    expect(errorText).not.toContain(API_KEY);
  });

  it.each(['', 'キー', 'key\r\nHost: other'])(
    'is rejected without a request when it is %j',
    async (apiKey) => {
      const { client, server } = await startClient(respondWith(200));
      await expect(client.verifyApiKey(apiKey)).rejects.toMatchObject({ reason: 'keyRejected' });
      expect(server.requests).toEqual([]);
    },
  );
});

describe('fetchSurroundings', () => {
  const cornerQuery = buildHazardQuery({ point: { lat: 35.675, lon: 139.8118 } });
  const respondEmpty = respondWith(200, buildTileBody());

  async function fetchGrid(client, query) {
    const { grid } = await client.fetchHazard(API_KEY, query);
    return client.fetchSurroundings(API_KEY, query, grid);
  }

  it('requests nothing when one tile fills the grid', async () => {
    const { client, server } = await startClient(respondEmpty);
    await fetchGrid(client, QUERY);
    expect(server.requests).toHaveLength(1);
  });

  it('completes the grid of a point near a tile corner with three more tiles', async () => {
    const { client, server } = await startClient(respondEmpty);
    expect(isGridComplete(await fetchGrid(client, cornerQuery))).toBe(true);
    expect(server.requests).toHaveLength(4);
  });

  it('leaves the cells of a failed tile unread and reads the others', async () => {
    const { client } = await startClient(respondInSequence(respondEmpty, respondWith(404), respondEmpty));
    const rows = getGridRows(await fetchGrid(client, cornerQuery));
    expect([rows[0][0], rows[0][54], rows[54][0], rows[54][54]]).toEqual(['?', '0', '0', '0']);
  });

  it('stops when the key is rejected', async () => {
    const { client, server } = await startClient(respondInSequence(respondEmpty, respondWith(401)));
    await expect(fetchGrid(client, cornerQuery)).rejects.toMatchObject({ reason: 'keyRejected' });
    expect(server.requests).toHaveLength(2);
  });
});
