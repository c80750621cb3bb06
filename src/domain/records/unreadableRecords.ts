import type { UnreadableRecord } from '../../types/notebook.types';

/** Each name is also the prefix of its records' storage keys. */
export const RECORD_KIND_NAMES = ['property', 'note', 'photo', 'publicData', 'settings'] as const;
export type RecordKindName = (typeof RECORD_KIND_NAMES)[number];

interface UnreadableGroup {
  kindName: RecordKindName;
  reason: UnreadableRecord['reason'];
  count: number;
}

const REASONS = ['corrupt', 'newerVersion', 'readFailed'] as const;

/** One group for each combination of kind and reason that occurs. */
export function groupUnreadableRecords(records: UnreadableRecord[]): UnreadableGroup[] {
  return RECORD_KIND_NAMES.flatMap((kindName) =>
    REASONS.map((reason) => ({
      kindName,
      reason,
      count: records.filter((record) => record.key.startsWith(kindName) && record.reason === reason).length,
    })),
  ).filter(({ count }) => count > 0);
}
