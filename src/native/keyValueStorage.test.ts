import { clearAllMockStorages, createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { resetDisk } from '../../test/native/fakeFileSystem';
import { createKeyValueStorage } from './keyValueStorage';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../test/native/fakeFileSystem'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => {
  clearAllMockStorages();
  resetDisk();
});

describe('createKeyValueStorage', () => {
  it('reads stored values, and null for an unknown key', async () => {
    await createKeyValueStorage().setMany({ a: '1' });

    expect(await createKeyValueStorage().getMany(['a', 'b'])).toEqual({ a: '1', b: null });
  });

  it('lists the keys that remain after a removal', async () => {
    const storage = createKeyValueStorage();
    await storage.setMany({ a: '1', b: '2' });

    await storage.removeMany(['a']);

    expect(await storage.getAllKeys()).toEqual(['b']);
  });

  it.each([
    ['database or disk is full (code 13 SQLITE_FULL)', 'diskFull'],
    ['database is locked', 'writeFailed'],
  ])('converts the error "%s" to %s', async (message, reason) => {
    jest.spyOn(createAsyncStorage('notebook'), 'setMany').mockRejectedValue(new Error(message));

    await expect(createKeyValueStorage().setMany({ a: '1' })).rejects.toMatchObject({ reason });
  });
});
