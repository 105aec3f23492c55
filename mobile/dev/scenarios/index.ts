import type { AppStore } from '@/stores/appState';
import { createAppStore } from '@/stores/createAppStore';
import type { TestServices } from '@/test/createTestServices';

import type { Scenario } from './scenario';
import { createSeeder } from './seeder';
import { seedNothing, seedThreeRuns } from './seeds';
import { VOYAGER_SCENARIOS } from './voyagerScenarios';
import { WALKING_SCENARIOS } from './walkingScenarios';

/** Fixed, so that screenshots are repeatable. */
const SCENARIO_START = '2026-10-05T09:00';

const onboarding: Scenario = {
  seed: seedNothing,
  path: '',
  beforeLaunch: ({ storage, backupFile, health }) => {
    storage.restoreState({});
    backupFile.restoreState(null);
    health.setPermissionStatus('notRequested');
  },
};

export const SCENARIOS: Record<string, Scenario> = {
  onboarding,
  'onboarding-journeys': { ...onboarding, getSteps: (t) => [t('onboarding.next')] },
  'onboarding-health': {
    ...onboarding,
    getSteps: (t) => [t('onboarding.next'), t('onboarding.next')],
  },
  ...WALKING_SCENARIOS,
  ...VOYAGER_SCENARIOS,
  'render-error': {
    seed: seedNothing,
    path: 'settings',
    // Settings throws when it formats an invalid date.
    wrapStore: (store) => {
      const state = { ...store.getState(), lastSyncedAt: Number.NaN };
      return { ...store, getState: () => state };
    },
  },
  'widget-gallery': { seed: seedThreeRuns },
};

export type LaunchedScenario = { store: AppStore; path: string };

/** Seeds `scenario` on `services`, then launches a second store on what the first one saved. */
export async function launchScenario(
  scenario: Scenario,
  services: TestServices,
): Promise<LaunchedScenario> {
  services.clock.setNow(SCENARIO_START);
  const seedStore = createAppStore(services);
  await seedStore.actions.waitForHydration();
  seedStore.actions.completeOnboarding();
  await scenario.seed(createSeeder(seedStore, services));
  // A background refresh resolves once everything is saved and synced.
  await seedStore.actions.refreshProgress('background');
  seedStore.actions.dispose();
  const newestRunId = seedStore.getState().runs.at(-1)?.id ?? '';

  scenario.beforeLaunch?.(services);
  const store = createAppStore(services);
  await store.actions.waitForHydration();
  return {
    store: scenario.wrapStore?.(store) ?? store,
    path: (scenario.path ?? 'today').replace(':runId', newestRunId),
  };
}
