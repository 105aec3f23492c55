import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { DAY_MS } from '@/domain/localDate';
import type { Instant } from '@/domain/run';
import type { BillingService, Offer, PurchaseOutcome } from '@/services/billing/billingService';

const TEST_OFFER: Offer = { price: '€19.99', period: { unit: 'year', count: 1 } };

const SUBSCRIPTION_DURATION_MS = 365 * DAY_MS;

export type FakeBillingState = {
  /** Null without a subscription. */
  expiresAt: Instant | null;
  purchaseOutcome: PurchaseOutcome;
  isReachable: boolean;
  hasPendingPurchase: boolean;
  hasRestorablePurchase: boolean;
};

export type FakeBilling = BillingService & {
  /** Sets how `purchaseSubscription` ends from now on. */
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  setReachable(isReachable: boolean): void;
  /** Gives the store account a purchase that only `restorePurchases` finds. */
  addRestorablePurchase(): void;
  /** Subscribes outside the app and notifies the update listeners. */
  grantSubscription(): void;
  approvePendingPurchase(): void;
  /** Notifies nobody, like the real stores: the next refresh finds the lapse. */
  expireSubscription(): void;
  getManagementOpenCount(): number;
  exportState(): FakeBillingState;
  restoreState(state: FakeBillingState): void;
};

export function createFakeBilling(getNow: () => Instant): FakeBilling {
  const listeners = new Set<() => void>();
  let managementOpenCount = 0;
  let state: FakeBillingState = {
    expiresAt: null,
    purchaseOutcome: 'purchased',
    isReachable: true,
    hasPendingPurchase: false,
    hasRestorablePurchase: false,
  };

  function checkReachable(): void {
    if (!state.isReachable) {
      throw new Error('The store is unreachable');
    }
  }

  function startSubscription(): void {
    state.expiresAt = getNow() + SUBSCRIPTION_DURATION_MS;
    state.hasPendingPurchase = false;
    state.hasRestorablePurchase = false;
  }

  function grantSubscription(): void {
    startSubscription();
    listeners.forEach((listener) => listener());
  }

  async function getEntitlement(): Promise<Entitlement> {
    checkReachable();
    const { expiresAt } = state;
    return expiresAt !== null && expiresAt > getNow()
      ? { voyager: true, expiresAt, source: 'store' }
      : FREE_ENTITLEMENT;
  }

  return {
    getEntitlement,
    async getOffer() {
      checkReachable();
      return TEST_OFFER;
    },
    async purchaseSubscription() {
      checkReachable();
      state.hasPendingPurchase = state.purchaseOutcome === 'pending';
      if (state.purchaseOutcome === 'purchased') {
        startSubscription();
      }
      return state.purchaseOutcome;
    },
    async restorePurchases() {
      checkReachable();
      if (state.hasRestorablePurchase) {
        startSubscription();
      }
      return getEntitlement();
    },
    async getPurchaseProof() {
      const { voyager } = await getEntitlement();
      return voyager ? { store: 'playStore', purchaseToken: 'dev-voyager' } : null;
    },
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionManagement() {
      checkReachable();
      managementOpenCount += 1;
    },

    setPurchaseOutcome(outcome) {
      state.purchaseOutcome = outcome;
    },
    setReachable(isReachable) {
      state.isReachable = isReachable;
    },
    addRestorablePurchase() {
      state.hasRestorablePurchase = true;
    },
    grantSubscription,
    approvePendingPurchase() {
      if (state.hasPendingPurchase) {
        grantSubscription();
      }
    },
    expireSubscription() {
      state.expiresAt = null;
    },
    getManagementOpenCount: () => managementOpenCount,
    exportState: () => ({ ...state }),
    restoreState(saved) {
      state = { ...saved };
    },
  };
}
