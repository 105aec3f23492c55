import type { Services } from '@/services/services';

import type { AppData } from './appData';
import type { AppState } from './appState';

export type DataAccess = {
  getData(): AppData;
  /** Applies `update` to the current data synchronously, derives the state and queues a save. */
  updateData(update: (data: AppData) => AppData): void;
};

/** The state that is not persisted. */
export type TransientState = Pick<
  AppState,
  'isHydrated' | 'deviceLanguage' | 'today' | 'hasReadFailed' | 'hasWriteFailed'
> & { syncActivity: 'idle' | 'syncing' | 'waiting' | 'refused' };

/** What the store's modules share. */
export type StoreContext = DataAccess & {
  services: Services;
  getState(): AppState;
  setTransientState(changes: Partial<TransientState>): void;
  /** Resolves once the current data is stored, or a failed write is scheduled for a retry. */
  saveData(): Promise<void>;
};
