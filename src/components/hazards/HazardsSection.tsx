import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPoint } from '../../domain/geo/point';
import { getUsualErrorM } from '../../domain/hazards/pointAccuracy';
import { areHazardsPartial } from '../../domain/scores/coverage';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { HAZARD_KINDS } from '../../types/hazard.types';
import type { Assessment } from '../../types/score.types';
import { MissingLocationCard } from '../detail/MissingLocationCard';
import { FetchedDate } from '../detail/SnapshotAge';
import { SnapshotPlaceholder } from '../detail/SnapshotPlaceholder';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { TextLink } from '../ui/TextLink';
import { HazardNotices } from './HazardNotices';
import { HazardRow } from './HazardRow';
import { PointFootnote } from './PointFootnote';
import { RowSkeleton } from './RowSkeleton';

export function HazardsSection({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { property, publicData, knownHazardCount } = assessment;
  const propertyId = property.id;
  const title = t('hazards.title');
  const hazards = HAZARD_KINDS.map((hazard) => publicData.hazards[hazard]);
  const hazardsByAge = sortBy(hazards, [({ fetchedAt }) => fetchedAt ?? '']);
  const oldestResult = hazardsByAge.find(({ fetchedAt }) => fetchedAt !== null);

  if (getPoint(property) === null) {
    return (
      <Section title={title}>
        <MissingLocationCard property={property} />
      </Section>
    );
  }

  if (oldestResult === undefined) {
    const snapshot = hazards.find(({ state }) => state === 'pending') ?? publicData.hazards.flood;
    return (
      <Section title={title}>
        <SnapshotPlaceholder propertyId={propertyId} snapshot={snapshot}>
          <Card className="gap-6">
            {HAZARD_KINDS.map((hazard) => (
              <RowSkeleton key={hazard} />
            ))}
          </Card>
        </SnapshotPlaceholder>
      </Section>
    );
  }

  const isPartial = areHazardsPartial(assessment);
  const fetchedDate = <FetchedDate snapshot={oldestResult} />;
  const partialLabel = t('hazards.partial', { knownCount: knownHazardCount, totalCount: hazards.length });
  return (
    <Section title={title} accessory={isPartial ? <Tag tone="accent" label={partialLabel} /> : fetchedDate}>
      <HazardNotices propertyId={propertyId} hazards={hazardsByAge} />
      <Card padding="rows">
        <DividedList key={publicData.pointKey}>
          {hazards.map((info) => (
            <HazardRow key={info.hazard} property={property} info={info} />
          ))}
        </DividedList>
      </Card>
      <View>
        <PointFootnote property={property} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 pl-6 pr-1">
          {isPartial && fetchedDate}
          {getUsualErrorM(property.locationPrecision) !== null && (
            <TextLink
              label={t('hazards.point.correct')}
              onPress={() =>
                navigation.navigate('Edit', { mode: 'existing', propertyId, initialSection: 'location' })
              }
            />
          )}
        </View>
      </View>
    </Section>
  );
}
