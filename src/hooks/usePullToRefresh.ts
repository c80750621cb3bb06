import { useState } from 'react';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The props of a refresh control that spins until `refresh` resolves. `refresh` must not reject. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshFromPull(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: () => void refreshFromPull() };
}
