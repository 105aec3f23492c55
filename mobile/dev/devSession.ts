import type { Language } from '@/domain/journey';
import { getI18n } from '@/i18n';
import { selectLanguage, type AppStore } from '@/stores/appState';
import { createAppStore } from '@/stores/createAppStore';

import { createDevServices, restoreDevServices, type DevServices } from './devServices';
import { launchScenario, SCENARIOS } from './scenarios';
import type { ScenarioStep } from './scenarios/scenario';

export type DevSession = {
  store: AppStore;
  services: DevServices;
  scenario: { name: string; path: string; steps: ScenarioStep[] } | null;
};

/** Continues from the saved fakes, or from a first launch. It syncs with the dev server. */
export async function resumeSession(language?: Language): Promise<DevSession> {
  let services = await restoreDevServices(language);
  if (!services) {
    services = createDevServices(language);
    services.health.setPermissionStatus('notRequested');
  }
  return { store: createAppStore(services), services, scenario: null };
}

/** Replaces the saved fakes with a scenario. Until a reload it syncs with the in-memory server. */
export async function startScenarioSession(name: string, language?: Language): Promise<DevSession> {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const services = createDevServices(language);
  services.sync = services.syncServer.createSyncServices();
  const { store, path } = await launchScenario(scenario, services);
  await services.saveFakes();
  const appLanguage = selectLanguage(store.getState());
  const steps = scenario.getSteps?.(getI18n(appLanguage).t, appLanguage) ?? [];
  return { store, services, scenario: { name, path, steps } };
}
