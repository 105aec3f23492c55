import type { Entitlement } from '@/domain/entitlement';

export type BillingPeriod = { unit: 'day' | 'week' | 'month' | 'year'; count: number };

/** `price` is formatted by the store, in the user's currency. */
export type Offer = { price: string; period: BillingPeriod };

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';

export type PurchaseProof =
  | { store: 'appStore'; signedTransaction: string; signedRenewalInfo: string | null }
  | { store: 'playStore'; purchaseToken: string };

/** Every promise rejects when the store is unreachable. */
export interface BillingService {
  getOffer(): Promise<Offer>;
  purchaseSubscription(): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Resolves null without a current subscription. */
  getPurchaseProof(): Promise<PurchaseProof | null>;
  /** Calls `listener` on a change made outside the app. Returns the unsubscribe function. */
  subscribeToUpdates(listener: () => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
