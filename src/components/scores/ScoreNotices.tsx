import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOverallPartial } from '../../domain/scores/coverage';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Assessment } from '../../types/score.types';
import { Footnote } from '../ui/Footnote';
import { Notice } from '../ui/Notice';

/** Why the overall score is missing, or may be too high. */
export function ScoreNotices({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      {assessment.scores.overall === null && (
        <Notice
          tone="accent"
          message={t('scores.noOverall')}
          action={{
            label: t('scores.changeWeights'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Settings' }),
          }}
        />
      )}
      {assessment.property.landTenure === 'leasehold' && assessment.scores.value !== null && (
        <Footnote icon="alert-outline" text={t('scores.value.leasehold')} />
      )}
      {isOverallPartial(assessment) && <Footnote icon="information-outline" text={t('scores.partialNote')} />}
    </>
  );
}
