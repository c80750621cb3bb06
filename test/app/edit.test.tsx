import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createPropertyStore } from '../../src/services/propertyStore.service';
import { FACT_FIELDS } from '../../src/types/property.types';
import { StorageError } from '../../src/utils/errors';
import { SAMPLE_LISTING_URLS } from '../../dev/standIns/listingClient';
import { buildProperty } from '../factories';
import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';
import { fillFields } from '../support/fillFields';
import {
  enterText,
  openDetail,
  pressButton,
  pressByRole,
  renderApp,
  renderDetail,
  settleApp,
} from '../support/renderApp';
import { loadProperties } from '../support/storedRecords';

const [LISTING_URL] = SAMPLE_LISTING_URLS;
const REQUIRED_VALUES = { 'Asking price': '4,980万円', 'Floor area': '70', 'Year built': '2005' };

async function openManualForm(options) {
  const { services } = await renderApp(options);
  await pressButton('Enter manually');
  return services;
}

async function openSavedForm(property = buildProperty()) {
  const { services } = await renderDetail({ properties: [property] });
  await pressButton('Edit');
  return services;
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
    await enterText('Asking price', '6290.6');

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

  async function saveOnFullDisk() {
    const storage = createFakeKeyValueStorage();
    const services = await openManualForm({ propertyStore: createPropertyStore(storage) });
    await fillFields(REQUIRED_VALUES);
    storage.beforeOperation = () => {
      throw new StorageError('diskFull', 'The disk is full.');
    };
    await pressButton('Save');
    return { storage, services };
  }

  it('gives the reason for a failed save', async () => {
    await saveOnFullDisk();
    expect(screen.getByText(/^Not saved: your phone is out of storage/)).toBeOnTheScreen();
  });

  it('saves the same input on the attempt after a failed save', async () => {
    const { storage, services } = await saveOnFullDisk();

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

describe('typing', () => {
  const LABELS = [
    'Name',
    'Asking price',
    'Floor area',
    'Year built',
    'Address',
    'Nearest station',
    'Ground rent',
  ];

  /** A field passes new handlers to its input on every render, so the same props mean no render. */
  async function listFieldsRenderedByTyping(typedLabel, text) {
    const propsBefore = LABELS.map((label) => screen.getByLabelText(label).props);
    await userEvent.type(screen.getByLabelText(typedLabel), text);
    await settleApp();
    return LABELS.filter((label, index) => screen.getByLabelText(label).props !== propsBefore[index]);
  }

  beforeEach(() => openSavedForm(buildProperty({ autoFields: [...FACT_FIELDS] })));

  it('an invalid area re-renders no other field', async () => {
    expect(await listFieldsRenderedByTyping('Floor area', '00')).toEqual(['Floor area']);
    expect(screen.getByText('Area must be 10–500 m²')).toBeOnTheScreen();
  });

  it('an address re-renders no unrelated field', async () => {
    expect(await listFieldsRenderedByTyping('Address', '1-2')).toEqual(['Address']);
  });
});
