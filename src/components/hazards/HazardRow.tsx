import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { describeHazardZone, describeNearby } from '../../domain/hazards/describeHazard';
import { isWorseNearby } from '../../domain/hazards/pointAccuracy';
import { isOutOfDate } from '../../domain/publicData/snapshots';
import { useServices } from '../../hooks/useAppContext';
import { useSnapshotStatus } from '../../hooks/useSnapshotStatus';
import type { HazardInfo } from '../../types/publicData.types';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { HAZARD_ICONS } from './hazardIcons';
import { HazardMeaning, type HazardProps } from './HazardMeaning';
import { HazardSurroundings } from './HazardSurroundings';
import { LevelMeter } from './LevelMeter';

function useResultText(info: HazardInfo): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const status = useSnapshotStatus(info);
  if (info.fetchedAt !== null) {
    const zone = describeHazardZone(info, t);
    return isOutOfDate(info, clock.getNow()) ? t('hazards.row.outOfDate', { zone }) : zone;
  }
  if (info.state === 'error') return t('hazards.row.failed');
  return t(status === 'loading' ? 'hazards.row.loading' : 'detail.snapshot.notChecked');
}

function LevelIndicator({ info }: { info: HazardInfo }): ReactElement {
  const { t } = useTranslation();
  if (info.level !== null) return <LevelMeter level={info.level} />;
  if (info.zone?.kind === 'notCovered') return <Tag label={t('common.noData')} />;
  return <Tag label={t('common.unknown')} tone={info.state === 'pending' ? 'neutral' : 'accent'} />;
}

/** An unpublished layer has nothing to draw, unless it ends within the map. */
function hasMap({ zone, nearby }: HazardInfo): boolean {
  return zone !== null && (zone.kind !== 'notCovered' || (nearby?.worstLevel ?? null) !== null);
}

export function HazardRow({ property, info }: HazardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { hazard, nearby } = info;
  const resultText = useResultText(info);
  const warning =
    nearby && isWorseNearby(info, property.locationPrecision) ? describeNearby(hazard, nearby, t) : null;
  const Details = hasMap(info) ? HazardSurroundings : HazardMeaning;

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="py-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-3">
          <IconTile icon={HAZARD_ICONS[hazard]} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="bodyLarge" isBold>
                {t(`hazards.names.${hazard}`)}
              </Text>
              <View className="-mr-1 ml-auto flex-row items-center gap-1">
                <LevelIndicator info={info} />
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="outline" />
              </View>
            </View>
            <Text variant="caption" tone="muted">
              {resultText}
            </Text>
            {warning !== null && (
              <Text variant="caption" isBold tone="accentText">
                {warning}
              </Text>
            )}
          </View>
        </View>
      </Pressable>
      {isExpanded && (
        <View className="pb-4">
          <Details property={property} info={info} />
        </View>
      )}
    </View>
  );
}
