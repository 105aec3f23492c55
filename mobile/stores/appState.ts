import type { StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/domain/entitlement';
import type { Language } from '@/domain/journey';
import type {
  Celebration,
  DailyCredit,
  EarnedCoin,
  Instant,
  LocalDate,
  Run,
  RunOptions,
} from '@/domain/run';
import type { Settings } from '@/domain/settings';
import type { PurchaseOutcome } from '@/services/billing/billingService';
import type { HealthPermissionStatus } from '@/services/health/healthSource';
import type { Services } from '@/services/services';

export type SyncStatus =
  | 'off'
  | 'syncing'
  | 'upToDate'
  /** The server is unreachable; changes stay queued and are retried with backoff. */
  | 'waiting'
  /** Paused, because signing in again after a 401 failed. */
  | 'signInFailed'
  /** Switched off by a 403. */
  | 'notVoyager'
  /** Switched off, because the account was deleted on another device. */
  | 'accountDeleted'
  /** The server refused the records, for example for a full account. They stay queued. */
  | 'refused';

/** A value keeps its identity while it is unchanged, so selectors skip needless renders. */
export type AppState = {
  isHydrated: boolean;
  hasOnboarded: boolean;
  /** Oldest first. */
  runs: Run[];
  earnedCoins: EarnedCoin[];
  settings: Settings;
  deviceLanguage: Language;
  entitlement: Entitlement;
  /** True from a lapse until it is dismissed or the user subscribes again. */
  hasLapseNotice: boolean;
  /** Oldest first; each stays until dismissed. */
  celebrations: Celebration[];
  /** The run chosen for this device's widget. */
  widgetRunId: string | null;
  /** `progressM` of each run when its map was last open. */
  viewedProgressM: Record<string, number>;
  isStageNoticeEnabled: boolean;

  /** The date of the day that contains the latest refresh. */
  today: LocalDate;
  /** Days read within about the last 30, oldest first. */
  recentDays: DailyCredit[];
  /** Null until first determined. */
  healthStatus: HealthPermissionStatus | null;
  lastReadAt: Instant | null;
  hasReadFailed: boolean;

  /** True while a failed write waits for its retry. */
  hasWriteFailed: boolean;
  /** Set when unreadable storage was set aside: whether the backup file restored the progress. */
  recoveryNotice: 'restored' | 'notRestored' | null;

  syncEnabled: boolean;
  syncStatus: SyncStatus;
  lastSyncedAt: Instant | null;
  /** True from the first sign-in until the account is deleted. */
  hasCloudAccount: boolean;
  /** The address that this device last confirmed with a mailed code. */
  linkedEmail: string | null;
};

export type RefreshTrigger = 'foreground' | 'background';

export type StartOutcome =
  | { kind: 'started'; runId: string }
  | { kind: 'alreadyUnfinished'; runId: string }
  | { kind: 'needsVoyager' | 'needsSlot' | 'needsNormalCompletion' };
export type ResumeOutcome = 'resumed' | 'needsVoyager' | 'needsSlot';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'unavailable';
export type LinkOutcome =
  'ok' | 'invalidEmail' | 'invalidCode' | 'rateLimited' | 'notVoyager' | 'unreachable';
export type AccountDeletionOutcome =
  | 'deleted'
  /**
   * This device's account is deleted, but not that of the phone whose backup it was restored
   * from. Linking with that account's address and deleting again removes it.
   */
  | 'needsLink'
  | 'unreachable';

/** No action rejects: failures are outcomes or state. */
export type AppActions = {
  /** Resolves once stored data is loaded. Synchronous actions must not be called before that. */
  waitForHydration(): Promise<void>;
  /**
   * Checks the entitlement, credits health data, saves and publishes the widget snapshot. A
   * `background` refresh also awaits the stage notice and a sync round.
   */
  refreshProgress(trigger: RefreshTrigger): Promise<void>;
  /** Opens the revision socket in the foreground and closes it in the background. */
  setForeground(isForeground: boolean): void;
  /** Clears timers and subscriptions. */
  dispose(): void;

  /** Requests health access, then refreshes. */
  connectHealth(): Promise<void>;
  completeOnboarding(): void;

  startRun(options: RunOptions): StartOutcome;
  pauseRun(runId: string): void;
  resumeRun(runId: string): ResumeOutcome;
  abandonRun(runId: string): void;
  setWidgetRun(runId: string): void;
  markProgressViewed(runId: string, progressM: number): void;
  dismissCelebration(celebrationId: string): void;
  dismissLapseNotice(): void;
  dismissRecoveryNotice(): void;

  updateSettings(changes: Partial<Omit<Settings, 'updatedAt'>>): void;
  /** Asks for notification permission when switching on. Resolves the resulting value. */
  setStageNoticeEnabled(isEnabled: boolean): Promise<boolean>;
  /** Deletes runs, coins and daily credits here, in the backup file and, with sync on, in the cloud. */
  deleteAllProgress(): Promise<void>;

  /** The entitlement in the state is current when these resolve. */
  purchaseSubscription(): Promise<PurchaseOutcome | 'unavailable'>;
  restorePurchases(): Promise<RestoreOutcome>;

  setSyncEnabled(isEnabled: boolean): void;
  /** Runs a round now, also after `signInFailed`. */
  syncNow(): Promise<void>;
  requestLinkCode(email: string): Promise<LinkOutcome>;
  /** Moves this device into the address's account. It leaves the sync switch as it is. */
  submitLinkCode(email: string, code: string): Promise<LinkOutcome>;
  /** Deletes the cloud records and the account, keeps local progress and switches sync off. */
  deleteCloudAccount(): Promise<AccountDeletionOutcome>;
};

export type AppStore = StoreApi<AppState> & { actions: AppActions; services: Services };

export function selectLanguage(state: AppState): Language {
  return state.settings.language ?? state.deviceLanguage;
}
