import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { AppStore } from '@/stores/appState';
import { createWidgetTaskHandler } from '@/widgets/android/widgetTaskHandler';

import { refreshFromSystem } from './refreshFromSystem';
import { hasRequestedHealthKitAccess, subscribeToHealthKitSteps } from '../health/healthKit';

const REFRESH_TASK_NAME = 'refresh';
const REFRESH_INTERVAL_MINUTES = 30;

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

/**
 * Registers every trigger that refreshes `store` without a React tree. Call it at module scope:
 * a task that fires while it is undefined is unregistered.
 */
export function registerRefreshTriggers(store: AppStore): void {
  defineTask(REFRESH_TASK_NAME, async () => {
    await refreshFromSystem(store);
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES }).catch(
    (error) => console.warn('Failed to register the background task', error),
  );

  // The background task needs a network connection. These two do not.
  if (Platform.OS === 'ios') {
    registerHealthKitDelivery(store).catch((error) =>
      console.warn('Failed to register HealthKit background delivery', error),
    );
  } else {
    registerWidgetTaskHandler(createWidgetTaskHandler(store));
  }
}
