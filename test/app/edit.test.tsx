import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createListingClient } from '../../src/api/suumo/listingClient';
import { createPropertyStore } from '../../src/services/propertyStore.service';
import { StorageError } from '../../src/utils/errors';
import { createSampleListingClient, SAMPLE_LISTING_URLS } from '../../dev/standIns/listingClient';
import { renderListingPage } from '../../dev/standIns/listingPage';
import { SAMPLE_LISTINGS } from '../../dev/standIns/listingSamples';
import { buildProperty } from '../factories';
import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';
import { openDetail, pressButton, pressByRole, renderApp, settleApp } from '../support/renderApp';

const [LISTING_URL] = SAMPLE_LISTING_URLS;
const FAILURE_MESSAGE = "Couldn't read this page — enter details manually";
const REQUIRED_VALUES = { 'Asking price': '4,980万円', 'Floor area': '70', 'Year built': '2005' };

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await userEvent.paste(screen.getByLabelText(label), text);
  }
  await settleApp();
}

async function openManualForm(options) {
  const { services } = await renderApp(options);
  await pressButton('Enter manually');
  return services;
}

async function openAddFromUrl({ clipboardText = LISTING_URL, ...options } = {}) {
  const { services } = await renderApp({ clipboard: { readText: async () => clipboardText }, ...options });
  if (options.properties) await pressButton('Add a property');
  await pressButton(/Paste URL/);
  return services;
}

async function importListing(options) {
  const services = await openAddFromUrl({ listingClient: createSampleListingClient(), ...options });
  await pressButton('Fetch');
  return services;
}

async function openSavedForm(property = buildProperty()) {
  const { services } = await renderApp({ properties: [property] });
  await openDetail();
  await pressButton('Edit');
  return services;
}

async function loadProperties(services) {
  return (await services.propertyStore.loadRecords()).records.properties;
}

function queryAutoMark(label) {
  let labelRow = screen.getByText(label).parent;
  while (labelRow.type !== 'View') labelRow = labelRow.parent;
  return within(labelRow).queryByText('auto');
}

describe('a fresh install', () => {
  it('acceptance check 1: shows the empty state with both ways to add, and no sign-in', async () => {
    await renderApp();

    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Paste URL' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter manually' })).toBeOnTheScreen();
    expect(screen.queryByText(/sign.?(in|up)|log.?in|password/i)).toBeNull();
  });
});

describe('manual entry', () => {
  it('acceptance check 2: 4,980万円 for 70 m² shows ¥49,800,000 and ¥711,429/m² on the card', async () => {
    await openManualForm();
    await fillFields(REQUIRED_VALUES);
    await pressButton('Save');
    await pressButton('Back');

    const card = within(screen.getByRole('button', { name: /70 m² · 2005/ }));
    expect(card.getByText('¥49,800,000')).toBeOnTheScreen();
    expect(card.getByText('¥711,429/m²')).toBeOnTheScreen();
  });

  it('acceptance check 3: an area of 5 m² blocks Save', async () => {
    const services = await openManualForm();
    await fillFields({ ...REQUIRED_VALUES, 'Floor area': '5' });
    await pressButton('Save');

    expect(screen.getByText('Area must be 10–500 m²')).toBeOnTheScreen();
    expect(await loadProperties(services)).toEqual([]);
  });

  it('saves every field', async () => {
    const services = await openManualForm();
    await fillFields({
      Name: '木場の角部屋',
      'Asking price': '1億2000万',
      'Floor area': '７０．５',
      Layout: '3LDK',
      'Year built': 'H17',
      Month: '3',
      Floor: 'B1',
      'Total floors': '14',
      Address: '江東区木場3-1',
      'Nearest station': '木場',
      Walk: '6',
      'Management fee': '15,000',
      'Repair reserve': '0',
      'Ground rent': '7600',
      'Listing URL': `${LISTING_URL}kankyo/`,
    });
    for (const choice of ['SRC', 'Leasehold', 'Viewed']) await pressByRole('radio', choice);
    await pressButton('Save');

    expect(await loadProperties(services)).toMatchObject([
      {
        name: '木場の角部屋',
        askingPriceYen: 120_000_000,
        areaM2: 70.5,
        layout: '3LDK',
        builtYear: 2005,
        builtMonth: 3,
        floor: -1,
        totalFloors: 14,
        structure: 'SRC',
        town: '木場三丁目',
        station: '木場',
        walkMinutes: 6,
        mgmtFeeYen: 15_000,
        repairFundYen: 0,
        groundRentYen: 7_600,
        landTenure: 'leasehold',
        listingUrl: LISTING_URL,
        status: 'viewed',
      },
    ]);
  });

  it('shows the yen amount while the price is typed', async () => {
    await openManualForm();
    fireEvent.changeText(screen.getByLabelText('Asking price'), '6290.6');
    await settleApp();

    expect(screen.getByText('= ¥62,906,000')).toBeOnTheScreen();
  });

  it("clears the floor's error when the total is corrected", async () => {
    await openManualForm();
    await fillFields({ Floor: '15', 'Total floors': '14' });
    expect(screen.getByText('Floor must not exceed total floors')).toBeOnTheScreen();

    await fillFields({ 'Total floors': '15' });
    expect(screen.queryByText('Floor must not exceed total floors')).toBeNull();
  });

  it('scrolls to the section of the first error on Save', async () => {
    await openManualForm();
    await fillFields({ ...REQUIRED_VALUES, 'Management fee': 'abc', 'Listing URL': 'abc' });
    fireEvent(screen.getByText('Monthly fees and land'), 'layout', { nativeEvent: { layout: { y: 1_200 } } });
    await pressButton('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1_200, animated: false });
  });

  it('creates one record when Save is tapped twice', async () => {
    const services = await openManualForm();
    await fillFields(REQUIRED_VALUES);
    const saveButton = screen.getByRole('button', { name: 'Save' });
    // One batch, so that the second tap arrives before the button is disabled.
    act(() => [1, 2].forEach(() => fireEvent.press(saveButton)));
    await settleApp();

    expect(await loadProperties(services)).toHaveLength(1);
  });

  it('keeps the input after a failed save, and saves it on the next attempt', async () => {
    const storage = createFakeKeyValueStorage();
    const services = await openManualForm({ propertyStore: createPropertyStore(storage) });
    await fillFields(REQUIRED_VALUES);
    storage.beforeOperation = () => {
      throw new StorageError('diskFull', 'The disk is full.');
    };
    await pressButton('Save');
    expect(screen.getByText(/^Not saved: your phone is out of storage/)).toBeOnTheScreen();

    storage.beforeOperation = () => {};
    await pressButton('Save');
    expect(await loadProperties(services)).toMatchObject([{ askingPriceYen: 49_800_000 }]);
  });
});

describe('leaving the form', () => {
  it('asks nothing when it is unchanged', async () => {
    await openManualForm();
    await pressButton('Back');

    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
  });

  it('keeps the input on "Keep editing"', async () => {
    await openManualForm();
    await fillFields({ Name: '木場の角部屋' });
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('木場の角部屋');
  });

  it('leaves on "Discard"', async () => {
    await openManualForm();
    await fillFields({ Name: '木場の角部屋' });
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
  });
});

describe('editing a saved property', () => {
  it('returns to Detail with the change', async () => {
    await openSavedForm();
    await fillFields({ Name: '木場の角部屋' });
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: '木場の角部屋' })).toBeOnTheScreen();
  });

  it('opens at the location when an address is missing', async () => {
    await renderApp({
      properties: [
        buildProperty({
          address: '',
          municipalityCode: null,
          town: null,
          lat: null,
          lon: null,
          locationPrecision: null,
        }),
      ],
    });
    await openDetail();
    await userEvent.press(screen.getAllByRole('button', { name: 'Add address' })[0]);
    fireEvent(screen.getByRole('heading', { name: 'Location' }), 'layout', {
      nativeEvent: { layout: { y: 800 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 800, animated: false });
  });

  it('clears the structure on a second tap', async () => {
    const services = await openSavedForm();
    await pressByRole('radio', 'RC');
    await pressButton('Save');

    expect(await loadProperties(services)).toMatchObject([{ structure: null }]);
  });
});

describe('import from a URL', () => {
  it('acceptance check 6: Fetch pre-fills price, area and year and marks them "auto"', async () => {
    await importListing();

    for (const [label, text] of [
      ['Asking price', '7,480'],
      ['Floor area', '70'],
      ['Year built', '2005'],
    ]) {
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
      expect(queryAutoMark(label)).toBeOnTheScreen();
    }
  });

  it('acceptance check 7: an unreachable site shows the error and opens the form with the URL kept', async () => {
    await importListing({ listingClient: createSampleListingClient({ outcome: 'unreachable' }) });

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Listing URL')).toHaveDisplayValue(LISTING_URL);
  });

  it('fills the form when a failed import is tried again', async () => {
    const { listingClient } = await importListing({
      listingClient: createSampleListingClient({ outcome: 'unreachable' }),
    });
    listingClient.fetchListing = createSampleListingClient().fetchListing;
    await pressButton('Try again');

    expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('7,480');
  });

  it("saves the listing's map pin", async () => {
    const services = await importListing();
    await pressButton('Save');

    expect(await loadProperties(services)).toMatchObject([
      { lat: 35.673, lon: 139.806, locationPrecision: 'listingPin' },
    ]);
  });

  it('removes "auto" only from an edited field', async () => {
    await importListing();
    await fillFields({ 'Floor area': '71' });

    expect(queryAutoMark('Floor area')).toBeNull();
    expect(queryAutoMark('Asking price')).toBeOnTheScreen();
  });

  it('keeps an invalid imported value in its field, with the error', async () => {
    const data = renderListingPage({ ...SAMPLE_LISTINGS[0], cells: { '完成時期(築年月)': '1927年4月' } });
    await importListing({
      listingClient: createListingClient({ adapter: async () => ({ status: 200, data }) }),
    });

    expect(screen.getByLabelText('Year built')).toHaveDisplayValue('1927');
    expect(screen.getByRole('alert')).toHaveTextContent('Year must be 1950–2026');
  });

  it('re-renders no other field while the user types in one', async () => {
    await importListing();
    // A field passes new handlers to its input on every render, so the same props mean no render.
    const labels = ['Name', 'Asking price', 'Year built', 'Address', 'Ground rent'];
    const propsBefore = labels.map((label) => screen.getByLabelText(label).props);
    await userEvent.type(screen.getByLabelText('Floor area'), '00');
    await settleApp();

    expect(screen.getByText('Area must be 10–500 m²')).toBeOnTheScreen();
    expect(
      labels.filter((label, index) => screen.getByLabelText(label).props !== propsBefore[index]),
    ).toEqual([]);
  });

  it("pre-fills the URL from the SUUMO app's share text", async () => {
    await openAddFromUrl({ clipboardText: `パークサイド木場\n${LISTING_URL}\nby SUUMO` });

    expect(screen.getByLabelText('Listing URL')).toHaveDisplayValue(LISTING_URL);
  });

  it('does not show other clipboard content', async () => {
    await openAddFromUrl({ clipboardText: 'a private message' });

    expect(screen.getByLabelText('Listing URL')).toHaveDisplayValue('');
  });

  it.each([
    ['an unsupported host', 'https://other.example/mansion/1/', /^Only suumo.jp listings can be imported/],
    ['a SUUMO rental', 'https://suumo.jp/chintai/jnc_000012345678/', FAILURE_MESSAGE],
  ])('refuses %s in place, with no request', async (_description, url, message) => {
    const services = await openAddFromUrl({ clipboardText: '' });
    await fillFields({ 'Listing URL': url });
    await pressButton('Fetch');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(services.listingClient.fetchListing).not.toHaveBeenCalled();
  });

  it('shows Fetch as busy, then the failure after 10 s', async () => {
    await importListing({ listingClient: createSampleListingClient({ outcome: 'stalled' }) });
    expect(screen.getByRole('button', { name: 'Fetch' })).toBeBusy();

    await settleApp(10_000);
    expect(screen.getByText('SUUMO took too long to answer.')).toBeOnTheScreen();
  });

  it('opens no form when the user left during the request', async () => {
    await importListing({ listingClient: createSampleListingClient({ outcome: 'stalled' }) });
    await pressButton('Back');
    await settleApp(10_000);

    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
  });
});

describe('duplicates', () => {
  const sameListing = buildProperty({ name: '保存済みの部屋', listingUrl: LISTING_URL });
  const sameUnit = buildProperty({ name: '保存済みの部屋' });

  it('says before the request that a listing is already saved', async () => {
    await openAddFromUrl({ properties: [sameListing] });

    expect(screen.getByText('You already saved this listing as “保存済みの部屋”.')).toBeOnTheScreen();
  });

  it('opens the existing record of the same listing without saving', async () => {
    const services = await importListing({ properties: [sameListing] });
    await pressButton('Save');
    await pressButton('Open existing');

    expect(screen.getByRole('heading', { name: '保存済みの部屋' })).toBeOnTheScreen();
    expect(await loadProperties(services)).toEqual([sameListing]);
  });

  it("saves the same unit from another agent's listing on request", async () => {
    const services = await importListing({ properties: [sameUnit] });
    await pressButton('Save');
    expect(screen.getByText('This may be a unit you already saved')).toBeOnTheScreen();

    await pressButton('Save anyway');
    expect(await loadProperties(services)).toHaveLength(2);
  });
});
