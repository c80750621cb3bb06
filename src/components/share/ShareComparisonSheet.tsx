import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createComparisonCsv } from '../../domain/comparison/csv';
import { createComparisonSummary } from '../../domain/comparison/summary';
import { useServices } from '../../hooks/useAppContext';
import { useComparisonContext } from '../../hooks/useComparisonContext';
import { useRunAction } from '../../hooks/useRunAction';
import type { Assessment } from '../../types/score.types';
import { Button } from '../ui/Button';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { SummaryPreview } from './SummaryPreview';

interface ShareComparisonSheetProps extends Omit<SheetProps, 'title'> {
  assessments: Assessment[];
}

export function ShareComparisonSheet({
  assessments,
  ...sheetProps
}: ShareComparisonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const runAction = useRunAction();
  const context = useComparisonContext();
  return (
    <Sheet title={t('compare.share')} {...sheetProps}>
      <SummaryPreview
        propertyIds={assessments.map(({ property }) => property.id)}
        createSummary={(notes) => createComparisonSummary(assessments, notes, context)}
      >
        <Button
          variant="outline"
          icon="table-arrow-right"
          label={t('compare.csv.export')}
          onPress={() => void runAction(() => sharing.shareFile(createComparisonCsv(assessments, context)))}
        />
      </SummaryPreview>
    </Sheet>
  );
}
