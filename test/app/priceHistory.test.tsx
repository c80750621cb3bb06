import { screen } from '@testing-library/react-native';
import { createSampleListingClient, SAMPLE_LISTING_URLS } from '../../dev/standIns/listingClient';
import { FACT_FIELDS } from '../../src/types/property.types';
import { buildProperty } from '../factories';
import { pressButton, pressByRole, renderDetail } from '../support/renderApp';
import { loadProperties } from '../support/storedRecords';

const IMPORTED_PROPERTY = buildProperty({
  askingPriceYen: 74_800_000,
  address: '東京都江東区木場３',
  listingUrl: SAMPLE_LISTING_URLS[0],
  autoFields: [...FACT_FIELDS],
});

const REDUCED_PROPERTY = buildProperty({
  askingPriceYen: 49_800_000,
  priceHistory: [
    {
      id: '00000000-0000-4000-8000-0000000000a1',
      priceYen: 52_800_000,
      recordedAt: '2026-06-10T12:00:00.000Z',
    },
    {
      id: '00000000-0000-4000-8000-0000000000a2',
      priceYen: 49_800_000,
      recordedAt: '2026-08-01T12:00:00.000Z',
    },
  ],
});

async function checkListing(outcome, property = IMPORTED_PROPERTY) {
  const fetchListing = jest.fn(createSampleListingClient({ outcome }).fetchListing);
  const { services } = await renderDetail({ properties: [property], listingClient: { fetchListing } });
  await pressButton('Check listing again');
  return services;
}

async function loadProperty(services) {
  return (await loadProperties(services))[0];
}

describe('the price history', () => {
  it('shows the previous price, the difference and the date', async () => {
    await renderDetail({ properties: [REDUCED_PROPERTY] });

    expect(screen.getByLabelText('Was ¥52,800,000')).toBeOnTheScreen();
    expect(screen.getByText('−¥3M')).toBeOnTheScreen();
    expect(screen.getByText('Changed on 1 Aug 2026')).toBeOnTheScreen();
  });

  it('restores the previous price when the latest entry is removed', async () => {
    const { services } = await renderDetail({ properties: [REDUCED_PROPERTY] });
    await pressButton('See all 2');
    await pressButton('Remove ¥49,800,000 of 1 Aug 2026');
    await pressButton('Remove');

    expect(await loadProperty(services)).toMatchObject({
      askingPriceYen: 52_800_000,
      priceHistory: [{ priceYen: 52_800_000 }],
    });
  });

  it('offers no check for a property without a listing URL', async () => {
    await renderDetail({ properties: [REDUCED_PROPERTY] });

    expect(screen.queryByRole('button', { name: 'Check listing again' })).toBeNull();
  });
});

describe('a changed address of a property with entered coordinates', () => {
  const property = {
    ...IMPORTED_PROPERTY,
    address: '東京都江東区木場２',
    locationPrecision: 'userCoordinates',
  };

  it('keeps the coordinates when only the suggested changes are applied', async () => {
    const services = await checkListing('priceCut', property);
    await pressButton(/^Update \d/);

    expect(await loadProperty(services)).toMatchObject({
      askingPriceYen: 71_800_000,
      locationPrecision: 'userCoordinates',
    });
  });

  it('warns that approving the address discards the coordinates', async () => {
    await checkListing('priceCut', property);
    await pressByRole('checkbox', /^Address/);

    expect(screen.getByText(/discards the coordinates/)).toBeOnTheScreen();
  });
});

describe('"Check listing again"', () => {
  it('makes one request', async () => {
    const { listingClient } = await checkListing('priceCut');

    expect(listingClient.fetchListing.mock.calls).toEqual([[SAMPLE_LISTING_URLS[0]]]);
  });

  it('records an approved price cut in the history', async () => {
    const services = await checkListing('priceCut');
    await pressButton('Update 2 fields');

    expect(await loadProperty(services)).toMatchObject({
      repairFundYen: 16_500,
      priceHistory: [{ priceYen: 74_800_000 }, { priceYen: 71_800_000 }],
    });
  });

  it('keeps a field whose change is deselected', async () => {
    const services = await checkListing('priceCut');
    await pressByRole('checkbox', 'Repair reserve: from ¥14,000 to ¥16,500');
    await pressButton('Update 1 field');

    expect(await loadProperty(services)).toMatchObject({ askingPriceYen: 71_800_000, repairFundYen: 14_000 });
  });

  it('changes nothing when the changes are declined', async () => {
    const services = await checkListing('priceCut');
    await pressButton('Keep my record as it is');

    expect(await loadProperty(services)).toEqual(IMPORTED_PROPERTY);
  });

  it('does not preselect a value that the user typed', async () => {
    await checkListing('priceCut', { ...IMPORTED_PROPERTY, autoFields: [] });

    expect(screen.getByRole('checkbox', { name: /^Repair reserve/ })).not.toBeChecked();
  });

  it('blocks a selection that would make the record invalid', async () => {
    await checkListing('listing', {
      ...IMPORTED_PROPERTY,
      floor: 20,
      totalFloors: 30,
      autoFields: ['totalFloors'],
    });

    expect(screen.getByText('Floor must not exceed total floors')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Update 1 field' })).toBeDisabled();
  });

  it('reports no change when the listing only omits a saved value', async () => {
    await checkListing('listing', { ...IMPORTED_PROPERTY, groundRentYen: 5_000 });

    expect(screen.getByText('Checked: the listing shows no changes')).toBeOnTheScreen();
  });

  it('says that a listing seems to have ended', async () => {
    await checkListing('ended');

    expect(screen.getByText('This listing seems to have ended')).toBeOnTheScreen();
  });

  it('changes nothing when the listing has ended', async () => {
    const services = await checkListing('ended');
    expect(await loadProperty(services)).toEqual(IMPORTED_PROPERTY);
  });

  it('archives an ended listing on request', async () => {
    const services = await checkListing('ended');
    await pressButton('Archive this property');

    expect((await loadProperty(services)).status).toBe('archived');
  });

  it('reports an unreachable site as a failed check', async () => {
    await checkListing('unreachable');

    expect(screen.getByText('SUUMO could not be reached. Check your connection.')).toBeOnTheScreen();
  });
});
