import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './Dialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set it to true after saving and before navigating, so that leaving asks nothing. */
  isSavedRef?: RefObject<boolean>;
}

/** Asks before the back button or gesture discards a screen's unsaved input. */
export function DiscardGuard({ hasChanges, isSavedRef }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef?.current) return navigation.dispatch(data.action);
    setBlockedAction(data.action);
  });

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      icon="pencil-off-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
