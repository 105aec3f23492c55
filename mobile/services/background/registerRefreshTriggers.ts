import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { AppStore } from '@/stores/appState';

import { refreshFromSystem } from './refreshFromSystem';
import { registerOfflineTrigger } from './registerOfflineTrigger';

const REFRESH_TASK_NAME = 'refresh';
const REFRESH_INTERVAL_MINUTES = 30;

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

  // The background task runs only with a network connection.
  registerOfflineTrigger(store);
}
