import { StorageError } from '../../src/utils/errors';
import { buildRecords, buildUuid } from '../backupFactories';
import { buildPhoto, buildProperty, buildPropertyDetails } from '../factories';
import { createSimulatedPhone, listStates, settleBackgroundWork } from './simulatedPhone';

jest.useFakeTimers();

const [FIRST_ID, SECOND_ID, NOTE_ID] = [1, 2, 3].map(buildUuid);
const FIRST_KEY = `property:${FIRST_ID}`;
const NEWER_VALUE = '{"version":2,"data":{}}';
const IMAGE = { uri: 'file:///tmp/kitchen.jpg', width: 1600, height: 1200 };

let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone();
  app = await phone.startApp();
  await app.addProperty(FIRST_ID, buildPropertyDetails({ name: 'First' }));
  await app.addProperty(SECOND_ID, buildPropertyDetails({ name: 'Second' }));
  await app.saveNote(FIRST_ID, NOTE_ID, 'Bright living room');
  await app.addPhotos(FIRST_ID, [IMAGE]);
});

function failOperations(operationName, matchesKey = () => true) {
  phone.storage.beforeOperation = ({ name, keys }) => {
    if (name === operationName && (keys.length === 0 || keys.some(matchesKey))) {
      throw new StorageError('diskFull', 'SQLITE_FULL');
    }
  };
}

function restoreStorage() {
  phone.storage.beforeOperation = () => {};
}

describe('an unreadable record', () => {
  it.each([
    ['truncated JSON', '{"version":1,"data":{"id', 'corrupt'],
    ['an empty value', '', 'corrupt'],
    ['a missing field', '{"version":1,"data":{}}', 'corrupt'],
    [
      'the id of another key',
      JSON.stringify({ version: 1, data: buildProperty({ id: NOTE_ID }) }),
      'corrupt',
    ],
    ['a newer version', NEWER_VALUE, 'newerVersion'],
  ])('is reported for %s, and the rest load', async (_, rawValue, reason) => {
    phone.storage.entries.set(FIRST_KEY, rawValue);
    const state = (await phone.startApp()).getState();
    expect(state.unreadableRecords).toEqual([{ key: FIRST_KEY, reason, rawValue }]);
    expect(Object.keys(state.properties)).toEqual([SECOND_ID]);
  });

  it('does not hide the other records of a batch whose read fails', async () => {
    failOperations('getMany', (key) => key === FIRST_KEY);
    const state = (await phone.startApp()).getState();
    expect(state.unreadableRecords).toEqual([{ key: FIRST_KEY, reason: 'readFailed', rawValue: null }]);
    expect(Object.keys(state.properties)).toEqual([SECOND_ID]);
  });

  it('loads on a retry once the read succeeds', async () => {
    failOperations('getMany', (key) => key === FIRST_KEY);
    app = await phone.startApp();
    restoreStorage();
    await app.loadNotebook();
    expect(app.getState().unreadableRecords).toEqual([]);
    expect(app.getState().properties[FIRST_ID].name).toBe('First');
  });

  it('keeps the notes and photo files of its property', async () => {
    phone.storage.entries.set(FIRST_KEY, '{');
    app = await phone.startApp();
    await app.deleteProperty(SECOND_ID);
    expect(phone.listKeys('note:')).toHaveLength(1);
    expect(phone.photoFiles.files.size).toBe(1);
  });

  it('keeps its own photo file while an orphan file is removed', async () => {
    const [photo] = app.getState().photos[FIRST_ID];
    phone.storage.entries.set(`photo:${photo.id}`, '{');
    phone.photoFiles.files.set(buildPhoto().fileName, 'b3JwaGFu');
    await phone.startApp();
    expect([...phone.photoFiles.files.keys()]).toEqual([photo.fileName]);
  });

  it('is not overwritten by a change of settings, which still persists', async () => {
    phone.storage.entries.set('settings', NEWER_VALUE);
    await (await phone.startApp()).updateSettings({ language: 'ja' });
    expect((await phone.startApp()).getState().settings.language).toBe('ja');
    expect(phone.storage.entries.get('settings')).toBe(NEWER_VALUE);
  });

  it('is not overwritten by a fetch, whose result still persists', async () => {
    phone.storage.entries.set(`publicData:${FIRST_ID}`, NEWER_VALUE);
    await phone.startApp();
    phone.storage.entries.forEach((_, key) => key.startsWith('cache:') && phone.storage.entries.delete(key));
    await phone.setOnline(false);
    expect(listStates((await phone.startApp()).getPublicData(FIRST_ID))).toEqual(['ok']);
    expect(phone.storage.entries.get(`publicData:${FIRST_ID}`)).toBe(NEWER_VALUE);
  });

  describe('that an import restores', () => {
    beforeEach(async () => {
      phone.storage.entries.set(FIRST_KEY, '{');
      const properties = [buildProperty({ id: FIRST_ID, name: 'Restored' })];
      await (await phone.startApp()).mergeRecords(buildRecords({ properties }), new Map());
      app = await phone.startApp();
    });

    it('is usable again with its notes', () => {
      expect(app.getState().properties[FIRST_ID].name).toBe('Restored');
      expect(app.getState().notes[FIRST_ID]).toHaveLength(1);
    });

    it('keeps its damaged value when the restored copy is deleted', async () => {
      await app.deleteProperty(FIRST_ID);
      expect(phone.listKeys(FIRST_KEY)).toEqual([FIRST_KEY]);
      expect(phone.storage.entries.get(FIRST_KEY)).toBe('{');
    });

    it('is superseded by the restored copy when it becomes readable with an older date', async () => {
      const data = buildProperty({ id: FIRST_ID, name: 'Old', updatedAt: '2026-01-01T00:00:00.000Z' });
      phone.storage.entries.set(FIRST_KEY, JSON.stringify({ version: 1, data }));
      expect((await phone.startApp()).getState().properties[FIRST_ID].name).toBe('Restored');
    });
  });
});

describe('storage that cannot be opened', () => {
  beforeEach(async () => {
    failOperations('getAllKeys');
    app = await phone.startApp();
  });

  it('fails the load', () => {
    expect(app.getState().loadStatus).toBe('failed');
  });

  it('deletes no photo file', () => {
    expect(phone.photoFiles.files.size).toBe(1);
  });

  it('refuses a write, which could replace an unread record', async () => {
    await expect(app.updateSettings({ language: 'ja' })).rejects.toThrow(StorageError);
  });

  it('loads on a retry', async () => {
    restoreStorage();
    await app.loadNotebook();
    expect(Object.keys(app.getState().properties)).toEqual([FIRST_ID, SECOND_ID]);
  });
});

describe('a full disk', () => {
  beforeEach(() => failOperations('setMany'));

  it('rejects an edit with its reason and leaves the state unchanged', async () => {
    const stateBefore = app.getState();
    await expect(app.updateProperty(FIRST_ID, { name: 'Edited' })).rejects.toMatchObject({
      reason: 'diskFull',
    });
    expect(app.getState()).toBe(stateBefore);
  });

  it('removes the file of a photo whose record could not be written', async () => {
    await expect(app.addPhotos(SECOND_ID, [IMAGE])).rejects.toThrow(StorageError);
    expect(phone.photoFiles.files.size).toBe(1);
  });

  it('still deletes a property that is in Compare', async () => {
    restoreStorage();
    await app.toggleCompare(FIRST_ID);
    failOperations('setMany');
    await app.deleteProperty(FIRST_ID);
    const state = (await phone.startApp()).getState();
    expect(Object.keys(state.properties)).toEqual([SECOND_ID]);
    expect(state.settings.compareIds).toEqual([]);
  });

  it('makes a result that cannot be stored an error without a level, and requests it once', async () => {
    failOperations('setMany', (key) => !key.startsWith('property:'));
    phone.clearLogs();
    await app.updateProperty(FIRST_ID, { lat: 35.7 });
    await jest.advanceTimersByTimeAsync(600_000);
    expect(app.getPublicData(FIRST_ID).hazards.flood).toMatchObject({ state: 'error', level: null });
    expect(phone.ministry.requests).toHaveLength(6);
  });

  it('keeps a hazard level whose surroundings cannot be stored', async () => {
    await app.completeHazardGrid(FIRST_ID, 'flood');
    expect(app.getPublicData(FIRST_ID).hazards.flood).toMatchObject({ state: 'ok', level: 3 });
  });

  it('shows a result when only its cache entry cannot be stored', async () => {
    failOperations('setMany', (key) => key.startsWith('cache:'));
    await app.updateProperty(FIRST_ID, { lat: 35.7 });
    await settleBackgroundWork();
    expect(app.getPublicData(FIRST_ID).hazards.flood).toMatchObject({ state: 'ok', level: 3 });
  });
});

it('fetches a corrupt cache entry again without reporting it', async () => {
  phone.storage.entries.set('cache:sales:13108:2025#0', '{');
  app = await phone.startApp();
  phone.clearLogs();
  await app.addProperty(buildUuid(9), buildPropertyDetails());
  expect(phone.ministry.requests).toMatchObject([{ kind: 'sales', year: 2025 }]);
  expect(app.getState().unreadableRecords).toEqual([]);
});

it('keeps a key of an unknown kind', async () => {
  phone.storage.entries.set('viewing:1', NEWER_VALUE);
  await (await phone.startApp()).clearCache();
  expect(phone.storage.entries.get('viewing:1')).toBe(NEWER_VALUE);
});
