import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';
import { useAppContext } from './useAppContext';
import { useRunAction } from './useRunAction';

/** Fetches a property's public data again, and says why when no request can be sent. */
export function useRefreshProperty(propertyId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { actions, connection } = useAppContext().stores;
  const runAction = useRunAction();
  return async () => {
    const { isOnline, apiKeyStatus } = connection.getState();
    if (apiKeyStatus === 'missing') showToast('info', t('detail.snapshot.keyMissing'));
    else if (!isOnline) showToast('info', t('common.offline'));
    await runAction(() => actions.refreshProperty(propertyId));
  };
}
