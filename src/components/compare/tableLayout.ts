export const TABLE_MARGIN = 10;
export const TABLE_PADDING = 6;
const LABEL_WIDTH = 88;

/** Holds "¥1,068,571" in bold beside the best mark. */
const MIN_COLUMN_WIDTH = 88;
const MIN_LARGE_TEXT_COLUMN_WIDTH = 116;

export interface TableLayout {
  /** `null` puts each label above its row, which leaves the full width to the columns. */
  labelWidth: number | null;
  hasWideColumns: boolean;
}

/** The table never scrolls sideways, so every column and every row label is always visible. */
export function getTableLayout(windowWidth: number, fontScale: number, columnCount: number): TableLayout {
  const contentWidth = (windowWidth - 2 * (TABLE_MARGIN + TABLE_PADDING)) / fontScale;
  const hasSideLabels = (contentWidth - LABEL_WIDTH) / columnCount >= MIN_COLUMN_WIDTH;
  const columnWidth = (contentWidth - (hasSideLabels ? LABEL_WIDTH : 0)) / columnCount;
  return {
    labelWidth: hasSideLabels ? LABEL_WIDTH * fontScale : null,
    hasWideColumns: columnWidth >= MIN_LARGE_TEXT_COLUMN_WIDTH,
  };
}
