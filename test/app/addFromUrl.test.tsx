import { screen, within } from '@testing-library/react-native';
import { createListingClient } from '../../src/api/suumo/listingClient';
import { createSampleListingClient, SAMPLE_LISTING_URLS } from '../../dev/standIns/listingClient';
import { renderListingPage } from '../../dev/standIns/listingPage';
import { SAMPLE_LISTINGS } from '../../dev/standIns/listingSamples';
import { buildProperty } from '../factories';
import { fillFields } from '../support/fillFields';
import { pressButton, renderApp, settleApp } from '../support/renderApp';
import { loadProperties } from '../support/storedRecords';

const [LISTING_URL] = SAMPLE_LISTING_URLS;
const FAILURE_MESSAGE = "Couldn't read this page — enter details manually";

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

function queryAutoMark(label) {
  let labelRow = screen.getByText(label).parent;
  while (labelRow.type !== 'View') labelRow = labelRow.parent;
  return within(labelRow).queryByText('auto');
}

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
