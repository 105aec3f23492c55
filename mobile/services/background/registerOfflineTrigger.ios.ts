import type { AppStore } from '@/stores/appState';

import { refreshFromSystem } from './refreshFromSystem';
import { hasRequestedHealthKitAccess, subscribeToHealthKitSteps } from '../health/healthKit';

function waitForHealthRequest(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ healthStatus }) => {
      if (healthStatus === 'granted' || healthStatus === 'denied') {
        unsubscribe();
        resolve();
      }
    });
  });
}

async function registerHealthKitDelivery(store: AppStore): Promise<void> {
  if (!(await hasRequestedHealthKitAccess())) {
    await waitForHealthRequest(store);
  }
  await subscribeToHealthKitSteps(() => void refreshFromSystem(store));
}

export function registerOfflineTrigger(store: AppStore): void {
  registerHealthKitDelivery(store).catch((error) =>
    console.warn('Failed to register HealthKit background delivery', error),
  );
}
