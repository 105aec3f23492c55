import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { NativeSubscription, StoreBillingModule } from '@/modules/store-billing';

import { createStoreBilling } from './storeBilling';

const APP_STORE_SUBSCRIPTION: NativeSubscription = {
  expiresAt: 1_800_000_000_000,
  proof: { store: 'appStore', signedTransaction: 'a.b.c', signedRenewalInfo: null },
};
const PLAY_SUBSCRIPTION: NativeSubscription = {
  expiresAt: null,
  proof: { store: 'playStore', purchaseToken: 'token' },
};

function createBilling() {
  const removeListener = jest.fn();
  const functions = {
    getOffer: jest.fn(),
    purchaseSubscription: jest.fn(),
    getSubscription: jest.fn(),
    restoreSubscription: jest.fn(),
    openSubscriptionManagement: jest.fn(),
  };
  const store = {
    ...functions,
    addListener: jest.fn().mockReturnValue({ remove: removeListener }),
  };
  const billing = createStoreBilling(store as unknown as StoreBillingModule);
  return { billing, store, removeListener, functionNames: Object.keys(functions) };
}

test.each([
  ['P1Y', { unit: 'year', count: 1 }],
  ['P6M', { unit: 'month', count: 6 }],
  ['P1W', { unit: 'week', count: 1 }],
  ['P30D', { unit: 'day', count: 30 }],
])('an offer billed every %s keeps the store’s price', async (period, expected) => {
  const { billing, store } = createBilling();
  store.getOffer.mockResolvedValue({ price: '19,99 €', period });

  expect(await billing.getOffer()).toEqual({ price: '19,99 €', period: expected });
});

test('an offer with an unreadable period rejects', async () => {
  const { billing, store } = createBilling();
  store.getOffer.mockResolvedValue({ price: '19,99 €', period: 'P1Y6M' });

  await expect(billing.getOffer()).rejects.toThrow('P1Y6M');
});

test('a purchase is of the yearly product', async () => {
  const { billing, store } = createBilling();
  store.purchaseSubscription.mockResolvedValue('pending');

  expect(await billing.purchaseSubscription()).toBe('pending');
  expect(store.purchaseSubscription).toHaveBeenCalledWith('voyager_yearly');
});

test.each([
  [APP_STORE_SUBSCRIPTION, { voyager: true, expiresAt: 1_800_000_000_000 }],
  [PLAY_SUBSCRIPTION, { voyager: true, expiresAt: null }],
  [null, { voyager: false, expiresAt: null }],
])('subscription %# gives its entitlement and proof', async (subscription, expected) => {
  const { billing, store } = createBilling();
  store.getSubscription.mockResolvedValue(subscription);

  expect(await billing.getEntitlement()).toEqual({ ...expected, source: 'store' });
  expect(await billing.getPurchaseProof()).toEqual(subscription?.proof ?? null);
});

test('an unreachable store rejects, and is not reported as a lapse', async () => {
  const { billing, store } = createBilling();
  store.getSubscription.mockRejectedValue(new Error('Play Billing responseCode 2'));

  await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
});

test('only Restore makes the call that can ask the user to sign in', async () => {
  const { billing, store } = createBilling();
  store.getSubscription.mockResolvedValue(null);
  store.restoreSubscription.mockResolvedValue(APP_STORE_SUBSCRIPTION);

  expect(await billing.getEntitlement()).toMatchObject({ voyager: false });
  expect(await billing.restorePurchases()).toMatchObject({ voyager: true });
});

test('unsubscribing removes the update listener', () => {
  const { billing, store, removeListener } = createBilling();
  const listener = jest.fn();

  billing.subscribeToUpdates(listener)();

  expect(store.addListener).toHaveBeenCalledWith('onUpdate', listener);
  expect(removeListener).toHaveBeenCalled();
});

test.each([
  'ios/StoreBillingModule.swift',
  'android/src/main/java/app/senda/billing/StoreBillingModule.kt',
])('%s defines the functions that the adapter calls', (file) => {
  const source = readFileSync(path.join(__dirname, '../../modules/store-billing', file), 'utf8');

  const definedNames = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);

  expect(definedNames).toEqual(createBilling().functionNames);
});
