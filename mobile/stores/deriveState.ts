import { findCoin } from '@/content/catalog';
import { getDaysBetween } from '@/domain/dayHistory';
import { getFirstRecentDate } from '@/domain/readRange';
import type { Run } from '@/domain/run';

import type { AppData } from './appData';
import type { AppState, SyncStatus } from './appState';
import { memoizeByIdentity } from './memoizeByIdentity';
import { getKnownRuns } from './runEntries';
import type { TransientState } from './storeContext';

function compareByStart(left: Run, right: Run): number {
  return left.startedAt - right.startedAt || (left.id < right.id ? -1 : 1);
}

const getSortedRuns = memoizeByIdentity((entries: AppData['finishedRuns']) =>
  getKnownRuns(entries).sort(compareByStart),
);

const getKnownCoins = memoizeByIdentity((entries: AppData['coins']) =>
  entries.map(({ coin }) => coin).filter(({ coinId }) => findCoin(coinId)),
);

const getViewedProgressM = memoizeByIdentity((entries: AppData['viewedProgress']) =>
  Object.fromEntries(entries.map(({ runId, progressM }) => [runId, progressM])),
);

/** Inserts the few unfinished runs into the finished ones, which are already sorted. */
function getRuns(data: AppData): Run[] {
  const runs = getSortedRuns(data.finishedRuns).slice();
  for (const run of getSortedRuns(data.unfinishedRuns)) {
    runs.splice(runs.findLastIndex((other) => compareByStart(other, run) < 0) + 1, 0, run);
  }
  return runs;
}

/** Returns `previous` if it has the same items as `next`, so that selectors see no change. */
function keepIdentity<Item>(previous: Item[] | undefined, next: Item[]): Item[] {
  const isEqual =
    previous?.length === next.length &&
    next.findLastIndex((item, index) => item !== previous[index]) === -1;
  return isEqual ? previous : next;
}

function getSyncStatus({ sync }: AppData, activity: TransientState['syncActivity']): SyncStatus {
  if (sync.stopReason !== null) {
    return sync.stopReason;
  }
  if (!sync.isEnabled) {
    return 'off';
  }
  return activity === 'idle' ? 'upToDate' : activity;
}

export type Derivation = { data: AppData; state: AppState };

export function deriveState(
  data: AppData,
  { syncActivity, ...transient }: TransientState,
  previous?: Derivation,
): AppState {
  const { today } = transient;
  const hasSameRuns =
    previous?.data.unfinishedRuns === data.unfinishedRuns &&
    previous.data.finishedRuns === data.finishedRuns;
  const hasSameDays = previous?.data.days === data.days && previous.state.today === today;

  return {
    ...transient,
    runs: hasSameRuns ? previous.state.runs : keepIdentity(previous?.state.runs, getRuns(data)),
    earnedCoins: keepIdentity(previous?.state.earnedCoins, getKnownCoins(data.coins)),
    recentDays: hasSameDays
      ? previous.state.recentDays
      : getDaysBetween(data.days, getFirstRecentDate(today), today),
    viewedProgressM: getViewedProgressM(data.viewedProgress),
    hasOnboarded: data.hasOnboarded,
    settings: data.settings,
    entitlement: data.entitlement,
    hasLapseNotice: data.hasLapseNotice,
    celebrations: data.celebrations,
    widgetRunId: data.widgetRunId,
    isStageNoticeEnabled: data.isStageNoticeEnabled,
    healthStatus: data.healthStatus,
    lastReadAt: data.lastReadAt,
    recoveryNotice: data.recoveryNotice,
    syncEnabled: data.sync.isEnabled,
    syncStatus: getSyncStatus(data, syncActivity),
    lastSyncedAt: data.sync.lastSyncedAt,
    hasCloudAccount: data.sync.hasCloudAccount,
    linkedEmail: data.sync.linkedEmail,
  };
}
