import { act, screen } from '@testing-library/react-native';
import { buildProperty, PROPERTY_IDS } from '../factories';
import { createFakeApiKeyStorage, createFakePublicDataClient } from '../fakes/services';
import { pressButton, pressByRole, renderApp, settleApp } from '../support/renderApp';

const KIBA = buildProperty({ name: 'Unit Kiba', createdAt: '2026-08-01T00:00:00.000Z' });
const TOYOSU = buildProperty({
  id: PROPERTY_IDS[1],
  name: 'Unit Toyosu',
  askingPriceYen: 70_000_000,
  station: '豊洲',
  status: 'viewed',
});
const ARCHIVED = buildProperty({ id: PROPERTY_IDS[2], name: 'Unit Archived', status: 'archived' });

function getListedNames() {
  return screen.queryAllByText(/^Unit [A-Z]/).map((element) => element.props.children);
}

describe('the list', () => {
  it('hides archived properties', async () => {
    await renderApp({ properties: [KIBA, ARCHIVED] });
    expect(getListedNames()).toEqual(['Unit Kiba']);
  });

  it('shows the newest first', async () => {
    await renderApp({ properties: [KIBA, TOYOSU] });
    expect(getListedNames()).toEqual(['Unit Toyosu', 'Unit Kiba']);
  });

  it('shows archived properties under their filter', async () => {
    await renderApp({ properties: [KIBA, TOYOSU, ARCHIVED] });
    await pressByRole('radio', 'Archived 1');
    expect(getListedNames()).toEqual(['Unit Archived']);
  });

  it('orders the cards by the sort chosen in the sheet', async () => {
    await renderApp({ properties: [KIBA, TOYOSU] });
    await pressButton('Sort');
    await pressByRole('radio', /Overall score/);
    expect(getListedNames()).toEqual(['Unit Kiba', 'Unit Toyosu']);
  });

  it('finds a property by its station', async () => {
    const { user } = await renderApp({ properties: [KIBA, TOYOSU] });
    await pressButton('Search');
    await user.type(screen.getByLabelText('Name, address or station'), '豊洲駅');
    expect(getListedNames()).toEqual(['Unit Toyosu']);
  });

  it('offers to show all properties when none matches', async () => {
    await renderApp({ properties: [KIBA] });
    await pressByRole('radio', 'Rejected');
    await pressButton('Show all properties');
    expect(getListedNames()).toEqual(['Unit Kiba']);
  });

  it('opens the manual form from the + button', async () => {
    await renderApp({ properties: [KIBA] });
    await pressButton('Add a property');
    await pressButton(/Enter manually/);
    expect(screen.getByRole('heading', { name: 'New property' })).toBeOnTheScreen();
  });

  it('formats prices in Japanese on a Japanese phone', async () => {
    await renderApp({ properties: [KIBA], locale: { getLanguage: () => 'ja' } });
    expect(screen.getByText('5,040万円')).toBeOnTheScreen();
  });
});

describe('a card', () => {
  it('shows the deviation from the median', async () => {
    await renderApp({ properties: [KIBA] });
    expect(screen.getByText('−10% vs median')).toBeOnTheScreen();
  });

  it('shows the worst hazard', async () => {
    const publicDataClient = createFakePublicDataClient({ hazardLevels: { flood: 3, liquefaction: 2 } });
    await renderApp({ properties: [KIBA], publicDataClient });
    expect(screen.getByText('Flood 3–5 m')).toBeOnTheScreen();
  });

  it('says that hazards were not checked without a key', async () => {
    await renderApp({ properties: [KIBA], apiKeyStorage: createFakeApiKeyStorage(null) });
    expect(screen.getByText('Hazards not checked')).toBeOnTheScreen();
  });

  it('shows how many axes its score has', async () => {
    await renderApp({ properties: [KIBA], apiKeyStorage: createFakeApiKeyStorage(null) });
    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  });

  it('shows a price cut', async () => {
    const earlierEntry = {
      id: PROPERTY_IDS[4],
      priceYen: 52_400_000,
      recordedAt: '2026-07-01T00:00:00.000Z',
    };
    await renderApp({ properties: [{ ...KIBA, priceHistory: [earlierEntry, ...KIBA.priceHistory] }] });
    expect(screen.getByText('−¥2M')).toBeOnTheScreen();
  });

  it('is the only one to render again after its property is edited', async () => {
    await renderApp({ properties: [KIBA, TOYOSU] });
    // A component that renders again gives its text a new props object.
    const getNameProps = (name) => screen.getByText(name, { includeHiddenElements: true }).props;
    const [kibaProps, toyosuProps] = [getNameProps('Unit Kiba'), getNameProps('Unit Toyosu')];

    await pressButton(/Unit Kiba/);
    await pressButton(/^Status:/);
    await pressByRole('radio', 'Applied');
    await pressButton('Back');

    expect(getNameProps('Unit Kiba')).not.toBe(kibaProps);
    expect(getNameProps('Unit Toyosu')).toBe(toyosuProps);
  });

  it('is marked out of date after 30 days offline', async () => {
    const { services } = await renderApp({ properties: [KIBA] });
    act(() => {
      services.connectivity.setOnline(false);
      services.clock.setNow('2026-09-20T03:00:00.000Z');
      services.appLifecycle.enterForeground();
    });
    await settleApp();
    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });
});
