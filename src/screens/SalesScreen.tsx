import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SalesList } from '../components/market/SalesList';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ScrollBody, StackScreen } from '../components/ui/Screen';
import { Skeleton, SkeletonBlock } from '../components/ui/Skeleton';
import { selectComparables } from '../domain/market/comparables';
import { useAssessment } from '../hooks/useAssessment';
import { useCachedSales } from '../hooks/useCachedSales';
import { useRefreshProperty } from '../hooks/useRefreshProperty';
import { useSnapshotStatus } from '../hooks/useSnapshotStatus';
import type { ScreenProps } from '../types/navigation.types';
import type { Assessment } from '../types/score.types';

interface ContentProps {
  assessment: Assessment;
}

export function SalesScreen({ route }: ScreenProps<'Sales'>): ReactElement {
  const { t } = useTranslation();
  const assessment = useAssessment(route.params.propertyId);
  return (
    <StackScreen title={t('market.sales.title')}>
      {assessment && <SalesContent assessment={assessment} />}
    </StackScreen>
  );
}

function SalesContent({ assessment }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const { id: propertyId, builtYear } = assessment.property;
  const cachedSales = useCachedSales(propertyId, assessment.publicData.market);
  const salesData = cachedSales.kind === 'loaded' ? cachedSales.salesData : null;
  const sales = useMemo(
    () => salesData && selectComparables(salesData, builtYear).sales,
    [salesData, builtYear],
  );

  if (cachedSales.kind === 'loading') return <SalesSkeleton />;
  if (sales === null) return <MissingSales assessment={assessment} />;
  if (sales.length === 0)
    return <EmptyState icon="chart-scatter-plot" title={t('market.insufficient.title')} />;
  return <SalesList assessment={assessment} sales={sales} />;
}

function SalesSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <Skeleton label={t('common.loading')}>
        <SkeletonBlock className="h-80" />
        <SkeletonBlock className="mt-6 h-9 w-2/3" />
        <SkeletonBlock className="mt-4 h-48" />
      </Skeleton>
    </ScrollBody>
  );
}

/** An export holds each property's summary but not the sales behind it. */
function MissingSales({ assessment }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const status = useSnapshotStatus(assessment.publicData.market);
  const refreshProperty = useRefreshProperty(assessment.property.id);
  const hasFetchIssue = status !== 'settled' && status !== 'loading';
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('market.sales.missing.title')}
      message={hasFetchIssue ? t(`detail.snapshot.${status}`) : t('market.sales.missing.message')}
    >
      <Button
        label={t('market.sales.missing.action')}
        icon="refresh"
        isBusy={status === 'loading'}
        onPress={() => void refreshProperty()}
      />
    </EmptyState>
  );
}
