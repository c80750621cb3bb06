import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';
import { useActions } from './useAppContext';
import { useRunAction } from './useRunAction';

/** Archives a property, and shows the outcome as a toast. */
export function useArchiveProperty(propertyId: string): () => void {
  const { t } = useTranslation();
  const { updateProperty } = useActions();
  const runAction = useRunAction();
  return () =>
    void runAction(async () => {
      await updateProperty(propertyId, { status: 'archived' });
      showToast('success', t('detail.menu.archived'));
    });
}
