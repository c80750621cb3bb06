import { act, screen } from '@testing-library/react-native';
import { buildProperty, buildSale, PROPERTY_IDS } from '../factories';
import { createFakeConnectivity, createFakePublicDataClient } from '../fakes/services';
import { openDetail, pressButton, renderApp, settleApp } from '../support/renderApp';

describe('an archived property without public data', () => {
  async function renderArchivedDetail(options = {}) {
    const result = await renderApp({ properties: [buildProperty({ status: 'archived' })], ...options });
    await pressButton('Show archived');
    await openDetail();
    return result;
  }

  it('is fetched when its Detail opens', async () => {
    await renderArchivedDetail();
    expect(screen.getByLabelText('Value: 75')).toBeOnTheScreen();
  });

  it('is fetched on reconnecting while its Detail is open', async () => {
    const { services } = await renderArchivedDetail({ connectivity: createFakeConnectivity(false) });
    act(() => services.connectivity.setOnline(true));
    await settleApp();
    expect(screen.getByLabelText('Value: 75')).toBeOnTheScreen();
  });
});

describe('refreshing one of two equal properties after a new quarter is published', () => {
  async function refreshFirstProperty() {
    const sales = Array.from({ length: 5 }, () => buildSale());
    const { services } = await renderApp({
      properties: [buildProperty(), buildProperty({ id: PROPERTY_IDS[1], name: 'Unit 2' })],
      publicDataClient: createFakePublicDataClient({ sales }),
    });
    sales.push(...Array.from({ length: 6 }, () => buildSale({ priceYen: 70_000_000, quarter: '2026Q2' })));
    services.clock.setNow('2026-08-20T03:00:00.000Z');
    services.publicDataClient.fetchSales.mockClear();

    await openDetail();
    await pressButton('More actions');
    await pressButton('Refresh data');
    await pressButton('Back');
    return services;
  }

  it('judges both against the new median', async () => {
    await refreshFirstProperty();
    expect(screen.getAllByText('−28% vs median')).toHaveLength(2);
  });

  it('requests each year once', async () => {
    const { publicDataClient } = await refreshFirstProperty();
    expect(publicDataClient.fetchSales).toHaveBeenCalledTimes(3);
  });
});
