import { getJourney, getRunRoute, JOURNEYS } from '@/content/catalog';
import type { HealthPermissionStatus } from '@/services/health/healthSource';

import type { Scenario } from './scenario';
import {
  QUEST_ID,
  ROUTE_ID,
  seedFinishedQuest,
  seedHistory,
  seedLapse,
  seedNothing,
  seedPausedRoute,
  seedQuest,
  seedRoute,
  seedThreeRuns,
} from './seeds';

const MAP_PATH = 'runs/:runId';

function createHealthScenario(status: HealthPermissionStatus): Scenario {
  return { seed: seedNothing, beforeLaunch: ({ health }) => health.setPermissionStatus(status) };
}

function createWalkScenario(journeyId: string, distanceM: number): Scenario {
  return {
    seed: (seeder) => {
      seeder.startRun(journeyId);
      return seeder.walkDistance(distanceM);
    },
  };
}

/** The map of a journey a little over half walked. */
function createMapScenario(journeyId: string): Scenario {
  const { totalM } = getRunRoute({ journeyId, mode: 'normal', extended: false });
  return {
    path: MAP_PATH,
    async seed(seeder) {
      await seeder.subscribeVoyager();
      seeder.startRun(journeyId);
      await seeder.walkDays([totalM * 0.55]);
    },
  };
}

const firstRouteStage = getJourney(ROUTE_ID).stages[0];

export const WALKING_SCENARIOS: Record<string, Scenario> = {
  'today-empty': { seed: seedNothing },
  today: { seed: seedRoute },
  'today-three': { seed: seedThreeRuns },
  'today-paused': { seed: seedPausedRoute },
  'today-lapse': { seed: seedLapse },
  'health-not-requested': createHealthScenario('notRequested'),
  'health-denied': createHealthScenario('denied'),
  'health-connect-missing': createHealthScenario('unavailable'),
  'health-connect-outdated': createHealthScenario('updateRequired'),
  'write-failed': {
    seed: seedRoute,
    beforeLaunch: ({ storage, walk }) => {
      storage.failWrites();
      walk(100);
    },
  },
  'storage-restored': { seed: seedRoute, beforeLaunch: ({ storage }) => storage.corruptValues() },

  library: { seed: seedRoute, path: 'library' },
  'library-quests': { seed: seedHistory, path: 'library?filter=fantasy' },
  'detail-route': { seed: seedNothing, path: `journeys/${ROUTE_ID}` },
  'detail-quest': { seed: seedNothing, path: `journeys/${QUEST_ID}` },
  'detail-pace': { seed: seedFinishedQuest, path: `journeys/${ROUTE_ID}` },
  'detail-hero': { seed: seedFinishedQuest, path: `journeys/${QUEST_ID}` },
  'detail-continue': { seed: seedRoute, path: `journeys/${ROUTE_ID}` },

  map: { seed: seedRoute, path: MAP_PATH },
  'map-start': { seed: (seeder) => seeder.startRun(QUEST_ID), path: MAP_PATH },
  'map-paused': { seed: seedPausedRoute, path: MAP_PATH },
  'map-finished': { seed: seedFinishedQuest, path: MAP_PATH },
  'map-stages': {
    seed: seedRoute,
    path: MAP_PATH,
    getSteps: (t, language) => [t('map.allStages'), firstRouteStage.name[language]],
  },
  'map-milestone': {
    seed: seedRoute,
    path: MAP_PATH,
    getSteps: (_, language) => [firstRouteStage.name[language]],
  },
  'map-sight': {
    seed: seedRoute,
    path: MAP_PATH,
    getSteps: (_, language) => [firstRouteStage.sights[0].name[language]],
  },
  'map-options': { seed: seedQuest, path: MAP_PATH, getSteps: (t) => [t('map.options')] },
  'map-abandon': {
    seed: seedQuest,
    path: MAP_PATH,
    getSteps: (t) => [t('map.options'), t('run.abandon')],
  },
  'map-widget': {
    seed: seedQuest,
    path: MAP_PATH,
    getSteps: (t) => [t('map.options'), t('map.setWidget')],
  },
  ...Object.fromEntries(JOURNEYS.map(({ id }) => [`map-${id}`, createMapScenario(id)])),

  'stage-complete': createWalkScenario(QUEST_ID, 2400),
  'stages-complete': createWalkScenario(ROUTE_ID, 48_000),
  'quest-complete': createWalkScenario(QUEST_ID, 12_500),
  'route-complete': createWalkScenario('montserrat', 11_000),
  'extended-complete': {
    async seed(seeder) {
      await seeder.subscribeVoyager();
      seeder.startRun('kumano-kodo', { extended: true });
      await seeder.walkDays([25_000, 25_000]);
      seeder.startNextDay();
      await seeder.walkDistance(25_000);
    },
  },
  'secret-found': {
    seed: (seeder) => {
      seeder.startRun(QUEST_ID);
      seeder.startNextDay('05:30');
      return seeder.walkDistance(1200);
    },
  },

  'journal-empty': { seed: seedNothing, path: 'journal' },
  journal: { seed: seedHistory, path: 'journal' },
  'history-empty': { ...createHealthScenario('denied'), path: 'history' },
  history: {
    path: 'history',
    async seed(seeder) {
      await seeder.walkDays([4300]);
      seeder.startNextDay();
      await seedQuest(seeder);
      seeder.startNextDay();
      seeder.services.health.addWalk({ steps: 1600 });
      await seeder.store.actions.refreshProgress('foreground');
      seeder.dismissCelebrations();
    },
  },
  'history-read-failed': {
    seed: seedRoute,
    path: 'history',
    beforeLaunch: ({ health }) => health.failReads(),
  },
};
