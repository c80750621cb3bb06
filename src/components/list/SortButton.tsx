import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useNotebook } from '../../hooks/useAppContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRunAction } from '../../hooks/useRunAction';
import { LIST_SORTS } from '../../types/settings.types';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';

export function SortButton(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const runAction = useRunAction();
  const currentSort = useNotebook((state) => state.settings.listSort);
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="sort-variant" label={t('list.sort.title')} onPress={sheet.open} />
      <OptionSheet
        title={t('list.sort.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={LIST_SORTS.map((sort) => ({
          value: sort,
          label: t(`list.sort.${sort}.label`),
          description: t(`list.sort.${sort}.order`),
        }))}
        value={currentSort}
        onChange={(listSort) => void runAction(() => updateSettings({ listSort }))}
      />
    </>
  );
}
