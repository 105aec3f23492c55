import type { Language } from '@/domain/journey';
import type { AppStore } from '@/stores/appState';
import type { TestServices } from '@/test/createTestServices';
import type { TFunction } from 'i18next';

import type { Seeder } from './seeder';

/** A control to press, a field to fill or a control to scroll to, by the start of its name. */
export type ScenarioStep = string | { field: string; value: string } | { scrollTo: string };

export type Scenario = {
  /** Builds the stored state through the store's own actions. */
  seed(seeder: Seeder): Promise<unknown> | unknown;
  /** Changes the fakes once the state is stored, before the app launches on it. */
  beforeLaunch?(services: TestServices): void;
  /** Replaces the store that the app receives. */
  wrapStore?(store: AppStore): AppStore;
  /** The link path to open. `:runId` stands for the newest run. Defaults to Today. */
  path?: string;
  /** What a user does next to reach a sheet or menu. */
  getSteps?(t: TFunction, language: Language): ScenarioStep[];
};
