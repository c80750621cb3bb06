import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useNotebook } from '../../hooks/useAppContext';
import { useArchiveProperty } from '../../hooks/useArchiveProperty';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRefreshProperty } from '../../hooks/useRefreshProperty';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useRunAction } from '../../hooks/useRunAction';
import { useToggleCompare } from '../../hooks/useToggleCompare';
import type { Property } from '../../types/property.types';
import { showToast } from '../../utils/showToast';
import { ConfirmDialog } from '../ui/Dialog';
import { ActionSheet, type SheetAction } from '../ui/OptionSheet';

interface DetailMenuProps {
  property: Property;
  isOpen: boolean;
  onClose: () => void;
  onShare: () => void;
}

export function DetailMenu({ property, isOpen, onClose, onShare }: DetailMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openUrl = useOpenUrl();
  const { deleteProperty } = useActions();
  const runAction = useRunAction();
  const refreshProperty = useRefreshProperty(property.id);
  const archiveProperty = useArchiveProperty(property.id);
  const toggleCompare = useToggleCompare();
  const isCompared = useNotebook((state) => state.settings.compareIds.includes(property.id));
  const deleteDialog = useDisclosure();
  const { id, name, status, listingUrl } = property;

  async function deleteAndClose(): Promise<void> {
    await deleteProperty(id);
    navigation.popToTop();
    showToast('success', t('detail.delete.done'));
  }

  const actions = compact<SheetAction | false>([
    { icon: 'refresh', title: t('detail.menu.refresh'), onPress: () => void refreshProperty() },
    { icon: 'share-variant', title: t('detail.share'), onPress: onShare },
    listingUrl !== null && {
      icon: 'open-in-new',
      title: t('detail.menu.openListing'),
      onPress: () => openUrl(listingUrl),
    },
    isCompared && {
      icon: 'playlist-remove',
      title: t('detail.compare.remove'),
      onPress: () => toggleCompare(id),
    },
    status !== 'archived' && {
      icon: 'archive-outline',
      title: t('detail.menu.archive'),
      subtitle: t('detail.menu.archiveHint'),
      onPress: archiveProperty,
    },
    { icon: 'trash-can-outline', tone: 'negative', title: t('common.delete'), onPress: deleteDialog.open },
  ]);

  return (
    <>
      <ActionSheet title={name} actions={actions} isOpen={isOpen} onClose={onClose} />
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        onClose={deleteDialog.close}
        title={t('detail.delete.title')}
        message={t('detail.delete.message', { name })}
        confirmLabel={t('detail.delete.confirm')}
        onConfirm={() => void runAction(deleteAndClose)}
      />
    </>
  );
}
