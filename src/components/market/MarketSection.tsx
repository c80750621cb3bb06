import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_COMPARABLE_COUNT } from '../../domain/market/comparables';
import { useComparableScope } from '../../hooks/useComparableScope';
import type { Assessment } from '../../types/score.types';
import { MissingLocationCard } from '../detail/MissingLocationCard';
import { FetchedDate, OutOfDateNotice } from '../detail/SnapshotAge';
import { SnapshotPlaceholder } from '../detail/SnapshotPlaceholder';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { MarketSkeleton } from './MarketSkeleton';
import { MedianPanel } from './MedianPanel';
import { SimilarUnitsCard } from './SimilarUnitsCard';

interface MarketSectionProps {
  assessment: Assessment;
}

export function MarketSection({ assessment }: MarketSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('market.title')} accessory={<FetchedDate snapshot={assessment.publicData.market} />}>
      <MarketContent assessment={assessment} />
    </Section>
  );
}

function MarketContent({ assessment }: MarketSectionProps): ReactElement {
  const { t } = useTranslation();
  const { property, publicData, deviationPct } = assessment;
  const { market } = publicData;
  if (property.municipalityCode === null) return <MissingLocationCard property={property} />;
  if (market.fetchedAt === null) {
    return (
      <SnapshotPlaceholder propertyId={property.id} snapshot={market}>
        <MarketSkeleton />
      </SnapshotPlaceholder>
    );
  }

  const hasEvidence = market.comparableCount > 0 || market.estimate?.kind === 'available';
  return (
    <>
      <OutOfDateNotice propertyId={property.id} snapshot={market} />
      {market.medianUnitPriceYen === null || deviationPct === null ? (
        <InsufficientSalesCard assessment={assessment} />
      ) : (
        <MedianPanel
          assessment={assessment}
          medianUnitPriceYen={market.medianUnitPriceYen}
          deviationPct={deviationPct}
        />
      )}
      {hasEvidence && property.landTenure === 'leasehold' && (
        <Notice tone="accent" message={t('market.leasehold.title')} detail={t('market.leasehold.detail')} />
      )}
      {hasEvidence && <SimilarUnitsCard assessment={assessment} />}
    </>
  );
}

function InsufficientSalesCard({ assessment }: MarketSectionProps): ReactElement {
  const { t } = useTranslation();
  const { units, period } = useComparableScope(assessment);
  const count = assessment.publicData.market.comparableCount;
  const finding =
    period === null
      ? t('market.insufficient.unpublished', { municipalityName: assessment.property.municipalityName })
      : t('market.insufficient.found', { count, units, period });
  return (
    <MessageCard
      icon="chart-scatter-plot"
      title={t('market.insufficient.title')}
      message={t('market.insufficient.message', { finding, minCount: MIN_COMPARABLE_COUNT })}
    />
  );
}
