import * as v from 'valibot';

import { LANGUAGES } from '@/domain/journey';

import type { AppData } from '../appData';

/** The version of the stored data and of the backup file. Raise it together with a migration. */
export const FORMAT_VERSION = 1;

const instant = v.number();
const nullableInstant = v.nullable(instant);

export const syncMarkSchema = v.picklist(['unsent', 'changed', 'synced']);

export const runSchema = v.object({
  id: v.string(),
  journeyId: v.string(),
  mode: v.picklist(['normal', 'hero']),
  extended: v.boolean(),
  state: v.picklist(['active', 'paused', 'completed', 'abandoned']),
  pauseReason: v.nullable(v.picklist(['user', 'lapse'])),
  progressM: v.number(),
  startedAt: instant,
  lastCreditedAt: instant,
  completedAt: nullableInstant,
  updatedAt: instant,
  stateUpdatedAt: instant,
  creditWindows: v.array(v.object({ startsAt: instant, endsAt: nullableInstant })),
});

export const earnedCoinSchema = v.object({
  coinId: v.string(),
  earnedAt: instant,
  activeJourneyId: v.string(),
});

export const coinEntrySchema = v.object({ coin: earnedCoinSchema, syncMark: syncMarkSchema });

export const settingsSchema = v.object({
  units: v.picklist(['km', 'mi']),
  language: v.nullable(v.picklist(LANGUAGES)),
  appearance: v.picklist(['system', 'light', 'dark']),
  updatedAt: instant,
});

export const positionSchema = v.object({
  epoch: v.string(),
  generation: v.number(),
  revision: v.number(),
});

export const restoredEpochsSchema = v.optional(v.array(v.string()), []);

const runEntrySchema = v.object({
  run: runSchema,
  baseline: v.nullable(
    v.object({ progressM: v.number(), lastCreditedAt: instant, partialDayM: v.number() }),
  ),
  latestSampleEndsAt: instant,
  unreadSince: nullableInstant,
  syncMark: syncMarkSchema,
});

const daySchema = v.object({
  date: v.string(),
  startsAt: instant,
  endsAt: instant,
  dawnEndsAt: instant,
  steps: v.number(),
  dawnSteps: v.number(),
  distanceM: v.number(),
  isEstimated: v.boolean(),
  creditedTo: v.record(v.string(), v.number()),
});

const celebrationEntries = { id: v.string(), runId: v.string() };
const celebrationSchema = v.variant('kind', [
  v.object({
    ...celebrationEntries,
    kind: v.literal('stage'),
    firstStageIndex: v.number(),
    lastStageIndex: v.number(),
  }),
  v.object({ ...celebrationEntries, kind: v.literal('journey'), coinIds: v.array(v.string()) }),
  v.object({ ...celebrationEntries, kind: v.literal('secret'), coinId: v.string() }),
]);

export const appDataSchema: v.GenericSchema<unknown, AppData> = v.object({
  unfinishedRuns: v.array(runEntrySchema),
  finishedRuns: v.array(runEntrySchema),
  coins: v.array(coinEntrySchema),
  days: v.array(daySchema),
  viewedProgress: v.array(v.object({ runId: v.string(), progressM: v.number() })),
  celebrations: v.array(celebrationSchema),
  widgetRunId: v.nullable(v.string()),
  settings: settingsSchema,
  areSettingsSynced: v.boolean(),
  entitlement: v.object({
    voyager: v.boolean(),
    expiresAt: nullableInstant,
    source: v.literal('store'),
  }),
  sync: v.object({
    isEnabled: v.boolean(),
    stopReason: v.nullable(v.picklist(['signInFailed', 'notVoyager', 'accountDeleted'])),
    position: v.nullable(positionSchema),
    hasPendingDeletion: v.boolean(),
    hasCloudAccount: v.boolean(),
    restoredEpochs: restoredEpochsSchema,
    linkedEmail: v.nullable(v.string()),
    lastSyncedAt: nullableInstant,
  }),
  hasOnboarded: v.boolean(),
  hasLapseNotice: v.boolean(),
  isStageNoticeEnabled: v.boolean(),
  recoveryNotice: v.nullable(v.picklist(['restored', 'notRestored'])),
  hasImportedBackup: v.boolean(),
  healthStatus: v.nullable(
    v.picklist(['notRequested', 'granted', 'denied', 'unavailable', 'updateRequired']),
  ),
  lastReadAt: nullableInstant,
  dailyReread: v.nullable(v.object({ date: v.string(), pendingFrom: v.nullable(v.string()) })),
});
