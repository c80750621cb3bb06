import { CACHE_LIFETIME_DAYS } from '../../config/limits';
import type { Snapshot } from '../../types/publicData.types';
import { isLater } from '../records/timestamps';

const MS_PER_DAY = 86_400_000;

/** A date more than a day ahead of `now` came from a wrong clock, so the age of its data is unknown. */
function isExpired(fetchedAt: string, now: Date): boolean {
  const ageDays = (now.getTime() - Date.parse(fetchedAt)) / MS_PER_DAY;
  return ageDays >= CACHE_LIFETIME_DAYS || ageDays < -1;
}

/** The snapshot has values, and they expired or the latest request failed. */
export function isOutOfDate(snapshot: Snapshot, now: Date): boolean {
  return snapshot.fetchedAt !== null && (snapshot.state === 'error' || isExpired(snapshot.fetchedAt, now));
}

export function needsFetch(snapshot: Snapshot, now: Date): boolean {
  return snapshot.state === 'pending' || snapshot.fetchedAt === null || isOutOfDate(snapshot, now);
}

/**
 * Whether a cached result can replace a request. It must be newer than the snapshot's own values, so that
 * a Refresh that was queued offline still reaches the ministry.
 */
export function canResolveFromCache(snapshot: Snapshot, cachedAt: string, now: Date): boolean {
  if (isExpired(cachedAt, now)) return false;
  const { fetchedAt } = snapshot;
  return fetchedAt === null || isExpired(fetchedAt, now) || isLater(cachedAt, fetchedAt);
}
