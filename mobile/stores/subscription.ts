import { getOfflineEntitlement, type Entitlement } from '@/domain/entitlement';
import type { Instant } from '@/domain/run';
import { pauseExcessRuns, resumeLapsedRuns } from '@/domain/slots';

import { changeSyncData, type AppData } from './appData';
import type { AppActions } from './appState';
import { getKnownRuns, putEditedRuns } from './runEntries';
import type { StoreContext } from './storeContext';
import { withTimeout } from './withTimeout';

/** A store that does not answer must not block a refresh or a sync round. */
export const STORE_TIMEOUT_MS = 5_000;

export function enforceSlotLimit(data: AppData, now: Instant): AppData {
  const runs = getKnownRuns(data.unfinishedRuns);
  return putEditedRuns(data, pauseExcessRuns(runs, data.entitlement, now));
}

function applyLapse(data: AppData): AppData {
  const lapsed = { ...data, hasLapseNotice: true };
  return data.sync.isEnabled
    ? changeSyncData(lapsed, { isEnabled: false, stopReason: 'notVoyager' })
    : lapsed;
}

function applySubscription(data: AppData, now: Instant): AppData {
  const runs = resumeLapsedRuns(getKnownRuns(data.unfinishedRuns), data.entitlement, now);
  const resumed = { ...putEditedRuns(data, runs), hasLapseNotice: false };
  return data.sync.stopReason === 'notVoyager'
    ? changeSyncData(resumed, { isEnabled: true, stopReason: null })
    : resumed;
}

function applyEntitlement(data: AppData, entitlement: Entitlement, now: Instant): AppData {
  const { voyager, expiresAt } = data.entitlement;
  if (entitlement.voyager === voyager) {
    const current = entitlement.expiresAt === expiresAt ? data : { ...data, entitlement };
    return enforceSlotLimit(current, now);
  }
  const changed = { ...data, entitlement };
  return enforceSlotLimit(
    entitlement.voyager ? applySubscription(changed, now) : applyLapse(changed),
    now,
  );
}

export type Subscription = Pick<AppActions, 'purchaseSubscription' | 'restorePurchases'> & {
  /** Asks the store for the entitlement, or ages the cached one if the store is unreachable. */
  checkEntitlement(): Promise<void>;
};

export function createSubscription(context: StoreContext, onChange: () => void): Subscription {
  const { billing, getNow } = context.services;
  let requestCount = 0;
  let latestAppliedRequest = 0;

  /** Ignores an answer that a later request has overtaken, which would read as a lapse. */
  function applyAnswer(entitlement: Entitlement, requestNumber: number): void {
    if (requestNumber > latestAppliedRequest) {
      latestAppliedRequest = requestNumber;
      context.updateData((data) => applyEntitlement(data, entitlement, getNow()));
    }
  }

  function expireCachedEntitlement(): void {
    context.updateData((data) => {
      const entitlement = getOfflineEntitlement(data.entitlement, getNow());
      return entitlement === data.entitlement
        ? data
        : applyEntitlement(data, entitlement, getNow());
    });
  }

  async function checkEntitlement(): Promise<void> {
    const requestNumber = ++requestCount;
    // An answer that arrives after the timeout is still applied.
    const request = billing.getEntitlement().then((answer) => applyAnswer(answer, requestNumber));
    await withTimeout(request, STORE_TIMEOUT_MS).catch(expireCachedEntitlement);
  }

  return {
    checkEntitlement,

    async purchaseSubscription() {
      const outcome = await billing.purchaseSubscription().catch(() => 'unavailable' as const);
      if (outcome !== 'purchased') {
        return outcome;
      }
      await checkEntitlement();
      onChange();
      return context.getData().entitlement.voyager ? 'purchased' : 'pending';
    },

    async restorePurchases() {
      const entitlement = await billing.restorePurchases().catch(() => null);
      if (entitlement === null) {
        return 'unavailable';
      }
      applyAnswer(entitlement, ++requestCount);
      onChange();
      return entitlement.voyager ? 'restored' : 'nothingToRestore';
    },
  };
}
