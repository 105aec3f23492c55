/** The queue is the set of stored records not marked `synced`, so it survives a restart. */
import type { EarnedCoin, Run } from '@/domain/run';
import type { Settings } from '@/domain/settings';
import type { AppData, CoinEntry, RunEntry, SyncMark } from '@/stores/appData';
import { getRunEntries } from '@/stores/runEntries';

/** The server takes 200 records and 1 MiB a push. One record is reserved for the settings. */
const MAXIMUM_RECORD_COUNT = 199;
const MAXIMUM_RUNS_LENGTH = 900_000;

export type Batch = { runs: RunEntry[]; coins: CoinEntry[]; settings: Settings | null };

function isQueued({ syncMark }: { syncMark: SyncMark }): boolean {
  return syncMark !== 'synced';
}

/** Returns the next records to push, or null when the queue is empty. */
export function getNextBatch(data: AppData): Batch | null {
  const coins = data.coins.filter(isQueued).slice(0, MAXIMUM_RECORD_COUNT);
  const queuedRuns = getRunEntries(data).filter(isQueued);
  const runs: RunEntry[] = [];
  let length = 0;
  for (const entry of queuedRuns.slice(0, MAXIMUM_RECORD_COUNT - coins.length)) {
    length += JSON.stringify(entry.run).length;
    if (length > MAXIMUM_RUNS_LENGTH && runs.length > 0) {
      break;
    }
    runs.push(entry);
  }
  const settings = data.areSettingsSynced || data.settings.updatedAt === 0 ? null : data.settings;
  return runs.length > 0 || coins.length > 0 || settings ? { runs, coins, settings } : null;
}

type GetMark = (record: Run | EarnedCoin) => SyncMark | undefined;

/** Sets each record's mark to the one that `getMark` returns for it, if any. */
function setMarks(data: AppData, getMark: GetMark): AppData {
  function markEntries<Entry extends RunEntry | CoinEntry>(entries: Entry[]): Entry[] {
    const marked = entries.map((entry) => {
      const syncMark = getMark('run' in entry ? entry.run : entry.coin) ?? entry.syncMark;
      return syncMark === entry.syncMark ? entry : { ...entry, syncMark };
    });
    return marked.every((entry, index) => entry === entries[index]) ? entries : marked;
  }

  return {
    ...data,
    unfinishedRuns: markEntries(data.unfinishedRuns),
    finishedRuns: markEntries(data.finishedRuns),
    coins: markEntries(data.coins),
  };
}

function getRecordId(record: Run | EarnedCoin): string {
  return 'coinId' in record ? record.coinId : record.id;
}

function getMarksById({ runs, coins }: Batch): Map<string, SyncMark> {
  return new Map([
    ...runs.map(({ run, syncMark }) => [run.id, syncMark] as const),
    ...coins.map(({ coin, syncMark }) => [coin.coinId, syncMark] as const),
  ]);
}

/** Counts the batch as sent before it is, because the server may store it and the reply be lost. */
export function markBatchSent(data: AppData, batch: Batch): AppData {
  const marksById = getMarksById(batch);
  return setMarks(data, (record) => (marksById.has(getRecordId(record)) ? 'changed' : undefined));
}

/** Undoes `markBatchSent`: a refused push stores nothing. */
export function markBatchRefused(data: AppData, batch: Batch): AppData {
  const marksById = getMarksById(batch);
  return setMarks(data, (record) => marksById.get(getRecordId(record)));
}

/** Takes the batch out of the queue, except for records that were edited during the push. */
export function markBatchSynced(data: AppData, batch: Batch): AppData {
  const pushed = new Set([
    ...batch.runs.map(({ run }) => run),
    ...batch.coins.map(({ coin }) => coin),
  ]);
  return {
    ...setMarks(data, (record) => (pushed.has(record) ? 'synced' : undefined)),
    areSettingsSynced: data.areSettingsSynced || data.settings === batch.settings,
  };
}

export function markAllUnsent(data: AppData): AppData {
  return { ...setMarks(data, () => 'unsent'), areSettingsSynced: false };
}
