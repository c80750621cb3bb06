import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageError } from '../utils/errors';
import { showToast } from '../utils/showToast';

/** Runs `action`, shows its failure as a toast, and resolves with whether it succeeded. */
type RunAction = (action: () => Promise<unknown>) => Promise<boolean>;

export function useRunAction(): RunAction {
  const { t } = useTranslation();
  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        showToast('error', t(`common.errors.${error instanceof StorageError ? error.reason : 'unexpected'}`));
        return false;
      }
    },
    [t],
  );
}
