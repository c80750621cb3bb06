import { act, screen } from '@testing-library/react-native';
import { PublicDataError } from '../../src/utils/errors';
import { buildNote, buildPhoto, buildProperty, PROPERTY_IDS } from '../factories';
import {
  createFakeApiKeyStorage,
  createFakeConnectivity,
  createFakePublicDataClient,
} from '../fakes/services';
import {
  chooseMenuAction,
  openDetail,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  renderDetail,
  settleApp,
} from '../support/renderApp';
import { loadRecords } from '../support/storedRecords';

const OFFLINE_BANNER = 'Offline — data will update when connected';
const PROPERTIES = PROPERTY_IDS.map((id, index) => buildProperty({ id, name: `Unit ${index + 1}` }));

it('acceptance check 8: a property saved offline is fetched after reconnecting', async () => {
  const { services, user } = await renderApp({ connectivity: createFakeConnectivity(false) });
  await pressButton('Enter manually');
  await user.paste(screen.getByLabelText('Asking price'), '5040');
  await user.paste(screen.getByLabelText('Floor area'), '70');
  await user.paste(screen.getByLabelText('Year built'), '2005');
  await user.paste(screen.getByLabelText('Address'), '東京都江東区木場3丁目');
  await pressButton('Save');

  expect((await loadRecords(services)).properties).toHaveLength(1);
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(services.publicDataClient.fetchSales).not.toHaveBeenCalled();

  act(() => services.connectivity.setOnline(true));
  await settleApp();

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  expect(screen.getByLabelText('Value: 75')).toBeOnTheScreen();
});

it('acceptance check 11: deleting a property removes it from the list and Compare, with its photo files', async () => {
  const { services } = await renderApp({
    properties: PROPERTIES.slice(0, 3),
    notes: [buildNote()],
    photos: [buildPhoto(), buildPhoto({ id: '00000000-0000-4000-8000-0000000000c2' })],
    settings: { compareIds: PROPERTY_IDS.slice(0, 3) },
  });
  expect(services.photoFiles.files.size).toBe(2);

  await openDetail('Unit 1');
  await chooseMenuAction('Delete');
  await pressButton('Delete property');

  expect(screen.getByText('Unit 2')).toBeOnTheScreen();
  expect(screen.queryByText('Unit 1')).toBeNull();
  await openTab('Compare');
  expect(screen.getByText('Unit 2')).toBeOnTheScreen();
  expect(screen.queryByText('Unit 1')).toBeNull();
  expect(services.photoFiles.files.size).toBe(0);
});

describe('actions', () => {
  it('keeps the property when deletion is cancelled', async () => {
    const { services } = await renderDetail();
    await chooseMenuAction('Delete');
    await pressButton('Cancel');
    expect((await loadRecords(services)).properties).toHaveLength(1);
  });

  it('archives the property', async () => {
    const { services } = await renderDetail();
    await chooseMenuAction(/^Archive/);
    expect((await loadRecords(services)).properties[0].status).toBe('archived');
  });

  it('restores an archived property', async () => {
    const { services } = await renderDetail();
    await chooseMenuAction(/^Archive/);
    await pressButton('Restore');
    expect((await loadRecords(services)).properties[0].status).toBe('considering');
  });

  it('adds the property to Compare', async () => {
    const { services } = await renderDetail();
    await pressButton('Add to compare');
    expect((await loadRecords(services)).settings.compareIds).toEqual([PROPERTY_IDS[0]]);
  });

  it('removes the property from Compare', async () => {
    const { services } = await renderDetail({ settings: { compareIds: [PROPERTY_IDS[0]] } });
    await chooseMenuAction('Remove from Compare');
    expect((await loadRecords(services)).settings.compareIds).toEqual([]);
  });

  it('refuses a fifth property in Compare', async () => {
    await renderApp({ properties: PROPERTIES, settings: { compareIds: PROPERTY_IDS.slice(0, 4) } });
    await openDetail('Unit 5');
    await pressButton('Add to compare');
    expect(screen.getByText('You can compare up to 4 properties. Remove one first.')).toBeOnTheScreen();
  });

  it('fetches again on Refresh although the cache is fresh', async () => {
    const { services } = await renderDetail();
    await chooseMenuAction('Refresh data');
    expect(services.publicDataClient.fetchZoning).toHaveBeenCalledTimes(2);
  });
});

describe('states', () => {
  it('asks for an address in Market, Zoning and Hazards', async () => {
    const location = { prefectureCode: null, municipalityCode: null, municipalityName: null, town: null };
    const point = { lat: null, lon: null, locationPrecision: null };
    await renderDetail({ properties: [buildProperty({ address: '', ...location, ...point })] });
    expect(screen.getAllByText('Add an address to fetch data')).toHaveLength(3);
  });

  it('explains a missing key in one card', async () => {
    await renderDetail({ apiKeyStorage: createFakeApiKeyStorage(null) });
    expect(screen.getAllByRole('button', { name: 'Set up the key' })).toHaveLength(1);
  });

  it('says that the key was rejected', async () => {
    const publicDataClient = createFakePublicDataClient();
    publicDataClient.fetchZoning.mockRejectedValue(new PublicDataError('keyRejected', 'Status 401.'));
    await renderDetail({ publicDataClient });
    expect(screen.getByText('The ministry rejected your API key')).toBeOnTheScreen();
  });

  it('shows the disclaimer', async () => {
    await renderDetail();
    expect(screen.getByText(/for reference only and are not advice/)).toBeOnTheScreen();
  });
});

describe('scores', () => {
  it('shows an axis without data as unknown', async () => {
    await renderDetail({ apiKeyStorage: createFakeApiKeyStorage(null) });
    expect(screen.getByLabelText('Disaster: Unknown')).toBeOnTheScreen();
  });

  it('marks a location score without the walk time as partial', async () => {
    await renderDetail({ properties: [buildProperty({ walkMinutes: null })] });
    expect(screen.getByLabelText('Location: 80, partial')).toHaveTextContent(/partial/);
  });

  it('says why there is no overall score when every weight is 0', async () => {
    await renderDetail({ settings: { weights: { value: 0, building: 0, location: 0, disaster: 0 } } });
    expect(screen.getByText(/^No overall score/)).toBeOnTheScreen();
  });

  it('warns that leasehold inflates the value score', async () => {
    await renderDetail({ properties: [buildProperty({ landTenure: 'leasehold' })] });
    expect(screen.getByText(/which inflates the value score/)).toBeOnTheScreen();
  });

  it('shows the sub-scores of this property under "How they work"', async () => {
    await renderDetail();
    await pressButton('How they work');
    expect(screen.getByText('Age · 21 yrs')).toBeOnTheScreen();
    expect(screen.getByText('47.5')).toBeOnTheScreen();
  });
});

describe('viewing checklist', () => {
  async function renderChecklist(overrides) {
    const result = await renderDetail({ properties: [buildProperty(overrides)] });
    await pressButton(/Viewing checklist/);
    return result;
  }

  it('shows a marked concern on Detail', async () => {
    await renderChecklist();
    await pressByRole('checkbox', 'Noise: concern');
    await pressButton('Done');
    expect(screen.getByText('1 concern')).toBeOnTheScreen();
  });

  it('clears a mark that is pressed again', async () => {
    const { services } = await renderChecklist({ checklist: { noise: 'good' } });
    await pressByRole('checkbox', 'Noise: good');
    expect((await loadRecords(services)).properties[0].checklist).toEqual({});
  });

  it('stores the rating', async () => {
    const { services } = await renderChecklist();
    await pressByRole('radio', '4 of 5');
    expect((await loadRecords(services)).properties[0].rating).toBe(4);
  });
});
