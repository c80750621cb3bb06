import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createPropertySummary } from '../../domain/comparison/summary';
import { useComparisonContext } from '../../hooks/useComparisonContext';
import type { Assessment } from '../../types/score.types';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { SummaryPreview } from './SummaryPreview';

interface SharePropertySheetProps extends Omit<SheetProps, 'title'> {
  assessment: Assessment;
}

export function SharePropertySheet({ assessment, ...sheetProps }: SharePropertySheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useComparisonContext();
  return (
    <Sheet title={t('share.propertyTitle')} {...sheetProps}>
      <SummaryPreview
        propertyIds={[assessment.property.id]}
        createSummary={(notes) => createPropertySummary(assessment, notes, context)}
      />
    </Sheet>
  );
}
