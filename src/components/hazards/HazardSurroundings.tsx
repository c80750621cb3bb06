import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createUnreadGrid, isGridComplete } from '../../domain/hazards/hazardGrid';
import { useCanFetch } from '../../hooks/useAppContext';
import { useHazardGrid } from '../../hooks/useHazardGrid';
import { NARROW_SCREEN_WIDTH } from '../../theme/tokens';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { HazardMap } from './HazardMap';
import { HazardMeaning, type HazardProps } from './HazardMeaning';
import { MapLegend } from './MapLegend';

const MAP_SIZE = 136;
const STACKED_MAP_SIZE = 240;
const UNREAD_GRID = createUnreadGrid();

/** The map of an expanded row. Mounting it fetches the neighbouring tiles. */
export function HazardSurroundings({ property, info }: HazardProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const canFetch = useCanFetch();
  const { grid: loadedGrid, isLoading, retry } = useHazardGrid(property.id, info);
  const grid = loadedGrid ?? UNREAD_GRID;
  const isStacked = width / fontScale < NARROW_SCREEN_WIDTH;
  const size = isStacked ? STACKED_MAP_SIZE : MAP_SIZE;
  const isMapPending = isLoading && loadedGrid === null;
  const isIncomplete = !isGridComplete(grid);

  return (
    <View className="gap-3">
      <View className={isStacked ? 'gap-3' : 'flex-row gap-3.5'}>
        {isMapPending ? (
          <Skeleton label={t('hazards.map.loading')}>
            <View className="rounded-field bg-track" style={{ width: size, height: size }} />
          </Skeleton>
        ) : (
          <HazardMap hazard={info.hazard} grid={grid} size={size} />
        )}
        {isStacked && !isMapPending && <MapLegend hazard={info.hazard} grid={grid} />}
        <View className={isStacked ? '' : 'flex-1'}>
          <HazardMeaning property={property} info={info} />
        </View>
      </View>
      {!isStacked && !isMapPending && <MapLegend hazard={info.hazard} grid={grid} />}
      {isIncomplete && isLoading && !isMapPending && (
        <Text variant="caption" tone="muted">
          {t('hazards.map.loading')}
        </Text>
      )}
      {isIncomplete && !isLoading && (
        <Notice
          message={t(loadedGrid === null ? 'hazards.map.unavailable' : 'hazards.map.incomplete')}
          action={canFetch ? { label: t('common.retry'), onPress: retry } : undefined}
        />
      )}
    </View>
  );
}
