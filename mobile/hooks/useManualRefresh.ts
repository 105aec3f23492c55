import { useState } from 'react';

import { useAppActions } from './useAppStore';

/** A refresh that the user asks for, with a busy state that automatic refreshes do not set. */
export function useManualRefresh(): { isRefreshing: boolean; startRefresh: () => void } {
  const actions = useAppActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const startRefresh = (): void => {
    setIsRefreshing(true);
    void actions.refreshProgress('foreground').then(() => setIsRefreshing(false));
  };
  return { isRefreshing, startRefresh };
}
