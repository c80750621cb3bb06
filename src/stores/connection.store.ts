import { createStore, type StoreApi } from 'zustand';
import type { RequestGate } from '../types/refresh.types';
import type { Services } from '../types/services.types';
import type { ConnectionState, PublicDataActions } from '../types/stores.types';
import { PublicDataError } from '../utils/errors';

interface Connection extends RequestGate, Pick<PublicDataActions, 'saveApiKey' | 'deleteApiKey'> {
  store: StoreApi<ConnectionState>;
  loadApiKey: () => Promise<void>;
  /** While disabled, no request is sent or repeated. */
  setEnabled: (isEnabled: boolean) => void;
  setDeviceOnline: (isOnline: boolean) => void;
  /** Lets the next request try a key that the ministry rejected. */
  clearKeyRejection: () => void;
  setReachable: (isReachable: boolean) => void;
}

function getFailure(error: unknown): PublicDataError['reason'] {
  return error instanceof PublicDataError ? error.reason : 'malformed';
}

export function createConnection(services: Services, onUnreachable: () => void): Connection {
  const { apiKeyStorage, buildConfig, publicDataClient } = services;
  const store = createStore<ConnectionState>(() => ({
    isOnline: true,
    apiKeyStatus: 'loading',
    apiKeySource: null,
  }));
  // The key stays out of the store, where any component could read it.
  let apiKey: string | null = null;
  let isDeviceOnline = true;
  let isEnabled = true;
  /** Changes with the key and with the network. A failure under an earlier revision proves nothing. */
  let revision = 0;

  function setUserKey(userKey: string | null): void {
    apiKey = buildConfig.publisherApiKey ?? userKey;
    revision += 1;
    const apiKeySource = buildConfig.publisherApiKey === null ? 'user' : 'publisher';
    store.setState(
      apiKey ? { apiKeyStatus: 'available', apiKeySource } : { apiKeyStatus: 'missing', apiKeySource: null },
    );
  }

  function setReachable(isReachable: boolean): void {
    const isOnline = isDeviceOnline && isReachable;
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  }

  function canSendRequests(): boolean {
    return isEnabled && isDeviceOnline && store.getState().apiKeyStatus === 'available';
  }

  const sendRequest: RequestGate['sendRequest'] = async (request) => {
    if (!apiKey || !canSendRequests()) return { failure: 'pending' };
    const sentRevision = revision;
    try {
      const value = await request(apiKey);
      setReachable(true);
      return { value };
    } catch (error) {
      if (revision !== sentRevision) return sendRequest(request);
      const failure = getFailure(error);
      setReachable(failure !== 'unreachable');
      if (failure === 'unreachable') onUnreachable();
      if (failure === 'keyRejected') store.setState({ apiKeyStatus: 'rejected' });
      return { failure: failure === 'unreachable' || failure === 'keyRejected' ? 'pending' : 'error' };
    }
  };

  return {
    store,
    canSendRequests,
    sendRequest,
    setReachable,

    async loadApiKey() {
      setUserKey(await apiKeyStorage.readKey().catch(() => null));
    },

    setEnabled(newValue) {
      isEnabled = newValue;
      revision += 1;
    },

    setDeviceOnline(isOnline) {
      if (isOnline !== isDeviceOnline) revision += 1;
      isDeviceOnline = isOnline;
      setReachable(true);
    },

    clearKeyRejection() {
      if (store.getState().apiKeyStatus === 'rejected') store.setState({ apiKeyStatus: 'available' });
    },

    async saveApiKey(enteredKey) {
      const userKey = enteredKey.trim();
      if (userKey === '') return 'rejected';
      try {
        await publicDataClient.verifyApiKey(userKey);
      } catch (error) {
        return getFailure(error) === 'keyRejected' ? 'rejected' : 'unreachable';
      }
      await apiKeyStorage.saveKey(userKey);
      setUserKey(userKey);
      return 'saved';
    },

    async deleteApiKey() {
      await apiKeyStorage.deleteKey();
      setUserKey(null);
    },
  };
}
