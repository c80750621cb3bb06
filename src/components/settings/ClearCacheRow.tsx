import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../hooks/useAppContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRunAction } from '../../hooks/useRunAction';
import { showToast } from '../../utils/showToast';
import { ConfirmDialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';

export function ClearCacheRow(): ReactElement {
  const { t } = useTranslation();
  const { clearCache } = useActions();
  const runAction = useRunAction();
  const dialog = useDisclosure();

  async function confirmClear(): Promise<void> {
    if (await runAction(clearCache)) showToast('success', t('settings.cache.cleared'));
  }

  return (
    <>
      <ListRow
        icon="broom"
        title={t('settings.cache.title')}
        subtitle={t('settings.cache.subtitle')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        icon="broom"
        title={t('settings.cache.confirmTitle')}
        message={t('settings.cache.confirmMessage')}
        confirmLabel={t('settings.cache.confirm')}
        onConfirm={() => void confirmClear()}
      />
    </>
  );
}
