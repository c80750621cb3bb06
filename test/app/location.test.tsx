import { screen } from '@testing-library/react-native';
import { buildPropertyDetails } from '../factories';
import { enterText, pressButton, pressByRole, renderApp } from '../support/renderApp';
import { loadProperties } from '../support/storedRecords';

const COORDINATES = 'Coordinates (optional)';
const LISTING_URL = 'https://suumo.jp/ms/chuko/tokyo/sc_koto/nc_12345678/';

async function openForm(address, overrides) {
  const { services } = await renderApp(overrides);
  await pressButton('Enter manually');
  await enterText('Asking price', '4980');
  await enterText('Floor area', '70');
  await enterText('Year built', '2005');
  await enterText('Address', address);
  return services;
}

async function importListing(pin) {
  const listing = { ...buildPropertyDetails(), pin };
  const { services } = await renderApp({
    clipboard: { readText: async () => LISTING_URL },
    listingClient: { fetchListing: async () => ({ kind: 'listing', listing }) },
  });
  await pressButton('Paste URL');
  await pressButton('Fetch');
  return services;
}

async function saveAndLoadProperties(services) {
  await pressButton('Save');
  return loadProperties(services);
}

describe('address', () => {
  it('shows the resolved town while typing', async () => {
    await openForm('江東区豊洲２ー１');
    expect(screen.getByText('東京都江東区 豊洲二丁目')).toBeOnTheScreen();
    expect(screen.getByText(/usually within 400 m of the building/)).toBeOnTheScreen();
  });

  it('asks for the chome when only the town is given', async () => {
    await openForm('江東区豊洲');
    expect(screen.getByText(/Add the block number/)).toBeOnTheScreen();
  });

  it('saves an ambiguous address without a point', async () => {
    const services = await openForm('京都市下京区材木町');
    expect(await saveAndLoadProperties(services)).toMatchObject([{ lat: null, addressIssue: 'ambiguous' }]);
  });

  it('saves the town chosen in the sheet', async () => {
    const services = await openForm('京都市下京区材木町');
    await pressButton('Choose the town');
    await pressByRole('radio', /near 稲荷町/);
    expect(await saveAndLoadProperties(services)).toMatchObject([
      { town: '材木町', lat: 34.989, addressIssue: null },
    ]);
  });

  it('offers the municipality of a town typed alone', async () => {
    await openForm('豊洲2-1');
    await pressButton('Choose the town');
    await pressByRole('radio', /豊洲二丁目/);
    expect(screen.getByText('東京都江東区 豊洲二丁目')).toBeOnTheScreen();
  });

  it('discards the chosen town when the address changes', async () => {
    const services = await openForm('京都市下京区材木町');
    await pressButton('Choose the town');
    await pressByRole('radio', /near 稲荷町/);
    await enterText('Address', '江東区木場3');
    expect(await saveAndLoadProperties(services)).toMatchObject([{ town: '木場三丁目' }]);
  });
});

describe('listing pin', () => {
  it('saves the pin of an unchanged address', async () => {
    const services = await importListing({ lat: 35.674, lon: 139.807 });
    expect(await saveAndLoadProperties(services)).toMatchObject([
      { lat: 35.674, locationPrecision: 'listingPin' },
    ]);
  });

  it('discards the pin when the address changes', async () => {
    const services = await importListing({ lat: 35.674, lon: 139.807 });
    await enterText('Address', '江東区木場2');
    const [property] = await saveAndLoadProperties(services);
    expect(property).toMatchObject({ lat: 35.671, locationPrecision: 'town' });
  });

  it('removes the "auto" mark of an edited address', async () => {
    const services = await importListing({ lat: 35.674, lon: 139.807 });
    await enterText('Address', '江東区木場2');
    const [property] = await saveAndLoadProperties(services);
    expect(property.autoFields).not.toContain('address');
  });

  it('says that a distant pin is not used', async () => {
    await importListing({ lat: 35.69, lon: 139.7 });
    expect(screen.getByText(/map pin is far from this address/)).toBeOnTheScreen();
  });
});

describe('coordinate input', () => {
  it('saves a map URL pasted from the clipboard', async () => {
    const clipboard = { readText: async () => 'https://maps.apple.com/?ll=35.6741,139.8072' };
    const services = await openForm('江東区木場3', { clipboard });
    await pressButton('Paste coordinates');
    expect(await saveAndLoadProperties(services)).toMatchObject([
      { lat: 35.6741, lon: 139.8072, locationPrecision: 'userCoordinates' },
    ]);
  });

  it('blocks Save and gives the distance for a point far from the town', async () => {
    const services = await openForm('江東区木場3');
    await enterText(COORDINATES, '35.763, 139.806');
    expect(await saveAndLoadProperties(services)).toEqual([]);
    expect(screen.getByText(/This point is 10 km from 木場三丁目/)).toBeOnTheScreen();
  });

  it('reports half-typed coordinates only on Save', async () => {
    await openForm('江東区木場3');
    await enterText(COORDINATES, '35.6');
    expect(screen.queryByText(/Enter the latitude and longitude/)).toBeNull();
    await pressButton('Save');
    expect(screen.getByText(/Enter the latitude and longitude/)).toBeOnTheScreen();
  });

  it('explains a short link at once', async () => {
    await openForm('江東区木場3');
    await enterText(COORDINATES, 'https://maps.app.goo.gl/AbCdEf');
    expect(screen.getByText(/A short link has no coordinates/)).toBeOnTheScreen();
  });

  it('clears the coordinates when the address changes', async () => {
    await openForm('江東区木場3');
    await enterText(COORDINATES, '35.674, 139.807');
    await enterText('Address', '江東区木場2');
    expect(screen.getByLabelText(COORDINATES)).toHaveDisplayValue('');
  });
});
