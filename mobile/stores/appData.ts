import type { TrackedRun } from '@/domain/crediting';
import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { Celebration, DailyCredit, EarnedCoin, Instant, LocalDate } from '@/domain/run';
import type { Settings, Units } from '@/domain/settings';
import type { HealthPermissionStatus } from '@/services/health/healthSource';
import type { SyncPosition } from '@/sync/syncServices';

import type { AppState } from './appState';

/**
 * `unsent`: never left this device. `changed`: sent or received, with changes still queued.
 * `synced`: the server has this version.
 */
export type SyncMark = 'unsent' | 'changed' | 'synced';

export type RunEntry = TrackedRun & { syncMark: SyncMark };
export type CoinEntry = { coin: EarnedCoin; syncMark: SyncMark };

export type SyncData = {
  isEnabled: boolean;
  /** Why sync paused or switched itself off. */
  stopReason: 'signInFailed' | 'notVoyager' | 'accountDeleted' | null;
  /** `revision` is the latest one pulled. Null before the first pull. */
  position: SyncPosition | null;
  hasPendingDeletion: boolean;
  hasCloudAccount: boolean;
  /**
   * The accounts that a restored backup file named and this device has yet to sync with. A new
   * Android phone has a new device token, which does not sign in to them.
   */
  restoredEpochs: string[];
  linkedEmail: string | null;
  lastSyncedAt: Instant | null;
};

/** Everything that is persisted. It is immutable; `AppState` is derived from it. */
export type AppData = {
  /** Both run lists include runs of journeys that only a later release knows. */
  unfinishedRuns: RunEntry[];
  finishedRuns: RunEntry[];
  coins: CoinEntry[];
  /** Sorted by date. */
  days: DailyCredit[];
  viewedProgress: { runId: string; progressM: number }[];
  celebrations: Celebration[];
  widgetRunId: string | null;

  settings: Settings;
  areSettingsSynced: boolean;
  entitlement: Entitlement;
  sync: SyncData;

  hasOnboarded: boolean;
  hasLapseNotice: boolean;
  isStageNoticeEnabled: boolean;
  recoveryNotice: AppState['recoveryNotice'];
  /** False until the backup file has been read once. It is not overwritten before that. */
  hasImportedBackup: boolean;

  healthStatus: HealthPermissionStatus | null;
  lastReadAt: Instant | null;
  /** The latest daily read of the last 30 days, and the date at which it failed, if it did. */
  dailyReread: { date: LocalDate; pendingFrom: LocalDate | null } | null;
};

export const INITIAL_SYNC_DATA: SyncData = {
  isEnabled: false,
  stopReason: null,
  position: null,
  hasPendingDeletion: false,
  hasCloudAccount: false,
  restoredEpochs: [],
  linkedEmail: null,
  lastSyncedAt: null,
};

export function createInitialData(units: Units): AppData {
  return {
    unfinishedRuns: [],
    finishedRuns: [],
    coins: [],
    days: [],
    viewedProgress: [],
    celebrations: [],
    widgetRunId: null,
    settings: { units, language: null, appearance: 'system', updatedAt: 0 },
    areSettingsSynced: false,
    entitlement: FREE_ENTITLEMENT,
    sync: INITIAL_SYNC_DATA,
    hasOnboarded: false,
    hasLapseNotice: false,
    isStageNoticeEnabled: false,
    recoveryNotice: null,
    hasImportedBackup: false,
    healthStatus: null,
    lastReadAt: null,
    dailyReread: null,
  };
}

export function changeSyncData(data: AppData, changes: Partial<SyncData>): AppData {
  return { ...data, sync: { ...data.sync, ...changes } };
}

/** Returns the mark of a record after a local edit. */
export function markChanged(syncMark: SyncMark): SyncMark {
  return syncMark === 'unsent' ? 'unsent' : 'changed';
}
