import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { formatArea } from '../../i18n/formatNumber';
import type { Property } from '../../types/property.types';
import { PropertyCover } from '../property/PropertyCover';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface SelectionRowProps {
  property: Property;
  isSelected: boolean;
  onToggle: (propertyId: string) => void;
}

export function SelectionRow({ property, isSelected, onToggle }: SelectionRowProps): ReactElement {
  const formatter = useFormatter();
  const { id, name, askingPriceYen, areaM2, floor } = property;
  const facts = [formatter.formatPrice(askingPriceYen), formatArea(areaM2)];
  if (floor !== null) facts.push(formatter.formatFloor(floor));
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(id)}
      className="flex-row items-center gap-3 px-5 py-2 active:opacity-60"
    >
      <PropertyCover property={property} className="h-12 w-12 rounded-[14px]" />
      <View className="flex-1">
        <Text isBold numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.join(' · ')}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Pressable>
  );
}
