import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme/useColors';
import type { ComparedCell, RowId } from '../../types/comparison.types';
import { HAZARD_LEVELS } from '../../types/hazard.types';
import { SCORE_AXES } from '../../types/score.types';
import { ScoreRing } from '../charts/ScoreRing';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export interface CellValueProps {
  rowId: RowId;
  cell: ComparedCell;
  isWide: boolean;
}

function ValueText({ cell, isWide }: CellValueProps): ReactElement {
  const knownTone = cell.isBest ? 'positive' : 'body';
  return (
    <Text
      variant={isWide ? 'body' : 'caption'}
      isBold={cell.isBest}
      tone={cell.value === null ? 'muted' : knownTone}
      // A figure shrinks under large system text instead of breaking between digits.
      numberOfLines={typeof cell.value === 'number' ? 1 : 3}
      adjustsFontSizeToFit
      // iOS cannot shrink a fixed line height, so a frame rounded below it would reduce the font to 4 points.
      style={{ lineHeight: undefined }}
      className="shrink text-center"
    >
      {cell.text}
    </Text>
  );
}

/** The text of a cell, with a ring or bar for a score and the level's colour for a hazard. */
export function CellValue(props: CellValueProps): ReactElement {
  const colors = useColors();
  const { rowId, cell } = props;
  if (typeof cell.value !== 'number') return <ValueText {...props} />;
  if (rowId === 'overall') return <ScoreRing score={cell.value} label={cell.text} size="small" />;
  if (SCORE_AXES.some((axis) => axis === rowId)) {
    return (
      <View className="gap-0.5 self-stretch px-3 pb-1">
        <ValueText {...props} />
        <ProgressBar percent={cell.value} />
      </View>
    );
  }
  const hazardLevel = HAZARD_LEVELS.find((level) => rowId === 'worstHazard' && level === cell.value);
  if (hazardLevel === undefined) return <ValueText {...props} />;
  return (
    <View className="flex-row items-center gap-1">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[`hazard${hazardLevel}`] }} />
      <ValueText {...props} />
    </View>
  );
}
