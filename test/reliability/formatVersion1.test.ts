import snapshot from '../fixtures/storage-v1.json';
import { buildUuid } from '../backupFactories';
import { createSimulatedPhone } from './simulatedPhone';

jest.useFakeTimers();

const ID = buildUuid(1);

// Installed phones hold this format. If a test fails, add a migration; never regenerate the fixture.
describe('a storage snapshot of format version 1', () => {
  let phone;
  let app;

  beforeEach(async () => {
    phone = createSimulatedPhone(snapshot);
    await phone.setOnline(false);
    app = await phone.startApp();
  });

  it('has no unreadable record', () => {
    expect(app.getState()).toMatchObject({ loadStatus: 'ready', unreadableRecords: [] });
  });

  it('restores the property', () => {
    expect(app.getState().properties[ID]).toMatchObject({
      name: 'パークサイド木場',
      status: 'viewed',
      priceHistory: [{ priceYen: 52_800_000 }, { priceYen: 50_400_000 }],
      checklist: { noise: 'concern' },
      rating: 4,
    });
  });

  it('restores the note', () => {
    expect(app.getState().notes[ID]).toMatchObject([{ text: '南向きで明るい。' }]);
  });

  it('restores the photo and keeps its file', () => {
    const [{ caption, fileName }] = app.getState().photos[ID];
    expect(caption).toBe('Kitchen');
    expect(phone.photoFiles.files.get(fileName)).toBe('a2l0Y2hlbg==');
  });

  it('restores the settings', () => {
    expect(app.getState().settings).toMatchObject({
      weights: { value: 2, building: 1, location: 0, disaster: 3 },
      compareIds: [ID],
      language: 'ja',
      loan: { annualRatePercent: 1.25, termYears: 30, downPaymentPercent: 20 },
    });
  });

  it('restores the public data', () => {
    expect(app.getPublicData(ID)).toMatchObject({
      market: { state: 'ok', medianUnitPriceYen: 800_000 },
      zoning: { useDistrictId: 5 },
      hazards: { flood: { level: 3 }, tsunami: { level: 0 } },
    });
  });

  it('restores the cached sales', async () => {
    const { sales } = await app.readSales(ID);
    expect(sales).toHaveLength(6);
    expect(sales[0]).toMatchObject({ district: '木場', priceYen: 56_000_000, areaM2: 70, builtYear: 2005 });
  });
});
