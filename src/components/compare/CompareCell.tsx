import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { BestMark } from './BestMark';
import { CellValue, type CellValueProps } from './CellValue';

interface CompareCellProps extends CellValueProps {
  /** The row, the property and the value, which screen readers announce as one element. */
  label: string;
}

export function CompareCell({ label, ...valueProps }: CompareCellProps): ReactElement {
  const { isBest, detail, caveats = [] } = valueProps.cell;
  const surfaceClass = isBest ? 'bg-positive-soft' : 'bg-transparent';
  return (
    <View accessible role="img" aria-label={label} className="flex-1 px-px">
      <View className={`rounded-[10px] py-[5px] ${surfaceClass}`}>
        <View className="items-center">
          <CellValue {...valueProps} />
        </View>
        {detail !== undefined && (
          <Text variant="tag" tone="muted" numberOfLines={4} className="px-0.5 text-center">
            {detail}
          </Text>
        )}
        {caveats.map((caveat) => (
          <Text key={caveat} variant="tag" tone="accentText" className="text-center">
            {caveat}
          </Text>
        ))}
        {isBest && (
          <View className="absolute -right-0.5 -top-1.5">
            <BestMark />
          </View>
        )}
      </View>
    </View>
  );
}
