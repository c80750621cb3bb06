import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompareEmptyState } from '../components/compare/CompareEmptyState';
import { CompareTable } from '../components/compare/CompareTable';
import { SelectionSheet } from '../components/compare/SelectionSheet';
import { ShareComparisonSheet } from '../components/share/ShareComparisonSheet';
import { IconButton } from '../components/ui/IconButton';
import { TabScreen } from '../components/ui/Screen';
import { MIN_COMPARE_COUNT } from '../config/limits';
import { matchesStatus } from '../domain/list/listProperties';
import { useNotebook } from '../hooks/useAppContext';
import { useAssessments } from '../hooks/useAssessment';
import { useDisclosure } from '../hooks/useDisclosure';

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const assessments = useAssessments(useNotebook((state) => state.settings.compareIds));
  const selectableCount = useNotebook(
    (state) => Object.values(state.properties).filter((property) => matchesStatus(property, 'all')).length,
  );
  const selectionSheet = useDisclosure();
  const shareSheet = useDisclosure();
  const hasComparison = assessments.length >= MIN_COMPARE_COUNT;

  const actions = hasComparison && (
    <>
      <IconButton icon="share-variant" label={t('compare.share')} onPress={shareSheet.open} />
      <IconButton icon="playlist-edit" label={t('compare.choose')} onPress={selectionSheet.open} />
    </>
  );
  return (
    <TabScreen title={t('common.tabs.Compare')} actions={actions}>
      {hasComparison ? (
        <CompareTable assessments={assessments} />
      ) : (
        <CompareEmptyState
          selectedName={assessments[0]?.property.name}
          selectableCount={selectableCount}
          onChoose={selectionSheet.open}
        />
      )}
      <SelectionSheet isOpen={selectionSheet.isOpen} onClose={selectionSheet.close} />
      <ShareComparisonSheet assessments={assessments} isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
    </TabScreen>
  );
}
