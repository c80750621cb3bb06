import { act, screen, within } from '@testing-library/react-native';
import { createPublicDataClient } from '../../src/api/mlit/publicDataClient';
import { ENDPOINTS } from '../../src/api/mlit/endpoints';
import { getTileAt } from '../../src/domain/hazards/tiles';
import { buildProperty } from '../factories';
import { createFakeClock, createFakeConnectivity, createFakePublicDataClient } from '../fakes/services';
import { pressButton, pressByRole, renderDetail, settleApp } from '../support/renderApp';
import {
  buildFeature,
  buildHazardFeature,
  buildPolygon,
  buildSquareRing,
  buildTileBody,
} from '../tileFactories';

/** The default property's point. The tile to its north starts 250 m away. */
const POINT = { lat: 35.673, lon: 139.806 };
const WITHOUT_POINT = { town: null, lat: null, lon: null };

function buildZone(hazard, classValue, square = {}) {
  return buildHazardFeature(hazard, classValue, buildPolygon(buildSquareRing({ origin: POINT, ...square })));
}

/** The production client on a transport whose `ministry` state a test can change. */
async function openHazards({ features = {}, failingEndpoints = [], property = {}, ...overrides } = {}) {
  const ministry = { failingEndpoints, failsNeighbourTiles: false, neighbourRequestCount: 0 };
  const featuresByEndpoint = { liquefaction: [buildZone('liquefaction', 5, { sizeM: 900 })], ...features };
  async function adapter({ url, params }) {
    const endpoint = Object.keys(ENDPOINTS).find((name) => url.endsWith(ENDPOINTS[name]));
    if (endpoint === 'sales') return { status: 200, data: '{"status":"OK","data":[]}', headers: {} };
    const isNeighbour = params.y !== getTileAt(POINT).y;
    if (isNeighbour) ministry.neighbourRequestCount++;
    const hasFailed =
      ministry.failingEndpoints.includes(endpoint) || (isNeighbour && ministry.failsNeighbourTiles);
    return {
      status: hasFailed ? 400 : 200,
      data: buildTileBody(...(featuresByEndpoint[endpoint] ?? [])),
      headers: {},
    };
  }
  const publicDataClient = createPublicDataClient({ adapter, requestIntervalMs: 0 });
  const { services } = await renderDetail({
    properties: [buildProperty(property)],
    publicDataClient,
    ...overrides,
  });
  return { ministry, services };
}

/** The texts of a row's header, with its level as a screen reader states it. */
function readRow(name) {
  const row = within(screen.getByRole('button', { name }));
  const texts = row.getAllByText(/[A-Za-z]/).map((element) => element.props.children);
  return [...texts, ...row.queryAllByLabelText(/^Level/).map((element) => element.props['aria-label'])];
}

describe('the hazard rows', () => {
  it('acceptance check 9: flood level 3 shows in the flood row and reduces the disaster score to 76', async () => {
    await openHazards({ features: { flood: [buildZone('flood', 3)] } });
    expect(readRow('Flood')).toEqual(['Flood', '3–5 m', 'Level 3 of 4']);
    expect(screen.getByLabelText('Disaster: 76, partial')).toBeOnTheScreen();
  });

  it('shows an unpublished layer without a level', async () => {
    await openHazards();
    expect(readRow('Tsunami')).toEqual(['Tsunami', 'No data', 'Not published for this area']);
  });

  it('counts an unpublished layer as missing from the five', async () => {
    await openHazards();
    expect(screen.getByText('partial · 4 of 5')).toBeOnTheScreen();
  });

  it('shows no partial badge when all five are known', async () => {
    await openHazards({ property: { municipalityCode: '14104' } });
    expect(readRow('Tsunami')).toEqual(['Tsunami', 'Outside mapped zones', 'Level 0 of 4']);
    expect(screen.queryByText(/^partial · \d of 5/)).toBeNull();
  });

  it('shows an unreadable depth as unknown, not as level 0', async () => {
    await openHazards({ features: { stormSurge: [buildZone('stormSurge', '浸水区域')] } });
    expect(readRow('Storm surge')).toEqual(['Storm surge', 'Unknown', 'May be in a zone, level unknown']);
  });

  it('shows a failed hazard as unknown', async () => {
    await openHazards({ failingEndpoints: ['flood'] });
    expect(readRow('Flood')).toEqual(['Flood', 'Unknown', 'Couldn’t fetch']);
  });

  it('keeps the other hazards when one fails', async () => {
    await openHazards({ failingEndpoints: ['flood'] });
    expect(readRow('Landslide')).toEqual(['Landslide', 'Outside mapped zones', 'Level 0 of 4']);
    expect(screen.getByText('partial · 3 of 5')).toBeOnTheScreen();
  });

  it('fills a failed row after Refresh', async () => {
    const { ministry } = await openHazards({
      features: { flood: [buildZone('flood', 2)] },
      failingEndpoints: ['flood'],
    });
    ministry.failingEndpoints = [];
    await pressButton('Refresh');
    expect(readRow('Flood')).toEqual(['Flood', '0.5–3 m', 'Level 2 of 4']);
  });

  it('keeps an expired level, marked as out of date, when its refresh fails', async () => {
    const clock = createFakeClock();
    const { ministry, services } = await openHazards({ features: { flood: [buildZone('flood', 2)] }, clock });
    ministry.failingEndpoints = ['flood'];
    clock.setNow('2026-09-20T03:00:00.000Z');
    await act(async () => services.appLifecycle.enterForeground());
    await settleApp();
    expect(readRow('Flood')).toEqual(['Flood', '0.5–3 m · out of date', 'Level 2 of 4']);
    expect(screen.getByText('Out of date: fetched 15 Aug 2026')).toBeOnTheScreen();
  });
});

describe('the surroundings', () => {
  const features = { flood: [buildZone('flood', 2), buildZone('flood', 3, { northM: 285, sizeM: 20 })] };

  it('requests no neighbouring tile for a map pin until a row is expanded', async () => {
    const { ministry } = await openHazards({ features });
    expect(ministry.neighbourRequestCount).toBe(0);
    await pressButton('Flood');
    expect(ministry.neighbourRequestCount).toBe(1);
  });

  it('shows the map in an expanded row', async () => {
    await openHazards({ features });
    await pressButton('Flood');
    expect(screen.getByRole('img', { name: 'Flood levels around the point, north up' })).toBeOnTheScreen();
  });

  it('states the worst level of the neighbouring tile in an expanded row', async () => {
    await openHazards({ features });
    await pressButton('Flood');
    expect(screen.getByText('Up to 3–5 m within 300 m')).toBeOnTheScreen();
  });

  it("explains the depth against the unit's floor", async () => {
    await openHazards({ features, property: { floor: 1 } });
    await pressButton('Flood');
    expect(
      screen.getByText('Water may reach 1F. Your unit is on 1F, so it could be flooded.'),
    ).toBeOnTheScreen();
  });

  it('warns in the collapsed row when a town point has a higher level nearby', async () => {
    await openHazards({ features, property: { locationPrecision: 'town' } });
    expect(readRow('Flood')).toEqual(['Flood', '0.5–3 m', 'Up to 3–5 m within 300 m', 'Level 2 of 4']);
  });

  it('does not report an absence of zones when a neighbouring tile failed', async () => {
    const { ministry } = await openHazards();
    ministry.failsNeighbourTiles = true;
    await pressButton('Flood');
    expect(screen.getByText(/could not be loaded and is shown as unknown/)).toBeOnTheScreen();
    expect(screen.queryByText(/None mapped within 300 m/)).toBeNull();
  });

  it('completes the map after Try again', async () => {
    const { ministry } = await openHazards();
    ministry.failsNeighbourTiles = true;
    await pressButton('Flood');
    ministry.failsNeighbourTiles = false;
    await pressButton('Try again');
    expect(screen.getByText('None mapped within 300 m')).toBeOnTheScreen();
  });

  it('opens the official map at the point', async () => {
    const { services } = await openHazards();
    await pressButton('Tsunami');
    await pressByRole('link', 'Official map');
    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://disaportal.gsi.go.jp/maps/index.html?ll=35.673000,139.806000&z=16',
    );
  });
});

describe('zoning', () => {
  it('names the district, its ratios and what may be built next door', async () => {
    const properties = { youto_id: 10, u_building_coverage_ratio_ja: '80%', u_floor_area_ratio_ja: '600.0%' };
    await openHazards({
      features: { zoning: [buildFeature(properties, buildPolygon(buildSquareRing({ origin: POINT })))] },
    });
    expect(screen.getByText('商業地域')).toBeOnTheScreen();
    expect(screen.getByText('600%')).toBeOnTheScreen();
    expect(screen.getByText(/^Towers and nightlife may be built next door/)).toBeOnTheScreen();
  });

  it('says so when no district contains the point', async () => {
    await openHazards();
    expect(screen.getByText('No zoning district found')).toBeOnTheScreen();
  });

  it('shows a failure, not an absence of zoning, when its request fails', async () => {
    await openHazards({ failingEndpoints: ['zoning'] });
    expect(screen.getByText('Couldn’t fetch this data')).toBeOnTheScreen();
    expect(screen.queryByText('No zoning district found')).toBeNull();
  });
});

describe('both sections', () => {
  it.each([
    ['listingPin', 'Checked at the listing’s map pin'],
    ['userCoordinates', 'Checked at the coordinates you entered'],
    ['town', 'Checked around 木場三丁目, usually within 400 m of the building'],
  ])('state the point used for precision %s', async (locationPrecision, text) => {
    await openHazards({ property: { locationPrecision } });
    expect(screen.getAllByText(text)).toHaveLength(2);
  });

  it('give the reason when only the municipality was recognised', async () => {
    await openHazards({
      property: { ...WITHOUT_POINT, locationPrecision: 'municipality', addressIssue: 'townNotFound' },
    });
    expect(screen.getAllByText(/^江東区 was recognised, but not the town/)).toHaveLength(2);
  });

  it('show no level while their requests are pending', async () => {
    const neverResolve = () => new Promise(() => {});
    const publicDataClient = {
      ...createFakePublicDataClient(),
      fetchHazard: neverResolve,
      fetchZoning: neverResolve,
    };
    await openHazards({ publicDataClient });
    expect(screen.getAllByRole('progressbar', { name: 'Fetching public data…' })).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Flood' })).toBeNull();
  });

  it('show no level while offline', async () => {
    await openHazards({ connectivity: createFakeConnectivity(false) });
    expect(screen.getAllByText('This will be fetched when you are back online.')).toHaveLength(3);
    expect(screen.queryByRole('button', { name: 'Flood' })).toBeNull();
  });
});
