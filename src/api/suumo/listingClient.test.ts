import { gzipSync } from 'node:zlib';
import axios from 'axios';
import { createSampleListingClient } from '../../../dev/standIns/listingClient';
import { renderListingPage } from '../../../dev/standIns/listingPage';
import { SAMPLE_LISTINGS } from '../../../dev/standIns/listingSamples';
import {
  respondWith,
  respondWithTruncatedBody,
  setUpLoopbackServers,
} from '../../../test/support/loopbackServer';
import { createListingClient } from './listingClient';

const LISTING_ORIGIN = 'https://suumo.jp';
const LISTING_PATH = '/ms/chuko/tokyo/sc_koto/nc_12345678/';
const LISTING_URL = LISTING_ORIGIN + LISTING_PATH;
const LISTING_PAGE = renderListingPage(SAMPLE_LISTINGS[0]);

const startServer = setUpLoopbackServers();

afterEach(() => jest.useRealTimers());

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

function servePage(_request, response) {
  response.writeHead(200, { 'Content-Type': 'text/html;charset=UTF-8', 'Content-Encoding': 'gzip' });
  response.end(gzipSync(LISTING_PAGE));
}

function createRedirectHandler(location) {
  return (request, response) => {
    if (request.url === LISTING_PATH) response.writeHead(301, { Location: location }).end();
    else servePage(request, response);
  };
}

it('reads a listing from a 200 reply', async () => {
  const { result } = await fetchFromServer(servePage);
  expect(result).toMatchObject({
    kind: 'listing',
    listing: { name: 'パークサイド木場', askingPriceYen: 74_800_000 },
  });
});

it('makes one request, for the normalised URL', async () => {
  const { requests } = await fetchFromServer(servePage, { url: `${LISTING_URL}kankyo/?fmlg=t001` });
  expect(requests.map(({ url }) => url)).toEqual([LISTING_PATH]);
});

it('sends a desktop User-Agent', async () => {
  const { requests } = await fetchFromServer(servePage);

  expect(requests[0].headers['user-agent']).toBe(
    'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Sumikurabe/1.0',
  );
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
  const { result } = await fetchFromServer(respondWith(status, LISTING_PAGE));
  expect(result).toEqual({ kind: 'failure', reason });
});

it('does not retry after a 503 reply', async () => {
  const { requests } = await fetchFromServer(respondWith(503));
  expect(requests).toHaveLength(1);
});

it('reports a 200 reply with another page as unrecognised', async () => {
  const { result } = await fetchFromServer(respondWith(200, '<h1>メンテナンス中</h1>'));
  expect(result).toEqual({ kind: 'failure', reason: 'unrecognised' });
});

it('reports a closed connection as unreachable', async () => {
  const { result } = await fetchFromServer((_request, response) => response.destroy());
  expect(result).toEqual({ kind: 'failure', reason: 'unreachable' });
});

it('reports a truncated body as unreachable', async () => {
  const { result } = await fetchFromServer(respondWithTruncatedBody(LISTING_PAGE));
  expect(result).toEqual({ kind: 'failure', reason: 'unreachable' });
});

it.each([
  ['before the headers', () => {}],
  ['inside the body', (_request, response) => response.write('<html>')],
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
  const { result } = await fetchFromServer((_request, response) =>
    response[method](LISTING_PAGE.padEnd(3_000_001)),
  );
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
