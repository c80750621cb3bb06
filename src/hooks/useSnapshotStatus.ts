import type { Snapshot } from '../types/publicData.types';
import { useConnection } from './useAppContext';

type SnapshotStatus = 'settled' | 'loading' | 'offline' | 'keyMissing' | 'keyRejected' | 'error';

/** What a snapshot's latest request is waiting for, if anything. */
export function useSnapshotStatus({ state }: Snapshot): SnapshotStatus {
  return useConnection(({ isOnline, apiKeyStatus }) => {
    if (state !== 'pending' && state !== 'error') return 'settled';
    if (apiKeyStatus === 'missing') return 'keyMissing';
    if (apiKeyStatus === 'rejected') return 'keyRejected';
    if (!isOnline) return 'offline';
    return state === 'error' ? 'error' : 'loading';
  });
}
