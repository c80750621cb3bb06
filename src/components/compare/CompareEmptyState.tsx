import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_COMPARE_COUNT } from '../../config/limits';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface CompareEmptyStateProps {
  /** The only selected property, if there is one. */
  selectedName: string | undefined;
  selectableCount: number;
  onChoose: () => void;
}

export function CompareEmptyState({
  selectedName,
  selectableCount,
  onChoose,
}: CompareEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const message =
    selectedName === undefined
      ? t('compare.empty.message')
      : t('compare.empty.oneSelected', { name: selectedName });
  return (
    <EmptyState icon="compare-horizontal" title={t('compare.empty.title')} message={message}>
      {selectableCount >= MIN_COMPARE_COUNT ? (
        <Button icon="playlist-edit" label={t('compare.choose')} onPress={onChoose} />
      ) : (
        <Button
          icon="plus"
          label={t('compare.empty.addProperty')}
          onPress={() => navigation.navigate('AddFromUrl')}
        />
      )}
    </EmptyState>
  );
}
