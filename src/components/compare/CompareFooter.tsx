import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeCostAssumptions, describeFetchDate } from '../../domain/comparison/footer';
import { useComparisonContext } from '../../hooks/useComparisonContext';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Assessment } from '../../types/score.types';
import { Disclaimer } from '../property/Disclaimer';
import { Footnote } from '../ui/Footnote';
import { Notice } from '../ui/Notice';

export function CompareFooter({ assessments }: { assessments: Assessment[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const context = useComparisonContext();
  const fetchDate = describeFetchDate(assessments, context);
  return (
    <View className="gap-3 px-5 pb-6 pt-4">
      <Notice
        icon="bank-outline"
        message={describeCostAssumptions(context)}
        action={{ label: t('compare.editLoan'), onPress: () => navigation.navigate('Loan') }}
      />
      <Footnote icon="check-circle-outline" text={t('compare.explanation')} />
      {fetchDate !== null && <Footnote icon="calendar-outline" text={fetchDate} />}
      <Disclaimer />
    </View>
  );
}
