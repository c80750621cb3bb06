import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import axios from 'axios';
import { createSampleListingClient } from '../../../dev/standIns/listingClient';
import { renderListingPage } from '../../../dev/standIns/listingPage';
import { SAMPLE_LISTINGS } from '../../../dev/standIns/listingSamples';
import { createListingClient } from './listingClient';

const LISTING_ORIGIN = 'https://suumo.jp';
const LISTING_PATH = '/ms/chuko/tokyo/sc_koto/nc_12345678/';
const LISTING_URL = LISTING_ORIGIN + LISTING_PATH;
const LISTING_PAGE = renderListingPage(SAMPLE_LISTINGS[0]);

const servers = [];

afterEach(() => {
  jest.useRealTimers();
  servers.splice(0).forEach((server) => server.close().closeAllConnections());
});

async function startServer(handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(response, request);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}

/** Sends every request to `origin`, and reports the final URL as the phone's XMLHttpRequest does. */
function createLoopbackAdapter(origin) {
  return async (config) => {
    const url = origin + config.url.slice(LISTING_ORIGIN.length);
    const response = await axios.getAdapter('http')({ ...config, url, proxy: false });
    const responseURL = response.request.res.responseUrl.replace(`${origin}/`, `${LISTING_ORIGIN}/`);
    return { ...response, request: { responseURL } };
  };
}

async function fetchFromServer(handleRequest, { url = LISTING_URL, timeoutMs } = {}) {
  const { origin, requests } = await startServer(handleRequest);
  const client = createListingClient({ adapter: createLoopbackAdapter(origin), timeoutMs });
  return { result: await client.fetchListing(url), requests };
}

function servePage(response) {
  response.writeHead(200, { 'Content-Type': 'text/html;charset=UTF-8', 'Content-Encoding': 'gzip' });
  response.end(gzipSync(LISTING_PAGE));
}

function createRedirectHandler(location) {
  return (response, request) => {
    if (request.url === LISTING_PATH) response.writeHead(301, { Location: location }).end();
    else servePage(response);
  };
}

it('reads a listing from a 200 reply', async () => {
  const { result } = await fetchFromServer(servePage);
  expect(result).toMatchObject({
    kind: 'listing',
    listing: { name: 'パークサイド木場', askingPriceYen: 74_800_000 },
  });
});

it('makes one GET of the normalised URL with a desktop User-Agent', async () => {
  const { requests } = await fetchFromServer(servePage, { url: `${LISTING_URL}kankyo/?fmlg=t001` });
  expect(requests.map(({ method, url, headers }) => [method, url, headers['user-agent']])).toEqual([
    ['GET', LISTING_PATH, 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Sumikurabe/1.0'],
  ]);
});

it('makes no request for an unsupported host', async () => {
  const { requests } = await fetchFromServer(servePage, { url: `https://other.example${LISTING_PATH}` });
  expect(requests).toEqual([]);
});

it.each([
  [404, 'ended'],
  [410, 'ended'],
  [401, 'refused'],
  [429, 'refused'],
  [500, 'refused'],
  [503, 'refused'],
])('reports status %d as %s, whatever its body', async (status, reason) => {
  const { result } = await fetchFromServer((response) => response.writeHead(status).end(LISTING_PAGE));
  expect(result).toEqual({ kind: 'failure', reason });
});

it('does not retry after a 503 reply', async () => {
  const { requests } = await fetchFromServer((response) => response.writeHead(503).end());
  expect(requests).toHaveLength(1);
});

it('reports a 200 reply with another page as unrecognised', async () => {
  const { result } = await fetchFromServer((response) => response.end('<h1>メンテナンス中</h1>'));
  expect(result).toEqual({ kind: 'failure', reason: 'unrecognised' });
});

it('reports a closed connection as unreachable', async () => {
  const { result } = await fetchFromServer((response) => response.destroy());
  expect(result).toEqual({ kind: 'failure', reason: 'unreachable' });
});

it('reports a truncated body as unreachable', async () => {
  const { result } = await fetchFromServer((response) => {
    response.writeHead(200, { 'Content-Length': 1_000_000 });
    response.write(LISTING_PAGE, () => response.destroy());
  });
  expect(result).toEqual({ kind: 'failure', reason: 'unreachable' });
});

it.each([
  ['before the headers', () => {}],
  ['inside the body', (response) => response.write('<html>')],
])('times out when the reply stalls %s', async (_description, handleRequest) => {
  const { result } = await fetchFromServer(handleRequest, { timeoutMs: 100 });
  expect(result).toEqual({ kind: 'failure', reason: 'timeout' });
});

it('times out after 10 s by default', async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  createSampleListingClient({ outcome: 'stalled' }).fetchListing(LISTING_URL).then(onResult);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ kind: 'failure', reason: 'timeout' });
});

it.each(['end', 'write'])('refuses a body above the size limit sent with %s()', async (method) => {
  const { result } = await fetchFromServer((response) => response[method](LISTING_PAGE.padEnd(3_000_001)));
  expect(result).toEqual({ kind: 'failure', reason: 'tooLarge' });
});

describe('redirects', () => {
  it('does not read a listing page that another host served', async () => {
    const otherServer = await startServer(servePage);
    const { result } = await fetchFromServer(createRedirectHandler(otherServer.origin + LISTING_PATH));
    expect(result).toEqual({ kind: 'failure', reason: 'unrecognised' });
  });

  it("reports a redirect to the building's page as ended", async () => {
    const { result } = await fetchFromServer(createRedirectHandler('/library/tf_13/sc_13108/to_1/?bs=011'));
    expect(result).toEqual({ kind: 'failure', reason: 'ended' });
  });

  it("does not read another unit's listing", async () => {
    const { result } = await fetchFromServer(createRedirectHandler('/ms/chuko/tokyo/sc_koto/nc_87654321/'));
    expect(result).toEqual({ kind: 'failure', reason: 'unrecognised' });
  });

  it('reads the same listing at another path', async () => {
    const { result } = await fetchFromServer(createRedirectHandler('/ms/chuko/tokyo/sc_chuo/nc_12345678/'));
    expect(result.kind).toBe('listing');
  });
});
