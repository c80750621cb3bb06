import { isOutOfDate } from '../../src/domain/publicData/snapshots';
import { buildUuid } from '../backupFactories';
import { buildPropertyDetails, NOW } from '../factories';
import { createSimulatedPhone, listStates, settleBackgroundWork } from './simulatedPhone';

jest.useFakeTimers();

const ID = buildUuid(1);
const AFTER_29_DAYS = '2026-09-13T03:00:00.000Z';
const AFTER_30_DAYS = '2026-09-14T03:00:00.000Z';
const NO_POINT = { lat: null, lon: null, town: null, locationPrecision: 'municipality' };

let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone();
  app = await phone.startApp();
});

const getStates = () => listStates(app.getPublicData(ID));

describe('a new property', () => {
  it('gets its market summary, zoning and hazard levels', async () => {
    await app.addProperty(ID, buildPropertyDetails());
    expect(app.getPublicData(ID)).toMatchObject({
      market: { state: 'ok', fetchedAt: NOW, medianUnitPriceYen: 800_000, comparableCount: 6 },
      zoning: { state: 'ok', useDistrictId: 5 },
      hazards: { flood: { state: 'ok', level: 3 }, tsunami: { state: 'ok', level: 0 } },
    });
  });

  it('fetches Market alone with only a municipality', async () => {
    await app.addProperty(ID, buildPropertyDetails(NO_POINT));
    expect(phone.ministry.requests.map(({ kind }) => kind)).toEqual(['sales', 'sales', 'sales']);
  });

  it('fetches nothing without an address', async () => {
    await app.addProperty(ID, buildPropertyDetails({ ...NO_POINT, municipalityCode: null }));
    expect(phone.ministry.requests).toEqual([]);
  });

  it('shows the other sections while one request is slow', async () => {
    phone.ministry.holdResponses(({ kind }) => kind === 'sales');
    await app.addProperty(ID, buildPropertyDetails());
    expect(app.getPublicData(ID)).toMatchObject({ market: { state: 'pending' }, zoning: { state: 'ok' } });
  });
});

describe('a pending fetch', () => {
  it('survives a restart offline and runs on reconnecting', async () => {
    await phone.setOnline(false);
    await app.addProperty(ID, buildPropertyDetails());
    app = await phone.startApp();
    expect(getStates()).toEqual(['pending']);
    await phone.setOnline(true);
    expect(getStates()).toEqual(['ok']);
  });

  it('waits while its property is archived', async () => {
    await app.addProperty(ID, buildPropertyDetails({ status: 'archived' }));
    await phone.enterForeground();
    expect(phone.ministry.requests).toEqual([]);
    await app.updateProperty(ID, { status: 'considering' });
    await settleBackgroundWork();
    expect(getStates()).toEqual(['ok']);
  });
});

describe('an unreachable ministry', () => {
  beforeEach(async () => {
    phone.ministry.failRequests('unreachable');
    await app.addProperty(ID, buildPropertyDetails());
    phone.ministry.restoreService();
  });

  it('leaves the sections pending', () => {
    expect(getStates()).toEqual(['pending']);
  });

  it('counts as offline', () => {
    expect(app.getConnection().isOnline).toBe(false);
  });

  it('is tried again in the foreground', async () => {
    await phone.enterForeground();
    expect(getStates()).toEqual(['ok']);
    expect(app.getConnection().isOnline).toBe(true);
  });

  it('is tried again after a minute', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getStates()).toEqual(['ok']);
  });

  it('stops counting as offline when nothing is left to fetch', async () => {
    await app.deleteProperty(ID);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.getConnection().isOnline).toBe(true);
  });
});

describe('a failed request', () => {
  it.each(['timeout', 'refused', 'malformed', 'tooLarge'])(
    'makes only its hazard an error on %s',
    async (reason) => {
      phone.ministry.failRequests(reason, ({ kind }) => kind === 'flood');
      await app.addProperty(ID, buildPropertyDetails());
      expect(app.getPublicData(ID).hazards).toMatchObject({
        flood: { state: 'error', level: null, fetchedAt: null },
        tsunami: { state: 'ok' },
      });
    },
  );

  describe('for one year of sales', () => {
    beforeEach(async () => {
      phone.ministry.failRequests('refused', ({ year }) => year === 2024);
      await app.addProperty(ID, buildPropertyDetails());
    });

    it('makes Market an error without a median', () => {
      expect(app.getPublicData(ID).market).toMatchObject({ state: 'error', medianUnitPriceYen: null });
    });

    it('is the only one that a retry repeats', async () => {
      phone.ministry.restoreService();
      phone.clearLogs();
      await phone.enterForeground();
      expect(phone.ministry.requests).toMatchObject([{ kind: 'sales', year: 2024 }]);
      expect(getStates()).toEqual(['ok']);
    });
  });
});

describe('a settled property', () => {
  beforeEach(async () => {
    await app.addProperty(ID, buildPropertyDetails());
    phone.ministry.floodLevel = 4;
    phone.clearLogs();
  });

  const getFlood = () => app.getPublicData(ID).hazards.flood;

  it('is fetched again by Refresh', async () => {
    await app.refreshProperty(ID);
    expect(phone.ministry.requests).toHaveLength(9);
    expect(getFlood().level).toBe(4);
  });

  it('is fetched again after a restart when Refresh was queued offline', async () => {
    await phone.setOnline(false);
    await app.refreshProperty(ID);
    await phone.startApp();
    await phone.setOnline(true);
    expect(phone.ministry.requests).toHaveLength(9);
  });

  it('keeps its values, out of date, after a failed Refresh', async () => {
    phone.ministry.failRequests('timeout');
    await app.refreshProperty(ID);
    expect(getFlood()).toMatchObject({ state: 'error', level: 3, fetchedAt: NOW });
    expect(isOutOfDate(getFlood(), new Date(NOW))).toBe(true);
  });

  it('is not fetched after 29 days', async () => {
    phone.now = AFTER_29_DAYS;
    await phone.enterForeground();
    expect(phone.ministry.requests).toEqual([]);
  });

  it('keeps its expired values until the new ones arrive', async () => {
    phone.now = AFTER_30_DAYS;
    const releaseResponses = phone.ministry.holdResponses();
    await phone.enterForeground();
    expect(getFlood()).toMatchObject({ state: 'pending', level: 3, fetchedAt: NOW });
    await releaseResponses();
    expect(getFlood()).toMatchObject({ state: 'ok', level: 4, fetchedAt: AFTER_30_DAYS });
  });

  it('summarises expired sales for a changed area while offline', async () => {
    phone.now = AFTER_30_DAYS;
    await phone.setOnline(false);
    await app.updateProperty(ID, { areaM2: 80 });
    await settleBackgroundWork();
    expect(app.getPublicData(ID).market).toMatchObject({
      state: 'pending',
      comparableCount: 6,
      fetchedAt: NOW,
    });
  });

  it('loses its values at once when the address changes, also after a restart', async () => {
    await phone.setOnline(false);
    await app.updateProperty(ID, { municipalityCode: '13112', lat: 35.668, lon: 139.6 });
    expect(getFlood()).toMatchObject({ state: 'pending', level: null });
    app = await phone.startApp();
    expect(app.getPublicData(ID).market).toMatchObject({ state: 'pending', medianUnitPriceYen: null });
  });
});
