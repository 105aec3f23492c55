import { mergeCoins, mergeRuns, mergeSettings, mergeTrackedRun } from '@/domain/merge';
import type { EarnedCoin, Run } from '@/domain/run';
import type { Settings } from '@/domain/settings';

import { markChanged, type AppData, type CoinEntry, type RunEntry, type SyncMark } from './appData';
import { getRunEntries, putRunEntries } from './runEntries';

/** Records from the server or the backup file. Each `syncMark` describes the incoming version. */
export type IncomingRecords = {
  runs: { run: Run; syncMark: SyncMark }[];
  coins: CoinEntry[];
  settings: Settings | null;
  areSettingsSynced: boolean;
};

function mergeRunEntries(data: AppData, incoming: IncomingRecords['runs']): AppData {
  if (incoming.length === 0) {
    return data;
  }
  const entriesById = new Map(getRunEntries(data).map((entry) => [entry.run.id, entry]));
  const changed = incoming.flatMap(({ run, syncMark: incomingMark }): RunEntry[] => {
    const local = entriesById.get(run.id);
    const tracked = mergeTrackedRun(local, run);
    const hasLocalChanges = mergeRuns(run, tracked.run) !== run;
    const syncMark = hasLocalChanges ? markChanged(incomingMark) : incomingMark;
    const isUnchanged = tracked.run === local?.run && syncMark === local.syncMark;
    return isUnchanged ? [] : [{ ...tracked, syncMark }];
  });
  return putRunEntries(data, changed);
}

function mergeCoinEntries(local: CoinEntry[], incoming: CoinEntry[]): CoinEntry[] {
  if (incoming.length === 0) {
    return local;
  }
  const entriesById = new Map(local.map((entry) => [entry.coin.coinId, entry]));
  for (const { coin: incomingCoin, syncMark } of incoming) {
    const localCoin: EarnedCoin = entriesById.get(incomingCoin.coinId)?.coin ?? incomingCoin;
    const hasLocalChanges = mergeCoins(incomingCoin, localCoin) !== incomingCoin;
    entriesById.set(incomingCoin.coinId, {
      coin: mergeCoins(localCoin, incomingCoin),
      syncMark: hasLocalChanges ? markChanged(syncMark) : syncMark,
    });
  }
  return [...entriesById.values()];
}

export function mergeRecords(data: AppData, incoming: IncomingRecords): AppData {
  const merged = {
    ...mergeRunEntries(data, incoming.runs),
    coins: mergeCoinEntries(data.coins, incoming.coins),
  };
  const { settings } = incoming;
  if (settings === null || settings.updatedAt === 0) {
    return merged;
  }
  const hasLocalChanges = mergeSettings(settings, data.settings) !== settings;
  return {
    ...merged,
    settings: mergeSettings(data.settings, settings),
    areSettingsSynced: incoming.areSettingsSynced && !hasLocalChanges,
  };
}
