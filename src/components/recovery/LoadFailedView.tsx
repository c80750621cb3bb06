import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReloadNotebook } from '../../hooks/useReloadNotebook';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RecoveryPage } from './RecoveryPage';

export function LoadFailedView(): ReactElement {
  const { t } = useTranslation();
  const { isReloading, reloadNotebook } = useReloadNotebook();
  return (
    <RecoveryPage
      icon="book-alert-outline"
      title={t('recovery.loadFailed.title')}
      message={t('recovery.loadFailed.message')}
    >
      <Button icon="refresh" label={t('common.retry')} isBusy={isReloading} onPress={reloadNotebook} />
      <Notice tone="accent" message={t('recovery.loadFailed.uninstallWarning')} />
    </RecoveryPage>
  );
}
