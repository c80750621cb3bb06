import { range } from 'es-toolkit';
import { isOutOfDate } from '../../src/domain/publicData/snapshots';
import { StorageError } from '../../src/utils/errors';
import { buildUuid } from '../backupFactories';
import { buildPropertyDetails, NOW } from '../factories';
import { createSimulatedPhone, listStates, settleBackgroundWork } from './simulatedPhone';

jest.useFakeTimers();

const [ID, SECOND_ID, NOTE_ID] = [1, 2, 3].map(buildUuid);

let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone();
  app = await phone.startApp();
});

describe('concurrent writes', () => {
  it('create one record for a double-tapped Save', async () => {
    await phone.setOnline(false);
    await Promise.all([1, 2].map(() => app.createProperty(ID, buildPropertyDetails())));
    expect(phone.listOperationKeys('setMany')).toEqual([`property:${ID}`]);
  });

  it('keep each of three simultaneous edits', async () => {
    await app.addProperty(ID, buildPropertyDetails());
    await Promise.all([
      app.setChecklistMark(ID, 'noise', 'concern'),
      app.updateProperty(ID, { rating: 4 }),
      app.setChecklistMark(ID, 'view', 'good'),
    ]);
    const property = (await phone.startApp()).getState().properties[ID];
    expect(property).toMatchObject({ rating: 4, checklist: { noise: 'concern', view: 'good' } });
  });

  it('do not recreate a deleted property', async () => {
    await app.addProperty(ID, buildPropertyDetails());
    void app.deleteProperty(ID);
    await expect(app.updateProperty(ID, { rating: 4 })).rejects.toThrow(StorageError);
    await expect(app.saveNote(ID, NOTE_ID, 'Late')).rejects.toThrow(StorageError);
    expect(phone.listKeys('')).toEqual([]);
  });
});

describe('during a fetch', () => {
  let releaseResponses;

  beforeEach(async () => {
    releaseResponses = phone.ministry.holdResponses();
    await app.addProperty(ID, buildPropertyDetails());
  });

  it('deleting the property drops the responses', async () => {
    await app.deleteProperty(ID);
    await releaseResponses();
    expect(app.getState().publicData).toEqual({});
    expect(phone.listKeys('')).toEqual([]);
  });

  it('changing the address drops the responses for the old one, even if they arrive last', async () => {
    phone.ministry.restoreService();
    phone.ministry.floodLevel = 1;
    phone.ministry.unitPriceYen = 600_000;
    await app.updateProperty(ID, { municipalityCode: '13112', lat: 35.668, lon: 139.6 });
    await settleBackgroundWork();
    await releaseResponses();
    expect(app.getPublicData(ID).hazards.flood.level).toBe(1);
    expect(app.getPublicData(ID).market.medianUnitPriceYen).toBe(600_000);
    expect(phone.listKeys('cache:').filter((key) => key.includes('13108'))).toEqual([]);
  });

  it('changing the year summarises the same responses for the new year', async () => {
    await app.updateProperty(ID, { builtYear: 1970 });
    await releaseResponses();
    expect(app.getPublicData(ID).market).toMatchObject({ state: 'insufficient', comparableCount: 0 });
    expect(phone.ministry.requests).toHaveLength(9);
  });

  it('changing the price keeps the edit and the responses', async () => {
    await app.updateProperty(ID, { askingPriceYen: 48_000_000 });
    await releaseResponses();
    expect(app.getState().properties[ID].askingPriceYen).toBe(48_000_000);
    expect(listStates(app.getPublicData(ID))).toEqual(['ok']);
  });

  it('a second property at the same point shares the requests', async () => {
    await app.addProperty(SECOND_ID, buildPropertyDetails());
    await releaseResponses();
    expect(listStates(app.getPublicData(SECOND_ID))).toEqual(['ok']);
    expect(phone.ministry.requests).toHaveLength(9);
  });

  it('a flapping connection repeats each failed request once', async () => {
    for (const isOnline of [false, true, false, true, false, true]) await phone.setOnline(isOnline);
    await releaseResponses('unreachable');
    expect(listStates(app.getPublicData(ID))).toEqual(['ok']);
    expect(phone.ministry.requests).toHaveLength(18);
  });

  it('a timeout after the connection dropped stays pending', async () => {
    await phone.setOnline(false);
    await releaseResponses('timeout');
    expect(listStates(app.getPublicData(ID))).toEqual(['pending']);
  });

  it('the rejection of a replaced key does not mark the new key as rejected', async () => {
    phone.ministry.restoreService();
    await app.saveApiKey('new-key');
    await releaseResponses('keyRejected');
    expect(app.getConnection().apiKeyStatus).toBe('available');
    expect(listStates(app.getPublicData(ID))).toEqual(['ok']);
  });

  it('stopping the app sends no further request', async () => {
    app.stop();
    await releaseResponses('unreachable');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(phone.ministry.requests).toHaveLength(9);
  });
});

it('settles twenty properties saved offline after reconnecting, with one sales request a year', async () => {
  await phone.setOnline(false);
  for (const index of range(20)) {
    await app.addProperty(buildUuid(index), buildPropertyDetails({ lat: 35.6 + index / 100 }));
  }
  await phone.setOnline(true);
  expect(Object.values(app.getState().publicData).flatMap(listStates)).toEqual(Array(20).fill('ok'));
  expect(phone.ministry.requests).toHaveLength(3 + 20 * 6);
});

describe('a changed clock', () => {
  beforeEach(() => app.addProperty(ID, buildPropertyDetails()));

  it('keeps updatedAt increasing', async () => {
    phone.now = '2020-01-01T00:00:00.000Z';
    await app.updateProperty(ID, { rating: 3 });
    expect(app.getState().properties[ID].updatedAt).toBe('2026-08-15T03:00:00.001Z');
  });

  it('keeps a property readable that was built and saved in the future', async () => {
    phone.now = '2001-01-01T00:00:00.000Z';
    expect((await phone.startApp()).getState().properties[ID].builtYear).toBe(2005);
  });

  it('keeps the first photo as the cover', async () => {
    await app.addPhotos(ID, [{ uri: 'first', width: 1, height: 1 }]);
    phone.now = '2020-01-01T00:00:00.000Z';
    await app.addPhotos(ID, [{ uri: 'second', width: 2, height: 2 }]);
    expect((await phone.startApp()).getState().photos[ID].map(({ width }) => width)).toEqual([1, 2]);
  });

  it('fetches data dated in the future again, once', async () => {
    phone.now = '2026-08-01T00:00:00.000Z';
    phone.clearLogs();
    await phone.enterForeground();
    await phone.enterForeground();
    expect(phone.ministry.requests).toHaveLength(9);
    expect(isOutOfDate(app.getPublicData(ID).market, new Date(phone.now))).toBe(false);
  });

  it.each(['2026-08-15T03:00:00.000+14:00', '2026-08-15T03:00:00.000-12:00'])(
    'fetches nothing when the time zone shifts the time to %s',
    async (now) => {
      phone.now = now;
      phone.clearLogs();
      await phone.enterForeground();
      expect(phone.ministry.requests).toEqual([]);
      expect(app.getPublicData(ID).market.fetchedAt).toBe(NOW);
    },
  );
});
