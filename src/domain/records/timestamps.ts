/** The `updatedAt` of a default that was never saved. Any saved or imported record is newer. */
export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

export function compareTimestamps(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

export function isLater(timestamp: string, reference: string): boolean {
  return compareTimestamps(timestamp, reference) > 0;
}

/** Later than `previous` even if the clock moved back, so that the latest edit wins a merge. */
export function getNextTimestamp(previous: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}
