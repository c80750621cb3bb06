import type { Cell, ComparisonContext } from '../../types/comparison.types';
import type { Snapshot } from '../../types/publicData.types';
import type { Assessment } from '../../types/score.types';
import { isTownPoint } from '../hazards/pointAccuracy';
import { isOutOfDate } from '../publicData/snapshots';

export function createUnknownCell(text: string): Cell {
  return { value: null, text };
}

/** Public data that gave no value, or has not been read yet. */
export function createNoDataCell(snapshots: Snapshot[], { t }: ComparisonContext): Cell {
  const isFetched = snapshots.some(({ fetchedAt }) => fetchedAt !== null);
  return createUnknownCell(t(isFetched ? 'common.noData' : 'compare.values.notFetched'));
}

/** A fact that the user or the listing may have left blank. */
export function createFactCell<Value extends number | string>(
  value: Value | null,
  formatValue: (value: Value) => string,
  { t }: ComparisonContext,
): Cell {
  return value === null ? createUnknownCell(t('common.unknown')) : { value, text: formatValue(value) };
}

export function listPartialCaveat(missingInputs: string[], { t }: ComparisonContext): string[] {
  return missingInputs.length > 0 ? [t('common.partial')] : [];
}

export function listOutOfDateCaveat(snapshots: Snapshot[], { t, now }: ComparisonContext): string[] {
  return snapshots.some((snapshot) => isOutOfDate(snapshot, now)) ? [t('compare.caveats.outOfDate')] : [];
}

/** The ministry's sales state no tenure, so a leasehold's usual discount reads as a low price. */
export function listMarketCaveats(
  { property, publicData }: Assessment,
  context: ComparisonContext,
): string[] {
  const tenureCaveat = property.landTenure === 'leasehold' ? [context.t('compare.caveats.leasehold')] : [];
  return [...tenureCaveat, ...listOutOfDateCaveat([publicData.market], context)];
}

/** Zones change within a town, so a reading at its centre may not hold at the building. */
export function listPointCaveats(
  { property }: Assessment,
  snapshots: Snapshot[],
  context: ComparisonContext,
): string[] {
  const precisionCaveat = isTownPoint(property.locationPrecision)
    ? [context.t('compare.caveats.townCentre')]
    : [];
  return [...precisionCaveat, ...listOutOfDateCaveat(snapshots, context)];
}

/** The cell in one line of running text, such as "Level 2 (Flood, partial)". */
export function describeCell(cell: Cell, { t }: Pick<ComparisonContext, 't'>): string {
  const text = cell.fullText ?? cell.text;
  const remarks = listRemarks(cell);
  if (remarks.length === 0) return text;
  return t('compare.withRemarks', { text, remarks: remarks.join(t('compare.listSeparator')) });
}

export function listRemarks({ detail, caveats = [] }: Cell): string[] {
  return detail === undefined ? caveats : [detail, ...caveats];
}
