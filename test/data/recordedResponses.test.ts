import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { mean, range } from 'es-toolkit';
import { ENDPOINTS } from '../../src/api/mlit/endpoints';
import { createPublicDataClient } from '../../src/api/mlit/publicDataClient';
import { HAZARD_KINDS } from '../../src/types/hazard.types';
import { DATA_DIRECTORY } from './dataDirectory';

const RESPONSES_DIRECTORY = join(DATA_DIRECTORY, 'mlit-responses');
const FILE_NAMES = readdirSync(RESPONSES_DIRECTORY);

function listFiles(endpoint) {
  return FILE_NAMES.filter((fileName) => fileName.startsWith(ENDPOINTS[endpoint]));
}

function openRecording(fileName) {
  const data = readFileSync(join(RESPONSES_DIRECTORY, fileName), 'utf8');
  const adapter = async () => ({ status: 200, data, headers: {} });
  return { json: JSON.parse(data), client: createPublicDataClient({ adapter, requestIntervalMs: 0 }) };
}

/** The first centroid of three consecutive vertices that lies strictly inside the feature. */
function findInteriorPoint({ geometry }) {
  const positions = geometry.coordinates.flat(geometry.type === 'MultiPolygon' ? 2 : 1);
  const [lon, lat] = range(positions.length - 2)
    .map((index) =>
      [0, 1].map((axis) => mean(positions.slice(index, index + 3).map((position) => position[axis]))),
    )
    .find((position) => booleanPointInPolygon(position, geometry, { ignoreBoundary: true }));
  return { lat, lon };
}

it('has a test below for every recorded body', () => {
  expect(['sales', 'zoning', ...HAZARD_KINDS].flatMap(listFiles).sort()).toEqual([...FILE_NAMES].sort());
});

it.each(listFiles('sales'))('reads usable sales of the recorded quarter from %s', async (fileName) => {
  const { latestQuarter, sales } = await openRecording(fileName).client.fetchSales('key', '13102', 2025);
  expect(latestQuarter).toBe(fileName.match(/\d{4}Q\d/)[0]);
  expect(sales.length).toBeGreaterThan(0);
});

it.each(listFiles('zoning'))('reads the district inside every feature of %s', async (fileName) => {
  expect.hasAssertions();
  const { json, client } = openRecording(fileName);
  for (const feature of json.features) {
    expect(await client.fetchZoning('key', findInteriorPoint(feature))).toMatchObject({
      useDistrictId: feature.properties.youto_id,
      useDistrict: feature.properties.use_area_ja,
    });
  }
});

describe.each(HAZARD_KINDS)('%s', (hazard) => {
  it.each(listFiles(hazard))('parses %s', async (fileName) => {
    const query = { hazard, point: { lat: 35.681, lon: 139.767 }, municipalityCode: '13101' };
    const { grid } = await openRecording(fileName).client.fetchHazard('key', query);
    expect(grid.cells).toMatch(/^[?n0-4]{3025}$/);
  });

  it('classifies a point inside every recorded feature', async () => {
    expect.hasAssertions();
    const zoneKind = ['landslide', 'liquefaction'].includes(hazard) ? hazard : 'depth';
    for (const { json, client } of listFiles(hazard).map(openRecording)) {
      for (const feature of json.features) {
        const query = { hazard, point: findInteriorPoint(feature), municipalityCode: null };
        const { reading, grid } = await client.fetchHazard('key', query);
        expect(reading.zone.kind).toBe(zoneKind);
        expect(grid.cells).not.toContain('u');
      }
    }
  });
});
