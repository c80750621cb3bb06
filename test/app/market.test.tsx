import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getMarketKey } from '../../src/domain/market/marketSummary';
import { createPropertyStore } from '../../src/services/propertyStore.service';
import { PublicDataError } from '../../src/utils/errors';
import { buildProperty, buildPublicData, buildSale } from '../factories';
import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';
import { createFakePublicDataClient } from '../fakes/services';
import {
  chooseMenuAction,
  openDetail,
  pressButton,
  pressByRole,
  renderApp,
  renderDetail,
} from '../support/renderApp';

function buildSales(count, overrides = {}) {
  return range(count).map(() => buildSale(overrides));
}

/** By default the unit asks ¥720,000/m² and five sales closed at ¥800,000/m². */
async function renderMarket({ sales, ...propertyOverrides } = {}) {
  const publicDataClient = createFakePublicDataClient({ sales });
  await renderDetail({ properties: [buildProperty(propertyOverrides)], publicDataClient });
  return publicDataClient;
}

describe('the median', () => {
  it('acceptance check 4: ¥720,000/m² against a median of ¥800,000/m² is −10% and scores 75', async () => {
    await renderMarket();

    expect(screen.getByText('−10%')).toBeOnTheScreen();
    expect(screen.getByText('10% below the median of ¥800,000/m²')).toBeOnTheScreen();
    expect(screen.getByLabelText('Value: 75')).toBeOnTheScreen();
  });

  it('acceptance check 5: three sales read "Not enough sales data" and leave the value axis null', async () => {
    await renderMarket({ sales: buildSales(3) });

    expect(screen.getByText('Not enough sales data')).toBeOnTheScreen();
    expect(screen.getByLabelText('Value: Unknown')).toBeOnTheScreen();
    expect(screen.queryByText('Deviation')).toBeNull();
  });

  it('names the quarters, the years built and the price class', async () => {
    await renderMarket({ sales: buildSales(5, { priceClass: '01' }) });

    for (const text of ['2024 Q2', '2026 Q1', '江東区, built 1995–2015']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText('Sales from the ministry’s survey of buyers')).toBeOnTheScreen();
  });

  it('tells a screen reader which quarters have no sales', async () => {
    await renderMarket();

    expect(screen.getByRole('img', { name: /2025 Q4 no sales; 2026 Q1 ¥800,000\/m²$/ })).toBeOnTheScreen();
  });

  it('says when the ministry lists no sales at all', async () => {
    await renderMarket({ sales: [] });

    expect(screen.getByText(/The ministry lists no recent sales in 江東区/)).toBeOnTheScreen();
  });

  it('cautions that a leasehold unit may look cheap', async () => {
    await renderMarket({ landTenure: 'leasehold' });

    expect(screen.getByText('This unit is leasehold')).toBeOnTheScreen();
  });

  it('stays visible, marked out of date, after a failed refresh', async () => {
    const { fetchSales } = await renderMarket();
    fetchSales.mockRejectedValue(new PublicDataError('timeout', 'The request timed out.'));
    await chooseMenuAction('Refresh data');

    expect(screen.getByText('Out of date: fetched 15 Aug 2026')).toBeOnTheScreen();
    expect(screen.getByText('−10%')).toBeOnTheScreen();
  });
});

describe('the estimate', () => {
  it('shows the price and how far the asking price is from it', async () => {
    await renderMarket({ sales: buildSales(30), areaM2: 72.5, askingPriceYen: 66_000_000 });

    expect(screen.getByText('¥60,000,000')).toBeOnTheScreen();
    expect(screen.getByText('¥6M (10%) above the estimate')).toBeOnTheScreen();
    expect(screen.getByText(/cannot see floor, view, condition, walk time or tenure/)).toBeOnTheScreen();
  });

  it('shows no number with 29 sales', async () => {
    await renderMarket({ sales: buildSales(29) });

    expect(screen.getByText(/江東区 has fewer than the 30 recent sales/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /Likely range/ })).toBeNull();
  });

  it('shows no number for a unit far larger than any sale', async () => {
    await renderMarket({ sales: buildSales(30), areaM2: 200 });

    expect(screen.getByText(/Almost no unit of this size or age/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /Likely range/ })).toBeNull();
  });
});

describe('the sales', () => {
  const SALES = [
    buildSale({ district: '豊洲', priceYen: 90_000_000, builtYear: 2012 }),
    buildSale({ district: '亀戸', priceYen: 40_000_000, builtYear: 1996 }),
    buildSale({ district: '東陽', priceYen: 60_000_000, builtYear: 2006 }),
    buildSale({ district: '木場', priceYen: 56_000_000, builtYear: 2005 }),
    buildSale({ district: '大島', priceYen: 50_000_000, builtYear: 2002 }),
    buildSale({ district: '青海', priceYen: 99_000_000, builtYear: 2020 }),
  ];

  function getListedDistricts() {
    return screen.getAllByText(/^\S+ · 70 m² · 3LDK$/).map((row) => row.props.children.split(' ')[0]);
  }

  async function openSales(sales = SALES) {
    const publicDataClient = await renderMarket({ sales });
    await pressButton(/^See all/);
    return publicDataClient;
  }

  it('shows the three closest on Detail', async () => {
    await renderMarket({ sales: SALES });

    expect(getListedDistricts()).toEqual(['木場', '東陽', '大島']);
  });

  it('marks only the sale with the same district and year built', async () => {
    await renderMarket({ sales: SALES });

    expect(screen.getAllByText('Possibly the same building')).toHaveLength(1);
  });

  it('lists every comparable, most similar first', async () => {
    await openSales();

    expect(getListedDistricts()).toEqual(['木場', '東陽', '大島', '豊洲', '亀戸']);
  });

  it('opens the list with no further request', async () => {
    const { fetchSales } = await openSales();

    expect(fetchSales).toHaveBeenCalledTimes(3);
  });

  it('sorts by price', async () => {
    await openSales();
    await pressByRole('radio', 'Highest price');

    expect(screen.getByRole('radio', { name: 'Highest price' })).toBeChecked();
    expect(getListedDistricts()).toEqual(['豊洲', '東陽', '木場', '大島', '亀戸']);
  });

  it('draws thousands of sales with a few dozen elements', async () => {
    await openSales(range(3_000).map((index) => buildSale({ priceYen: 40_000_000 + index * 10_000 })));
    const chart = screen.getByRole('img', { name: /Scatter chart of 3,000 sales/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    const svgElements = chart.findAll(({ type }) => typeof type === 'string' && type.startsWith('RNSVG'));
    expect(svgElements.length).toBeGreaterThan(5);
    expect(svgElements.length).toBeLessThan(50);
  });

  it('offers to fetch the sales when only their summary is stored', async () => {
    const property = buildProperty();
    const propertyStore = createPropertyStore(createFakeKeyValueStorage());
    const publicData = buildPublicData({ marketKey: getMarketKey(property) });
    await propertyStore.saveRecords({ properties: [property], publicData: [publicData] });
    await renderApp({ propertyStore });
    await openDetail();
    await pressButton('See all 12 sales');
    await pressButton('Fetch the sales');

    expect(screen.getByText('5 sales')).toBeOnTheScreen();
  });
});
