import { CanceledError } from 'axios';
import { range } from 'es-toolkit';
import { buildHazardQuery, buildTileBody } from '../../../test/tileFactories';
import { createUnreadGrid } from '../../domain/hazards/hazardGrid';
import { createPublicDataClient } from './publicDataClient';
import { parseRetryAfterMs } from './requester';

const OK = { status: 200 };
const STALLED = null;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** A client with the production pacing. The last of `responses` repeats; `starts` is on the fake clock. */
function createClient(...responses) {
  const starts = [];
  function adapter(config) {
    const response = responses[Math.min(starts.length, responses.length - 1)];
    starts.push({ timeMs: Date.now(), endpointId: config.url.slice(-6) });
    if (response !== STALLED) return Promise.resolve({ data: buildTileBody(), headers: {}, ...response });
    return new Promise((_resolve, reject) =>
      config.signal.addEventListener('abort', () => reject(new CanceledError())),
    );
  }
  const client = createPublicDataClient({ adapter });
  const fetchFlood = () =>
    client.fetchHazard('key', buildHazardQuery()).then(
      () => ({ outcome: 'ok', timeMs: Date.now() }),
      (error) => ({ outcome: error.reason, timeMs: Date.now() }),
    );
  return { client, starts, fetchFlood, getStartTimesMs: () => starts.map(({ timeMs }) => timeMs) };
}

async function settleRequests(...requests) {
  await jest.runAllTimersAsync();
  return Promise.all(requests);
}

function buildThrottled(retryAfter) {
  return { status: 429, headers: { 'retry-after': retryAfter } };
}

describe('pacing', () => {
  it('starts concurrent requests 500 ms apart', async () => {
    const { fetchFlood, getStartTimesMs } = createClient(OK);
    await settleRequests(...range(5).map(fetchFlood));
    expect(getStartTimesMs()).toEqual([0, 500, 1000, 1500, 2000]);
  });

  it('starts sequential requests 500 ms apart', async () => {
    const { fetchFlood, getStartTimesMs } = createClient(OK);
    await settleRequests(fetchFlood().then(fetchFlood).then(fetchFlood));
    expect(getStartTimesMs()).toEqual([0, 500, 1000]);
  });

  it('sends a later request for a point before queued surroundings', async () => {
    const { client, starts, fetchFlood } = createClient(OK);
    const query = buildHazardQuery({ hazard: 'tsunami' });
    const surroundings = range(5).map(() => client.fetchSurroundings('key', query, createUnreadGrid()));
    await settleRequests(...surroundings, fetchFlood());
    expect(starts.findIndex(({ endpointId }) => endpointId === 'XKT026')).toBe(1);
  });

  it('starts the 15 s timeout when a request is sent, not when it is queued', async () => {
    const { fetchFlood } = createClient(STALLED);
    expect(await settleRequests(...range(4).map(fetchFlood))).toEqual([
      { outcome: 'timeout', timeMs: 15_000 },
      { outcome: 'timeout', timeMs: 15_500 },
      { outcome: 'timeout', timeMs: 16_000 },
      { outcome: 'timeout', timeMs: 30_000 },
    ]);
  });
});

describe('retries', () => {
  it('retries a 5xx after 1 s and then 2 s', async () => {
    const { fetchFlood, getStartTimesMs } = createClient({ status: 502 });
    await settleRequests(fetchFlood());
    expect(getStartTimesMs()).toEqual([0, 1000, 3000]);
  });

  it('waits for Retry-After', async () => {
    const { fetchFlood, getStartTimesMs } = createClient(buildThrottled('7'), OK);
    await settleRequests(fetchFlood());
    expect(getStartTimesMs()).toEqual([0, 7000]);
  });

  it('holds the other requests during Retry-After', async () => {
    const { fetchFlood, getStartTimesMs } = createClient(buildThrottled('7'), OK);
    await settleRequests(fetchFlood(), fetchFlood());
    expect(getStartTimesMs()).toEqual([0, 7000, 7500]);
  });

  it('refuses requests without sending them during a Retry-After over 30 s', async () => {
    const { fetchFlood, starts } = createClient(buildThrottled('600'), OK);
    const results = await settleRequests(fetchFlood(), fetchFlood());
    expect(results.map(({ outcome }) => outcome)).toEqual(['refused', 'refused']);
    expect(starts).toHaveLength(1);
  });

  it('sends again once a long Retry-After has passed', async () => {
    const { fetchFlood } = createClient(buildThrottled('600'), OK);
    await settleRequests(fetchFlood());
    jest.setSystemTime(600_000);
    expect(await settleRequests(fetchFlood())).toMatchObject([{ outcome: 'ok' }]);
  });
});

describe('parseRetryAfterMs', () => {
  it.each([
    ['3', 3_000],
    ['Sat, 15 Aug 2026 03:00:20 GMT', 20_000],
    ['Sat, 15 Aug 2026 02:00:00 GMT', 0],
    ['999999999', 3_600_000],
    ['soon', 0],
    [null, 0],
  ])('reads %j as %d ms', (header, durationMs) => {
    expect(parseRetryAfterMs(header, Date.parse('2026-08-15T03:00:00Z'))).toBe(durationMs);
  });
});
