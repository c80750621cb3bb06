import { useTranslation } from 'react-i18next';
import { MAX_COMPARE_COUNT } from '../config/limits';
import { showToast } from '../utils/showToast';
import { useActions } from './useAppContext';
import { useRunAction } from './useRunAction';

/** Adds a property to Compare or removes it, and says why when it cannot be added. */
export function useToggleCompare(): (propertyId: string) => void {
  const { t } = useTranslation();
  const { toggleCompare } = useActions();
  const runAction = useRunAction();
  return (propertyId) =>
    void runAction(async () => {
      const outcome = await toggleCompare(propertyId);
      if (outcome === 'full') showToast('info', t('detail.compare.full', { maxCount: MAX_COMPARE_COUNT }));
    });
}
