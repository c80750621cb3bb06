import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COST_COLOR_CLASSES, MISSING_COST_CLASS, type CostItem } from './costItems';

interface CostBarProps {
  items: CostItem[];
  /** Empty space at the end, which puts this bar on the scale of a longer one. */
  remainderYen?: number;
}

/** Decorative: the amounts stand beside it as text. */
export function CostBar({ items, remainderYen = 0 }: CostBarProps): ReactElement {
  const visibleItems = items.filter(({ amountYen }) => amountYen !== 0);
  return (
    <View aria-hidden className="h-3 flex-row gap-0.5">
      {visibleItems.map(({ field, amountYen }) =>
        amountYen === null ? (
          <View key={field} className={`w-6 rounded ${MISSING_COST_CLASS}`} />
        ) : (
          <View
            key={field}
            className={`min-w-1 rounded ${COST_COLOR_CLASSES[field]}`}
            style={{ flex: amountYen }}
          />
        ),
      )}
      {remainderYen > 0 && <View style={{ flex: remainderYen }} />}
    </View>
  );
}
