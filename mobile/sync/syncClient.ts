import { changeSyncData, INITIAL_SYNC_DATA, type SyncData } from '@/stores/appData';
import { selectLanguage, type AppActions } from '@/stores/appState';
import { createRetryTimer } from '@/stores/retryTimer';
import { createSerialTask } from '@/stores/serialTask';
import type { StoreContext } from '@/stores/storeContext';

import { ApiError, hasErrorCode } from './apiError';
import { getLinkFailure, parseCode, parseEmail } from './linkInput';
import { findUnlinkedEpochs } from './restoredAccounts';
import { createRevisionWatcher } from './revisionWatcher';
import { createSyncApi } from './syncApi';
import { markAllUnsent } from './syncQueue';
import { runPendingDeletion, runRound, type Round } from './syncRound';

const MAXIMUM_RETRY_DELAY_MS = 300_000;

export type SyncClient = Pick<
  AppActions,
  | 'setSyncEnabled'
  | 'syncNow'
  | 'requestLinkCode'
  | 'submitLinkCode'
  | 'deleteCloudAccount'
  | 'setForeground'
  | 'dispose'
> & {
  /** Starts a refresh and then an exchange, without waiting. Does nothing while sync is off. */
  requestRound(): void;
  /** The part of a round after its refresh: pull, merge and push. Never rejects. */
  exchangeRecords(): Promise<void>;
  /** Discards whatever the round in progress has yet to apply. */
  cancelRound(): void;
};

export function createSyncClient(
  context: StoreContext,
  refreshProgress: () => Promise<void>,
): SyncClient {
  const getSyncData = (): SyncData => context.getData().sync;
  const setSyncData = (changes: Partial<SyncData>): void =>
    context.updateData((data) => changeSyncData(data, changes));

  const api = createSyncApi(context.services.sync, () => setSyncData({ hasCloudAccount: true }));
  const retryTimer = createRetryTimer(requestRound, MAXIMUM_RETRY_DELAY_MS);
  const watcher = createRevisionWatcher({
    services: context.services.sync,
    getPosition: () => getSyncData().position,
    requestRound,
  });
  let abortController = new AbortController();
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isForeground = false;
  let isDisposed = false;

  /** A deletion that the user asked for is sent even if sync has since been switched off. */
  function canSync(): boolean {
    const { isEnabled, hasPendingDeletion, stopReason } = getSyncData();
    return !isDisposed && (isEnabled || hasPendingDeletion) && stopReason !== 'signInFailed';
  }

  /** Deleting an account needs no subscription, so neither does linking in order to reach it. */
  function canLink(): boolean {
    return context.getData().entitlement.voyager || getSyncData().hasCloudAccount;
  }

  /** Keeps rounds, linking and account deletion from overlapping. */
  function runExclusively<Result>(operation: (round: Round) => Promise<Result>): Promise<Result> {
    const startOperation = (): Promise<Result> =>
      operation({ context, api, refreshProgress, signal: abortController.signal });
    const result = lastOperation.then(startOperation, startOperation);
    lastOperation = result;
    return result;
  }

  function cancelRound(): void {
    abortController.abort();
    abortController = new AbortController();
    retryTimer.reset();
  }

  function updateConnection(): void {
    const sessionToken = api.getSessionToken();
    if (isForeground && canSync() && getSyncData().isEnabled && sessionToken !== null) {
      watcher.connect(sessionToken);
    } else {
      watcher.disconnect();
    }
  }

  /** Keeps local progress, which goes to a new account if sync is switched on again. */
  function forgetAccount(stopReason: SyncData['stopReason'], restoredEpochs: string[]): void {
    api.forgetSession();
    const hasCloudAccount = restoredEpochs.length > 0;
    context.updateData((data) =>
      changeSyncData(markAllUnsent(data), {
        ...INITIAL_SYNC_DATA,
        stopReason,
        restoredEpochs,
        hasCloudAccount,
      }),
    );
  }

  function handleFailure(error: unknown): void {
    if (hasErrorCode(error, 'unauthorized')) {
      setSyncData({ stopReason: 'signInFailed' });
    } else if (hasErrorCode(error, 'subscription_required', 'purchase_refused')) {
      setSyncData({ isEnabled: false, stopReason: 'notVoyager' });
    } else if (hasErrorCode(error, 'account_deleted')) {
      const { position, restoredEpochs } = getSyncData();
      forgetAccount(
        'accountDeleted',
        restoredEpochs.filter((epoch) => epoch !== position?.epoch),
      );
    } else if (hasErrorCode(error, 'invalid_request', 'body_too_large', 'account_full')) {
      context.setTransientState({ syncActivity: 'refused' });
    } else {
      context.setTransientState({ syncActivity: 'waiting' });
      retryTimer.schedule(error instanceof ApiError ? error.retryAfterMs : 0);
    }
  }

  async function attemptRound(round: Round): Promise<void> {
    context.setTransientState({ syncActivity: 'syncing' });
    try {
      await runRound(round);
      retryTimer.reset();
      context.setTransientState({ syncActivity: 'idle' });
      updateConnection();
    } catch (error) {
      if (!round.signal.aborted) {
        handleFailure(error);
      }
    }
    await context.saveData();
  }

  const exchangeRecords = createSerialTask(() =>
    runExclusively(async (round) => {
      if (canSync()) {
        await attemptRound(round);
      }
      if (!canSync()) {
        watcher.disconnect();
      }
    }),
  );

  async function refreshAndExchange(): Promise<void> {
    if (canSync()) {
      await refreshProgress();
      await exchangeRecords();
    }
  }

  function requestRound(): void {
    void refreshAndExchange();
  }

  function clearSignInFailure(): void {
    if (getSyncData().stopReason === 'signInFailed') {
      setSyncData({ stopReason: null });
    }
  }

  return {
    requestRound,
    exchangeRecords,
    cancelRound,

    setForeground(value) {
      isForeground = value;
      updateConnection();
    },

    setSyncEnabled(isEnabled) {
      if (isEnabled && !context.getData().entitlement.voyager) {
        return;
      }
      cancelRound();
      context.setTransientState({ syncActivity: 'syncing' });
      setSyncData({ isEnabled, stopReason: null });
      updateConnection();
      requestRound();
    },

    async syncNow() {
      clearSignInFailure();
      await refreshAndExchange();
    },

    async requestLinkCode(emailInput) {
      const email = parseEmail(emailInput);
      if (!canLink()) {
        return 'notVoyager';
      }
      if (email === null) {
        return 'invalidEmail';
      }
      const language = selectLanguage(context.getState());
      return api.requestCode({ email, language }).then(() => 'ok', getLinkFailure);
    },

    async submitLinkCode(emailInput, codeInput) {
      const email = parseEmail(emailInput);
      const code = parseCode(codeInput);
      if (!canLink()) {
        return 'notVoyager';
      }
      if (email === null || code === null) {
        return email === null ? 'invalidEmail' : 'invalidCode';
      }
      try {
        await runExclusively(async (round) => {
          // Sent after linking, the deletion would erase the other account's progress.
          await runPendingDeletion(round);
          await api.signIn({ email, code });
        });
      } catch (error) {
        return getLinkFailure(error);
      }
      setSyncData({ linkedEmail: email });
      clearSignInFailure();
      requestRound();
      return 'ok';
    },

    deleteCloudAccount() {
      return runExclusively(async () => {
        let unlinkedEpochs: string[];
        try {
          unlinkedEpochs = await findUnlinkedEpochs(api, getSyncData().restoredEpochs);
          await api.deleteAccount();
        } catch {
          return 'unreachable';
        }
        forgetAccount(null, unlinkedEpochs);
        retryTimer.reset();
        watcher.disconnect();
        await context.saveData();
        return unlinkedEpochs.length > 0 ? 'needsLink' : 'deleted';
      });
    },

    dispose() {
      isDisposed = true;
      cancelRound();
      watcher.disconnect();
    },
  };
}
