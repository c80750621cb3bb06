import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';
import { useAppContext } from './useAppContext';

interface NotebookReload {
  isReloading: boolean;
  reloadNotebook: () => void;
}

/** Reads storage again and reports the outcome, since a repeated failure changes nothing on the screen. */
export function useReloadNotebook(): NotebookReload {
  const { t } = useTranslation();
  const { stores } = useAppContext();
  const [isReloading, setIsReloading] = useState(false);

  async function reloadNotebook(): Promise<void> {
    setIsReloading(true);
    await stores.actions.loadNotebook();
    setIsReloading(false);
    const { loadStatus, unreadableRecords } = stores.notebook.getState();
    if (loadStatus === 'failed') showToast('error', t('recovery.loadFailed.stillFailing'));
    else if (unreadableRecords.length > 0) showToast('error', t('recovery.unreadable.stillUnreadable'));
    else showToast('success', t('recovery.loaded'));
  }

  return { isReloading, reloadNotebook: () => void reloadNotebook() };
}
