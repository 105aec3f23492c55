import { AppState } from 'react-native';

import type { AppStore } from '@/stores/appState';

/** System triggers also fire while the app is open, when a sheet replaces the stage notice. */
export function refreshFromSystem(store: AppStore): Promise<void> {
  return store.actions.refreshProgress(
    AppState.currentState === 'active' ? 'foreground' : 'background',
  );
}
