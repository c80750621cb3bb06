import { buildUuid } from '../backupFactories';
import { buildPropertyDetails } from '../factories';
import { COMPLETE_GRID, createSimulatedPhone, listStates } from './simulatedPhone';

jest.useFakeTimers();

const [ID, SECOND_ID, NOTE_ID] = [1, 2, 3].map(buildUuid);

let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone();
  app = await phone.startApp();
});

const isSurroundings = ({ kind }) => kind === 'surroundings';
const countSurroundingsRequests = () => phone.ministry.requests.filter(isSurroundings).length;
const getFlood = () => app.getPublicData(ID).hazards.flood;

describe('neighbouring tiles', () => {
  it.each(['town', 'townWithoutChome'])('follow the scores at precision %s', async (locationPrecision) => {
    const releaseResponses = phone.ministry.holdResponses(isSurroundings);
    await app.addProperty(ID, buildPropertyDetails({ locationPrecision }));
    expect(getFlood()).toMatchObject({ state: 'ok', level: 3, nearby: { isComplete: false } });
    await releaseResponses();
    expect(getFlood()).toMatchObject({ level: 3, nearby: { worstLevel: 4, isComplete: true } });
  });

  it.each(['listingPin', 'userCoordinates'])('are not fetched at precision %s', async (locationPrecision) => {
    await app.addProperty(ID, buildPropertyDetails({ locationPrecision }));
    expect(countSurroundingsRequests()).toBe(0);
  });

  it('are fetched once for two units of a town', async () => {
    await app.addProperty(ID, buildPropertyDetails({ locationPrecision: 'town' }));
    await app.addProperty(SECOND_ID, buildPropertyDetails({ locationPrecision: 'town' }));
    expect(app.getPublicData(SECOND_ID).hazards.flood.nearby.worstLevel).toBe(4);
    expect(countSurroundingsRequests()).toBe(5);
  });

  it('stay unknown after a failure, until the next start', async () => {
    phone.ministry.failRequests('timeout', isSurroundings);
    await app.addProperty(ID, buildPropertyDetails({ locationPrecision: 'town' }));
    expect(getFlood()).toMatchObject({ state: 'ok', nearby: { worstLevel: null, isComplete: false } });
    phone.ministry.restoreService();
    app = await phone.startApp();
    expect(getFlood().nearby.isComplete).toBe(true);
  });

  it('are fetched on request and then stored', async () => {
    await app.addProperty(ID, buildPropertyDetails());
    expect(await app.completeHazardGrid(ID, 'flood')).toEqual(COMPLETE_GRID);
    app = await phone.startApp();
    expect(await app.readHazardGrid(ID, 'flood')).toEqual(COMPLETE_GRID);
    expect(getFlood().nearby).toEqual({ worstLevel: 4, isComplete: true });
  });

  it('do not restore a reading that Refresh replaced meanwhile', async () => {
    await app.addProperty(ID, buildPropertyDetails());
    const releaseResponses = phone.ministry.holdResponses(isSurroundings);
    void app.completeHazardGrid(ID, 'flood');
    phone.now = '2026-08-16T00:00:00.000Z';
    phone.ministry.floodLevel = 4;
    await app.refreshProperty(ID);
    await releaseResponses();
    await app.addProperty(SECOND_ID, buildPropertyDetails());
    expect([getFlood().level, app.getPublicData(SECOND_ID).hazards.flood.level]).toEqual([4, 4]);
  });

  it('fetch the tile under the point first when it is not cached', async () => {
    await app.addProperty(ID, buildPropertyDetails());
    phone.listKeys('cache:').forEach((key) => phone.storage.entries.delete(key));
    phone.clearLogs();
    await app.completeHazardGrid(ID, 'flood');
    expect(phone.ministry.requests.map(({ kind }) => kind)).toEqual(['flood', 'surroundings']);
  });
});

describe('the cache', () => {
  beforeEach(() => app.addProperty(ID, buildPropertyDetails()));

  it('keeps what another property uses when one is deleted', async () => {
    const sharedKeys = phone.listKeys('cache:');
    await app.addProperty(SECOND_ID, buildPropertyDetails({ lat: 35.68 }));
    await app.deleteProperty(SECOND_ID);
    expect(phone.listKeys('cache:')).toEqual(sharedKeys);
  });

  it('is empty after the last property is deleted', async () => {
    await app.deleteProperty(ID);
    expect(phone.listKeys('cache:')).toEqual([]);
  });

  it('drops the years that left the sales window', async () => {
    phone.now = '2029-08-15T03:00:00.000Z';
    await phone.enterForeground();
    await phone.startApp();
    const headerKeys = phone.listKeys('cache:sales').filter((key) => !key.includes('#'));
    expect(headerKeys).toEqual([2027, 2028, 2029].map((year) => `cache:sales:13108:${year}`));
  });

  it('still has the sales behind a snapshot after the window moves offline', async () => {
    phone.now = '2027-07-15T03:00:00.000Z';
    await phone.setOnline(false);
    expect((await (await phone.startApp()).readSales(ID)).sales).toHaveLength(6);
  });

  it('is cleared without the notes and photos', async () => {
    await app.saveNote(ID, NOTE_ID, 'Quiet street');
    await app.addPhotos(ID, [{ uri: 'kitchen', width: 1600, height: 1200 }]);
    await phone.setOnline(false);
    await app.clearCache();
    expect(phone.listKeys('').map((key) => key.split(':')[0])).toEqual(['property', 'note', 'photo']);
    expect(phone.photoFiles.files.size).toBe(1);
    expect(getFlood()).toMatchObject({ state: 'pending', level: null });
  });

  it('is filled again from the ministry after clearing', async () => {
    phone.clearLogs();
    await app.clearCache();
    await phone.enterForeground();
    expect(listStates(app.getPublicData(ID))).toEqual(['ok']);
    expect(phone.ministry.requests).toHaveLength(9);
  });
});
