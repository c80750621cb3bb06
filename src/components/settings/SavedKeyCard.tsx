import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../hooks/useAppContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRunAction } from '../../hooks/useRunAction';
import { showToast } from '../../utils/showToast';
import { ConfirmDialog } from '../ui/Dialog';
import { MessageCard } from '../ui/MessageCard';

export function SavedKeyCard({ isRejected }: { isRejected: boolean }): ReactElement {
  const { t } = useTranslation();
  const { deleteApiKey } = useActions();
  const runAction = useRunAction();
  const dialog = useDisclosure();

  async function removeKey(): Promise<void> {
    if (await runAction(deleteApiKey)) showToast('success', t('settings.apiKey.removed'));
  }

  return (
    <>
      <MessageCard
        icon={isRejected ? 'key-alert-outline' : 'check'}
        tone={isRejected ? 'negative' : 'positive'}
        title={t(isRejected ? 'settings.apiKey.rejectedTitle' : 'settings.apiKey.savedTitle')}
        message={t(isRejected ? 'settings.apiKey.rejectedMessage' : 'settings.apiKey.savedMessage')}
        action={{ label: t('settings.apiKey.remove'), icon: 'trash-can-outline', onPress: dialog.open }}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('settings.apiKey.removeTitle')}
        message={t('settings.apiKey.removeMessage')}
        confirmLabel={t('settings.apiKey.removeConfirm')}
        onConfirm={() => void removeKey()}
      />
    </>
  );
}
