import { SUBSCRIPTION_PRODUCT_ID } from '@/constants/appIdentity';
import type { Entitlement } from '@/domain/entitlement';
import type { NativeSubscription, StoreBillingModule } from '@/modules/store-billing';

import type { BillingPeriod, BillingService } from './billingService';

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parsePeriod(period: string): BillingPeriod {
  const match = /^P(\d+)([DWMY])$/.exec(period);
  if (!match) {
    throw new Error(`Billing period ${period} is not an ISO 8601 duration with one unit`);
  }
  return { unit: PERIOD_UNITS[match[2]], count: Number(match[1]) };
}

function toEntitlement(subscription: NativeSubscription | null): Entitlement {
  return {
    voyager: subscription !== null,
    expiresAt: subscription?.expiresAt ?? null,
    source: 'store',
  };
}

export function createStoreBilling(store: StoreBillingModule): BillingService {
  const productId = SUBSCRIPTION_PRODUCT_ID;
  return {
    async getOffer() {
      const { price, period } = await store.getOffer(productId);
      return { price, period: parsePeriod(period) };
    },
    purchaseSubscription: () => store.purchaseSubscription(productId),
    restorePurchases: () => store.restoreSubscription(productId).then(toEntitlement),
    getEntitlement: () => store.getSubscription(productId).then(toEntitlement),
    getPurchaseProof: async () => (await store.getSubscription(productId))?.proof ?? null,
    subscribeToUpdates(listener) {
      const subscription = store.addListener('onUpdate', listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () => store.openSubscriptionManagement(productId),
  };
}
