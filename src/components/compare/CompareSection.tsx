import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeCell } from '../../domain/comparison/cells';
import type { ComparisonRow, ComparisonSection } from '../../types/comparison.types';
import type { Property } from '../../types/property.types';
import { Text } from '../ui/Text';
import { CompareCell } from './CompareCell';
import type { TableLayout } from './tableLayout';

interface ColumnProps {
  properties: Property[];
  layout: TableLayout;
}

export function CompareRow({ row, properties, layout }: ColumnProps & { row: ComparisonRow }): ReactElement {
  const { t } = useTranslation();
  const { labelWidth, hasWideColumns } = layout;
  const label = t(`compare.rows.${row.id}.label`);
  return (
    <View className={labelWidth === null ? 'gap-1 py-1' : 'flex-row items-center py-1.5'}>
      <Text aria-hidden variant="caption" tone="muted" className="pl-2" style={{ width: labelWidth }}>
        {labelWidth === null ? label : t(`compare.rows.${row.id}.shortLabel`)}
      </Text>
      <View className={labelWidth === null ? 'flex-row' : 'flex-1 flex-row'}>
        {row.cells.map((cell, index) => (
          <CompareCell
            key={properties[index]?.id}
            cell={cell}
            label={t(cell.isBest ? 'compare.bestCellLabel' : 'compare.cellLabel', {
              row: label,
              name: properties[index]?.name,
              value: describeCell(cell, { t }),
            })}
            rowId={row.id}
            isWide={hasWideColumns}
          />
        ))}
      </View>
    </View>
  );
}

export function CompareSection({
  section,
  ...columnProps
}: ColumnProps & { section: ComparisonSection }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text isBold role="heading" className="px-2 pb-1.5 pt-4">
        {t(`compare.groups.${section.group}`)}
      </Text>
      {section.rows.map((row) => (
        <View key={row.id} className="border-t border-border">
          <CompareRow row={row} {...columnProps} />
        </View>
      ))}
    </View>
  );
}
