import { range } from 'es-toolkit';
import { buildUuid } from '../backupFactories';
import { buildPropertyDetails, buildSale } from '../factories';
import { createSimulatedPhone, listStates, settleBackgroundWork } from './simulatedPhone';

jest.useFakeTimers();

const [ID, SECOND_ID, NOTE_ID] = [1, 2, 3].map(buildUuid);

let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone();
  app = await phone.startApp();
  await app.addProperty(ID, buildPropertyDetails());
});

describe('the request count', () => {
  it("is 9 for a new property's scores", () => {
    expect(listStates(app.getPublicData(ID))).toEqual(['ok']);
    expect(phone.ministry.requests).toHaveLength(9);
  });

  it('is 0 for a second unit at the same point, even offline after a restart', async () => {
    await phone.setOnline(false);
    app = await phone.startApp();
    await app.addProperty(SECOND_ID, buildPropertyDetails({ areaM2: 55 }));
    expect(listStates(app.getPublicData(SECOND_ID))).toEqual(['ok']);
    expect(phone.ministry.requests).toHaveLength(9);
  });

  it('is 6 for another point in the same municipality', async () => {
    phone.clearLogs();
    await app.addProperty(SECOND_ID, buildPropertyDetails({ lat: 35.68 }));
    expect(phone.ministry.requests).toHaveLength(6);
  });

  it('is 0 for a changed area', async () => {
    phone.clearLogs();
    await app.updateProperty(ID, { areaM2: 80 });
    await settleBackgroundWork();
    expect(app.getPublicData(ID).market.state).toBe('ok');
    expect(phone.ministry.requests).toEqual([]);
  });
});

describe('an edit', () => {
  beforeEach(async () => {
    await app.addProperty(SECOND_ID, buildPropertyDetails());
    await app.saveNote(SECOND_ID, NOTE_ID, 'Quiet street');
    phone.clearLogs();
  });

  it('writes only its own record', async () => {
    await app.updateProperty(ID, { askingPriceYen: 48_000_000 });
    await settleBackgroundWork();
    expect(phone.storage.operations).toEqual([{ name: 'setMany', keys: [`property:${ID}`] }]);
  });

  it('writes nothing when no value changes', async () => {
    await app.updateProperty(ID, buildPropertyDetails());
    await settleBackgroundWork();
    expect(phone.storage.operations).toEqual([]);
  });

  it('keeps the identity of every other entry of the state', async () => {
    const before = app.getState();
    await app.updateProperty(ID, { askingPriceYen: 48_000_000 });
    const after = app.getState();
    expect(after.properties[SECOND_ID]).toBe(before.properties[SECOND_ID]);
    for (const field of ['publicData', 'notes', 'photos', 'settings'])
      expect(after[field]).toBe(before[field]);
  });
});

describe('start-up', () => {
  const geocoder = { geocodeAddress: jest.fn(), findMunicipality: jest.fn() };

  beforeEach(async () => {
    phone.clearLogs();
    app = await phone.startApp({ geocoder });
  });

  it('reads no cache entry', () => {
    expect(phone.listOperationKeys('getMany')).toEqual([`property:${ID}`, `publicData:${ID}`]);
  });

  it('does not use the geocoder', () => {
    expect(geocoder.geocodeAddress).not.toHaveBeenCalled();
    expect(geocoder.findMunicipality).not.toHaveBeenCalled();
  });

  it('writes nothing', () => {
    expect(phone.listOperationKeys('setMany')).toEqual([]);
  });

  it('requests nothing', () => {
    expect(phone.ministry.requests).toEqual([]);
  });
});

it('shares one sales object between the properties of a municipality', async () => {
  await app.addProperty(SECOND_ID, buildPropertyDetails({ lat: 35.68 }));
  app = await phone.startApp();
  const [first, second] = await Promise.all([app.readSales(ID), app.readSales(SECOND_ID)]);
  expect(first.sales).toHaveLength(6);
  expect(second).toBe(first);
});

it('stores no value above 100 kB for a ward with 10,000 sales a year', async () => {
  const sales = range(10_000).map((index) =>
    buildSale({ district: '東雲キャナル', priceYen: 50_000_000 + index }),
  );
  phone.ministry.client.fetchSales = async () => ({ latestQuarter: '2026Q1', sales });
  await app.refreshProperty(ID);
  const byteCounts = [...phone.storage.entries.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(100_000);
  expect((await (await phone.startApp()).readSales(ID)).sales).toHaveLength(30_000);
});
