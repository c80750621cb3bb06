import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { StorageError } from '../../src/utils/errors';
import { buildNote, buildProperty, PROPERTY_IDS } from '../factories';
import { createFakeConnectivity } from '../fakes/services';
import { openTab, pressButton, pressByRole, renderApp, renderDetail } from '../support/renderApp';

const DISCLAIMER =
  'Scores and fetched data are for reference only and are not advice on property transactions.';
const EMPTY_TITLE = 'Add at least two properties to compare';

const PROPERTIES = [
  { name: 'Kiba', askingPriceYen: 56_000_000 },
  { name: 'Toyosu', askingPriceYen: 49_800_000 },
  { name: 'Kasai', askingPriceYen: 45_000_000, areaM2: 60 },
  { name: 'Toyo' },
  { name: 'Monnaka' },
].map((overrides, index) => buildProperty({ id: PROPERTY_IDS[index], ...overrides }));

async function openComparison({ selectedCount = 2, settings = {}, ...options } = {}) {
  const compareIds = PROPERTY_IDS.slice(0, selectedCount);
  const app = await renderApp({ properties: PROPERTIES, settings: { compareIds, ...settings }, ...options });
  await openTab('Compare');
  return app;
}

function listColumnNames() {
  return screen
    .queryAllByRole('button', { name: /^Open / })
    .map(({ props }) => props.accessibilityLabel.replace('Open ', ''));
}

function readCells(rowLabel) {
  return screen.queryAllByLabelText(new RegExp(`^${rowLabel}, `)).map(({ props }) => props['aria-label']);
}

it('acceptance check 10: three selected properties give three columns, with the lowest unit price highlighted', async () => {
  await renderApp({ properties: PROPERTIES.slice(0, 3) });
  await openTab('Compare');

  await pressButton('Choose properties');
  for (const name of [/Kiba/, /Toyosu/, /Kasai/]) await pressByRole('checkbox', name);
  await pressButton('Done');

  expect(listColumnNames()).toEqual(['Kiba', 'Toyosu', 'Kasai']);
  expect(readCells('Price per m²')).toEqual([
    'Price per m², Kiba: ¥800,000',
    'Price per m², Toyosu: ¥711,429, best in row',
    'Price per m², Kasai: ¥750,000',
  ]);
});

describe('the Compare table', () => {
  it('asks for a second property while one is selected', async () => {
    await openComparison({ selectedCount: 1 });
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it('offers to add a property to an empty notebook', async () => {
    await renderApp();
    await openTab('Compare');
    await pressButton('Add a property');
    expect(screen.getByRole('button', { name: 'Fetch' })).toBeOnTheScreen();
  });

  it('opens Detail from a column', async () => {
    await openComparison();
    await pressButton('Open Toyosu');
    expect(screen.getByText('¥49,800,000')).toBeOnTheScreen();
  });

  it("calculates the monthly total with the user's loan", async () => {
    await openComparison({
      settings: { loan: { annualRatePercent: 1, termYears: 35, downPaymentPercent: 10 } },
    });
    expect(readCells('Monthly total')).toContain('Monthly total, Toyosu: ¥155,520, best in row');
  });

  it('hides the equal rows under "Differences only"', async () => {
    await openComparison();
    expect(readCells('Layout')).toHaveLength(2);

    await pressByRole('switch', 'Differences only');

    expect(readCells('Layout')).toEqual([]);
    expect(readCells('Asking price')).toHaveLength(2);
  });

  it('shows the disclaimer and the credit', async () => {
    await openComparison();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
    expect(screen.getByText(/^Source: Real Estate Information Library/)).toBeOnTheScreen();
  });
});

describe('the selection', () => {
  it('refuses a fifth property with a message', async () => {
    await openComparison({ selectedCount: 4 });
    await pressButton('Choose properties');

    await pressByRole('checkbox', /Monnaka/);

    expect(screen.getByText('You can compare up to 4 properties. Remove one first.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Monnaka/ })).not.toBeChecked();
  });

  it('survives a restart', async () => {
    const { services } = await openComparison();
    await pressButton('Choose properties');
    await pressByRole('checkbox', /Kasai/);
    screen.unmount();

    await renderApp({ propertyStore: services.propertyStore });
    await openTab('Compare');

    expect(listColumnNames()).toEqual(['Kiba', 'Toyosu', 'Kasai']);
  });

  it('does not offer an archived property', async () => {
    await openComparison({
      properties: [...PROPERTIES.slice(0, 2), { ...PROPERTIES[2], status: 'archived' }],
    });
    await pressButton('Choose properties');
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  it('finds one of 1,000 properties by search', async () => {
    const properties = range(1_000, 2_000).map((unitNumber) =>
      buildProperty({ id: `00000000-0000-4000-8000-00000000${unitNumber}`, name: `Unit ${unitNumber}` }),
    );
    const connectivity = createFakeConnectivity(false);
    const { user } = await openComparison({ properties, connectivity, selectedCount: 0 });
    await pressButton('Choose properties');

    await user.paste(screen.getByPlaceholderText('Name, address or station'), 'unit 1999');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Unit 1999/);
  });
});

describe('sharing', () => {
  it('shares the comparison as text', async () => {
    const { services } = await openComparison();
    await pressButton('Share comparison');
    await pressButton('Share as text');
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('[A] ¥56M  [B] ¥49.8M ✓'),
    );
  });

  it('exports the comparison as a CSV file', async () => {
    const { services } = await openComparison();
    await pressButton('Share comparison');
    await pressButton('Export CSV');
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'sumikurabe-comparison-2026-08-15.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('\r\nAsking price,yen,56000000,49800000\r\n'),
    });
  });

  it('says when the CSV file cannot be written', async () => {
    const { services } = await openComparison();
    services.sharing.shareFile.mockRejectedValue(new StorageError('diskFull', 'ENOSPC'));
    await pressButton('Share comparison');
    await pressButton('Export CSV');
    expect(screen.getByText(/your phone is out of storage/)).toBeOnTheScreen();
  });

  async function openPropertyShareSheet() {
    const { services } = await renderDetail({ notes: [buildNote()] });
    await pressButton('Share summary');
    return services.sharing.shareText;
  }

  it('shares one property with the disclaimer', async () => {
    const shareText = await openPropertyShareSheet();
    await pressButton('Share as text');
    expect(shareText).toHaveBeenCalledWith(expect.stringContaining(DISCLAIMER));
  });

  it('omits the notes by default', async () => {
    const shareText = await openPropertyShareSheet();
    await pressButton('Share as text');
    expect(shareText.mock.calls).toEqual([[expect.not.stringContaining('Bright living room')]]);
  });

  it('includes the notes when the user asks', async () => {
    const shareText = await openPropertyShareSheet();
    await pressByRole('switch', 'Include my notes');
    await pressButton('Share as text');
    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('Bright living room'));
  });
});
