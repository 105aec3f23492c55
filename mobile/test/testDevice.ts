import type { Run, RunOptions } from '@/domain/run';
import type { AppStore } from '@/stores/appState';
import { createAppStore } from '@/stores/createAppStore';

import { createTestServices, type TestServices } from './createTestServices';

/** A store on fakes, with the steps that store-level tests repeat. */
export type TestDevice = AppStore & {
  services: TestServices;
  /** Returns the run's id, and throws if the run does not start. */
  startRun(journeyId?: string, options?: Partial<RunOptions>): string;
  getRun(runId: string): Run;
  refreshProgress(): Promise<void>;
  /** Walks `distanceM`, then refreshes. */
  walk(distanceM: number): Promise<void>;
  /** Lets pending writes finish, disposes the store and launches another on the same services. */
  relaunch(): Promise<TestDevice>;
};

const launchedStores: AppStore[] = [];

/** Resolves once the fakes, which use no timers, have nothing left to do. */
export function flushPromises(): Promise<void> {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

/** Pass to `afterEach`, so that no retry timer outlives its test. */
export function disposeDevices(): void {
  launchedStores.splice(0).forEach((store) => store.actions.dispose());
}

/** Creates a store and waits for its hydration. It does not refresh. */
export async function launchDevice(services = createTestServices()): Promise<TestDevice> {
  const store = createAppStore(services);
  launchedStores.push(store);
  await store.actions.waitForHydration();

  async function refreshProgress(): Promise<void> {
    await store.actions.refreshProgress('foreground');
    await flushPromises();
  }

  return {
    ...store,
    services,
    refreshProgress,
    startRun(journeyId = 'camino-sarria', options = {}) {
      const runOptions: RunOptions = { journeyId, mode: 'normal', extended: false, ...options };
      const outcome = store.actions.startRun(runOptions);
      if (outcome.kind !== 'started') {
        throw new Error(`startRun(${journeyId}) returned ${outcome.kind}`);
      }
      return outcome.runId;
    },
    getRun(runId) {
      const run = store.getState().runs.find(({ id }) => id === runId);
      if (!run) {
        throw new Error(`No run has id ${runId}`);
      }
      return run;
    },
    async walk(distanceM) {
      services.walk(distanceM);
      await refreshProgress();
    },
    async relaunch() {
      await flushPromises();
      store.actions.dispose();
      return launchDevice(services);
    },
  };
}

export async function launchVoyagerDevice(services = createTestServices()): Promise<TestDevice> {
  services.billing.grantSubscription();
  const device = await launchDevice(services);
  await device.refreshProgress();
  return device;
}
