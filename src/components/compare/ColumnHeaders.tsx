import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Property } from '../../types/property.types';
import { PropertyCover } from '../property/PropertyCover';
import { Text } from '../ui/Text';
import type { TableLayout } from './tableLayout';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** Tells apart two units of one building, which share a name. */
function FloorTag({ floor }: { floor: number }): ReactElement {
  const formatter = useFormatter();
  return (
    <View
      className="absolute left-1 top-1 rounded-full bg-panel-deep px-1.5"
      style={{ pointerEvents: 'none' }}
    >
      <Text variant="tag" isBold tone="onPanel" maxFontSizeMultiplier={1}>
        {formatter.formatFloor(floor)}
      </Text>
    </View>
  );
}

interface ColumnHeadersProps {
  properties: Property[];
  layout: TableLayout;
}

export function ColumnHeaders({ properties, layout }: ColumnHeadersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const coverClass = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT ? 'h-14' : 'h-9';
  return (
    <View className="flex-row pb-1.5 pt-2.5" style={{ paddingLeft: layout.labelWidth }}>
      {properties.map((property) => (
        <View key={property.id} className="mx-[3px] flex-1">
          <Pressable
            role="button"
            aria-label={t('compare.openDetail', { name: property.name })}
            onPress={() => navigation.navigate('Detail', { propertyId: property.id })}
            className="gap-1 active:opacity-60"
          >
            <PropertyCover property={property} className={`rounded-[14px] ${coverClass}`} />
            <Text
              variant={layout.hasWideColumns ? 'caption' : 'tag'}
              isBold
              numberOfLines={2}
              className="text-center"
            >
              {property.name}
            </Text>
          </Pressable>
          {property.floor !== null && <FloorTag floor={property.floor} />}
        </View>
      ))}
    </View>
  );
}
