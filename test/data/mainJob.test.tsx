import { screen } from '@testing-library/react-native';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { loadRealTownTable } from '../../scripts/geodata/realTownTable';
import { ENDPOINTS, NO_ROWS_MESSAGE } from '../../src/api/mlit/endpoints';
import { createPublicDataClient } from '../../src/api/mlit/publicDataClient';
import { createListingClient } from '../../src/api/suumo/listingClient';
import { createGeocoder } from '../../src/domain/address/geocoder';
import { createFakeClock } from '../fakes/services';
import { pressButton, renderApp, settleApp } from '../support/renderApp';
import { DATA_DIRECTORY } from './dataDirectory';

const TODAY = '2026-08-15T03:00:00.000Z';
/** Enough for the paced queue to send all nine requests. */
const FETCH_DURATION_MS = 10_000;

const EXPECTED_LISTINGS = JSON.parse(readFileSync(join(DATA_DIRECTORY, 'listings/expected.json'), 'utf8'));
const LISTING_FILE_NAMES = Object.keys(EXPECTED_LISTINGS).filter((fileName) => EXPECTED_LISTINGS[fileName]);

function readSalesBody(municipalityCode, year) {
  const path = join(DATA_DIRECTORY, `sales/${municipalityCode}-${year}.json.gz`);
  return existsSync(path) ? gunzipSync(readFileSync(path)).toString('utf8') : null;
}

/** The data set holds no complete tiles, so tile requests get an empty one. */
async function handleMinistryRequest({ url, params }) {
  if (!url.endsWith(ENDPOINTS.sales)) {
    return { status: 200, headers: {}, data: '{"type":"FeatureCollection","features":[]}' };
  }
  const body = readSalesBody(params.city, params.year);
  if (body === null) return { status: 404, headers: {}, data: JSON.stringify({ message: NO_ROWS_MESSAGE }) };
  return { status: 200, headers: {}, data: body };
}

/** The specification's rule, written from the raw rows and without any production code. */
function calculateExpectedMarket({ municipalityCode, builtYear, askingPriceYen, areaM2 }) {
  const rows = [2024, 2025, 2026].flatMap(
    (year) => JSON.parse(readSalesBody(municipalityCode, year) ?? '{"data":[]}').data,
  );
  const getQuarterNumber = ({ Period }) => Number(Period.slice(0, 4)) * 4 + Number(Period[6]);
  const latestQuarterNumber = Math.max(...rows.map(getQuarterNumber));
  const comparableRows = rows
    .filter((row) => getQuarterNumber(row) > latestQuarterNumber - 8)
    .filter((row) => row.Type === '中古マンション等' && row.Remarks === '' && ['', '住宅'].includes(row.Use))
    .filter((row) => Math.abs(parseInt(row.BuildingYear, 10) - builtYear) <= 10 && Number(row.Area) < 8888);
  const brokerRows = comparableRows.filter((row) => row.PriceCategory === '成約価格情報');
  const surveyRows = comparableRows.filter((row) => row.PriceCategory === '不動産取引価格情報');

  const unitPrices = (brokerRows.length >= 5 ? brokerRows : surveyRows)
    .map((row) => row.TradePrice / row.Area)
    .sort((a, b) => a - b);
  const count = unitPrices.length;
  const medianYen = (unitPrices[Math.floor((count - 1) / 2)] + unitPrices[Math.floor(count / 2)]) / 2;
  const deviation = (askingPriceYen / areaM2 - medianYen) / medianYen;
  return { count, medianYen, valueScore: Math.min(100, Math.max(0, Math.round(50 - deviation * 250))) };
}

function formatInteger(value) {
  return Math.round(value).toLocaleString('en-US');
}

let geocoder;

beforeAll(async () => {
  geocoder = createGeocoder(await loadRealTownTable(join(DATA_DIRECTORY, 'towns')));
});

it.each(LISTING_FILE_NAMES)('takes %s to the expected median, count and value score', async (fileName) => {
  const html = readFileSync(join(DATA_DIRECTORY, 'listings', fileName), 'utf8');
  const listingUrl = `https://suumo.jp/ms/chuko/tokyo/sc_koto/nc_${fileName.match(/\d+/)[0]}/`;
  await renderApp({
    clock: createFakeClock(TODAY),
    clipboard: { readText: async () => listingUrl },
    geocoder,
    listingClient: createListingClient({ adapter: async () => ({ status: 200, headers: {}, data: html }) }),
    publicDataClient: createPublicDataClient({ adapter: handleMinistryRequest }),
  });

  await pressButton(/Paste URL/);
  await pressButton('Fetch');
  await pressButton('Save');
  await settleApp(FETCH_DURATION_MS);

  const { count, medianYen, valueScore } = calculateExpectedMarket(EXPECTED_LISTINGS[fileName]);
  expect(
    screen.getByText(`the median of ¥${formatInteger(medianYen)}/m²`, { exact: false }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `See all ${formatInteger(count)} sales` })).toBeOnTheScreen();
  const caveat = EXPECTED_LISTINGS[fileName].landTenure === 'leasehold' ? ', Leasehold' : '';
  expect(screen.getByLabelText(`Value: ${valueScore}${caveat}`)).toBeOnTheScreen();
});
