import { changeSyncData, type AppData } from '@/stores/appData';
import { mergeRecords } from '@/stores/mergeRecords';
import { removeSharedRecords } from '@/stores/removeRecords';
import { findRunRoute } from '@/stores/runEntries';
import type { StoreContext } from '@/stores/storeContext';
import { enforceSlotLimit, STORE_TIMEOUT_MS } from '@/stores/subscription';
import { withTimeout } from '@/stores/withTimeout';

import { ApiError, hasErrorCode } from './apiError';
import type { SyncApi } from './syncApi';
import {
  getNextBatch,
  markAllUnsent,
  markBatchRefused,
  markBatchSent,
  markBatchSynced,
} from './syncQueue';
import type { SyncPosition } from './syncServices';

/** A round meets at most an epoch change and a deletion, unless others keep making them. */
const MAXIMUM_CONFLICT_COUNT = 3;

export type Round = {
  context: StoreContext;
  api: SyncApi;
  /** Aborted when the round's results no longer apply, such as after deleting all progress. */
  signal: AbortSignal;
  refreshProgress(): Promise<void>;
};

function updateData({ context, signal }: Round, update: (data: AppData) => AppData): void {
  if (signal.aborted) {
    throw new Error('The sync round was cancelled');
  }
  context.updateData(update);
}

function restartAt(data: AppData, { epoch, generation }: SyncPosition): AppData {
  return changeSyncData(data, { position: { epoch, generation, revision: 0 } });
}

async function sendPendingDeletion(round: Round): Promise<void> {
  const { context, api } = round;
  if (!context.getData().sync.hasPendingDeletion) {
    return;
  }
  // The generation is stored first, so that a repeated request cannot delete later records.
  const position = context.getData().sync.position ?? (await api.getAccount()).position;
  updateData(round, (data) => restartAt(data, position));
  await context.saveData();

  const positionAfter = await api.deleteRecords(position);
  updateData(round, (data) => ({
    ...changeSyncData(restartAt(data, positionAfter), { hasPendingDeletion: false }),
    areSettingsSynced: false,
  }));
}

/** Merges every page, and returns the position reached. */
async function pullRecords(round: Round): Promise<SyncPosition> {
  const { context, api } = round;
  const page = await api.pullRecords(context.getData().sync.position);
  const position = { epoch: page.epoch, generation: page.generation, revision: page.revision };
  const restoredEpochs = context
    .getData()
    .sync.restoredEpochs.filter((epoch) => epoch !== page.epoch);
  updateData(round, (data) =>
    mergeRecords(changeSyncData(data, { position, restoredEpochs }), {
      runs: page.runs.map((run) => ({ run, syncMark: 'synced' })),
      coins: page.coins.map((coin) => ({ coin, syncMark: 'synced' })),
      settings: page.settings,
      areSettingsSynced: true,
    }),
  );
  return page.hasMore ? pullRecords(round) : position;
}

async function pushRecords(round: Round, position: SyncPosition): Promise<void> {
  const { context, api } = round;
  const batch = getNextBatch(context.getData());
  if (batch === null) {
    return;
  }
  updateData(round, (data) => markBatchSent(data, batch));
  await context.saveData();
  try {
    await api.pushRecords({
      epoch: position.epoch,
      generation: position.generation,
      runs: batch.runs.map(({ run }) => run),
      coins: batch.coins.map(({ coin }) => coin),
      settings: batch.settings,
    });
  } catch (error) {
    if (error instanceof ApiError) {
      updateData(round, (data) => markBatchRefused(data, batch));
    }
    throw error;
  }
  updateData(round, (data) => markBatchSynced(data, batch));
  await pushRecords(round, position);
}

async function exchangeRecords(round: Round): Promise<void> {
  const { context } = round;
  await sendPendingDeletion(round);
  if (!context.getData().sync.isEnabled) {
    return;
  }

  const position = await pullRecords(round);
  updateData(round, (data) => enforceSlotLimit(data, context.services.getNow()));
  const hasUnreadDays = context
    .getData()
    .unfinishedRuns.some(({ run, unreadSince }) => unreadSince !== null && findRunRoute(run));
  if (hasUnreadDays) {
    await round.refreshProgress();
  }
  await pushRecords(round, position);
  updateData(round, (data) => changeSyncData(data, { lastSyncedAt: context.services.getNow() }));
}

/** Repeats `exchange` after the refusals that the client can resolve by itself. */
async function resolveRefusals(round: Round, exchange: typeof exchangeRecords): Promise<void> {
  let conflictCount = 0;
  let hasSubmittedProof = false;
  for (;;) {
    try {
      return await exchange(round);
    } catch (error) {
      const position = error instanceof ApiError ? error.position : null;
      if (position && conflictCount < MAXIMUM_CONFLICT_COUNT) {
        conflictCount += 1;
        const reset = hasErrorCode(error, 'epoch_changed') ? markAllUnsent : removeSharedRecords;
        updateData(round, (data) => restartAt(reset(data), position));
      } else if (hasErrorCode(error, 'subscription_required') && !hasSubmittedProof) {
        hasSubmittedProof = true;
        const { billing } = round.context.services;
        const proof = await withTimeout(billing.getPurchaseProof(), STORE_TIMEOUT_MS);
        if (proof === null) {
          throw error;
        }
        await round.api.submitPurchase(proof);
      } else {
        throw error;
      }
    }
  }
}

/** Sends a pending deletion, then, with sync on, pulls, merges and pushes. */
export function runRound(round: Round): Promise<void> {
  return resolveRefusals(round, exchangeRecords);
}

export function runPendingDeletion(round: Round): Promise<void> {
  return resolveRefusals(round, sendPendingDeletion);
}
