import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ComparedCell } from '../../types/comparison.types';
import { ScoreRing } from '../charts/ScoreRing';
import { Text } from '../ui/Text';
import { BestMark } from './BestMark';

interface CompareCellProps {
  cell: ComparedCell;
  /** The row, the property and the value, for screen readers. */
  label: string;
  hasRing: boolean;
  isWide: boolean;
}

function CellValue({ cell, label, hasRing, isWide }: CompareCellProps): ReactElement {
  if (hasRing && typeof cell.value === 'number')
    return <ScoreRing score={cell.value} label={label} size="small" />;
  const knownTone = cell.isBest ? 'positive' : 'body';
  return (
    <Text
      variant={isWide ? 'body' : 'caption'}
      isBold={cell.isBest}
      tone={cell.value === null ? 'muted' : knownTone}
      // A figure shrinks under large system text instead of breaking between digits.
      numberOfLines={typeof cell.value === 'number' ? 1 : 2}
      adjustsFontSizeToFit
      className="text-center"
    >
      {cell.text}
    </Text>
  );
}

export function CompareCell(props: CompareCellProps): ReactElement {
  const { cell, label } = props;
  return (
    <View accessible role="img" aria-label={label} className="flex-1 px-px">
      <View
        aria-hidden
        className={`min-h-7 grow items-center justify-center rounded-[10px] py-1 ${cell.isBest ? 'bg-positive-soft' : 'bg-transparent'}`}
      >
        <CellValue {...props} />
        {cell.detail !== undefined && (
          <Text variant="tag" tone="muted" numberOfLines={4} className="text-center">
            {cell.detail}
          </Text>
        )}
        {cell.caveats?.map((caveat) => (
          <Text key={caveat} variant="tag" tone="accentText" className="text-center">
            {caveat}
          </Text>
        ))}
        {cell.isBest && (
          <View className="absolute -top-1 right-0">
            <BestMark />
          </View>
        )}
      </View>
    </View>
  );
}
