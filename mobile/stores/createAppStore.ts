import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getDayAt } from '@/domain/dayHistory';
import { toLocalDate } from '@/domain/localDate';
import type { Services } from '@/services/services';
import { createSyncClient } from '@/sync/syncClient';

import { createInitialData, type AppData } from './appData';
import type { AppActions, AppState, AppStore, RefreshTrigger } from './appState';
import { deriveState } from './deriveState';
import { createPersistence } from './persistence/persistence';
import { createPreferenceActions } from './preferenceActions';
import { createRefresher } from './refresher';
import { removeAllProgress } from './removeRecords';
import { createRunActions } from './runActions';
import type { StoreContext, TransientState } from './storeContext';
import { createSubscription } from './subscription';

/** Creates the store and starts loading its stored data. */
export function createAppStore(services: Services): AppStore {
  const { language, units } = services.getDeviceLocale();
  let data = createInitialData(units);
  let transient: TransientState = {
    isHydrated: false,
    deviceLanguage: language,
    today: toLocalDate(services.getNow()),
    hasReadFailed: false,
    hasWriteFailed: false,
    syncActivity: 'syncing',
  };
  let isForeground = false;
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;
  const store = createStore<AppState>(() => deriveState(data, transient));

  function commitState(nextData: AppData, changes?: Partial<TransientState>): void {
    const previous = { data, state: store.getState() };
    data = nextData;
    transient = { ...transient, ...changes };
    const state = deriveState(data, transient, previous);
    if (!shallow(state, previous.state)) {
      store.setState(state, true);
    }
  }

  function updateData(update: (current: AppData) => AppData): void {
    const nextData = update(data);
    if (nextData !== data) {
      commitState(nextData);
      if (transient.isHydrated) {
        void persistence.saveData();
      }
    }
  }

  const getData = (): AppData => data;
  const persistence = createPersistence({
    storage: services.storage,
    backupFile: services.backupFile,
    getData,
    updateData,
    onSaveSettled: (hasWriteFailed) => commitState(data, { hasWriteFailed }),
  });
  const context: StoreContext = {
    services,
    getData,
    updateData,
    getState: store.getState,
    setTransientState: (changes) => commitState(data, changes),
    saveData: persistence.saveData,
  };
  const hydration = persistence.loadData().then((loadedData) => {
    const today = getDayAt(loadedData.days, services.getNow()).date;
    commitState(loadedData, { isHydrated: true, today });
  });

  const requestRound = (): void => syncClient.requestRound();
  const subscription = createSubscription(context, requestRound);
  const refresher = createRefresher(context, {
    checkEntitlement: subscription.checkEntitlement,
    isForeground: () => isForeground,
  });
  const syncClient = createSyncClient(context, () => refresher.refreshProgress('background'));
  const unsubscribeFromState = store.subscribe(refresher.handleStateChange);
  const unsubscribeFromBilling = services.billing.subscribeToUpdates(
    () => void refreshProgress('background'),
  );

  function scheduleMidnightRefresh(): void {
    clearTimeout(midnightTimer);
    if (isForeground) {
      const now = services.getNow();
      const delayMs = getDayAt(data.days, now).endsAt - now;
      midnightTimer = setTimeout(() => void refreshProgress('foreground'), delayMs);
    }
  }

  async function refreshProgress(trigger: RefreshTrigger): Promise<void> {
    await hydration;
    await refresher.refreshProgress(trigger);
    scheduleMidnightRefresh();
    const round = syncClient.exchangeRecords();
    if (trigger === 'background') {
      await round;
    }
  }

  /** Defers an asynchronous action until the stored data is loaded. */
  function deferAction<Args extends unknown[], Result>(
    action: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) => hydration.then(() => action(...args));
  }

  const preferenceActions = createPreferenceActions(context, requestRound);
  const actions: AppActions = {
    ...createRunActions(context, requestRound),
    ...preferenceActions,
    waitForHydration: () => hydration,
    refreshProgress,
    setStageNoticeEnabled: deferAction(preferenceActions.setStageNoticeEnabled),
    purchaseSubscription: deferAction(subscription.purchaseSubscription),
    restorePurchases: deferAction(subscription.restorePurchases),
    setSyncEnabled: syncClient.setSyncEnabled,
    syncNow: deferAction(syncClient.syncNow),
    requestLinkCode: deferAction(syncClient.requestLinkCode),
    submitLinkCode: deferAction(syncClient.submitLinkCode),
    deleteCloudAccount: deferAction(syncClient.deleteCloudAccount),

    setForeground(value) {
      isForeground = value;
      scheduleMidnightRefresh();
      syncClient.setForeground(value);
    },

    async connectHealth() {
      // A failed request leaves the status unchanged, and the banner offers it again.
      await services.health.requestPermission().catch(() => undefined);
      await refreshProgress('foreground');
    },

    deleteAllProgress: deferAction(async () => {
      syncClient.cancelRound();
      persistence.discardSetAsideData();
      updateData(removeAllProgress);
      await persistence.saveData();
      await refreshProgress('foreground');
    }),

    dispose() {
      isForeground = false;
      clearTimeout(midnightTimer);
      unsubscribeFromState();
      unsubscribeFromBilling();
      syncClient.dispose();
      persistence.dispose();
    },
  };

  return { ...store, actions, services };
}
