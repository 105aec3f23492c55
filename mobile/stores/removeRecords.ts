import { changeSyncData, type AppData, type SyncMark } from './appData';
import { getRunEntries } from './runEntries';

/** Removes the runs and coins that this device has sent or received, and what refers to them. */
export function removeSharedRecords(data: AppData): AppData {
  const isKept = ({ syncMark }: { syncMark: SyncMark }): boolean => syncMark === 'unsent';
  const keptRunIds = new Set(
    getRunEntries(data)
      .filter(isKept)
      .map(({ run }) => run.id),
  );
  return {
    ...data,
    unfinishedRuns: data.unfinishedRuns.filter(isKept),
    finishedRuns: data.finishedRuns.filter(isKept),
    coins: data.coins.filter(isKept),
    days: data.days.map((day) => ({
      ...day,
      creditedTo: Object.fromEntries(
        Object.entries(day.creditedTo).filter(([runId]) => keptRunIds.has(runId)),
      ),
    })),
    viewedProgress: data.viewedProgress.filter(({ runId }) => keptRunIds.has(runId)),
    celebrations: data.celebrations.filter(({ runId }) => keptRunIds.has(runId)),
    widgetRunId: keptRunIds.has(data.widgetRunId ?? '') ? data.widgetRunId : null,
    areSettingsSynced: false,
  };
}

/** Removes all progress and health data. With sync on, queues the deletion of the cloud records. */
export function removeAllProgress(data: AppData): AppData {
  const { isEnabled, hasPendingDeletion, position, stopReason } = data.sync;
  return {
    ...changeSyncData(data, {
      hasPendingDeletion: hasPendingDeletion || isEnabled,
      position: position && { ...position, revision: 0 },
      // A new subscription would switch sync on by itself and pull the deleted records.
      stopReason: stopReason === 'notVoyager' ? null : stopReason,
    }),
    unfinishedRuns: [],
    finishedRuns: [],
    coins: [],
    days: [],
    viewedProgress: [],
    celebrations: [],
    widgetRunId: null,
    recoveryNotice: null,
    hasImportedBackup: true,
    dailyReread: null,
  };
}
