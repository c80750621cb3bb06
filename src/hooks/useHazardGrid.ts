import { useEffect, useState } from 'react';
import type { HazardGrid } from '../types/hazard.types';
import type { HazardInfo } from '../types/publicData.types';
import { useActions, useConnection } from './useAppContext';

interface HazardGridState {
  /** `null` until any part of it is available. */
  grid: HazardGrid | null;
  isLoading: boolean;
  retry: () => void;
}

/** Returns the cached grid at once, then fetches the tiles that it lacks. */
export function useHazardGrid(propertyId: string, { hazard, fetchedAt }: HazardInfo): HazardGridState {
  const { readHazardGrid, completeHazardGrid } = useActions();
  const isOnline = useConnection((state) => state.isOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [grid, setGrid] = useState<HazardGrid | null>(null);
  const [settledLoadKey, setSettledLoadKey] = useState<string | null>(null);
  const loadKey = `${fetchedAt}/${isOnline}/${retryCount}`;

  useEffect(() => {
    let isCurrent = true;
    async function loadGrid(): Promise<void> {
      // A failed read leaves the map unknown, which the screen states beside a retry link.
      const cachedGrid = await readHazardGrid(propertyId, hazard).catch(() => null);
      if (!isCurrent) return;
      setGrid(cachedGrid);
      const completedGrid = await completeHazardGrid(propertyId, hazard).catch(() => null);
      if (!isCurrent) return;
      setGrid(completedGrid ?? cachedGrid);
      setSettledLoadKey(loadKey);
    }
    void loadGrid();
    return () => {
      isCurrent = false;
    };
  }, [readHazardGrid, completeHazardGrid, propertyId, hazard, loadKey]);

  return { grid, isLoading: settledLoadKey !== loadKey, retry: () => setRetryCount((count) => count + 1) };
}
