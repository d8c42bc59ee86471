import { useState } from "react";

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The spinner shows for a pull only, never for a background poll. */
export function usePullToRefresh(refreshData: () => Promise<void>): PullToRefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refreshData().then(() => setRefreshing(false));
    }
  };
}
