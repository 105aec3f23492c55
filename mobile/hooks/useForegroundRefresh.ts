import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppActions } from './useAppStore';

/** Refreshes on launch and on every return to the foreground. */
export function useForegroundRefresh(): void {
  const actions = useAppActions();
  useEffect(() => {
    // iOS also mounts the app when it launches it for a background task.
    const applyStatus = (status: string): void => {
      actions.setForeground(status !== 'background');
      if (status === 'active') {
        void actions.refreshProgress('foreground');
      }
    };
    applyStatus(AppState.currentState === 'background' ? 'background' : 'active');
    const subscription = AppState.addEventListener('change', applyStatus);
    return () => subscription.remove();
  }, [actions]);
}
