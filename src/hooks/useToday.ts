import dayjs from 'dayjs';
import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from './useAppContext';

/** The start of the current local day. Its identity changes only with the day. */
export function useToday(): Date {
  const { appLifecycle, clock } = useServices();
  const startOfDayMs = useSyncExternalStore(appLifecycle.subscribeToForeground, () =>
    dayjs(clock.getNow()).startOf('day').valueOf(),
  );
  return useMemo(() => new Date(startOfDayMs), [startOfDayMs]);
}
