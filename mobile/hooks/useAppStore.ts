import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Run } from '@/domain/run';
import type { AppActions, AppState, AppStore } from '@/stores/appState';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) {
    throw new Error('useAppStore requires an AppStoreContext provider');
  }
  return store;
}

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}

export function useAppActions(): AppActions {
  return useAppStore().actions;
}

export function useIsVoyager(): boolean {
  return useAppState((state) => state.entitlement.voyager);
}

/** Returns undefined once the run is deleted, which sync can do at any time. */
export function useRun(runId: string): Run | undefined {
  return useAppState((state) => state.runs.find(({ id }) => id === runId));
}
