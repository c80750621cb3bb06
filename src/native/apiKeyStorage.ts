import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { ApiKeyStorage } from '../types/device.types';
import { StorageError } from '../utils/errors';

const SERVICE = 'app.sumikurabe.mlit-api-key';
const ACCOUNT_NAME = 'user';

export const apiKeyStorage: ApiKeyStorage = {
  async readKey() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async saveKey(apiKey) {
    const result = await setGenericPassword(ACCOUNT_NAME, apiKey, {
      service: SERVICE,
      // iOS: the item enters neither iCloud Keychain nor a backup that another device can restore.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: the cipher without a biometric prompt, whose permissions the manifest removes.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new StorageError('writeFailed', `The keychain did not store service=${SERVICE}.`);
  },

  async deleteKey() {
    await resetGenericPassword({ service: SERVICE });
  },
};
