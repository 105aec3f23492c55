/** The file in the system backup: runs, coins, settings and their sync state, and no health data. */
import * as v from 'valibot';

import { changeSyncData, type AppData, type RunEntry } from '../appData';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { mergeRecords } from '../mergeRecords';
import {
  coinEntrySchema,
  FORMAT_VERSION,
  positionSchema,
  restoredEpochsSchema,
  runSchema,
  settingsSchema,
  syncMarkSchema,
} from './schemas';

const runListSchema = v.array(v.object({ run: runSchema, syncMark: syncMarkSchema }));

const backupSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    formatVersion: v.literal(FORMAT_VERSION),
    finishedRuns: runListSchema,
    unfinishedRuns: runListSchema,
    coins: v.array(coinEntrySchema),
    settings: settingsSchema,
    sync: v.object({
      isEnabled: v.boolean(),
      hasPendingDeletion: v.boolean(),
      position: v.nullable(positionSchema),
      restoredEpochs: restoredEpochsSchema,
    }),
  }),
);

const serializeRuns = memoizeByIdentity((entries: RunEntry[]) =>
  JSON.stringify(entries.map(({ run, syncMark }) => ({ run, syncMark }))),
);
const serializeCoins = memoizeByIdentity((entries: AppData['coins']) => JSON.stringify(entries));

/** Returns the file in fragments, so that years of finished runs are serialized only once. */
export function serializeBackup(data: AppData): string[] {
  const { isEnabled, hasPendingDeletion, position, restoredEpochs } = data.sync;
  // A restored device pulls from the beginning, so the revision is left out.
  const sync = {
    isEnabled,
    hasPendingDeletion,
    position: position && { ...position, revision: 0 },
    restoredEpochs,
  };
  return [
    `{"formatVersion":${FORMAT_VERSION},"finishedRuns":`,
    serializeRuns(data.finishedRuns),
    `,"unfinishedRuns":${serializeRuns(data.unfinishedRuns)},"coins":`,
    serializeCoins(data.coins),
    `,"settings":${JSON.stringify(data.settings)},"sync":${JSON.stringify(sync)}}`,
  ];
}

/** Merges the backup file like remote records. `contents` is null when there is no file. */
export function importBackup(data: AppData, contents: string | null): AppData {
  const result = v.safeParse(backupSchema, contents);
  if (!result.success) {
    return { ...data, hasImportedBackup: true };
  }

  const { finishedRuns, unfinishedRuns, coins, settings, sync } = result.output;
  const runs = [...finishedRuns, ...unfinishedRuns];
  const isRecovery = data.recoveryNotice !== null;
  const restoredEpochs =
    sync.position && !isRecovery
      ? [...new Set([...sync.restoredEpochs, sync.position.epoch])]
      : sync.restoredEpochs;
  const merged = mergeRecords(data, { runs, coins, settings, areSettingsSynced: false });
  return {
    ...changeSyncData(merged, {
      // Only the device that wrote the file takes these back. The switch is per device, and a
      // deletion from an old backup could erase progress made since.
      isEnabled: data.sync.isEnabled || (isRecovery && sync.isEnabled),
      hasPendingDeletion: isRecovery && sync.hasPendingDeletion,
      position: data.sync.position ?? sync.position,
      hasCloudAccount:
        data.sync.hasCloudAccount || sync.position !== null || restoredEpochs.length > 0,
      restoredEpochs,
    }),
    hasImportedBackup: true,
    recoveryNotice: isRecovery ? 'restored' : null,
  };
}
