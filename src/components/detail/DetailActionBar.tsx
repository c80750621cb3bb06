import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useNotebook } from '../../hooks/useAppContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useRunAction } from '../../hooks/useRunAction';
import { useToggleCompare } from '../../hooks/useToggleCompare';
import { useIsNarrow } from '../../theme/useIsNarrow';
import type { Property } from '../../types/property.types';
import { AddPhotoSheet } from '../photos/AddPhotoSheet';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

function MainAction({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const { updateProperty } = useActions();
  const runAction = useRunAction();
  const toggleCompare = useToggleCompare();
  const isCompared = useNotebook((state) => state.settings.compareIds.includes(property.id));
  const isNarrow = useIsNarrow();
  const navigation = useRootNavigation();

  if (property.status === 'archived') {
    return (
      <Button
        label={t('detail.menu.restore')}
        icon="archive-arrow-up-outline"
        className="flex-1"
        onPress={() => void runAction(() => updateProperty(property.id, { status: 'considering' }))}
      />
    );
  }
  const icon = isCompared ? 'check' : 'compare-horizontal';
  return (
    <Button
      label={t(isCompared ? 'detail.compare.open' : 'detail.compare.add')}
      icon={isNarrow ? undefined : icon}
      variant={isCompared ? 'outline' : 'primary'}
      className="flex-1"
      onPress={() =>
        isCompared ? navigation.popTo('Tabs', { screen: 'Compare' }) : toggleCompare(property.id)
      }
    />
  );
}

export function DetailActionBar({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isNarrow = useIsNarrow();
  const photoSheet = useDisclosure();
  return (
    <ActionBar>
      <IconButton
        icon="note-plus-outline"
        isLarge={!isNarrow}
        label={t('detail.addNote')}
        onPress={() => navigation.navigate('Note', { propertyId: property.id })}
      />
      <IconButton
        icon="camera-outline"
        isLarge={!isNarrow}
        label={t('detail.addPhoto')}
        onPress={photoSheet.open}
      />
      <MainAction property={property} />
      <AddPhotoSheet propertyId={property.id} isOpen={photoSheet.isOpen} onClose={photoSheet.close} />
    </ActionBar>
  );
}
