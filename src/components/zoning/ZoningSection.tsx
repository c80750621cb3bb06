import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPoint } from '../../domain/geo/point';
import type { Assessment } from '../../types/score.types';
import { MissingLocationCard } from '../detail/MissingLocationCard';
import { FetchedDate, OutOfDateNotice } from '../detail/SnapshotAge';
import { SnapshotPlaceholder } from '../detail/SnapshotPlaceholder';
import { PointFootnote } from '../hazards/PointFootnote';
import { RowSkeleton } from '../hazards/RowSkeleton';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { SkeletonBlock } from '../ui/Skeleton';
import { ZoningCard } from './ZoningCard';

function ZoningContent({ property, publicData: { zoning } }: Assessment): ReactElement {
  if (getPoint(property) === null) return <MissingLocationCard property={property} />;
  if (zoning.fetchedAt === null) {
    return (
      <SnapshotPlaceholder propertyId={property.id} snapshot={zoning}>
        <Card className="gap-3.5">
          <RowSkeleton />
          <SkeletonBlock className="h-9" />
          <SkeletonBlock className="h-16" />
        </Card>
      </SnapshotPlaceholder>
    );
  }
  return (
    <>
      <OutOfDateNotice propertyId={property.id} snapshot={zoning} />
      <ZoningCard zoning={zoning} />
      <PointFootnote property={property} />
    </>
  );
}

export function ZoningSection({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('zoning.title')} accessory={<FetchedDate snapshot={assessment.publicData.zoning} />}>
      <ZoningContent {...assessment} />
    </Section>
  );
}
