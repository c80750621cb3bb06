import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { apiKeyStorage } from './apiKeyStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const SERVICE = 'app.sumikurabe.mlit-api-key';

describe('apiKeyStorage', () => {
  it('reads the stored key', async () => {
    getGenericPassword.mockResolvedValue({ username: 'user', password: 'abc', service: SERVICE });

    expect(await apiKeyStorage.readKey()).toBe('abc');
  });

  it('reads null when the keychain has no item', async () => {
    getGenericPassword.mockResolvedValue(false);

    expect(await apiKeyStorage.readKey()).toBeNull();
  });

  it('stores the key for this device only, without a biometric prompt', async () => {
    setGenericPassword.mockResolvedValue({ service: SERVICE });

    await apiKeyStorage.saveKey('abc');

    expect(setGenericPassword).toHaveBeenCalledWith('user', 'abc', {
      service: SERVICE,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('rejects when the keychain does not store the key', async () => {
    setGenericPassword.mockResolvedValue(false);

    await expect(apiKeyStorage.saveKey('abc')).rejects.toMatchObject({ reason: 'writeFailed' });
  });

  it('deletes the item of its own service', async () => {
    await apiKeyStorage.deleteKey();

    expect(resetGenericPassword).toHaveBeenCalledWith({ service: SERVICE });
  });
});
