import { getCoin, getJourney } from '@/content/catalog';
import type { PurchaseOutcome } from '@/services/billing/billingService';
import type { TestServices } from '@/test/createTestServices';
import type { FakeSyncServer } from '@/test/fakes/fakeSyncServer';

import type { Scenario } from './scenario';
import {
  QUEST_ID,
  ROUTE_ID,
  seedFinishedQuest,
  seedHistory,
  seedLapse,
  seedNothing,
  seedRoute,
  seedSync,
  seedThreeRuns,
} from './seeds';

const EMAIL = 'walker@example.com';

const paywall: Scenario = {
  seed: seedNothing,
  path: 'library',
  getSteps: (_, language) => [getJourney('tide-of-moons').title[language]],
};

function createPurchaseScenario(
  outcome: PurchaseOutcome,
  buttonKey: 'paywall.subscribe' | 'paywall.restore' | 'terms.title' = 'paywall.subscribe',
): Scenario {
  return {
    ...paywall,
    beforeLaunch: ({ billing }) => billing.setPurchaseOutcome(outcome),
    getSteps: (t, language) => [getJourney('tide-of-moons').title[language], t(buttonKey)],
  };
}

function createSyncScenario(
  configureServer: (server: FakeSyncServer, services: TestServices) => void,
): Scenario {
  return {
    seed: seedSync,
    path: 'settings',
    beforeLaunch: (services) => configureServer(services.syncServer, services),
    getSteps: (t) => [{ scrollTo: t('sync.toggle') }],
  };
}

export const VOYAGER_SCENARIOS: Record<string, Scenario> = {
  'collection-empty': { seed: seedNothing, path: 'collection' },
  collection: { seed: seedHistory, path: 'collection' },
  'coin-earned': {
    seed: seedFinishedQuest,
    path: 'collection',
    getSteps: (_, language) => [getCoin(`${QUEST_ID}-secret-1`).name[language]],
  },
  'coin-unearned': {
    seed: seedFinishedQuest,
    path: 'collection',
    getSteps: (_, language) => [getCoin(`${QUEST_ID}-hero`).name[language]],
  },
  'coin-hidden': {
    seed: seedNothing,
    path: 'collection',
    getSteps: (t) => [t('collection.hidden')],
  },

  slot: { seed: seedRoute, path: `journeys/${QUEST_ID}`, getSteps: (t) => [t('detail.start')] },
  'slot-paused': {
    seed: seedRoute,
    path: `journeys/${QUEST_ID}`,
    getSteps: (t) => [t('detail.start'), t('run.pause')],
  },
  'slot-voyager': {
    seed: seedThreeRuns,
    path: 'journeys/montserrat',
    getSteps: (t) => [t('detail.start')],
  },
  'slot-resume': {
    seed: seedLapse,
    getSteps: (t, language) => [`${t('run.resume')}, ${getJourney(ROUTE_ID).title[language]}`],
  },

  paywall,
  'paywall-loading': {
    ...paywall,
    beforeLaunch: ({ billing }) => {
      billing.getOffer = () => new Promise(() => {});
    },
  },
  'paywall-unavailable': { ...paywall, beforeLaunch: ({ billing }) => billing.setReachable(false) },
  'paywall-cancelled': createPurchaseScenario('cancelled'),
  'paywall-failed': createPurchaseScenario('failed'),
  'paywall-pending': createPurchaseScenario('pending'),
  'paywall-nothing-to-restore': createPurchaseScenario('purchased', 'paywall.restore'),
  'paywall-terms': createPurchaseScenario('purchased', 'terms.title'),

  settings: { seed: seedRoute, path: 'settings' },
  'settings-language': {
    seed: seedNothing,
    path: 'settings',
    getSteps: (t) => [t('settings.language')],
  },
  'settings-delete': {
    seed: seedSync,
    path: 'settings',
    getSteps: (t) => [t('settings.deleteProgress')],
  },
  privacy: { seed: seedNothing, path: 'privacy' },

  sync: createSyncScenario(() => {}),
  'sync-refused': createSyncScenario((server, { walk }) => {
    server.refuseRoute('PUT /sync', 422, 'account_full');
    walk(100);
  }),
  'sync-waiting': createSyncScenario((server) => server.setReachable(false)),
  'sync-sign-in-failed': createSyncScenario((server) =>
    server.refuseRoute('GET /sync', 401, 'unauthorized'),
  ),
  'sync-not-voyager': createSyncScenario((server) =>
    server.refuseRoute('GET /sync', 403, 'subscription_required'),
  ),
  'sync-account-deleted': createSyncScenario((server) =>
    server.refuseRoute('GET /sync', 410, 'account_deleted'),
  ),
  'sync-link': { seed: seedSync, path: 'settings', getSteps: (t) => [t('sync.link')] },
  'sync-link-wrong-code': {
    seed: seedSync,
    path: 'settings',
    getSteps: (t) => [
      t('sync.link'),
      { field: t('sync.email'), value: EMAIL },
      t('sync.sendCode'),
      { field: t('sync.code'), value: '123' },
      t('sync.confirm'),
    ],
  },
};
