import { useEffect, useState } from 'react';

import type { Offer } from '@/services/billing/billingService';

import { useAppStore } from './useAppStore';

export type PaywallNotice = 'cancelled' | 'failed' | 'pending' | 'nothingToRestore' | 'unavailable';

type Paywall = {
  offer: Offer | 'loading' | 'unavailable';
  /** The outcome of the latest attempt that did not subscribe the user. */
  notice: PaywallNotice | null;
  busyAction: 'purchase' | 'restore' | null;
  reloadOffer(): void;
  purchaseSubscription(): Promise<void>;
  restorePurchases(): Promise<void>;
};

export function usePaywall(): Paywall {
  const { actions, services } = useAppStore();
  const [offer, setOffer] = useState<Paywall['offer']>('loading');
  const [notice, setNotice] = useState<PaywallNotice | null>(null);
  const [busyAction, setBusyAction] = useState<Paywall['busyAction']>(null);

  useEffect(() => {
    if (offer === 'loading') {
      services.billing.getOffer().then(setOffer, () => setOffer('unavailable'));
    }
  }, [offer, services]);

  const runAction = async (action: 'purchase' | 'restore'): Promise<void> => {
    setNotice(null);
    setBusyAction(action);
    const outcome = await (action === 'purchase'
      ? actions.purchaseSubscription()
      : actions.restorePurchases());
    setBusyAction(null);
    setNotice(outcome === 'purchased' || outcome === 'restored' ? null : outcome);
  };

  return {
    offer,
    notice,
    busyAction,
    reloadOffer: () => setOffer('loading'),
    purchaseSubscription: () => runAction('purchase'),
    restorePurchases: () => runAction('restore'),
  };
}
